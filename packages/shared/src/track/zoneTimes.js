import { findZoneIndex } from '../calc/zones.js';
import { MAX_SAMPLE_INTERVAL_S, ZONE_COUNT, ZONE_METRICS } from '../constants/training.js';
import { defineSteps } from '../steps.js';
import { getSpeedSeries } from './speedSeries.js';

const COLUMN_READERS = {
  hr: series => series.hr,
  power: series => series.powerW,
  pace: getSpeedSeries,
};

function sumTimeByZone(times, values, breakFlags, bounds) {
  const timesS = new Float64Array(ZONE_COUNT);
  const limits = Float64Array.of(-Infinity, ...bounds, Infinity);
  const maxWeightS = MAX_SAMPLE_INTERVAL_S;
  let previousTimeS = NaN;
  let previousIntervalS = Infinity;
  let zoneIndex = -1;
  let zoneMin = Infinity;
  let zoneMax = -Infinity;
  for (let index = 0, { length } = times; index < length; index++) {
    if (breakFlags[index]) previousTimeS = NaN;
    const value = values[index];
    if (!(value >= 0)) continue;
    if (value < zoneMin || value >= zoneMax) {
      zoneIndex = findZoneIndex(bounds, value);
      zoneMin = limits[zoneIndex + 1];
      zoneMax = limits[zoneIndex + 2];
    }
    const timeS = times[index];
    const intervalS = timeS - previousTimeS;
    previousTimeS = timeS;
    if (!(intervalS > 0)) continue;
    const weightS = intervalS <= maxWeightS ? intervalS : Math.min(previousIntervalS, maxWeightS);
    previousIntervalS = intervalS;
    if (zoneIndex >= 0) timesS[zoneIndex] += weightS;
  }
  return Array.from(timesS, Math.round);
}

/** `[{metric, timesS}]` for each metric that has both a series and bounds in `boundsByMetric`. */
export const computeZoneTimes = defineSteps(function* (series, breakFlags, boundsByMetric) {
  const zoneTimes = [];
  for (const metric of ZONE_METRICS) {
    const bounds = boundsByMetric[metric];
    const values = bounds && COLUMN_READERS[metric](series, breakFlags);
    yield;
    if (values)
      zoneTimes.push({ metric, timesS: sumTimeByZone(series.t, values, breakFlags, bounds) });
  }
  return zoneTimes;
});
