import { z } from 'zod';

/** The plausible values of each type: beats a minute, kilograms, milliseconds and hours. */
export const HEALTH_SAMPLE_RANGES = {
  restHr: { min: 20, max: 200 },
  weight: { min: 10, max: 500 },
  hrv: { min: 1, max: 500 },
  sleepH: { min: 0.01, max: 24 },
};

export const HEALTH_SAMPLE_TYPES = Object.keys(HEALTH_SAMPLE_RANGES);
const typeSchema = z.enum(HEALTH_SAMPLE_TYPES);

export const healthSampleSchema = z.object({
  date: z.iso.date(),
  type: typeSchema,
  value: z.number(),
});

export const healthSampleQuerySchema = z
  .object({
    types: z.array(typeSchema).default(HEALTH_SAMPLE_TYPES),
    fromDate: z.iso.date().default('0000-01-01'),
    toDate: z.iso.date().default('9999-12-31'),
  })
  .prefault({});
