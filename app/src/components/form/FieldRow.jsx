import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fields side by side in equal columns. */
export function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  column: { flexGrow: 1, flexBasis: 120 },
});
