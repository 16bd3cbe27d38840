import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { readDraft } from '@lapwing/shared/sources/readDraft.js';
import { chunk } from 'es-toolkit/array';
import { v4 as createUuid } from 'uuid';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import {
  buildBatchCountStatement,
  buildBatchResultStatement,
} from '../../repositories/importBatches.js';
import { createStepRunner, createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import { writeDraftEquipment } from '../equipment/writeDraftEquipment.js';
import { writeSources } from './writeSources.js';

const DRAFT_BATCH_SIZE = 100;

const suppliesData = ({ recipe: { plan } }, sourceId) =>
  !plan ||
  [...plan.timelineIds, plan.lapsId, ...plan.seriesIds.map(([, ids]) => ids[0])].includes(sourceId);

function describeOutcomes(results, entries) {
  const entriesBySourceId = new Map(
    entries.flatMap(entry => entry.part.recipe.sources.map(({ id }) => [id, entry])).reverse(),
  );
  const addedIds = new Set(results.flatMap(result => result.addedIds));
  const reportedEntries = new Set();
  return results.map(({ reading, sourceId, reason, isStored, isRestored }) => {
    const entry = entriesBySourceId.get(sourceId);
    const flags = { isCompleted: false, isMerged: false, isRestored: false };
    if (!entry || entry.activity.deleted)
      return { status: 'skipped', reason: 'deleted', ...flags, activity: null };
    const activity = describeActivity(entry.activity);
    const isNew =
      !reportedEntries.has(entry) && entry.part.recipe.sources.every(({ id }) => addedIds.has(id));
    reportedEntries.add(entry);
    if (isNew) return { status: 'imported', reason: null, ...flags, isRestored, activity };
    const isRow = reading.draft.linkedSourceIds.length > 0;
    const isCompleted = isStored && (isRow || suppliesData(entry.part, sourceId));
    const isMerged = addedIds.has(sourceId) && !['same_source', 'linked'].includes(reason);
    return {
      status: 'skipped',
      reason: reason ?? 'linked',
      ...flags,
      isCompleted,
      isMerged,
      activity,
    };
  });
}

/** An archive's row does not count beside its file. */
function logOutcomes(transaction, batch, results, outcomes) {
  const countedOutcomes = outcomes.filter(
    (_, index) => results[index].reading.draft.linkedSourceIds.length === 0,
  );
  const importedCount = countedOutcomes.filter(({ status }) => status === 'imported').length;
  const skippedCount = countedOutcomes.length - importedCount;
  if (results.some(({ hasImport }) => hasImport)) transaction.addBatch(batch);
  transaction.statements.push(buildBatchCountStatement(batch.id, { importedCount, skippedCount }));
}

/** The single path from an ActivityDraft to a source. */
export function createDraftSaver({ database, clock, events, commit, recordStore }) {
  async function saveReadings(
    readings,
    { batch, buildExtraStatements, ...options },
    firstDraftIndex,
  ) {
    let outcomes;
    await recordStore.runTransaction(async transaction => {
      const batchId = batch?.id ?? createUuid();
      const results = await writeSources(transaction, readings, { ...options, batchId });
      await writeDraftEquipment(transaction, results, await equipmentTable.readAll(database));
      transaction.activities.onDerived(
        results.map(({ sourceId }) => sourceId),
        entries => {
          outcomes = describeOutcomes(results, entries);
          outcomes.forEach((outcome, index) => {
            const draftIndex = firstDraftIndex + index;
            transaction.statements.push(
              ...(buildExtraStatements?.({ ...outcome, draftIndex }) ?? []),
            );
          });
          if (batch) logOutcomes(transaction, batch, results, outcomes);
        },
      );
    });
    outcomes.forEach(({ isMerged, activity }, index) => {
      if (isMerged && readings[index].draft.source === 'recorded')
        events.emit({ type: 'recordingMerged', activity });
    });
    return outcomes;
  }

  /**
   * Returns for each draft `{status, reason, activity, isCompleted, isMerged, isRestored}`. `status`
   * is imported or skipped. A skipped draft is a further source of `activity`, which is null for the
   * reason `deleted`. Up to DRAFT_BATCH_SIZE drafts share a transaction. The options are:
   *   batch        from startBatch, for an import that Past imports lists
   *   isAutomatic  what the user deleted stays deleted
   *   isReread     for late data, which does not repeat an import that was undone
   *   buildExtraStatements({...outcome, draftIndex}), which joins the draft's transaction
   *   onCommit(outcomes), which follows each transaction
   */
  async function saveDrafts(drafts, { onCommit, ...options } = {}) {
    const yieldIfDue = createTimeSlicer();
    const outcomes = [];
    for (const draftBatch of chunk(drafts, DRAFT_BATCH_SIZE)) {
      const readings = [];
      for (const draft of draftBatch) {
        await yieldIfDue();
        const validDraft = validateDraft(draft);
        const runSteps = createStepRunner(validDraft.series.t?.length);
        readings.push(await runSteps(readDraft(validDraft, clock.getUtcOffsetS)));
      }
      const savedOutcomes = await saveReadings(readings, options, outcomes.length);
      outcomes.push(...savedOutcomes);
      onCommit?.(savedOutcomes);
    }
    return outcomes;
  }

  const updateBatch = statement => commit([statement], { topics: ['imports'] });

  return {
    saveDrafts,
    saveDraft: async (draft, options) => (await saveDrafts([draft], options))[0],

    /** Counts what an import could not read, if its batch is listed. */
    logFailures: (batch, failedCount) =>
      updateBatch(buildBatchCountStatement(batch.id, { failedCount })),

    /** Gives a listed batch the `counts` that its result shows, which are of files and not of drafts. */
    logResult: (batch, counts) => updateBatch(buildBatchResultStatement(batch.id, counts)),

    /** A batch of `kind`, which is listed once it has added something. `name` says what was imported. */
    startBatch: (kind, name = null) => ({
      id: createUuid(),
      kind,
      name,
      startedAtMs: Math.round(clock.getTimeMs()),
    }),
  };
}
