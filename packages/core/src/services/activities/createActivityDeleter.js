import { getRevision } from '@lapwing/shared/activity/activityEdits.js';
import { toTombstone } from '@lapwing/shared/activity/activityRecord.js';
import { chunk } from 'es-toolkit/array';
import {
  buildSetDeletedStatements,
  buildSourceIdDeleteStatements,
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

  const setDeleted = (activityIds, deleted, extraStatements = []) =>
    runExclusive(() =>
      commit(
        [...buildSetDeletedStatements(activityIds, deleted, createVersion()), ...extraStatements],
        {
          topics: ['activities'],
          activityIds,
        },
      ),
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

  /**
   * With `extendsPreviousUndo`, the returned `undoId` also restores the previous such deletion if
   * that can still be undone. `deletedCount` is the number of activities that it restores.
   * `clearsSourceIds` is for taking back an import: another device then keeps its own copies.
   */
  async function deleteActivities(requestedIds, { extendsPreviousUndo, clearsSourceIds } = {}) {
    const activityIds = await readLiveActivityIds(database, requestedIds);
    await setDeleted(
      activityIds,
      true,
      buildSourceIdDeleteStatements(clearsSourceIds ? requestedIds : []),
    );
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
    const purge = purgeActivities(await readUnpurgedDeletedIds(database)).catch(
      context.reportError,
    );
    lifecycle.onStop(() => purge);
  });

  return { deleteActivities, findRevisedIds, purgeActivities };
}
