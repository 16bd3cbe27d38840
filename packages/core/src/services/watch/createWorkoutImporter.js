import { listIds } from '@lapwing/shared/collections.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { describeError } from '@lapwing/shared/describeError.js';
import { isInterruption } from '@lapwing/shared/health/accessStatus.js';
import {
  buildWorkoutDrafts,
  buildWorkoutFingerprint,
  isDraftComplete,
} from '@lapwing/shared/health/workoutDrafts.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { Mutex } from 'async-mutex';
import {
  buildAnnouncementStatements,
  buildLogEntryStatements,
  readLogEntries,
} from '../../repositories/healthWorkouts.js';

const EMPTY_LOG_ENTRY = {
  fingerprint: null,
  outcome: null,
  sourceId: null,
  needsRouteConsent: false,
};

// A plan is `{entry, drafts, result?}`: a workout's next log entry and the drafts to store with it.
// A plan without drafts already has its result.

// A watch transfers a workout, its route and its samples separately, and the change feed reports
// only the workout. It is therefore read at each check, until one comes after this period.
export const LATE_DATA_PERIOD_MS = 7 * MILLISECONDS_PER_DAY;
const COMPLETE_WORKOUT_PERIOD_MS = 15 * 60_000;

// A workout with any other error is retried without a time limit.
const DATA_ERROR_CODES = ['health_workout_missing', 'invalid_activity', 'too_many_points'];

const UNCHANGED_RESULT = { status: 'skipped', reason: 'same_source', activityIds: [] };

const isWithinPeriod = ({ readAtMs, arrivedAtMs, endMs }, periodMs) =>
  readAtMs < (arrivedAtMs ?? endMs) + periodMs;

/** `storedWorkout` is what the health store gave for `entry`. */
function planWorkout(entry, storedWorkout, { isAutomatic, route }) {
  if (!storedWorkout) {
    throw new LapwingError('health_workout_missing', `workoutId ${entry.id} is not in the store`);
  }
  const workout = route ? { ...storedWorkout, route } : storedWorkout;
  const drafts = buildWorkoutDrafts(workout);
  const periodMs = drafts.every(isDraftComplete) ? COMPLETE_WORKOUT_PERIOD_MS : LATE_DATA_PERIOD_MS;
  const nextEntry = {
    ...entry,
    error: null,
    fingerprint: buildWorkoutFingerprint(workout),
    needsRouteConsent: workout.needsRouteConsent,
    needsReread: isWithinPeriod(entry, periodMs),
  };
  return isAutomatic && nextEntry.fingerprint === entry.fingerprint
    ? { entry: nextEntry, drafts: [], result: UNCHANGED_RESULT }
    : { entry: nextEntry, drafts };
}

/** `error` is a result of describeError. */
function planFailure(entry, error) {
  const needsReread =
    !DATA_ERROR_CODES.includes(error.code) || isWithinPeriod(entry, LATE_DATA_PERIOD_MS);
  return {
    entry: { ...entry, error, fingerprint: null, needsReread },
    drafts: [],
    result: { status: 'failed', reason: error.code, details: error.details, activityIds: [] },
  };
}

const isImported = ({ status }) => status === 'imported';

/** A workout is imported when any of its legs is. */
const selectLegs = legs => (legs.some(isImported) ? legs.filter(isImported) : legs);

function describeLegs(legs) {
  return {
    status: legs[0].status,
    reason: legs[0].reason,
    isCompleted: legs.some(leg => leg.isCompleted),
    isMerged: legs.some(leg => leg.isMerged),
    isRestored: legs.some(leg => leg.isRestored),
    activityIds: legs.flatMap(leg => leg.activity?.id ?? []),
  };
}

function resolveOutcome({ status, reason }, previousOutcome) {
  if (status === 'imported') return 'imported';
  return reason === 'same_source' ? (previousOutcome ?? 'imported') : 'duplicate';
}

/** Stores each workout in one transaction with its log entry. Importing it again is harmless. */
export function createWorkoutImporter({ adapters, database, clock, draftSaver, reportError }) {
  const mutex = new Mutex();

  async function loadEntries(headers, isAutomatic) {
    const readAtMs = Math.round(clock.getTimeMs());
    const newEntry = { ...EMPTY_LOG_ENTRY, arrivedAtMs: isAutomatic ? readAtMs : null };
    const storedEntries = await readLogEntries(database, listIds(headers));
    return headers.map(({ id, sport, startMs, endMs }) => {
      const entry = storedEntries.find(stored => stored.id === id) ?? newEntry;
      return { ...entry, id, sport, startMs, endMs, readAtMs };
    });
  }

  function recoverFromError(entry, error) {
    if (isInterruption(error)) throw error;
    return planFailure(entry, describeError(error, reportError));
  }

  /** Sets the `result` of each plan. */
  function savePlanDrafts(plans, { batch, isAutomatic, buildResultStatements }) {
    const legs = plans.flatMap(plan => plan.drafts.map(draft => ({ plan, draft })));
    function buildExtraStatements(outcome) {
      const { plan } = Object.assign(legs[outcome.draftIndex], outcome);
      if (legs[outcome.draftIndex + 1]?.plan === plan) return [];
      const planLegs = selectLegs(legs.filter(leg => leg.plan === plan));
      const [leg] = planLegs;
      const { entry } = plan;
      plan.result = describeLegs(planLegs);
      return [
        ...buildLogEntryStatements({
          ...entry,
          outcome: resolveOutcome(leg, entry.outcome),
          sourceId: leg.draft.sourceId,
        }),
        ...buildAnnouncementStatements(
          isAutomatic && (isImported(leg) || leg.isMerged) ? [leg.activity.id] : [],
        ),
        ...buildResultStatements(entry, plan.result),
      ];
    }
    const isReread = isAutomatic && plans.every(({ entry }) => entry.outcome !== null);
    return draftSaver.saveDrafts(
      legs.map(({ draft }) => draft),
      { batch, isAutomatic, isReread, buildExtraStatements },
    );
  }

  async function savePlans(plans, options) {
    try {
      await savePlanDrafts(plans, options);
    } catch (error) {
      // Saving the plans one by one confines the error to the workout that causes it.
      if (plans.length === 1) Object.assign(plans[0], recoverFromError(plans[0].entry, error));
      for (const plan of plans) await savePlans([plan], options);
      return;
    }
    const statements = plans
      .filter(({ drafts }) => drafts.length === 0)
      .flatMap(({ entry, result }) => [
        ...buildLogEntryStatements(entry),
        ...options.buildResultStatements(entry, result),
      ]);
    if (statements.length > 0) await database.executeBatch(statements);
  }

  async function importBatch(headers, options) {
    const plans = [];
    try {
      for (const entry of await loadEntries(headers, options.isAutomatic)) {
        await options.task?.yieldIfDue();
        if (options.task?.isCancelled()) break;
        const plan = await adapters.healthStore
          .readWorkout(entry)
          .then(workout => planWorkout(entry, workout, options))
          .catch(error => recoverFromError(entry, error));
        plans.push(plan);
      }
    } finally {
      // What was read before an interruption is kept.
      await savePlans(plans, options);
    }
    return plans.map(({ result }) => result);
  }

  /**
   * Resolves `{status, reason, details?, isCompleted?, activityIds}` for each of
   * `headers` that was read before `task` was cancelled. It rejects only for an error that affects
   * every workout.
   * `buildResultStatements(header, result)` joins the workout's transaction.
   */
  const importWorkouts = (headers, options) =>
    mutex.runExclusive(() =>
      importBatch(headers, {
        batch: draftSaver.startBatch('health'),
        isAutomatic: true,
        buildResultStatements: () => [],
        ...options,
      }),
    );

  return {
    importWorkouts,
    /** `route` is one that the user has just consented to. */
    importWorkout: async (header, route) => (await importWorkouts([header], { route }))[0],
  };
}
