import { api } from '../api.js';

export const {
  useGetSyncStatusQuery,
  useListOutdatedPeerNamesQuery,
  useFindDesktopsQuery,
  useSetSyncEnabledMutation,
  useSyncNowMutation,
  usePairDesktopMutation,
  useUnpairDeviceMutation,
  useCreatePairingCodeMutation,
  useCancelPairingMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getSyncStatus: build.query({ query: () => ['sync.getStatus'], providesTags: ['sync'] }),
    listOutdatedPeerNames: build.query({
      query: () => ['sync.listOutdatedPeerNames'],
      providesTags: ['sync', 'activities'],
      keepUnusedDataFor: 0,
    }),
    findDesktops: build.query({ query: () => ['sync.findDesktops'], keepUnusedDataFor: 0 }),
    setSyncEnabled: build.mutation({ query: isEnabled => ['sync.setEnabled', isEnabled] }),
    syncNow: build.mutation({ query: () => ['sync.syncNow'] }),
    pairDesktop: build.mutation({ query: input => ['sync.pairDesktop', input] }),
    unpairDevice: build.mutation({ query: peerId => ['sync.unpairDevice', peerId] }),
    createPairingCode: build.mutation({ query: () => ['sync.createPairingCode'] }),
    cancelPairing: build.mutation({ query: () => ['sync.cancelPairing'] }),
  }),
});
