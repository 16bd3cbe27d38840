import { api } from '../api.js';

const defineRouteQuery = (build, methodName) =>
  build.query({
    query: argument => [`sameRoute.${methodName}`, argument],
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
    getRouteMatches: defineRouteQuery(build, 'getMatches'),
    getRouteAttempts: defineRouteQuery(build, 'getAttempts'),
    getRouteName: build.query({
      query: route => ['sameRoute.getName', route],
      providesTags: ['routeNames'],
    }),
    nameRoute: build.mutation({ query: ({ route, name }) => ['sameRoute.setName', route, name] }),
  }),
});
