import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App.jsx';
import { Logo } from './components/content/Logo.jsx';
import { Text } from './components/content/Text.jsx';
import { Screen } from './components/layout/Screen.jsx';
import { ProgressBar } from './components/progress/ProgressBar.jsx';
import { ErrorState } from './components/status/ErrorState.jsx';
import { LoadingState } from './components/status/LoadingState.jsx';
// Metro evaluates other imports on first use, which is after StartupScreen needs its strings.
import './i18n/i18n.js';
import { ThemeProvider } from './theme/ThemeProvider.jsx';
import { spacing } from './theme/tokens.js';

function UpgradeProgress({ completedCount, totalCount }) {
  const { t } = useTranslation();
  return (
    <View style={styles.upgrade}>
      <Text variant="subtitle" align="center">
        {t('startup.upgrading')}
      </Text>
      <ProgressBar fraction={completedCount / totalCount} label={t('startup.upgrading')} />
      <Text variant="small" color="textSecondary" align="center">
        {t('startup.upgradeMessage')}
      </Text>
    </View>
  );
}

function StartupScreen({ error, upgradeProgress, onRetry }) {
  const { t } = useTranslation();
  return (
    <ThemeProvider mode="system">
      <Screen>
        {error ? (
          <ErrorState
            title={t('startup.failed')}
            error={error}
            onRetry={error.code === 'database_too_new' ? undefined : onRetry}
          />
        ) : (
          <View style={styles.loading}>
            <Logo size={96} />
            {upgradeProgress ? <UpgradeProgress {...upgradeProgress} /> : <LoadingState />}
          </View>
        )}
      </Screen>
    </ThemeProvider>
  );
}

/**
 * Shows the app once `loadDependencies(reportUpgradeProgress)` resolves to `{services,
 * platformAdapters}`; Retry calls it again. An entry point that draws its own device frame passes an
 * `InsetsProvider`, and one with another layout a `Navigator`.
 */
export function AppRoot({ loadDependencies, InsetsProvider = SafeAreaProvider, Navigator }) {
  const [{ dependencies, error }, setResult] = useState({});
  const [upgradeProgress, setUpgradeProgress] = useState(null);
  const isLoading = !dependencies && !error;

  useEffect(() => {
    if (!isLoading) return;
    loadDependencies(setUpgradeProgress).then(
      loaded => setResult({ dependencies: loaded }),
      cause => {
        if (!cause.code) console.error('loadDependencies failed', cause);
        setResult({ error: cause });
      },
    );
  }, [isLoading, loadDependencies]);

  return (
    <InsetsProvider initialMetrics={initialWindowMetrics}>
      {dependencies ? (
        <App {...dependencies} Navigator={Navigator} />
      ) : (
        <StartupScreen
          error={error}
          upgradeProgress={upgradeProgress}
          onRetry={() => setResult({})}
        />
      )}
    </InsetsProvider>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', marginVertical: 'auto' },
  upgrade: { alignSelf: 'stretch', gap: spacing.md, padding: spacing.xl },
});
