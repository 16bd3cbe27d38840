import LapwingBilling from '../specs/NativeLapwingBilling.js';
import { createBillingService } from './createBillingService.js';

export function createSubscriptionAdapters({
  coreAdapters: { clock },
  platformAdapters: { keyValueStorage },
}) {
  const billingService = createBillingService(LapwingBilling, { clock, keyValueStorage });
  return { coreAdapters: { billingService } };
}
