import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/useToday.js';
import { useFormatter } from '../../i18n/useFormatter.js';

/** Returns "`label` · 8.24 km · 39:09", leaving out a distance of 0. */
export function formatWorkout(
  label,
  { sport, distanceM, durationS },
  { formatQuantity, formatDuration },
) {
  const distance = distanceM > 0 && formatQuantity('distance', distanceM, { sport });
  return [label, distance, formatDuration(durationS)].filter(Boolean).join(' · ');
}

/** Returns a function that gives "Today", "4 Oct" or, in another year, "4 Oct 2025". */
export function useDayFormatter() {
  const { t } = useTranslation('watch');
  const { formatDate } = useFormatter();
  const today = useToday();
  return time => {
    if (formatDate(time) === formatDate(today)) return t('today');
    const isThisYear = new Date(time).getUTCFullYear() === new Date(today).getUTCFullYear();
    return formatDate(time, { style: isThisYear ? 'dayMonth' : 'date' });
  };
}
