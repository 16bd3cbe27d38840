// The Totals view. A `range` is an inclusive `{fromDate, toDate}`.
import { clamp } from 'es-toolkit/math';
import { addDays, toDate, toDay } from '../analysis/dateSeries.js';
import { groupBy } from '../collections.js';
import { clampDate, getUnitRange, shiftDate } from './periods.js';
import { sumTotals } from './sumTotals.js';

const BAR_COUNTS = { week: 12, month: 12, year: 8 };
const MAX_LINE_POINT_COUNT = 123;

/**
 * The page of bars that holds `date`: `{ranges, selectedIndex, earlierDate, laterDate}`. The two dates
 * lead to the adjacent pages, and are null where `matchRange` has nothing more. Without `date`, the
 * selected bar is that of today within `filterRange`, or of the last match if its page has none.
 */
export function planBars({ unit, date, filterRange, matchRange }, { today, firstWeekday }) {
  const barCount = BAR_COUNTS[unit];
  const getStart = anyDate => getUnitRange(unit, anyDate, firstWeekday).fromDate;
  const getPageStart = lastStart => shiftDate(lastStart, unit, 1 - barCount);
  let openingDate = clampDate(today, filterRange);
  if (matchRange.toDate < getPageStart(getStart(openingDate))) openingDate = matchRange.toDate;
  const selectedStart = getStart(date ?? openingDate);

  // The months of a year run to December, also while it is in progress.
  let lastStart = getStart((unit === 'month' && filterRange.toDate) || openingDate);
  while (selectedStart > lastStart) lastStart = shiftDate(lastStart, unit, barCount);
  while (selectedStart < getPageStart(lastStart)) lastStart = shiftDate(lastStart, unit, -barCount);

  const ranges = Array.from({ length: barCount }, (_, index) =>
    getUnitRange(unit, shiftDate(getPageStart(lastStart), unit, index), firstWeekday),
  );
  const [{ fromDate }, { toDate: lastDate }] = [ranges[0], ranges.at(-1)];
  const hasLater = matchRange.toDate > lastDate || openingDate > lastDate;
  return {
    ranges,
    selectedIndex: ranges.findIndex(range => range.fromDate === selectedStart),
    earlierDate: matchRange.fromDate < fromDate ? addDays(fromDate, -1) : null,
    laterDate: hasLater ? addDays(lastDate, 1) : null,
  };
}

/** Adds its `totals` and `sports` to each of `ranges`, from `[{date, sport, ...totals}]`. */
export function buildBars(ranges, groups) {
  const groupsByDate = groupBy(groups, ({ date }) => date);
  return ranges.map(range => {
    const sports = groupsByDate.get(range.fromDate) ?? [];
    return { ...range, totals: sumTotals(sports), sports };
  });
}

/** The filter's period, up to today if it has no end. Without a start, the selected bar's. */
export const chooseComparedRange = ({ fromDate, toDate: lastDate }, barRange, today) =>
  fromDate ? { fromDate, toDate: lastDate ?? clampDate(today, { fromDate }) } : barRange;

const countMonths = date => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** Returns the function that maps a date of `range` to the same date of the period before. */
function createDateMapping({ fromDate, toDate: lastDate }) {
  const nextDate = addDays(lastDate, 1);
  return fromDate.endsWith('-01') && nextDate.endsWith('-01')
    ? date => shiftDate(date, 'month', countMonths(fromDate) - countMonths(nextDate))
    : date => addDays(date, toDay(fromDate) - toDay(nextDate));
}

/** As many whole months as `range` has, or else as many days, just before it. */
export const getPreviousRange = range => ({
  fromDate: createDateMapping(range)(range.fromDate),
  toDate: addDays(range.fromDate, -1),
});

/** The totals from `fromDate` up to each of the ascending `dates`. */
function accumulateTotals(days, fromDate, dates) {
  const totals = sumTotals([]);
  const fields = Object.keys(totals);
  let index = 0;
  return dates.map(date => {
    for (; days[index]?.date <= date; index++) {
      if (days[index].date >= fromDate)
        fields.forEach(field => (totals[field] += days[index][field]));
    }
    return { ...totals };
  });
}

/**
 * The cumulative totals of `range` and of the period before, from the ascending `[{date, ...totals}]`
 * of both. `previous` has an entry for each of `dates`, and `current` for those up to `today`. Once
 * `range` is over, its last date stands for the whole of the previous period, which may be longer.
 */
export function comparePeriods(range, days, today) {
  const [firstDay, lastDay] = [range.fromDate, range.toDate].map(toDay);
  const currentDay = clamp(toDay(today), firstDay, lastDay);
  const step = Math.ceil((lastDay - firstDay + 1) / MAX_LINE_POINT_COUNT);
  const sampleDays = new Set([currentDay, lastDay]);
  for (let day = firstDay; day < lastDay; day += step) sampleDays.add(day);
  const dates = [...sampleDays].sort((a, b) => a - b).map(toDate);

  const previousRange = getPreviousRange(range);
  const previousDates = dates.map(createDateMapping(range));
  if (today !== range.toDate) previousDates[dates.length - 1] = previousRange.toDate;
  const currentDates = dates.slice(0, dates.indexOf(toDate(currentDay)) + 1);
  return {
    range,
    previousRange,
    dates,
    current: accumulateTotals(days, range.fromDate, currentDates),
    previous: accumulateTotals(days, previousRange.fromDate, previousDates),
  };
}
