import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObservableValue } from '../../data/useObservableValue.js';

const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS = 20;

/** The page position of the latest tap, until DOUBLE_TAP_TIMEOUT_MS has passed. */
const lastTap = createObservableValue(null);
let timeoutId;

/** Records a press `event`, and returns false if it is the second tap of a double tap. */
export function registerTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no position.
  if (!pageX && !pageY) return true;
  const tap = lastTap.getValue();
  if (tap && Math.hypot(pageX - tap.pageX, pageY - tap.pageY) < DOUBLE_TAP_RADIUS) return false;
  lastTap.setValue({ pageX, pageY });
  clearTimeout(timeoutId);
  timeoutId = setTimeout(() => lastTap.setValue(null), DOUBLE_TAP_TIMEOUT_MS);
  return true;
}

/**
 * The top layer of a window. It takes the second tap of a double tap, which would otherwise reach
 * whatever the first one put in that position, such as Cancel in place of Export.
 */
export function DoubleTapGuard() {
  const [layer, setLayer] = useState(null);
  const tap = useObservableValue(lastTap);
  const origin = tap && layer?.getBoundingClientRect?.();
  return (
    <View ref={setLayer} aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {origin && (
        <View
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
