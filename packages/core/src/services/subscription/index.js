import { createBilling } from './createBilling.js';

/** `billing` exists only on a host that has a store. */
export function createSubscriptionServices(context) {
  return {
    subscription: { getEntitlement: context.entitlementStore.getEntitlement },
    ...(context.adapters.billingService && { billing: createBilling(context) }),
  };
}
