import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useEntitlement } from '../../../data/subscription/useEntitlement.js';
import { HistoryRows } from './HistoryRows.jsx';

const INITIAL_EVENT_COUNT = 6;
const EVENT_PAGE_SIZE = 30;

export function HistorySection({ item }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { canEdit } = useEntitlement();
  const [eventCount, setEventCount] = useState(INITIAL_EVENT_COUNT);
  const openEvent = event =>
    navigation.navigate('EquipmentEvent', { equipmentId: item.id, itemName: item.name, event });
  return (
    <>
      <SectionLabel title={t('history.title')} />
      <ListCard>
        <HistoryRows item={item} eventCount={eventCount} onEventPress={canEdit && openEvent} />
        {item.history.length > eventCount && (
          <ListRow
            icon="chevron-down"
            title={t('history.showEarlier')}
            hasChevron={false}
            onPress={() => setEventCount(eventCount + EVENT_PAGE_SIZE)}
          />
        )}
      </ListCard>
    </>
  );
}
