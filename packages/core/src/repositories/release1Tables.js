// The rows of release 1 that migration 3 has set aside in the tables `release1_<name>`.
import { findLegOrigin } from '@lapwing/shared/records/release1Records.js';
import { buildDeleteStatements } from '../db/statements.js';
import { parseStoredJson } from '../db/storedValues.js';
import { UNCOPIED_SINCE_KEY } from './localState.js';

const PREFIX = 'release1_';
const MAX_LEG_COUNT = 20;
const JSON_COLUMN_NAMES = [
  'bounds',
  'defaultFor',
  'listFilter',
  'listSort',
  'points',
  'measurement',
];
const BOOLEAN_COLUMN_NAMES = ['deleted', 'isPurged', 'isIndoor', 'countsIndoor'];
const LIST_COLUMN_NAMES = ['sourceIds', 'tags', 'equipmentIds'];
export const LIST_SEPARATOR = String.fromCharCode(31);

// These kept their rows, also for an activity that the conversion has joined with another.
const DERIVED_TABLE_NAMES = [
  'bests',
  'zone_times',
  'segment_efforts',
  'activity_laps',
  'activity_overviews',
  'activity_positions',
  'place_answers',
];

function decodeColumn(database, name, value) {
  if (JSON_COLUMN_NAMES.includes(name)) return parseStoredJson(database, value);
  if (LIST_COLUMN_NAMES.includes(name)) return value?.split(LIST_SEPARATOR).sort() ?? [];
  return BOOLEAN_COLUMN_NAMES.includes(name) ? Boolean(value) : value;
}

/** A row as a backup of format 1 has it. */
export const decodeRelease1Row = (database, row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [name, decodeColumn(database, name, value)]),
  );

/** The number of remaining rows by table name, in the order of conversion. Empty once it is over. */
export async function countRelease1Rows(database) {
  const tables = await database.queryRows(
    `SELECT substr(name, ${PREFIX.length + 1}) AS name FROM sqlite_master
      WHERE type = 'table' AND name GLOB '${PREFIX}*' ORDER BY sqlite_master.name = '${PREFIX}activities'`,
    [],
  );
  if (tables.length === 0) return [];
  const columns = tables.map(({ name }) => `(SELECT COUNT(*) FROM ${PREFIX}${name}) AS ${name}`);
  const [counts] = await database.queryRows(`SELECT ${columns}`, []);
  return tables.map(({ name }) => ({ tableName: name, rowCount: counts[name] }));
}

/** The next `records` of a table, as a backup of format 1 has them, and the statements that remove them. */
export async function readRelease1Slice(database, tableName, limit) {
  const sql = `SELECT rowid AS rowId, * FROM ${PREFIX}${tableName} ORDER BY rowid
    LIMIT ${limit + MAX_LEG_COUNT}`;
  const candidates = (await database.queryRows(sql, [])).map(row =>
    decodeRelease1Row(database, row),
  );
  // The legs of one event are linked within a slice, so it does not end between them.
  const lastOrigin = candidates.length > limit && findLegOrigin(candidates[limit - 1]);
  const records = candidates.filter(
    (record, index) => index < limit || (lastOrigin && findLegOrigin(record) === lastOrigin),
  );
  return {
    records,
    deleteStatements: buildDeleteStatements(
      PREFIX + tableName,
      'rowid',
      records.map(({ rowId }) => rowId),
    ),
  };
}

/** Notes the earliest change to an activity after the last export or sync, if there is one. */
export const MARK_UNCOPIED_RELEASE1_STATEMENT = {
  sql: `INSERT OR IGNORE INTO local_values SELECT ?, MIN(updatedAtMs) FROM ${PREFIX}activities
        WHERE updatedAtMs > (SELECT IFNULL(MAX(lastSyncAtMs), 0) FROM sync_peers)
          AND updatedAtMs > (SELECT TOTAL(value) FROM local_values WHERE key = 'lastExportAtMs')`,
  params: [UNCOPIED_SINCE_KEY],
};

export const dropRelease1Tables = (database, tableNames) =>
  database.executeBatch(
    [
      ...tableNames.map(name => `DROP TABLE ${PREFIX}${name}`),
      ...DERIVED_TABLE_NAMES.map(
        name => `DELETE FROM ${name} WHERE activityId NOT IN (SELECT id FROM activities)`,
      ),
    ].map(sql => ({ sql, params: [] })),
  );
