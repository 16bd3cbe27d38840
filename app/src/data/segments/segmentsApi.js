import { api } from '../api.js';

// Ranks change when an activity is deleted or restored.
const defineRankingQuery = (builder, query) =>
  builder.query({ query, providesTags: ['segments', 'activities'], keepUnusedDataFor: 0 });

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
  endpoints: builder => ({
    listSegments: defineRankingQuery(builder, () => ['segments.listSegments']),
    getSegment: defineRankingQuery(builder, ({ segmentId, limit }) => [
      'segments.getSegment',
      segmentId,
      { limit },
    ]),
    listActivityEfforts: defineRankingQuery(builder, id => ['segments.listActivityEfforts', id]),
    createSegment: builder.mutation({ query: input => ['segments.createSegment', input] }),
    updateSegment: builder.mutation({
      query: ({ segmentId, changes }) => ['segments.updateSegment', segmentId, changes],
    }),
    deleteSegment: builder.mutation({ query: segmentId => ['segments.deleteSegment', segmentId] }),
    importStarred: builder.mutation({ query: () => ['segments.importStarred'] }),
    getSegmentSourceStatus: builder.query({
      query: () => ['segmentSource.getStatus'],
      providesTags: ['connections'],
    }),
    connectSegmentSource: builder.mutation({ query: () => ['segmentSource.connectAccount'] }),
    disconnectSegmentSource: builder.mutation({ query: () => ['segmentSource.disconnectAccount'] }),
  }),
});
