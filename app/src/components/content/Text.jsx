import { Text as NativeText, StyleSheet } from 'react-native';
import { resolveColor } from '../../theme/colors.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { fonts, typography } from '../../theme/tokens.js';

const variantStyles = StyleSheet.create(typography);
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

// Headings and labels are large or in capitals, so they follow the system's text size less.
const MAX_FONT_SCALES = {
  timer: 1,
  displayLarge: 1.1,
  display: 1.2,
  headline: 1.25,
  title: 1.4,
  subtitle: 1.8,
  label: 1.5,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: resolveColor(colors, color) },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    />
  );
}
