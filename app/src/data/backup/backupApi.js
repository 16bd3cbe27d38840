import { api } from '../api.js';

export const {
  useGetLastExportTimeQuery,
  useGetCopyNoticeQuery,
  useDismissCopyNoticeMutation,
  useDescribeBackupQuery,
  useEstimateActivityFilesQuery,
  useExportBackupMutation,

  useMarkBackupSavedMutation,
  useRestoreBackupMutation,
  useDeleteAllDataMutation,
} = api.injectEndpoints({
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
