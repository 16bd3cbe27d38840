import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter.js';

/** Returns `getCaption(route)`, such as "9.08 km · 86 m ascent" or "5.00 km · 23 times". */
export function useRouteCaption() {
  const { t } = useTranslation('routes');
  const { formatQuantity } = useFormatter();
  return ({ distanceM, ascentM, attemptCount }) =>
    compact([
      formatQuantity('distance', distanceM),
      ascentM && t('ascent', { ascent: formatQuantity('elevation', ascentM) }),
      attemptCount && t('timesCount', { count: attemptCount }),
    ]).join(' · ');
}
