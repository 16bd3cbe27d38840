// A candidate is `{reason, activityIds, proposal?}`. None that the user has dismissed is read.
import {
  MAX_PLAUSIBLE_SPEED_MPS,
  MIN_CHECKED_DISTANCE_M,
} from '@lapwing/shared/activity/implausibleSpeed.js';
import { buildFindings } from '@lapwing/shared/findings/buildFindings.js';
import { MAX_CONTINUATION_GAP_MS } from '@lapwing/shared/findings/continuation.js';
import { MIN_OVERLAP_MS } from '@lapwing/shared/sources/overlap.js';
import { defineSteps } from '@lapwing/shared/steps.js';
import { queryRowsForIds } from '../../db/statements.js';
import { ROW_COLUMNS_SQL, toListRow } from './pages.js';

export const buildFindingRows = defineSteps(function* (activity, track) {
  const findings = yield* buildFindings.inSteps(activity, track);
  return findings.map(({ reason, proposal }) => ({ reason, proposal: JSON.stringify(proposal) }));
});

const buildUndismissedSql = (dismissalSql, idSql = 'id') => `NOT EXISTS (
  SELECT 1 FROM activity_dismissals dismissals
  WHERE dismissals.activityId = ${idSql} AND dismissal = ${dismissalSql}
)`;

const EARLIER_END_SQL = 'earlier.startTimeMs + earlier.elapsedS * 1000';
const IS_OVERLAP_SQL = `${EARLIER_END_SQL} - later.startTimeMs
  > MIN(${MIN_OVERLAP_MS}, earlier.elapsedS * 500, later.elapsedS * 500)`;

// A race beside its warm-up, and the legs of one event, are apart on purpose.
const CAN_CONTINUE_SQL = `later.sport = earlier.sport AND later.isRace = earlier.isRace
  AND later.isIndoor = earlier.isIndoor AND IFNULL(later.subSport = earlier.subSport, 1)
  AND COALESCE(later.multisportKey, earlier.multisportKey) IS NULL
  AND 'manual' NOT IN (later.source, earlier.source)
  AND ${buildUndismissedSql("'continuation'", 'later.id')}`;

const PAIRS_SQL = `
  SELECT earlier.id AS earlierId, later.id AS laterId, ${IS_OVERLAP_SQL} AS isOverlap
  FROM activities earlier NOT INDEXED CROSS JOIN activities later INDEXED BY activities_start
    ON later.startTimeMs >= earlier.startTimeMs
    AND later.startTimeMs <= ${EARLIER_END_SQL} + ${MAX_CONTINUATION_GAP_MS}
  WHERE earlier.deleted = 0 AND (later.startTimeMs > earlier.startTimeMs OR later.id > earlier.id)
    AND later.deleted = 0 AND later.elapsedS > 0 AND (${IS_OVERLAP_SQL} OR ${CAN_CONTINUE_SQL})
    AND NOT EXISTS (
      SELECT 1 FROM activity_dismissals dismissals CROSS JOIN sources ON sources.id = dismissal
      CROSS JOIN activity_details details ON details.groupId = sources.groupId
      WHERE dismissals.activityId = earlier.id AND details.activityId = later.id
    )`;

/** The candidates for `overlap` and `continuation`, unordered and without regard to pauses or places. */
export async function readPairCandidates(database, { limit, offset }) {
  // Without ORDER BY the join stops at `limit`, even if thousands of activities share one period.
  const rows = await database.queryRows(`${PAIRS_SQL} LIMIT ${limit} OFFSET ${offset}`, []);
  return rows.map(({ earlierId, laterId, isOverlap }) => ({
    reason: isOverlap ? 'overlap' : 'continuation',
    activityIds: [earlierId, laterId],
  }));
}

const buildFindingsSql = reason => `activity_findings CROSS JOIN activities ON id = activityId
  WHERE reason = '${reason}' AND +deleted = 0 AND ${buildUndismissedSql('reason')}`;

const SPEED_LIMIT_CASES_SQL = Object.entries(MAX_PLAUSIBLE_SPEED_MPS).map(
  ([sport, speedMps]) => `WHEN '${sport}' THEN ${speedMps}`,
);

// A drive explains an implausible speed, so that waits until the drive is settled.
const SELECTIONS_BY_REASON = {
  vehicle: `proposal FROM ${buildFindingsSql('vehicle')}`,
  idle: `proposal FROM ${buildFindingsSql('idle')}`,
  speed: `NULL FROM activities NOT INDEXED
    WHERE deleted = 0 AND distanceM >= ${MIN_CHECKED_DISTANCE_M} AND isSportGuessed = 0
      AND avgSpeedMps > CASE sport ${SPEED_LIMIT_CASES_SQL.join(' ')} END
      AND ${buildUndismissedSql("'speed:' || sport")}
      AND id NOT IN (SELECT id FROM ${buildFindingsSql('vehicle')})`,
  guessedSport: `NULL FROM activities INDEXED BY activities_guessed
    WHERE isSportGuessed = 1 AND deleted = 0`,
};

/** Up to `limit` candidates for each reason that concerns one activity: `firstIds`, then the newest. */
export async function readSingleCandidates(database, { limit, firstIds }) {
  const selections = Object.entries(SELECTIONS_BY_REASON).map(
    ([reason, selectionSql]) => `SELECT * FROM (SELECT '${reason}' AS kind, id, ${selectionSql}
      ORDER BY id IN first_ids DESC, startTimeMs DESC LIMIT ${limit})`,
  );
  const sql = `WITH first_ids (firstId) AS (VALUES ${["('')", ...firstIds.map(() => '(?)')]})
    ${selections.join(' UNION ALL ')}`;
  return (await database.queryRows(sql, firstIds)).map(({ kind, id, proposal }) => ({
    reason: kind,
    activityIds: [id],
    ...(proposal && { proposal: JSON.parse(proposal) }),
  }));
}

export async function readListRows(database, activityIds) {
  const buildSql = placeholders =>
    `SELECT ${ROW_COLUMNS_SQL}, elapsedS FROM activities WHERE id IN (${placeholders})`;
  return (await queryRowsForIds(database, activityIds, buildSql)).map(toListRow);
}
