import { NO_ENTITLEMENT } from '@lapwing/shared/subscription/entitlement.js';
import { createSlice } from '@reduxjs/toolkit';
import { subscriptionApi } from './subscriptionApi.js';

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
