import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { getWeekEnd, getWeekStart, toDate, toDay } from '../analysis/dateSeries.js';
import { groupBy } from '../collections.js';
import { DAYS_PER_WEEK } from '../constants/time.js';
import { clampDate, getUnitRange, shiftDate } from './periods.js';
import { sumTotals } from './sumTotals.js';

export const toMonth = date => date.slice(0, 7);

export const shiftMonth = (month, count) => toMonth(shiftDate(`${month}-01`, 'month', count));

/** The month of today within `filterRange`, unless the last match is before the month before it. */
export function chooseOpeningMonth({ filterRange, lastMatchDate, today }) {
  const month = toMonth(clampDate(today, filterRange));
  return lastMatchDate && lastMatchDate < shiftMonth(month, -1) ? toMonth(lastMatchDate) : month;
}

/** The `{fromDate, toDate}` of the whole weeks that overlap `month`. */
export function getGridRange(month, firstWeekday) {
  const monthRange = getUnitRange('month', `${month}-01`);
  return {
    fromDate: getWeekStart(monthRange.fromDate, firstWeekday),
    toDate: getWeekEnd(monthRange.toDate, firstWeekday),
  };
}

/** `{month, totals, weeks: [{totals, days: [{date, rows}]}]}`. A week's totals cover all its days. */
export function buildCalendar(month, gridRange, rows) {
  const rowsByDate = groupBy(rows, ({ localDate }) => localDate);
  const days = range(toDay(gridRange.fromDate), toDay(gridRange.toDate) + 1)
    .map(toDate)
    .map(date => ({ date, rows: rowsByDate.get(date) ?? [] }));
  return {
    month,
    totals: sumTotals(rows.filter(({ localDate }) => toMonth(localDate) === month)),
    weeks: chunk(days, DAYS_PER_WEEK).map(weekDays => ({
      totals: sumTotals(weekDays.flatMap(day => day.rows)),
      days: weekDays,
    })),
  };
}
