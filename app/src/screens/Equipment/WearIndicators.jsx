import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/content/Badge.jsx';
import { ProgressBar } from '../../components/progress/ProgressBar.jsx';

export const STATUS_TONES = { fine: 'success', warning: 'warning', replace: 'danger' };
export const STATUS_ICONS = { warning: 'alert', replace: 'flag' };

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
