import { nanoid } from '@reduxjs/toolkit';
import { useStore } from 'react-redux';
import { usePlatformAdapters } from '../dependencies.js';
import { useExportBackupMutation, useMarkBackupSavedMutation } from './backupApi.js';
import { pickDeviceSettings } from './deviceSettings.js';

/**
 * The export of all data, which outlives the screen that started it. `unsavedFile` is a finished
 * export that has not been shared. Both functions resolve the file if it was shared, or else null.
 */
export function useBackupExport() {
  const store = useStore();
  const { shareSheet } = usePlatformAdapters();
  const [runExport, exportState] = useExportBackupMutation({ fixedCacheKey: 'backupExport' });
  const [markSaved, { data: savedFile }] = useMarkBackupSavedMutation({
    fixedCacheKey: 'savedBackup',
  });

  async function saveFile(file) {
    const { isShared } = await shareSheet.shareFile(file);
    if (!isShared) return null;
    exportState.reset();
    await markSaved(file);
    return file;
  }

  async function exportBackup(options) {
    const { data: file } = await runExport({
      taskId: nanoid(),
      ...options,
      deviceSettings: pickDeviceSettings(store.getState()),
    });
    return file ? saveFile(file) : null;
  }

  return {
    isRunning: exportState.isLoading,
    error: exportState.error,
    unsavedFile: exportState.data,
    skippedItems: (exportState.data ?? savedFile)?.skippedItems,
    finishedAtMs: exportState.fulfilledTimeStamp,
    exportBackup,
    saveFile,
  };
}
