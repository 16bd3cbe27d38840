import { decodeSketchLine } from '@lapwing/shared/findings/buildFindings.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components/content/Icon.jsx';
import { createStyles } from '../../theme/createStyles.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';

const HEIGHT = 132;
const MARGIN = 16;
const MARKER_SIZE = 24;

/** The pieces of `sketch`, with their `points` fitted to `width`. */
function fitSketch(sketch, width) {
  const lines = sketch.map(({ line }) => decodeSketchLine(line));
  const axes = [width, HEIGHT].map((size, axisIndex) => {
    const values = lines.flat().map(point => point[axisIndex]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { size, center: (min + max) / 2, scale: (size - 2 * MARGIN) / Math.max(1, max - min) };
  });
  const scale = Math.min(...axes.map(axis => axis.scale));
  const fitPoint = point =>
    axes.map(({ size, center }, axisIndex) => size / 2 + scale * (point[axisIndex] - center));
  return sketch.map(({ isRemoved }, index) => ({ isRemoved, points: lines[index].map(fitPoint) }));
}

/** A finding's route: what stays in the colour of `sport`, and what goes as a dashed line. */
export function RouteSketch({ sketch, sport, label }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const pieces = useMemo(() => (width > 0 ? fitSketch(sketch, width) : []), [sketch, width]);
  const markers = [
    ...pieces.flatMap(({ isRemoved, points }) =>
      isRemoved ? { icon: 'car', color: colors.outline, point: points[points.length >> 1] } : [],
    ),
    ...pieces
      .slice(1)
      .map(({ points }) => ({ icon: 'content-cut', color: colors.accent, point: points[0] })),
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.sketch}
    >
      <Svg width={width} height={HEIGHT}>
        {pieces.map(({ isRemoved, points }, index) => (
          <Path
            key={index}
            d={`M${points.join('L')}`}
            fill="none"
            stroke={isRemoved ? colors.textSecondary : colors.sports[sport]}
            strokeWidth={isRemoved ? 2.5 : 3}
            strokeDasharray={isRemoved ? '4 6' : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {markers.map(({ icon, color, point: [left, top] }, index) => (
        <View key={index} style={[styles.marker, { left, top, backgroundColor: color }]}>
          <Icon name={icon} size={13} color="onAccent" />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  sketch: { height: HEIGHT, borderRadius: radii.input, backgroundColor: colors.mapLand },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
