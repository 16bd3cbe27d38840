// The fields that drafts, forms and synced records have in common.
import { z } from 'zod';
import { SENSOR_KINDS } from '../constants/hardware.js';
import {
  MAX_DURATION_S,
  MAX_SPORT_NAME_LENGTH,
  MAX_START_TIME_MS,
  MAX_TITLE_LENGTH,
  MIN_START_TIME_MS,
} from '../constants/limits.js';

export const idSchema = z.string().min(1).max(100);

export const timeMsSchema = z.int().min(MIN_START_TIME_MS).max(MAX_START_TIME_MS);

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);

export const rpeSchema = z.int().min(1).max(10);

export const raceSchema = z.strictObject({
  officialTimeS: z.number().positive().max(MAX_DURATION_S).nullable().default(null),
});

/** An absent value becomes null. */
export const defineNullable = schema => schema.nullable().default(null);

/** The user's name for the sub-sport `custom`. A blank one becomes null. */
export const customSportNameSchema = z
  .string()
  .trim()
  .max(MAX_SPORT_NAME_LENGTH)
  .transform(name => name || null)
  .nullable();

/** A part of an activity, in seconds since its start. */
export const timeRangeSchema = z
  .strictObject({ startS: z.number().min(0), endS: z.number() })
  .refine(({ startS, endS }) => startS < endS, {
    path: ['endS'],
    error: 'endS must exceed startS',
  });

/** A sensor that measured an activity. One that is paired with the phone has no `kind`. */
export const sensorSchema = z.object({
  id: idSchema,
  name: z.string().overwrite(name => name.slice(0, MAX_TITLE_LENGTH)),
  kind: z.enum(SENSOR_KINDS).optional(),
});
