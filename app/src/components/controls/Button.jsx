import { Children } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens.js';
import { Icon } from '../content/Icon.jsx';
import { Text } from '../content/Text.jsx';
import { Touchable } from './Touchable.jsx';

const LABEL_COLORS = { primary: 'onAccent', tonal: 'text', danger: 'dangerText' };

/** `variant` is "primary", "tonal" or "danger". */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = useTheme().colors[LABEL_COLORS[variant]];
  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      {...touchableProps}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? 'body' : 'subtitle'}
        weight="bold"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE },
  primary: { backgroundColor: colors.accent, ...shadows.primaryButton },
  tonal: { backgroundColor: colors.surfaceVariant },
  danger: { backgroundColor: colors.dangerContainer },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  rowItem: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
