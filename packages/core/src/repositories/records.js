// A stored record is `{record, deletedAtMs}`. A cursor maps each table name to the `[changeSeq, id]`
// of the last change that has been read.
import { groupBy, indexById, listIds } from '@lapwing/shared/collections.js';
import { isTombstone } from '@lapwing/shared/records/liveness.js';
import { ignoreDamage } from '@lapwing/shared/storage/storageErrors.js';
import { attempt } from 'es-toolkit/util';
import { buildDeleteStatements, buildInsertStatements, queryRowsForIds } from '../db/statements.js';
import { parseStoredJson } from '../db/storedValues.js';

export const PURGE_JOB = 'purge';

const START_POSITION = [-1, ''];
const PENDING_SQL = 'FROM records WHERE tableName = ? AND (changeSeq, id) > (?, ?)';
const DUE_SQL = `FROM records INDEXED BY records_unpurged
  WHERE isPurged = 0 AND deletedAtMs IS NOT NULL AND deletedAtMs <= ?`;

const RECORD_COLUMNS_SQL = `id, fields,
  (SELECT measurement FROM record_measurements WHERE id = records.id AND tableName = 'sources') AS measurement`;

function toRecord(database, row) {
  const fields = parseStoredJson(database, row.fields);
  if (row.measurement != null) fields.measurement = parseStoredJson(database, row.measurement);
  return { id: row.id, fields };
}

/** Null if `row` is damaged. */
const toIntactRecord = (database, row) => attempt(() => toRecord(database, row))[1];

export async function readStoredRecords(database, tableName, ids) {
  const buildSql = placeholders =>
    `SELECT ${RECORD_COLUMNS_SQL}, deletedAtMs FROM records WHERE tableName = ? AND id IN (${placeholders})`;
  const rows = await queryRowsForIds(database, ids, buildSql, [tableName]);
  return rows.map(row => ({ record: toRecord(database, row), deletedAtMs: row.deletedAtMs }));
}

function freezeDeeply(value) {
  if (value instanceof Object) Object.values(value).forEach(freezeDeeply);
  return Object.freeze(value);
}

/**
 * Returns a function that reads `toValues(record)` of each live, undamaged record of a table other than
 * `sources`. Calls share the values of a row for as long as its text is the same, so they are frozen.
 */
export function createLiveValuesReader(tableName, toValues) {
  const sql = `SELECT id, fields FROM records
    WHERE tableName = ? AND +deletedAtMs IS NULL ORDER BY changeSeq, id`;
  const cachesByDatabase = new WeakMap();
  return async database => {
    const entries = (await database.queryRows(sql, [tableName])).flatMap(row => {
      const cached = cachesByDatabase.get(database)?.get(row.id);
      if (cached?.fields === row.fields) return cached;
      const record = toIntactRecord(database, row);
      return record ? { ...row, values: freezeDeeply(toValues(record)) } : [];
    });
    cachesByDatabase.set(database, indexById(entries));
    return entries.map(({ values }) => values);
  };
}

export const hasRecords = async database =>
  (await database.queryRows('SELECT 1 FROM records LIMIT 1', [])).length > 0;

/** Those of `keys`, `{tableName, id}`, that have a record. */
export async function readStoredKeys(database, keys) {
  const buildSql = placeholders =>
    `SELECT tableName, id FROM records WHERE tableName = ? AND id IN (${placeholders})`;
  const results = [...groupBy(keys, key => key.tableName)].map(([tableName, tableKeys]) =>
    queryRowsForIds(database, listIds(tableKeys), buildSql, [tableName]),
  );
  return (await Promise.all(results)).flat();
}

/** The ids of the records that have the field `fieldName`. This reads the whole table. */
export async function readIdsWithField(database, tableName, fieldName) {
  const sql = 'SELECT id FROM records WHERE tableName = ? AND instr(fields, ?)';
  const rows = await database.queryRows(sql, [tableName, `${JSON.stringify(fieldName)}:`]);
  return listIds(rows);
}

/** Gives the records of the transaction that it starts a new `changeSeq`. */
export const ADVANCE_CHANGE_SEQ_STATEMENT = {
  sql: 'UPDATE device SET changeSeq = changeSeq + 1',
  params: [],
};

export async function readChangeSeq(database) {
  return (await database.queryRows('SELECT changeSeq FROM device', []))[0].changeSeq;
}

function buildMeasurementStatements(writes) {
  const rows = [];
  const purgedIds = [];
  for (const { record, previousRecord } of writes) {
    const { measurement } = record.fields;
    if (measurement === previousRecord.fields.measurement) continue;
    if (measurement) rows.push({ id: record.id, measurement: JSON.stringify(measurement) });
    else purgedIds.push(record.id);
  }
  return [
    ...buildDeleteStatements('record_measurements', 'id', purgedIds),
    ...buildInsertStatements('record_measurements', rows, { onConflict: 'REPLACE' }),
  ];
}

/** `writes` are `{record, previousRecord, deletedAtMs}`. */
export function buildRecordWriteStatements(tableName, writes) {
  const rows = writes.map(({ record, deletedAtMs }) => ({
    tableName,
    id: record.id,
    deletedAtMs,
    isPurged: Number(deletedAtMs !== null && isTombstone(record)),
    fields: JSON.stringify({ ...record.fields, measurement: undefined }),
  }));
  const expressions = { changeSeq: '(SELECT changeSeq FROM device)' };
  return [
    ...buildInsertStatements('records', rows, { onConflict: 'REPLACE', expressions }),
    ...buildMeasurementStatements(writes),
  ];
}

/** Queues PURGE_JOB if a record that stopped being live by `deletedByMs` still has its content. */
export const buildPurgeEnqueueStatement = deletedByMs => ({
  sql: `INSERT OR REPLACE INTO jobs (type, subjectId) SELECT ?, ? ${DUE_SQL} LIMIT 1`,
  params: [PURGE_JOB, 'records', deletedByMs],
});

/** `{tableName, id}` for up to `limit` such records. */
export const readPurgeCandidates = (database, deletedByMs, limit) =>
  database.queryRows(`SELECT tableName, id ${DUE_SQL} LIMIT ?`, [deletedByMs, limit]);

const getPosition = (cursor, tableName) => cursor[tableName] ?? START_POSITION;

/** The number of records after `cursor`, by table name. */
export async function countPendingChanges(database, tableNames, cursor) {
  const columns = tableNames.map(name => `(SELECT COUNT(*) ${PENDING_SQL}) AS ${name}`);
  const params = tableNames.flatMap(name => [name, ...getPosition(cursor, name)]);
  return (await database.queryRows(`SELECT ${columns.join(', ')}`, params))[0];
}

/**
 * The first `limit` changes of a table after `cursor`, as `{changeSeq, id, textLength, parseRecord}`.
 * `parseRecord()` returns null for a damaged record.
 */
export async function readPendingChanges(database, tableName, cursor, limit) {
  const readRows = columnsSql =>
    database.queryRows(
      `SELECT changeSeq, ${columnsSql} ${PENDING_SQL} ORDER BY changeSeq, id LIMIT ?`,
      [tableName, ...getPosition(cursor, tableName), limit],
    );
  async function readSingleRow(position) {
    const sql = `SELECT ${RECORD_COLUMNS_SQL} FROM records INDEXED BY records_change
      WHERE tableName = ? AND changeSeq = ? AND id = ?`;
    const params = [tableName, position.changeSeq, position.id];
    return { ...(await database.queryRows(sql, params).catch(ignoreDamage))?.[0], ...position };
  }
  const rows =
    (await readRows(RECORD_COLUMNS_SQL).catch(ignoreDamage)) ??
    (await Promise.all((await readRows('id')).map(readSingleRow)));
  return rows.map(row => ({
    changeSeq: row.changeSeq,
    id: row.id,
    textLength: (row.fields?.length ?? 0) + (row.measurement?.length ?? 0),
    parseRecord: () => toIntactRecord(database, row),
  }));
}

/** The cursor that has, for each table, the earlier of two positions. */
export function selectEarliestCursor(cursor, otherCursor) {
  const selectPosition = tableName => {
    const [a, b] = [getPosition(cursor, tableName), getPosition(otherCursor, tableName)];
    return a[0] < b[0] || (a[0] === b[0] && a[1] < b[1]) ? a : b;
  };
  return Object.fromEntries(Object.keys(cursor).map(name => [name, selectPosition(name)]));
}
