import { createExportMethods } from './createExportMethods.js';
import { createRestoreMethods } from './createRestoreMethods.js';
import { deleteAllData } from './deleteAllData.js';

export function createBackupServices(context) {
  return {
    backup: {
      ...createExportMethods(context),
      ...createRestoreMethods(context),
      deleteAllData: () => deleteAllData(context),
    },
  };
}
