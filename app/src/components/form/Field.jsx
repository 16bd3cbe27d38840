import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import { Text } from '../content/Text.jsx';
import { useScrollOnError } from './errorScrolling.js';

/** A label above an input, with its error or else its hint below. */
export function Field({ label, isLabelHidden = false, hint, errorText, style, children }) {
  const viewRef = useScrollOnError(Boolean(errorText));
  return (
    <View ref={viewRef} style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {Boolean(errorText) && (
        <Text role="alert" variant="small" weight="semiBold" color="dangerText">
          {errorText}
        </Text>
      )}
      {!errorText && Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  label: { marginTop: spacing.xs, marginBottom: 2 },
});
