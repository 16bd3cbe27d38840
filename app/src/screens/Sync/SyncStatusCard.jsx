import { View } from 'react-native';
import { Icon } from '../../components/content/Icon.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Touchable } from '../../components/controls/Touchable.jsx';
import { createStyles } from '../../theme/createStyles.js';
import { useSyncStatus } from './useSyncStatus.js';

/** The status at the foot of the desktop's sidebar. */
export function SyncStatusCard({ onPress }) {
  const styles = useStyles();
  const { summary } = useSyncStatus();
  if (!summary) return null;
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Icon name={summary.icon} color={summary.color} size={22} />
      <View style={styles.texts}>
        <Text variant="small" weight="bold">
          {summary.title}
        </Text>
        {Boolean(summary.caption) && (
          <Text variant="caption" color="textSecondary">
            {summary.caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1 },
}));
