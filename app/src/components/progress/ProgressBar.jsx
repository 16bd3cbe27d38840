import { View } from 'react-native';
import { resolveColor } from '../../theme/colors.js';
import { createStyles } from '../../theme/createStyles.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { getProgressProps, toPercent } from './progress.js';

/** `fraction` is 0 to 1. Without a `label` the bar is decorative. */
export function ProgressBar({ fraction, label, color = 'accent', height = 6, style }) {
  const styles = useStyles();
  const backgroundColor = resolveColor(useTheme().colors, color);
  return (
    <View {...getProgressProps(fraction, label)} style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${toPercent(fraction)}%`, height, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
  fill: { borderRadius: radii.pill },
}));
