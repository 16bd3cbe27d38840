import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { openSqlitePages } from '@lapwing/shared/storage/sqlitePages.js';
import Database from 'better-sqlite3';
import { expect, it } from 'vitest';

const NUMBERS = [0, 1, -1, 200, -40_000, 2 ** 31, -(2 ** 40), Number.MAX_SAFE_INTEGER, -0.1, null];
const ROWS = Array.from({ length: 300 }, (_, index) => [
  `key ${index}`,
  NUMBERS[index % NUMBERS.length],
  'Żółć 🏃'.repeat(index % 30 === 0 ? 11 * index : index % 7),
]);

/** A file with ROWS in a table of each kind. Apple's SQLite can reserve bytes in each page. */
function buildFile(pageSize, reservedSize) {
  const emptyDatabase = new Database(':memory:');
  emptyDatabase.exec(`PRAGMA page_size = ${pageSize}; PRAGMA user_version = 1`);
  const firstPage = emptyDatabase.serialize();
  firstPage[20] = reservedSize;
  firstPage.writeUInt16BE(pageSize - reservedSize, 105);
  const database = new Database(firstPage);
  for (const [name, suffix] of [
    ['a', ''],
    ['b', 'WITHOUT ROWID'],
  ]) {
    database.exec(`CREATE TABLE ${name} (key PRIMARY KEY, number, text) ${suffix}`);
    for (const row of ROWS)
      database
        .prepare(`INSERT INTO ${name} VALUES (?, ?, ?)`)
        .run(row.map(value => (Number.isInteger(value) ? BigInt(value) : value)));
  }
  return database.serialize();
}

async function readRows(bytes, badOffset = -1) {
  async function readChunk(offset, length) {
    if (offset <= badOffset && badOffset < offset + length)
      throw new LapwingError('file_error', 'EIO');
    return new Uint8Array(bytes.subarray(offset, offset + length));
  }
  const pages = await openSqlitePages({ byteCount: bytes.length, readChunk });
  const rows = [];
  for (const pageNumber of pages.pageNumbers) {
    for (const cell of (await pages.readPage(pageNumber)).cells)
      if (/^.t.t$/.test(cell.signature)) rows.push(await pages.readValues(cell, 3));
  }
  return rows.sort();
}

const EXPECTED_ROWS = [...ROWS, ...ROWS].sort();

it.each([
  [1024, 0],
  [4096, 0],
  [4096, 12],
  [32_768, 0],
])('reads pages of %i bytes with %i reserved, with and without the header', async (...layout) => {
  const bytes = buildFile(...layout);
  expect(await readRows(bytes)).toEqual(EXPECTED_ROWS);
  expect(await readRows(bytes.fill(0, 0, layout[0]))).toEqual(EXPECTED_ROWS);
});

it('reads around a sector that the drive cannot read', async () => {
  expect(await readRows(buildFile(4096, 0), 100)).toEqual(EXPECTED_ROWS);
});
