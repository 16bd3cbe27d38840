import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';

/** Its children at the two ends of a line, or on two lines if they do not fit. */
export function SpreadRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, child => child && <View style={styles.item}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 2,
    columnGap: spacing.sm,
  },
  item: { maxWidth: '100%' },
});
