import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { v4 as createUuid } from 'uuid';

/** Remembers what the latest import changed, until the next import starts or the app closes. */
export function createImportUndoLog({ activityStore }) {
  let latestBatch = null;

  /** Pass the outcomes of `activityStore.saveDrafts` to the returned `addOutcomes`. */
  function startBatch() {
    const batch = { undoId: createUuid(), importedIds: new Set(), changes: [] };
    latestBatch = batch;
    return {
      addOutcomes(outcomes) {
        for (const { status, activity, change } of outcomes) {
          if (status === 'imported') batch.importedIds.add(activity.id);
          if (change && !batch.importedIds.has(activity.id)) batch.changes.push(change);
        }
      },
      /** Null while there is nothing to undo. */
      getUndoId: () => (batch.importedIds.size + batch.changes.length > 0 ? batch.undoId : null),
    };
  }

  /** Deletes the batch's new activities and takes back what it added to existing ones. */
  async function undoImport(undoId) {
    const batch = latestBatch;
    if (!batch || batch.undoId !== undoId) {
      throw new LapwingError('import_undo_expired', `undoId ${undoId} is not the latest import's`);
    }
    if (batch.changes.length > 0) await activityStore.revertChanges(batch.changes);
    batch.changes = [];
    if (batch.importedIds.size > 0) await activityStore.deleteActivities([...batch.importedIds]);
    if (latestBatch === batch) latestBatch = null;
  }

  return { startBatch, undoImport };
}
