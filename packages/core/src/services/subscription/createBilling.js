import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { applyStoreEntitlement } from '@lapwing/shared/subscription/entitlement.js';
import { Mutex } from 'async-mutex';
import { withTimeout } from 'es-toolkit/promise';

const UNAVAILABLE_CODE = 'billing_unavailable';
// A purchase or restore waits for the user, and so has no timeout.
const QUERY_METHOD_NAMES = ['getOffer', 'getEntitlement'];
const QUERY_TIMEOUT_MS = 10_000;

/** Keeps the cached entitlement in step with the `billingService` adapter. */
export function createBilling(dependencies) {
  const { adapters, clock, entitlementStore, events, lifecycle, reportError } = dependencies;
  const { billingService, appStateMonitor } = adapters;
  // Orders cache writes, so that a slow answer from before a purchase cannot revoke it.
  const cacheMutex = new Mutex();

  async function callStore(methodName) {
    const callMethod = () => billingService[methodName]();
    try {
      return await (QUERY_METHOD_NAMES.includes(methodName)
        ? withTimeout(callMethod, QUERY_TIMEOUT_MS)
        : callMethod());
    } catch (cause) {
      const message = `billingService.${methodName} failed: ${cause.message}`;
      throw new LapwingError(UNAVAILABLE_CODE, message, { cause });
    }
  }

  async function cacheEntitlement(storeEntitlement) {
    if (lifecycle.isStopped()) return;
    await entitlementStore.updateCachedEntitlement(cached =>
      applyStoreEntitlement(cached, storeEntitlement, clock.getTimeMs()),
    );
  }

  async function refreshEntitlement() {
    try {
      await cacheMutex.runExclusive(async () =>
        cacheEntitlement(await callStore('getEntitlement')),
      );
    } catch (error) {
      if (error.code !== UNAVAILABLE_CODE) throw error;
      // The cache stands, but its grace period may have ended since the screens last read it.
      events.emitChange('entitlement');
    }
  }

  async function requestEntitlement(methodName) {
    const storeEntitlement = await callStore(methodName);
    await cacheMutex.runExclusive(() => cacheEntitlement(storeEntitlement));
    const isPending = Boolean(storeEntitlement.isPending);
    return { ...(await entitlementStore.getEntitlement()), isPending };
  }

  const startRefresh = () => void refreshEntitlement().catch(reportError);
  lifecycle.onStart(startRefresh);
  dependencies.dataDeletion.afterDelete(refreshEntitlement);
  lifecycle.onStop(billingService.subscribe(startRefresh));
  lifecycle.onStop(appStateMonitor.subscribe(isForeground => isForeground && startRefresh()));

  return {
    /** `{productId, price, trialEligible, isPending}`. A pending purchase awaits approval. */
    async getOffer() {
      const [offer, { isPending }] = await Promise.all([
        callStore('getOffer'),
        callStore('getEntitlement'),
      ]);
      return { ...offer, isPending: Boolean(isPending) };
    },

    /** The entitlement. Without `pro`, the purchase `isPending` or was cancelled. */
    purchase: () => requestEntitlement('purchase'),

    restore: () => requestEntitlement('restore'),
  };
}
