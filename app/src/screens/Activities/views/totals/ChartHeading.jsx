import { StyleSheet } from 'react-native';
import { Text } from '../../../../components/content/Text.jsx';
import { SpreadRow } from '../../../../components/layout/SpreadRow.jsx';
import { spacing, TOUCH_TARGET_SIZE } from '../../../../theme/tokens.js';

/** The sentence above a chart, with `children` at its right. */
export function ChartHeading({ title, children }) {
  return (
    <SpreadRow style={styles.heading}>
      <Text role="heading" aria-level={2} variant="subtitle" style={styles.title}>
        {title}
      </Text>
      {children}
    </SpreadRow>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET_SIZE, alignContent: 'center' },
  title: { paddingVertical: spacing.sm },
});
