// A `calendar` is the device's `{today, firstWeekday}`.
import { mapValues } from 'es-toolkit/object';
import { addDays, getWeekStart } from '../analysis/dateSeries.js';
import { addMonths } from '../calc/addMonths.js';
import { toLocalDate } from '../calc/localTime.js';
import { DAYS_PER_WEEK } from '../constants/time.js';

/** Any period in this range, and the one before it, has years of four digits. */
export const NAVIGABLE_RANGE = { fromDate: '1900-01-01', toDate: '2499-12-31' };

export const PERIOD_UNITS = ['week', 'month', 'year'];

/** Adds `count` of `unit`. A day that the resulting month lacks becomes its last day. */
export function shiftDate(date, unit, count) {
  if (unit === 'week') return addDays(date, count * DAYS_PER_WEEK);
  return toLocalDate(addMonths(Date.parse(date), unit === 'year' ? 12 * count : count), 0);
}

/** The inclusive `{fromDate, toDate}` of the week, month or year of `date`. */
export function getUnitRange(unit, date, firstWeekday) {
  const fromDate =
    unit === 'week'
      ? getWeekStart(date, firstWeekday)
      : `${date.slice(0, 5)}${unit === 'year' ? '01' : date.slice(5, 7)}-01`;
  return { fromDate, toDate: addDays(shiftDate(fromDate, unit, 1), -1) };
}

/** The date of a range, whose ends may be null, that is nearest to `date`. */
export function clampDate(date, { fromDate, toDate }) {
  if (fromDate && date < fromDate) return fromDate;
  return toDate && date > toDate ? toDate : date;
}

/** The dates of `range` that also lie in `limits`, whose ends may be null. It is reversed if none do. */
export const intersectRanges = (range, limits) => ({
  fromDate: clampDate(range.fromDate, { fromDate: limits.fromDate }),
  toDate: clampDate(range.toDate, { toDate: limits.toDate }),
});

const defineUnitPreset =
  (unit, offset) =>
  ({ today, firstWeekday }) =>
    getUnitRange(unit, shiftDate(today, unit, offset), firstWeekday);

const PRESET_RANGES = {
  thisWeek: defineUnitPreset('week', 0),
  lastWeek: defineUnitPreset('week', -1),
  last7Days: ({ today }) => ({ fromDate: addDays(today, -6) }),
  last30Days: ({ today }) => ({ fromDate: addDays(today, -29) }),
  thisMonth: defineUnitPreset('month', 0),
  thisYear: defineUnitPreset('year', 0),
  lastYear: defineUnitPreset('year', -1),
  last2Years: ({ today }) => ({ fromDate: addDays(shiftDate(today, 'year', -2), 1) }),
  allTime: () => ({}),
};

export const PRESET_PERIODS = Object.keys(PRESET_RANGES);

/** The inclusive `{fromDate, toDate}` of a filter's period; an open end is null. */
export const resolvePeriod = ({ period, fromDate, toDate }, calendar) =>
  period === 'custom'
    ? mapValues({ fromDate, toDate }, date => date && clampDate(date, NAVIGABLE_RANGE))
    : { fromDate: null, toDate: null, ...PRESET_RANGES[period](calendar) };

/** The page cursor just before `month` (YYYY-MM) in a list sorted by date in `direction`. */
export function getMonthCursor(month, direction) {
  const [year, monthNumber] = month.split('-').map(Number);
  const localTimeMs =
    direction === 'asc' ? Date.UTC(year, monthNumber - 1) : Date.UTC(year, monthNumber) - 1;
  return { sortValue: localTimeMs, localStartMs: localTimeMs };
}
