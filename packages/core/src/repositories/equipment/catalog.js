import { EQUIPMENT_TABLES } from './tables.js';

/** Every live equipment record. `periods` are the mounts with their ends, by part and then time. */
export async function readCatalog(database) {
  const [items, reminders, serviceEntries, periods] = await Promise.all([
    EQUIPMENT_TABLES.items.readAll(database),
    EQUIPMENT_TABLES.reminders.readAll(database),
    EQUIPMENT_TABLES.serviceEntries.readAll(database),
    database.queryRows(
      `SELECT id, moveId, partId, bikeId, fromMs, toMs,
          EXISTS (SELECT 1 FROM equipment_ledger WHERE equipmentId = partId) AS isPartLinked
        FROM equipment_mount_periods ORDER BY partId, fromMs, id`,
      [],
    ),
  ]);
  return { items, reminders, serviceEntries, periods };
}
