import { createNavigationContainerRef } from '@react-navigation/native';

export const TABS_ROUTE_NAME = 'Tabs';

const defineTab = (name, icon) => ({
  name,
  icon,
  routeName: `${name}Tab`,
  homeRouteName: `${name}Home`,
});

export const TABS = [
  defineTab('Activities', 'format-list-bulleted'),
  defineTab('Record', 'record-circle-outline'),
  defineTab('Analyze', 'chart-box-outline'),
  defineTab('Pro', 'star-four-points-outline'),
  defineTab('Settings', 'cog-outline'),
];

export const navigationRef = createNavigationContainerRef();

/** Closes what covers the tabs and shows `tab`; `nestedParams` selects a screen in its stack. */
export function showTab(tab, nestedParams) {
  navigationRef.navigate(
    TABS_ROUTE_NAME,
    { screen: tab.routeName, params: nestedParams },
    { pop: true },
  );
}

/**
 * No navigator has a route with a tab's plain name, so `navigate('Activities', params)` arrives
 * here from any screen, and opens that tab's first screen.
 */
export function handleUnhandledAction({ type, payload }) {
  const tab = type === 'NAVIGATE' && TABS.find(({ name }) => name === payload.name);
  if (tab) showTab(tab, { screen: tab.homeRouteName, params: payload.params, pop: true });
  else console.error(`No navigator handled the action ${type} with name=${payload?.name}`);
}
