import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { v4 as createUuid } from 'uuid';

/** Records what the latest import changed, until the next import starts or the app closes. */
export function createImportUndoLog({ activityStore, dataDeletion }) {
  let latestBatch = null;
  dataDeletion.afterDelete(() => (latestBatch = null));

  /** Pass the outcomes of `activityStore.saveDrafts` to the returned `addOutcomes`. */
  function startBatch() {
    const batch = {
      undoId: createUuid(),
      importedIds: new Set(),
      revisionsById: new Map(),
      changes: [],
      undoSteps: [],
    };
    latestBatch = batch;
    return {
      addOutcomes(outcomes) {
        for (const { status, activity, revision, change } of outcomes) {
          if (status === 'imported' || change) batch.revisionsById.set(activity.id, revision);
          if (status === 'imported') batch.importedIds.add(activity.id);
          // Deleting a new activity undoes its changes, unless it absorbed an older activity.
          const isCovered = batch.importedIds.has(activity.id) && !change?.absorbedEntry;
          if (change && !isCovered) batch.changes.push(change);
        }
      },
      /** `undoStep()` removes something other than activities that the batch added. */
      addUndoStep: undoStep => void batch.undoSteps.push(undoStep),
      /** Null while there is nothing to undo. */
      getUndoId: () =>
        batch.importedIds.size + batch.changes.length + batch.undoSteps.length > 0
          ? batch.undoId
          : null,
    };
  }

  /**
   * Deletes the batch's new activities and reverts what it added to existing ones. Resolves
   * `{keptCount}`, the number of those that have changed since and stay as they are.
   */
  async function undoImport(undoId) {
    const batch = latestBatch;
    if (!batch || batch.undoId !== undoId) {
      throw new LapwingError('import_undo_expired', `undoId ${undoId} is not the latest import's`);
    }
    const revisedIds = await activityStore.findRevisedIds(batch.revisionsById);
    const changes = batch.changes.filter(({ record }) => !revisedIds.has(record.id));
    if (changes.length > 0) await activityStore.revertChanges(changes);
    const activityIds = [...batch.importedIds].filter(id => !revisedIds.has(id));
    if (activityIds.length > 0) await activityStore.removeActivities(activityIds);
    for (const undoStep of batch.undoSteps) await undoStep();
    if (latestBatch === batch) latestBatch = null;
    return { keptCount: revisedIds.size };
  }

  return { startBatch, undoImport };
}
