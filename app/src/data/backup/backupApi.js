import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { api } from '../api.js';
import { usePlatformAdapters } from '../dependencies.js';
import { resetDeviceState } from '../persistedSlices.js';
import { pickDeviceSettings, restoreDeviceSettings } from './deviceSettings.js';

const backupApi = api.injectEndpoints({
  endpoints: build => ({
    getLastExportTime: build.query({
      query: () => ['backup.getLastExportTime'],
      providesTags: ['backup'],
    }),
    getCopyNotice: build.query({
      query: () => ['backup.getCopyNotice'],
      providesTags: notice => (notice ? ['backup', 'sync'] : ['backup']),
    }),
    dismissCopyNotice: build.mutation({ query: () => ['backup.dismissCopyNotice'] }),
    describeBackup: build.query({ query: path => ['backup.describeBackup', { path }] }),
    estimateActivityFiles: build.query({
      query: () => ['backup.estimateActivityFiles'],
      keepUnusedDataFor: 0,
    }),
    exportBackup: build.mutation({ query: request => ['backup.exportBackup', request] }),

    markBackupSaved: build.mutation({
      query: () => ['backup.markBackupSaved'],
      transformResponse: (_result, _meta, file) => file,
    }),
    restoreBackup: build.mutation({ query: request => ['backup.restoreBackup', request] }),
    deleteAllData: build.mutation({ query: () => ['backup.deleteAllData'] }),
  }),
});

export const {
  useGetLastExportTimeQuery,
  useGetCopyNoticeQuery,
  useDismissCopyNoticeMutation,
  useDescribeBackupQuery,
  useEstimateActivityFilesQuery,
} = backupApi;

/**
 * The export of all data, which outlives the screen that started it. `unsavedFile` is a finished
 * export that has not been shared. Both functions resolve the file if it was shared, or else null.
 */
export function useBackupExport() {
  const store = useStore();
  const { shareSheet } = usePlatformAdapters();
  const [runExport, exportState] = backupApi.useExportBackupMutation({
    fixedCacheKey: 'backupExport',
  });
  const [markSaved, { data: savedFile }] = backupApi.useMarkBackupSavedMutation({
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

/**
 * The latest restore, which outlives the screen that started it. The picked `file` is released once
 * it has been restored, replaced or abandoned.
 */
export function useRestore(file) {
  const dispatch = useDispatch();
  const { filePicker } = usePlatformAdapters();
  const [runRestore, restoreState] = backupApi.useRestoreBackupMutation({
    fixedCacheKey: 'backupRestore',
  });
  const restoredFileRef = useRef(null);
  useEffect(
    () => () => {
      if (file && file !== restoredFileRef.current) filePicker.releaseFiles([file]);
    },
    [file, filePicker],
  );

  /** Resolves `{data}` or `{error}`. */
  async function restoreFile({ restoresSettings }) {
    restoredFileRef.current = file;
    const outcome = await runRestore({ taskId: nanoid(), path: file.path });
    const deviceSettings = outcome.data?.deviceSettings;
    if (deviceSettings && restoresSettings) dispatch(restoreDeviceSettings(deviceSettings));
    await filePicker.releaseFiles([file]);
    return outcome;
  }

  return {
    result: restoreState.data,
    error: restoreState.error,
    isRunning: restoreState.isLoading,
    restoreFile,
  };
}

export function useDeleteAllData() {
  const dispatch = useDispatch();
  const [runDeletion, { isLoading, error }] = backupApi.useDeleteAllDataMutation();

  /** Resolves whether everything was deleted. */
  async function deleteAllData() {
    if ((await runDeletion()).error) return false;
    dispatch(resetDeviceState());
    dispatch(api.util.resetApiState());
    return true;
  }

  return { deleteAllData, isDeleting: isLoading, error };
}
