import {
  buildDeleteStatements,
  buildInsertStatements,
  buildUpdateStatements,
  queryRowsForIds,
} from '../db/statements.js';

// The derived rows of a deleted activity stay until its purge, so that undo recomputes nothing.
// Excluding the few activities that await it lets a query read a ranking index alone.
export const IS_LIVE_SQL =
  'activityId NOT IN (SELECT id FROM activities INDEXED BY activities_unpurged WHERE deleted = 1 AND isPurged = 0)';

export const ZONE_COLUMNS = ['zone1S', 'zone2S', 'zone3S', 'zone4S', 'zone5S'];

export async function readBests(database, activityId) {
  // Longer distances take longer and longer durations have less power, so this is size order.
  const sql = `SELECT kind, key, value FROM bests WHERE activityId = ?
    ORDER BY kind, CASE kind WHEN 'distance' THEN value ELSE -value END, length(key), key`;
  return (await database.queryRows(sql, [activityId])).map(({ kind, key, value }) => ({
    activityId,
    kind,
    key,
    [kind === 'distance' ? 'valueS' : 'valueW']: value,
  }));
}

export async function readZoneTimes(database, activityId) {
  const sql = 'SELECT * FROM zone_times WHERE activityId = ? ORDER BY metric';
  return (await database.queryRows(sql, [activityId])).map(row => ({
    metric: row.metric,
    timesS: ZONE_COLUMNS.map(column => row[column]),
  }));
}

/** The Set of those of `activityIds` that have a stored best. */
export async function readIdsWithBests(database, activityIds) {
  const buildSql = placeholders =>
    `SELECT DISTINCT activityId FROM bests WHERE activityId IN (${placeholders})`;
  const rows = await queryRowsForIds(database, activityIds, buildSql);
  return new Set(rows.map(row => row.activityId));
}

export const buildZoneTimeDeleteStatements = activityIds =>
  buildDeleteStatements('zone_times', 'activityId', activityIds);

export const buildDerivedDataDeleteStatements = activityIds => [
  ...buildDeleteStatements('bests', 'activityId', activityIds),
  ...buildZoneTimeDeleteStatements(activityIds),
];

/** `results` are `[{activityId, bests, zoneTimes}]`. */
export function buildDerivedDataInsertStatements(results) {
  const bestRows = results.flatMap(({ activityId, bests }) =>
    bests.map(({ kind, key, valueS, valueW }) => ({
      activityId,
      kind,
      key,
      value: valueS ?? valueW,
    })),
  );
  const zoneRows = results.flatMap(({ activityId, zoneTimes }) =>
    zoneTimes.map(({ metric, timesS }) => ({
      activityId,
      metric,
      ...Object.fromEntries(ZONE_COLUMNS.map((column, index) => [column, timesS[index]])),
    })),
  );
  return [
    ...buildInsertStatements('bests', bestRows),
    ...buildInsertStatements('zone_times', zoneRows),
  ];
}

/** `rows` are `[{id, trainingLoad}]`. */
export const buildTrainingLoadStatements = rows => buildUpdateStatements('activities', rows);
