import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import { IconTile } from '../content/IconTile.jsx';
import { Text } from '../content/Text.jsx';

/** Says why a view has no content. `children` are the buttons that say what to do next. */
export function EmptyState({ icon, iconColor, illustration, title, message, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <View style={styles.illustration}>
        {illustration}
        {icon && <IconTile icon={icon} color={iconColor} size={64} />}
      </View>
      <Text role="heading" aria-level={2} variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  illustration: { marginBottom: spacing.sm },
  title: { alignSelf: 'stretch' },
  message: { width: '100%', maxWidth: 350, paddingHorizontal: spacing.lg },
  actions: { width: '100%', maxWidth: 400, gap: spacing.md, marginTop: spacing.xl },
});
