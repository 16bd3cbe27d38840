import { createTitledScreen } from '../createTitledScreen.jsx';

export const subscriptionRoutes = {
  tabScreens: { Pro: createTitledScreen('Pro') },
};
