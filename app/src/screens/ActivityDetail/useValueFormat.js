import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter.js';

/** What describeValue and describeMetric need to put a sport's values into the user's terms. */
export function useValueFormat(sport) {
  const { t } = useTranslation('detail');
  const formatter = useFormatter();
  return useMemo(() => ({ sport, formatter, t }), [sport, formatter, t]);
}
