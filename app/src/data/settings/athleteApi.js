import { api } from '../api.js';

export const {
  useGetAthleteProfileQuery,
  useUpdateAthleteProfileMutation,
  useListZoneSetsQuery,
  useSaveZoneSetMutation,
  useResetZoneSetMutation,
  useGetProfileHistoryQuery,
  useUpdateProfileEntryMutation,
  useAddEarlierProfileEntryMutation,
  useDeleteProfileEntryMutation,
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
    resetZoneSet: build.mutation({ query: zoneSetKey => ['athlete.resetZoneSet', zoneSetKey] }),
    getProfileHistory: build.query({
      query: () => ['athlete.getHistory'],
      providesTags: ['athlete'],
    }),
    updateProfileEntry: build.mutation({
      query: ({ entryKey, changes }) => ['athlete.updateEntry', entryKey, changes],
    }),
    addEarlierProfileEntry: build.mutation({
      query: ({ name, entry }) => ['athlete.addEarlierEntry', name, entry],
    }),
    deleteProfileEntry: build.mutation({ query: entryKey => ['athlete.deleteEntry', entryKey] }),
  }),
});
