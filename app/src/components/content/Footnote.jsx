import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

export function Footnote({ message, icon, isCentered = false, style }) {
  return (
    <View style={[styles.row, isCentered && styles.centered, style]}>
      {icon && <Icon name={icon} size={15} color="textSecondary" />}
      <Text
        variant="caption"
        color="textSecondary"
        align={isCentered && !icon ? 'center' : 'left'}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  centered: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});
