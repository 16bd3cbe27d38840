import { healthSampleSchema } from '@lapwing/shared/schemas/healthSample.js';
import { buildPlaceholders } from '../db/statements.js';
import { defineRecordTable } from './recordTable.js';

export const healthSampleTable = defineRecordTable({
  tableName: 'health_samples',
  topics: ['healthSamples'],
  shape: healthSampleSchema.shape,
  toRow: values => values,
});

export function readHealthSamples(database, { types, fromDate, toDate }) {
  const sql = `SELECT date, type, value FROM health_samples
    WHERE date BETWEEN ? AND ? AND type IN (${buildPlaceholders(types)})
    ORDER BY date, type`;
  return database.queryRows(sql, [fromDate, toDate, ...types]);
}
