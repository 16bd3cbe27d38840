import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import {
  buildWorkoutDrafts,
  buildWorkoutFingerprint,
  isDraftComplete,
} from '@lapwing/shared/health/workoutDrafts.js';
import { Mutex } from 'async-mutex';
import {
  buildAnnouncementStatements,
  buildLogEntryStatements,
  readLogEntries,
} from '../../repositories/healthWorkouts.js';
import { describeError, isInterruption } from './healthErrors.js';

// A watch transfers a workout, its route and its samples separately, and the change feed reports
// only the workout. It is therefore read at each check, until one comes after this period.
export const LATE_DATA_PERIOD_MS = 7 * MILLISECONDS_PER_DAY;
const COMPLETE_WORKOUT_PERIOD_MS = 15 * 60_000;

// A workout with any other error is retried without a time limit.
const DATA_ERROR_CODES = ['health_workout_missing', 'invalid_activity', 'too_many_points'];

const EMPTY_LOG_ENTRY = {
  fingerprint: null,
  outcome: null,
  sourceId: null,
  needsRouteConsent: false,
};

const isImported = ({ status }) => status === 'imported';

/** A workout is imported when any of its legs is. */
const selectLegs = legs => (legs.some(isImported) ? legs.filter(isImported) : legs);

function describeLegs(savedLegs) {
  const legs = selectLegs(savedLegs);
  return {
    status: legs[0].status,
    reason: legs[0].reason,
    isCompleted: legs.some(leg => leg.isCompleted),
    activityIds: legs.map(leg => leg.activityId),
  };
}

function resolveOutcome({ status, reason }, previousOutcome) {
  if (status === 'imported') return 'imported';
  return reason === 'same_source' ? (previousOutcome ?? 'imported') : 'duplicate';
}

const isWithinPeriod = ({ readAtMs, arrivedAtMs, endMs }, periodMs) =>
  readAtMs < (arrivedAtMs ?? endMs) + periodMs;

/** Stores one workout and its log entry in one transaction. Importing it again is harmless. */
export function createWorkoutImporter({ adapters, database, clock, activityStore, reportError }) {
  const mutex = new Mutex();

  async function saveWorkout(entry, { isAutomatic, route, buildResultStatements }) {
    const storedWorkout = await adapters.healthStore.readWorkout(entry);
    if (!storedWorkout) {
      throw new LapwingError('health_workout_missing', `workout ${entry.id} is not in the store`);
    }
    const workout = route ? { ...storedWorkout, route } : storedWorkout;
    const drafts = buildWorkoutDrafts(workout);
    const periodMs = drafts.every(isDraftComplete)
      ? COMPLETE_WORKOUT_PERIOD_MS
      : LATE_DATA_PERIOD_MS;
    const readEntry = {
      ...entry,
      error: null,
      fingerprint: buildWorkoutFingerprint(workout),
      needsRouteConsent: workout.needsRouteConsent,
      needsReread: isWithinPeriod(entry, periodMs),
    };
    if (isAutomatic && readEntry.fingerprint === entry.fingerprint) {
      await database.executeBatch(buildLogEntryStatements(readEntry));
      return { status: 'skipped', reason: 'same_source', activityIds: [] };
    }

    const savedLegs = [];
    function buildExtraStatements(savedLeg) {
      savedLegs[savedLeg.draftIndex] = savedLeg;
      if (savedLegs.length < drafts.length) return [];
      const [leg] = selectLegs(savedLegs);
      const outcome = resolveOutcome(leg, entry.outcome);
      const { sourceId } = drafts[leg.draftIndex];
      return [
        ...buildLogEntryStatements({ ...readEntry, outcome, sourceId }),
        ...buildAnnouncementStatements(isAutomatic && isImported(leg) ? [leg.activityId] : []),
        ...buildResultStatements(describeLegs(savedLegs)),
      ];
    }
    await activityStore.saveDrafts(drafts, { isAutomatic, buildExtraStatements });
    return describeLegs(savedLegs);
  }

  async function saveFailure(entry, cause, { buildResultStatements }) {
    if (isInterruption(cause)) throw cause;
    const error = describeError(cause, reportError);
    const needsReread =
      !DATA_ERROR_CODES.includes(error.code) || isWithinPeriod(entry, LATE_DATA_PERIOD_MS);
    const result = {
      status: 'failed',
      reason: error.code,
      details: error.details,
      activityIds: [],
    };
    await database.executeBatch([
      ...buildLogEntryStatements({ ...entry, error, needsReread }),
      ...buildResultStatements(result),
    ]);
    return result;
  }

  /**
   * Resolves `{status, reason, details?, isCompleted?, activityIds}`, and rejects only if no other
   * workout could be imported either. `route` is one that the user has just consented to, and
   * `buildResultStatements(result)` joins the transaction.
   */
  function importWorkout({ id, sport, startMs, endMs }, importOptions) {
    const options = { isAutomatic: true, buildResultStatements: () => [], ...importOptions };
    return mutex.runExclusive(async () => {
      const readAtMs = Math.round(clock.getTimeMs());
      const arrivedAtMs = options.isAutomatic ? readAtMs : null;
      const [previousEntry = { ...EMPTY_LOG_ENTRY, arrivedAtMs }] = await readLogEntries(database, [
        id,
      ]);
      const entry = { ...previousEntry, id, sport, startMs, endMs, readAtMs };
      return saveWorkout(entry, options).catch(error => saveFailure(entry, error, options));
    });
  }

  return { importWorkout };
}
