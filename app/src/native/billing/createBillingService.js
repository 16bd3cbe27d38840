import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { PRO_PRODUCT_ID } from '@lapwing/shared/subscription/entitlement.js';
import { chooseOffer, hasFreeTrial, toEntitlement } from './storePurchases.js';

// A Play purchase does not say which offer it came from.
const TRIAL_STORAGE_KEY = 'billing.startedWithTrial';
// The App Store does not list a purchase that awaits approval, and drops the request after a day.
const PENDING_STORAGE_KEY = 'billing.pendingUntilMs';

/** The `billingService` adapter over the app's own LapwingBilling module. */
export function createBillingService(LapwingBilling, { clock, keyValueStorage }) {
  async function findOffer() {
    const offer = chooseOffer(await LapwingBilling.getOffers(PRO_PRODUCT_ID));
    if (!offer) throw new Error(`productId ${PRO_PRODUCT_ID} has no yearly offer in the store`);
    return offer;
  }

  async function readStoreEntitlement() {
    const allPurchases = await LapwingBilling.getPurchases();
    const purchases = allPurchases.filter(({ productId }) => productId === PRO_PRODUCT_ID);
    // A failed acknowledgement must not withhold what was paid for. The next query repeats it.
    await Promise.allSettled(
      purchases
        .filter(({ isPending, isAcknowledged }) => !isPending && !isAcknowledged)
        .map(({ token }) => LapwingBilling.acknowledgePurchase(token)),
    );
    const startedWithTrial = (await keyValueStorage.getItem(TRIAL_STORAGE_KEY)) === 'true';
    const entitlement = toEntitlement(purchases, { startedWithTrial, nowMs: clock.getTimeMs() });
    if (entitlement.pro) return entitlement;
    const expiryMs = await LapwingBilling.getLastExpiryMs(PRO_PRODUCT_ID);
    return { ...entitlement, expiresAt: expiryMs ? new Date(expiryMs).toISOString() : null };
  }

  async function getEntitlement() {
    const entitlement = await readStoreEntitlement();
    if (entitlement.pro || entitlement.isPending) {
      await keyValueStorage.removeItem(PENDING_STORAGE_KEY);
      return entitlement;
    }
    const pendingUntilMs = Number(await keyValueStorage.getItem(PENDING_STORAGE_KEY));
    return { ...entitlement, isPending: clock.getTimeMs() < pendingUntilMs };
  }

  return {
    getEntitlement,

    async getOffer() {
      const offer = await findOffer();
      const price = offer.phases.at(-1).formattedPrice;
      return { productId: PRO_PRODUCT_ID, price, trialEligible: hasFreeTrial(offer) };
    },

    async purchase() {
      const offer = await findOffer();
      const outcome = await LapwingBilling.purchase(PRO_PRODUCT_ID, offer.offerToken);
      if (outcome === 'purchased' || outcome === 'pending') {
        await keyValueStorage.setItem(TRIAL_STORAGE_KEY, String(hasFreeTrial(offer)));
      }
      if (outcome === 'pending') {
        const pendingUntilMs = clock.getTimeMs() + MILLISECONDS_PER_DAY;
        await keyValueStorage.setItem(PENDING_STORAGE_KEY, String(pendingUntilMs));
      }
      return getEntitlement();
    },

    async restore() {
      await LapwingBilling.syncPurchases();
      return getEntitlement();
    },

    /** Calls `listener` after a renewal, approval or refund. */
    subscribe(listener) {
      const subscription = LapwingBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
