import { api } from '../api.js';

/** Equipment links and names decide what a filter or a search matches. */
export const LIST_TOPICS = ['activities', 'equipment'];

// Each keystroke of a search is another filter, and a relative period changes at midnight.
const defineListQuery = (builder, methodName) =>
  builder.query({
    query: argument => [`list.${methodName}`, argument],
    providesTags: LIST_TOPICS,
    keepUnusedDataFor: 0,
  });

export const {
  useGetListSummaryQuery,
  useGetFilterCountsQuery,
  useListTagsQuery,
  useListSavedViewsQuery,
  useSaveViewMutation,
  useDeleteSavedViewMutation,
  useListAttentionItemsQuery,
  useMergeActivitiesMutation,
  useDismissAttentionItemMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    getListSummary: defineListQuery(builder, 'getSummary'),
    getFilterCounts: defineListQuery(builder, 'getFilterCounts'),
    listTags: defineListQuery(builder, 'listTags'),
    listSavedViews: builder.query({
      query: () => ['savedViews.listViews'],
      providesTags: ['savedViews'],
    }),
    saveView: builder.mutation({ query: view => ['savedViews.saveView', view] }),
    deleteSavedView: builder.mutation({ query: viewId => ['savedViews.deleteView', viewId] }),
    listAttentionItems: builder.query({
      query: () => ['attention.listItems'],
      providesTags: ['activities', 'attention'],
    }),
    mergeActivities: builder.mutation({
      query: activityIds => ['attention.mergeActivities', ...activityIds],
    }),
    dismissAttentionItem: builder.mutation({ query: itemId => ['attention.dismissItem', itemId] }),
  }),
});
