import { listIds } from '@lapwing/shared/collections.js';
import { describeError } from '@lapwing/shared/describeError.js';
import { Mutex } from 'async-mutex';
import {
  buildAnnouncementStatements,
  buildLogEntryStatements,
  readLogEntries,
} from '../../repositories/healthWorkouts.js';
import { isInterruption } from './healthErrors.js';
import { planFailure, planWorkout } from './planWorkout.js';

const EMPTY_LOG_ENTRY = {
  fingerprint: null,
  outcome: null,
  sourceId: null,
  needsRouteConsent: false,
};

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
