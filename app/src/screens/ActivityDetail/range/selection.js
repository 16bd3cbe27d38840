import { findPointIndexes } from '@lapwing/shared/sources/cutTotals.js';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { getTrackKey, useMeasureRangeQuery } from '../../../data/detail/detailApi.js';
import { useObservableValue } from '../../../data/useObservableValue.js';
import { useThrottledValue } from '../../../data/useThrottledValue.js';
import { useTrack } from '../track/trackModel.js';

export const BOUNDS = ['startS', 'endS'];
const QUERY_INTERVAL_MS = 120;

export const toTimeRange = ({ startS, endS }) => ({ startS, endS });

/**
 * The track's selection, or what `selectValue` derives from it. A selection of laps also has their `label`
 * and `lapTotals`.
 */
export const useRangeSelection = selectValue =>
  useObservableValue(useTrack().selection, selectValue);

/** The selection as TrackMap's `highlight`. */
export function useHighlight(isEnabled = true) {
  const { times } = useTrack();
  const selection = useRangeSelection(value => (isEnabled ? value : null));
  return useMemo(() => {
    const [startIndex, endIndex] = selection ? findPointIndexes(times, selection) : [];
    return selection && { startIndex, endIndex };
  }, [times, selection]);
}

/** The totals of the selection: undefined without one and at first, and null inside a pause. */
export function useSelectionTotals() {
  const { activity } = useTrack();
  const selection = useRangeSelection();
  const measured = useThrottledValue(selection, QUERY_INTERVAL_MS);
  const { data } = useMeasureRangeQuery(
    selection && measured
      ? { trackKey: getTrackKey(activity), range: toTimeRange(measured) }
      : skipToken,
  );
  return selection ? data && { ...data, ...selection.lapTotals } : undefined;
}
