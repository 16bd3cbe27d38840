import { isRanked, isRankedEffort } from '@lapwing/shared/activity/ranking.js';
import { toDegreeRadii } from '@lapwing/shared/calc/geo.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { listWorldCopies } from '@lapwing/shared/paths/area.js';
import { buildPath } from '@lapwing/shared/paths/buildPath.js';
import { defineSteps } from '@lapwing/shared/steps.js';
import { createCondition, inlineIntegers, joinConditions } from './filterConditions.js';
import { ROW_COLUMNS_SQL, toListRow } from './pages.js';

const PATH_ACTIVITIES_SQL =
  'activity_paths CROSS JOIN activities ON id = activityId AND +deleted = 0';

export const buildPathRows = defineSteps(function* (activity, { series }) {
  const values = yield* buildPath.inSteps(series);
  const isFair = isRankedEffort(activity.measurement, { startS: 0, elapsedS: Infinity });
  return values ? [{ isRanked: Number(isRanked(activity) && isFair), ...values }] : [];
});

/** The condition that each named column lies in its `[min, max]`. */
export const matchPathRanges = ranges =>
  joinConditions(
    'AND',
    Object.entries(ranges).map(([column, range]) =>
      createCondition(`${column} BETWEEN ? AND ?`, ...range),
    ),
  );

/** The condition that a path's bounds overlap `area`. */
export const matchPathBounds = area =>
  joinConditions('AND', [
    createCondition('south <= ? AND north >= ?', area.north, area.south),
    joinConditions(
      'OR',
      listWorldCopies(area).map(({ west, east }) =>
        createCondition('west <= ? AND east >= ?', east, west),
      ),
    ),
  ]);

/** `{pathIds, lastPathId}`: the paths after `afterPathId` that meet `condition`, and the last of all. */
export async function readCandidatePathIds(database, { sql, params }, afterPathId) {
  const [row] = await database.queryRows(
    `SELECT group_concat(pathId) AS pathIds, (SELECT MAX(pathId) FROM activity_paths) AS lastPathId
      FROM activity_paths ${afterPathId > 0 ? 'NOT INDEXED' : 'INDEXED BY activity_paths_shape'}
      WHERE pathId > ? AND ${sql}`,
    [afterPathId, ...params],
  );
  return { pathIds: JSON.parse(`[${row.pathIds ?? ''}]`), lastPathId: row.lastPathId ?? 0 };
}

const queryPaths = (database, pathIds, columnsSql) =>
  database.queryRows(
    `SELECT ${columnsSql} FROM activity_paths WHERE pathId IN (${inlineIntegers(pathIds)})`,
    [],
  );

export const readPaths = (database, pathIds) =>
  queryPaths(database, pathIds, 'pathId, west, east, path');

export const readPathBounds = (database, pathIds) =>
  queryPaths(database, pathIds, 'south, west, north, east');

/** The paths of the newest `limit` live activities whose bounds overlap `bounds`. */
export async function readNewestPaths(database, { bounds, excludedActivityId, limit }) {
  const { sql, params } = matchPathBounds(bounds);
  const rows = await database.queryRows(
    `SELECT path FROM activity_paths WHERE pathId IN (
      SELECT pathId FROM ${PATH_ACTIVITIES_SQL} WHERE ${sql} AND id <> ?
      ORDER BY startTimeMs DESC LIMIT CAST(? AS INTEGER)
    )`,
    [...params, excludedActivityId ?? '', limit],
  );
  return rows.map(row => row.path);
}

/** The list rows of the live activities of `pathIds`, newest first. A negative `limit` is none. */
export async function readPathRows(
  database,
  pathIds,
  { condition = createCondition('1'), limit = -1 },
) {
  const sql = `SELECT ${ROW_COLUMNS_SQL}, activity_paths.isRanked FROM ${PATH_ACTIVITIES_SQL}
    WHERE pathId IN (${inlineIntegers(pathIds)}) AND ${condition.sql}
    ORDER BY localStartMs DESC, id DESC LIMIT CAST(? AS INTEGER)`;
  return (await database.queryRows(sql, [...condition.params, limit])).map(toListRow);
}

/** The latest `limit` activities that meet `condition` and start in the box around a position. */
export function readNearbyPaths(database, { lat, lon, radiusM, condition, limit }) {
  const { latRadius, lonRadius } = toDegreeRadii(radiusM, lat);
  const { sql, params } = joinConditions('AND', [
    condition,
    matchPathRanges({
      startLat: [lat - latRadius, lat + latRadius],
      startLon: [lon - lonRadius, lon + lonRadius],
    }),
  ]);
  return database.queryRows(
    `SELECT activityId, distanceM, routeOutline, lengthM, startLat, south, north, path
      FROM activities INDEXED BY activities_by_date CROSS JOIN activity_paths ON activityId = id
      WHERE deleted = 0 AND ${sql} ORDER BY localStartMs DESC LIMIT CAST(? AS INTEGER)`,
    [...params, limit],
  );
}

/** The route of a live activity as routeSchema defines it, or null. */
export async function readActivityRoute(database, activityId) {
  const [row] = await database.queryRows(
    `SELECT sport, subSport IS 'virtual' AS isVirtual, path FROM ${PATH_ACTIVITIES_SQL} WHERE activityId = ?`,
    [activityId],
  );
  return row ? { sport: row.sport, isVirtual: Boolean(row.isVirtual), path: row.path } : null;
}

/** The list rows, in start order and with `elapsedS` and `path`, of the live activities that match. */
async function queryLegRows(database, indexName, { sql, params }) {
  const rows = await database.queryRows(
    `SELECT ${ROW_COLUMNS_SQL}, elapsedS, path
      FROM activities INDEXED BY ${indexName} LEFT JOIN activity_paths ON activityId = id
      WHERE ${sql} AND +deleted = 0 ORDER BY startTimeMs, id`,
    params,
  );
  return rows.map(toListRow);
}

export const readLegRows = (database, multisportKey) =>
  queryLegRows(
    database,
    'activities_multisport',
    createCondition('multisportKey = ?', multisportKey),
  );

/** As readLegRows, for the activities without a key that start within a day of `activityId`. */
export function readUnlinkedRowsNear(database, activityId) {
  const startSql = '(SELECT startTimeMs FROM activities WHERE id = ?)';
  const sql = `+multisportKey IS NULL AND startTimeMs
    BETWEEN ${startSql} - ${MILLISECONDS_PER_DAY} AND ${startSql} + ${MILLISECONDS_PER_DAY}`;
  return queryLegRows(database, 'activities_start', createCondition(sql, activityId, activityId));
}
