import { createTitledScreen } from '../createTitledScreen.jsx';

export const analysisRoutes = {
  tabScreens: { Analyze: createTitledScreen('Analyze') },
};
