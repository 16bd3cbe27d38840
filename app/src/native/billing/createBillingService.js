import { addMonths } from '@lapwing/shared/calc/addMonths.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { PRO_PRODUCT_ID, TRIAL_DURATION_MS } from '@lapwing/shared/subscription/entitlement.js';

// A Play purchase does not say which offer it came from.
const TRIAL_STORAGE_KEY = 'billing.startedWithTrial';
// The App Store does not list a purchase that awaits approval, and drops the request after a day.
const PENDING_STORAGE_KEY = 'billing.pendingUntilMs';
const MONTHS_PER_YEAR = 12;
const YEARLY_PERIODS = ['P1Y', 'P12M'];
const TRIAL_PERIODS = ['P1W', 'P7D'];

const hasFreeTrial = ({ phases }) =>
  phases.length === 2 && phases[0].priceMicros === 0 && TRIAL_PERIODS.includes(phases[0].period);

/** The yearly offer that the paywall can describe: the free trial, or else the fewest phases. */
function chooseOffer(offers) {
  const yearlyOffers = offers
    .filter(({ phases }) => YEARLY_PERIODS.includes(phases.at(-1).period))
    .sort((a, b) => a.phases.length - b.phases.length);
  return yearlyOffers.find(hasFreeTrial) ?? yearlyOffers[0];
}

// Play reports only the time of the first purchase, so the current period is calculated from it.
// `startedWithTrial` is null if the purchase was not made by this installation.
function estimatePlayPeriod(purchaseTimeMs, startedWithTrial, nowMs) {
  const firstPaymentMs = purchaseTimeMs + (startedWithTrial ? TRIAL_DURATION_MS : 0);
  if (startedWithTrial && nowMs < firstPaymentMs) return { trial: true, endMs: firstPaymentMs };
  let monthCount = MONTHS_PER_YEAR;
  while (addMonths(firstPaymentMs, monthCount) <= nowMs) monthCount += MONTHS_PER_YEAR;
  const endMs = addMonths(firstPaymentMs, monthCount);
  return { trial: false, endMs, ...(startedWithTrial === null && { isExpiryEstimated: true }) };
}

/** The entitlement that the store's current `purchases` of the Pro product grant. */
function toEntitlement(purchases, { startedWithTrial, nowMs }) {
  const purchase = purchases.find(({ isPending }) => !isPending);
  if (!purchase) {
    return { pro: false, trial: false, expiresAt: null, isPending: purchases.length > 0 };
  }
  // In its billing grace period, the App Store lists a purchase whose expiry has passed.
  const { endMs, ...period } =
    purchase.expiresAtMs == null
      ? estimatePlayPeriod(purchase.purchaseTimeMs, startedWithTrial, nowMs)
      : { trial: purchase.isIntroductory, endMs: Math.max(purchase.expiresAtMs, nowMs) };
  return { pro: true, ...period, expiresAt: new Date(endMs).toISOString(), isPending: false };
}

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
    const startedWithTrial = JSON.parse(await keyValueStorage.getItem(TRIAL_STORAGE_KEY));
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
