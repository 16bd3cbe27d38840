import { findZoneIndex } from '../calc/zones.js';
import { ZONE_COUNT, ZONE_METRICS } from '../constants/training.js';
import { AverageAccumulator } from './AverageAccumulator.js';
import { getSpeedSeries } from './speedSeries.js';

const COLUMN_READERS = {
  hr: series => series.hr,
  power: series => series.powerW,
  pace: getSpeedSeries,
};

const SERIES_NAMES_BY_METRIC = { hr: ['hr'], power: ['powerW'], pace: ['distM', 'speedMps'] };

/** The series that computeZoneTimes reads for `boundsByMetric`. */
export const listZoneSeriesNames = boundsByMetric =>
  ZONE_METRICS.flatMap(metric => (boundsByMetric[metric] ? SERIES_NAMES_BY_METRIC[metric] : []));

function sumTimeByZone(times, values, breakFlags, bounds) {
  const timesS = new Float64Array(ZONE_COUNT);
  const accumulator = new AverageAccumulator();
  for (let index = 0, { length } = times; index < length; index++) {
    if (breakFlags[index]) accumulator.addBreak();
    if (!(values[index] >= 0)) continue;
    const weightS = accumulator.addSample(times[index], values[index]);
    const zoneIndex = findZoneIndex(bounds, values[index]);
    if (zoneIndex >= 0) timesS[zoneIndex] += weightS;
  }
  return Array.from(timesS, Math.round);
}

/** `[{metric, timesS}]` for each metric that has both a series and bounds in `boundsByMetric`. */
export function computeZoneTimes(series, breakFlags, boundsByMetric) {
  return ZONE_METRICS.flatMap(metric => {
    const bounds = boundsByMetric[metric];
    const values = bounds && COLUMN_READERS[metric](series, breakFlags);
    return values ? [{ metric, timesS: sumTimeByZone(series.t, values, breakFlags, bounds) }] : [];
  });
}
