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
    const buildCall = methodPath => argument => [methodPath, argument];
    const defineQuery = (methodPath, ...topics) =>
      build.query({ query: buildCall(methodPath), providesTags: ['healthImport', ...topics] });
    const defineMutation = methodPath => build.mutation({ query: buildCall(methodPath) });
    return {
      getHealthStatus: defineQuery('health.getStatus'),
      listWatchWorkouts: defineQuery('health.listRecentWorkouts', 'activities'),
      findWithheldRoute: defineQuery('health.findWithheldRoute', 'activities'),
      // A cached result would appear for a moment at the end of the next import.
      getHealthImportResult: build.query({
        query: buildCall('health.getImportResult'),
        keepUnusedDataFor: 0,
      }),
      connectHealth: defineMutation('health.connect'),
      setAutomaticImport: defineMutation('health.setAutomaticImport'),
      checkHealth: defineMutation('health.checkNow'),
      retryWorkout: defineMutation('health.retryWorkout'),
      importRoute: defineMutation('health.importRoute'),
      importHealthRange: defineMutation('health.importRange'),
      resumeHealthImport: defineMutation('health.resumeImport'),
      discardHealthImport: defineMutation('health.discardImport'),
      undoHealthImport: defineMutation('health.undoImport'),
      openHealthSettings: defineMutation('health.openSettings'),
    };
  },
});
