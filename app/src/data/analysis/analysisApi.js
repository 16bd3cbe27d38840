import { api } from '../api.js';

// A screen can stay mounted for days, and its figures end at the current date.
const DATE_REFRESH_OPTIONS = { pollingInterval: 10 * 60_000 };

const defineQuery = (build, methodPath, providesTags = ['activities']) =>
  build.query({ query: argument => [methodPath, argument], providesTags, keepUnusedDataFor: 0 });

const analysisApi = api.injectEndpoints({
  endpoints: build => ({
    getAnalysisOverview: defineQuery(build, 'analysis.getOverview'),
    getTrainingHistory: defineQuery(build, 'analysis.getHistory', ['activities', 'healthSamples']),
    getPerformance: defineQuery(build, 'analysis.getPerformance'),
    listCompareEntries: defineQuery(build, 'compare.listEntries'),
  }),
});

export const { useListCompareEntriesQuery } = analysisApi;

export const useOverviewQuery = year =>
  analysisApi.useGetAnalysisOverviewQuery(year, DATE_REFRESH_OPTIONS);

export const useHistoryQuery = weekCount =>
  analysisApi.useGetTrainingHistoryQuery(weekCount, DATE_REFRESH_OPTIONS);

export const usePerformanceQuery = weekCount =>
  analysisApi.useGetPerformanceQuery(weekCount, DATE_REFRESH_OPTIONS);
