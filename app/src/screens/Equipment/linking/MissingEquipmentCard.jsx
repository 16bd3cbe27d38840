import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SportIcon } from '../../../components/activity/SportIcon.jsx';
import { Card } from '../../../components/content/Card.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { ListGroup, ListRow } from '../../../components/content/ListRow.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Button, ButtonRow } from '../../../components/controls/Button.jsx';
import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { useServiceCall } from '../../../data/api.js';
import { useListMissingEquipmentQuery } from '../../../data/equipment/equipmentApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { AssignEquipmentSheet } from './AssignEquipmentSheet.jsx';

const LISTED_ACTIVITY_COUNT = 5;

function SportCard({ sport, activities }) {
  const { t } = useTranslation('equipment');
  const { formatDate, formatQuantity } = useFormatter();
  const callService = useServiceCall();
  const [activityIds, setActivityIds] = useState([]);
  const unlistedCount = activities.length - LISTED_ACTIVITY_COUNT;
  const countText = t('activityCount', { count: activities.length, context: sport });
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="subtitle">
        {t('missing.title', { countText })}
      </Text>
      <ListGroup>
        {activities.slice(0, LISTED_ACTIVITY_COUNT).map(({ id, title, localDate, distanceM }) => (
          <ListRow
            key={id}
            leading={<SportIcon hasTile sport={sport} />}
            title={title}
            caption={formatDate(localDate)}
            value={distanceM > 0 ? formatQuantity('distance', distanceM, { sport }) : null}
            onPress={() => setActivityIds([id])}
          />
        ))}
      </ListGroup>
      {unlistedCount > 0 && <Footnote message={t('missing.earlier', { count: unlistedCount })} />}
      <ButtonRow>
        <Button
          isCompact
          variant="tonal"
          label={t('actions.dismiss')}
          onPress={() =>
            callService('equipment.dismissMissingEquipment', sport).catch(showErrorToast)
          }
        />
        <Button
          isCompact
          label={t('missing.choose', { count: activities.length })}
          onPress={() => setActivityIds(activities.map(({ id }) => id))}
        />
      </ButtonRow>
      <AssignEquipmentSheet
        isVisible={activityIds.length > 0}
        activityIds={activityIds}
        sport={sport}
        canRemove={false}
        onClose={() => setActivityIds([])}
      />
    </Card>
  );
}

/** For each sport that has equipment, the activities that lack it. */
export function MissingEquipmentCard() {
  const { data: allActivities = [] } = useListMissingEquipmentQuery();
  return SPORTS.map(sport => {
    const activities = allActivities.filter(activity => activity.sport === sport);
    return activities.length > 0 && <SportCard key={sport} sport={sport} activities={activities} />;
  });
}
