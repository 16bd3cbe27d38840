import { api } from '../api.js';

/** Equipment links, their names and today's date decide what a filter or a search matches. */
export const LIST_TOPICS = ['activities', 'equipment', 'date'];

// Each keystroke of a search is another filter, and a relative period changes at midnight.
const defineListQuery = (build, methodName) =>
  build.query({
    query: argument => [`list.${methodName}`, argument],
    providesTags: LIST_TOPICS,
    keepUnusedDataFor: 0,
  });

export const {
  useGetListPageQuery,
  useGetListSummaryQuery,
  useGetFilterCountsQuery,
  useGetTotalsQuery,
  useGetCalendarQuery,
  useGetMapQuery,
  useGetPathRowsQuery,
  useGetMultisportQuery,
  useListTagsQuery,
  useListSavedViewsQuery,
  useSaveViewMutation,
  useDeleteSavedViewMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getListPage: defineListQuery(build, 'getPage'),
    getListSummary: defineListQuery(build, 'getSummary'),
    getFilterCounts: defineListQuery(build, 'getFilterCounts'),
    getTotals: defineListQuery(build, 'getTotals'),
    getCalendar: defineListQuery(build, 'getCalendar'),
    getMap: defineListQuery(build, 'getMap'),
    getPathRows: defineListQuery(build, 'getPathRows'),
    getMultisport: defineListQuery(build, 'getMultisport'),
    listTags: defineListQuery(build, 'listTags'),
    listSavedViews: build.query({
      query: () => ['savedViews.listViews'],
      providesTags: ['savedViews'],
    }),
    saveView: build.mutation({ query: view => ['savedViews.saveView', view] }),
    deleteSavedView: build.mutation({ query: viewId => ['savedViews.deleteView', viewId] }),
  }),
});

/** The number of activities in the library; undefined while it loads. */
export const useActivityCount = () => useGetListSummaryQuery({}).data?.totals.count;
