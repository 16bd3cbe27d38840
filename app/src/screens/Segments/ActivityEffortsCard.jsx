import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useListActivityEffortsQuery } from '../../data/segments/segmentsApi.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { EffortTime } from './EffortTime.jsx';

const PAGE_SIZE = 20;

function EffortRow({ effort, sport, onPress }) {
  const { t } = useTranslation('segments');
  const { formatNumber, formatQuantity } = useFormatter();
  const { name, lengthM, rank, effortCount, bestElapsedS } = effort;
  const lengthText = formatQuantity('distance', lengthM, { sport });
  const rankText = t('activity.rank', {
    rank: formatNumber(rank),
    total: formatNumber(effortCount),
  });
  return (
    <ListRow
      title={name}
      caption={`${lengthText} · ${rankText}`}
      trailing={<EffortTime effort={effort} bestElapsedS={bestElapsedS} />}
      onPress={onPress}
    />
  );
}

/** The segment efforts of an activity that has a route. Empty for a user without Pro. */
export function ActivityEffortsCard({ activity: { id: activityId, sport } }) {
  const { t } = useTranslation('segments');
  const navigation = useNavigation();
  const { status, canEdit } = useEntitlement();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { currentData: efforts = [] } = useListActivityEffortsQuery(activityId, {
    skip: status === 'none',
  });
  if (efforts.length === 0 && !canEdit) return null;
  return (
    <>
      <SectionLabel title={t('title')} />
      <ListCard>
        {efforts.slice(0, limit).map(effort => (
          <EffortRow
            key={`${effort.segmentId} ${effort.startS}`}
            effort={effort}
            sport={sport}
            onPress={() => navigation.navigate('SegmentDetail', { segmentId: effort.segmentId })}
          />
        ))}
        {efforts.length > limit && (
          <ListRow
            icon="chevron-down"
            title={t('actions.showMore')}
            hasChevron={false}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
        {canEdit && (
          <ListRow
            icon="flag-plus-outline"
            iconColor="accentText"
            title={t('activity.create')}
            onPress={() => navigation.navigate('NewSegment', { activityId })}
          />
        )}
      </ListCard>
    </>
  );
}
