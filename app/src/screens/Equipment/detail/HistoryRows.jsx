import { getPrimaryMeasure, MEASURE_FIELDS } from '@lapwing/shared/equipment/wear.js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useWearText } from '../useWearText.js';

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
