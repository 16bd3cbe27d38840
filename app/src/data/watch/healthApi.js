import { api } from '../api.js';

export const {
  useGetHealthStatusQuery,
  useListWatchWorkoutsQuery,
  useFindWithheldRouteQuery,
  useGetHealthImportResultQuery,
  useConnectHealthMutation,
  useSetAutomaticImportMutation,
  useCheckHealthMutation,
  useRetryWorkoutMutation,
  useImportRouteMutation,
  useImportHealthRangeMutation,
  useResumeHealthImportMutation,
  useDiscardHealthImportMutation,
  useUndoHealthImportMutation,
  useOpenHealthSettingsMutation,
} = api.injectEndpoints({
  endpoints(build) {
    const buildCall = methodName => argument => [`health.${methodName}`, argument];
    const defineQuery = (methodName, ...topics) =>
      build.query({ query: buildCall(methodName), providesTags: ['healthImport', ...topics] });
    const defineMutation = methodName => build.mutation({ query: buildCall(methodName) });
    return {
      getHealthStatus: defineQuery('getStatus'),
      listWatchWorkouts: defineQuery('listRecentWorkouts', 'activities'),
      findWithheldRoute: defineQuery('findWithheldRoute', 'activities'),
      // A cached result would appear for a moment at the end of the next import.
      getHealthImportResult: build.query({
        query: buildCall('getImportResult'),
        keepUnusedDataFor: 0,
      }),
      connectHealth: defineMutation('connect'),
      setAutomaticImport: defineMutation('setAutomaticImport'),
      checkHealth: defineMutation('checkNow'),
      retryWorkout: defineMutation('retryWorkout'),
      importRoute: defineMutation('importRoute'),
      importHealthRange: defineMutation('importRange'),
      resumeHealthImport: defineMutation('resumeImport'),
      discardHealthImport: defineMutation('discardImport'),
      undoHealthImport: defineMutation('undoImport'),
      openHealthSettings: defineMutation('openSettings'),
    };
  },
});
