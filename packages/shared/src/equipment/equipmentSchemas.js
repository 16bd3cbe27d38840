import { omitBy } from 'es-toolkit/object';
import { z } from 'zod';
import { roundOrNull } from '../calc/rounding.js';
import { MAX_TAG_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits.js';
import { SPORTS, SUB_SPORTS, SUB_SPORTS_BY_SPORT } from '../constants/sports.js';
import { idSchema, sensorSchema, timeMsSchema } from '../schemas/fields.js';
import { ACTIVITY_KINDS } from './activityKinds.js';
import { EQUIPMENT_TYPE_DEFINITIONS, EQUIPMENT_TYPES } from './equipmentTypes.js';

export const MAX_NAME_LENGTH = 80;
const MAX_NOTES_LENGTH = 2000;
const MAX_USAGE_KM = 1_000_000;
const MAX_USAGE_H = 100_000;
const MAX_PRICE = 1_000_000_000;
const MAX_INTERVAL_MONTHS = 120;
const MAX_ITEM_COUNT = 100;
const MAX_NEW_PART_COUNT = 10;
export const MAX_RULE_COUNT = 20;

// Rounding to the millimetre removes the binary error of a limit converted from miles.
export const limitKmSchema = z
  .number()
  .overwrite(limitKm => roundOrNull(limitKm, 6))
  .positive()
  .max(MAX_USAGE_KM)
  .nullable();
const limitHSchema = z.number().positive().max(MAX_USAGE_H).nullable();
export const dateSchema = z.iso
  .date()
  .refine(date => timeMsSchema.safeParse(Date.parse(date)).success);
const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const priceSchema = z.number().min(0).max(MAX_PRICE).nullable();

const defineInitialUsage = maximum =>
  z
    .number()
    .min(0)
    .max(maximum)
    .nullable()
    .transform(value => value ?? 0);

/** Each condition that is present must hold. */
export const ruleConditionsSchema = z
  .strictObject({
    sport: z.enum(SPORTS),
    subSport: z.enum(SUB_SPORTS),
    isIndoor: z.boolean(),
    tag: z.string().trim().min(1).max(MAX_TAG_LENGTH),
    sensor: sensorSchema,
    deviceName: z.string().min(1).max(MAX_TITLE_LENGTH),
  })
  .partial();

export const rulesSchema = z
  .array(
    ruleConditionsSchema
      .overwrite(rule => omitBy(rule, value => value === undefined))
      .refine(rule => Object.keys(rule).length > 0, 'rule_condition_required')
      .refine(
        ({ sport, subSport }) =>
          !sport || !subSport || SUB_SPORTS_BY_SPORT[sport].includes(subSport),
        'subSport must belong to sport',
      ),
  )
  .max(MAX_RULE_COUNT);

/** What the rules need to know of an activity that is not stored yet. */
export const plannedActivitySchema = z.object({
  sport: z.enum(SPORTS),
  subSport: z.enum(SUB_SPORTS).nullish(),
  isIndoor: z.boolean().default(false),
  tags: z.array(z.string()).default([]),
  deviceNames: z.array(z.string()).default([]),
  sensors: z.array(sensorSchema).default([]),
  startTimeMs: timeMsSchema.optional(),
});

/** The stored fields of an item that the user edits. */
export const itemFieldsSchema = z.strictObject({
  name: nameSchema,
  type: z.enum(EQUIPMENT_TYPES),
  sport: z.enum(SPORTS),
  startDate: dateSchema,
  limitKm: limitKmSchema,
  limitH: limitHSchema,
  initialKm: defineInitialUsage(MAX_USAGE_KM),
  initialH: defineInitialUsage(MAX_USAGE_H),
  price: priceSchema,
  notes: z.string().trim().max(MAX_NOTES_LENGTH),
  countsIndoor: z.boolean(),
});

/** `defaultFor` replaces those of the `rules` that it can express. */
export const itemInputSchema = itemFieldsSchema.extend({
  rules: rulesSchema.optional(),
  defaultFor: z.array(z.enum(ACTIVITY_KINDS)).optional(),
});

// The bike, wheelset or wheel that holds a part, or null for the shelf. `bikeId` is an alias.
const parentShape = { parentId: idSchema.nullish(), bikeId: idSchema.nullish() };
const resolveParentId = ({ parentId, bikeId, ...fields }) => ({
  ...fields,
  parentId: parentId ?? bikeId ?? null,
});

const defineNewParts = shape =>
  z
    .array(itemFieldsSchema.pick({ name: true, type: true, limitKm: true }).extend(shape))
    .max(MAX_NEW_PART_COUNT)
    .default([]);

/**
 * A new part is mounted on `parentId` from its start date. The parts with `partIds` move onto the new
 * item, and `newParts` are created on it.
 */
export const newItemSchema = itemInputSchema
  .extend({
    ...parentShape,
    partIds: z.array(idSchema).max(MAX_ITEM_COUNT).default([]),
    newParts: defineNewParts({ newParts: defineNewParts({}) }),
  })
  .transform(resolveParentId);

/** The values of the fields that the user leaves untouched on a new item of `type`. */
export function getInitialItemFields(type, startDate) {
  const { sport, countsIndoor } = EQUIPMENT_TYPE_DEFINITIONS[type];
  const emptyFields = { limitKm: null, limitH: null, initialKm: null, initialH: null, price: null };
  return { ...emptyFields, type, sport, startDate, countsIndoor, notes: '' };
}

export const pickItemFields = item =>
  Object.fromEntries(Object.keys(itemFieldsSchema.shape).map(field => [field, item[field]]));

/** Without `timeMs`, a replacement, move or service happens now. */
export const replacementSchema = z.strictObject({
  name: nameSchema.optional(),
  price: priceSchema.optional(),
  timeMs: timeMsSchema.optional(),
});

export const moveSchema = z.strictObject({
  placements: z
    .array(z.strictObject({ partId: idSchema, ...parentShape }).transform(resolveParentId))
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

/** With `activityId` the swap is for that ride only. */
export const swapSchema = z.union([
  z.strictObject({ wheelsetId: idSchema, activityId: idSchema }),
  z.strictObject({ wheelsetId: idSchema, bikeId: idSchema, timeMs: timeMsSchema.optional() }),
]);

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
