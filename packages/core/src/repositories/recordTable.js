import { buildInsertStatements, queryRowsForIds } from '../db/statements.js';
import { CHANGE_SEQ_SQL } from '../db/versioning.js';

const keepValue = value => value;

const COLUMN_CODECS = {
  text: { encode: keepValue, decode: keepValue },
  number: { encode: keepValue, decode: keepValue },
  boolean: { encode: value => (value ? 1 : 0), decode: Boolean },
  json: { encode: value => JSON.stringify(value ?? null), decode: JSON.parse },
};

/**
 * The repository of a table made by buildRecordTableSql. Sync and backup move its records without
 * knowing the feature. `columns` maps each column to text, number, boolean or json; `topic` is
 * announced after a write; `buildFollowUpStatements(records)` queues whatever depends on them.
 * A record from another device or a backup must, unless deleted, also pass the zod `schema`.
 */
export function defineRecordTable({ tableName, topic, columns, schema, buildFollowUpStatements }) {
  const columnTypes = {
    id: 'text',
    ...columns,
    updatedAtMs: 'number',
    updatedBy: 'text',
    deleted: 'boolean',
  };
  const convertColumns = (source, direction) =>
    Object.fromEntries(
      Object.entries(columnTypes).map(([name, type]) => [
        name,
        COLUMN_CODECS[type][direction](source[name]),
      ]),
    );
  const toRecord = row => convertColumns(row, 'decode');

  return {
    tableName,
    topic,
    columnTypes,
    schema,
    toRecord,

    /** Every record that is not deleted. */
    async readAll(database) {
      const sql = `SELECT * FROM ${tableName} WHERE deleted = 0`;
      return (await database.queryRows(sql, [])).map(toRecord);
    },

    /** The records with `ids`, tombstones included. */
    async readByIds(database, ids) {
      const buildSql = placeholders => `SELECT * FROM ${tableName} WHERE id IN (${placeholders})`;
      return (await queryRowsForIds(database, ids, buildSql)).map(toRecord);
    },

    async readRequiredColumnNames(database) {
      const columnRows = await database.queryRows(`PRAGMA table_info(${tableName})`, []);
      return columnRows.filter(column => column.notnull).map(column => column.name);
    },

    /** Inserts or replaces `records`, which carry their versions. */
    buildWriteStatements(records, { needsFollowUp = true } = {}) {
      if (records.length === 0) return [];
      const rows = records.map(record => convertColumns(record, 'encode'));
      const options = { onConflict: 'REPLACE', expressions: { changeSeq: CHANGE_SEQ_SQL } };
      return [
        ...buildInsertStatements(tableName, rows, options),
        ...((needsFollowUp && buildFollowUpStatements?.(records)) || []),
      ];
    },
  };
}
