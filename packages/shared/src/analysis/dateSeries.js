// A date is YYYY-MM-DD, and a day is the number of days since 1970-01-01.
import { toLocalDate } from '../calc/localTime.js';
import { DAYS_PER_WEEK, MILLISECONDS_PER_DAY } from '../constants/time.js';

export const toDay = date => Date.parse(date) / MILLISECONDS_PER_DAY;

export const toDate = day => toLocalDate(day * MILLISECONDS_PER_DAY, 0);

export const addDays = (date, dayCount) => toDate(toDay(date) + dayCount);

/** The last `firstWeekday`, where 0 is Sunday, on or before `date`. */
export function getWeekStart(date, firstWeekday) {
  const dayIndex = (new Date(date).getUTCDay() + DAYS_PER_WEEK - firstWeekday) % DAYS_PER_WEEK;
  return addDays(date, -dayIndex);
}

export const getWeekEnd = (date, firstWeekday) =>
  addDays(getWeekStart(date, firstWeekday), DAYS_PER_WEEK - 1);

/**
 * Spreads `samples`, `[{date, value}]`, over an inclusive range with one value every `stepDayCount`
 * days. Returns `{startDate, stepDayCount, values}`, where a date without a sample has null.
 */
export function buildDateSeries(samples, { fromDate, toDate: lastDate }, stepDayCount = 1) {
  const firstDay = toDay(fromDate);
  const valuesByDay = new Map(samples.map(({ date, value }) => [toDay(date), value]));
  const values = Array.from(
    { length: Math.floor((toDay(lastDate) - firstDay) / stepDayCount) + 1 },
    (_, index) => valuesByDay.get(firstDay + index * stepDayCount) ?? null,
  );
  return { startDate: fromDate, stepDayCount, values };
}

/** The day of each value of a date series. */
export function listSeriesDays({ startDate, stepDayCount, values }) {
  const firstDay = toDay(startDate);
  return values.map((_, index) => firstDay + index * stepDayCount);
}

export const hasValues = ({ values }) => values.some(value => value !== null);
