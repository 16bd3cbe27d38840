import { z } from 'zod';
import {
  MAX_DISTANCE_M,
  MAX_DURATION_S,
  MAX_NOTES_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '../constants/limits.js';
import { SERIES_DEFINITIONS } from '../constants/series.js';
import { IMPOSSIBLE_SPEED_MPS, SPORTS, SUB_SPORTS } from '../constants/sports.js';
import { customSportNameSchema, idSchema, raceSchema, rpeSchema, timeMsSchema } from './fields.js';

const MAX_MANUAL_ASCENT_M = 100_000;

const tagsSchema = z
  .array(z.string().trim().max(MAX_TAG_LENGTH))
  .max(MAX_TAG_COUNT, 'too_many_tags');

const editableFieldsSchema = z.strictObject({
  title: z.string().trim().max(MAX_TITLE_LENGTH),
  sport: z.enum(SPORTS),
  subSport: z.enum(SUB_SPORTS).nullable(),
  customSportName: customSportNameSchema,
  isIndoor: z.boolean(),
  notes: z.string().trim().max(MAX_NOTES_LENGTH),
  tags: tagsSchema,
  rpe: rpeSchema.nullable(),
  race: raceSchema.nullable(),
  equipmentIds: z.array(idSchema).max(100),
  place: z.string().trim().max(MAX_TITLE_LENGTH).nullable(),
  startTimeMs: timeMsSchema,
  distanceM: z.number().min(0).max(MAX_DISTANCE_M).nullable(),
  durationS: z.int().min(0).max(MAX_DURATION_S).nullable(),
  ascentM: z.number().min(0).max(MAX_MANUAL_ASCENT_M).nullable(),
  // Only a manual entry takes this.
  avgHr: z.int().min(SERIES_DEFINITIONS.hr.min).max(SERIES_DEFINITIONS.hr.max).nullable(),
});

/** The fields that the user can edit. An empty title, place or total restores the original. */
export const activityChangesSchema = editableFieldsSchema.partial();

/** `keepsWallClock` is for a `startTimeMs` that was picked as a local time at the old UTC offset. */
export const activityUpdateSchema = activityChangesSchema.extend({
  keepsWallClock: z.boolean().optional(),
});

/** Whether a unit error, such as metres typed as kilometres, is the only explanation. */
export const hasImpossibleSpeed = ({ sport, distanceM, durationS }) =>
  distanceM > IMPOSSIBLE_SPEED_MPS[sport] * durationS;

/** The changes to an activity that was entered by hand, which has no recorded duration to return to. */
export const entryChangesSchema = activityChangesSchema.extend({
  durationS: z.int().min(1).max(MAX_DURATION_S).optional(),
});

/** An activity entered by hand. `equipmentIds` null links the default equipment. */
export const manualActivitySchema = entryChangesSchema
  .required({ sport: true, startTimeMs: true, durationS: true })
  .extend({ equipmentIds: editableFieldsSchema.shape.equipmentIds.nullish() })
  .refine(values => !hasImpossibleSpeed(values), {
    path: ['distanceM'],
    error: 'speed_impossible',
  });

/** What can be changed in many activities at once. */
export const bulkEditSchema = activityChangesSchema
  .pick({ title: true, race: true, sport: true, subSport: true, customSportName: true })
  .extend({ addedTags: tagsSchema.default([]), removedTags: z.array(z.string()).default([]) });

export const activityIdSchema = z.string();
export const activityIdsSchema = z.array(activityIdSchema);
