import { nanoid } from '@reduxjs/toolkit';
import { api } from '../api.js';
import { useServices } from '../dependencies.js';

const recoveryApi = api.injectEndpoints({
  endpoints: build => ({
    getRecoveryStatus: build.query({
      query: () => ['recovery.getStatus'],
      providesTags: status =>
        status?.skippedItems.length > 0 ? ['recovery', 'activities'] : ['recovery'],
    }),
    listDatabaseBackups: build.query({
      query: () => ['recovery.listBackups'],
      keepUnusedDataFor: 0,
    }),
    setAsideLibrary: build.mutation({ query: () => ['recovery.setAsideLibrary'] }),
    recoverLibrary: build.mutation({
      query: () => ['recovery.recoverLibrary', { taskId: nanoid() }],
    }),
    exportReadable: build.mutation({
      query: () => ['recovery.exportReadable', { taskId: nanoid() }],
    }),
    prepareDatabaseBackup: build.mutation({
      query: fileName => ['recovery.prepareBackup', { taskId: nanoid(), fileName }],
    }),
    finishRecovery: build.mutation({ query: () => ['recovery.finishRecovery'] }),
  }),
});

export const {
  useListDatabaseBackupsQuery,
  useSetAsideLibraryMutation,
  useRecoverLibraryMutation,
  useExportReadableMutation,
  usePrepareDatabaseBackupMutation,
  useFinishRecoveryMutation,
} = recoveryApi;

export const useRecoveryStatusQuery = () =>
  recoveryApi.useGetRecoveryStatusQuery(undefined, { skip: !useServices().recovery });
