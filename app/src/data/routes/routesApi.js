import { api } from '../api.js';

const defineQuery = (build, methodPath, providesTags) =>
  build.query({ query: input => [methodPath, input], providesTags, keepUnusedDataFor: 0 });

const ATTEMPT_TAGS = ['routes', 'activities', 'entitlement'];

export const {
  useListRoutesQuery,
  useGetRouteQuery,
  useListRouteAttemptsQuery,
  useGetRoutePlanQuery,
  useListNearbyRoutesQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listRoutes: defineQuery(build, 'routes.listRoutes', ['routes']),
    getRoute: defineQuery(build, 'routes.getRoute', ['routes']),
    listRouteAttempts: defineQuery(build, 'routes.listAttempts', ATTEMPT_TAGS),
    getRoutePlan: defineQuery(build, 'routes.getPlan', ATTEMPT_TAGS),
    listNearbyRoutes: defineQuery(build, 'sameRoute.listUsualRoutes', ['activities']),
  }),
});
