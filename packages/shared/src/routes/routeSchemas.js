import polyline from '@mapbox/polyline';
import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../constants/limits.js';
import { SPORTS } from '../constants/sports.js';
import { defineNullable, idSchema } from '../schemas/fields.js';
import { MAX_TRACE_SAMPLE_COUNT } from './race.js';
import { MAX_ELEVATION_COUNT, MAX_VERTEX_COUNT } from './routeGeometry.js';

const MAX_CHARACTERS_PER_VERTEX = 12;

function isRouteLine(encodedPolyline) {
  const positions = polyline.decode(encodedPolyline);
  const [firstLat, firstLon] = positions[0] ?? [];
  return (
    positions.every(([lat, lon]) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180) &&
    positions.some(([lat, lon]) => lat !== firstLat || lon !== firstLon)
  );
}

const defineColumn = maxLength => z.array(z.number()).min(2).max(maxLength);

export const routeNameSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);

export const geometrySchema = z.object({
  polyline: z
    .string()
    .max(MAX_CHARACTERS_PER_VERTEX * MAX_VERTEX_COUNT, { abort: true })
    .refine(isRouteLine, 'polyline must encode at least 2 distinct positions'),
  elevationsM: defineColumn(MAX_ELEVATION_COUNT).nullable(),
  ascentM: z.number().nonnegative().nullable(),
  descentM: z.number().nonnegative().nullable(),
});

export const routeChangesSchema = z.strictObject({ name: routeNameSchema });

const sourceShape = { routeId: idSchema.optional(), activityId: idSchema.optional() };
const requireOneSource = schema =>
  schema.refine(
    ({ routeId, activityId }) => Boolean(routeId) !== Boolean(activityId),
    'exactly one of routeId and activityId is required',
  );

/** A stored route or the route of an activity, and the sport whose attempts count. */
export const attemptRequestSchema = requireOneSource(
  z.object({ ...sourceShape, sport: z.enum(SPORTS) }),
);

/** `rival` is "best", "none" or the id of an attempt. */
export const planRequestSchema = requireOneSource(
  z.object({ ...sourceShape, sport: z.enum(SPORTS), rival: idSchema.default('none') }),
);

/** What the recorder follows. It is stored whole, so that a replay needs nothing else. */
export const routePlanSchema = z.object({
  geometry: geometrySchema,
  rival: defineNullable(
    z.object({
      isBest: z.boolean(),
      localDate: z.iso.date(),
      trace: z
        .object({
          progressM: defineColumn(MAX_TRACE_SAMPLE_COUNT),
          durationS: defineColumn(MAX_TRACE_SAMPLE_COUNT),
        })
        .refine(
          ({ progressM, durationS }) => progressM.length === durationS.length,
          'progressM and durationS must have the same length',
        ),
    }),
  ),
});
