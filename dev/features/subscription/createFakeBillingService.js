import { addMonths } from '@lapwing/shared/calc/addMonths.js';
import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { PRO_PRODUCT_ID, TRIAL_DURATION_MS } from '@lapwing/shared/subscription/entitlement.js';

const DEFAULT_STATE = {
  isTrialEligible: true,
  isReachable: true,
  // "succeed", "cancel", "pending" or "fail".
  purchaseOutcome: 'succeed',
  isPending: false,
  // `{trial, expiresAt}`.
  subscription: null,
};

/** A `billingService` in memory. `setState(changes)` sets any field of DEFAULT_STATE. */
export function createFakeBillingService(clock, initialState) {
  const state = createObservableValue({ ...DEFAULT_STATE, ...initialState });
  const setState = changes => state.setValue({ ...state.getValue(), ...changes });

  function readReachableState() {
    if (!state.getValue().isReachable) throw new Error('isReachable is false');
    return state.getValue();
  }

  function startSubscription() {
    const trial = state.getValue().isTrialEligible;
    const nowMs = clock.getTimeMs();
    const expiresAt = new Date(trial ? nowMs + TRIAL_DURATION_MS : addMonths(nowMs, 12));
    const subscription = { trial, expiresAt: expiresAt.toISOString() };
    setState({ subscription, isTrialEligible: false, isPending: false });
  }

  async function getEntitlement() {
    const { subscription, isPending } = readReachableState();
    return subscription && Date.parse(subscription.expiresAt) > clock.getTimeMs()
      ? { pro: true, ...subscription, isPending }
      : { pro: false, trial: false, expiresAt: null, isPending };
  }

  return {
    async getOffer() {
      const trialEligible = readReachableState().isTrialEligible;
      return { productId: PRO_PRODUCT_ID, price: '£29.99', trialEligible };
    },
    async purchase() {
      const { purchaseOutcome } = readReachableState();
      if (purchaseOutcome === 'fail') throw new Error('purchaseOutcome is fail');
      if (purchaseOutcome === 'pending') setState({ isPending: true });
      if (purchaseOutcome === 'succeed') startSubscription();
      return getEntitlement();
    },
    restore: getEntitlement,
    getEntitlement,
    subscribe: state.subscribe,

    getState: state.getValue,
    setState,
    startSubscription,
    lapseSubscription: () => setState({ subscription: null }),
  };
}
