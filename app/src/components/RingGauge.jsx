import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { resolveColor } from '../theme/colors.js';
import { useTheme } from '../theme/ThemeProvider.jsx';
import { getProgressProps, toPercent } from './progress.js';

/** A ring filled clockwise to `fraction` (0 to 1), with `children` at its centre. */
export function RingGauge({
  fraction,
  label,
  color = 'accent',
  size = 116,
  strokeWidth = 10,
  children,
}) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = (circumference * toPercent(fraction)) / 100;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      {...getProgressProps(fraction, label)}
      style={[styles.gauge, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.surfaceVariant} />
          {arcLength > 0 && (
            <Circle
              {...circleProps}
              stroke={resolveColor(colors, color)}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
