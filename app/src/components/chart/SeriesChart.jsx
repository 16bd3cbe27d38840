import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarCursor, ChartCursor } from './ChartCursor.jsx';
import { ChartPlot } from './ChartPlot.jsx';
import { RangeBand, RangeHandles } from './ChartRange.jsx';
import { ChartScrubber } from './ChartScrubber.jsx';
import { ChartTooltip } from './ChartTooltip.jsx';
import { computeChartLayout } from './computeChartLayout.js';

const PLOT_TOP_PX = 8;
// Leaves room for the label above a limit line at the top of the plot.
const LIMIT_PLOT_TOP_PX = 16;
export const TOOLTIP_HEIGHT_PX = 24;
const DEFAULT_X_AXIS = {};
const DEFAULT_Y_AXES = [{ side: 'left' }];
const NO_LIMIT_LINES = [];

/** Slides the tooltip across the chart's width as the cursor crosses it. It wraps over the plot. */
function TooltipRow({ items, ratio }) {
  return (
    <View aria-hidden style={styles.tooltipRow}>
      <View style={{ flexGrow: ratio }} />
      <ChartTooltip items={items} />
      <View style={{ flexGrow: 1 - ratio }} />
    </View>
  );
}

/**
 * A line or bar chart. It is redrawn whenever `series`, an axis, `limitLines` or `shadedRange`
 * changes identity, so these should be memoized.
 *
 * - `series`: `[{key, color, x, y, axisIndex?, breakIndexes?, isFilled?, isDashed?, lineWidth?}]`.
 *   `x` ascends. A line ends at a null `y` and before each of `breakIndexes`. With `barInterval`,
 *   the step of `x`, a series is drawn as bars, which start at the values of `baseY` or at 0.
 *   `barRadiusPx` rounds their corners. A `pointLabel` is written below the first point. With
 *   `hasCursor: false`, the cursor puts no dot on a line and no band behind a bar.
 * - `xAxis`: `{domain?, ticks?, kind?, origin?, formatTick?(value, {isLast})}`. Without `ticks`,
 *   they are at round offsets from `origin`; see listTicks for `kind`.
 * - `yAxes`: the same, plus `{side?, isInverted?, includesZero?, minSpan?, heightRatio?}`. An axis
 *   without a `side` has no labels. Axes with `isStacked` share the height, the first on top.
 * - `range`: a selection with handles; see ChartRange.
 * - `limitLines`: `[{y, color, label, axisIndex?}]`.
 * - `shadedRange`: `{startX, endX, label}`. The label is left out where it does not fit.
 * - `onCursorChange(x)` makes the chart scrubbable. The cursor is drawn at `cursorX`; `cursorIndex`
 *   selects its point where several share one x.
 * - `onPress(x)` then takes the taps, which otherwise move the cursor.
 * - `tooltip`: the items of a ChartTooltip above the cursor. An empty array keeps its space.
 * - `valueText`: what a screen reader says at the cursor, by default the tooltip's text.
 */
export function SeriesChart({
  label,
  series,
  xAxis = DEFAULT_X_AXIS,
  yAxes = DEFAULT_Y_AXES,
  limitLines = NO_LIMIT_LINES,
  shadedRange,
  range,
  height = 160,
  cursorX = null,
  cursorIndex,
  onCursorChange,
  onPress,
  tooltip,
  valueText = tooltip?.map(item => item.text).join(', '),
}) {
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () =>
      width > 0
        ? computeChartLayout({
            series,
            xAxis,
            yAxes,
            limitLines,
            width,
            height,
            top: limitLines.length > 0 ? LIMIT_PLOT_TOP_PX : PLOT_TOP_PX,
          })
        : null,
    [series, xAxis, yAxes, limitLines, width, height],
  );
  const hasCursor = layout !== null && cursorX !== null;
  const barInterval = series[0]?.barInterval;
  const imageProps = !onCursorChange &&
    !range && { accessible: true, role: 'img', 'aria-label': label };

  return (
    <View
      {...imageProps}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[{ height }, (tooltip || range?.hasLabelsAbove) && styles.belowTooltip]}
    >
      {layout && range && <RangeBand layout={layout} range={range} />}
      {hasCursor && barInterval && series[0].hasCursor !== false && (
        <BarCursor layout={layout} barInterval={barInterval} cursorX={cursorX} />
      )}
      <View style={StyleSheet.absoluteFill}>
        {layout && (
          <ChartPlot
            layout={layout}
            series={series}
            limitLines={limitLines}
            shadedRange={shadedRange}
          />
        )}
      </View>
      {hasCursor && !barInterval && (
        <ChartCursor layout={layout} series={series} cursorX={cursorX} cursorIndex={cursorIndex} />
      )}
      {hasCursor && tooltip?.length > 0 && (
        <TooltipRow items={tooltip} ratio={layout.xScale.toPx(cursorX) / width} />
      )}
      {layout && onCursorChange && (
        <ChartScrubber
          label={label}
          series={series}
          xScale={layout.xScale}
          cursorX={cursorX}
          valueText={valueText}
          onCursorChange={onCursorChange}
          onPress={onPress}
        />
      )}
      {layout && range && <RangeHandles layout={layout} range={range} />}
    </View>
  );
}

const styles = StyleSheet.create({
  belowTooltip: { marginTop: TOOLTIP_HEIGHT_PX },
  tooltipRow: {
    position: 'absolute',
    top: -TOOLTIP_HEIGHT_PX,
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
});
