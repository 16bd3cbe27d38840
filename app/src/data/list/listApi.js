import { api } from '../api.js';

/** Equipment links, their names and today's date decide what a filter or a search matches. */
export const LIST_TOPICS = ['activities', 'equipment', 'date'];

// Each keystroke of a search is another filter, and a relative period changes at midnight.
const defineListQuery = (build, methodPath) =>
  build.query({
    query: argument => [methodPath, argument],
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
    getListPage: defineListQuery(build, 'list.getPage'),
    getListSummary: defineListQuery(build, 'list.getSummary'),
    getFilterCounts: defineListQuery(build, 'list.getFilterCounts'),
    getTotals: defineListQuery(build, 'list.getTotals'),
    getCalendar: defineListQuery(build, 'list.getCalendar'),
    getMap: defineListQuery(build, 'list.getMap'),
    getPathRows: defineListQuery(build, 'list.getPathRows'),
    getMultisport: defineListQuery(build, 'list.getMultisport'),
    listTags: defineListQuery(build, 'list.listTags'),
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
