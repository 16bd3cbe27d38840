// A search is `{scopes, item?}`. It finds the activities in any of `scopes`, `{sport, isIndoor,
// fromDate, fromMs, toMs}`, that have neither `item` nor an alternative, or without it no equipment.
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { EQUIPMENT_TYPE_DEFINITIONS } from '@lapwing/shared/equipment/equipmentTypes.js';

const SCOPE_SQL =
  '(sport = ? AND isIndoor = ? AND localDate >= ? AND startTimeMs >= ? AND startTimeMs < ?)';

function buildLinkFilter(item) {
  if (!item) return { sql: '', params: [] };
  return EQUIPMENT_TYPE_DEFINITIONS[item.type].isExclusive
    ? { sql: 'AND equipment.type = ?', params: [item.type] }
    : { sql: 'AND equipment.id = ?', params: [item.id] };
}

async function queryUnlinked(database, columnsSql, { scopes, item }) {
  if (scopes.length === 0) return [];
  const linkFilter = buildLinkFilter(item);
  // Bounds the index scan. A local date starts less than a day before the same date in UTC.
  const earliestMs =
    Math.min(...scopes.map(scope => Date.parse(scope.fromDate))) - MILLISECONDS_PER_DAY;
  const sql = `SELECT ${columnsSql} FROM activities
    WHERE startTimeMs > ? AND +deleted = 0 AND +(${scopes.map(() => SCOPE_SQL).join(' OR ')})
      AND NOT EXISTS (
        SELECT 1 FROM activity_equipment CROSS JOIN equipment ON equipment.id = equipmentId
        WHERE activityId = activities.id AND equipment.deleted = 0 ${linkFilter.sql}
      )
    ORDER BY startTimeMs DESC`;
  const scopeParams = scopes.flatMap(({ sport, isIndoor, fromDate, fromMs, toMs }) => [
    sport,
    Number(isIndoor),
    fromDate,
    fromMs ?? 0,
    toMs ?? Number.MAX_SAFE_INTEGER,
  ]);
  return database.queryRows(sql, [earliestMs, ...scopeParams, ...linkFilter.params]);
}

/** The latest first. */
export const readUnlinkedActivities = (database, search) =>
  queryUnlinked(database, 'id, sport, title, localDate, distanceM', search);

export async function countUnlinkedActivities(database, search) {
  const [row] = await queryUnlinked(database, 'COUNT(*) AS activityCount', search);
  return row?.activityCount ?? 0;
}
