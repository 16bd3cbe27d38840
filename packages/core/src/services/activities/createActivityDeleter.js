import { getRevision } from '@lapwing/shared/activity/activityEdits.js';
import { toTombstone } from '@lapwing/shared/activity/activityRecord.js';
import { toRemovedRecord } from '@lapwing/shared/sync/removals.js';
import { chunk } from 'es-toolkit/array';
import {
  buildRecordUpdateStatements,
  buildSetDeletedStatements,
  readLiveActivityIds,
  readUnpurgedDeletedIds,
} from '../../repositories/activityRecords.js';
import { deleteSupersededTracks } from '../../repositories/tracks.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';

const RECORD_BATCH_SIZE = 100;

/** Deleting hides an activity at once. Purging, once undo has expired, leaves only a tombstone. */
export function createActivityDeleter(context, { reader, writer }) {
  const { database, lifecycle, undoRegistry, createVersion, runExclusive, commit } = context;
  let previousDeletion = null;

  const setDeleted = (activityIds, deleted) =>
    runExclusive(() =>
      commit(buildSetDeletedStatements(activityIds, deleted, createVersion()), {
        topics: ['activities'],
        activityIds,
      }),
    );

  async function purgeBatch(activityIds) {
    const entries = (await reader.readRecords(activityIds))
      .filter(record => record.deleted && !record.isPurged)
      .map(record => ({ record: toTombstone(record), previousRecord: record }));
    if (entries.length > 0) await writer.writeEntries(entries);
  }

  /** Purges those of `activityIds` that are still deleted. */
  async function purgeActivities(activityIds) {
    const yieldIfDue = createTimeSlicer();
    for (const batch of chunk(activityIds, RECORD_BATCH_SIZE)) {
      if (lifecycle.isStopped()) return;
      await runExclusive(() => purgeBatch(batch));
      await yieldIfDue();
    }
  }

  function startPurge(activityIds) {
    const purge = purgeActivities(activityIds).catch(context.reportError);
    lifecycle.onStop(() => purge);
  }

  /**
   * With `extendsPreviousUndo`, the returned `undoId` also restores the previous such deletion if
   * that can still be undone. `deletedCount` is the number of activities that it restores.
   */
  async function deleteActivities(requestedIds, { extendsPreviousUndo } = {}) {
    const activityIds = await readLiveActivityIds(database, requestedIds);
    await setDeleted(activityIds, true);
    const isExtended = extendsPreviousUndo && undoRegistry.unregisterUndo(previousDeletion?.undoId);
    const deletedIds = [
      ...new Set([...(isExtended ? previousDeletion.deletedIds : []), ...activityIds]),
    ];
    const undoId = undoRegistry.registerUndo({
      undo: () => setDeleted(deletedIds, false),
      onExpire: () => purgeActivities(deletedIds),
    });
    if (extendsPreviousUndo) previousDeletion = { undoId, deletedIds };
    return { undoId, deletedCount: deletedIds.length };
  }

  /** Reverts the import of `activityIds`. Another device keeps those that it has added to. */
  async function removeActivities(activityIds) {
    await runExclusive(async () => {
      const yieldIfDue = createTimeSlicer();
      const statements = [];
      for (const batch of chunk(activityIds, RECORD_BATCH_SIZE)) {
        const entries = (await reader.readRecords(batch))
          .filter(record => !record.deleted)
          .map(record => ({
            record: toRemovedRecord(record, { isUndo: true }),
            previousRecord: record,
          }));
        statements.push(...buildRecordUpdateStatements(entries));
        await yieldIfDue();
      }
      await commit(statements, { topics: ['activities'], activityIds });
    });
    startPurge(activityIds);
  }

  /**
   * The Set of live activities whose revision is no longer that in `revisionsById`. They may hold
   * edits or another copy's data, so the undo of an import must keep them.
   */
  async function findRevisedIds(revisionsById) {
    const revisedIds = new Set();
    for (const batch of chunk([...revisionsById.keys()], RECORD_BATCH_SIZE)) {
      for (const record of await reader.readRecords(batch)) {
        const isRevised = getRevision(record) !== revisionsById.get(record.id);
        if (isRevised && !record.deleted) revisedIds.add(record.id);
      }
    }
    return revisedIds;
  }

  lifecycle.onStart(async () => {
    await deleteSupersededTracks(database);
    startPurge(await readUnpurgedDeletedIds(database));
  });

  return { deleteActivities, removeActivities, findRevisedIds, purgeActivities };
}
