// A cursor maps each table name to the `[changeSeq, id]` of the last change that has been read.

const START_POSITION = [-1, ''];

const buildPendingSql = tableName => `FROM ${tableName} WHERE (changeSeq, id) > (?, ?)`;

const getPosition = (cursor, tableName) => cursor[tableName] ?? START_POSITION;

/** The number of records after `cursor`, by table name. */
export async function countPendingChanges(database, tableNames, cursor) {
  const columns = tableNames.map(name => `(SELECT COUNT(*) ${buildPendingSql(name)}) AS ${name}`);
  const params = tableNames.flatMap(name => getPosition(cursor, name));
  return (await database.queryRows(`SELECT ${columns.join(', ')}`, params))[0];
}

/** The first `limit` changes of a table after `cursor`, as `{changeSeq, id}`. */
export function readPendingChanges(database, tableName, cursor, limit) {
  const sql = `SELECT changeSeq, id ${buildPendingSql(tableName)} ORDER BY changeSeq, id LIMIT ?`;
  return database.queryRows(sql, [...getPosition(cursor, tableName), limit]);
}

/** The cursor that has, for each table, the earlier of two positions. */
export function selectEarliestCursor(cursor, otherCursor) {
  const selectPosition = tableName => {
    const [a, b] = [getPosition(cursor, tableName), getPosition(otherCursor, tableName)];
    return a[0] < b[0] || (a[0] === b[0] && a[1] < b[1]) ? a : b;
  };
  return Object.fromEntries(Object.keys(cursor).map(name => [name, selectPosition(name)]));
}

/** The sequence number of the latest transaction. */
export async function readChangeSeq(database) {
  return (await database.queryRows('SELECT changeSeq FROM device', []))[0].changeSeq;
}
