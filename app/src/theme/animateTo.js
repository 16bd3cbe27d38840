import { Animated, Easing, Platform } from 'react-native';

const DURATION_MS = 200;

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

/** Starts the standard transition of `animatedValue` and returns a function that stops it. */
export function animateTo(animatedValue, toValue) {
  const animation = Animated.timing(animatedValue, {
    toValue,
    duration: DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: HAS_NATIVE_DRIVER,
  });
  animation.start();
  return () => animation.stop();
}
