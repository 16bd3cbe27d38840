import { z } from 'zod';
import { UNIT_SYSTEMS } from '../calc/units.js';
import { IMPOSSIBLE_SPEED_MPS, SPORTS, SUB_SPORTS } from '../constants/sports.js';
import { routePlanSchema } from '../routes/routeSchemas.js';
import {
  checkRange,
  lengthSchema,
  targetReferencesSchema,
  workoutSchema,
} from '../workouts/workoutSchema.js';
import { customSportNameSchema, defineNullable, rpeSchema } from './fields.js';

export const LIMIT_METRICS = ['hr', 'pace'];

/** The range outside which a metric sets off an alert. Either bound may be null. */
export const limitSchema = z
  .object({
    sport: z.enum(SPORTS),
    metric: z.enum(LIMIT_METRICS),
    min: defineNullable(z.number()),
    max: defineNullable(z.number()),
  })
  .superRefine(checkRange);

export const recordingOptionsSchema = z.object({
  hasAutoPause: z.boolean().default(false),
  hasSpokenSplits: z.boolean().default(false),
  hasSpokenLaps: z.boolean().default(false),
  // A lap ends at each kilometre ('metric') or mile ('imperial'), or else after `autoLapLength`.
  autoLapUnitSystem: defineNullable(z.enum(UNIT_SYSTEMS)),
  autoLapLength: defineNullable(lengthSchema),
  limits: z.array(limitSchema).default([]),
  unitSystem: z.enum(UNIT_SYSTEMS).default('metric'),
});

export const recordingSetupSchema = z.object({
  sport: z.enum(SPORTS),
  subSport: defineNullable(z.enum(SUB_SPORTS)),
  customSportName: customSportNameSchema.default(null),
  isIndoor: z.boolean().default(false),
  route: routePlanSchema.nullable().default(null),
  // null links equipment by its rules.
  equipmentIds: z.array(z.string()).nullable().default(null),
  options: recordingOptionsSchema.prefault({}),
  workout: defineNullable(workoutSchema),
  targetReferences: targetReferencesSchema.prefault({}),
});

export const nextLegSchema = recordingSetupSchema
  .omit({ options: true })
  .extend({ hasTransition: z.boolean().default(false) });

/** What Finish asks for. Every answer is optional. */
export const finishAnswersSchema = z.object({
  // The timer at which an interrupted time-only leg ended.
  durationS: defineNullable(z.number().positive()),
  rpe: defineNullable(rpeSchema),
  legs: z
    .array(
      z.object({
        distanceM: defineNullable(z.number().nonnegative()),
        equipmentIds: defineNullable(z.array(z.string())),
      }),
    )
    .default([]),
});

export const getMaxTypedDistanceM = (sport, durationS) => IMPOSSIBLE_SPEED_MPS[sport] * durationS;
