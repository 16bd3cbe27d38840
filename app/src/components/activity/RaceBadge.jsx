import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter.js';
import { Badge } from '../content/Badge.jsx';

/** Empty where `race`, the field of an activity, is null. */
export function RaceBadge({ race, style }) {
  const { t } = useTranslation('views');
  const { formatDuration } = useFormatter();
  if (!race) return null;
  const { officialTimeS } = race;
  const label = officialTimeS
    ? t('race.withTime', { time: formatDuration(officialTimeS) })
    : t('race.label');
  return <Badge tone="warning" icon="flag-checkered" label={label} style={style} />;
}
