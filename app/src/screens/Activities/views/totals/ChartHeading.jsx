import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/content/Text.jsx';
import { spacing, TOUCH_TARGET_SIZE } from '../../../../theme/tokens.js';

/** The sentence above a chart, with `children` at its right. */
export function ChartHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="subtitle" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
