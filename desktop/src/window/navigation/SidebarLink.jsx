import { Badge } from '@lapwing/app/src/components/content/Badge.jsx';
import { Icon } from '@lapwing/app/src/components/content/Icon.jsx';
import { Text } from '@lapwing/app/src/components/content/Text.jsx';
import { useGuardedPress } from '@lapwing/app/src/components/controls/DoubleTapGuard.jsx';
import { useGetListSummaryQuery } from '@lapwing/app/src/data/list/listApi.js';
import { useFormatter } from '@lapwing/app/src/i18n/useFormatter.js';
import { createStyles } from '@lapwing/app/src/theme/createStyles.js';
import { Pressable, View } from 'react-native';
import { useWindowLayout } from '../useWindowLayout.js';

function MatchCount({ filter, color }) {
  const { formatNumber } = useFormatter();
  const count = useGetListSummaryQuery(filter).data?.totals.count;
  return (
    <Text variant="small" color={color} isTabular>
      {count > 0 && formatNumber(count)}
    </Text>
  );
}

/** With `countedFilter`, it shows how many activities match. `badge` is `{count, label}`. */
export function SidebarLink({ label, icon, isActive, countedFilter, badge, onPress }) {
  const styles = useStyles();
  const { hasSidebarLabels } = useWindowLayout();
  const handlePress = useGuardedPress(onPress);
  const secondaryColor = isActive ? 'onAccent' : 'textSecondary';
  return (
    <div title={label}>
      <Pressable
        role="link"
        aria-current={isActive ? 'page' : undefined}
        aria-label={badge ? `${label}, ${badge.label}` : label}
        onPress={handlePress}
        style={({ hovered, pressed }) => [
          styles.link,
          (hovered || pressed) && styles.hovered,
          isActive && styles.active,
        ]}
      >
        <Icon name={icon} size={20} color={secondaryColor} />
        {hasSidebarLabels ? (
          <>
            <Text weight="semiBold" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
            {countedFilter && <MatchCount filter={countedFilter} color={secondaryColor} />}
            {badge && <Badge tone="warning" icon="alert" label={badge.count} />}
          </>
        ) : (
          badge && <View style={styles.badgeDot} />
        )}
      </Pressable>
    </div>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  link: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  hovered: { backgroundColor: colors.surfaceVariant },
  active: { backgroundColor: colors.accent },
  label: { flex: 1, fontSize: 14 },
  badgeDot: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.warningText,
  },
}));
