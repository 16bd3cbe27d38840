import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/content/Badge.jsx';
import { Text } from '../../components/content/Text.jsx';
import { ProgressBar } from '../../components/progress/ProgressBar.jsx';
import { useAttentionEntries } from '../../data/equipment/equipmentApi.js';
import { useWearText } from './equipmentTexts.js';

export const STATUS_TONES = { fine: 'success', warning: 'warning', replace: 'danger' };
export const STATUS_ICONS = { warning: 'alert', replace: 'flag' };

export const getStatusColor = ({ status }, fineColor) =>
  status === 'fine' ? fineColor : `${STATUS_TONES[status]}Text`;

export const isServiceDue = ({ reminders }) => reminders.some(({ status }) => status === 'replace');

/** What a part needs now, or else what it has left. */
export function PartStatusText({ part }) {
  const { t } = useTranslation('equipment');
  const { formatRemaining, formatUsage } = useWearText();
  if (part.status === 'replace' || isServiceDue(part)) {
    return (
      <Text variant="caption" weight="bold" color="dangerText">
        {t(part.status === 'replace' ? 'status.replace' : 'serviceStatus.replace')}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="textSecondary">
      {part.wear ? formatRemaining(part) : formatUsage(part)}
    </Text>
  );
}

/** `task` is an item or a maintenance task. Empty without a limit. */
export function WearBadge({ task: { status, wear, reminder } }) {
  const { t } = useTranslation('equipment');
  if (!wear) return null;
  return (
    <Badge
      tone={STATUS_TONES[status]}
      icon={STATUS_ICONS[status]}
      label={t(`${reminder ? 'serviceStatus' : 'status'}.${status}`, { percent: wear.percent })}
    />
  );
}

export function WearBar({ task: { status, wear }, height }) {
  if (!wear) return null;
  return <ProgressBar fraction={wear.fraction} color={STATUS_TONES[status]} height={height} />;
}

export function useEquipmentBadge() {
  const { t } = useTranslation('equipment');
  const count = useAttentionEntries().length;
  return count > 0 ? { count, label: t('notices.summary.title', { count }) } : null;
}
