import { addMonths } from '@lapwing/shared/calc/addMonths.js';
import { TRIAL_DURATION_MS } from '@lapwing/shared/subscription/entitlement.js';

const MONTHS_PER_YEAR = 12;
const YEARLY_PERIODS = ['P1Y', 'P12M'];
const TRIAL_PERIODS = ['P1W', 'P7D'];

export const hasFreeTrial = ({ phases }) =>
  phases.length === 2 && phases[0].priceMicros === 0 && TRIAL_PERIODS.includes(phases[0].period);

/** The yearly offer that the paywall can describe: the free trial, or else the fewest phases. */
export function chooseOffer(offers) {
  const yearlyOffers = offers
    .filter(({ phases }) => YEARLY_PERIODS.includes(phases.at(-1).period))
    .sort((a, b) => a.phases.length - b.phases.length);
  return yearlyOffers.find(hasFreeTrial) ?? yearlyOffers[0];
}

// Play reports only the time of the first purchase, so the current period is calculated from it.
function estimatePlayPeriod(purchaseTimeMs, startedWithTrial, nowMs) {
  const firstPaymentMs = purchaseTimeMs + (startedWithTrial ? TRIAL_DURATION_MS : 0);
  if (startedWithTrial && nowMs < firstPaymentMs) return { trial: true, endMs: firstPaymentMs };
  let monthCount = MONTHS_PER_YEAR;
  while (addMonths(firstPaymentMs, monthCount) <= nowMs) monthCount += MONTHS_PER_YEAR;
  return { trial: false, endMs: addMonths(firstPaymentMs, monthCount) };
}

/** The entitlement that the store's current `purchases` of the Pro product grant. */
export function toEntitlement(purchases, { startedWithTrial, nowMs }) {
  const purchase = purchases.find(({ isPending }) => !isPending);
  if (!purchase) {
    return { pro: false, trial: false, expiresAt: null, isPending: purchases.length > 0 };
  }
  // In its billing grace period, the App Store lists a purchase whose expiry has passed.
  const { trial, endMs } =
    purchase.expiresAtMs == null
      ? estimatePlayPeriod(purchase.purchaseTimeMs, startedWithTrial, nowMs)
      : { trial: purchase.isIntroductory, endMs: Math.max(purchase.expiresAtMs, nowMs) };
  return { pro: true, trial, expiresAt: new Date(endMs).toISOString(), isPending: false };
}
