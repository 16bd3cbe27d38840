import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { createTestDirectory } from '@lapwing/test/support/connectTestHost.js';
import { beforeEach, expect, it } from 'vitest';
import { createDatabase } from '../adapters/createDatabase.js';
import {
  createDatabaseBackups,
  writeDailyBackup,
  writeMigrationBackup,
} from './databaseBackups.js';

let database;
let directory;

const executeSql = sql => database.executeBatch([{ sql }]);

async function countBackupRows(fileName) {
  const backup = createDatabase(join(directory, fileName));
  const rows = await backup.queryRows('SELECT * FROM days');
  backup.close();
  return rows.length;
}

beforeEach(async () => {
  const dataDirectory = await createTestDirectory();
  directory = join(dataDirectory, 'backups');
  database = createDatabase(join(dataDirectory, 'lapwing.db'));
  await executeSql('CREATE TABLE days (value)');
  return database.close;
});

it('keeps the first backup of each of the last five days', async () => {
  for (let dayIndex = 0; dayIndex < 8; dayIndex += 0.5) {
    await executeSql('INSERT INTO days VALUES (1)');
    await writeDailyBackup(database, directory, dayIndex * MILLISECONDS_PER_DAY);
  }
  expect(await readdir(directory)).toEqual([4, 5, 6, 7, 8].map(day => `daily-1970-01-0${day}.db`));
  expect(await countBackupRows('daily-1970-01-08.db')).toBe(15);
});

it('deletes every backup, also one that is being written', async () => {
  const errors = [];
  const options = {
    database,
    clock: { getTimeMs: () => 0 },
    reportError: error => errors.push(error),
  };
  const backups = createDatabaseBackups(options, directory);
  backups.start();
  await backups.deleteBackups();
  await backups.stop();
  await expect(readdir(directory)).rejects.toMatchObject({ code: 'ENOENT' });
  expect(errors).toEqual([]);
});

it.each([
  [0, []],
  [2, ['version-2.db']],
  [3, []],
])('backs up version %i before a migration to version 3 as %j', async (version, expectedNames) => {
  await executeSql(`PRAGMA user_version = ${version}`);
  await writeMigrationBackup(database, directory, 3);
  expect(await readdir(directory).catch(() => [])).toEqual(expectedNames);
});
