import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { CHANGE_TOPICS } from '@lapwing/shared/constants/changeTopics.js';
import { ignoreDamage } from '@lapwing/shared/storage/storageErrors.js';
import { buildClearTableStatements, eraseFreePages } from '../../db/eraseDatabase.js';

export function createDeletionMethods({
  fileSystem,
  databaseBackups,
  database,
  dataDeletion,
  taskRunner,
  runExclusive,
  commit,
  recordStore,
  recoveryState,
  recorder,
}) {
  async function clearLibrary() {
    await commit(await buildClearTableStatements(database), { topics: CHANGE_TOPICS });
    recordStore.clearUndoEntries();
    await fileSystem.deleteTemporaryFiles();
    await fileSystem.deletePersistedFiles();
    await databaseBackups?.deleteBackups();
    await eraseFreePages(database);
  }

  return {
    /** Returns this device to the state of a fresh install. A paired device keeps its library. */
    async deleteAllData() {
      // No export holds a recording in progress, so the user has to decide about it first.
      const { recording } = (await recorder?.getState().catch(ignoreDamage)) ?? {};
      if (recording) {
        throw new LapwingError(
          'delete_during_recording',
          `recordingId ${recording.id} is in progress`,
        );
      }
      await taskRunner.cancelAllTasks();
      const runDeletion = () => dataDeletion.runDeletion(() => runExclusive(clearLibrary));
      // SQL cannot empty a damaged file, so that is replaced and then deleted as a whole.
      await recoveryState?.setAsideIfDamaged();
      await runDeletion().catch(async error => {
        if (!(await recoveryState?.setAsideIfDamaged())) throw error;
        await runDeletion();
      });
    },
  };
}
