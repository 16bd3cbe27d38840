import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObservableValue } from '../../data/useObservableValue.js';
import { useExclusiveRunner } from './useExclusiveRunner.js';

const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS = 20;

/** The latest press while DoubleTapGuard covers its position, otherwise null. */
const coveredPress = createObservableValue(null);
let lastPress = null;
let timeoutId;

/**
 * A press by keyboard or screen reader has the position 0, 0. The time is the input's own, since a
 * busy JavaScript thread can handle the second tap long after the first.
 */
function readPress({ nativeEvent = {}, timeStamp } = {}) {
  const { pageX = 0, pageY = 0, timestamp = timeStamp } = nativeEvent;
  return { pageX, pageY, timeMs: timestamp };
}

function isDoublePress(first, second) {
  const isSameControl = first.controlId && first.controlId === second.controlId;
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return (
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_TIMEOUT_MS &&
    (isSameControl || distance < DOUBLE_TAP_RADIUS) &&
    !(first.isRepeatable && second.isRepeatable)
  );
}

function coverPress(press) {
  coveredPress.setValue(press);
  clearTimeout(timeoutId);
  timeoutId = setTimeout(() => coveredPress.setValue(null), DOUBLE_TAP_TIMEOUT_MS);
}

/** Records a press `event`, and returns false if it is the second half of a double tap. */
export function registerPress(event, { controlId, isRepeatable = false } = {}) {
  const press = { ...readPress(event), controlId, isRepeatable };
  if (lastPress && isDoublePress(lastPress, press)) return false;
  lastPress = press;
  if (!isRepeatable && (press.pageX || press.pageY)) coverPress(press);
  return true;
}

/**
 * Returns the handler for a Pressable. It calls `onPress` once for a double tap, and not while the
 * promise of the previous call is pending. With `isRepeatable`, each tap on the control counts.
 */
export function useGuardedPress(onPress, { isRepeatable = false } = {}) {
  const controlId = useId();
  const runExclusively = useExclusiveRunner();
  return event => {
    if (!registerPress(event, { controlId, isRepeatable })) return undefined;
    return isRepeatable ? onPress(event) : runExclusively(() => onPress(event));
  };
}

/**
 * The top layer of a window. It takes the second tap of a double tap, which would otherwise reach
 * whatever the first one put in that position, such as Cancel in place of Export.
 */
export function DoubleTapGuard() {
  const [layer, setLayer] = useState(null);
  const tap = useObservableValue(coveredPress);
  const origin = tap && layer?.getBoundingClientRect?.();
  return (
    <View ref={setLayer} aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {origin && (
        <View
          testID="double-tap-guard"
          collapsable={false}
          style={[styles.target, { left: tap.pageX - origin.x, top: tap.pageY - origin.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  target: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
    cursor: 'pointer',
    userSelect: 'none',
  },
});
