import { SERIES_DEFINITIONS } from '../constants/series.js';
import { ActivityAccumulator, createEmptyPoint } from './ActivityAccumulator.js';

/** Runs normalized series through the accumulator: the totals, and each point's distance. */
export function accumulateSeries(series, breakFlags, sport) {
  const { t, lat, lon, distM, speedMps, eleM, hr, powerW, cadence } = series;
  const { scale } = SERIES_DEFINITIONS.distM;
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
  const { timedDistanceM } = accumulator.motion;
  return {
    totals: { ...accumulator.getTotals(), timedDistanceM, elapsedS: lastTimeS },
    distancesM,
  };
}
