import { api } from '../api.js';

export const subscriptionApi = api.injectEndpoints({
  endpoints: build => ({
    getEntitlement: build.query({
      query: () => ['subscription.getEntitlement'],
      providesTags: ['entitlement'],
    }),
    getOffer: build.query({ query: () => ['billing.getOffer'], providesTags: ['entitlement'] }),
    purchasePro: build.mutation({ query: () => ['billing.purchase'] }),
    restorePurchase: build.mutation({ query: () => ['billing.restore'] }),
  }),
});

export const {
  useGetEntitlementQuery,
  useGetOfferQuery,
  usePurchaseProMutation,
  useRestorePurchaseMutation,
} = subscriptionApi;
