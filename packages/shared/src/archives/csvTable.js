// A layout is `getColumnNames(names, rows)`. It receives the lower-case cells of a possible header
// and the cells of some rows below it, and returns the name of each column, or null.
import Papa from 'papaparse';
import { selectLargestGroup } from '../collections.js';
import { LapwingError } from '../LapwingError.js';
import { detectDecimalMark, parseCellQuantity } from './csvNumbers.js';
import { detectDayFirst, parseDateText } from './dateText.js';
import { HEAD_LENGTH, streamWholeText } from './entryText.js';
import { createRowGuard } from './rowErrors.js';

const DELIMITERS = [',', ';', '\t', '|'];
// A title and empty rows may precede the header.
const MAX_HEADER_ROW_NUMBER = 20;
const MAX_ROW_LENGTH = 2 ** 20;
const MAX_QUOTE_ERROR_COUNT = 100;
const NO_UNITS = { '': 1 };

// What a user types beside or below a table: a note, or the label of a row of sums.
const NOTE_PATTERN = /^[\p{L}#*(`]/u;
const SUM_LABEL_PATTERN = /^((grand |sub)?tota+l|sum|average|mean|gesamt|somme|summe)s?:?$/i;

const normalizeName = name =>
  name
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/[\s_]+/g, ' ');

const normalizeLineEnds = text => text.replace(/\r\n?/g, '\n').replaceAll('\ufeff', '');

class CsvRow {
  constructor(table, { cells, hasQuoteError }, rowNumber) {
    Object.assign(this, { table, cells, hasQuoteError, rowNumber });
  }

  hasColumn(columnName) {
    return this.table.columnIndexes.has(columnName);
  }

  /** Empty if there is no such column. Of two columns with one name, the last counts. */
  getText(columnName) {
    const cell = this.cells[this.table.columnIndexes.get(columnName)] ?? '';
    return cell.trim();
  }

  /** Null for a missing value; see parseCellQuantity. */
  getQuantity(columnName, factorsByUnit = NO_UNITS) {
    return parseCellQuantity(this.getText(columnName), factorsByUnit, this.table.getDecimalMark);
  }

  /** Returns parseDateText's result, or throws. */
  getTime(columnName) {
    return parseDateText(this.getText(columnName), this.table.getDayFirst);
  }

  /** Throws if the cells may have slipped into other columns, or the last ones are cut off. */
  assertIntact() {
    const extraCell = this.cells[this.table.cellCount];
    const hasSlipped = extraCell !== undefined && !NOTE_PATTERN.test(extraCell.trim());
    if (this.hasQuoteError || this.isCutOff || hasSlipped) {
      const message = `Row ${this.rowNumber} does not have ${this.table.cellCount} valid cells`;
      throw new LapwingError('damaged_row', message);
    }
  }
}

/** The first row of `head` that has the layout, as `{delimiter, columnNames, rowNumber}`, or null. */
export function findHeader(head, getColumnNames) {
  const text = normalizeLineEnds(head);
  // Papa Parse guesses the delimiter from the first rows, so a title row misleads it.
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse(text, { delimiter, preview: 2 * MAX_HEADER_ROW_NUMBER });
    for (const [index, cells] of rows.slice(0, MAX_HEADER_ROW_NUMBER).entries()) {
      const names = cells.map(normalizeName);
      // Data tools put a column of row numbers first.
      const offset = names.findIndex(name => name && !name.startsWith('unnamed'));
      if (offset < 0) continue;
      const nextRows = rows.slice(index + 1).filter(row => row.length > 1 && row.some(Boolean));
      const columnNames = getColumnNames(
        names.slice(offset),
        nextRows.map(row => row.slice(offset).map(cell => cell.trim())),
      );
      if (!columnNames) continue;
      const [typicalRow = []] = selectLargestGroup(nextRows, row => row.length);
      // Every row may end with a delimiter that the header lacks.
      const isPadded = nextRows.length > 1 && !typicalRow.at(-1);
      return {
        delimiter,
        columnNames: [...names.slice(0, offset), ...columnNames],
        rowNumber: index + 1,
        cellCount: Math.max(cells.length, isPadded ? typicalRow.length : 0),
      };
    }
  }
  return null;
}

/** A layout whose header has all of `requiredNames`. */
export const requireColumns =
  (...requiredNames) =>
  names =>
    requiredNames.every(name => names.includes(name)) ? names : null;

/** Whether the first `columnCount` cells, bar one, are names, unlike those of a title or of data. */
export const isPlausibleHeader = (names, columnCount) =>
  names.slice(0, columnCount).filter(name => /^\D+$/.test(name)).length >= columnCount - 1;

/**
 * Gives translated and renamed columns the name that `layoutNames` has at their position. If a name
 * of the layout stands elsewhere, the user has moved columns, and `names` is returned unchanged.
 */
export function nameByPosition(names, layoutNames) {
  const isMoved = (name, index) =>
    layoutNames.includes(name) &&
    layoutNames[index] !== name &&
    !names.some((other, otherIndex) => other === name && layoutNames[otherIndex] === name);
  return names.some(isMoved) ? names : names.map((name, index) => layoutNames[index] ?? name);
}

/**
 * The `records` in `text`, which ends with a line, and the `remainder` that a later line completes.
 * A stray quote costs only its own line.
 */
function splitRecords(text, { delimiter, cellCount }, isLast) {
  const records = [];
  let index = 0;
  for (let errorCount = 0; index < text.length; errorCount++) {
    if (errorCount > MAX_QUOTE_ERROR_COUNT)
      throw new LapwingError('damaged_file', `Over ${MAX_QUOTE_ERROR_COUNT} quotes are unmatched`);
    const startIndex = index;
    let quoteErrors = null;
    function handleRow({ data: cells, errors, meta }, parser) {
      const endIndex = startIndex + meta.cursor;
      const isOneLine = () => text.indexOf('\n', index) === endIndex - 1;
      const isUnfinished = errors.some(({ code }) => code === 'MissingQuotes');
      if (isUnfinished || (errors.length > 0 && !(cells.length === cellCount && isOneLine()))) {
        quoteErrors = errors;
        parser.abort();
      } else if (endIndex > index) {
        records.push({ cells });
        index = endIndex;
      }
    }
    Papa.parse(text.slice(startIndex), { delimiter, newline: '\n', step: handleRow });
    const canContinue = !isLast && text.length - index < MAX_ROW_LENGTH;
    if (!quoteErrors || (canContinue && quoteErrors[0].code === 'MissingQuotes')) break;
    const endIndex = text.indexOf('\n', index) + 1 || text.length;
    const [cells] = Papa.parse(text.slice(index, endIndex).trimEnd(), { delimiter }).data;
    records.push({ cells, hasQuoteError: true });
    index = endIndex;
  }
  return { records, remainder: text.slice(index) };
}

function createTable(header, head) {
  const listHeadCells = () => Papa.parse(head, { delimiter: header.delimiter }).data.flat();
  let decimalMark = null;
  let isDayFirst = null;
  let searchedRecords = null;
  const table = {
    ...header,
    columnIndexes: new Map(header.columnNames.map((name, index) => [name, index])),
    // Those of the slice that is being read.
    records: [],
    getDecimalMark: () => (decimalMark ??= detectDecimalMark(listHeadCells(), header.delimiter)),
    getDayFirst() {
      if (searchedRecords !== table.records)
        isDayFirst ??= detectDayFirst(table.records.flatMap(({ cells }) => cells));
      searchedRecords = table.records;
      return isDayFirst;
    },
  };
  return table;
}

function holdsData({ cells, hasQuoteError }, headerCells, { hasDates, lacksLineEnd }) {
  const [firstCell, ...otherCells] = cells.map(cell => cell.trim()).filter(Boolean);
  if (!firstCell || hasQuoteError || !NOTE_PATTERN.test(firstCell)) return Boolean(firstCell);
  if (otherCells.some(cell => /\d:\d\d|\d[-/]\d\d?[-/]\d/.test(cell))) return true;
  const isNote = otherCells.length === 0 && (hasDates || (cells.length === 1 && !lacksLineEnd));
  return !isNote && !SUM_LABEL_PATTERN.test(firstCell) && cells.join() !== headerCells.join();
}

/**
 * Calls `onRow(row)` for each row of data in a CSV entry, which is read as a stream. Throws if no row
 * is the header of the layout. A row that fails is left out; see createRowGuard. In a table that
 * `hasDates`, a row with nothing but one text is a note.
 */
export async function readCsvTable(entry, getColumnNames, onRow, { hasDates = true } = {}) {
  const { guardRow, assertAllRead } = createRowGuard();
  let [table, headerCells] = [null, null];
  let [pendingText, minLength] = ['', HEAD_LENGTH];
  let rowNumber = 0;
  let hasShortRows = false;

  function openTable() {
    const header = findHeader(pendingText, getColumnNames);
    if (header) return createTable(header, pendingText);
    const code = pendingText.trim() ? 'unknown_layout' : 'empty_file';
    throw new LapwingError(code, `No row of ${entry.name} is a known header`);
  }

  function passRecord(record, lacksLineEnd) {
    if (++rowNumber === table.rowNumber) headerCells = record.cells;
    if (rowNumber === table.rowNumber && lacksLineEnd)
      throw new LapwingError('damaged_file', `${entry.name} ends inside its header`);
    if (rowNumber <= table.rowNumber || !holdsData(record, headerCells, { hasDates, lacksLineEnd }))
      return;
    const row = new CsvRow(table, record, rowNumber);
    const isShort = record.cells.length < headerCells.length;
    row.isCutOff = isShort && lacksLineEnd && !hasShortRows;
    hasShortRows ||= isShort;
    guardRow(rowNumber, () => onRow(row));
  }

  function readPendingText(isLast) {
    table ??= openTable();
    // A final carriage return may be the first half of a line end.
    const lastLineEnd = Math.max(
      pendingText.lastIndexOf('\n'),
      pendingText.lastIndexOf('\r', pendingText.length - 2),
    );
    const endIndex = isLast ? pendingText.length : lastLineEnd + 1;
    const text = normalizeLineEnds(pendingText.slice(0, endIndex));
    const { records, remainder } = splitRecords(text, table, isLast);
    pendingText = remainder + pendingText.slice(endIndex);
    if (pendingText.length > 2 * MAX_ROW_LENGTH)
      throw new LapwingError('damaged_file', `A line has over ${pendingText.length} characters`);
    minLength = 2 * pendingText.length;
    table.records = records;
    for (const record of records)
      passRecord(record, record === records.at(-1) && !text.endsWith('\n'));
  }

  await streamWholeText(entry, text => {
    if ((pendingText += text).length >= minLength) readPendingText(false);
  });
  readPendingText(true);
  assertAllRead();
}
