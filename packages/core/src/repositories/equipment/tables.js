import { itemFieldsSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { buildEquipmentUnlinkStatements } from '../activityRecords.js';
import { defineRecordTable } from '../recordTable.js';

const defineTable = (tableName, columns) =>
  defineRecordTable({ tableName, topic: 'equipment', columns });

export const equipmentTable = defineRecordTable({
  tableName: 'equipment',
  topic: 'equipment',
  columns: {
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
  schema: itemFieldsSchema
    .pick({
      type: true,
      sport: true,
      startDate: true,
      limitKm: true,
      limitH: true,
      defaultFor: true,
    })
    .loose(),
  buildFollowUpStatements: items =>
    buildEquipmentUnlinkStatements(items.filter(item => item.deleted).map(item => item.id)),
});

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
