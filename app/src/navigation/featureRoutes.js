import { analysisRoutes } from './routes/analysisRoutes.js';
import { backupRoutes } from './routes/backupRoutes.js';
import { detailRoutes } from './routes/detailRoutes.js';
import { equipmentRoutes } from './routes/equipmentRoutes.js';
import { importRoutes } from './routes/importRoutes.js';
import { listRoutes } from './routes/listRoutes.js';
import { recordRoutes } from './routes/recordRoutes.js';
import { segmentsRoutes } from './routes/segmentsRoutes.js';
import { settingsRoutes } from './routes/settingsRoutes.js';
import { subscriptionRoutes } from './routes/subscriptionRoutes.js';
import { syncRoutes } from './routes/syncRoutes.js';
import { watchRoutes } from './routes/watchRoutes.js';

// Settings rows and tab bar accessories appear in this order.
const FEATURE_ROUTES = [
  settingsRoutes,
  listRoutes,
  importRoutes,
  recordRoutes,
  detailRoutes,
  analysisRoutes,
  syncRoutes,
  watchRoutes,
  segmentsRoutes,
  subscriptionRoutes,
  equipmentRoutes,
  backupRoutes,
];

const mergeEntries = key => Object.assign({}, ...FEATURE_ROUTES.map(routes => routes[key]));
const listComponents = getComponents =>
  FEATURE_ROUTES.flatMap(routes => getComponents(routes) ?? []);

/** The first screen of each tab, by tab name. */
export const TAB_SCREENS = mergeEntries('tabScreens');

/** Screens that keep the tab bar, by route name. */
export const STACK_SCREENS = mergeEntries('stackScreens');

/** Screens that cover the tab bar, by route name. */
export const FULL_SCREENS = mergeEntries('fullScreens');

/** Hooks that return `{count, label}` or null, by tab name. */
export const TAB_BADGE_HOOKS = mergeEntries('tabBadgeHooks');

/** Components drawn directly above the tab bar. */
export const TAB_BAR_ACCESSORIES = listComponents(routes => routes.tabBarAccessories);

/** Components that stay mounted on every screen, to navigate or show a toast on an event. */
export const BACKGROUND_COMPONENTS = listComponents(routes => routes.backgroundComponents);

export const SETTINGS_ROWS = {
  preferences: listComponents(routes => routes.settingsRows?.preferences),
  connections: listComponents(routes => routes.settingsRows?.connections),
  data: listComponents(routes => routes.settingsRows?.data),
};
