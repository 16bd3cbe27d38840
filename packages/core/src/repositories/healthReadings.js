import { buildDeleteStatements, buildInsertStatements, queryRowsForIds } from '../db/statements.js';

/** Each of `rows` is `{id, date, type}`. */
export async function insertReadingRows(database, rows) {
  const statements = buildInsertStatements('health_readings', rows, { onConflict: 'IGNORE' });
  if (statements.length > 0) await database.executeBatch(statements);
}

export function readReadingRows(database, readingIds) {
  const buildSql = placeholders => `SELECT * FROM health_readings WHERE id IN (${placeholders})`;
  return queryRowsForIds(database, readingIds, buildSql);
}

export const deleteReadingRows = (database, readingIds) =>
  database.executeBatch(buildDeleteStatements('health_readings', 'id', readingIds));
