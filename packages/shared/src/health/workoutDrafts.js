// A workout is what `healthStore.readWorkout` resolves: `{id, sport, startMs, endMs}` with
// - `subSport`, `customSportName`, `isIndoor`, `title`, `notes`, `utcOffsetS`, `deviceName` and
//   `weatherTempC`, as in an activity draft;
// - `totals`: any of `durationS`, `distanceM`, `ascentM`, `descentM` and `calories`;
// - `pauses`, `laps` and `legs`: intervals `{startMs, endMs}`, a lap with an optional `distanceM` and
//   a leg with its `sport`;
// - `route`, `[{timeMs, lat, lon, eleM, speedMps}]`, and `needsRouteConsent` if the store withholds it;
// - `samples`: intervals with a `value`, under `hr`, `powerW`, `cadence`, `stepCount`, `distanceM`,
//   `ascentM` and `calories`.
import { listSportsInTitle } from '../formats/sportNames.js';
import { getCoveredTimeS } from '../track/averages.js';
import { normalizePauses, sumPausedTimeS } from '../track/pauses.js';
import { selectAmounts, sumAmounts } from './workoutSamples.js';
import { buildWorkoutSeries } from './workoutSeries.js';

const HEALTH_SOURCE_PREFIX = 'health:';

const AMOUNT_NAMES = ['distanceM', 'ascentM', 'calories'];
const MIN_COMPLETE_COVERAGE = 0.8;

/** The parts of `intervals` that lie inside `leg`, in seconds from its start. */
function clipIntervals(intervals, leg) {
  return intervals
    .map(({ startMs, endMs, ...fields }) => ({
      ...fields,
      startS: (Math.max(startMs, leg.startMs) - leg.startMs) / 1000,
      endS: (Math.min(endMs, leg.endMs) - leg.startMs) / 1000,
    }))
    .filter(({ startS, endS }) => endS > startS);
}

function buildLegDraft(workout, leg) {
  const { startMs, endMs } = leg;
  const { isIndoor, utcOffsetS, title, notes, deviceName, weatherTempC, samples } = workout;
  const pauses = normalizePauses(clipIntervals(workout.pauses, leg));
  const deviceTotals = { ...leg.totals, elapsedS: (endMs - startMs) / 1000 };
  for (const name of AMOUNT_NAMES) {
    deviceTotals[name] ??= sumAmounts(selectAmounts(samples[name] ?? [], leg));
  }
  return {
    source: 'health',
    sourceId: HEALTH_SOURCE_PREFIX + leg.id,
    sport: leg.sport,
    // No health store has a type for a trail run or a gravel ride, but a title can say so.
    subSport:
      leg.subSport ?? listSportsInTitle(title).find(({ sport }) => sport === leg.sport)?.subSport,
    customSportName: leg.customSportName,
    startTimeMs: startMs,
    isIndoor,
    utcOffsetS,
    title,
    notes,
    deviceName,
    weatherTempC,
    deviceTotals,
    pauses,
    laps: clipIntervals(workout.laps, leg).map(({ startS, endS, distanceM }) => ({
      startS,
      elapsedS: endS - startS,
      distanceM,
    })),
    series: buildWorkoutSeries(workout, { startMs, endMs, pauses }),
  };
}

/** One ActivityDraft, or one for each leg of a multisport workout. */
export function buildWorkoutDrafts(workout) {
  if (workout.legs.length === 0) return [buildLegDraft(workout, workout)];
  const key = HEALTH_SOURCE_PREFIX + workout.id;
  return workout.legs.map((leg, legIndex, { length: legCount }) => ({
    ...buildLegDraft(workout, { ...leg, id: `${workout.id}:${legIndex}` }),
    multisport: legCount > 1 ? { key, legIndex, legCount } : null,
  }));
}

/** Whether a draft has its heart rate and, if it is of a kind that has one, its route. */
export function isDraftComplete({ sport, subSport, isIndoor, deviceTotals, pauses, series }) {
  const durationS = deviceTotals.elapsedS - sumPausedTimeS(pauses, 0, deviceTotals.elapsedS);
  const isCovered = seriesName =>
    getCoveredTimeS(series, seriesName) >= MIN_COMPLETE_COVERAGE * durationS;
  const isStationary =
    isIndoor || sport === 'strength' || subSport === 'pool' || subSport === 'yoga';
  return isCovered('hr') && (isStationary || isCovered('lat'));
}

/** A text that changes when data is added to `workout`. */
export function buildWorkoutFingerprint({ startMs, endMs, totals, laps, route, samples }) {
  const counts = [laps, route, ...Object.values(samples)].map(items => items.length);
  return [
    startMs,
    endMs,
    totals.distanceM ?? sumAmounts(samples.distanceM ?? []),
    ...counts,
  ].join();
}
