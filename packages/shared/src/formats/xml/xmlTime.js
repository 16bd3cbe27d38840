import { MAX_START_TIME_MS, MIN_START_TIME_MS } from '../../constants/limits.js';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../../constants/time.js';
import { parseNumber } from './xmlText.js';

const TIME_PATTERN =
  /^(\s*(\d{4})[-/](\d\d?)[-/](\d\d?)[T ](\d\d?):(\d\d?):?)(\d\d?(?:[.,]\d*)?)?( ?(?:Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?Z?\s*)$/i;

/**
 * Parses an xsd:dateTime as `{timeS, utcOffsetS}`, with `timeS` in seconds since 1970. A time
 * without a zone is UTC, as GPX defines it. Returns null for an invalid or implausible time.
 */
export function parseTime(text = '') {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const {
    1: prefix,
    7: second = '0',
    8: suffix,
    9: sign,
    10: offsetHours = 0,
    11: offsetMinutes = 0,
  } = match;
  const [year, month, day, hour, minute] = [+match[2], +match[3], +match[4], +match[5], +match[6]];
  if (month < 1 || month > 12 || day < 1 || hour > 24 || minute > 59) return null;
  if (day > 28 && Date.UTC(year, month - 1, day) >= Date.UTC(year, month, 1)) return null;
  const offsetS =
    (sign === '-' ? -1 : 1) * (offsetHours * SECONDS_PER_HOUR + offsetMinutes * SECONDS_PER_MINUTE);
  const minuteTimeMs = Date.UTC(year, month - 1, day, hour, minute) - offsetS * 1000;
  if (year < 1970 || minuteTimeMs < MIN_START_TIME_MS || minuteTimeMs >= MAX_START_TIME_MS) {
    return null;
  }
  const minuteTimeS = minuteTimeMs / 1000;
  // An offset of 0 says that the time is in UTC, not that the athlete was.
  const utcOffsetS = offsetS || null;
  return { timeS: minuteTimeS + parseNumber(second), utcOffsetS, minuteTimeS, prefix, suffix };
}

/**
 * Returns a function that gives `parseTime(text).timeS`, or NaN. It parses only the seconds while
 * consecutive times share their minute.
 */
export function createTimeSequenceParser() {
  let prefix = null;
  let suffix = '';
  let minuteTimeS = NaN;
  return text => {
    // Comparing slices is several times as fast as startsWith and endsWith.
    const suffixIndex = text.length - suffix.length;
    if (
      prefix !== null &&
      text.slice(0, prefix.length) === prefix &&
      text.slice(suffixIndex) === suffix
    ) {
      const second = +text.slice(prefix.length, suffixIndex);
      if (second > 0 && second < SECONDS_PER_MINUTE) return minuteTimeS + second;
    }
    const time = parseTime(text);
    if (time?.prefix.endsWith(':')) ({ prefix, suffix, minuteTimeS } = time);
    return time?.timeS ?? NaN;
  };
}
