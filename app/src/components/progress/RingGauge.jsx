import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { getProgressProps, toPercent } from './progress.js';

const DEFAULT_SIZE = 116;
const STROKE_WIDTH_RATIO = 10 / DEFAULT_SIZE;

/** A ring filled clockwise to `fraction` (0 to 1), with `children` at its centre. */
export function RingGauge({ fraction, label, size = DEFAULT_SIZE, color = 'accent', children }) {
  const { colors } = useTheme();
  const strokeWidth = STROKE_WIDTH_RATIO * size;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circleProps.r;
  const arcLength = (circumference * toPercent(fraction)) / 100;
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
              stroke={colors[color]}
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
