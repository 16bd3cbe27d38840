// Runs the library's patched JavaScript, which the double in createDatabase.test.js replaces.
import { databaseContract } from '@lapwing/test/contracts/databaseContract.js';
import { createSqliteModuleDouble } from '@lapwing/test/doubles/createSqliteStorageDouble.js';
import { createDatabase } from './createDatabase.js';

// The library starts each transaction from a timer.
jest.useRealTimers();

// The library remembers its open databases, so each test loads it again.
function openDatabase() {
  jest.resetModules();
  jest.requireActual('react-native').NativeModules.SQLite = createSqliteModuleDouble();
  return createDatabase(jest.requireActual('react-native-sqlite-storage'));
}

it.each(Object.entries(databaseContract))('%s', async (_title, runCase) => {
  await runCase(await openDatabase(), expect);
});

it('rolls back after a failed COMMIT, reports its cause, and stays usable', async () => {
  const database = await openDatabase();
  await database.executeBatch([
    { sql: 'CREATE TABLE item (id INTEGER PRIMARY KEY)' },
    { sql: 'CREATE TABLE child (itemId REFERENCES item (id) DEFERRABLE INITIALLY DEFERRED)' },
  ]);
  await expect(
    database.executeBatch([
      { sql: 'INSERT INTO item VALUES (1)' },
      { sql: 'INSERT INTO child VALUES (9)' },
    ]),
  ).rejects.toThrow('FOREIGN KEY constraint failed');
  await database.executeBatch([{ sql: 'INSERT INTO item VALUES (2)' }]);
  expect(await database.queryRows('SELECT id FROM item')).toEqual([{ id: 2 }]);
});
