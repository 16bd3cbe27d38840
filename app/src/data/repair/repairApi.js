import { api } from '../api.js';

const METHOD_PATHS_BY_NAME = {
  trimActivity: 'repair.trimActivity',
  removeRange: 'repair.removeRange',
  splitActivity: 'repair.splitActivity',
  joinActivities: 'repair.joinActivities',
  ignoreSeries: 'repair.ignoreSeries',
  excludeActivity: 'repair.excludeActivity',
};

// A `repair` is `[methodName, ...args]` of the service `repair`.
export const {
  usePreviewRepairQuery,
  useApplyRepairMutation,
  useListAttentionItemsQuery,
  useCountAttentionItemsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    previewRepair: build.query({
      query: repair => ['repair.previewRepair', ...repair],
      providesTags: ['activities'],
      keepUnusedDataFor: 0,
    }),
    applyRepair: build.mutation({
      query: ([methodName, ...args]) => [METHOD_PATHS_BY_NAME[methodName], ...args],
    }),
    listAttentionItems: build.query({
      query: () => ['attention.listItems'],
      providesTags: ['activities'],
      keepUnusedDataFor: 0,
    }),
    countAttentionItems: build.query({
      query: activityIds => ['attention.countItems', activityIds],
      providesTags: ['activities'],
    }),
  }),
});
