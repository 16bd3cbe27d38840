import { listIds } from '@lapwing/shared/collections.js';

/** The ids of the activities linked to `equipmentId` that start in [fromMs, toMs), or from `fromMs` on. */
export async function readLinkedActivityIds(database, equipmentId, fromMs, toMs) {
  const sql = `SELECT activityId AS id FROM equipment_ledger
    WHERE equipmentId = ? AND isIndoor IN (0, 1) AND startTimeMs >= ? AND startTimeMs < ?`;
  return listIds(
    await database.queryRows(sql, [equipmentId, fromMs, toMs ?? Number.MAX_SAFE_INTEGER]),
  );
}

/** The ids of the items that a live activity is linked to, or that take part in a mount. */
export async function readUsedEquipmentIds(database) {
  const sql = `SELECT id FROM equipment
    WHERE EXISTS (SELECT 1 FROM equipment_ledger WHERE equipmentId = equipment.id)
      OR EXISTS (SELECT 1 FROM equipment_mounts WHERE equipment.id IN (partId, bikeId))`;
  return listIds(await database.queryRows(sql, []));
}
