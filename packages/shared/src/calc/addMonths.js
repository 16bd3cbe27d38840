import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** Adds calendar months in UTC. A day that the target month lacks becomes its last day. */
export function addMonths(timeMs, monthCount) {
  return dayjs.utc(timeMs).add(monthCount, 'month').valueOf();
}
