import { HasBackButtonContext } from '@lapwing/app/src/components/layout/BackButton.jsx';
import { AreSheetsCenteredContext } from '@lapwing/app/src/components/overlay/BottomSheet.jsx';
import { EventWatchers } from '@lapwing/app/src/navigation/EventWatchers.jsx';
import { FULL_SCREENS, TAB_SCREENS } from '@lapwing/app/src/navigation/routes.js';
import {
  renderInErrorBoundary,
  renderScreens,
  StackNavigator,
} from '@lapwing/app/src/navigation/stack.jsx';
import { useTheme } from '@lapwing/app/src/theme/ThemeProvider.jsx';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DropTarget } from '../overlays/DropTarget.jsx';
import { HostStoppedOverlay, UploadProgress } from '../overlays/HostOverlays.jsx';
import { useSharedSettings } from '../useSharedSettings.js';
import { connectHistory, readHistoryState } from './connectHistory.js';
import { HOME_ROUTE_NAME, SCREENS } from './desktopRoutes.js';
import { createSectionRouter, getSectionName, isSectionRoute } from './sectionRouter.js';
import { Sidebar } from './Sidebar.jsx';
import { useWindowShortcuts } from './useWindowShortcuts.js';

const sectionRouter = createSectionRouter(Object.keys(TAB_SCREENS));

const renderScreenLayout = props => (
  <HasBackButtonContext value={!isSectionRoute(props.route)}>
    {renderInErrorBoundary(props)}
  </HasBackButtonContext>
);

/** The sidebar beside one stack that holds every screen. */
export function DesktopNavigator() {
  const { navigationTheme } = useTheme();
  const [sectionName, setSectionName] = useState(null);
  const navigation = useNavigationContainerRef();
  const isReady = sectionName !== null;
  useEffect(
    () => (isReady ? connectHistory(navigation, Object.keys(FULL_SCREENS)) : undefined),
    [isReady, navigation],
  );
  useWindowShortcuts(navigation);
  useSharedSettings();
  const updateSectionName = () => setSectionName(getSectionName(navigation.getRootState()));
  return (
    <NavigationContainer
      ref={navigation}
      initialState={readHistoryState()}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={updateSectionName}
      onStateChange={updateSectionName}
    >
      <AreSheetsCenteredContext value>
        <View style={styles.window}>
          <Sidebar sectionName={sectionName} />
          <View role="main" style={styles.main}>
            <StackNavigator
              initialRouteName={HOME_ROUTE_NAME}
              screenLayout={renderScreenLayout}
              UNSTABLE_router={sectionRouter}
            >
              {renderScreens(SCREENS)}
            </StackNavigator>
          </View>
        </View>
        {isReady && <EventWatchers />}
        <DropTarget />
        <UploadProgress />
        <HostStoppedOverlay />
      </AreSheetsCenteredContext>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, flexDirection: 'row' }, main: { flex: 1 } });
