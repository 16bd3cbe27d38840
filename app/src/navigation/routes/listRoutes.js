import { createTitledScreen } from '../createTitledScreen.jsx';

export const listRoutes = {
  tabScreens: { Activities: createTitledScreen('Activities') },
};
