import { getDeviceDate } from '../i18n/deviceTime.js';
import { api } from './api.js';

const { useGetTodayQuery } = api.injectEndpoints({
  endpoints: build => ({
    getToday: build.query({ query: () => ['date.getToday'], providesTags: ['date'] }),
  }),
});

/** The device's date as YYYY-MM-DD. The component renders again when it changes. */
export const useToday = () => useGetTodayQuery().data ?? getDeviceDate();
