import { MAX_PLAUSIBLE_SPEED_MPS } from '../activity/implausibleSpeed.js';
import { SERIES_DEFINITIONS } from '../constants/series.js';
import { IMPOSSIBLE_SPEED_MPS } from '../constants/sports.js';
import { ActivityAccumulator, createEmptyPoint } from './ActivityAccumulator.js';

const { scale } = SERIES_DEFINITIONS.distM;

/** Gives the points between `startIndex` and `endIndex` their share of that distance, by time. */
function interpolateDistances(distancesM, times, startIndex, endIndex) {
  const speedMps =
    (distancesM[endIndex] - distancesM[startIndex]) / (times[endIndex] - times[startIndex]);
  if (!(speedMps > 0 && speedMps < Infinity)) return;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const distanceM = distancesM[startIndex] + speedMps * (times[index] - times[startIndex]);
    const roundedM = Math.round(distanceM * scale) / scale;
    distancesM[index] = Math.min(Math.max(roundedM, distancesM[index - 1]), distancesM[endIndex]);
  }
}

/**
 * After a tunnel, one point reports all the distance since the last reading, which would make a best
 * of a few seconds. The points before it have no reading, or repeat the last one.
 */
function spreadDelayedDistances(distancesM, { t, lat, distM }, sport) {
  const readings = distM ?? lat;
  const maxSpeedMps = IMPOSSIBLE_SPEED_MPS[sport];
  let advanceIndex = 0;
  for (let index = 1, { length } = distancesM; index < length; index++) {
    const stepM = distancesM[index] - distancesM[index - 1];
    if (stepM === 0) continue;
    if (advanceIndex < index - 1) {
      const isImpossible = stepM > maxSpeedMps * Math.max(1, t[index] - t[index - 1]);
      let startIndex = isImpossible ? advanceIndex : index - 1;
      while (startIndex > advanceIndex && Number.isNaN(readings[startIndex])) startIndex--;
      interpolateDistances(distancesM, t, startIndex, index);
    }
    advanceIndex = index;
  }
}

/** Runs normalized series through the accumulator: the totals, and each point's distance. */
export function accumulateSeries(series, breakFlags, sport) {
  const { t, lat, lon, distM, speedMps, eleM, hr, powerW, cadence } = series;
  const accumulator = new ActivityAccumulator({ sport, hasOdometer: Boolean(distM) });
  const distancesM = new Float64Array(t.length);
  const point = createEmptyPoint();
  let lastTimeS = 0;
  for (let index = 0, { length } = t; index < length; index++) {
    if (breakFlags[index]) accumulator.addBreak();
    point.t = t[index];
    if (lat) point.lat = lat[index];
    if (lon) point.lon = lon[index];
    if (distM) point.distM = distM[index];
    if (speedMps) point.speedMps = speedMps[index];
    if (eleM) point.eleM = eleM[index];
    if (hr) point.hr = hr[index];
    if (powerW) point.powerW = powerW[index];
    if (cadence) point.cadence = cadence[index];
    accumulator.addPoint(point);
    distancesM[index] = Math.floor(accumulator.motion.distanceM * scale + 0.5) / scale;
    if (point.t > lastTimeS) lastTimeS = point.t;
  }
  spreadDelayedDistances(distancesM, series, sport);
  const { timedDistanceM, coveredTimeS, movingTimeS } = accumulator.motion;
  const totals = { ...accumulator.getTotals(), timedDistanceM, coveredTimeS, elapsedS: lastTimeS };
  // A treadmill that reports its distance at long intervals seems to stand still in between.
  const maxSpeedMps = MAX_PLAUSIBLE_SPEED_MPS[sport] ?? MAX_PLAUSIBLE_SPEED_MPS.run;
  if (!lat && !speedMps && timedDistanceM > maxSpeedMps * movingTimeS) totals.movingTimeS = null;
  return { totals, distancesM };
}
