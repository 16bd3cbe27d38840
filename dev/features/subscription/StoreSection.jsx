import { useSyncExternalStore } from 'react';
import { PanelButton, PanelSelect, PanelToggle } from '../../panel/controls.jsx';

const PURCHASE_OUTCOMES = [
  { value: 'succeed', label: 'Succeeds' },
  { value: 'cancel', label: 'Is cancelled' },
  { value: 'pending', label: 'Stays pending' },
  { value: 'fail', label: 'Fails' },
];

export function StoreSection({ coreAdapters: { billingService } }) {
  const { subscribe, getState, setState, startSubscription, lapseSubscription } = billingService;
  const state = useSyncExternalStore(subscribe, getState);
  return (
    <>
      <PanelToggle
        label="Eligible for trial"
        value={state.isTrialEligible}
        onChange={isTrialEligible => setState({ isTrialEligible })}
      />
      <PanelToggle
        label="Store reachable"
        value={state.isReachable}
        onChange={isReachable => setState({ isReachable })}
      />
      <PanelSelect
        label="Next purchase"
        options={PURCHASE_OUTCOMES}
        value={state.purchaseOutcome}
        onChange={purchaseOutcome => setState({ purchaseOutcome })}
      />
      {state.subscription ? (
        <PanelButton label="Lapse subscription" onClick={lapseSubscription} />
      ) : (
        <PanelButton
          label={state.isPending ? 'Approve purchase' : 'Grant subscription'}
          onClick={startSubscription}
        />
      )}
    </>
  );
}
