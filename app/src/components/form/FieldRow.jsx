import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_COLUMN_WIDTH = 120;

/** Fields side by side in equal columns, which stack when the text is large. */
export function FieldRow({ children }) {
  const columnStyle = [
    styles.column,
    { flexBasis: MIN_COLUMN_WIDTH * useWindowDimensions().fontScale },
  ];
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  column: { flexGrow: 1, flexShrink: 1 },
});
