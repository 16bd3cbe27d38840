import { Text } from '@lapwing/app/src/components/content/Text.jsx';
import { createStyles } from '@lapwing/app/src/theme/createStyles.js';
import { View } from 'react-native';

export const ACTION_WIDTH = 176;

/** One way of importing from a service: what it is, its `links`, and its `action` beside them. */
export function CardSection({ title, message, links, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text weight="semiBold">{title}</Text>
          <Text variant="small" color="textSecondary">
            {message}
          </Text>
          <View style={styles.links}>{links}</View>
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  section: {
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl, rowGap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 2 },
  // The links' touch targets extend into the space around them.
  links: { flexDirection: 'row', gap: spacing.xl, marginTop: -spacing.sm, marginBottom: -10 },
  action: { width: ACTION_WIDTH, gap: spacing.xxs },
}));
