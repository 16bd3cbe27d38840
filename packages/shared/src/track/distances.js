import { computeDistanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../calc/geo.js';
import { SERIES_DEFINITIONS } from '../constants/series.js';
import { IMPOSSIBLE_SPEED_MPS } from '../constants/sports.js';

// Within this change of latitude, one cosine serves every step to about one part in 100,000.
const MAX_LATITUDE_CHANGE_DEGREES = 0.0005;
const MAX_PLANAR_STEP_M = 100;

const { scale: DISTANCE_SCALE } = SERIES_DEFINITIONS.distM;
// An odometer that falls by more than this was reset; a smaller fall is jitter.
const ODOMETER_RESET_M = 20;
// A step is delayed if it is this many times what the next step's speed covers in its interval.
const MIN_DELAYED_STEP_RATIO = 1.5;
// A delay of more than this many times the step's expected duration includes a stop.
const MAX_DELAY_RATIO = 2;
// In a pool, a reading this long before the end of a length marks that length's start.
const MIN_LENGTH_DURATION_S = 10;

export const roundDistanceM = distanceM => Math.round(distanceM * DISTANCE_SCALE) / DISTANCE_SCALE;

/**
 * The distance to each position from the previous one: 0 for the first, and NaN for a point without
 * one. Short steps are computed inline, which is several times faster without a JIT.
 */
export function computePositionSteps({ lat, lon }) {
  const { sqrt } = Math;
  const stepsM = new Float64Array(lat.length);
  const firstIndex = lat.findIndex(Number.isFinite);
  const metresPerDegree = METRES_PER_DEGREE;
  const maxPlanarStepM = MAX_PLANAR_STEP_M;
  let previousLat = lat[firstIndex];
  let previousLon = lon[firstIndex];
  let minLat = Infinity;
  let maxLat = -Infinity;
  let lonScale = 1;
  for (let index = 0, { length } = lat; index < length; index++) {
    const pointLat = lat[index];
    if (!(pointLat >= minLat && pointLat <= maxLat)) {
      if (pointLat !== pointLat) {
        stepsM[index] = NaN;
        continue;
      }
      minLat = pointLat - MAX_LATITUDE_CHANGE_DEGREES;
      maxLat = pointLat + MAX_LATITUDE_CHANGE_DEGREES;
      lonScale = Math.cos(pointLat * RADIANS_PER_DEGREE);
    }
    const pointLon = lon[index];
    const north = pointLat - previousLat;
    const east = (pointLon - previousLon) * lonScale;
    const stepM = sqrt(north * north + east * east) * metresPerDegree;
    stepsM[index] =
      stepM < maxPlanarStepM
        ? stepM
        : computeDistanceM(previousLat, previousLon, pointLat, pointLon);
    previousLat = pointLat;
    previousLon = pointLon;
  }
  return stepsM;
}

/** The end of the zeros from `index` if the odometer then goes on from `odometerM`, else `index`. */
function findDropoutEndIndex(distM, index, odometerM) {
  let endIndex = index;
  while (endIndex < distM.length && !distM[endIndex]) endIndex++;
  return distM[endIndex] < odometerM ? index : endIndex;
}

/** As computePositionSteps, from the source's cumulative distance. */
function computeOdometerSteps(distM) {
  const stepsM = new Float64Array(distM.length);
  let odometerM = 0;
  for (let index = 0, { length } = distM; index < length; index++) {
    const readingM = distM[index];
    const stepM = readingM - odometerM;
    if (stepM > 0) {
      stepsM[index] = stepM;
      odometerM = readingM;
    } else if (stepM !== stepM) {
      stepsM[index] = NaN;
    } else if (stepM < 0) {
      const endIndex = findDropoutEndIndex(distM, index, odometerM);
      stepsM.fill(NaN, index, endIndex);
      if (endIndex > index) index = endIndex - 1;
      else if (readingM === 0 || stepM <= -ODOMETER_RESET_M) odometerM = readingM;
    }
  }
  return stepsM;
}

function clearStepsAcrossBreaks(stepsM, breakFlags) {
  for (let index = breakFlags.indexOf(1); index >= 0; index = breakFlags.indexOf(1, index + 1)) {
    while (Number.isNaN(stepsM[index])) index++;
    stepsM[index] = 0;
  }
}

/** The speed of the step that starts at `index`, in `direction` 1, or ends there, in direction -1. */
function measureAdjacentSpeedMps(t, distancesM, index, direction) {
  let otherIndex = index + direction;
  if (direction > 0) while (distancesM[otherIndex] === distancesM[index]) otherIndex++;
  else while (otherIndex > 0 && distancesM[otherIndex - 1] === distancesM[index - 1]) otherIndex--;
  const speedMps = (distancesM[otherIndex] - distancesM[index]) / (t[otherIndex] - t[index]);
  return speedMps > 0 && speedMps < Infinity ? speedMps : null;
}

/** When the movement began that the point at `endIndex` reports after those from `startIndex`. */
function estimateStepStartS({ t, stepsM, distancesM, isPool }, { startIndex, endIndex }) {
  let readingIndex = endIndex - 1;
  while (readingIndex > startIndex && Number.isNaN(stepsM[readingIndex])) readingIndex--;
  const intervalS = t[endIndex] - t[readingIndex];
  const isLengthStart = isPool && intervalS >= MIN_LENGTH_DURATION_S;
  if (readingIndex === startIndex || isLengthStart) return t[readingIndex];
  const previousMps = measureAdjacentSpeedMps(t, distancesM, startIndex, -1);
  const nextMps = measureAdjacentSpeedMps(t, distancesM, endIndex, 1) ?? previousMps ?? 0;
  const stepM = stepsM[endIndex];
  if (stepM <= MIN_DELAYED_STEP_RATIO * nextMps * intervalS) return t[readingIndex];
  const expectedS = stepM / Math.min(previousMps ?? nextMps, nextMps);
  const includesStop = t[endIndex] - t[startIndex] > MAX_DELAY_RATIO * expectedS;
  return includesStop ? t[endIndex] - expectedS : t[startIndex];
}

/**
 * After a tunnel, a repeated position or a pool length, one point reports the whole distance since
 * the last advance. The points of each of these `delays` get their share of it, by time.
 */
function spreadDelayedSteps(track, breakFlags, delays) {
  const { t, distancesM } = track;
  const startTimes = delays.map(delay => estimateStepStartS(track, delay));
  delays.forEach(({ startIndex, endIndex }, delayIndex) => {
    let fromIndex = endIndex;
    const startS = startTimes[delayIndex];
    while (fromIndex > startIndex && t[fromIndex] > startS && !breakFlags[fromIndex]) fromIndex--;
    const fromM = distancesM[fromIndex];
    const speedMps = (distancesM[endIndex] - fromM) / (t[endIndex] - t[fromIndex] || 1);
    for (let index = fromIndex + 1; index < endIndex; index++) {
      distancesM[index] = roundDistanceM(fromM + speedMps * (t[index] - t[fromIndex]));
    }
  });
}

/**
 * Each point's distance from the start, by the source's cumulative distance if there is one and else
 * by the positions; null with neither. `series.t` must not decrease. `positionStepsM` saves
 * computing the steps again, and is changed in place.
 */
export function computeDistances(series, breakFlags, sport, positionStepsM = null) {
  const { t, lat, distM } = series;
  if (!distM && !lat) return null;
  const { floor } = Math;
  const scale = DISTANCE_SCALE;
  const stepsM = distM
    ? computeOdometerSteps(distM)
    : (positionStepsM ?? computePositionSteps(series));
  const distancesM = new Float64Array(t.length);
  const maxSpeedMps = IMPOSSIBLE_SPEED_MPS[sport];
  const delays = [];
  if (!distM) clearStepsAcrossBreaks(stepsM, breakFlags);
  let distanceM = 0;
  let roundedM = 0;
  let advanceIndex = -1;
  for (let index = 0, { length } = t; index < length; index++) {
    const stepM = stepsM[index];
    if (stepM > 0) {
      if (stepM <= maxSpeedMps || stepM <= maxSpeedMps * (t[index] - (t[advanceIndex] ?? 0))) {
        distanceM += stepM;
        roundedM = floor(distanceM * scale + 0.5) / scale;
        if (advanceIndex < index - 1) {
          delays.push({ startIndex: Math.max(0, advanceIndex), endIndex: index });
        }
      }
      advanceIndex = index;
    }
    distancesM[index] = roundedM;
  }
  spreadDelayedSteps(
    { t, stepsM, distancesM, isPool: sport === 'swim' && !lat },
    breakFlags,
    delays,
  );
  return distancesM;
}

/**
 * Makes each of `ranges`, `[{startIndex, endIndex, distanceM}]` in order, cover its `distanceM` at a
 * constant speed. Changes `distancesM` in place, and moves the later distances to match.
 */
export function replaceRangeDistances(t, distancesM, ranges) {
  ranges.forEach((range, rangeIndex) => {
    const { startIndex, endIndex } = range;
    const distanceM = roundDistanceM(range.distanceM);
    const startM = distancesM[startIndex];
    const speedMps = distanceM / (t[endIndex] - t[startIndex] || 1);
    const removedM = distancesM[endIndex] - startM - distanceM;
    const lastIndex = ranges[rangeIndex + 1]?.startIndex ?? t.length - 1;
    for (let index = startIndex + 1; index <= lastIndex; index++) {
      distancesM[index] = roundDistanceM(
        index < endIndex
          ? startM + speedMps * (t[index] - t[startIndex])
          : distancesM[index] - removedM,
      );
    }
  });
}
