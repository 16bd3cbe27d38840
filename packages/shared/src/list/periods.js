import { toLocalDate } from '../calc/localTime.js';

const formatUtcDate = (year, month, day) => toLocalDate(Date.UTC(year, month - 1, day), 0);

// Each takes today's date and returns the first and last day as [year, month, day], with overflow.
const PRESET_RANGES = {
  last7Days: (year, month, day) => [[year, month, day - 6]],
  last30Days: (year, month, day) => [[year, month, day - 29]],
  thisMonth: (year, month) => [
    [year, month, 1],
    [year, month + 1, 0],
  ],
  thisYear: year => [
    [year, 1, 1],
    [year, 12, 31],
  ],
  lastYear: year => [
    [year - 1, 1, 1],
    [year - 1, 12, 31],
  ],
  last2Years: (year, month, day) => [
    [year - 2, month, (month === 2 ? Math.min(day, 28) : day) + 1],
  ],
};

export const PRESET_PERIODS = [...Object.keys(PRESET_RANGES), 'allTime'];

/** The inclusive `{fromDate, toDate}` of a filter's period; an open end is null. */
export function resolvePeriod({ period, fromDate, toDate }, today) {
  if (period === 'custom') return { fromDate, toDate };
  const range = PRESET_RANGES[period]?.(...today.split('-').map(Number)) ?? [];
  const [firstDate = null, lastDate = null] = range.map(parts => formatUtcDate(...parts));
  return { fromDate: firstDate, toDate: lastDate };
}

/** The page cursor just before `month` (YYYY-MM) in a list sorted by date in `direction`. */
export function getMonthCursor(month, direction) {
  const [year, monthNumber] = month.split('-').map(Number);
  const localTimeMs =
    direction === 'asc' ? Date.UTC(year, monthNumber - 1) : Date.UTC(year, monthNumber) - 1;
  return { sortValue: localTimeMs, localStartMs: localTimeMs };
}
