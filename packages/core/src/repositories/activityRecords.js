import {
  FIX_TOLERANCE_MS,
  getFixTimeMs,
  START_TOLERANCE_MS,
} from '@lapwing/shared/activity/duplicates.js';
import { listIds } from '@lapwing/shared/collections.js';
import { AUTOMATIC_CHANGE_SUFFIX } from '@lapwing/shared/sync/versions.js';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import {
  buildDeleteStatements,
  buildInsertStatements,
  buildStatementsForIds,
  buildUpdateStatements,
  queryRowsForIds,
} from '../db/statements.js';
import { CHANGE_SEQ_SQL } from '../db/versioning.js';
import {
  LINK_SEPARATOR_CODE,
  LINK_TABLES,
  RECORD_COLUMNS_SQL,
  toActivityRecord,
  toActivityRow,
  toDetailRow,
  toDetailRowWithoutMeasurement,
} from './activityRows.js';

const LINK_COLUMNS_SQL = LINK_TABLES.map(
  ({ tableName, columnName, field }) =>
    `(SELECT group_concat(${columnName}, char(${LINK_SEPARATOR_CODE})) FROM ${tableName} link
      WHERE link.activityId = activities.id) AS ${field}`,
);

const SELECT_RECORDS_SQL = `SELECT ${RECORD_COLUMNS_SQL}, ${LINK_COLUMNS_SQL}
  FROM activities JOIN activity_details ON activity_details.activityId = activities.id`;

/** The records with `activityIds`, deleted ones included, in no particular order. */
export async function readActivityRecords(database, activityIds) {
  const buildSql = placeholders => `${SELECT_RECORDS_SQL} WHERE id IN (${placeholders})`;
  return (await queryRowsForIds(database, activityIds, buildSql)).map(toActivityRecord);
}

/** The stored records that share a source id with one of `records` or start at about its time. */
export async function readDuplicateCandidates(database, records) {
  const probes = records.flatMap(({ measurement, sourceIds }) =>
    (sourceIds.length > 0 ? sourceIds : ['']).map(sourceId => [
      sourceId,
      measurement.startTimeMs,
      getFixTimeMs(measurement, 'firstFix') ?? measurement.startTimeMs,
    ]),
  );
  const probeTuples = probes.map(() => '(?, CAST(? AS REAL), CAST(? AS REAL))');
  const buildRangeSql = (column, toleranceMs) =>
    `BETWEEN probe.${column} - ${toleranceMs} AND probe.${column} + ${toleranceMs}`;
  const sql = `${SELECT_RECORDS_SQL} WHERE id IN (
    WITH probe (sourceId, startMs, fixMs) AS (VALUES ${probeTuples.join(',')})
    SELECT activityId FROM probe CROSS JOIN activity_sources USING (sourceId)
    UNION ALL SELECT id FROM probe CROSS JOIN activities
      ON startTimeMs ${buildRangeSql('startMs', START_TOLERANCE_MS)}
    UNION ALL SELECT activityId FROM probe CROSS JOIN activity_details
      ON measuredStartTimeMs ${buildRangeSql('startMs', START_TOLERANCE_MS)}
    UNION ALL SELECT activityId FROM probe CROSS JOIN activity_details
      ON firstFixTimeMs ${buildRangeSql('fixMs', FIX_TOLERANCE_MS)}
  ) ORDER BY id`;
  return (await database.queryRows(sql, probes.flat())).map(toActivityRecord);
}

/** Those of `activityIds` that exist and are not deleted. */
export async function readLiveActivityIds(database, activityIds) {
  const buildSql = placeholders =>
    `SELECT id FROM activities WHERE +deleted = 0 AND id IN (${placeholders})`;
  return listIds(await queryRowsForIds(database, activityIds, buildSql));
}

export async function readUnpurgedDeletedIds(database) {
  const sql = 'SELECT id FROM activities WHERE deleted = 1 AND isPurged = 0';
  return listIds(await database.queryRows(sql, []));
}

function buildLinkInsertStatements({ tableName, columnName, field }, records) {
  const toLinkRows = record =>
    record[field].map(value => ({ activityId: record.id, [columnName]: value }));
  return buildInsertStatements(tableName, records.flatMap(toLinkRows));
}

/** Writes `records`, first removing the rows of `replacedIds`. */
export function buildRecordWriteStatements(records, replacedIds) {
  const expressions = { changeSeq: CHANGE_SEQ_SQL };
  return [
    ...LINK_TABLES.flatMap(({ tableName }) =>
      buildDeleteStatements(tableName, 'activityId', replacedIds),
    ),
    ...buildDeleteStatements('activity_details', 'activityId', replacedIds),
    ...buildDeleteStatements('activities', 'id', replacedIds),
    ...buildInsertStatements('activities', records.map(toActivityRow), { expressions }),
    ...buildInsertStatements('activity_details', records.map(toDetailRow)),
    ...LINK_TABLES.flatMap(linkTable => buildLinkInsertStatements(linkTable, records)),
  ];
}

/** Each entry's row with only its key, which comes first, and the columns that some entry changes. */
function buildPatchRows(entries, toRow) {
  const rows = entries.map(({ record }) => toRow(record));
  const previousRows = entries.map(({ previousRecord }) => toRow(previousRecord));
  const columnNames = Object.keys(rows[0] ?? {}).filter(
    (name, columnIndex) =>
      columnIndex === 0 || rows.some((row, index) => row[name] !== previousRows[index][name]),
  );
  return rows.map(row => pick(row, columnNames));
}

function buildLinkUpdateStatements(linkTable, entries) {
  const { tableName, field } = linkTable;
  const records = entries
    .filter(({ record, previousRecord }) => !isEqual(record[field], previousRecord[field]))
    .map(({ record }) => record);
  return [
    ...buildDeleteStatements(tableName, 'activityId', listIds(records)),
    ...buildLinkInsertStatements(linkTable, records),
  ];
}

/**
 * Has the effect of buildRecordWriteStatements for `entries`, `[{record, previousRecord}]`, but leaves
 * unchanged columns, links and indexes alone. Each `previousRecord` must be exactly what is stored.
 */
export function buildRecordUpdateStatements(entries) {
  const isRemeasured = entries.some(
    ({ record, previousRecord }) => record.measurement !== previousRecord.measurement,
  );
  return [
    ...buildUpdateStatements('activities', buildPatchRows(entries, toActivityRow), {
      changeSeq: CHANGE_SEQ_SQL,
    }),
    ...buildUpdateStatements(
      'activity_details',
      buildPatchRows(entries, isRemeasured ? toDetailRow : toDetailRowWithoutMeasurement),
    ),
    ...LINK_TABLES.flatMap(linkTable => buildLinkUpdateStatements(linkTable, entries)),
  ];
}

/** Deletes activities, or restores ones that are not yet purged, under a version from `version`. */
export function buildSetDeletedStatements(activityIds, deleted, version) {
  return buildStatementsForIds(
    activityIds,
    placeholders => `UPDATE activities
      SET deleted = ${Number(deleted)}, updatedAtMs = MAX(?, updatedAtMs + 1), updatedBy = ?,
        changeSeq = ${CHANGE_SEQ_SQL}
      WHERE +deleted = ${Number(!deleted)} AND isPurged = 0 AND id IN (${placeholders})`,
    [version.updatedAtMs, version.updatedBy],
  );
}

/** Removes every link to `equipmentIds`, as an automatic change that overwrites no edit. */
export function buildEquipmentUnlinkStatements(equipmentIds) {
  const buildVersionSql = placeholders => `UPDATE activities
    SET updatedBy = updatedBy || ?, changeSeq = ${CHANGE_SEQ_SQL}
    WHERE id IN (SELECT activityId FROM activity_equipment WHERE equipmentId IN (${placeholders}))`;
  return [
    ...buildStatementsForIds(equipmentIds, buildVersionSql, [AUTOMATIC_CHANGE_SUFFIX]),
    ...buildDeleteStatements('activity_equipment', 'equipmentId', equipmentIds),
  ];
}
