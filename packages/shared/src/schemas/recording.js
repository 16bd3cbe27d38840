import { z } from 'zod';
import { UNIT_SYSTEMS } from '../calc/units.js';
import { SPORTS } from '../constants/sports.js';

export const MIN_TRIMMED_DURATION_S = 1;

export const recordingOptionsSchema = z.object({
  hasAutoPause: z.boolean().default(false),
  hasSpokenSplits: z.boolean().default(false),
  // A lap ends at each kilometre ('metric') or mile ('imperial').
  autoLapUnitSystem: z.enum(UNIT_SYSTEMS).nullable().default(null),
  unitSystem: z.enum(UNIT_SYSTEMS).default('metric'),
});

export const recordingSetupSchema = z.object({
  sport: z.enum(SPORTS),
  isIndoor: z.boolean().default(false),
  // null links the default equipment.
  equipmentIds: z.array(z.string()).nullable().default(null),
  options: recordingOptionsSchema.prefault({}),
});

/** The part of an activity to keep, in seconds since its start, pauses included. */
export const trimRangeSchema = z
  .object({ startS: z.number().nonnegative(), endS: z.number() })
  .refine(({ startS, endS }) => endS - startS >= MIN_TRIMMED_DURATION_S, {
    path: ['endS'],
    message: `endS must be at least ${MIN_TRIMMED_DURATION_S} s after startS`,
  });
