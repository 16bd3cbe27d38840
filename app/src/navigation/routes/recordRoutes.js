import { createTitledScreen } from '../createTitledScreen.jsx';

export const recordRoutes = {
  tabScreens: { Record: createTitledScreen('Record') },
};
