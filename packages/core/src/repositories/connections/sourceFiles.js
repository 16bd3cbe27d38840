import { buildInsertStatements, buildStatementsForIds } from '../../db/statements.js';

/** The signature that each file of a source had when it was read, by path. */
export async function readFileSignatures(database, sourceId) {
  const sql = 'SELECT path, signature FROM source_files WHERE sourceId = ?';
  const rows = await database.queryRows(sql, [sourceId]);
  return new Map(rows.map(({ path, signature }) => [path, signature]));
}

export async function readFailedFiles(database, sourceId) {
  const sql = `SELECT path, error FROM source_files
    WHERE sourceId = ? AND error IS NOT NULL ORDER BY path DESC`;
  const rows = await database.queryRows(sql, [sourceId]);
  return rows.map(({ path, error }) => ({ path, error: JSON.parse(error) }));
}

export function buildFileWriteStatements(sourceId, files) {
  const rows = files.map(({ path, signature, error }) => ({
    sourceId,
    path,
    signature,
    error: error && JSON.stringify(error),
  }));
  return buildInsertStatements('source_files', rows, { onConflict: 'REPLACE' });
}

export const buildFileDeleteStatements = (sourceId, paths) =>
  buildStatementsForIds(
    paths,
    placeholders => `DELETE FROM source_files WHERE sourceId = ? AND path IN (${placeholders})`,
    [sourceId],
  );

export const buildSourceClearStatement = sourceId => ({
  sql: 'DELETE FROM source_files WHERE sourceId = ?',
  params: [sourceId],
});
