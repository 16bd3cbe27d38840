import { toDate } from '@lapwing/shared/analysis/dateSeries.js';

const STEPS_BY_KIND = {
  duration: [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 21_600, 43_200],
  day: [1, 2, 7, 14, 28, 56, 91, 182],
};
// Beyond its steps, an axis counts in round multiples of this.
const LARGEST_UNIT_BY_KIND = { duration: 86_400, day: 365 };
const DAYS_PER_YEAR = 365;

function findStep(minStep, kind) {
  const listedStep = STEPS_BY_KIND[kind]?.find(step => step >= minStep);
  if (listedStep) return listedStep;
  const unit = LARGEST_UNIT_BY_KIND[kind] ?? 1;
  const magnitude = unit * 10 ** Math.floor(Math.log10(minStep / unit));
  return magnitude * [1, 2, 5, 10].find(factor => factor * magnitude >= minStep);
}

/**
 * Lists round values from `min` to `max`, at most `maxCount`. `kind` is 'duration' for seconds,
 * 'day' for day numbers, and undefined for plain numbers.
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

/** An `xAxis` of days since 1970-01-01, labelled with dates at round intervals from `anchorDay`. */
export function buildDayAxis(domain, formatDate, anchorDay = 0) {
  const style = domain[1] - domain[0] > DAYS_PER_YEAR ? 'monthYear' : 'dayMonth';
  return {
    domain,
    kind: 'day',
    origin: anchorDay,
    formatTick: day => formatDate(toDate(day), { style }),
  };
}
