import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { CHANGE_TOPICS } from '@lapwing/shared/constants/changeTopics.js';
import { buildClearTableStatements, eraseFreePages } from '../../db/eraseDatabase.js';

/** Returns this device to the state of a fresh install. A paired device keeps its library. */
export async function deleteAllData(context) {
  const { adapters, database, services } = context;
  // No export holds a recording in progress, so the user has to decide about it first.
  if ((await services.recorder?.getState())?.recording) {
    throw new LapwingError('delete_during_recording', 'A recording is in progress');
  }
  await context.taskRunner.cancelAllTasks();
  await context.dataDeletion.runDeletion(() =>
    context.runExclusive(async () => {
      await context.commit(await buildClearTableStatements(database), { topics: CHANGE_TOPICS });
      context.undoRegistry.clearEntries();
      await adapters.fileSystem.deleteTemporaryFiles();
      await adapters.fileSystem.deletePersistedFiles();
      await adapters.databaseBackups?.deleteBackups();
      await eraseFreePages(database);
    }),
  );
}
