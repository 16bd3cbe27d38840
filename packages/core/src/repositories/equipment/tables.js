import { itemFieldsSchema, reminderSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { clockTimeMsSchema } from '@lapwing/shared/records/recordType.js';
import { idSchema } from '@lapwing/shared/schemas/fields.js';
import { z } from 'zod';
import { buildEquipmentKeyStatements } from '../list/listColumns.js';
import { defineRecordTable } from '../recordTable.js';

const topics = ['equipment'];
const { shape: itemShape } = itemFieldsSchema;
// A part keeps the use of a deleted bike as starting usage, which can exceed what the form accepts.
const initialUsageSchema = z.number().default(0);

export const equipmentTable = defineRecordTable({
  tableName: 'equipment',
  // An activity shows only those of its items that are live.
  topics: [...topics, 'activities'],
  shape: {
    ...itemShape,
    initialKm: initialUsageSchema,
    initialH: initialUsageSchema,
    notes: itemShape.notes.default(''),
    defaultFor: itemShape.defaultFor.default([]),
    retiredAtMs: clockTimeMsSchema.nullable(),
    predecessorId: idSchema.nullable(),
  },
  toRow: ({ name, countsIndoor, retiredAtMs }) => ({
    name,
    nameKey: foldText(name),
    countsIndoor: Number(countsIndoor),
    retiredAtMs,
  }),
  buildFollowUpStatements: buildEquipmentKeyStatements,
});

/** The record tables, by the name that their records have in a catalog. */
export const EQUIPMENT_TABLES = {
  items: equipmentTable,
  // From `timeMs` until its next mount, a part is on `bikeId`, or on the shelf if that is null. No
  // merge of two devices' records can therefore put it on two bikes. One move shares `moveId`.
  mounts: defineRecordTable({
    tableName: 'equipment_mounts',
    topics,
    shape: { moveId: idSchema, partId: idSchema, bikeId: idSchema.nullable(), timeMs: z.int() },
    toRow: values => values,
  }),
  reminders: defineRecordTable({
    tableName: 'equipment_reminders',
    topics,
    shape: { equipmentId: idSchema, ...reminderSchema.shape, createdAtMs: clockTimeMsSchema },
  }),
  serviceEntries: defineRecordTable({
    tableName: 'equipment_service_log',
    topics,
    shape: {
      equipmentId: idSchema,
      reminderId: idSchema,
      name: reminderSchema.shape.name,
      timeMs: clockTimeMsSchema,
    },
  }),
};
