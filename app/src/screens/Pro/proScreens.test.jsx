import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, screen, waitFor } from '@testing-library/react-native';
import { PaywallScreen } from './paywall/Paywall.jsx';
import { ProHubScreen } from './ProHubScreen.jsx';

describe('ProHubScreen', () => {
  it('shows no renewal date that is only estimated', async () => {
    const dependencies = await createTestDependencies();
    const { billingService } = dependencies.coreAdapters;
    const entitlement = { ...(await billingService.restore()), isExpiryEstimated: true };
    jest.spyOn(billingService, 'restore').mockResolvedValue(entitlement);
    await dependencies.services.billing.restore();
    await renderScreen(ProHubScreen, { dependencies });
    await screen.findByText('dates are in Google Play');
    expect(screen.queryByText(/until/)).not.toBeOnTheScreen();
  });
});

describe('Paywall', () => {
  async function renderPaywall(storeState) {
    const dependencies = await createTestDependencies();
    const { billingService, clock } = dependencies.coreAdapters;
    billingService.setState({ subscription: null });
    await dependencies.services.billing.restore();
    clock.advanceTime(1000);
    billingService.setState(storeState);
    return { billingService, ...(await renderScreen(PaywallScreen, { dependencies })) };
  }

  it('is silent about a cancelled purchase, explains a pending one, and retries a failed one', async () => {
    const { billingService, navigationActions } = await renderPaywall({
      purchaseOutcome: 'cancel',
    });
    await pressButton('Subscribe');
    expect(screen.getByText(/^£29.99 a year, renewed automatically/)).toBeOnTheScreen();
    expect(screen.queryByText(/free|could not|waiting/)).toBeNull();

    await act(async () => billingService.setState({ purchaseOutcome: 'pending' }));
    await pressButton('Subscribe');
    await screen.findByText(/waiting for approval/);

    await act(async () => billingService.setState({ purchaseOutcome: 'fail' }));
    await pressButton('Subscribe');
    await screen.findByText('The store could not complete the purchase.');

    await act(async () => billingService.setState({ purchaseOutcome: 'succeed' }));
    await pressButton('Retry');
    await waitFor(() => expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]));
  });

  it('offers a retry when the store is unreachable, and says when there is nothing to restore', async () => {
    const { billingService } = await renderPaywall({ isReachable: false });
    await screen.findByText(/could not be reached/);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();

    await act(async () => billingService.setState({ isReachable: true }));
    await pressButton('Restore');
    await screen.findByText('This store account has no active subscription.');
  });

  it('says to subscribe on the phone where there is no store', async () => {
    const dependencies = await createTestDependencies({
      coreAdapters: { billingService: undefined },
    });
    await renderScreen(PaywallScreen, { dependencies });
    expect(await screen.findByText(/^Subscribe in Lapwing on your phone/)).toBeOnTheScreen();
    expect(screen.queryByText('Restore')).toBeNull();
  });

  it('remembers a purchase that was pending before it opened', async () => {
    await renderPaywall({ isPending: true });
    expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
  });

  it('offers Retry when the price request hangs', async () => {
    const dependencies = await createTestDependencies();
    const { billingService } = dependencies.coreAdapters;
    jest.spyOn(billingService, 'getOffer').mockReturnValueOnce(new Promise(() => {}));
    await renderScreen(PaywallScreen, { dependencies });
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    await pressButton('Retry');
    expect(await screen.findByText('£29.99')).toBeOnTheScreen();
  });
});
