import { z } from 'zod';
import { SPORTS } from '../constants/sports.js';
import { ZONE_COUNT, ZONE_METRICS } from '../constants/training.js';

export const athleteProfileSchema = z
  .object({
    maxHr: z.int().min(100).max(240),
    restHr: z.int().min(25).max(150),
    ftpW: z.int().min(30).max(700).nullable(),
    weightKg: z.number().min(20).max(400).nullable(),
  })
  .refine(({ restHr, maxHr }) => restHr < maxHr, {
    path: ['restHr'],
    error: 'rest_hr_not_below_max_hr',
  });

export const zoneSetKeySchema = z.object({ sport: z.enum(SPORTS), metric: z.enum(ZONE_METRICS) });

/** `bounds` are the lower bounds of zones 1 to 5, in bpm, watts or (for pace) m/s. */
export const zoneSetSchema = zoneSetKeySchema.extend({
  bounds: z
    .array(z.number().min(0).max(4000))
    .length(ZONE_COUNT)
    .superRefine((bounds, context) => {
      const index = bounds.findIndex((bound, boundIndex) => bound <= bounds[boundIndex - 1]);
      if (index > 0) {
        context.addIssue({ code: 'custom', path: [index], message: 'zone_bounds_not_ascending' });
      }
    }),
});
