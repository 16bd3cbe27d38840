import { buildDeleteStatements, buildInsertStatements, queryRowsForIds } from '../db/statements.js';

/** Each of `rows` is `{id, date, type}`. */
export const buildReadingInsertStatements = rows =>
  buildInsertStatements('health_readings', rows, { onConflict: 'IGNORE' });

export function readReadingRows(database, readingIds) {
  const buildSql = placeholders => `SELECT * FROM health_readings WHERE id IN (${placeholders})`;
  return queryRowsForIds(database, readingIds, buildSql);
}

export const deleteReadingRows = (database, readingIds) =>
  database.executeBatch(buildDeleteStatements('health_readings', 'id', readingIds));
