import { createRecoveryService } from '../recovery/createRecoveryService.js';
import { createRecoveryState } from '../recovery/createRecoveryState.js';
import { createCopyMethods } from './createCopyMethods.js';
import { createDeletionMethods } from './createDeletionMethods.js';
import { createExportMethods } from './createExportMethods.js';
import { createRestoreMethods } from './createRestoreMethods.js';

/** The service `backup`, and `recovery` on a host with a `libraryFile`. */
export function createBackupServices(adapters, runtime, stores, { list, recorder }) {
  const { database, clock, fileSystem, databaseBackups, libraryFile } = adapters;
  const { events, lifecycle, reportError, dataDeletion, taskRunner, runExclusive, commit } =
    runtime;
  const { recordStore, recordExchange, activityReader, entitlementStore } = stores;
  const transfer = { fileSystem, database, taskRunner, recordExchange, entitlementStore };
  const exportMethods = createExportMethods({ ...transfer, clock, activityReader, list });
  const { exportBackup } = exportMethods;
  const reset = { database, dataDeletion, taskRunner, runExclusive, recordStore };
  const recoveryState =
    libraryFile && createRecoveryState({ ...reset, libraryFile, events, lifecycle, reportError });
  return {
    backup: {
      ...exportMethods,
      ...createCopyMethods({ database, clock, commit, recordStore, exportBackup }),
      ...createRestoreMethods({ ...transfer, recoveryState }),
      ...createDeletionMethods({
        ...reset,
        fileSystem,
        databaseBackups,
        commit,
        recoveryState,
        recorder,
      }),
    },
    ...(libraryFile && {
      recovery: createRecoveryService({
        ...transfer,
        libraryFile,
        databaseBackups,
        clock,
        recoveryState,
        list,
        recorder,
      }),
    }),
  };
}
