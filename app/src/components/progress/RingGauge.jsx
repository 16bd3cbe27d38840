import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { getProgressProps, toPercent } from './progress.js';

const SIZE = 116;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

/** A ring filled clockwise to `fraction` (0 to 1), with `children` at its centre. */
export function RingGauge({ fraction, label, children }) {
  const { colors } = useTheme();
  const arcLength = (CIRCUMFERENCE * toPercent(fraction)) / 100;
  return (
    <View {...getProgressProps(fraction, label)} style={styles.gauge}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.surfaceVariant} />
          {arcLength > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[arcLength, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
