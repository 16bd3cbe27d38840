import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { resolveColor } from '../../theme/colors.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';

/** A decorative Material Design icon; the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(colors, color)}
      style={style}
    />
  );
}
