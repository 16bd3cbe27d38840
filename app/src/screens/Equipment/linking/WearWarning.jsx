import { listAlerts } from '@lapwing/shared/equipment/maintenance.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/status/Notice.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useWearText } from '../equipmentTexts.js';

const MAX_LISTED_ALERT_COUNT = 2;

/** What is worn or due among `selectedItems` and their parts. */
export function WearWarning({ selectedItems }) {
  const { t } = useTranslation('equipment');
  const { formatRemaining } = useWearText();
  const alerts = listAlerts(useEquipmentItems()).filter(({ item }) =>
    selectedItems.some(({ id }) => id === item.id || item.holderIds.includes(id)),
  );
  if (alerts.length === 0) return null;

  const sentences = alerts.slice(0, MAX_LISTED_ALERT_COUNT).map(alert =>
    t(`record.${alert.reminder ? 'service' : alert.status}`, {
      name: alert.item.name,
      reminderName: alert.reminder?.name,
      percent: alert.wear.percent,
      remaining: formatRemaining(alert),
    }),
  );
  const unlistedCount = alerts.length - sentences.length;
  if (unlistedCount > 0) sentences.push(t('record.more', { count: unlistedCount }));
  const isWornOut = alerts.some(({ reminder, status }) => !reminder && status === 'replace');
  return <Notice tone={isWornOut ? 'danger' : 'warning'} message={sentences.join(' ')} />;
}
