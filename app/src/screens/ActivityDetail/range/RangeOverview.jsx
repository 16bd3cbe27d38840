import { centerRange } from '@lapwing/shared/chart/rangeSelection.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { buildChartModel } from '../../../components/activity/buildChartModel.js';
import { createHorizontalPan } from '../../../components/chart/ChartScrubber.jsx';
import { LABEL_GAP_PX, X_AXIS_HEIGHT_PX } from '../../../components/chart/computeChartLayout.js';
import { SeriesChart } from '../../../components/chart/SeriesChart.jsx';
import { getSliderAccessibilityProps } from '../../../components/controls/getSliderAccessibilityProps.js';
import { applyOpacity } from '../../../theme/colors.js';
import { createStyles } from '../../../theme/createStyles.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens.js';
import { createTimeAxis } from './RangeChart.jsx';

const STEP_COUNT = 40;
const MIN_WINDOW_WIDTH_PX = 10;

/** The whole of a zoomed `track`, with a window on the part that is shown. Dragging moves that. */
export function RangeOverview({ track }) {
  const { zoomRange, moveZoomRange, activity, format } = track;
  const { axisEndS } = activity;
  const styles = useStyles();
  const { outline: color } = useTheme().colors;
  const [width, setWidth] = useState(0);
  const { axis, ...chartProps } = useMemo(() => {
    const { x, series, yAxes } = buildChartModel({ ...track, shownIndexes: null });
    const timeAxis = createTimeAxis(track, x);
    return {
      axis: timeAxis,
      series: series.map(line => ({ ...line, key: 'overview', color, isFilled: false })),
      xAxis: { domain: [0, timeAxis.toX(axisEndS)], ticks: [] },
      yAxes: yAxes.map(yAxis => ({ ...yAxis, side: null })),
    };
  }, [track, axisEndS, color]);

  const unitsPerPx = chartProps.xAxis.domain[1] / Math.max(1, width - 2 * LABEL_GAP_PX);
  const [left, right] = [zoomRange.startS, zoomRange.endS].map(
    timeS => LABEL_GAP_PX + axis.toX(timeS) / unitsPerPx,
  );
  const moveWindow = timeS => moveZoomRange(centerRange(zoomRange, timeS, axisEndS));
  const gesture = createHorizontalPan().onUpdate(({ x }) =>
    moveWindow(axis.toTimeS((x - LABEL_GAP_PX) * unitsPerPx)),
  );
  const stepS = axisEndS / STEP_COUNT;
  const middleS = (zoomRange.startS + zoomRange.endS) / 2;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        {...getSliderAccessibilityProps({
          label: format.t('repair:range.overview'),
          index: Math.round(middleS / stepS),
          lastIndex: STEP_COUNT,
          valueText: format.formatter.formatDuration(middleS),
          onChange: index => moveWindow(index * stepS),
        })}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.overview}
      >
        <View aria-hidden style={styles.chart}>
          <SeriesChart
            {...chartProps}
            height={TOUCH_TARGET_SIZE + X_AXIS_HEIGHT_PX - LABEL_GAP_PX}
          />
        </View>
        <View
          style={[styles.window, { left, width: Math.max(MIN_WINDOW_WIDTH_PX, right - left) }]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  overview: {
    height: TOUCH_TARGET_SIZE,
    marginTop: spacing.xxs,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
  chart: { pointerEvents: 'none' },
  window: {
    position: 'absolute',
    height: '100%',
    borderRadius: spacing.sm,
    borderWidth: 2,
    borderColor: colors.accentText,
    backgroundColor: applyOpacity(colors.accent, 0.1),
    pointerEvents: 'none',
  },
}));
