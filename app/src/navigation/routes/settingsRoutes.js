import { createTitledScreen } from '../createTitledScreen.jsx';

export const settingsRoutes = {
  tabScreens: { Settings: createTitledScreen('Settings') },
};
