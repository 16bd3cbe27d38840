import { listIds } from '@lapwing/shared/collections.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { END_OF_TIME_MS } from '@lapwing/shared/equipment/usageRanges.js';
import { memoize } from 'es-toolkit/function';
import { buildPlaceholders } from '../../db/statements.js';
import { LINK_COLUMNS_SQL, toLinks } from '../activities.js';

const LINK_SQL = `EXISTS (
  SELECT 1 FROM activity_equipment link WHERE link.activityId = activities.id AND equipmentId = ?)`;

const SCOPE_SQL = '(sport = ? AND localDate >= ? AND startTimeMs >= ?)';

/**
 * What the rules need to know of the activities that start in [fromMs, toMs), the latest first. They
 * can be limited to `sports`, to those with `linkedId` and to those without `unlinkedId`.
 */
export async function readRuleActivities(database, scope) {
  const { fromMs = 0, toMs, sports, linkedId, unlinkedId, includesDeleted } = scope;
  const conditions = [
    ['startTimeMs >= ? AND startTimeMs < ?', fromMs, toMs ?? END_OF_TIME_MS],
    !includesDeleted && ['+deleted = 0'],
    sports && [`+sport IN (${buildPlaceholders(sports)})`, ...sports],
    linkedId && [LINK_SQL, linkedId],
    unlinkedId && [`NOT ${LINK_SQL}`, unlinkedId],
  ].filter(Boolean);
  const rows = await database.queryRows(
    `SELECT ${LINK_COLUMNS_SQL}, title, sport, subSport, isIndoor, startTimeMs, localDate, distanceM,
        movingTimeS, hardware
      FROM activities CROSS JOIN activity_details ON activityId = id
      WHERE ${conditions.map(([sql]) => sql).join(' AND ')} ORDER BY startTimeMs DESC`,
    conditions.flatMap(([, ...params]) => params),
  );
  const parseHardware = memoize(text => JSON.parse(text));
  return rows.map(row =>
    Object.assign(row, toLinks(row), parseHardware(row.hardware), {
      isIndoor: Boolean(row.isIndoor),
    }),
  );
}

/** `{deviceNames, sensors, count}` for each combination among the live activities of `sports`. */
export async function countHardware(database, sports) {
  const sql = `SELECT hardware, COUNT(*) AS count
    FROM activities CROSS JOIN activity_details ON activityId = id
    WHERE +deleted = 0 AND +sport IN (${buildPlaceholders(sports)}) GROUP BY hardware`;
  const rows = await database.queryRows(sql, sports);
  return rows.map(({ hardware, count }) => ({ ...JSON.parse(hardware), count }));
}

/** `{value, count}` for each tag among the live activities of `sports`. */
export const countTags = (database, sports) =>
  database.queryRows(
    `SELECT tag AS value, COUNT(*) AS count FROM activity_tags CROSS JOIN activities ON id = activityId
      WHERE +deleted = 0 AND +sport IN (${buildPlaceholders(sports)}) GROUP BY tag`,
    sports,
  );

export async function readLinkedNames(database, activityId) {
  const sql = `SELECT name FROM activity_equipment CROSS JOIN equipment ON id = equipmentId
    WHERE activityId = ? ORDER BY name`;
  return (await database.queryRows(sql, [activityId])).map(({ name }) => name);
}

/** The ids of the items that a live activity is linked to, or that take part in a mount. */
export async function readUsedEquipmentIds(database) {
  const sql = `SELECT id FROM equipment
    WHERE EXISTS (SELECT 1 FROM equipment_ledger WHERE equipmentId = equipment.id)
      OR EXISTS (SELECT 1 FROM equipment_spans WHERE equipment.id IN (partId, linkedId))`;
  return listIds(await database.queryRows(sql, []));
}

/** Selects the activities without equipment in any of `scopes`, `{sport, fromDate, fromMs}`. */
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
