import { databaseContract } from '@lapwing/test/contracts/databaseContract.js';
import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import { createSqliteStorageDouble } from '@lapwing/test/doubles/createSqliteStorageDouble.js';
import { expect, it, vi } from 'vitest';
import { createDatabase } from './createDatabase.js';

describeContract('phone database', databaseContract, () =>
  createDatabase(createSqliteStorageDouble()),
);

it('opens the database in the location that iOS backs up', async () => {
  const openDatabase = vi.fn(createSqliteStorageDouble().openDatabase);
  await createDatabase({ openDatabase });
  expect(openDatabase.mock.calls[0][0].location).toBe('Library');
});

it.each([
  ['fails', (_options, _onSuccess, onError) => onError(new Error('Could not open database'))],
  ['never calls back', () => {}],
])('rejects with database_error when opening %s', async (_title, openDatabase) => {
  vi.useFakeTimers();
  const result = createDatabase({ openDatabase }).catch(error => error.code);
  await vi.runAllTimersAsync();
  expect(await result).toBe('database_error');
});
