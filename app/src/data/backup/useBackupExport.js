import { nanoid } from '@reduxjs/toolkit';
import { useStore } from 'react-redux';
import { usePlatformAdapters } from '../dependencies.js';
import { useExportBackupMutation, useMarkBackupSavedMutation } from './backupApi.js';
import { pickDeviceSettings } from './deviceSettings.js';

/**
 * The export of all data, which outlives the screen that started it. `unsavedFile` is a finished
 * export that has not been shared. Both functions resolve whether the file was shared.
 */
export function useBackupExport() {
  const store = useStore();
  const { shareSheet } = usePlatformAdapters();
  const [runExport, exportState] = useExportBackupMutation({ fixedCacheKey: 'backupExport' });
  const [markSaved] = useMarkBackupSavedMutation();

  async function saveFile(file) {
    const { isShared } = await shareSheet.shareFile(file);
    if (!isShared) return false;
    exportState.reset();
    await markSaved();
    return true;
  }

  async function exportBackup(options) {
    const { data: file } = await runExport({
      taskId: nanoid(),
      ...options,
      deviceSettings: pickDeviceSettings(store.getState()),
    });
    return Boolean(file) && saveFile(file);
  }

  return {
    isRunning: exportState.isLoading,
    error: exportState.error,
    unsavedFile: exportState.data,
    finishedAtMs: exportState.fulfilledTimeStamp,
    exportBackup,
    saveFile,
  };
}
