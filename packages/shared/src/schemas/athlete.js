import { z } from 'zod';
import { SPORTS } from '../constants/sports.js';
import { ZONE_COUNT, ZONE_METRICS } from '../constants/training.js';

const MAX_HR_BPM = 240;
const MAX_ZONE_POWER_W = 2500;
const MAX_ZONE_SPEED_MPS = 30;

export const athleteProfileSchema = z
  .object({
    maxHr: z.int().min(100).max(MAX_HR_BPM),
    restHr: z.int().min(25).max(150),
    ftpW: z.int().min(30).max(700).nullable(),
    weightKg: z.number().min(20).max(400).nullable(),
  })
  .refine(({ restHr, maxHr }) => restHr < maxHr, {
    path: ['restHr'],
    error: 'rest_hr_not_below_max_hr',
  });

export const profileChangesSchema = z.strictObject(athleteProfileSchema.shape).partial();

export const zoneSetKeySchema = z.object({ sport: z.enum(SPORTS), metric: z.enum(ZONE_METRICS) });

const defineZoneSetSchema = (metric, boundSchema, orderErrorCode = 'zone_bounds_not_ascending') =>
  zoneSetKeySchema.extend({
    metric: z.literal(metric),
    bounds: z
      .array(boundSchema)
      .length(ZONE_COUNT)
      .superRefine((bounds, context) => {
        const index = bounds.findIndex((bound, boundIndex) => bound <= bounds[boundIndex - 1]);
        if (index > 0) context.addIssue({ code: 'custom', path: [index], message: orderErrorCode });
      }),
  });

/** `bounds` are the lower bounds of zones 1 to 5, in bpm, watts or (for pace) m/s. */
export const zoneSetSchema = z.discriminatedUnion('metric', [
  defineZoneSetSchema('hr', z.int().min(0).max(MAX_HR_BPM)),
  defineZoneSetSchema('power', z.int().min(0).max(MAX_ZONE_POWER_W)),
  defineZoneSetSchema(
    'pace',
    z.number().min(0).max(MAX_ZONE_SPEED_MPS, 'zone_speed_too_high'),
    'zone_speeds_not_ascending',
  ),
]);

/** A zone set that the user enters: no heart rate zone starts above `maxHr`. */
export const createZoneInputSchema = ({ maxHr }) =>
  zoneSetSchema.superRefine(({ metric, bounds }, context) => {
    if (metric !== 'hr' || context.issues.length > 0) return;
    const index = bounds.findIndex(bound => bound > maxHr);
    if (index >= 0)
      context.addIssue({ code: 'custom', path: ['bounds', index], message: 'zone_above_max_hr' });
  });
