import { createStyles } from '../../theme/createStyles.js';
import { Icon } from '../content/Icon.jsx';
import { Text } from '../content/Text.jsx';
import { Touchable } from '../controls/Touchable.jsx';

/** Looks like an input, shows `text`, and opens a picker. `label` is the field's name. */
export function PickerButton({
  label,
  text,
  icon,
  iconColor,
  trailingIcon = 'chevron-down',
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}: ${text}`} {...touchableProps} style={styles.button}>
      {icon && <Icon name={icon} color={iconColor} />}
      <Text weight="semiBold" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      <Icon name={trailingIcon} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: {
    minHeight: 48,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
