// Derived data depends on the athlete's profile and zones. It is recomputed, never synced.
// A `record` here is `{measurement, sport, subSport, editedDistanceM, editedDurationS, rpe}`.
import { resolveBoundsByMetric, resolveSportProfile } from '../athlete/profileHistory.js';
import { addDescentSpeedMps, getMaxLevelSpeedMps, getMaxPowerW } from '../calc/humanLimits.js';
import { roundOrNull } from '../calc/rounding.js';
import { computeTrainingLoad } from '../calc/trainingLoad.js';
import { BEST_DISTANCES_M, BEST_POWER_DURATIONS_S } from '../constants/training.js';
import { defineSteps } from '../steps.js';
import { computeBests } from '../track/bests.js';
import { findImpossibleRanges } from '../track/impossibleRanges.js';
import { toMonotonicTimes } from '../track/monotonicTimes.js';
import { buildBreakFlags } from '../track/pauses.js';
import { computeZoneTimes } from '../track/zoneTimes.js';
import { correctTotals, getDistanceScale, scaleSeriesDistance } from './corrections.js';
import { resolveStart } from './describeActivity.js';
import { isRanked } from './ranking.js';

const getProfileKey = record => ({
  sport: record.sport,
  localDate: resolveStart(record).localDate,
});

export function computeRecordLoad(record, history) {
  const { measurement, editedDurationS, rpe } = record;
  const profile = resolveSportProfile(history, getProfileKey(record));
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

const getTimeScale = ({ measurement, editedDurationS }) =>
  editedDurationS == null ? 1 : editedDurationS / Math.max(1, measurement.totals.durationS);

/**
 * A longer duration slows the distance bests in proportion. A shorter one usually cuts off idle
 * time, so it makes them only as fast as the corrected average, and invents no record.
 */
function applyEditedDuration(bests, record) {
  if (record.editedDurationS == null) return bests;
  const { durationS, elapsedS, distanceM } = correctTotals(record.measurement, {
    distanceM: record.editedDistanceM,
    durationS: record.editedDurationS,
  });
  const timeScale = getTimeScale(record);
  function correctBest(best) {
    if (best.kind === 'power') return BEST_POWER_DURATIONS_S[best.key] <= elapsedS ? best : [];
    const averageS = (elapsedS * BEST_DISTANCES_M[best.key]) / distanceM;
    const valueS = roundOrNull(Math.min(best.valueS * Math.max(1, timeScale), averageS), 1);
    return durationS > 0 && valueS > 0 ? { ...best, valueS } : [];
  }
  return bests.flatMap(correctBest);
}

function isHumanlyPossible({ kind, key, valueS, valueW }, sport) {
  if (kind === 'power') return valueW <= getMaxPowerW(BEST_POWER_DURATIONS_S[key]);
  const distanceM = BEST_DISTANCES_M[key];
  return distanceM / valueS <= addDescentSpeedMps(sport, getMaxLevelSpeedMps(sport, distanceM));
}

/** Without positions, an impossible speed is a sensor's fault and not a vehicle, so power stands. */
function listExcludedRanges(record, { t, distM }) {
  const { measurement, sport } = record;
  const timeScale = Math.max(1, getTimeScale(record));
  const isAsMeasured = sport === measurement.sport && getDistanceScale(record) === timeScale;
  const ranges =
    (isAsMeasured && measurement.impossibleRanges) ||
    findImpossibleRanges(
      scaleSeriesDistance({ t: toMonotonicTimes(t), distM }, 1 / timeScale),
      sport,
    );
  return { distance: ranges, power: measurement.route ? ranges : [] };
}

export const computeRecordBests = defineSteps(function* (record, { t, distM, powerW }) {
  if (!isRanked(record) || !(distM || powerW)) return [];
  const series = scaleSeriesDistance({ t, distM, powerW }, getDistanceScale(record));
  const breakFlags = buildBreakFlags(t, record.measurement);
  const bests = yield* computeBests.inSteps(series, breakFlags, listExcludedRanges(record, series));
  return applyEditedDuration(bests, record).filter(best => isHumanlyPossible(best, record.sport));
});

export const computeRecordZoneTimes = defineSteps(function* (record, series, history) {
  const bounds = resolveBoundsByMetric(history, getProfileKey(record));
  if (!series.hr && !(series.powerW && bounds.power) && !bounds.pace) return [];
  const zoneTimes = yield* computeZoneTimes.inSteps(
    bounds.pace ? scaleSeriesDistance(series, getDistanceScale(record)) : series,
    buildBreakFlags(series.t, record.measurement),
    bounds,
  );
  const timeScale = getTimeScale(record);
  return zoneTimes.map(({ metric, timesS }) => ({
    metric,
    timesS: timesS.map(timeS => Math.round(timeS * timeScale)),
  }));
});
