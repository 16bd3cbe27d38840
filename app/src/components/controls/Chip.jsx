import { ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { Dot } from '../content/Dot.jsx';
import { Icon } from '../content/Icon.jsx';
import { Text } from '../content/Text.jsx';
import { Touchable } from './Touchable.jsx';

export const MAX_CHIP_FONT_SCALE = 1.5;

/** With `role` "checkbox" or "radio", `isSelected` is also announced to screen readers. */
export function Chip({
  label,
  icon,
  iconColor,
  dotColor,
  trailingIcon,
  isSelected = false,
  role = 'button',
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor && <Dot color={dotColor} />}
        {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
        <Text
          variant="small"
          weight="semiBold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={16} color={color} style={styles.trailingIcon} />
        )}
      </View>
    </Touchable>
  );
}

/** Chips that wrap or, with `isScrollable`, scroll sideways across the screen margin. */
export function ChipRow({ isScrollable = false, style, children }) {
  const styles = useStyles();
  if (!isScrollable) return <View style={[styles.wrappingRow, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollingRow, style]}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentContainer },
  label: { flexShrink: 1 },
  trailingIcon: { marginRight: -3 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingContent: { gap: spacing.xs, paddingHorizontal: spacing.lg },
}));
