import { api } from '../api.js';

// A `repair` is `[methodName, ...args]` of the service `repair`.
export const {
  usePreviewRepairQuery,
  useApplyRepairMutation,
  useListAttentionItemsQuery,
  useCountAttentionItemsQuery,
  useSettleAttentionItemsMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    previewRepair: build.query({
      query: repair => ['repair.previewRepair', ...repair],
      providesTags: ['activities'],
      keepUnusedDataFor: 0,
    }),
    applyRepair: build.mutation({
      query: ([methodName, ...args]) => [`repair.${methodName}`, ...args],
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
    settleAttentionItems: build.mutation({
      query: ([methodName, argument]) => [`attention.${methodName}`, argument],
    }),
  }),
});
