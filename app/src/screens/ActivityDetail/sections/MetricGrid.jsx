import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { spacing } from '../../../theme/tokens.js';

/** Three columns, or two where three would be too narrow. */
export function MetricGrid({ children }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, isNarrow && styles.halfCell]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  cell: { width: '33.3%', paddingRight: spacing.xxs },
  halfCell: { width: '50%' },
});
