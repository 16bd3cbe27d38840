import { api } from '../api.js';

const defineQuery = (build, methodPath, providesTags = ['activities']) =>
  build.query({ query: argument => [methodPath, argument], providesTags, keepUnusedDataFor: 0 });

export const {
  useGetAnalysisOverviewQuery,
  useGetTrainingHistoryQuery,
  useGetPerformanceQuery,
  useListCompareEntriesQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getAnalysisOverview: defineQuery(build, 'analysis.getOverview'),
    getTrainingHistory: defineQuery(build, 'analysis.getHistory', ['activities', 'healthSamples']),
    getPerformance: defineQuery(build, 'analysis.getPerformance'),
    listCompareEntries: defineQuery(build, 'compare.listEntries'),
  }),
});
