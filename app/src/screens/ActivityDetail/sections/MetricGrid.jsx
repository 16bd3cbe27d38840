import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens.js';

/** Three columns, or two where three would be too narrow. */
export function MetricGrid({ children }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  cell: { width: '33.3%', minWidth: 96, paddingRight: spacing.xxs },
});
