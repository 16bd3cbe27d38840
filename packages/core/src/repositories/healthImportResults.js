import { indexById } from '@lapwing/shared/collections.js';
import { omit } from 'es-toolkit/object';
import { buildInsertStatements, queryRowsForIds } from '../db/statements.js';

export const CLEAR_RESULTS_STATEMENT = { sql: 'DELETE FROM health_import_results', params: [] };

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
