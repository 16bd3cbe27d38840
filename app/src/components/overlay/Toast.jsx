import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { without } from 'es-toolkit/array';
import { useEffect, useId, useLayoutEffect, useRef, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { getErrorText } from '../../i18n/getErrorText.js';
import { i18n } from '../../i18n/i18n.js';
import { getToneColors } from '../../theme/colors.js';
import { createStyles } from '../../theme/createStyles.js';
import { DarkThemeProvider, useTheme } from '../../theme/ThemeProvider.jsx';
import { Icon } from '../content/Icon.jsx';
import { Text } from '../content/Text.jsx';
import { TextButton } from '../controls/TextButton.jsx';
import { useIsScreenFocused } from '../layout/useIsScreenFocused.js';
import { TONE_ICONS } from '../status/Notice.jsx';

const DEFAULT_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

/** The first of `toasts` is visible, in the last of `hosts` that accepts it. */
const state = createObservableValue({ toasts: [], hosts: [] });
let toastCount = 0;
let lastChange = null;

const updateList = (name, getNextList) =>
  state.setValue({ ...state.getValue(), [name]: getNextList(state.getValue()[name]) });

const removeToast = toast => updateList('toasts', toasts => without(toasts, toast));

/** Starts the toast's timeout when it first appears, so that a change of host does not extend it. */
function getRemainingMs(toast) {
  toast.endTimeMs ??= Date.now() + toast.durationMs;
  return Math.max(1, toast.endTimeMs - Date.now());
}

function ToastMessage({ title, description, tone, icon = TONE_ICONS[tone] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.message}>
      <Icon name={icon} color={getToneColors(colors, tone).text} />
      <View style={styles.fill}>
        {Boolean(title) && (
          <Text weight="bold" numberOfLines={3} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'small' : 'body'} numberOfLines={4} maxFontSizeMultiplier={1.4}>
          {description}
        </Text>
      </View>
    </View>
  );
}

// The notifier makes one touch target of its content, so the action's button is beside it.
function Toast({ toast }) {
  const styles = useStyles();
  const notifierRef = useRef(null);
  useEffect(() => {
    notifierRef.current.showNotification({
      title: toast.title,
      description: toast.message,
      duration: getRemainingMs(toast),
      componentProps: { tone: toast.tone, icon: toast.icon },
      onHidden: () => removeToast(toast),
    });
  }, [toast]);

  function runAction() {
    removeToast(toast);
    toast.onActionPress();
  }

  return (
    <View style={styles.column}>
      <View testID="toast" style={styles.toast}>
        <View style={styles.row}>
          <View style={styles.fill}>
            <NotifierRoot
              ref={notifierRef}
              omitGlobalMethodsHookup
              Component={ToastMessage}
              containerStyle={styles.notifier}
              hideOnPress={false}
              animationDuration={0}
            />
          </View>
          {Boolean(toast.actionLabel) && (
            <TextButton label={toast.actionLabel} onPress={runAction} style={styles.action} />
          )}
        </View>
        {toast.footer}
      </View>
    </View>
  );
}

/**
 * The position of the toast in a layout. The toast takes space there, so it covers nothing. It
 * appears in the host that was mounted or focused last, or without one in the `isFallback` host.
 * With `isOverlay`, the host leaves older toasts to the screen below it.
 */
export function ToastHost({ isOverlay = false, isFallback = false }) {
  const hostId = useId();
  const isActive = useIsScreenFocused() && !isFallback;
  useLayoutEffect(() => {
    if (!isActive) return undefined;
    const host = { id: hostId, minToastId: isOverlay ? toastCount + 1 : 0 };
    updateList('hosts', hosts => [...hosts, host]);
    return () => updateList('hosts', hosts => without(hosts, host));
  }, [hostId, isActive, isOverlay]);

  const toast = useSyncExternalStore(state.subscribe, () => {
    const { toasts, hosts } = state.getValue();
    const host = hosts.findLast(({ minToastId }) => toasts[0]?.id >= minToastId);
    return (host ? host.id === hostId : isFallback) ? toasts[0] : undefined;
  });
  if (!toast) return null;
  return (
    <DarkThemeProvider>
      <Toast key={toast.id} toast={toast} />
    </DarkThemeProvider>
  );
}

/** Whether a toast is visible or queued. */
export const hasPendingToast = () => state.getValue().toasts.length > 0;

export function clearToasts() {
  lastChange = null;
  updateList('toasts', () => []);
}

function undoChange(change) {
  if (lastChange === change) lastChange = null;
  const message = i18n.t('undo.done', { change: change.message });
  return change.onUndo().then(() => showToast({ message, icon: 'undo' }), showErrorToast);
}

/** Reverts the change of the latest toast with `onUndo`, also after that toast has expired. */
export const undoLastChange = () =>
  lastChange ? undoChange(lastChange) : showToast({ message: i18n.t('undo.unavailable') });

/**
 * Shows a message that a swipe dismisses. Its button is `actionLabel`, or Undo for an async `onUndo`.
 * It replaces the visible toast unless `isQueued`, which suits notices that must not displace an Undo.
 * `footer` is an element below the message.
 */
export function showToast({ onUndo, isQueued = false, ...options }) {
  const { title, message, actionLabel } = options;
  const change = { message, onUndo };
  if (onUndo) lastChange = change;
  const toast = {
    id: ++toastCount,
    tone: 'neutral',
    durationMs: actionLabel || onUndo ? ACTION_DURATION_MS : DEFAULT_DURATION_MS,
    ...(onUndo && { actionLabel: i18n.t('actions.undo'), onActionPress: () => undoChange(change) }),
    ...options,
  };
  updateList('toasts', toasts => (isQueued ? [...toasts, toast] : [toast, ...toasts.slice(1)]));
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

export function showErrorToast(error) {
  showToast({ message: getErrorText(error), tone: 'danger' });
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  column: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  toast: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  notifier: { position: 'relative' },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 14,
  },
  fill: { flex: 1 },
  action: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
}));
