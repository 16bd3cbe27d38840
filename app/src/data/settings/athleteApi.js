import { api } from '../api.js';

export const {
  useGetAthleteProfileQuery,
  useUpdateAthleteProfileMutation,
  useListZoneSetsQuery,
  useSaveZoneSetMutation,
  useResetZoneSetMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getAthleteProfile: build.query({
      query: () => ['athlete.getProfile'],
      providesTags: ['athlete'],
    }),
    updateAthleteProfile: build.mutation({ query: changes => ['athlete.updateProfile', changes] }),
    listZoneSets: build.query({ query: () => ['athlete.listZoneSets'], providesTags: ['athlete'] }),
    saveZoneSet: build.mutation({ query: zoneSet => ['athlete.saveZoneSet', zoneSet] }),
    resetZoneSet: build.mutation({ query: zoneSetKey => ['athlete.resetZoneSet', zoneSetKey] }),
  }),
});
