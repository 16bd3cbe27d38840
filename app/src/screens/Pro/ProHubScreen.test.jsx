import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { screen } from '@testing-library/react-native';
import { ProHubScreen } from './ProHubScreen.jsx';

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
