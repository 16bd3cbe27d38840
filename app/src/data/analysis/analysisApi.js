import { api } from '../api.js';

// A screen can stay mounted for days, and its figures end at the current date.
const DATE_REFRESH_OPTIONS = { pollingInterval: 10 * 60_000 };

const defineQuery = (builder, methodPath, providesTags = ['activities']) =>
  builder.query({ query: argument => [methodPath, argument], providesTags, keepUnusedDataFor: 0 });

const analysisApi = api.injectEndpoints({
  endpoints: builder => ({
    getAnalysisOverview: defineQuery(builder, 'analysis.getOverview'),
    getTrainingHistory: defineQuery(builder, 'analysis.getHistory', [
      'activities',
      'healthSamples',
    ]),
    getPerformance: defineQuery(builder, 'analysis.getPerformance'),
    listCompareEntries: defineQuery(builder, 'compare.listEntries'),
    getPickerCandidates: defineQuery(builder, 'list.getPage'),
  }),
});

export const { useListCompareEntriesQuery, useGetPickerCandidatesQuery } = analysisApi;

export const useOverviewQuery = year =>
  analysisApi.useGetAnalysisOverviewQuery(year, DATE_REFRESH_OPTIONS);

export const useHistoryQuery = weekCount =>
  analysisApi.useGetTrainingHistoryQuery(weekCount, DATE_REFRESH_OPTIONS);

export const usePerformanceQuery = weekCount =>
  analysisApi.useGetPerformanceQuery(weekCount, DATE_REFRESH_OPTIONS);
