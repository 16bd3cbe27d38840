import { createServices } from '@lapwing/core';
import { ignoreDamage } from '@lapwing/shared/storage/storageErrors.js';
import { createDevelopmentServices } from '../../demo/createDevelopmentServices.js';
import { createFakeBillingService } from './createFakeBillingService.js';

/** A fake `billingService` whose user has a paid subscription that outlasts any test. */
export function createSubscribedBillingService(clock) {
  const subscription = { trial: false, expiresAt: '2099-01-01T00:00:00.000Z' };
  return createFakeBillingService(clock, { subscription, isTrialEligible: false });
}

/**
 * The real services after their first query of the store, which reports a subscriber unless
 * `adapters` has its own `billingService` (undefined for a host without a store).
 */
export async function createSubscriberServices(adapters) {
  const billingService = createSubscribedBillingService(adapters.clock);
  const services = await createServices({ billingService, ...adapters }, [
    createDevelopmentServices,
  ]);
  await services.billing?.restore().catch(error => {
    if (error.code !== 'billing_unavailable') ignoreDamage(error);
  });
  await services.equipment.checkWear().catch(ignoreDamage);
  return services;
}
