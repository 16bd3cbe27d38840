import { api } from '../api.js';

// A `repair` is `[methodName, ...args]` of the service `repair`.
export const { usePreviewRepairQuery, useApplyRepairMutation } = api.injectEndpoints({
  endpoints: build => ({
    previewRepair: build.query({
      query: repair => ['repair.previewRepair', ...repair],
      providesTags: ['activities'],
      keepUnusedDataFor: 0,
    }),
    applyRepair: build.mutation({
      query: ([methodName, ...args]) => [`repair.${methodName}`, ...args],
    }),
  }),
});
