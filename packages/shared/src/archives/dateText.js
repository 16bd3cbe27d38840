// Dates as services write them in the account's language, and as spreadsheets rewrite them.
import { MILLISECONDS_PER_DAY } from '../constants/time.js';
import { parseTime } from '../formats/xml/xmlTime.js';
import { createMissingValueError, createValueError } from './rowErrors.js';

// English, German, French, Spanish, Italian, Portuguese, Dutch, Nordic, Indonesian and Russian.
const MONTH_PATTERNS = [
  ...['jan|ene|gen|янв', 'f[eé][bv]|фев', 'm[aä]r|mrt|mrz|мар', 'a[pvb]r|апр'],
  ...['ma[iygj]|mei|ма[йя]', 'jun|juin|giu|июн', 'jul|juil|lug|июл', 'aug|ao[uû]|ag[ou]|авг'],
  ...['se[pt]|сен', 'o[ckut]t|окт', 'nov|ноя', 'd[eéi][czs]|дек'],
].map(prefixes => new RegExp(`(^|[\\s\\d./-])(${prefixes})`, 'i'));
// These names of Tuesday start as March does.
const TUESDAY_PATTERN = /\bmar(di|tes|ted)|^mar\.?,?(?= \d\d? \D)/i;

const CLOCK_PATTERN = /(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)?/;
// Indonesian, Danish and Finnish write 18.30.00.
const DOTTED_CLOCK_PATTERN = /(\d{4}\D*\s\d\d?)\.(\d\d)\.(\d\d)$/;
const MORNING_PATTERN = /(\d|\b)a\.?\s?m\b|上午|凌晨|清晨|早上|午前|오전/i;
const AFTERNOON_PATTERN = /(\d|\b)p\.?\s?m\b|下午|中午|晚上|午後|오후/i;
const MAX_DATE_LENGTH = 100;
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SLASHED_DATE_PATTERN = /^(\d\d?)[/-](\d\d?)[/-]\d/;

function splitDate(dateText, getDayFirst) {
  const numbers = (dateText.match(/\d+/g) ?? []).map(Number);
  const namedMonth = MONTH_PATTERNS.findIndex(pattern => pattern.test(dateText)) + 1;
  const [first, second, third] = numbers;
  // A further number is a part of the time that CLOCK_PATTERN does not know.
  if (numbers.length !== (namedMonth > 0 ? 2 : 3)) return [];
  if (namedMonth > 0) return first > 31 ? [first, namedMonth, second] : [second, namedMonth, first];
  if (first > 31) return numbers;
  if (first > 12 || first === second || /^\d+\./.test(dateText)) return [third, second, first];
  if (second > 12 || getDayFirst() === false) return [third, first, second];
  return getDayFirst() ? [third, second, first] : null;
}

function toIsoText(text, getDayFirst) {
  if (SERIAL_DATE_PATTERN.test(text)) {
    const timeMs = SERIAL_EPOCH_MS + text.replace(',', '.') * MILLISECONDS_PER_DAY;
    return new Date(Math.round(timeMs / 1000) * 1000).toISOString();
  }
  const plainText = text.replace(DOTTED_CLOCK_PATTERN, '$1:$2:$3').replace(TUESDAY_PATTERN, '');
  const [clockText = '', hour = 0, minute = 0, second = 0] = CLOCK_PATTERN.exec(plainText) ?? [];
  const dateParts = splitDate(plainText.replace(clockText, ''), getDayFirst);
  if (!dateParts) throw createValueError('ambiguous_date', text);
  const [year, month, day] = dateParts;
  const isAfternoon = AFTERNOON_PATTERN.test(text);
  const hour24 = isAfternoon || MORNING_PATTERN.test(text) ? (hour % 12) + 12 * isAfternoon : hour;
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

/**
 * Returns `{timeMs, utcOffsetS}`. Text without an offset is read as UTC and has a null offset.
 * `getDayFirst` gives detectDayFirst's result, and is called only for an ambiguous date.
 */
export function parseDateText(text, getDayFirst = () => null) {
  if (!text.trim()) throw createMissingValueError('date');
  const time = parseTime(text) ?? parseTime(toIsoText(text.slice(0, MAX_DATE_LENGTH), getDayFirst));
  if (!time) throw createValueError('invalid_date', text);
  return { timeMs: Math.round(time.timeS * 1000), utcOffsetS: time.utcOffsetS };
}
