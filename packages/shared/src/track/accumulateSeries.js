import { MAX_PLAUSIBLE_SPEED_MPS } from '../activity/implausibleSpeed.js';
import { SERIES_DEFINITIONS } from '../constants/series.js';
import { IMPOSSIBLE_SPEED_MPS } from '../constants/sports.js';
import { ActivityAccumulator } from './ActivityAccumulator.js';
import { normalizeColumn } from './normalizeSeries.js';
import { forEachUnbrokenRange } from './pauses.js';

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
  const { t, lat, distM, speedMps } = series;
  const accumulator = new ActivityAccumulator({ sport, hasOdometer: Boolean(distM) });
  const distancesM = new Float64Array(t.length);
  forEachUnbrokenRange(breakFlags, 0, t.length, (startIndex, endIndex) => {
    if (breakFlags[startIndex]) accumulator.addBreak();
    accumulator.addPoints(series, startIndex, endIndex, distancesM);
  });
  normalizeColumn(distancesM, { ...SERIES_DEFINITIONS.distM, max: Infinity });
  spreadDelayedDistances(distancesM, series, sport);
  const { timedDistanceM, coveredTimeS, movingTimeS, lastTimeS } = accumulator.motion;
  const totals = { ...accumulator.getTotals(), timedDistanceM, coveredTimeS, elapsedS: lastTimeS };
  // A treadmill that reports its distance at long intervals seems to stand still in between.
  const maxSpeedMps = MAX_PLAUSIBLE_SPEED_MPS[sport] ?? MAX_PLAUSIBLE_SPEED_MPS.run;
  if (!lat && !speedMps && timedDistanceM > maxSpeedMps * movingTimeS) totals.movingTimeS = null;
  return { totals, distancesM };
}
