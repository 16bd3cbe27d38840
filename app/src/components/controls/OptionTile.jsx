import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { Icon } from '../content/Icon.jsx';
import { Text } from '../content/Text.jsx';
import { Touchable } from './Touchable.jsx';

export function OptionTile({
  label,
  icon,
  iconColor = 'text',
  isSelected = false,
  role = 'radio',
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      <Icon name={icon} size={26} color={isSelected ? 'onAccent' : iconColor} />
      <Text
        variant="small"
        weight="bold"
        color={isSelected ? 'onAccent' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A single choice among `options`, `[{value, label, icon, iconColor}]`. */
export function OptionTileGroup({ label, options, value, onChange, columnCount = options.length }) {
  const styles = useStyles();
  const cellStyle = [styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }];
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: optionValue, ...tileProps }) => (
        <View key={optionValue} style={cellStyle}>
          <OptionTile
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...tileProps}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  tile: {
    minHeight: 68,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { padding: spacing.xxs },
}));
