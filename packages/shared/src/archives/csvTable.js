import Papa from 'papaparse';
import { LapwingError } from '../LapwingError.js';
import { detectDecimalMark, parseCellNumber, parseCellQuantity } from './csvNumbers.js';
import { readText } from './entryText.js';

const CHUNK_LENGTH = 2 ** 18;
const DELIMITERS = [',', ';', '\t', '|'];
// A title and empty rows may precede the header.
const MAX_HEADER_ROW_NUMBER = 20;

const normalizeName = name =>
  name
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/[\s_]+/g, ' ');

class CsvRow {
  constructor(table, cells, rowNumber) {
    this.table = table;
    this.cells = cells;
    this.rowNumber = rowNumber;
  }

  /** Empty if there is no such column. Of two columns with one name, the last counts. */
  getText(columnName) {
    const cell = this.cells[this.table.columnIndexes.get(columnName)] ?? '';
    return cell.trim();
  }

  /** Null for a cell that is not a number. */
  getNumber(columnName) {
    return parseCellNumber(this.getText(columnName), this.table.getDecimalMark);
  }

  /** For a value that must not be lost unnoticed; see parseCellQuantity. */
  getQuantity(columnName, factorsByUnit = { '': 1 }) {
    return parseCellQuantity(this.getText(columnName), factorsByUnit, this.table.getDecimalMark);
  }

  /** The value of each column that has this name. */
  listNumbers(columnName) {
    const { columnNames, getDecimalMark } = this.table;
    const cells = this.cells.filter((_, index) => columnNames[index] === columnName);
    return cells.map(cell => parseCellNumber(cell, getDecimalMark));
  }
}

// Papa Parse guesses the delimiter from the first rows, so a title row misleads it.
function findHeader(text, getColumnNames) {
  const head = text.slice(0, CHUNK_LENGTH);
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse(head, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    for (const [index, cells] of rows.entries()) {
      const columnNames = getColumnNames(cells.map(normalizeName));
      if (columnNames) return { delimiter, columnNames, rowNumber: index + 1 };
    }
  }
  return null;
}

function parseRows(text, delimiter, { onCells, yieldIfDue }) {
  return new Promise((resolve, reject) => {
    async function handleChunk({ data, errors }, parser) {
      parser.pause();
      const quoteError = errors.find(({ code }) => code === 'MissingQuotes');
      if (quoteError) throw new LapwingError('damaged_file', `Invalid CSV: ${quoteError.message}`);
      data.forEach(onCells);
      await yieldIfDue();
      parser.resume();
    }
    Papa.parse(text, {
      delimiter,
      chunkSize: CHUNK_LENGTH,
      chunk: (results, parser) => void handleChunk(results, parser).catch(reject),
      complete: resolve,
    });
  });
}

/** A `getColumnNames` for a header that has all of `requiredNames`. */
export const requireColumns =
  (...requiredNames) =>
  names =>
    requiredNames.every(name => names.includes(name)) ? names : null;

/**
 * Calls `onRow(row, columnNames)` for each row below the header that is not empty. The header is
 * the first row for whose lower-case cells `getColumnNames` returns names. Resolves those names, or
 * null if the entry has no such row.
 */
export async function readCsvTable(entry, getColumnNames, onRow) {
  const text = (await readText(entry)).replace(/\r\n?/g, '\n');
  const header = findHeader(text, getColumnNames);
  if (!header) return null;
  const { delimiter, columnNames } = header;
  const listHeadCells = () => Papa.parse(text.slice(0, CHUNK_LENGTH), { delimiter }).data.flat();
  let decimalMark = null;
  const table = {
    columnNames,
    columnIndexes: new Map(columnNames.map((name, index) => [name, index])),
    getDecimalMark: () => (decimalMark ??= detectDecimalMark(listHeadCells(), delimiter)),
  };
  let rowNumber = 0;
  const onCells = cells => {
    if (++rowNumber <= header.rowNumber || !cells.some(cell => cell.trim())) return;
    onRow(new CsvRow(table, cells, rowNumber), columnNames);
  };
  await parseRows(text, delimiter, { onCells, yieldIfDue: entry.yieldIfDue });
  return columnNames;
}
