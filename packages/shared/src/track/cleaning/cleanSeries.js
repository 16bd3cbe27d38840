import { SERIES_DEFINITIONS } from '../../constants/series.js';
import { defineSteps } from '../../steps.js';
import { getElevationJumpLimits } from '../elevationProfile.js';
import { computePositionSteps } from '../positionSteps.js';
import { cleanPositions } from './cleanPositions.js';
import { findPowerSpikes } from './powerOutliers.js';
import { findSpikes, findStuckRuns, findZeroDropouts } from './sampleOutliers.js';

const HR_SPIKE_LIMITS = { minChange: 22, maxRate: 2, maxDurationS: 30, maxEdgeS: 5 };
const HR_STUCK_LIMITS = { minDurationS: 60, minLengthRatio: 40 };
const POWER_STUCK_LIMITS = { minDurationS: 15, minLengthRatio: 14 };
const MAX_IDLE_POWER_W = 10;
const ELEVATION_SPIKE_LIMITS = { maxDurationS: 300, maxEdgeS: 60 };
const ELEVATION_STUCK_LIMITS = { minDurationS: 60, minLengthRatio: 12 };
const MAX_INTERPOLATED_S = 60;
// Nearer to sea level, an elevation of 0 can be real.
const MIN_ELEVATION_DROPOUT_M = 30;

const findHrOutliers = ({ t, hr }) => [
  ...findSpikes(t, hr, HR_SPIKE_LIMITS),
  ...findStuckRuns(t, hr, HR_STUCK_LIMITS),
];

function findPowerOutliers({ t, powerW, cadence }, { isIndoor }) {
  // A trainer can hold one power for minutes, but the rider does not hold one cadence.
  const isFaulty = ({ startIndex, endIndex }) =>
    powerW[startIndex] > MAX_IDLE_POWER_W &&
    (!isIndoor || (cadence && new Set(cadence.subarray(startIndex + 1, endIndex)).size === 1));
  return [
    ...findPowerSpikes(t, powerW),
    ...findStuckRuns(t, powerW, { ...POWER_STUCK_LIMITS, isFaulty }),
  ];
}

function findElevationOutliers({ t, eleM }, { sport }) {
  const limits = { ...getElevationJumpLimits(sport), ...ELEVATION_SPIKE_LIMITS };
  // Level ground is constant too, but does not end in a jump.
  const isFaulty = ({ endIndex }) =>
    Math.abs(eleM[endIndex] - eleM[endIndex - 1]) > limits.minChange;
  return [
    ...findZeroDropouts(eleM, MIN_ELEVATION_DROPOUT_M),
    ...findSpikes(t, eleM, limits),
    ...findStuckRuns(t, eleM, { ...ELEVATION_STUCK_LIMITS, isFaulty }),
  ];
}

const OUTLIER_FINDERS = {
  hr: findHrOutliers,
  powerW: findPowerOutliers,
  eleM: findElevationOutliers,
};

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

/** Gives the elevations that were cleared from `sourceM` values between their neighbours, in place. */
function interpolateElevations(t, elevationsM, sourceM) {
  const { scale } = SERIES_DEFINITIONS.eleM;
  let previousIndex = -1;
  for (let index = 0, { length } = t; index < length; index++) {
    if (Number.isNaN(elevationsM[index])) continue;
    for (let gapIndex = previousIndex + 1; gapIndex < index; gapIndex++) {
      const startM = elevationsM[previousIndex];
      const durationS = t[index] - t[previousIndex];
      if (Number.isNaN(sourceM[gapIndex]) || !(durationS <= MAX_INTERPOLATED_S)) continue;
      const fraction = (t[gapIndex] - t[previousIndex]) / durationS;
      elevationsM[gapIndex] =
        Math.round((startM + fraction * (elevationsM[index] - startM)) * scale) / scale;
    }
    previousIndex = index;
  }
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
  for (const [seriesName, findOutliers] of Object.entries(OUTLIER_FINDERS)) {
    yield;
    const ranges = series[seriesName] ? findOutliers(series, { sport, isIndoor }) : [];
    if (ranges.length === 0) continue;
    const { values, clearedCount } = clearRanges(series[seriesName], ranges);
    if (seriesName === 'eleM') interpolateElevations(series.t, values, series.eleM);
    cleanedPointCounts[seriesName] = clearedCount;
    if (values.some(Number.isFinite)) series[seriesName] = values;
    else delete series[seriesName];
  }
  return { series, cleanedPointCounts, positionStepsM: positions ? null : stepsM };
});
