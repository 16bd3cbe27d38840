import { readCsvTable } from './csvTable.js';
import { detectDayFirst, parseDateText } from './dateText.js';

/**
 * Calls `onRow(row, time)` for each row of a CSV entry that has a date in `dateColumnName`. An
 * invalid row is skipped, and the first error is thrown after all other rows have been read.
 */
export async function readDatedRows(entry, { getColumnNames, dateColumnName }, onRow) {
  const getDateText = row => row.getText(dateColumnName);
  const rows = [];
  await readCsvTable(entry, getColumnNames, row => {
    if (/\d/.test(getDateText(row))) rows.push(row);
  });
  const isDayFirst = detectDayFirst(rows.map(getDateText));
  let firstError = null;
  for (const row of rows) {
    try {
      onRow(row, parseDateText(getDateText(row), isDayFirst));
    } catch (error) {
      firstError ??= error;
    }
  }
  if (firstError) throw firstError;
}
