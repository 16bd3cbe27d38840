import { buildDeleteStatements } from '../../db/statements.js';
import { defineRecordTable } from '../recordTable.js';

const defineTable = (tableName, columns, buildFollowUpStatements) =>
  defineRecordTable({ tableName, topic: 'equipment', columns, buildFollowUpStatements });

// Each device removes the links when it writes the tombstone, so the activities keep their versions
// and an edit made elsewhere is not overwritten.
function buildUnlinkStatements(items) {
  const deletedIds = items.filter(item => item.deleted).map(item => item.id);
  return buildDeleteStatements('activity_equipment', 'equipmentId', deletedIds);
}

export const equipmentTable = defineTable(
  'equipment',
  {
    name: 'text',
    type: 'text',
    sport: 'text',
    startDate: 'text',
    limitKm: 'number',
    limitH: 'number',
    initialKm: 'number',
    initialH: 'number',
    price: 'number',
    notes: 'text',
    countsIndoor: 'boolean',
    defaultFor: 'json',
    retiredAtMs: 'number',
    predecessorId: 'text',
  },
  buildUnlinkStatements,
);

/** The record tables, by the name that their records have in a catalog. */
export const EQUIPMENT_TABLES = {
  items: equipmentTable,
  mounts: defineTable('equipment_mounts', {
    moveId: 'text',
    partId: 'text',
    bikeId: 'text',
    timeMs: 'number',
  }),
  reminders: defineTable('equipment_reminders', {
    equipmentId: 'text',
    name: 'text',
    intervalKm: 'number',
    intervalH: 'number',
    intervalMonths: 'number',
    createdAtMs: 'number',
  }),
  serviceEntries: defineTable('equipment_service_log', {
    equipmentId: 'text',
    reminderId: 'text',
    name: 'text',
    timeMs: 'number',
  }),
};
