import Papa from 'papaparse';
import { LapwingError } from '../LapwingError.js';
import { readText } from './entryText.js';

const CHUNK_LENGTH = 2 ** 18;
const MAX_NUMBER_LENGTH = 64;
const DELIMITERS = [',', ';', '\t', '|'];
// A title and empty rows may precede the header.
const MAX_HEADER_ROW_NUMBER = 20;

// "1,500" or "1.500": a grouped integer or a fraction, depending on the table's decimal mark.
const AMBIGUOUS_NUMBER_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

const normalizeName = name =>
  name
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/[\s_]+/g, ' ');

function parseCellNumber(cell, decimalMark) {
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const text = cell.replace(/[\s'’]/g, '').replace('\u2212', '-');
  const marks = text.match(/[.,]/g) ?? [];
  const lastMark = marks.at(-1);
  const isInteger = AMBIGUOUS_NUMBER_PATTERN.test(text)
    ? lastMark !== decimalMark
    : lastMark === marks.at(-2);
  const value = Number(text.replace(isInteger ? /[.,]/g : /[.,](?=.*[.,])/g, '').replace(',', '.'));
  return text && Number.isFinite(value) ? value : null;
}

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

  getNumber(columnName) {
    return parseCellNumber(this.getText(columnName), this.table.decimalMark);
  }

  /** The value of each column that has this name. */
  listNumbers(columnName) {
    const { columnNames, decimalMark } = this.table;
    const cells = this.cells.filter((_, index) => columnNames[index] === columnName);
    return cells.map(cell => parseCellNumber(cell, decimalMark));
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
  const table = {
    columnNames,
    columnIndexes: new Map(columnNames.map((name, index) => [name, index])),
    decimalMark: delimiter !== ',' && /[;\t|]"?\d+,\d\d?"?[;\t|\r\n]/.test(text) ? ',' : '.',
  };
  let rowNumber = 0;
  const onCells = cells => {
    if (++rowNumber <= header.rowNumber || !cells.some(cell => cell.trim())) return;
    onRow(new CsvRow(table, cells, rowNumber), columnNames);
  };
  await parseRows(text, delimiter, { onCells, yieldIfDue: entry.yieldIfDue });
  return columnNames;
}
