import { api } from '../api.js';

export const {
  useGetLastExportTimeQuery,
  useDescribeBackupQuery,
  useEstimateActivityFilesQuery,
  useExportBackupMutation,
  useExportFileMutation,
  useMarkBackupSavedMutation,
  useRestoreBackupMutation,
  useDeleteAllDataMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getLastExportTime: build.query({
      query: () => ['backup.getLastExportTime'],
      providesTags: ['backup'],
    }),
    describeBackup: build.query({ query: path => ['backup.describeBackup', { path }] }),
    estimateActivityFiles: build.query({
      query: () => ['backup.estimateActivityFiles'],
      keepUnusedDataFor: 0,
    }),
    exportBackup: build.mutation({ query: request => ['backup.exportBackup', request] }),
    exportFile: build.mutation({ query: ({ method, request }) => [`backup.${method}`, request] }),
    markBackupSaved: build.mutation({ query: () => ['backup.markBackupSaved'] }),
    restoreBackup: build.mutation({ query: request => ['backup.restoreBackup', request] }),
    deleteAllData: build.mutation({ query: () => ['backup.deleteAllData'] }),
  }),
});
