import { api } from '../api.js';

export const {
  useListFileSourcesQuery,
  useAllowDeviceMutation,
  useAddDirectoryMutation,
  useRemoveFileSourceMutation,
  useGetAccountsStatusQuery,
  useCountServiceDataQuery,
  useConnectServiceMutation,
  useCompleteAuthorizationMutation,
  useCancelAuthorizationMutation,
  useImportServiceNowMutation,
  useDisconnectServiceMutation,
  useCheckFileSourcesMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listFileSources: build.query({
      query: () => ['fileSources.listSources'],
      providesTags: ['fileSources'],
    }),
    allowDevice: build.mutation({ query: sourceId => ['fileSources.allowDevice', sourceId] }),
    addDirectory: build.mutation({ query: input => ['fileSources.addDirectory', input] }),
    removeFileSource: build.mutation({ query: sourceId => ['fileSources.removeSource', sourceId] }),
    checkFileSources: build.mutation({ query: () => ['fileSources.checkNow'] }),

    getAccountsStatus: build.query({
      query: () => ['accounts.getStatus'],
      providesTags: ['connections'],
    }),
    countServiceData: build.query({
      query: serviceId => ['accounts.countData', serviceId],
      providesTags: ['activities', 'healthSamples', 'segments', 'connections'],
    }),
    connectService: build.mutation({
      query: ({ serviceId, credentials }) => ['accounts.connectService', serviceId, credentials],
    }),
    completeAuthorization: build.mutation({
      query: input => ['accounts.completeAuthorization', input],
    }),
    cancelAuthorization: build.mutation({ query: () => ['accounts.cancelAuthorization'] }),
    importServiceNow: build.mutation({ query: serviceId => ['accounts.importNow', serviceId] }),
    disconnectService: build.mutation({
      query: ({ serviceId, ...options }) => ['accounts.disconnectService', serviceId, options],
    }),
  }),
});
