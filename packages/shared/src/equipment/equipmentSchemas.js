import { z } from 'zod';
import { roundOrNull } from '../calc/rounding.js';
import { SPORTS } from '../constants/sports.js';
import { idSchema, timeMsSchema } from '../schemas/fields.js';
import { ACTIVITY_KINDS } from './defaultEquipment.js';
import { EQUIPMENT_TYPE_DEFINITIONS, EQUIPMENT_TYPES } from './equipmentTypes.js';

export const MAX_NAME_LENGTH = 80;
const MAX_NOTES_LENGTH = 2000;
const MAX_USAGE_KM = 1_000_000;
const MAX_USAGE_H = 100_000;
const MAX_PRICE = 1_000_000_000;
const MAX_INTERVAL_MONTHS = 120;
const MAX_ITEM_COUNT = 100;

// Rounding to the millimetre removes the binary error of a limit converted from miles.
export const limitKmSchema = z
  .number()
  .overwrite(limitKm => roundOrNull(limitKm, 6))
  .positive()
  .max(MAX_USAGE_KM)
  .nullable();
const limitHSchema = z.number().positive().max(MAX_USAGE_H).nullable();
const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const priceSchema = z.number().min(0).max(MAX_PRICE).nullable();

const defineInitialUsage = maximum =>
  z
    .number()
    .min(0)
    .max(maximum)
    .nullable()
    .transform(value => value ?? 0);

/** The fields of an item that the user edits. */
export const itemFieldsSchema = z.strictObject({
  name: nameSchema,
  type: z.enum(EQUIPMENT_TYPES),
  sport: z.enum(SPORTS),
  startDate: z.iso.date().refine(date => timeMsSchema.safeParse(Date.parse(date)).success),
  limitKm: limitKmSchema,
  limitH: limitHSchema,
  initialKm: defineInitialUsage(MAX_USAGE_KM),
  initialH: defineInitialUsage(MAX_USAGE_H),
  price: priceSchema,
  notes: z.string().trim().max(MAX_NOTES_LENGTH),
  countsIndoor: z.boolean(),
  defaultFor: z.array(z.enum(ACTIVITY_KINDS)).transform(kinds => [...new Set(kinds)]),
});

/** A new part with a `bikeId` is mounted on that bike from its start date. */
export const newItemSchema = itemFieldsSchema.extend({ bikeId: idSchema.nullable().default(null) });

/** The values of the fields that the user leaves untouched on a new item of `type`. */
export function getInitialItemFields(type, startDate) {
  const { sport, countsIndoor } = EQUIPMENT_TYPE_DEFINITIONS[type];
  const emptyFields = { limitKm: null, limitH: null, initialKm: null, initialH: null, price: null };
  return { ...emptyFields, type, sport, startDate, countsIndoor, notes: '', defaultFor: [] };
}

export const pickItemFields = item =>
  Object.fromEntries(Object.keys(itemFieldsSchema.shape).map(field => [field, item[field]]));

/** Without `timeMs`, a replacement, move or service happens now. */
export const replacementSchema = z.strictObject({
  name: nameSchema.optional(),
  price: priceSchema.optional(),
  timeMs: timeMsSchema.optional(),
});

/** A `bikeId` of null is the shelf. */
export const moveSchema = z.strictObject({
  placements: z
    .array(z.strictObject({ partId: idSchema, bikeId: idSchema.nullable() }))
    .min(1, 'equipment_no_parts')
    .max(MAX_ITEM_COUNT)
    .refine(
      placements => new Set(placements.map(({ partId }) => partId)).size === placements.length,
      {
        error: 'each partId must appear once',
      },
    ),
  timeMs: timeMsSchema.optional(),
});

export const reminderSchema = z
  .strictObject({
    name: nameSchema,
    intervalKm: limitKmSchema.default(null),
    intervalH: limitHSchema.default(null),
    intervalMonths: z.int().min(1).max(MAX_INTERVAL_MONTHS).nullable().default(null),
  })
  .refine(
    ({ intervalKm, intervalH, intervalMonths }) => intervalKm || intervalH || intervalMonths,
    {
      path: ['intervalKm'],
      error: 'reminder_interval_required',
    },
  );

export const assignmentSchema = z.strictObject({
  activityIds: z.array(idSchema),
  equipmentIds: z.array(idSchema).max(MAX_ITEM_COUNT),
});
