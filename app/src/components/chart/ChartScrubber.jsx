import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { registerPress } from '../controls/DoubleTapGuard.jsx';

const ACTIVATION_OFFSET_PX = 4;
// A drag that goes this far up or down first scrolls the screen instead.
const SCROLL_OFFSET_PX = 12;
const STEP_COUNT = 40;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const PRESSABLE_ACTIONS = [...ACCESSIBILITY_ACTIONS, { name: 'activate' }];
const PRESS_ACTION_NAMES = ['activate', 'Enter'];
const STEP_DIRECTIONS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

function createScrubGesture(xScale, onCursorChange, onPress) {
  const moveCursor = event => onCursorChange(xScale.toValue(event.x));
  function handleTap({ x, absoluteX: pageX, absoluteY: pageY, pointerType }) {
    // A browser reports Enter as a tap on the centre, in addition to the key event.
    if (pointerType === PointerType.KEY) return;
    if (!onPress) moveCursor({ x });
    else if (registerPress({ nativeEvent: { pageX, pageY } })) onPress(xScale.toValue(x));
  }
  return Gesture.Race(
    createHorizontalPan().onStart(moveCursor).onUpdate(moveCursor),
    Gesture.Tap().runOnJS(true).maxDistance(SCROLL_OFFSET_PX).onStart(handleTap),
  );
}

export const createHorizontalPan = () =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_OFFSET_PX, ACTIVATION_OFFSET_PX])
    .failOffsetY([-SCROLL_OFFSET_PX, SCROLL_OFFSET_PX]);

/** The nearest x of any series that is at least one step from `startX`, so a step crosses a gap. */
function findSteppedX({ series, xScale: { min, max } }, startX, direction) {
  const minOffset = (max - min) / STEP_COUNT;
  let offset = direction > 0 ? max - startX : startX - min;
  for (const { x } of series) {
    for (const value of x) {
      const valueOffset = (value - startX) * direction;
      if (valueOffset >= minOffset && valueOffset < offset) offset = valueOffset;
    }
  }
  return startX + offset * direction;
}

/** Covers a chart and moves its cursor by touch, arrow keys or a screen reader's swipes. */
export function ChartScrubber({
  label,
  series,
  xScale,
  cursorX,
  valueText,
  onCursorChange,
  onPress,
}) {
  const gesture = useMemo(
    () => createScrubGesture(xScale, onCursorChange, onPress),
    [xScale, onCursorChange, onPress],
  );
  const currentX = cursorX ?? xScale.min;
  const runAction = (actionName, event) => {
    if (PRESS_ACTION_NAMES.includes(actionName) && registerPress(event)) onPress?.(currentX);
    const direction = STEP_DIRECTIONS[actionName];
    if (direction) onCursorChange(findSteppedX({ series, xScale }, currentX, direction));
  };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * (currentX - xScale.min)) / (xScale.max - xScale.min))}
        aria-valuetext={valueText}
        accessibilityActions={onPress ? PRESSABLE_ACTIONS : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event => runAction(event.nativeEvent.actionName, event)}
        onKeyDown={event => runAction(event.nativeEvent.key, event)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
