import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.jsx';
import { TOUCH_TARGET_SIZE } from '../theme/tokens.js';

export function Slider({
  label,
  value,
  min = 0,
  max,
  step = 1,
  onChange,
  isDisabled,
  ...sliderProps
}) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      disabled={isDisabled}
      onValueChange={onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.surfaceVariant}
      thumbTintColor={colors.accent}
      style={styles.slider}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET_SIZE } });
