import {
  MAX_PLAUSIBLE_SPEED_MPS,
  MIN_CHECKED_DISTANCE_M,
} from '@lapwing/shared/activity/implausibleSpeed.js';
import { queryRowsForIds } from '../../db/statements.js';
import { ROW_COLUMNS_SQL, toListRow } from './pages.js';

// Two devices' clocks differ, so back-to-back activities can appear to share a few seconds.
const MIN_OVERLAP_MS = 60_000;

const OVERLAPS_SQL = `
  SELECT 'overlap:' || MIN(earlier.id, later.id) || ':' || MAX(earlier.id, later.id) AS id,
    'overlap' AS reason, earlier.id AS activityId, later.id AS otherActivityId,
    earlier.startTimeMs AS startTimeMs
  FROM activities earlier NOT INDEXED CROSS JOIN activities later INDEXED BY activities_start
    ON later.startTimeMs >= earlier.startTimeMs
    AND later.startTimeMs < earlier.startTimeMs + earlier.elapsedS * 1000
  WHERE earlier.deleted = 0 AND (later.startTimeMs > earlier.startTimeMs OR later.id > earlier.id)
    AND later.deleted = 0 AND later.elapsedS > 0
    AND earlier.startTimeMs + earlier.elapsedS * 1000 - later.startTimeMs
      > MIN(${MIN_OVERLAP_MS}, earlier.elapsedS * 500, later.elapsedS * 500)
    AND NOT EXISTS (
      SELECT 1 FROM activity_dismissals dismissals CROSS JOIN sources ON sources.id = dismissal
      CROSS JOIN activity_details details ON details.groupId = sources.groupId
      WHERE dismissals.activityId = earlier.id AND details.activityId = later.id
    )`;

const SPEED_LIMIT_CASES_SQL = Object.entries(MAX_PLAUSIBLE_SPEED_MPS).map(
  ([sport, speedMps]) => `WHEN '${sport}' THEN ${speedMps}`,
);

const IMPLAUSIBLE_SPEEDS_SQL = `
  SELECT 'speed:' || id || ':' || sport, 'speed', id, NULL, startTimeMs FROM activities NOT INDEXED
  WHERE deleted = 0 AND distanceM >= ${MIN_CHECKED_DISTANCE_M}
    AND avgSpeedMps > CASE sport ${SPEED_LIMIT_CASES_SQL.join(' ')} END
    AND NOT EXISTS (
      SELECT 1 FROM activity_dismissals WHERE activityId = id AND dismissal = 'speed:' || sport
    )`;

/** Up to `limit` undismissed `{id, reason, activityId, otherActivityId, startTimeMs}`, unordered. */
export function readAttentionItems(database, { limit, offset }) {
  // Without ORDER BY the join stops at `limit`, even if thousands of activities share one period.
  const sql = `${OVERLAPS_SQL} UNION ALL ${IMPLAUSIBLE_SPEEDS_SQL} LIMIT ${limit} OFFSET ${offset}`;
  return database.queryRows(sql, []);
}

export async function readListRows(database, activityIds) {
  const buildSql = placeholders =>
    `SELECT ${ROW_COLUMNS_SQL}, elapsedS FROM activities WHERE id IN (${placeholders})`;
  return (await queryRowsForIds(database, activityIds, buildSql)).map(toListRow);
}
