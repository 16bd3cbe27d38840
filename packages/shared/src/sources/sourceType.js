// The fields of a source record. docs/architecture.md explains sources and edits.
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import {
  MAX_LAP_COUNT,
  MAX_NOTES_LENGTH,
  MAX_POINT_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '../constants/limits.js';
import { ACTIVITY_SOURCES, SPORTS } from '../constants/sports.js';
import { SECONDS_PER_DAY } from '../constants/time.js';
import { clockTimeMsSchema, defineRecordType, recordIdSchema } from '../records/recordType.js';
import { activityDraftSchema } from '../schemas/activityDraft.js';
import { latSchema, lonSchema, raceSchema, rpeSchema, timeMsSchema } from '../schemas/fields.js';

const MAX_ORIGIN_KEY_COUNT = 300;
// Far above any real total, and low enough that no sum of totals overflows.
const MAX_QUANTITY = 1e12;

const quantitySchema = z.number().min(0).max(MAX_QUANTITY);
const labelSchema = z.string().max(MAX_TITLE_LENGTH);
const utcOffsetSchema = z.number().min(-SECONDS_PER_DAY).max(SECONDS_PER_DAY);
const pointCountSchema = z.int().min(0).max(MAX_POINT_COUNT);
const fixSchema = z.strictObject({ t: z.number(), lat: latSchema, lon: lonSchema });

const intervalSchema = z
  .strictObject({ startMs: clockTimeMsSchema, endMs: clockTimeMsSchema })
  .refine(({ startMs, endMs }) => startMs < endMs);

/** Whatever a draft holds that is neither its track nor a field of its own. */
const readingSchema = activityDraftSchema.omit({
  sourceId: true,
  linkedSourceIds: true,
  exportedActivityId: true,
  corrections: true,
  title: true,
  notes: true,
  tags: true,
  place: true,
  rpe: true,
  race: true,
  equipmentIds: true,
  series: true,
  laps: true,
});

export const READING_NAMES = Object.keys(readingSchema.shape);

export const measurementSchema = readingSchema
  .extend({
    trackId: recordIdSchema.nullable(),
    pointCount: pointCountSchema,
    lapCount: z.int().min(0).max(MAX_LAP_COUNT),
    // `[seriesName, count of values]`, in the order of the track's series.
    sampleCounts: z.array(z.tuple([z.string(), pointCountSchema])),
    // What grouping and the choice between sources need, so that neither reads a track.
    summary: z.strictObject({
      utcOffsetS: utcOffsetSchema,
      elapsedS: quantitySchema,
      durationS: quantitySchema,
      distanceM: quantitySchema,
      routeTimeS: quantitySchema,
      endpoints: z.tuple([fixSchema, fixSchema]).nullable(),
      hasOwnLaps: z.boolean(),
    }),
    isMigrated: z.boolean().default(false),
  })
  .refine(
    ({ trackId, pointCount, lapCount }) => (trackId !== null) === pointCount + lapCount > 0,
    'trackId must be set exactly if there are points or laps',
  );

const identitySchema = z.strictObject({
  originKeys: z.array(recordIdSchema).max(MAX_ORIGIN_KEY_COUNT),
  source: z.enum(ACTIVITY_SOURCES),
  // The service that lists the activity without a track.
  listedBy: recordIdSchema.nullable(),
  sport: z.enum(SPORTS),
  startTimeMs: timeMsSchema,
  elapsedS: quantitySchema,
  distanceM: quantitySchema,
});

// `cuts` are the intervals that were removed when the user entered `value`.
const defineCorrection = valueSchema =>
  z.strictObject({ value: valueSchema, cuts: z.array(intervalSchema) });

const CORRECTION_SHAPE = {
  startTimeMs: defineCorrection(clockTimeMsSchema).extend({ utcOffsetS: utcOffsetSchema }),
  distanceM: defineCorrection(quantitySchema),
  durationS: defineCorrection(quantitySchema),
  ascentM: defineCorrection(quantitySchema),
};

const OPTIONAL_SHAPE = {
  // These concern one source.
  'link:': z.enum(['same', 'distinct']),
  'entry:': z.strictObject({ value: quantitySchema.nullable() }),
  entryStart: z.strictObject({ startTimeMs: timeMsSchema, utcOffsetS: utcOffsetSchema }),

  // These concern a whole group.
  'cut:': intervalSchema,
  'split:': clockTimeMsSchema,
  // The sources of each activity that was joined, and the corrections of them together.
  'join:': z.strictObject({
    sourceIdLists: z.array(z.array(recordIdSchema)),
    corrections: z.strictObject(CORRECTION_SHAPE).partial(),
  }),
  'choice:': recordIdSchema,
  'place:': labelSchema,
  isCleaningDisabled: z.boolean(),

  // These concern one activity. For a part after a split, the name starts with `@<boundaryMs>/`.
  title: labelSchema,
  sport: activityDraftSchema.pick({ sport: true, subSport: true, customSportName: true }),
  isIndoor: z.boolean(),
  place: labelSchema,
  rpe: rpeSchema,
  race: raceSchema,
  ...CORRECTION_SHAPE,
  'ignored:': z.literal(true),
  // From bests and segments.
  isExcluded: z.literal(true),
  'note:': z.string().max(MAX_NOTES_LENGTH),
  'tag:': z.string().max(MAX_TAG_LENGTH),
  'equipment:': recordIdSchema,
  'retiredEquipment:': z.literal(true),
  'dismissal:': z.literal(true),
};

export const sourceType = defineRecordType({
  measurement: measurementSchema,
  identity: identitySchema,
  ...mapValues(OPTIONAL_SHAPE, schema => schema.nullable()),
});
