// A source of health readings is an entry type (see accountExports.js) with `readEntry`.
import { findHeader, readCsvTable } from '../csvTable.js';
import { readJsonItems } from '../entryJson.js';
import { createMissingValueError } from '../rowErrors.js';
import { parseItem } from './exportFields.js';

/** For a JSON list. `toReading(item)` receives each item as parsed by `schema`, and may return null. */
export const defineJsonReadings = (pattern, schema, toReading) => ({
  pattern,
  readEntry: (entry, archive) =>
    readJsonItems(entry, item => archive.addReading(toReading(parseItem(schema, item)))),
});

/** For a table. `toReading(row, getUtcOffsetS)` receives each row. */
export const defineCsvReadings = (pattern, getColumnNames, toReading) => ({
  pattern,
  matchesHead: head => findHeader(head, getColumnNames),
  readEntry: (entry, archive) =>
    readCsvTable(entry, getColumnNames, row => {
      row.assertIntact();
      const reading = toReading(row, archive.getUtcOffsetS);
      // A row can exist for another of its values, such as the body fat.
      if (reading.value === null && !row.cells.some(cell => /^[\d.,]+$/.test(cell)))
        throw createMissingValueError('value');
      archive.addReading(reading);
    }),
});

export async function readReadings(archive, sources) {
  for (const source of sources)
    await archive.readEntries(source, entry => source.readEntry(entry, archive));
}
