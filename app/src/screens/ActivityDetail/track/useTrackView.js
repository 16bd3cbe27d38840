import { insertRangeSeries } from '@lapwing/shared/chart/rangeSelection.js';
import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { findPointIndexes } from '@lapwing/shared/sources/cutTotals.js';
import { toMonotonicTimes } from '@lapwing/shared/track/monotonicTimes.js';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { getTrackKey, useGetRangeSeriesQuery } from '../../../data/detail/detailApi.js';
import { useThrottledValue } from '../../../data/useThrottledValue.js';

const QUERY_INTERVAL_MS = 300;

// The selection is outside React's state, so that a drag renders only the parts that show it.
const createState = (trackId, { selection = null, zoomRange = null } = {}) => ({
  trackId,
  zoomRange,
  selection: createObservableValue(selection),
});

/** `wholeOverview` and, if that leaves points out, with those of `zoomRange` once they are read. */
function useZoomedOverview(activity, wholeOverview, zoomRange) {
  const isReduced = wholeOverview.t.length < activity.pointCount;
  const range = useThrottledValue(isReduced ? zoomRange : null, QUERY_INTERVAL_MS);
  const { currentData: rangeSeries } = useGetRangeSeriesQuery(
    range && zoomRange ? { trackKey: getTrackKey(activity), range } : skipToken,
  );
  return useMemo(() => {
    const times = toMonotonicTimes(wholeOverview.t);
    if (!rangeSeries) return { overview: wholeOverview, times };
    const overview = insertRangeSeries(wholeOverview, times, rangeSeries);
    return { overview, times: overview.t };
  }, [wholeOverview, rangeSeries]);
}

/** The points that are shown and the range that is selected. Both start over when the track changes. */
export function useTrackView(activity, wholeOverview, initialView) {
  const { trackId } = activity;
  const [state, setState] = useState(() => createState(trackId, initialView));
  if (state.trackId !== trackId) setState(createState(trackId, initialView));
  const { selection, zoomRange } = state;
  const { overview, times } = useZoomedOverview(activity, wholeOverview, zoomRange);
  return useMemo(() => {
    const [firstIndex, lastIndex] = zoomRange ? findPointIndexes(times, zoomRange) : [];
    return {
      activity,
      wholeOverview,
      overview,
      times,
      selection,
      zoomRange,
      // The point on either side carries a line to the chart's edge.
      shownIndexes: zoomRange && {
        startIndex: Math.max(0, firstIndex - 1),
        endIndex: Math.min(times.length - 1, lastIndex + 1),
      },
      setZoomRange: range => setState(current => ({ ...current, zoomRange: range })),
    };
  }, [activity, wholeOverview, overview, times, selection, zoomRange]);
}
