import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import { Dot } from './Dot.jsx';
import { Text } from './Text.jsx';

/** A caption above a value and its unit. `variant` is the value's text variant. */
export function Metric({
  caption,
  value,
  unit,
  variant = 'title',
  dotColor,
  isTabular,
  ...viewProps
}) {
  return (
    <View accessible {...viewProps}>
      <View style={styles.caption}>
        {dotColor && <Dot color={dotColor} size={7} />}
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
          style={styles.captionText}
        >
          {caption}
        </Text>
      </View>
      <Text variant={variant} isTabular={isTabular}>
        {value}
        {Boolean(unit) && (
          <Text
            variant="caption"
            weight="semiBold"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
          >
            {` ${unit}`}
          </Text>
        )}
      </Text>
    </View>
  );
}

/** Metrics spread across the width, which wrap when they do not fit. */
export function MetricRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  captionText: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});
