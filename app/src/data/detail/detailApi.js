import { pick } from 'es-toolkit/object';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../api.js';

const defineActivityQuery = (build, query) =>
  // A track is large, and a deleted activity must not reappear from the cache.
  build.query({ query, providesTags: ['activities'], keepUnusedDataFor: 0 });

const defineRangeQuery = (build, methodPath) =>
  build.query({
    query: ({ trackKey, range }) => [methodPath, trackKey.id, range],
    keepUnusedDataFor: 0,
  });

export const {
  useGetActivityQuery,
  useGetOverviewSeriesQuery,
  useListSplitsQuery,
  useListSeriesStatisticsQuery,
  useMeasureRangeQuery,
  useListStreetMapsQuery,
  useAddStreetMapMutation,
  useRemoveStreetMapMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getActivity: defineActivityQuery(build, activityId => ['activities.getActivity', activityId]),
    getOverviewSeries: defineActivityQuery(build, activityId => [
      'activities.getOverviewSeries',
      activityId,
    ]),
    // These read every point, so they are keyed by what they depend on instead of by a tag.
    listSplits: build.query({
      query: ({ trackKey, splitDistanceM }) => ['detail.listSplits', trackKey.id, splitDistanceM],
    }),
    listSeriesStatistics: build.query({
      query: trackKey => ['detail.listSeriesStatistics', trackKey.id],
    }),
    preloadTrack: build.query({
      query: trackKey => ['detail.preloadTrack', trackKey.id],
      // The core caches only the latest track, so each visit has to request its own again.
      keepUnusedDataFor: 0,
    }),
    measureRange: defineRangeQuery(build, 'detail.measureRange'),
    getRangeSeries: defineRangeQuery(build, 'detail.getRangeSeries'),
    listStreetMaps: build.query({
      query: () => ['maps.listStreetMaps'],
      providesTags: ['streetMaps'],
    }),
    addStreetMap: build.mutation({ query: file => ['maps.addStreetMap', file] }),
    removeStreetMap: build.mutation({ query: id => ['maps.removeStreetMap', id] }),
  }),
});

/** Changes whenever the points of `activity` do, through a repair, a merge or a corrected distance. */
export const getTrackKey = activity => pick(activity, ['id', 'trackId', 'distanceM']);

const selectEmptyResult = () => ({});

/** Has the core derive the track of `activity` in the background, and renders nothing. */
export function usePreloadTrack(activity, { skip }) {
  api.endpoints.preloadTrack.useQuery(getTrackKey(activity), {
    skip,
    selectFromResult: selectEmptyResult,
  });
}

/** Returns `readRangeSeries(activity, range)`, which renders nothing and resolves null if it fails. */
export function useRangeSeriesReader() {
  const dispatch = useDispatch();
  return useCallback(
    async (activity, range) => {
      const argument = { trackKey: getTrackKey(activity), range };
      const request = dispatch(api.endpoints.getRangeSeries.initiate(argument));
      const { data = null } = await request;
      request.unsubscribe();
      return data;
    },
    [dispatch],
  );
}
