import { insertRangeSeries } from '@lapwing/shared/chart/rangeSelection.js';
import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { findPointIndexes } from '@lapwing/shared/sources/cutTotals.js';
import { toMonotonicTimes } from '@lapwing/shared/track/monotonicTimes.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useRangeSeriesReader } from '../../../data/detail/detailApi.js';

const READ_DELAY_MS = 200;
// About the width in pixels of the desktop's chart.
const MIN_SHOWN_POINT_COUNT = 1000;

// The selection is outside React's state, so that a drag renders only the parts that show it.
const createState = (trackId, { selection = null, zoomRange = null } = {}) => ({
  trackId,
  zoomRange,
  rangeSeries: null,
  selection: createObservableValue(selection),
});

/** Whether an overview with `times` leaves out points of `range` that a chart could show. */
function isCoarse(times, pointCount, range) {
  if (!range || times.length >= pointCount) return false;
  const [firstIndex, lastIndex] = findPointIndexes(times, range);
  return lastIndex - firstIndex < MIN_SHOWN_POINT_COUNT;
}

/**
 * The points that are shown and the range that is selected. Both start over when the track changes.
 * `setZoomRange` first reads any points that the range needs, so the screen renders once.
 * `moveZoomRange` follows a drag at once, and they are read when that rests.
 */
export function useTrackView(activity, wholeOverview, initialView) {
  const { trackId, pointCount } = activity;
  const [state, setState] = useState(() => createState(trackId, initialView));
  if (state.trackId !== trackId) setState(createState(trackId, initialView));
  const { selection, zoomRange, rangeSeries } = state;
  const wholeTimes = useMemo(() => toMonotonicTimes(wholeOverview.t), [wholeOverview]);
  const readRangeSeries = useRangeSeriesReader();
  const requestedRangeRef = useRef(null);

  const commands = useMemo(() => {
    const showRange = (range, series) =>
      setState(current =>
        current.trackId === trackId
          ? { ...current, zoomRange: range, rangeSeries: series }
          : current,
      );
    return {
      async setZoomRange(range) {
        requestedRangeRef.current = range;
        const needsPoints = isCoarse(wholeTimes, pointCount, range);
        const series = needsPoints ? await readRangeSeries(activity, range) : null;
        if (requestedRangeRef.current === range) showRange(range, series);
      },
      moveZoomRange(range) {
        requestedRangeRef.current = range;
        showRange(range, null);
      },
    };
  }, [activity, trackId, pointCount, wholeTimes, readRangeSeries]);

  useEffect(() => {
    if (rangeSeries || !isCoarse(wholeTimes, pointCount, zoomRange)) return undefined;
    const timeoutId = setTimeout(() => commands.setZoomRange(zoomRange), READ_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [commands, wholeTimes, pointCount, zoomRange, rangeSeries]);

  const overview = useMemo(
    () => (rangeSeries ? insertRangeSeries(wholeOverview, wholeTimes, rangeSeries) : wholeOverview),
    [wholeOverview, wholeTimes, rangeSeries],
  );
  const times = rangeSeries ? overview.t : wholeTimes;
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
      ...commands,
    };
  }, [activity, wholeOverview, overview, times, selection, zoomRange, commands]);
}
