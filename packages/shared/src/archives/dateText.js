// Dates as services write them in the account's language, and as spreadsheets rewrite them.
import { LapwingError } from '../LapwingError.js';
import { MILLISECONDS_PER_DAY } from '../constants/time.js';
import { parseTime } from '../formats/xml/xmlTime.js';

// English, German, French, Spanish, Italian, Portuguese and Dutch.
const MONTH_PATTERNS = [
  ...['jan|ene|gen', 'f[eé][bv]', 'm[aä]r|mrt|mrz', 'a[pvb]r', 'ma[iyg]|mei', 'jun|juin|giu'],
  ...['jul|juil|lug', 'aug|ao[uû]|ago', 'se[pt]', 'o[ckut]t', 'nov', 'd[eéi][cz]'],
].map(prefixes => new RegExp(`(^|[\\s\\d./-])(${prefixes})`, 'i'));

const CLOCK_PATTERN = /(\d\d?):(\d\d)(?::(\d\d))?(?:\s*([ap])\.?\s?m\b)?/i;
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SLASHED_DATE_PATTERN = /^(\d\d?)[/-](\d\d?)[/-]\d/;

function createDateError(code, text) {
  const value = text.slice(0, 40);
  return new LapwingError(code, `Cannot resolve the date "${value}"`, { details: { value } });
}

function splitDate(dateText, isDayFirst) {
  const numbers = (dateText.match(/\d+/g) ?? []).map(Number);
  const namedMonth = MONTH_PATTERNS.findIndex(pattern => pattern.test(dateText)) + 1;
  const [first, second, third] = numbers;
  if (namedMonth > 0) return first > 31 ? [first, namedMonth, second] : [second, namedMonth, first];
  if (first > 31 || numbers.length !== 3) return numbers;
  if (first > 12 || first === second || /^\d+\./.test(dateText)) return [third, second, first];
  if (second > 12 || isDayFirst === false) return [third, first, second];
  return isDayFirst ? [third, second, first] : null;
}

function toIsoText(text, isDayFirst) {
  if (SERIAL_DATE_PATTERN.test(text)) {
    const timeMs = SERIAL_EPOCH_MS + text.replace(',', '.') * MILLISECONDS_PER_DAY;
    return new Date(Math.round(timeMs / 1000) * 1000).toISOString();
  }
  const [clockText = '', hour = 0, minute = 0, second = 0, period] = CLOCK_PATTERN.exec(text) ?? [];
  const dateParts = splitDate(text.replace(clockText, ''), isDayFirst);
  if (!dateParts) throw createDateError('ambiguous_date', text);
  const [year, month, day] = dateParts;
  const hour24 = period ? (hour % 12) + (/p/i.test(period) ? 12 : 0) : hour;
  return `${year < 100 ? 2000 + year : year}-${month}-${day} ${hour24}:${minute}:${second}`;
}

/** Whether a column's dates such as 01/02/2024 have the day first; null if none of them shows it. */
export function detectDayFirst(texts) {
  for (const text of texts) {
    const [, first, second] = SLASHED_DATE_PATTERN.exec(text) ?? [];
    if (first > 12 || second > 12) return first > 12;
  }
  return null;
}

/** Returns `{timeMs, utcOffsetS}`. Text without an offset is read as UTC and has a null offset. */
export function parseDateText(text, isDayFirst = null) {
  const time = parseTime(text) ?? parseTime(toIsoText(text, isDayFirst));
  if (!time) throw createDateError('invalid_date', text);
  return { timeMs: Math.round(time.timeS * 1000), utcOffsetS: time.utcOffsetS };
}
