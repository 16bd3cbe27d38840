import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { findNearestIndex } from './seriesGeometry.js';

const DOT_SIZE_PX = 12;
const MIN_BAND_WIDTH_PX = 6;

/** A vertical line at `cursorX`, with a dot on each series that has a value there. */
export function ChartCursor({ layout: { plot, xScale, yAxes }, series, cursorX, cursorIndex }) {
  const styles = useStyles();

  function renderDot({ key, color, x, y, axisIndex = 0, hasCursor = true }) {
    const index = cursorIndex ?? findNearestIndex(x, cursorX);
    const hasValue = cursorX >= x[0] && cursorX <= x[x.length - 1] && Number.isFinite(y[index]);
    if (!hasCursor || !hasValue) return null;
    const transform = [
      { translateX: xScale.toPx(x[index]) },
      { translateY: yAxes[axisIndex].scale.toPx(y[index]) },
    ];
    return <View key={key} style={[styles.dot, { backgroundColor: color, transform }]} />;
  }

  const lineTransform = [{ translateX: xScale.toPx(cursorX) }];
  return (
    <>
      <View style={[styles.line, { height: plot.bottom, transform: lineTransform }]} />
      {series.map(renderDot)}
    </>
  );
}

/** A band behind the bar at `cursorX`. */
export function BarCursor({ layout: { plot, xScale }, barInterval, cursorX }) {
  const styles = useStyles();
  const width = Math.max(MIN_BAND_WIDTH_PX, barInterval / xScale.unitsPerPx);
  const left = xScale.toPx(cursorX) - width / 2;
  return <View style={[styles.band, { left, width, height: plot.bottom }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  band: { position: 'absolute', top: 0, borderRadius: 6, backgroundColor: colors.accentContainer },
  line: { position: 'absolute', top: 0, left: -0.5, width: 1, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE_PX / 2,
    left: -DOT_SIZE_PX / 2,
    width: DOT_SIZE_PX,
    height: DOT_SIZE_PX,
    borderRadius: DOT_SIZE_PX / 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
