import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { HasTabBarContext } from '../components/layout/Screen.jsx';
import { STACK_SCREENS, TAB_SCREENS } from './routes.js';
import { renderScreens, SCREEN_OPTIONS, StackNavigator } from './stack.jsx';
import { TabBar } from './TabBar.jsx';
import { TABS } from './tabs.js';

const Tab = createBottomTabNavigator();

/** Every tab has all stack screens, so a screen opens in the current tab and Back returns there. */
function TabStack({ route }) {
  const tab = TABS.find(({ routeName }) => routeName === route.name);
  return (
    <StackNavigator>
      {renderScreens({ [tab.homeRouteName]: TAB_SCREENS[tab.name], ...STACK_SCREENS })}
    </StackNavigator>
  );
}

/** In a browser window, an inactive tab stays in the document, where the Tab key would reach it. */
function TabLayout({ children }) {
  const isFocused = useIsFocused();
  return (
    <View inert={!isFocused} style={styles.tab}>
      {children}
    </View>
  );
}

const renderTabLayout = ({ children }) => <TabLayout>{children}</TabLayout>;

function renderTabBar({ state, descriptors, navigation }) {
  if (descriptors[state.routes[state.index].key].options.isTabBarHidden) return null;
  const handleTabPress = index => {
    const { key, name } = state.routes[index];
    // The active tab's stack and list respond to this event by returning to their top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(name);
  };
  return <TabBar activeIndex={state.index} onTabPress={handleTabPress} />;
}

export function TabNavigator() {
  return (
    <HasTabBarContext value>
      <Tab.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderTabLayout}
        tabBar={renderTabBar}
        backBehavior="history"
      >
        {TABS.map(({ routeName }) => (
          <Tab.Screen key={routeName} name={routeName} component={TabStack} />
        ))}
      </Tab.Navigator>
    </HasTabBarContext>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 } });
