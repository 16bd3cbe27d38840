import { api } from '../api.js';

const defineRouteQuery = (build, methodPath) =>
  build.query({
    query: argument => [methodPath, argument],
    providesTags: ['activities', 'routeNames', 'entitlement'],
    keepUnusedDataFor: 0,
  });

export const {
  useGetRouteMatchesQuery,
  useGetRouteAttemptsQuery,
  useGetRouteNameQuery,
  useNameRouteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getRouteMatches: defineRouteQuery(build, 'sameRoute.getMatches'),
    getRouteAttempts: defineRouteQuery(build, 'sameRoute.getAttempts'),
    getRouteName: build.query({
      query: route => ['sameRoute.getName', route],
      providesTags: ['routeNames'],
    }),
    nameRoute: build.mutation({ query: ({ route, name }) => ['sameRoute.setName', route, name] }),
  }),
});
