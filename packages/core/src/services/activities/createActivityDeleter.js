import { toTombstone } from '@lapwing/shared/activity/activityRecord.js';
import { splitIntoBatches } from '../../db/statements.js';
import {
  buildSetDeletedStatements,
  readUnpurgedDeletedIds,
} from '../../repositories/activityRecords.js';
import { deleteSupersededTracks } from '../../repositories/tracks.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';

const PURGE_BATCH_SIZE = 100;

/** Deleting hides an activity at once. Purging, once undo has expired, leaves only a tombstone. */
export function createActivityDeleter(context, { reader, writer }) {
  const { database, lifecycle, undoRegistry, createVersion, runExclusive, commit } = context;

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
    for (const batch of splitIntoBatches(activityIds, PURGE_BATCH_SIZE)) {
      if (lifecycle.isStopped()) return;
      await runExclusive(() => purgeBatch(batch));
      await yieldIfDue();
    }
  }

  async function deleteActivities(activityIds) {
    await setDeleted(activityIds, true);
    const undoId = undoRegistry.registerUndo({
      undo: () => setDeleted(activityIds, false),
      onExpire: () => purgeActivities(activityIds),
    });
    return { undoId };
  }

  lifecycle.onStart(async () => {
    await deleteSupersededTracks(database);
    const purge = purgeActivities(await readUnpurgedDeletedIds(database)).catch(
      context.reportError,
    );
    lifecycle.onStop(() => purge);
  });

  return { deleteActivities, purgeActivities };
}
