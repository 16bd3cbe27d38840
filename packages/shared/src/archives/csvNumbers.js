// Numbers as spreadsheets in any locale save them, and as users type them into a cell.
import { createValueError } from './rowErrors.js';

const MAX_NUMBER_LENGTH = 64;

// "1,500" or "1.500": a grouped integer or a fraction, depending on the table's decimal mark.
const AMBIGUOUS_NUMBER_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const FRACTION_PATTERN = /^-?\d+([.,])(?:\d\d?|\d{4,})$/;
const QUANTITY_PATTERN = /^(.*\d)\s*([a-z]+)\.?$/;

// What spreadsheets, data tools and users write for a missing value.
const MISSING_VALUE_PATTERN = /^([-–—.?]*|#?n[/.]?a\.?|nan|null|none|nil)$/;

/** The mark of most fractions in `cells`. Spreadsheets write semicolons where it is the comma. */
export function detectDecimalMark(cells, delimiter) {
  const marks = cells.map(cell => FRACTION_PATTERN.exec(cell.trim())?.[1]);
  const [commaCount, pointCount] = [',', '.'].map(
    candidate => marks.filter(mark => mark === candidate).length,
  );
  return commaCount > pointCount || (pointCount === 0 && delimiter === ';') ? ',' : '.';
}

/** Returns null unless `cell` is a number. `getDecimalMark` is called only for an ambiguous one. */
function parseCellNumber(cell, getDecimalMark) {
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const text = cell.replace(/[\s'’]/g, '').replace('\u2212', '-');
  const marks = text.match(/[.,]/g) ?? [];
  const lastMark = marks.at(-1);
  const isInteger = AMBIGUOUS_NUMBER_PATTERN.test(text)
    ? lastMark !== getDecimalMark()
    : lastMark === marks.at(-2);
  const value = Number(text.replace(isInteger ? /[.,]/g : /[.,](?=.*[.,])/g, '').replace(',', '.'));
  return text && Number.isFinite(value) ? value : null;
}

/**
 * Returns the number in `cell` times the factor of the unit that follows it; the key '' of
 * `factorsByUnit` is for no unit. Returns null for a missing value, and throws for any other text.
 */
export function parseCellQuantity(cell, factorsByUnit, getDecimalMark) {
  if (!cell) return null;
  const plainNumber = parseCellNumber(cell, getDecimalMark);
  if (plainNumber !== null) return plainNumber * factorsByUnit[''];
  const value = cell.slice(0, MAX_NUMBER_LENGTH + 1);
  const text = value.normalize('NFKC').toLowerCase();
  if (MISSING_VALUE_PATTERN.test(text)) return null;
  const [, numberText = text, unit = ''] = QUANTITY_PATTERN.exec(text) ?? [];
  const number = parseCellNumber(numberText, getDecimalMark);
  if (number !== null && Object.hasOwn(factorsByUnit, unit)) return number * factorsByUnit[unit];
  throw createValueError('invalid_number', cell);
}
