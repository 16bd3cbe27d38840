// Typical values from a bounded number of samples, so the cost does not grow with the track.
import { computeDistanceM } from '../calc/geo.js';

const MAX_SAMPLE_COUNT = 100;
// Across a shorter time, position noise reads as speed.
const MIN_WINDOW_S = 20;
const MIN_MOVING_SPEED_MPS = 0.3;
const MIN_MOVING_FRACTION = 0.2;

/** The finite results of `getSample(startIndex, endIndex)` for equal ranges of points, ascending. */
function collectSamples(pointCount, getSample) {
  const rangeLength = Math.ceil(pointCount / MAX_SAMPLE_COUNT);
  const samples = [];
  for (let index = 0; index < pointCount; index += rangeLength) {
    const sample = getSample(index, Math.min(index + rangeLength, pointCount));
    if (Number.isFinite(sample)) samples.push(sample);
  }
  return Float64Array.from(samples).sort();
}

/** The first index in the range at which `values` is neither missing nor 0, or else its last. */
function findValueIndex(values, startIndex, endIndex) {
  let index = startIndex;
  while (index < endIndex - 1 && !values[index]) index++;
  return index;
}

function describeSamples(samples) {
  const getQuantile = fraction =>
    samples.length > 0 ? samples[Math.round(fraction * (samples.length - 1))] : NaN;
  return { low: getQuantile(0.1), median: getQuantile(0.5), high: getQuantile(0.9) };
}

/** The 10th, 50th and 90th percentile of the non-zero `values` as `{low, median, high}`, or NaNs. */
export const sampleColumn = (values = []) =>
  describeSamples(
    collectSamples(
      values.length,
      (startIndex, endIndex) => values[findValueIndex(values, startIndex, endIndex)] || NaN,
    ),
  );

/** Whether `series` has positions that change. Indoor devices write none, zeros or a constant. */
export function hasRoute({ lat, lon }) {
  return [lat, lon].map(column => sampleColumn(column)).some(({ low, high }) => high > low);
}

/** Like sampleColumn, for the speed while moving. NaNs if the track is mostly stationary. */
export function sampleSpeedMps(series) {
  const { t = [], lat, lon, distM = [] } = series;
  const usesPositions = hasRoute(series);
  const column = usesPositions ? lat : distM;
  let toIndex = 0;
  const speeds = collectSamples(column.length, (startIndex, endIndex) => {
    const fromIndex = findValueIndex(column, startIndex, endIndex);
    if (!column[fromIndex]) return NaN;
    const getElapsedS = () => t[toIndex] - t[fromIndex];
    toIndex = Math.max(toIndex, fromIndex + 1);
    while (toIndex < t.length && !(column[toIndex] && Math.abs(getElapsedS()) >= MIN_WINDOW_S))
      toIndex++;
    const distanceM = usesPositions
      ? computeDistanceM(lat[fromIndex], lon[fromIndex], lat[toIndex], lon[toIndex])
      : distM[toIndex] - distM[fromIndex];
    return distanceM / getElapsedS();
  });
  const movingSpeeds = speeds.filter(speedMps => speedMps >= MIN_MOVING_SPEED_MPS);
  return describeSamples(
    movingSpeeds.length >= MIN_MOVING_FRACTION * speeds.length ? movingSpeeds : [],
  );
}
