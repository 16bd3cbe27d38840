import { api } from '../api.js';

export const {
  useGetAthleteProfileQuery,
  useUpdateAthleteProfileMutation,
  useListZoneSetsQuery,
  useSaveZoneSetMutation,
  useGetProfileHistoryQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getAthleteProfile: build.query({
      query: () => ['athlete.getProfile'],
      providesTags: ['athlete'],
    }),
    updateAthleteProfile: build.mutation({ query: changes => ['athlete.updateProfile', changes] }),
    listZoneSets: build.query({
      query: () => ['athlete.listZoneSets'],
      providesTags: ['athlete'],
    }),
    saveZoneSet: build.mutation({ query: zoneSet => ['athlete.saveZoneSet', zoneSet] }),
    getProfileHistory: build.query({
      query: () => ['athlete.getHistory'],
      providesTags: ['athlete'],
    }),
  }),
});
