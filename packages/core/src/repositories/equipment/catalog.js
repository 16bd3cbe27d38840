import { indexById, listIds } from '@lapwing/shared/collections.js';
import {
  compareMounts,
  derivePeriods,
  deriveSpans,
} from '@lapwing/shared/equipment/mountTimeline.js';
import { buildInsertStatements } from '../../db/statements.js';
import { EQUIPMENT_TABLES } from './tables.js';
import { encodeIds } from './usage.js';

// `records` has the deleted items too, which can be among the `exceptIds` of a span.
const LINKED_IDS_SQL = `SELECT id FROM records WHERE tableName = 'equipment'
  AND EXISTS (SELECT 1 FROM equipment_ledger WHERE equipmentId = records.id)`;

/** The part of a catalog that follows from `items` and `mounts`. */
export function deriveAssembly(items, mounts) {
  const periodsByPartId = derivePeriods(items, mounts);
  return {
    items,
    itemsById: indexById(items),
    mounts: mounts.filter(({ partId }) => periodsByPartId.has(partId)).sort(compareMounts),
    periodsByPartId,
    spansByPartId: deriveSpans(items, periodsByPartId),
  };
}

/** Every live equipment record, and in `linkedIds` the items that an activity is linked to. */
export async function readCatalog(database) {
  const [items, mounts, reminders, serviceEntries, linkedRows] = await Promise.all([
    EQUIPMENT_TABLES.items.readAll(database),
    EQUIPMENT_TABLES.mounts.readAll(database),
    EQUIPMENT_TABLES.reminders.readAll(database),
    EQUIPMENT_TABLES.serviceEntries.readAll(database),
    database.queryRows(LINKED_IDS_SQL, []),
  ]);
  const linkedIds = new Set(listIds(linkedRows));
  return { ...deriveAssembly(items, mounts), reminders, serviceEntries, linkedIds };
}

export function buildSpanStatements(items, mounts) {
  const rows = [...deriveAssembly(items, mounts).spansByPartId.values()]
    .flat()
    .map(span => ({ ...span, exceptIds: encodeIds(span.exceptIds) }));
  return [
    { sql: 'DELETE FROM equipment_spans', params: [] },
    ...buildInsertStatements('equipment_spans', rows),
  ];
}
