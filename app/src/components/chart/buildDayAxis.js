import { toDate } from '@lapwing/shared/analysis/dateSeries.js';
import { listTicks } from './axisTicks.js';

const MAX_TICK_COUNT = 6;
const DAYS_PER_YEAR = 365;

/** An `xAxis` of days since 1970-01-01, labelled with dates at round intervals from `anchorDay`. */
export function buildDayAxis(domain, formatDate, anchorDay = 0) {
  const style = domain[1] - domain[0] > DAYS_PER_YEAR ? 'monthYear' : 'dayMonth';
  const offsetDomain = domain.map(day => day - anchorDay);
  return {
    domain,
    ticks: listTicks(offsetDomain, MAX_TICK_COUNT, 'day').map(offset => anchorDay + offset),
    formatTick: day => formatDate(toDate(day), { style }),
  };
}
