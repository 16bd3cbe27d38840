// The schemas of records from another device or a backup.
import { z } from 'zod';
import { normalizeUserFields, toTombstone } from '../activity/activityRecord.js';
import {
  MAX_EXTRA_COUNT,
  MAX_LAP_COUNT,
  MAX_NOTES_LENGTH,
  MAX_PAUSE_COUNT,
  MAX_POINT_COUNT,
  MAX_SERIES_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '../constants/limits.js';
import { ACTIVITY_SOURCES, SPORTS, SUB_SPORTS } from '../constants/sports.js';
import { SECONDS_PER_DAY } from '../constants/time.js';
import { latSchema, lonSchema, rpeSchema, timeMsSchema } from '../schemas/fields.js';

const MAX_ID_LENGTH = 1000;
const MAX_LINK_COUNT = 300;
const MAX_TEXT_LENGTH = 1_000_000;
const MAX_TIME_MS = Date.UTC(9999, 0, 1);

export const recordIdSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^[^\p{Cc}]+$/u);

const clockTimeMsSchema = z.int().min(0).max(MAX_TIME_MS);
const utcOffsetSchema = z.number().min(-SECONDS_PER_DAY).max(SECONDS_PER_DAY);
const labelSchema = z.string().max(MAX_TITLE_LENGTH);
const quantitySchema = z.number().nonnegative();
const linkedIdsSchema = z.array(recordIdSchema).max(MAX_LINK_COUNT);
const polylineSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .regex(/^[?-~]*$/);

const VERSION_SHAPE = { updatedAtMs: clockTimeMsSchema, updatedBy: recordIdSchema };

const COLUMN_SCHEMAS = {
  text: z.string().max(MAX_TEXT_LENGTH),
  number: z.number(),
  boolean: z.boolean(),
  // Records arrive as JSON. z.json() is recursive, which makes zod memoize every enclosing object.
  json: z.custom(value => JSON.stringify(value)?.length <= MAX_TEXT_LENGTH),
};

/** The schema of a record table's records. `schema`, if given, applies unless a record is deleted. */
export function buildTableRecordSchema({ columnTypes, schema }, requiredColumnNames) {
  const columnEntries = Object.entries(columnTypes).map(([name, type]) => [
    name,
    requiredColumnNames.includes(name) ? COLUMN_SCHEMAS[type] : COLUMN_SCHEMAS[type].nullable(),
  ]);
  return z
    .strictObject({ ...Object.fromEntries(columnEntries), id: recordIdSchema, ...VERSION_SHAPE })
    .superRefine((record, context) => {
      if (record.deleted) return;
      schema?.safeParse(record).error?.issues.forEach(issue => context.addIssue(issue));
    });
}

const defineShape = (names, schema) => Object.fromEntries(names.map(name => [name, schema]));

/** The totals of an activity or a lap. */
export const resolvedTotalsSchema = z.strictObject({
  ...defineShape(['elapsedS', 'durationS', 'movingTimeS', 'distanceM'], quantitySchema),
  ...defineShape(
    ['ascentM', 'descentM', 'avgHr', 'maxHr', 'avgPowerW', 'maxPowerW', 'avgCadence', 'calories'],
    quantitySchema.nullable(),
  ),
});

const fixSchema = z.strictObject({
  t: z.number(),
  lat: latSchema,
  lon: lonSchema,
});

const routeSchema = z.strictObject({
  firstFix: fixSchema,
  lastFix: fixSchema,
  bounds: z.strictObject(defineShape(['minLat', 'maxLat', 'minLon', 'maxLon'], z.number())),
  polyline: polylineSchema,
  outline: polylineSchema,
});

const unitSchema = labelSchema.nullable();
const extraSchema = z.strictObject({
  key: labelSchema,
  value: z.number().or(labelSchema),
  unit: unitSchema,
});

const measurementSchema = z.strictObject({
  sport: z.enum(SPORTS),
  startTimeMs: timeMsSchema,
  utcOffsetS: utcOffsetSchema,
  sourceUtcOffsetS: utcOffsetSchema.nullable(),
  totals: resolvedTotalsSchema,
  deviceTotals: z.record(resolvedTotalsSchema.keyof(), quantitySchema.nullable()),
  hrCoverage: quantitySchema.max(1),
  normalizedPowerW: quantitySchema.nullable(),
  weatherTempC: z.number().nullable(),
  deviceName: labelSchema.nullable(),
  pointCount: z.int().min(0).max(MAX_POINT_COUNT),
  lapCount: z.int().min(0).max(MAX_LAP_COUNT),
  // The summary adds `distM` to the series of a draft.
  seriesNames: z.array(z.string().max(MAX_ID_LENGTH)).max(MAX_SERIES_COUNT + 1),
  seriesInfo: z.record(z.string(), z.strictObject({ label: labelSchema, unit: unitSchema })),
  pauses: z.array(z.strictObject(defineShape(['startS', 'endS'], z.number()))).max(MAX_PAUSE_COUNT),
  breakIndexes: z.array(z.int().min(0)).max(MAX_PAUSE_COUNT),
  route: routeSchema.nullable(),
  signalGap: z.record(z.string(), quantitySchema).nullable().optional(),
  cleanedPointCounts: z.record(z.string(), quantitySchema).optional(),
  impossibleRanges: z.array(z.record(z.enum(['startS', 'endS']), z.number())).optional(),
  extras: z.array(extraSchema).max(MAX_EXTRA_COUNT),
  recordingReport: z.record(z.string(), COLUMN_SCHEMAS.json).nullable(),
  isTrimmed: z.boolean().optional(),
  trackId: recordIdSchema.nullable(),
  ...VERSION_SHAPE,
});

function hasConsistentTrack({ measurement: { trackId, pointCount, lapCount } }) {
  return (trackId !== null) === pointCount + lapCount > 0;
}

function normalizeActivity(record) {
  const normalized = { ...record, sourceIds: [...new Set(record.sourceIds)].sort() };
  return record.deleted ? toTombstone(normalized) : normalizeUserFields(normalized);
}

/** The result of toPortableActivity. */
export const portableActivitySchema = z
  .strictObject({
    id: recordIdSchema,
    source: z.enum(ACTIVITY_SOURCES),
    sourceIds: linkedIdsSchema,
    sport: z.enum(SPORTS),
    subSport: z.enum(SUB_SPORTS).nullable(),
    isIndoor: z.boolean(),
    notes: z.string().max(MAX_NOTES_LENGTH),
    tags: z.array(z.string().max(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT),
    rpe: rpeSchema.nullable(),
    equipmentIds: linkedIdsSchema,
    editedTitle: labelSchema.nullable(),
    editedPlace: labelSchema.nullable(),
    editedStartTimeMs: clockTimeMsSchema.nullable(),
    editedUtcOffsetS: utcOffsetSchema.nullable().default(null),
    editedDistanceM: quantitySchema.nullable(),
    editedDurationS: quantitySchema.nullable(),
    lookedUpPlace: labelSchema.nullable(),
    measurement: measurementSchema,
    deleted: z.boolean(),
    isPurged: z.boolean(),
    ...VERSION_SHAPE,
  })
  .refine(record => record.deleted === record.isPurged, 'isPurged must equal deleted')
  .refine(hasConsistentTrack, 'trackId must be set exactly if there are points or laps')
  // `transform` attaches a closure to each value, which V8 then keeps until a full collection.
  .pipe(z.any().overwrite(normalizeActivity));
