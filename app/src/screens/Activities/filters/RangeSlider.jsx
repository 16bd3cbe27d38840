import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getSliderAccessibilityProps } from '../../../components/controls/getSliderAccessibilityProps.js';
import { createStyles } from '../../../theme/createStyles.js';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens.js';

const THUMB_SIZE = 24;
const DRAG_THRESHOLD = 4;

/**
 * Two thumbs over ascending `stops`. The position beyond either end is an open bound (null).
 * `onDrag` receives the range while a thumb moves, and null if the drag is cancelled.
 */
export function RangeSlider({ label, stops, range, rangeText, onDrag, onChange }) {
  const { t } = useTranslation('list');
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [draggedBound, setDraggedBound] = useState('min');
  const values = [null, ...stops, null];
  const lastIndex = values.length - 1;
  const stopSpacing = Math.max(1, width - TOUCH_TARGET_SIZE) / lastIndex;
  const findIndex = value => Math.max(1, stops.filter(stop => stop <= value).length);
  const indexes = {
    min: range.min === null ? 0 : findIndex(range.min),
    max: range.max === null ? lastIndex : findIndex(range.max),
  };

  function moveBound(bound, index) {
    if (bound === 'min') {
      const min = values[clamp(index, 0, lastIndex - 1)];
      return { ...range, min: min && Math.min(min, range.max ?? Infinity) };
    }
    const max = values[clamp(index, 1, lastIndex)];
    return { ...range, max: max && Math.max(max, range.min ?? 0) };
  }

  const getPosition = x => (x - TOUCH_TARGET_SIZE / 2) / stopSpacing;
  const getDraggedRange = x => moveBound(draggedBound, Math.round(getPosition(x)));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) =>
      setDraggedBound(getPosition(x) < (indexes.min + indexes.max) / 2 ? 'min' : 'max'),
    )
    .onUpdate(({ x }) => onDrag(getDraggedRange(x)))
    .onEnd(({ x }, isCompleted) => (isCompleted ? onChange(getDraggedRange(x)) : onDrag(null)));

  const fillStyle = {
    marginLeft: indexes.min * stopSpacing,
    width: (indexes.max - indexes.min) * stopSpacing,
  };
  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, fillStyle]} />
        </View>
        {Object.entries(indexes).map(([bound, index]) => (
          <View
            key={bound}
            {...getSliderAccessibilityProps({
              label: `${label}, ${t(`range.${bound}`)}`,
              index,
              lastIndex,
              valueText: rangeText,
              onChange: nextIndex => onChange(moveBound(bound, nextIndex)),
            })}
            style={[styles.thumbTarget, { left: index * stopSpacing }]}
          >
            <View style={styles.thumb} />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  slider: {
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginHorizontal: (THUMB_SIZE - TOUCH_TARGET_SIZE) / 2,
  },
  track: {
    marginHorizontal: TOUCH_TARGET_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: 4, backgroundColor: colors.accent },
  thumbTarget: { position: 'absolute', padding: (TOUCH_TARGET_SIZE - THUMB_SIZE) / 2 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.onAccent,
    ...shadows.control,
  },
}));
