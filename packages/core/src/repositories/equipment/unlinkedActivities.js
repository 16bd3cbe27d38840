// A search is `{scopes, equipmentIds?}`. It finds the activities in any of `scopes`, `{sport,
// isIndoor, fromDate, fromMs, toMs}`, that have none of `equipmentIds`, or by default no equipment.
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { buildPlaceholders } from '../../db/statements.js';

const SCOPE_SQL =
  '(sport = ? AND isIndoor = ? AND localDate >= ? AND startTimeMs >= ? AND startTimeMs < ?)';

async function queryUnlinked(database, columnsSql, { scopes, equipmentIds = [] }) {
  if (scopes.length === 0) return [];
  const itemSql =
    equipmentIds.length > 0 ? `AND +equipmentId IN (${buildPlaceholders(equipmentIds)})` : '';
  // Bounds the index scan. A local date starts less than a day before the same date in UTC.
  const earliestMs =
    Math.min(...scopes.map(scope => Date.parse(scope.fromDate))) - MILLISECONDS_PER_DAY;
  const sql = `SELECT ${columnsSql} FROM activities
    WHERE startTimeMs > ? AND +deleted = 0 AND +(${scopes.map(() => SCOPE_SQL).join(' OR ')})
      AND NOT EXISTS (
        SELECT 1 FROM activity_equipment CROSS JOIN equipment ON equipment.id = equipmentId
        WHERE activityId = activities.id ${itemSql}
      )
    ORDER BY startTimeMs DESC`;
  const scopeParams = scopes.flatMap(({ sport, isIndoor, fromDate, fromMs, toMs }) => [
    sport,
    Number(isIndoor),
    fromDate,
    fromMs ?? 0,
    toMs ?? Number.MAX_SAFE_INTEGER,
  ]);
  return database.queryRows(sql, [earliestMs, ...scopeParams, ...equipmentIds]);
}

/** The latest first. */
export const readUnlinkedActivities = (database, search) =>
  queryUnlinked(database, 'id, sport, title, localDate, distanceM', search);

export async function readUnlinkedTotals(database, search) {
  const columnsSql =
    'COUNT(*) AS activityCount, TOTAL(distanceM) AS distanceM, TOTAL(movingTimeS) AS movingTimeS';
  const [totals] = await queryUnlinked(database, columnsSql, search);
  return totals ?? { activityCount: 0, distanceM: 0, movingTimeS: 0 };
}
