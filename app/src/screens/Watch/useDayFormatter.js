import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter.js';

/** Returns a function that gives "Today", "4 Oct" or, in another year, "4 Oct 2025". */
export function useDayFormatter() {
  const { t } = useTranslation('watch');
  const { formatDate } = useFormatter();
  return time => {
    const isCurrent = style => formatDate(time, { style }) === formatDate(Date.now(), { style });
    if (isCurrent('date')) return t('today');
    const isThisYear = new Date(time).getUTCFullYear() === new Date().getUTCFullYear();
    return formatDate(time, { style: isThisYear ? 'dayMonth' : 'date' });
  };
}
