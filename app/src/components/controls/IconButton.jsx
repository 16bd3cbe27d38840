import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { Icon } from '../content/Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** `label` is the accessible name. `variant` is "surface", "tonal", "primary" or "plain". */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  color,
  size = 40,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <View style={[styles.circle, styles[variant], { width: size, height: size }]}>
        <Icon
          name={icon}
          size={22}
          color={color ?? (variant === 'primary' ? 'onAccent' : 'text')}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.surfaceVariant },
  primary: { backgroundColor: colors.accent },
}));
