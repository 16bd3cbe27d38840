// Finds the activities without equipment in any of `scopes`, `{sport, fromDate, fromMs}`.
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';

const SCOPE_SQL = '(sport = ? AND localDate >= ? AND startTimeMs >= ?)';

async function queryUnlinked(database, columnsSql, scopes) {
  if (scopes.length === 0) return [];
  // Bounds the index scan. A local date starts less than a day before the same date in UTC.
  const earliestMs =
    Math.min(...scopes.map(scope => Date.parse(scope.fromDate))) - MILLISECONDS_PER_DAY;
  const sql = `SELECT ${columnsSql} FROM activities
    WHERE startTimeMs > ? AND +deleted = 0 AND +(${scopes.map(() => SCOPE_SQL).join(' OR ')})
      AND NOT EXISTS (
        SELECT 1 FROM activity_equipment CROSS JOIN equipment ON equipment.id = equipmentId
        WHERE activityId = activities.id
      )
    ORDER BY startTimeMs DESC`;
  const scopeParams = scopes.flatMap(({ sport, fromDate, fromMs }) => [sport, fromDate, fromMs]);
  return database.queryRows(sql, [earliestMs, ...scopeParams]);
}

/** The latest first. */
export const readUnlinkedActivities = (database, scopes) =>
  queryUnlinked(database, 'id, sport, title, localDate, distanceM', scopes);

export async function countUnlinkedActivities(database, scopes) {
  const [row] = await queryUnlinked(database, 'COUNT(*) AS count', scopes);
  return row?.count ?? 0;
}
