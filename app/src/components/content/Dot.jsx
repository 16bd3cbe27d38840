import { View } from 'react-native';
import { resolveColor } from '../../theme/colors.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';

/** The legend marker of a series. */
export function Dot({ color, size = 8 }) {
  const backgroundColor = resolveColor(useTheme().colors, color);
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
