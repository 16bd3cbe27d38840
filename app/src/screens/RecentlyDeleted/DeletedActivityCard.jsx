import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listRowMetrics } from '../../components/activity/describeRow.js';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { Badge } from '../../components/content/Badge.jsx';
import { Card } from '../../components/content/Card.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { Button, ButtonRow } from '../../components/controls/Button.jsx';
import { useUndoableChange } from '../../components/overlay/useUndoToast.js';
import { joinValueAndUnit } from '../../i18n/numberFormat.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { spacing } from '../../theme/tokens.js';

const WARNING_DAY_COUNT = 3;

export function DeletedActivityCard({ row, onPurge, style }) {
  const { t } = useTranslation('sources', { keyPrefix: 'deleted' });
  const formatter = useFormatter();
  const { applyChange, isLoading } = useUndoableChange();
  const { id, title, sport, subSport, startTimeMs, utcOffsetS, remainingDayCount } = row;
  const captionLines = [
    formatter.formatDate(startTimeMs, { style: 'dateTime', utcOffsetS }),
    listRowMetrics(formatter, { ...row, avgHr: null })
      .map(joinValueAndUnit)
      .join(' · '),
    ...(row.isCopy ? [t('copy')] : []),
  ];
  const restoreActivity = () =>
    applyChange(t('restored', { title }), 'recentlyDeleted.restoreActivities', [id]);

  return (
    <Card style={[styles.card, style]}>
      <ListRow
        leading={<SportIcon hasTile sport={sport} subSport={subSport} />}
        title={title}
        caption={captionLines.join('\n')}
        trailing={
          <Badge
            tone={remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
            label={t('daysLeft', { count: remainingDayCount })}
          />
        }
      />
      <ButtonRow>
        <Button
          isCompact
          variant="danger"
          label={t('purge')}
          aria-label={t('purgeNamed', { title })}
          onPress={onPurge}
        />
        <Button
          isCompact
          variant="tonal"
          label={t('restore')}
          aria-label={t('restoreNamed', { title })}
          isLoading={isLoading}
          onPress={restoreActivity}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xxs, paddingTop: spacing.xs } });
