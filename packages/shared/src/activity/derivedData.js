// Derived data depends on the athlete's profile and zones. It is recomputed, never synced.
import { roundOrNull } from '../calc/rounding.js';
import { computeTrainingLoad } from '../calc/trainingLoad.js';
import { BEST_SERIES_NAMES, computeBests } from '../track/bests.js';
import { buildBreakFlags } from '../track/pauses.js';
import { computeZoneTimes, listZoneSeriesNames } from '../track/zoneTimes.js';
import { getDistanceScale, scaleSeriesDistance } from './activityEdits.js';

export function computeRecordLoad({ measurement, editedDurationS, rpe }, profile) {
  const { totals, hrCoverage, normalizedPowerW } = measurement;
  const effort = {
    durationS: editedDurationS ?? totals.durationS,
    avgHr: totals.avgHr,
    hrCoverage,
    normalizedPowerW: normalizedPowerW ?? totals.avgPowerW,
    rpe,
  };
  return roundOrNull(computeTrainingLoad(effort, profile), 1);
}

/** Those of the record's series, other than `t`, that computeBestsAndZoneTimes reads. */
export function listInputSeriesNames({ measurement }, { boundsByMetric, needsBests }) {
  const names = [...listZoneSeriesNames(boundsByMetric), ...(needsBests ? BEST_SERIES_NAMES : [])];
  return measurement.seriesNames.filter(name => names.includes(name));
}

export function computeBestsAndZoneTimes(record, storedSeries, { boundsByMetric, needsBests }) {
  const series = scaleSeriesDistance(storedSeries, getDistanceScale(record));
  const breakFlags = buildBreakFlags(series.t, record.measurement);
  return {
    bests: needsBests && record.subSport !== 'ebike' ? computeBests(series, breakFlags) : [],
    zoneTimes: computeZoneTimes(series, breakFlags, boundsByMetric),
  };
}

/** Whether computeBestsAndZoneTimes gives the same result for both versions of a record. */
export function hasSameDerivedData(record, previousRecord) {
  return (
    record.measurement.trackId === previousRecord.measurement.trackId &&
    ['sport', 'subSport', 'editedDistanceM'].every(field => record[field] === previousRecord[field])
  );
}
