import { StyleSheet, View } from 'react-native';
import { getToneColors } from '../../theme/colors.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { radii, spacing } from '../../theme/tokens.js';
import { Icon } from '../content/Icon.jsx';
import { Text } from '../content/Text.jsx';
import { IconButton } from '../controls/IconButton.jsx';
import { TextButton } from '../controls/TextButton.jsx';
import { useIsNarrow } from '../layout/useIsNarrow.js';

export const TONE_ICONS = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

/** A tinted sentence inside a page, with an optional action beside it or, if long, below. */
export function Notice({
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  actionLabel,
  onActionPress,
  hasActionBelow = false,
  dismissLabel,
  onDismiss,
  style,
}) {
  const { text, container } = getToneColors(useTheme().colors, tone);
  const isStacked = useIsNarrow() || hasActionBelow;
  const dismissButton = onDismiss && (
    <IconButton
      icon="close"
      variant="plain"
      color={text}
      label={dismissLabel}
      onPress={onDismiss}
      style={styles.dismiss}
    />
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, isStacked && styles.wrapping, { backgroundColor: container }, style]}
    >
      <Icon name={icon} size={18} color={text} />
      <Text variant="small" weight="semiBold" color={text} style={styles.message}>
        {message}
      </Text>
      {isStacked && dismissButton}
      {Boolean(actionLabel) && (
        <TextButton
          label={actionLabel}
          color="text"
          onPress={onActionPress}
          align={isStacked ? 'right' : 'center'}
          style={isStacked ? styles.actionBelow : styles.action}
        />
      )}
      {!isStacked && dismissButton}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%' },
  dismiss: { marginHorizontal: -spacing.sm },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  actionBelow: { width: '100%', marginTop: -spacing.lg },
});
