// A `range` is `{handles, hasLabelsAbove}`, with a handle for its start and one for its end:
// `{x, label, text, isActive, onMove(x), onStep(direction)}`.
import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStyles } from '../../theme/createStyles.js';
import { DarkThemeProvider } from '../../theme/ThemeProvider.jsx';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens.js';
import { Text } from '../content/Text.jsx';
import { getSliderAccessibilityProps } from '../controls/getSliderAccessibilityProps.js';
import { createHorizontalPan } from './ChartScrubber.jsx';
import { estimateLabelWidthPx } from './computeChartLayout.js';

const LABEL_HEIGHT_PX = 20;
const LABEL_PADDING_PX = 9;

/** The tint behind a chart's lines. */
export function RangeBand({ layout: { plot, xScale }, range }) {
  const styles = useStyles();
  const [left, right] = range.handles.map(({ x }) => xScale.toPx(x));
  return <View style={[styles.band, { left, width: right - left, height: plot.bottom }]} />;
}

function HandleLabel({ text, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.label, style]}>
      <Text variant="caption" weight="bold" isTabular numberOfLines={1} maxFontSizeMultiplier={1}>
        {text}
      </Text>
    </View>
  );
}

function Handle({ layout: { plot, xScale }, handle, left }) {
  const { x, label, text, isActive, onMove, onStep } = handle;
  const styles = useStyles();
  const xPx = xScale.toPx(x);
  const [dragStartPx, setDragStartPx] = useState(xPx);
  const gesture = Gesture.Race(
    createHorizontalPan()
      .onBegin(() => setDragStartPx(xPx))
      .onUpdate(event => onMove(xScale.toValue(dragStartPx + event.translationX))),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(() => onStep(0)),
  );
  // A step is finer than one of these, so the ends stay reachable.
  const percent = clamp(Math.round((100 * (x - xScale.min)) / (xScale.max - xScale.min)), 1, 99);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        {...getSliderAccessibilityProps({
          label,
          index: percent,
          lastIndex: 100,
          valueText: text,
          onChange: nextPercent => onStep(nextPercent - percent),
        })}
        style={[styles.target, { left, height: plot.bottom }]}
      >
        <View style={[styles.line, { left: xPx - left - 1 }]}>
          <View style={[styles.grip, isActive && styles.activeGrip]}>
            <View style={[styles.gripMark, isActive && styles.activeGripMark]} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

/** Those ends of `range` that the chart shows, each with its value. */
export function RangeHandles({ layout, range: { handles, hasLabelsAbove } }) {
  const { plot, xScale, width } = layout;
  const styles = useStyles();
  const positionsPx = handles.map(({ x }) => xScale.toPx(x));
  /** A box is centred on its handle, unless it would cover the other's or leave the chart. */
  function getBoxLeft(index, boxWidth, overhangPx) {
    const [minPx, maxPx] = [-overhangPx, width + overhangPx - boxWidth];
    const middlePx = clamp((positionsPx[0] + positionsPx[1]) / 2, minPx + boxWidth, maxPx);
    const limits = index === 0 ? [minPx, middlePx - boxWidth] : [middlePx, maxPx];
    return clamp(positionsPx[index] - boxWidth / 2, ...limits);
  }
  const labelWidth =
    Math.max(...handles.map(({ text }) => estimateLabelWidthPx(text))) + 2 * LABEL_PADDING_PX;
  const top = hasLabelsAbove ? -LABEL_HEIGHT_PX : plot.bottom + 2;
  const shownIndexes = [0, 1].filter(
    index => handles[index].x >= xScale.min && handles[index].x <= xScale.max,
  );
  const touchesLabel = ({ xPx, halfWidthPx }) =>
    shownIndexes.some(index => {
      const left = getBoxLeft(index, labelWidth, 0);
      return xPx + halfWidthPx > left && xPx - halfWidthPx < left + labelWidth;
    });
  const renderTickMask = ({ value, xPx, halfWidthPx }) => (
    <View
      key={value}
      style={[styles.tickMask, { top, left: xPx - halfWidthPx - 2, width: 2 * halfWidthPx + 4 }]}
    />
  );
  const renderHandle = index => (
    <View key={index} style={styles.layer}>
      <Handle
        layout={layout}
        handle={handles[index]}
        left={getBoxLeft(index, TOUCH_TARGET_SIZE, TOUCH_TARGET_SIZE)}
      />
      <DarkThemeProvider>
        <HandleLabel
          text={handles[index].text}
          style={{ top, left: getBoxLeft(index, labelWidth, 0), width: labelWidth }}
        />
      </DarkThemeProvider>
    </View>
  );
  // A tick is masked, not left out, so that a drag never redraws the plot.
  return (
    <>
      {!hasLabelsAbove && layout.xTicks.filter(touchesLabel).map(renderTickMask)}
      {shownIndexes.map(renderHandle)}
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  band: { position: 'absolute', top: 0, backgroundColor: colors.accentContainer },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  target: { position: 'absolute', top: 0, width: TOUCH_TARGET_SIZE, cursor: 'pointer' },
  line: {
    width: 2,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentText,
  },
  grip: {
    width: 16,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accentText,
    backgroundColor: colors.surface,
  },
  activeGrip: { backgroundColor: colors.accentText },
  gripMark: {
    width: 5,
    height: 10,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
    borderColor: colors.accentText,
  },
  activeGripMark: { borderColor: colors.surface },
  tickMask: {
    position: 'absolute',
    height: LABEL_HEIGHT_PX,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  label: {
    position: 'absolute',
    height: LABEL_HEIGHT_PX,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
    pointerEvents: 'none',
  },
}));
