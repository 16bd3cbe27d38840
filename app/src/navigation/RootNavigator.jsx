import { NavigationContainer, useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { HasTabBarContext } from '../components/layout/Screen.jsx';
import { useTheme } from '../theme/ThemeProvider.jsx';
import { EventWatchers } from './EventWatchers.jsx';
import { FULL_SCREENS, STACK_SCREENS } from './routes.js';
import { renderInErrorBoundary, renderScreens, Stack, StackNavigator } from './stack.jsx';
import { TabBar } from './TabBar.jsx';
import { TabNavigator } from './TabNavigator.jsx';
import { handleUnhandledAction, navigationRef, showTab, TABS, TABS_ROUTE_NAME } from './tabs.js';

const DOCUMENT_TITLE = { enabled: false };

/** Gives a tab bar to a stack screen that was opened from a full-screen route, above the tabs. */
function TabBarLayout({ children }) {
  const activeIndex = useNavigationState(state => state.routes[0].state?.index ?? 0);
  return (
    <HasTabBarContext value>
      {children}
      <TabBar activeIndex={activeIndex} onTabPress={index => showTab(TABS[index])} />
    </HasTabBarContext>
  );
}

const renderWithTabBar = props => <TabBarLayout>{renderInErrorBoundary(props)}</TabBarLayout>;

export function RootNavigator() {
  const { isDark, navigationTheme } = useTheme();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
      onUnhandledAction={handleUnhandledAction}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <StackNavigator>
        {renderScreens({ [TABS_ROUTE_NAME]: TabNavigator, ...FULL_SCREENS })}
        <Stack.Group screenLayout={renderWithTabBar}>{renderScreens(STACK_SCREENS)}</Stack.Group>
      </StackNavigator>
      {isReady && <EventWatchers />}
    </NavigationContainer>
  );
}
