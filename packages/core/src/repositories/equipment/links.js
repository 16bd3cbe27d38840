// Links are changed in SQL, several times faster than by rewriting whole activity records.
import { listIds } from '@lapwing/shared/collections.js';
import { buildStatementsForIds, queryRowsForIds } from '../../db/statements.js';
import { CHANGE_SEQ_SQL } from '../../db/versioning.js';

/** `{id, equipmentId}` for each link of the live `activityIds`; null for one without links. */
export function readLinks(database, activityIds) {
  const buildSql = placeholders => `SELECT id, equipmentId
    FROM activities LEFT JOIN activity_equipment ON activityId = id
    WHERE +deleted = 0 AND id IN (${placeholders})`;
  return queryRowsForIds(database, activityIds, buildSql);
}

/** The ids of the activities linked to `equipmentId` that start in [fromMs, toMs), or from `fromMs` on. */
export async function readLinkedActivityIds(database, equipmentId, fromMs, toMs) {
  const sql = `SELECT activityId AS id FROM equipment_ledger
    WHERE equipmentId = ? AND isIndoor IN (0, 1) AND startTimeMs >= ? AND startTimeMs < ?`;
  return listIds(
    await database.queryRows(sql, [equipmentId, fromMs, toMs ?? Number.MAX_SAFE_INTEGER]),
  );
}

/** Those of `equipmentIds` that a live activity is linked to. */
export async function readLinkedEquipmentIds(database, equipmentIds) {
  const buildSql = placeholders => `SELECT DISTINCT equipmentId
    FROM activity_equipment JOIN activities ON id = activityId
    WHERE +deleted = 0 AND equipmentId IN (${placeholders})`;
  return (await queryRowsForIds(database, equipmentIds, buildSql)).map(row => row.equipmentId);
}

const buildLinkSql =
  placeholders => `INSERT OR IGNORE INTO activity_equipment (activityId, equipmentId)
  SELECT activities.id, equipment.id FROM equipment CROSS JOIN activities
  WHERE equipment.id = ? AND equipment.deleted = 0
    AND +activities.deleted = 0 AND activities.id IN (${placeholders})`;

const buildUnlinkSql = placeholders => `DELETE FROM activity_equipment
  WHERE equipmentId = ?
    AND activityId IN (SELECT id FROM activities WHERE +deleted = 0 AND id IN (${placeholders}))`;

const buildVersionSql = placeholders => `UPDATE activities
  SET updatedAtMs = MAX(?, updatedAtMs + 1), updatedBy = ?, changeSeq = ${CHANGE_SEQ_SQL}
  WHERE +deleted = 0 AND id IN (${placeholders})`;

/** Applies `[{equipmentId, isLinked, activityIds}]` as an edit with `version`. */
export function buildLinkChangeStatements(linkChanges, { updatedAtMs, updatedBy }) {
  return linkChanges.flatMap(({ equipmentId, isLinked, activityIds }) => [
    ...buildStatementsForIds(activityIds, isLinked ? buildLinkSql : buildUnlinkSql, [equipmentId]),
    ...buildStatementsForIds(activityIds, buildVersionSql, [updatedAtMs, updatedBy]),
  ]);
}
