import { getPrimaryMeasure, MEASURE_FIELDS } from '@lapwing/shared/equipment/wear.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useWearText } from '../equipmentTexts.js';

const INITIAL_EVENT_COUNT = 6;
const EVENT_PAGE_SIZE = 30;
export const EVENT_ICONS = {
  started: 'calendar-start-outline',
  mounted: 'wrench-outline',
  shelved: 'package-variant-closed',
  partMounted: 'wrench-outline',
  partRemoved: 'swap-horizontal',
  serviced: 'check-circle-outline',
  warning: 'alert-outline',
  replace: 'flag-outline',
  retired: 'archive-outline',
};

const isCorrectable = ({ kind, moveId, serviceEntryId }) =>
  kind === 'retired' || Boolean(moveId ?? serviceEntryId);

/** The latest `eventCount` events of `item`. Those that the user entered call `onEventPress`. */
export function HistoryRows({ item, eventCount, onEventPress }) {
  const { t } = useTranslation('equipment');
  const { formatDate } = useFormatter();
  const { formatAmount } = useWearText();
  const measure = getPrimaryMeasure(item);
  return item.history
    .slice(0, eventCount)
    .map((event, index) => (
      <ListRow
        key={index}
        icon={EVENT_ICONS[event.kind]}
        title={t(`history.${event.kind}`, { name: event.name })}
        caption={formatDate(event.timeMs)}
        value={formatAmount(measure, event[MEASURE_FIELDS[measure].used], { isWhole: true })}
        onPress={onEventPress && isCorrectable(event) ? () => onEventPress(event) : undefined}
      />
    ));
}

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
