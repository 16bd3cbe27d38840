import { IS_LIVE_SQL } from '../derivedData.js';

const SEGMENT_EFFORTS_SQL = `segment_efforts WHERE segmentId = segments.id AND ${IS_LIVE_SQL}`;

const STATISTICS_COLUMNS_SQL = `(SELECT COUNT(*) FROM ${SEGMENT_EFFORTS_SQL}) AS effortCount,
  (SELECT elapsedS FROM ${SEGMENT_EFFORTS_SQL} ORDER BY elapsedS LIMIT 1) AS bestElapsedS`;

/** The rows of all segments, or only of `segmentId`, with `effortCount` and `bestElapsedS`. */
export function readSegmentRows(database, segmentId = null) {
  const sql = `SELECT *, ${STATISTICS_COLUMNS_SQL} FROM segments`;
  return segmentId === null
    ? database.queryRows(`${sql} ORDER BY createdAtMs DESC, name, id`, [])
    : database.queryRows(`${sql} WHERE id = ?`, [segmentId]);
}

/** The `limit` fastest efforts on a segment. Equal times share a rank, and the earlier comes first. */
export async function readLeaderboard(database, segmentId, limit) {
  const rows = await database.queryRows(
    `SELECT segmentId, activityId, startS, effort.elapsedS, effort.distanceM, title, localDate
      FROM segment_efforts effort CROSS JOIN activities ON activities.id = activityId
      WHERE segmentId = ? AND +deleted = 0
      ORDER BY effort.elapsedS, startTimeMs, startS LIMIT CAST(? AS INTEGER)`,
    [segmentId, limit],
  );
  let rank;
  return rows.map((row, index) => {
    if (row.elapsedS !== rows[index - 1]?.elapsedS) rank = index + 1;
    return { ...row, rank };
  });
}

/** The efforts of an activity in the order of its track, each with its segment's statistics. */
export function readActivityEfforts(database, activityId) {
  return database.queryRows(
    `SELECT segmentId, activityId, startS, elapsedS, name, lengthM, ${STATISTICS_COLUMNS_SQL},
        1 + (SELECT COUNT(*) FROM ${SEGMENT_EFFORTS_SQL} AND elapsedS < effort.elapsedS) AS rank
      FROM segment_efforts effort CROSS JOIN segments ON segments.id = segmentId
      WHERE activityId = ? AND ${IS_LIVE_SQL} ORDER BY startS, name`,
    [activityId],
  );
}
