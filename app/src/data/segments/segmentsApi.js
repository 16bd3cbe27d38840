import { api } from '../api.js';

// Ranks change when an activity is deleted or restored.
const defineRankingQuery = (build, query) =>
  build.query({ query, providesTags: ['segments', 'activities'], keepUnusedDataFor: 0 });

export const {
  useListSegmentsQuery,
  useGetSegmentQuery,
  useListActivityEffortsQuery,
  useCreateSegmentMutation,
  useUpdateSegmentMutation,
  useDeleteSegmentMutation,
  useImportStarredMutation,
  useGetSegmentSourceStatusQuery,
  useConnectSegmentSourceMutation,
  useDisconnectSegmentSourceMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listSegments: defineRankingQuery(build, () => ['segments.listSegments']),
    getSegment: defineRankingQuery(build, ({ segmentId, limit }) => [
      'segments.getSegment',
      segmentId,
      { limit },
    ]),
    listActivityEfforts: defineRankingQuery(build, id => ['segments.listActivityEfforts', id]),
    createSegment: build.mutation({ query: input => ['segments.createSegment', input] }),
    updateSegment: build.mutation({
      query: ({ segmentId, changes }) => ['segments.updateSegment', segmentId, changes],
    }),
    deleteSegment: build.mutation({ query: segmentId => ['segments.deleteSegment', segmentId] }),
    // A failed import can reveal that access has ended.
    importStarred: build.mutation({
      query: () => ['segments.importStarred'],
      invalidatesTags: ['connections'],
    }),
    getSegmentSourceStatus: build.query({
      query: () => ['segmentSource.getStatus'],
      providesTags: ['connections'],
    }),
    connectSegmentSource: build.mutation({ query: () => ['segmentSource.connectAccount'] }),
    disconnectSegmentSource: build.mutation({ query: () => ['segmentSource.disconnectAccount'] }),
  }),
});
