import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { getErrorText } from '../../i18n/getErrorText.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { createStyles } from '../../theme/createStyles.js';
import { isPartial, STATUS_TONES } from './importStatuses.js';

const MAX_LISTED_ACTIVITY_COUNT = 3;
const STATUS_ICONS = { skipped: 'content-duplicate', failed: 'file-alert-outline' };

const preventWrapping = text => text.replaceAll(' ', '\u00a0');

function useCaption({ status, reason, details, isCompleted, activities }) {
  const { t } = useTranslation('import');
  const { formatDate, formatQuantity, formatShortDuration } = useFormatter();
  if (status === 'failed') return getErrorText({ code: reason, details });

  const describeActivity = ({ title, sport, localDate, distanceM, durationS }) =>
    t(status === 'skipped' ? `matches.${reason}` : 'file.activity', {
      title,
      date: preventWrapping(formatDate(localDate)),
      size: preventWrapping(
        distanceM > 0
          ? formatQuantity('distance', distanceM, { sport })
          : formatShortDuration(durationS),
      ),
    });
  const lines =
    activities.length > MAX_LISTED_ACTIVITY_COUNT
      ? [t(`file.${status}Activities`, { count: activities.length })]
      : activities.map(describeActivity);
  if (isPartial({ reason })) lines.push(t(`file.${reason}`));
  if (isCompleted) lines.push(t('file.completed'));
  return lines.join('\n');
}

/** One result line. Rows are virtualized, so each draws its own part of the card around them. */
export const ImportFileRow = memo(function ImportFileRow({ file, isFirst, isLast }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const caption = useCaption(file);
  const { name, status, reason, activities } = file;
  const activity = reason === 'deleted' ? undefined : activities[0];
  return (
    <View style={[styles.cardPart, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      <ListRow
        title={name}
        caption={caption}
        icon={STATUS_ICONS[status]}
        iconColor={`${STATUS_TONES[status]}Text`}
        leading={status === 'imported' && <SportIcon sport={activity.sport} />}
        onPress={activity && (() => navigate('ActivityDetail', { activityId: activity.id }))}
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
