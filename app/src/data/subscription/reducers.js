import { NO_ENTITLEMENT } from '@lapwing/shared/subscription/entitlement.js';
import { subscriptionApi } from './subscriptionApi.js';

const INITIAL_ENTITLEMENT = { ...NO_ENTITLEMENT, status: 'none' };

/** The last answer of the services, so that a subscriber's first frame is never the paywall. */
const entitlement = (state = INITIAL_ENTITLEMENT, action) =>
  subscriptionApi.endpoints.getEntitlement.matchFulfilled(action) ? action.payload : state;

export const subscriptionReducers = { persisted: { entitlement } };
