import { z } from 'zod';
import { MAX_POINT_COUNT } from '../constants/limits.js';
import { SPORTS } from '../constants/sports.js';
import { clockTimeMsSchema } from '../records/recordType.js';
import { latSchema, lonSchema } from '../schemas/fields.js';
import { findGeometryError } from './segmentGeometry.js';
import { MAX_SEGMENT_NAME_LENGTH, MAX_SEGMENT_POINT_COUNT } from './segmentRules.js';

const MAX_STARRED_COUNT = 2000;

const nameSchema = z.string().trim().min(1).max(MAX_SEGMENT_NAME_LENGTH);
const positionsSchema = z.array(z.tuple([latSchema, lonSchema])).min(2);

export const segmentChangesSchema = z
  .strictObject({ name: nameSchema, sport: z.enum(SPORTS) })
  .partial();

/** `startS` and `endS` are times in the activity's track. */
export const newSegmentSchema = z.strictObject({
  name: nameSchema,
  activityId: z.string(),
  startS: z.number(),
  endS: z.number(),
});

/** The fields of a stored segment. A name from Strava is cut by code points, not by length. */
export const SEGMENT_SHAPE = {
  name: z.string().max(2 * MAX_SEGMENT_NAME_LENGTH),
  stravaId: z.int().positive().nullable(),
  sport: z.enum(SPORTS),
  // Made from a virtual activity, whose world can reuse the coordinates of real roads. It is null
  // for one of release 1 whose origin is unknown, which ranks virtual activities only while no
  // other follows it.
  isVirtual: z.boolean().nullable(),
  lengthM: z.number().positive(),
  createdAtMs: clockTimeMsSchema,
  points: positionsSchema
    .max(MAX_SEGMENT_POINT_COUNT)
    .pipe(z.custom(points => !findGeometryError(points))),
};

export const starredListSchema = z.array(z.unknown()).max(MAX_STARRED_COUNT);

export const starredSegmentSchema = z.object({
  stravaId: z.int().positive(),
  name: z
    .string()
    .trim()
    .min(1)
    .transform(name => [...name].slice(0, MAX_SEGMENT_NAME_LENGTH).join('')),
  sport: z.enum(SPORTS).default('run'),
  isVirtual: z.boolean().default(false),
  points: positionsSchema.max(MAX_POINT_COUNT),
});

export const leaderboardOptionsSchema = z
  .strictObject({ limit: z.int().positive().default(50) })
  .prefault({});
