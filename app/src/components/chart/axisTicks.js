import { toDate } from '@lapwing/shared/analysis/dateSeries.js';

const DAYS_PER_YEAR = 365.25;
// From this day, each multiple of an average month falls in the first days of a calendar month.
const MONTH_ORIGIN_DAY = 2;
const STEPS_BY_KIND = {
  duration: [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 21_600, 43_200],
  day: [1, 2, 7, 14, 28, 56, 91, 182],
  month: [1, 2, 3, 6].map(monthCount => (monthCount * DAYS_PER_YEAR) / 12),
};
// Beyond its steps, an axis counts in round multiples of this.
const LARGEST_UNIT_BY_KIND = { duration: 86_400, day: 365, month: DAYS_PER_YEAR };

function findStep(minStep, kind) {
  const listedStep = STEPS_BY_KIND[kind]?.find(step => step >= minStep);
  if (listedStep) return listedStep;
  const unit = LARGEST_UNIT_BY_KIND[kind] ?? 1;
  const magnitude = unit * 10 ** Math.floor(Math.log10(minStep / unit));
  return magnitude * [1, 2, 5, 10].find(factor => factor * magnitude >= minStep);
}

/**
 * Lists round values from `min` to `max`, at most `maxCount`. `kind` is 'duration' for seconds,
 * 'day' or 'month' for day numbers, and undefined for plain numbers.
 */
export function listTicks([min, max], maxCount, kind) {
  const step = findStep((max - min) / Math.max(1, maxCount - 1), kind);
  const firstMultiple = Math.ceil(min / step);
  const count = Math.floor(max / step) - firstMultiple + 1;
  // toPrecision removes the binary error of multiples such as 3 * 0.1.
  return Array.from({ length: count }, (_, index) =>
    Number(((firstMultiple + index) * step).toPrecision(15)),
  );
}

/**
 * An `xAxis` of days since 1970-01-01, labelled with dates at round intervals from `anchorDay`.
 * Without one, an axis of over a year follows the calendar's months.
 */
export function buildDayAxis(domain, formatDate, anchorDay) {
  const style = domain[1] - domain[0] > DAYS_PER_YEAR ? 'monthYear' : 'dayMonth';
  const followsMonths = style === 'monthYear' && anchorDay === undefined;
  return {
    domain,
    kind: followsMonths ? 'month' : 'day',
    origin: followsMonths ? MONTH_ORIGIN_DAY : anchorDay,
    formatTick: day => formatDate(toDate(Math.floor(day)), { style }),
  };
}
