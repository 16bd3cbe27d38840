import { createRecord } from '@lapwing/shared/records/fields.js';
import { describeSource } from '@lapwing/shared/sources/describeSource.js';
import { expect, it } from 'vitest';
import { createTransaction } from './createTransaction.js';

const addImportAt = (record, timeMs) =>
  createTransaction(null, { timeMs, deviceId: 'phone' }).addImport(record);

it.each([1000, 3000])('keeps the time of the first import after another at %i ms', timeMs => {
  const source = describeSource(addImportAt(addImportAt(createRecord('source'), 2000), timeMs));
  expect(source.imports).toHaveLength(2);
  expect(source.importedAtMs).toBe(2000);
});
