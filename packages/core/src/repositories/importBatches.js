// A batch is `{id, kind, name, startedAtMs}`. `kind` is file, health, service or device.
import { buildInsertStatements } from '../db/statements.js';

/** Lists the batch among the past imports, unless it is there. */
export const buildBatchInsertStatements = ({ id, kind, name, startedAtMs }) =>
  buildInsertStatements('import_batches', [{ id, kind, name, startedAtMs }], {
    onConflict: 'IGNORE',
  });

/** Adds to the counts of a listed batch. */
export const buildBatchCountStatement = (
  batchId,
  { importedCount = 0, skippedCount = 0, failedCount = 0 },
) => ({
  sql: `UPDATE import_batches SET importedCount = importedCount + ?,
    skippedCount = skippedCount + ?, failedCount = failedCount + ? WHERE id = ?`,
  params: [importedCount, skippedCount, failedCount, batchId],
});

/** Replaces them. */
export const buildBatchResultStatement = (
  batchId,
  { importedCount, skippedCount, failedCount },
) => ({
  sql: 'UPDATE import_batches SET importedCount = ?, skippedCount = ?, failedCount = ? WHERE id = ?',
  params: [importedCount, skippedCount, failedCount, batchId],
});

export const buildBatchUndoneStatement = batchId => ({
  sql: 'UPDATE import_batches SET isUndone = 1 WHERE id = ?',
  params: [batchId],
});

const toBatch = row => ({ ...row, isUndone: Boolean(row.isUndone) });

/** The latest first. */
export async function readBatches(database, limit) {
  const sql = 'SELECT * FROM import_batches ORDER BY rowid DESC LIMIT CAST(? AS INTEGER)';
  return (await database.queryRows(sql, [limit])).map(toBatch);
}

export async function readBatch(database, batchId) {
  const [row] = await database.queryRows('SELECT * FROM import_batches WHERE id = ?', [batchId]);
  return row ? toBatch(row) : null;
}
