import { healthSampleSchema } from '@lapwing/shared/schemas/healthSample.js';
import {
  buildDeleteStatements,
  buildInsertStatements,
  buildPlaceholders,
  queryRowsForIds,
} from '../db/statements.js';
import { defineRecordTable } from './defineRecordTable.js';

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

/** Each of `rows` is `{id, date, type}`. */
export const buildReadingInsertStatements = rows =>
  buildInsertStatements('health_readings', rows, { onConflict: 'IGNORE' });

export function readReadingRows(database, readingIds) {
  const buildSql = placeholders => `SELECT * FROM health_readings WHERE id IN (${placeholders})`;
  return queryRowsForIds(database, readingIds, buildSql);
}

export const deleteReadingRows = (database, readingIds) =>
  database.executeBatch(buildDeleteStatements('health_readings', 'id', readingIds));
