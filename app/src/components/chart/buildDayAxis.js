import { toDate } from '@lapwing/shared/analysis/dateSeries.js';

const DAYS_PER_YEAR = 365;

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
