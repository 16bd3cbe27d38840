// `device` holds a random id and a counter. Android keeps its locale in `android_metadata`.
const TABLE_NAMES_SQL = `SELECT name FROM sqlite_master
  WHERE type = 'table' AND name NOT IN ('device', 'android_metadata', 'sqlite_sequence')`;

/** Lists the tables from the schema itself, so that none can be forgotten. */
export async function buildClearTableStatements(database) {
  const tables = await database.queryRows(TABLE_NAMES_SQL, []);
  return tables.map(({ name }) => ({ sql: `DELETE FROM ${name}`, params: [] }));
}

/** Deleted rows stay readable in free pages and in the journal until both files are rewritten. */
export async function eraseFreePages(database) {
  // None of these can run inside the transaction of executeBatch.
  for (const sql of [
    'PRAGMA journal_size_limit = 0',
    'VACUUM',
    'PRAGMA wal_checkpoint(TRUNCATE)',
  ]) {
    await database.queryRows(sql, []);
  }
}
