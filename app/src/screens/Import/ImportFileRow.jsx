import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { createStyles } from '../../theme/createStyles.js';
import { ITEM_KINDS } from './importedItems.js';
import { STATUS_TONES } from './importStatuses.js';
import { useLineTexts } from './useLineTexts.js';

const STATUS_ICONS = { skipped: 'content-duplicate', failed: 'file-alert-outline' };

/** One result line. Rows are virtualized, so each draws its own part of the card around them. */
export const ImportFileRow = memo(function ImportFileRow({ file, isFirst, isLast }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { title, caption } = useLineTexts(file);
  const { status, isMerged, activities } = file;
  const [activity] = activities;
  const routeName = isMerged ? 'Sources' : 'ActivityDetail';
  const item = file.items?.[0];
  const itemProps = item && {
    leading: status === 'imported' && <IconTile icon={ITEM_KINDS[item.kind].icon} />,
    onPress: () => navigate(...ITEM_KINDS[item.kind].getScreen(file.items)),
  };
  return (
    <View style={[styles.cardPart, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      <ListRow
        title={title}
        caption={caption}
        icon={STATUS_ICONS[status]}
        iconColor={`${STATUS_TONES[status]}Text`}
        leading={
          status === 'imported' &&
          activity && <SportIcon sport={activity.sport} subSport={activity.subSport} />
        }
        onPress={activity && (() => navigate(routeName, { activityId: activity.id }))}
        {...itemProps}
        style={!isFirst && styles.divider}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cardPart: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
