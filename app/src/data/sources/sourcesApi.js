import { api } from '../api.js';

export const {
  useGetSourcesQuery,
  useListDeletedActivitiesQuery,
  usePurgeActivitiesMutation,
  useListPastImportsQuery,
  useUndoPastImportMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getSources: build.query({
      query: activityId => ['sources.getSources', activityId],
      providesTags: ['activities'],
      keepUnusedDataFor: 0,
    }),
    listDeletedActivities: build.query({
      query: limit => ['recentlyDeleted.listActivities', { limit }],
      providesTags: ['activities'],
    }),
    // Without `activityIds`, this erases all.
    purgeActivities: build.mutation({
      query: activityIds =>
        activityIds
          ? ['recentlyDeleted.purgeActivities', activityIds]
          : ['recentlyDeleted.purgeAllActivities'],
    }),
    listPastImports: build.query({
      query: limit => ['imports.listImports', { limit }],
      providesTags: ['imports'],
    }),
    undoPastImport: build.mutation({ query: batchId => ['imports.undoImport', batchId] }),
  }),
});

/** The number of activities in Recently deleted; 0 while it loads. */
export const useDeletedCount = () => useListDeletedActivitiesQuery(0).data?.totalCount ?? 0;
