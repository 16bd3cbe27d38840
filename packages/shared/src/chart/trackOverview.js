import { mapSeries } from '../track/mapSeries.js';
import { getSpeedSeries } from '../track/speedSeries.js';
import { CHUNK_POINT_COUNT } from '../track/trackCodec.js';

/** A track with more points than this gets a stored overview. */
export const MAX_UNREDUCED_POINT_COUNT = 2 * CHUNK_POINT_COUNT;

const BUCKET_COUNT = 300;
const MONOTONIC_SERIES_NAMES = ['t', 'distM'];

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

function selectIndexes(series, breakFlags) {
  const pointCount = series.t.length;
  const selectionFlags = new Uint8Array(pointCount);
  if (pointCount <= MAX_UNREDUCED_POINT_COUNT) return [...selectionFlags.keys()];
  for (const [seriesName, column] of Object.entries(series)) {
    if (!MONOTONIC_SERIES_NAMES.includes(seriesName)) selectBucketExtremes(column, selectionFlags);
  }
  const indexes = [0];
  for (let index = 1; index < pointCount - 1; index++) {
    if (selectionFlags[index] || breakFlags[index] || breakFlags[index + 1]) indexes.push(index);
  }
  return [...indexes, pointCount - 1];
}

/**
 * The points that a chart or map draws: every point of a short track, and of a long one those that
 * hold each series' peaks or border a break. Adds `speedMps` if it can be derived, and `isBreak`.
 */
export function buildTrackOverview(series, breakFlags) {
  const speedMps = getSpeedSeries(series, breakFlags);
  const columns = speedMps ? { ...series, speedMps } : series;
  const indexes = selectIndexes(columns, breakFlags);
  return mapSeries(
    { ...columns, isBreak: breakFlags },
    column => new Float64Array(indexes.map(index => column[index])),
  );
}
