import { useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorText } from '../../i18n/getErrorText.js';
import { getToneColors } from '../../theme/colors.js';
import { createStyles } from '../../theme/createStyles.js';
import { DarkThemeProvider, useTheme } from '../../theme/ThemeProvider.jsx';
import { HEADER_HEIGHT, spacing } from '../../theme/tokens.js';
import { Icon } from '../content/Icon.jsx';
import { Text } from '../content/Text.jsx';
import { TONE_ICONS } from '../status/Notice.jsx';

const DEFAULT_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

function Toast({ title, description, tone, icon = TONE_ICONS[tone], actionLabel }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View testID="toast" style={styles.toast}>
      <Icon name={icon} color={getToneColors(colors, tone).text} />
      <View style={styles.texts}>
        {Boolean(title) && <Text weight="bold">{title}</Text>}
        <Text variant={title ? 'small' : 'body'} numberOfLines={4}>
          {description}
        </Text>
      </View>
      {Boolean(actionLabel) && (
        <Text weight="bold" color="accentText">
          {actionLabel}
        </Text>
      )}
    </View>
  );
}

// A modal covers the app's own host, so each Overlay mounts another. The last one is on top.
const hosts = [];

/** Whether a toast is visible or queued. */
export const hasPendingToast = () => hosts.some(host => host.unfinishedNotifications.size > 0);

function presentNotification(notification) {
  hosts.at(-1)?.showNotification(notification);
}

export function ToastHost() {
  const styles = useStyles();
  const notifierRef = useRef(null);
  // Below the header, so that a toast never covers Back.
  const top = Math.max(useSafeAreaInsets().top, spacing.md) + HEADER_HEIGHT;
  // The notifier only moves a dismissed toast off screen, where screen readers would still find it.
  const [isShown, setIsShown] = useState(false);

  useLayoutEffect(() => {
    const unfinishedNotifications = new Set();
    const showNotification = notification => {
      unfinishedNotifications.add(notification);
      notifierRef.current.showNotification({
        ...notification,
        onStartHiding: () => unfinishedNotifications.delete(notification),
      });
    };
    const host = { showNotification, unfinishedNotifications };
    hosts.push(host);
    return () => {
      hosts.splice(hosts.indexOf(host), 1);
      unfinishedNotifications.forEach(presentNotification);
    };
  }, []);

  return (
    <DarkThemeProvider>
      <View aria-hidden={!isShown} inert={!isShown} style={styles.host}>
        <View style={styles.column}>
          <NotifierRoot
            ref={notifierRef}
            omitGlobalMethodsHookup
            Component={Toast}
            containerStyle={[styles.container, { top }]}
            animationDuration={200}
            onShown={({ finished }) => setIsShown(finished)}
            onHidden={() => setIsShown(false)}
          />
        </View>
      </View>
    </DarkThemeProvider>
  );
}

/**
 * Shows a message that a swipe dismisses. The whole toast is the button of its action. It replaces
 * the visible toast unless `isQueued`, which suits notices that must not displace an Undo.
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
  let wasPressed = false;
  presentNotification({
    title,
    description: message,
    duration: durationMs,
    queueMode: isQueued ? 'standby' : 'immediate',
    componentProps: { tone, icon, actionLabel },
    onPress() {
      // The toast can be pressed again while it slides out.
      if (!wasPressed) onActionPress?.();
      wasPressed = true;
    },
  });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

export function showErrorToast(error) {
  showToast({ message: getErrorText(error), tone: 'danger' });
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  host: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  // The notifier's own container spans the window, and would take the clicks beside the toast.
  column: { flex: 1, width: '100%', maxWidth: 520, alignSelf: 'center', pointerEvents: 'box-none' },
  container: { position: 'absolute', pointerEvents: 'auto' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
    ...shadows.floating,
  },
  texts: { flex: 1 },
}));
