import { createDatabase } from '@lapwing/app/src/native/database/createDatabase.js';
import { expect, it } from 'vitest';
import { createSqliteStorageDouble } from './createSqliteStorageDouble.js';

const database = await createDatabase(createSqliteStorageDouble());
await database.executeBatch([{ sql: 'CREATE TABLE item (id PRIMARY KEY, value)' }]);

it.each([
  'INSERT INTO item VALUES (1, 2) ON CONFLICT DO NOTHING',
  'DELETE FROM item RETURNING id',
  'SELECT rank() OVER (ORDER BY id) FROM item',
  'SELECT count(*) FILTER (WHERE id > 1) FROM item',
  'SELECT id FROM item ORDER BY id NULLS LAST',
  'SELECT group_concat(id ORDER BY id) FROM item',
  'SELECT TRUE',
  'SELECT iif(1, 2, 3)',
  'SELECT floor(1.5)',
  "SELECT * FROM json_each('[]')",
  'UPDATE item SET value = other.id FROM (SELECT 1 AS id) other',
  'ALTER TABLE item RENAME COLUMN value TO amount',
])('rejects SQL newer than 3.18: %s', async sql => {
  await expect(database.queryRows(sql)).rejects.toThrow('SQLite 3.18 does not support');
});

it.each([
  "SELECT id FROM item WHERE value = 'TRUE -> iif(' -- RETURNING",
  'UPDATE item SET value = (SELECT max(id) FROM item) WHERE id IN (SELECT id FROM item)',
  'SELECT group_concat(id) FROM (SELECT id FROM item ORDER BY id) GROUP BY id',
  'CREATE INDEX IF NOT EXISTS itemValue ON item (value)',
])('accepts SQL that 3.18 has: %s', async sql => {
  expect(await database.queryRows(sql)).toEqual([]);
});
