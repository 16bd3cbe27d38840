import { indexById, listIds } from '@lapwing/shared/collections.js';
import { omit } from 'es-toolkit/object';
import { buildDeleteStatements, buildInsertStatements, queryRowsForIds } from '../db/statements.js';

const ACTIVITIES_BY_KEY_SQL = `FROM source_keys CROSS JOIN sources ON sources.id = source_keys.sourceId
  CROSS JOIN activity_details USING (groupId)`;

export const CLEAR_RESULTS_STATEMENT = { sql: 'DELETE FROM health_import_results', params: [] };

const toLogEntry = row => ({
  ...row,
  error: JSON.parse(row.error),
  needsRouteConsent: Boolean(row.needsRouteConsent),
  needsReread: Boolean(row.needsReread),
});

export function buildLogEntryStatements(entry) {
  const row = {
    ...entry,
    error: entry.error && JSON.stringify(entry.error),
    needsRouteConsent: Number(entry.needsRouteConsent),
    needsReread: Number(entry.needsReread),
  };
  return buildInsertStatements('health_workouts', [row], { onConflict: 'REPLACE' });
}

export async function readLogEntries(database, workoutIds) {
  const buildSql = placeholders => `SELECT * FROM health_workouts WHERE id IN (${placeholders})`;
  return (await queryRowsForIds(database, workoutIds, buildSql)).map(toLogEntry);
}

/** Workouts that failed or may still gain data, least recently read first. */
export async function readEntriesToReread(database, limit) {
  const sql = 'SELECT * FROM health_workouts WHERE needsReread = 1 ORDER BY readAtMs LIMIT ?';
  return (await database.queryRows(sql, [limit])).map(toLogEntry);
}

/**
 * The latest `limit` workouts and the latest `limit` that are not stored, newest first. Their
 * `activityId` is found by origin key, which follows a merge.
 */
export async function readRecentEntries(database, limit) {
  const sql = `SELECT recent.*, (
      SELECT activityId ${ACTIVITIES_BY_KEY_SQL} CROSS JOIN activities ON activities.id = activityId
      WHERE key = recent.sourceId AND deleted = 0
    ) AS activityId
    FROM (
      SELECT * FROM (SELECT * FROM health_workouts ORDER BY startMs DESC LIMIT ?)
      UNION SELECT * FROM
        (SELECT * FROM health_workouts WHERE outcome IS NULL ORDER BY startMs DESC LIMIT ?)
    ) recent ORDER BY startMs DESC`;
  return (await database.queryRows(sql, [limit, limit])).map(toLogEntry);
}

export async function readWithheldRouteId(database, activityId) {
  const sql = `SELECT id FROM health_workouts WHERE needsRouteConsent = 1 AND EXISTS (
    SELECT 1 ${ACTIVITIES_BY_KEY_SQL}
    WHERE key = health_workouts.sourceId AND activityId = ? AND lat IS NULL)`;
  const [row] = await database.queryRows(sql, [activityId]);
  return row?.id ?? null;
}

export function buildAnnouncementStatements(activityIds) {
  const rows = activityIds.map(activityId => ({ activityId }));
  return buildInsertStatements('health_announcements', rows, { onConflict: 'IGNORE' });
}

export async function readAnnouncementIds(database) {
  const rows = await database.queryRows('SELECT activityId FROM health_announcements', []);
  return rows.map(row => row.activityId);
}

export function deleteAnnouncements(database, activityIds) {
  return database.executeBatch(
    buildDeleteStatements('health_announcements', 'activityId', activityIds),
  );
}

export async function readRecordingIdsSince(database, startTimeMs) {
  const sql = `SELECT id FROM activities INDEXED BY activities_start
    WHERE startTimeMs >= ? AND source = 'recorded' AND deleted = 0`;
  return listIds(await database.queryRows(sql, [startTimeMs]));
}

/** A workout that is saved again after a partly failed batch keeps its first result. */
export function buildResultStatements({ id, sport, startMs }, result) {
  const row = {
    workoutId: id,
    status: result.status,
    result: JSON.stringify({ id, sport, startMs, ...result }),
  };
  return buildInsertStatements('health_import_results', [row], { onConflict: 'IGNORE' });
}

export function readResultStatuses(database) {
  return database.queryRows('SELECT workoutId, status FROM health_import_results', []);
}

async function readStoredResults(database) {
  const sql = 'SELECT result FROM health_import_results ORDER BY rowid';
  return (await database.queryRows(sql, [])).map(row => JSON.parse(row.result));
}

/** The results in the order of import, each with a short summary of its `activities`. */
export async function readResults(database) {
  const results = await readStoredResults(database);
  const activities = await queryRowsForIds(
    database,
    results.flatMap(result => result.activityIds),
    placeholders => `SELECT id, sport, title, localDate, distanceM, durationS FROM activities
      WHERE id IN (${placeholders})`,
  );
  const activitiesById = indexById(activities);
  return results.map(result => ({
    ...omit(result, ['activityIds']),
    activities: result.activityIds.flatMap(activityId => activitiesById.get(activityId) ?? []),
  }));
}
