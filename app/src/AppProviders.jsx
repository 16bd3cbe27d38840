import { useLayoutEffect, useMemo, useState } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { DoubleTapGuard } from './components/controls/DoubleTapGuard.jsx';
import { clearToasts, ToastHost } from './components/overlay/Toast.jsx';
import { ErrorBoundary } from './components/status/ErrorBoundary.jsx';
import { connectServiceEvents } from './data/connectServiceEvents.js';
import { createStore } from './data/createStore.js';
import { DependenciesContext, usePlatformAdapters } from './data/dependencies.js';
import { selectThemeMode, selectUnitSystem } from './data/settings/settingsSlice.js';
import { createFormatter } from './i18n/createFormatter.js';
import { FormatterContext } from './i18n/useFormatter.js';
import { ThemeProvider } from './theme/ThemeProvider.jsx';

function SettingsProviders({ children }) {
  const { locale } = usePlatformAdapters();
  const themeMode = useSelector(selectThemeMode);
  const unitSystem = useSelector(selectUnitSystem);
  const formatter = useMemo(() => createFormatter(unitSystem, locale), [unitSystem, locale]);
  // The keyboard, pickers and share sheet are drawn by the system, which needs the choice too.
  useLayoutEffect(() => {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [themeMode]);
  return (
    <FormatterContext value={formatter}>
      <ThemeProvider mode={themeMode}>{children}</ThemeProvider>
    </FormatterContext>
  );
}

/** Everything that a screen needs around it, except the safe area and navigation. */
export function AppProviders({ services, platformAdapters, children }) {
  const [dependencies] = useState({ services, platformAdapters });
  const [{ store, persistor }] = useState(() => createStore(dependencies));
  useLayoutEffect(() => connectServiceEvents(store, services), [store, services]);
  useLayoutEffect(() => clearToasts, []);
  return (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <SettingsProviders>
            <GestureHandlerRootView style={styles.root}>
              <ErrorBoundary>{children}</ErrorBoundary>
              <ToastHost isFallback />
              <DoubleTapGuard />
            </GestureHandlerRootView>
          </SettingsProviders>
        </PersistGate>
      </Provider>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
