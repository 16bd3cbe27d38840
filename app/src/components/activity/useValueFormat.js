import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter.js';

/** The `format` argument of describeValue and describeMetric: `{sport, formatter, t}`. */
export function useValueFormat(sport) {
  const { t } = useTranslation('detail');
  const formatter = useFormatter();
  return useMemo(() => ({ sport, formatter, t }), [sport, formatter, t]);
}
