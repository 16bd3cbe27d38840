import { clamp } from 'es-toolkit/math';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../../components/content/Text.jsx';
import { getSliderAccessibilityProps } from '../../../components/controls/getSliderAccessibilityProps.js';
import { useCountText } from '../../../i18n/useCountText.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens.js';

export const SCRUBBER_WIDTH = 34;

const LABEL_HEIGHT = 22;
const MAX_NAMED_MONTH_SPAN = 18;
const MAX_MONTH_SPACING = 48;

const getMonthNumber = ({ month }) => 12 * Number(month.slice(0, 4)) + Number(month.slice(5));

/** The indexes at which the label changes, thinned until the labels are `minGap` months apart. */
function listTickIndexes(labels, minGap) {
  const indexes = [0];
  labels.forEach((label, index) => {
    if (label !== labels[index - 1] && index - indexes[indexes.length - 1] >= minGap)
      indexes.push(index);
  });
  return indexes;
}

/** A rail of `months`, in the list's order. Dragging previews a month and releasing selects it. */
export const MonthScrubber = memo(function MonthScrubber({ months, currentMonth, onSelect }) {
  const { t } = useTranslation('list');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const getCountText = useCountText('list');
  const [height, setHeight] = useState(0);
  const [draggedIndex, setDraggedIndex] = useState(null);

  const lastIndex = months.length - 1;
  const clampIndex = index => clamp(index, 0, lastIndex);
  const monthSpacing = Math.min(MAX_MONTH_SPACING, Math.max(1, height - LABEL_HEIGHT) / lastIndex);
  const getIndexAt = y => clampIndex(Math.round((y - LABEL_HEIGHT / 2) / monthSpacing));
  const activeIndex = clampIndex(
    draggedIndex ?? months.findIndex(({ month }) => month === currentMonth),
  );
  const activeText = formatDate(months[activeIndex].month, { style: 'longMonthYear' });
  const monthSpan = Math.abs(getMonthNumber(months[0]) - getMonthNumber(months[lastIndex]));
  const labels = months.map(({ month }) =>
    monthSpan < MAX_NAMED_MONTH_SPAN
      ? formatDate(month, { style: 'month' })
      : `’${month.slice(2, 4)}`,
  );

  // Android's back gesture starts at this edge too, and cancels the touch.
  const selectMonth = ({ y }, isCompleted) => isCompleted && onSelect(months[getIndexAt(y)].month);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(4)
      .onUpdate(({ y }) => setDraggedIndex(getIndexAt(y)))
      .onEnd(selectMonth)
      .onFinalize(() => setDraggedIndex(null)),
    Gesture.Tap().runOnJS(true).onEnd(selectMonth),
  );

  const renderLabel = index => (
    <View
      key={index}
      style={[styles.label, index === activeIndex && styles.thumb, { top: index * monthSpacing }]}
    >
      <Text
        variant="caption"
        weight="semiBold"
        color={index === activeIndex ? 'onAccent' : 'textSecondary'}
        allowFontScaling={false}
        selectable={false}
        style={styles.labelText}
      >
        {labels[index]}
      </Text>
    </View>
  );
  const minGap = LABEL_HEIGHT / monthSpacing;
  const tickIndexes = listTickIndexes(labels, minGap).filter(
    index => Math.abs(index - activeIndex) >= minGap,
  );
  const activeCountText = getCountText('activityCount', months[activeIndex].count);
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getSliderAccessibilityProps({
          label: t('scrubber'),
          index: activeIndex,
          lastIndex,
          valueText: activeText,
          onChange: index => onSelect(months[index].month),
        })}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={styles.rail}
      >
        {[...tickIndexes, activeIndex].map(renderLabel)}
        {draggedIndex !== null && (
          <View
            style={[
              styles.preview,
              { top: Math.min(activeIndex * monthSpacing, height - 2 * LABEL_HEIGHT) },
            ]}
          >
            <Text weight="bold" color="onAccent" maxFontSizeMultiplier={1.2}>
              {activeText}
            </Text>
            <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.2}>
              {activeCountText}
            </Text>
          </View>
        )}
      </View>
    </GestureDetector>
  );
});

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  rail: { position: 'absolute', top: 36, right: 0, bottom: spacing.sm, width: TOUCH_TARGET_SIZE },
  label: {
    position: 'absolute',
    right: 3,
    width: SCRUBBER_WIDTH - 6,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  labelText: { fontSize: 11 },
  thumb: { backgroundColor: colors.accent },
  preview: {
    position: 'absolute',
    right: 64,
    width: 176,
    marginTop: -spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
    ...shadows.floating,
  },
}));
