import { NO_ENTITLEMENT } from '@lapwing/shared/subscription/entitlement.js';
import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { api } from '../api.js';

const subscriptionApi = api.injectEndpoints({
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

export const { useGetOfferQuery, usePurchaseProMutation, useRestorePurchaseMutation } =
  subscriptionApi;

/** The last result of `getEntitlement`, so that a subscriber's first frame is never the paywall. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { ...NO_ENTITLEMENT, status: 'none' },
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(
      subscriptionApi.endpoints.getEntitlement.matchFulfilled,
      (_, action) => action.payload,
    );
  },
});

/** The result of `subscription.getEntitlement` with `canEdit`; `status` is "none", "active" or "lapsed". */
export function useEntitlement() {
  subscriptionApi.useGetEntitlementQuery();
  const entitlement = useSelector(entitlementSlice.selectSlice);
  return { ...entitlement, canEdit: entitlement.status === 'active' };
}
