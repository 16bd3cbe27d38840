import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens.js';
import { useGuardedPress } from './DoubleTapGuard.jsx';

const TOGGLE_ROLES = ['checkbox', 'switch'];

/**
 * The base of every control: a full-size touch target that shows when it is pressed. A double tap
 * counts as one press unless `isRepeatable`, which suits a stepper. An `onPress` that writes returns
 * its promise, and the control ignores presses until that settles.
 */
export function Touchable({
  role = 'button',
  isDisabled = false,
  isRepeatable = TOGGLE_ROLES.includes(role),
  onPress,
  onAccessibilityAction,
  style,
  ...pressableProps
}) {
  const handlePress = useGuardedPress(onPress, { isRepeatable });
  const handleAccessibilityAction = useGuardedPress(onAccessibilityAction, { isRepeatable });
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={onPress && handlePress}
      onAccessibilityAction={onAccessibilityAction && handleAccessibilityAction}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
