import { listSeriesDays } from '@lapwing/shared/analysis/dateSeries.js';
import { useMemo, useState } from 'react';
import { findNearestIndex } from '../chart/seriesGeometry.js';

/**
 * A cursor on a date series: `{days, cursorIndex, setCursorDay}`. It is on the latest value until a
 * day is set, and after null is set.
 */
export function useDateCursor(dateSeries) {
  const days = useMemo(() => listSeriesDays(dateSeries), [dateSeries]);
  const [cursorDay, setCursorDay] = useState(null);
  const cursorIndex =
    cursorDay === null
      ? dateSeries.values.findLastIndex(value => value !== null)
      : findNearestIndex(days, cursorDay);
  return { days, cursorIndex, setCursorDay };
}
