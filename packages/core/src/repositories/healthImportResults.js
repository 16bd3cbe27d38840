import { indexById } from '@lapwing/shared/collections.js';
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

/** The results in the order of import, each with a short summary of its `activities`. */
export async function readResults(database) {
  const rows = await database.queryRows(
    'SELECT result FROM health_import_results ORDER BY rowid',
    [],
  );
  const results = rows.map(row => JSON.parse(row.result));
  const activities = await queryRowsForIds(
    database,
    results.flatMap(result => result.activityIds),
    placeholders => `SELECT id, sport, title, localDate, distanceM, durationS FROM activities
      WHERE id IN (${placeholders})`,
  );
  const activitiesById = indexById(activities);
  return results.map(({ activityIds, ...result }) => ({
    ...result,
    activities: activityIds.map(activityId => activitiesById.get(activityId)),
  }));
}
