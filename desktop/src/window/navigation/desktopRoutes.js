import { FULL_SCREENS, STACK_SCREENS, TAB_SCREENS } from '@lapwing/app/src/navigation/routes.js';
import { ActivityTableScreen } from '../screens/ActivityTable/ActivityTableScreen.jsx';
import { AddDirectoryScreen } from '../screens/Connections/AddDirectoryScreen.jsx';
import { ConnectionsScreen } from '../screens/Connections/ConnectionsScreen.jsx';
import { ConnectServiceScreen } from '../screens/Connections/ConnectServiceScreen.jsx';
import { WideDetailScreen } from '../screens/WideDetail/WideDetailScreen.jsx';

/** Screens that only the desktop has, or that it lays out differently, by route name. */
const DESKTOP_SCREENS = {
  Activities: ActivityTableScreen,
  ActivityDetail: WideDetailScreen,
  Connections: ConnectionsScreen,
  ConnectService: ConnectServiceScreen,
  AddDirectory: AddDirectoryScreen,
};

export const SCREENS = { ...TAB_SCREENS, ...STACK_SCREENS, ...FULL_SCREENS, ...DESKTOP_SCREENS };

export const HOME_ROUTE_NAME = 'Activities';

/** The sidebar's links by group. A link's label is the string `desktop:sections.<routeName>`. */
export const SIDEBAR_LINKS = {
  library: [
    { routeName: HOME_ROUTE_NAME, icon: 'format-list-bulleted', countedFilter: {} },
    { routeName: 'Analyze', icon: 'chart-box-outline' },
    { routeName: 'Compare', icon: 'compare-horizontal' },
    { routeName: 'Routes', icon: 'map-marker-path' },
  ],
  pro: [
    { routeName: 'Segments', icon: 'flag-checkered' },
    { routeName: 'Equipment', icon: 'shoe-sneaker' },
    { routeName: 'History', icon: 'history' },
    { routeName: 'Performance', icon: 'chart-bell-curve-cumulative' },
  ],
  footer: [
    { routeName: 'Connections', icon: 'link-variant' },
    { routeName: 'Settings', icon: 'cog-outline' },
  ],
};
