import { defineSteps } from '../steps.js';
import { mapSeries } from '../track/mapSeries.js';
import { listFlaggedIndexes } from '../track/pauses.js';
import { getSpeedSeries } from '../track/speedSeries.js';
import { CHUNK_POINT_COUNT } from '../track/trackCodec.js';
import { buildGapFlags, fillShortDropouts } from './gaps.js';

/** A track with more points than this gets a stored overview. */
export const MAX_UNREDUCED_POINT_COUNT = 2 * CHUNK_POINT_COUNT;

const BUCKET_COUNT = 300;
const MONOTONIC_SERIES_NAMES = ['t', 'distM'];
const NON_METRIC_SERIES_NAMES = [...MONOTONIC_SERIES_NAMES, 'lat', 'lon', 'isBreak', 'isGap'];

/** Whether a series holds readings to plot, as opposed to the time or position of each point. */
export const isMetricSeries = seriesName => !NON_METRIC_SERIES_NAMES.includes(seriesName);

function selectBucketExtremes(column, selectionFlags) {
  const bucketSize = Math.ceil(column.length / BUCKET_COUNT);
  for (let startIndex = 0; startIndex < column.length; startIndex += bucketSize) {
    const endIndex = Math.min(column.length, startIndex + bucketSize);
    let min = Infinity;
    let max = -Infinity;
    let minIndex = startIndex;
    let maxIndex = startIndex;
    for (let index = startIndex; index < endIndex; index++) {
      const value = column[index];
      if (value >= min && value <= max) continue;
      if (value < min) {
        min = value;
        minIndex = index;
      }
      if (value > max) {
        max = value;
        maxIndex = index;
      }
    }
    selectionFlags[minIndex] = 1;
    selectionFlags[maxIndex] = 1;
  }
}

/** Selects both ends of the first dropout in each bucket, and the values that border it. */
function selectDropoutEdges(dropouts, selectionFlags) {
  const bucketSize = Math.ceil(selectionFlags.length / BUCKET_COUNT);
  let nextBucketIndex = 0;
  for (const { startIndex, endIndex } of dropouts) {
    if (endIndex < nextBucketIndex) continue;
    selectionFlags.fill(1, Math.max(0, startIndex - 1), startIndex + 1);
    selectionFlags.fill(1, endIndex - 1, endIndex + 1);
    nextBucketIndex = endIndex + bucketSize;
  }
}

function* selectIndexes(columns, gapFlags) {
  const pointCount = gapFlags.length;
  const selectionFlags = new Uint8Array(pointCount);
  if (pointCount <= MAX_UNREDUCED_POINT_COUNT) return [...selectionFlags.keys()];
  for (const [seriesName, { values, longDropouts }] of Object.entries(columns)) {
    if (!MONOTONIC_SERIES_NAMES.includes(seriesName)) selectBucketExtremes(values, selectionFlags);
    if (isMetricSeries(seriesName)) selectDropoutEdges(longDropouts, selectionFlags);
    yield;
  }
  for (const index of listFlaggedIndexes(gapFlags)) selectionFlags.fill(1, index - 1, index + 1);
  selectionFlags[0] = selectionFlags[pointCount - 1] = 1;
  return listFlaggedIndexes(selectionFlags);
}

function pickValues(column, indexes) {
  const values = new Float64Array(indexes.length);
  for (let position = 0, { length } = values; position < length; position++) {
    values[position] = column[indexes[position]];
  }
  return values;
}

/**
 * The points that a chart or map draws: every point of a short track, and of a long one those that
 * hold each series' peaks or border a gap. Adds `speedMps` if it can be derived, `isBreak` after a
 * pause or segment break, and `isGap` there and wherever else nothing was recorded for a while.
 */
export const buildTrackOverview = defineSteps(function* (series, breakFlags) {
  const speedMps = getSpeedSeries(series, breakFlags);
  yield;
  const columns = mapSeries(speedMps ? { ...series, speedMps } : series, (values, seriesName) =>
    MONOTONIC_SERIES_NAMES.includes(seriesName) ? { values } : fillShortDropouts(series.t, values),
  );
  const gapFlags = buildGapFlags(series.t, breakFlags);
  yield;
  const indexes = yield* selectIndexes(columns, gapFlags);
  return {
    ...mapSeries(columns, ({ values }) => pickValues(values, indexes)),
    isBreak: pickValues(breakFlags, indexes),
    isGap: pickValues(gapFlags, indexes),
  };
});
