// Every synced record has a version (`updatedAtMs`, then `updatedBy` as the tie-breaker) and the
// local sequence number of the transaction that last wrote it.

export const VERSION_COLUMNS_SQL = `
  updatedAtMs INTEGER NOT NULL,
  updatedBy TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  changeSeq INTEGER NOT NULL`;

/** The statements that create a table of synced records with `columnsSql` beside the usual ones. */
export function buildRecordTableSql(tableName, columnsSql) {
  return [
    `CREATE TABLE ${tableName} (id TEXT PRIMARY KEY NOT NULL, ${columnsSql}, ${VERSION_COLUMNS_SQL})`,
    `CREATE INDEX ${tableName}_change ON ${tableName} (changeSeq, id)`,
  ];
}
