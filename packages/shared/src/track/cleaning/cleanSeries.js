import { defineSteps } from '../../steps.js';
import { computePositionSteps } from '../distances.js';
import { cleanPositions } from './cleanPositions.js';
import { SAMPLE_PASSES } from './samplePasses.js';

/** Clears `ranges` in a copy of `column`. Returns it with the number of values that were cleared. */
function clearRanges(column, ranges) {
  const values = column.slice();
  let clearedCount = 0;
  for (const { startIndex, endIndex } of ranges) {
    for (let index = startIndex; index < endIndex; index++) {
      if (!Number.isNaN(values[index])) clearedCount++;
      values[index] = NaN;
    }
  }
  return { values, clearedCount };
}

function countMovedPoints({ lat, lon }, cleaned) {
  let count = 0;
  for (let index = 0, { length } = lat; index < length; index++) {
    const isSame = lat[index] === cleaned.lat[index] && lon[index] === cleaned.lon[index];
    if (!isSame && !Number.isNaN(lat[index])) count++;
  }
  return count;
}

/**
 * Normalized series without their outliers, and the number of changed points for each of `position`,
 * `hr`, `powerW` and `eleM` that has any. A changed column is a copy. `t` must not decrease.
 * `positionStepsM` is the result of computePositionSteps, if it is still valid.
 */
export const cleanSeries = defineSteps(function* (sourceSeries, { sport, isIndoor }) {
  const stepsM = sourceSeries.lat && computePositionSteps(sourceSeries);
  yield;
  const positions = stepsM && cleanPositions(sourceSeries, stepsM, sport);
  yield;
  const series = { ...sourceSeries, ...positions };
  const cleanedPointCounts = positions
    ? { position: countMovedPoints(sourceSeries, positions) }
    : {};
  for (const [seriesName, findOutliers, fillGaps] of SAMPLE_PASSES) {
    yield;
    const ranges = series[seriesName] ? findOutliers(series, { sport, isIndoor }) : [];
    if (ranges.length === 0) continue;
    const { values, clearedCount } = clearRanges(series[seriesName], ranges);
    fillGaps?.(series, values, sport);
    cleanedPointCounts[seriesName] = (cleanedPointCounts[seriesName] ?? 0) + clearedCount;
    if (values.some(Number.isFinite)) series[seriesName] = values;
    else delete series[seriesName];
  }
  return { series, cleanedPointCounts, positionStepsM: positions ? null : stepsM };
});
