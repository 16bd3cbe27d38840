import { addMonths } from '@lapwing/shared/calc/addMonths.js';
import { PRO_PRODUCT_ID, TRIAL_DURATION_MS } from '@lapwing/shared/subscription/entitlement.js';

const TRIAL_PHASE = { formattedPrice: 'Free', priceMicros: 0, period: 'P1W' };
const YEARLY_PHASE = { formattedPrice: '£29.99', priceMicros: 29_990_000, period: 'P1Y' };

/** The LapwingBilling module as its Swift ("ios") or Kotlin ("android") half answers. */
export function createLapwingBillingDouble(platform, clock) {
  const isIos = platform === 'ios';
  const listeners = new Set();
  const store = { purchases: [], purchaseOutcome: 'succeed', isTrialEligible: true };
  let requestedOfferToken = null;
  let lastExpiryMs = null;

  function listOffers() {
    const baseOffer = { offerToken: 'base', phases: [YEARLY_PHASE] };
    const trialOffer = { offerToken: 'trial', phases: [TRIAL_PHASE, YEARLY_PHASE] };
    const offers = store.isTrialEligible ? [baseOffer, trialOffer] : [baseOffer];
    return isIos ? [{ ...offers.at(-1), offerToken: '' }] : offers;
  }

  function buildPurchase(isPending) {
    const isTrial = isIos ? store.isTrialEligible : requestedOfferToken === 'trial';
    const purchaseTimeMs = clock.getTimeMs();
    const expiresAtMs = isTrial
      ? purchaseTimeMs + TRIAL_DURATION_MS
      : addMonths(purchaseTimeMs, 12);
    return {
      productId: PRO_PRODUCT_ID,
      token: 'purchase-token',
      isPending,
      isAcknowledged: isIos,
      purchaseTimeMs,
      expiresAtMs: isIos ? expiresAtMs : null,
      isIntroductory: isIos ? isTrial : null,
    };
  }

  function completePurchase() {
    Object.assign(store, { purchases: [buildPurchase(false)], isTrialEligible: false });
    lastExpiryMs = store.purchases[0].expiresAtMs;
  }

  const LapwingBilling = {
    getOffers: async productId => (productId === PRO_PRODUCT_ID ? listOffers() : []),
    async purchase(_productId, offerToken) {
      requestedOfferToken = offerToken;
      if (store.purchaseOutcome === 'fail') throw new Error('Play Billing response code 6');
      if (store.purchaseOutcome === 'cancel') return 'cancelled';
      if (store.purchaseOutcome === 'pending') {
        store.purchases = isIos ? [] : [buildPurchase(true)];
        return 'pending';
      }
      completePurchase();
      return 'purchased';
    },
    getPurchases: async () => store.purchases.map(purchase => ({ ...purchase })),
    getLastExpiryMs: async () => lastExpiryMs,
    async acknowledgePurchase(token) {
      store.purchases.find(purchase => purchase.token === token).isAcknowledged = true;
    },
    syncPurchases: async () => null,
    onPurchasesChanged(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  return {
    LapwingBilling,
    store,
    getRequestedOfferToken: () => requestedOfferToken,
    setPurchaseOutcome: purchaseOutcome => Object.assign(store, { purchaseOutcome }),
    lapseSubscription: () => Object.assign(store, { purchases: [] }),
    approvePurchase() {
      completePurchase();
      listeners.forEach(listener => listener());
    },
  };
}
