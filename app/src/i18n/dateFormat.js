import { toWallClockDate } from '@lapwing/shared/calc/localTime.js';
import { getDeviceUtcOffsetS } from './deviceTime.js';
import { MISSING_VALUE, padTwoDigits } from './numberFormat.js';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

/** Returns a Date whose UTC fields are the wall-clock time at `utcOffsetS` or on the device. */
function parseWallClockDate(time, utcOffsetS) {
  if (typeof time === 'string' && time.length <= 'YYYY-MM-DD'.length) return new Date(time);
  const timeMs = new Date(time ?? NaN).getTime();
  return toWallClockDate(timeMs, utcOffsetS ?? getDeviceUtcOffsetS(timeMs));
}

/** `calendar` is the object of that name in the common strings. */
export function createDateFormat({ calendar, regionCode, uses24HourClock }) {
  const patterns = {
    ...calendar.patterns,
    ...(MONTH_FIRST_REGIONS.includes(regionCode) && calendar.monthFirstPatterns),
  };
  const getTimeText = date => {
    const hours = date.getUTCHours();
    const minutes = padTwoDigits(date.getUTCMinutes());
    if (uses24HourClock) return `${hours}:${minutes}`;
    return `${hours % 12 || 12}:${minutes} ${hours < 12 ? calendar.am : calendar.pm}`;
  };
  const fieldReaders = {
    day: date => date.getUTCDate(),
    weekday: date => calendar.weekdays[date.getUTCDay()],
    month: date => calendar.months[date.getUTCMonth()],
    longMonth: date => calendar.longMonths[date.getUTCMonth()],
    year: date => date.getUTCFullYear(),
    time: getTimeText,
  };

  /**
   * `time` is epoch milliseconds, an ISO timestamp, or a local date ("2026-10-06", "2026-10").
   * `style` is a key of `calendar.patterns`. Without `utcOffsetS`, the device's offset applies.
   */
  function formatDate(time, { style = 'date', utcOffsetS } = {}) {
    const date = parseWallClockDate(time, utcOffsetS);
    if (Number.isNaN(date.getTime())) return MISSING_VALUE;
    return patterns[style].replace(/\{(\w+)\}/g, (_, field) => fieldReaders[field](date));
  }

  return { formatDate };
}
