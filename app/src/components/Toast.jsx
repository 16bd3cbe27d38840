import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorText } from '../i18n/getErrorText.js';
import { getToneColors } from '../theme/colors.js';
import { createStyles } from '../theme/createStyles.js';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider.jsx';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { TONE_ICONS } from './Notice.jsx';
import { Text } from './Text.jsx';
import { TextButton } from './TextButton.jsx';

const DEFAULT_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

function useIsAborted(signal) {
  const subscribe = listener => {
    signal.addEventListener('abort', listener);
    return () => signal.removeEventListener('abort', listener);
  };
  return useSyncExternalStore(subscribe, () => signal.aborted);
}

function Toast({ title, description, hiddenSignal, tone, icon = TONE_ICONS[tone], actionLabel, onActionPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const marginTop = useSafeAreaInsets().top + spacing.xxs;
  // The notifier only moves a dismissed toast off screen, where screen readers would still find it.
  if (useIsAborted(hiddenSignal)) return null;
  return (
    <View role="alert" style={[styles.toast, { marginTop }]}>
      <Icon name={icon} color={getToneColors(colors, tone).text} />
      <View style={styles.texts}>
        {Boolean(title) && <Text weight="bold">{title}</Text>}
        <Text variant={title ? 'small' : 'body'}>{description}</Text>
      </View>
      {Boolean(actionLabel) && <TextButton label={actionLabel} onPress={onActionPress} />}
      <IconButton icon="close" variant="plain" color="textSecondary" label={t('actions.dismiss')} onPress={() => Notifier.hideNotification()} />
    </View>
  );
}

export function ToastHost() {
  return (
    <ThemeProvider mode="dark">
      <NotifierRoot />
    </ThemeProvider>
  );
}

/**
 * Shows a message over the top of the screen. It replaces the visible toast, unless `isQueued`,
 * which suits notices that the user did not cause and that must not displace an Undo.
 */
export function showToast({
  title,
  message,
  tone = 'neutral',
  icon,
  actionLabel,
  onActionPress,
  durationMs = actionLabel ? ACTION_DURATION_MS : DEFAULT_DURATION_MS,
  isQueued = false,
}) {
  const visibility = new AbortController();
  const runAction = () => {
    visibility.abort();
    Notifier.hideNotification();
    onActionPress();
  };
  Notifier.showNotification({
    title,
    description: message,
    duration: durationMs,
    queueMode: isQueued ? 'standby' : 'immediate',
    hideOnPress: false,
    Component: Toast,
    componentProps: { tone, icon, actionLabel, onActionPress: runAction, hiddenSignal: visibility.signal },
    onShown: () => AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. ')),
    onHidden: () => visibility.abort(),
  });
}

export function showErrorToast(error) {
  showToast({ message: getErrorText(error), tone: 'danger' });
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
    ...shadows.control,
  },
  texts: { flex: 1, padding: spacing.md },
}));
