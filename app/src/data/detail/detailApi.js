import { api } from '../api.js';

const defineActivityQuery = (builder, query) =>
  // A track is large, and a deleted activity must not reappear from the cache.
  builder.query({ query, providesTags: ['activities'], keepUnusedDataFor: 0 });

export const {
  useGetActivityQuery,
  useGetOverviewSeriesQuery,
  useListSplitsQuery,
  useListSeriesStatisticsQuery,
  useListStreetMapsQuery,
  useAddStreetMapMutation,
  useRemoveStreetMapMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    getActivity: defineActivityQuery(builder, activityId => ['activities.getActivity', activityId]),
    getOverviewSeries: defineActivityQuery(builder, activityId => [
      'activities.getOverviewSeries',
      activityId,
    ]),
    // These two read every point, so they are keyed by what they depend on instead of by a tag.
    listSplits: builder.query({
      query: ({ trackKey, splitDistanceM }) => ['detail.listSplits', trackKey.id, splitDistanceM],
    }),
    listSeriesStatistics: builder.query({
      query: trackKey => ['detail.listSeriesStatistics', trackKey.id],
    }),
    listStreetMaps: builder.query({
      query: () => ['maps.listStreetMaps'],
      providesTags: ['streetMaps'],
    }),
    addStreetMap: builder.mutation({ query: file => ['maps.addStreetMap', file] }),
    removeStreetMap: builder.mutation({ query: id => ['maps.removeStreetMap', id] }),
  }),
});

/** Changes whenever the points of `activity` do, through a trim, a merge or a corrected distance. */
export const getTrackKey = ({ id, trackId, distanceM }) => ({ id, trackId, distanceM });
