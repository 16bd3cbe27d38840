import { PaywallScreen } from '../../screens/Pro/paywall/PaywallScreen.jsx';
import { ProHubScreen } from '../../screens/Pro/ProHubScreen.jsx';
import { withProGate } from '../../screens/Pro/withProGate.jsx';

export const subscriptionRoutes = {
  tabScreens: { Pro: withProGate(ProHubScreen, { hasBackButton: false }) },
  fullScreens: { Paywall: PaywallScreen },
};
