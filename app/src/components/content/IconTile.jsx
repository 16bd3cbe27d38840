import { StyleSheet, View } from 'react-native';
import { applyOpacity, resolveColor } from '../../theme/colors.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { Icon } from './Icon.jsx';

/** An icon on a rounded square tinted with the icon's colour. */
export function IconTile({ icon, color = 'accentText', size = 36 }) {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: applyOpacity(resolveColor(colors, color), 0.13),
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
