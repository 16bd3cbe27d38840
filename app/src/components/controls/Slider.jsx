import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

export function Slider({ label, value, max, onChange, isDisabled, ...sliderProps }) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      value={value}
      minimumValue={0}
      maximumValue={max}
      step={1}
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
