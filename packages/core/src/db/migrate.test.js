import { createTestDatabase } from '@lapwing/test/support/createTestServices.js';
import { expect, test } from 'vitest';
import { migrateDatabase } from './migrate.js';

const FIRST_MIGRATION = ['CREATE TABLE first (value TEXT)', "INSERT INTO first VALUES ('kept')"];
const SECOND_MIGRATION = ['CREATE TABLE second (value TEXT)'];

async function describeDatabase(database) {
  const [{ user_version: version }] = await database.queryRows('PRAGMA user_version');
  const tables = await database.queryRows('SELECT name FROM sqlite_master ORDER BY name');
  const rows = await database.queryRows('SELECT value FROM first');
  return { version, tableNames: tables.map(table => table.name), rowCount: rows.length };
}

test('applies only the migrations that the database lacks', async () => {
  const database = await createTestDatabase({ isMigrated: false });
  await migrateDatabase(database, [FIRST_MIGRATION]);
  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);
  const expected = { version: 2, tableNames: ['first', 'second'], rowCount: 1 };
  expect(await describeDatabase(database)).toEqual(expected);
});

test('rolls a failed migration back whole', async () => {
  const database = await createTestDatabase({ isMigrated: false });
  const migrations = [FIRST_MIGRATION, [...SECOND_MIGRATION, 'DROP TABLE missing']];
  await expect(migrateDatabase(database, migrations)).rejects.toThrow();
  expect(await describeDatabase(database)).toEqual({
    version: 1,
    tableNames: ['first'],
    rowCount: 1,
  });
});

test('refuses a database from a newer version and leaves it untouched', async () => {
  const database = await createTestDatabase({ isMigrated: false });
  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);
  const expected = await describeDatabase(database);
  await expect(migrateDatabase(database, [FIRST_MIGRATION])).rejects.toMatchObject({
    code: 'database_too_new',
  });
  expect(await describeDatabase(database)).toEqual(expected);
});
