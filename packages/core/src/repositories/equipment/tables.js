import {
  itemFieldsSchema,
  reminderSchema,
  ruleConditionsSchema,
} from '@lapwing/shared/equipment/equipmentSchemas.js';
import { describeRules, RULE_PREFIX } from '@lapwing/shared/equipment/ruleFields.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { listValues } from '@lapwing/shared/records/fields.js';
import { clockTimeMsSchema } from '@lapwing/shared/records/recordType.js';
import { idSchema } from '@lapwing/shared/schemas/fields.js';
import { z } from 'zod';
import { defineRecordTable } from '../defineRecordTable.js';
import { buildEquipmentKeyStatements } from '../list/listColumns.js';

const topics = ['equipment'];
const { shape: itemShape } = itemFieldsSchema;
// A part keeps the use of a deleted bike as starting usage, which can exceed what the form accepts.
const initialUsageShape = { initialKm: z.number().default(0), initialH: z.number().default(0) };

/** Its values have `rules`, `formerRules` and `defaultFor`. */
export const equipmentTable = defineRecordTable({
  tableName: 'equipment',
  // An activity shows only those of its items that are live.
  topics: [...topics, 'activities'],
  shape: {
    ...itemShape,
    ...initialUsageShape,
    notes: itemShape.notes.default(''),
    [RULE_PREFIX]: ruleConditionsSchema.extend({ untilMs: z.int().optional() }).nullable(),
    retiredAtMs: clockTimeMsSchema.nullable(),
    predecessorId: idSchema.nullable(),
    // Deleted wheelsets that stood in for this part on single rides, which still do not count for it.
    deletedWheelsetIds: z.array(idSchema).default([]),
    // Tells Bring back, which moves no link, from a retirement that was undone or corrected.
    reinstatementCount: z.int().min(0).default(0),
  },
  deriveValues: record => describeRules(listValues(record, RULE_PREFIX)),
  toRow: ({ name, countsIndoor }) => ({
    name,
    nameKey: foldText(name),
    countsIndoor: Number(countsIndoor),
  }),
  buildFollowUpStatements: buildEquipmentKeyStatements,
});

/** The record tables, by the name that their records have in a catalog. */
export const EQUIPMENT_TABLES = {
  items: equipmentTable,
  // From `timeMs` until its next mount, a part is on `parentId`, or on the shelf if that is null. No
  // merge of two devices' records can therefore put it on two bikes. One move shares `moveId`, and
  // `sequence` orders moves with the same time.
  mounts: defineRecordTable({
    tableName: 'equipment_mounts',
    topics,
    shape: {
      moveId: idSchema,
      partId: idSchema,
      parentId: idSchema.nullable(),
      timeMs: z.int(),
      sequence: z.int().min(1).nullable(),
    },
  }),
  reminders: defineRecordTable({
    tableName: 'equipment_reminders',
    topics,
    shape: {
      equipmentId: idSchema,
      ...reminderSchema.shape,
      createdAtMs: clockTimeMsSchema,
      // The use on a deleted bike in the interval that began with `serviceEntryId`.
      carriedUse: z
        .strictObject({ serviceEntryId: idSchema.nullable(), ...initialUsageShape })
        .nullable(),
    },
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
