import { z } from 'zod';
import { MAX_SENSOR_COUNT } from '../constants/hardware.js';
import {
  MAX_DISTANCE_M,
  MAX_DURATION_S,
  MAX_EXTRA_COUNT,
  MAX_LAP_COUNT,
  MAX_NOTES_LENGTH,
  MAX_OTHER_TOTAL,
  MAX_PAUSE_COUNT,
  MAX_POINT_COUNT,
  MAX_SERIES_COUNT,
  MAX_SPORT_NAME_LENGTH,
  MAX_START_TIME_MS,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_START_TIME_MS,
} from '../constants/limits.js';
import { ACTIVITY_SOURCES, SPORTS, SUB_SPORTS, SWIM_STROKES } from '../constants/sports.js';
import { assertCount, assertPointCount } from '../formats/fileLimits.js';
import { LapwingError } from '../LapwingError.js';
import { stepLapShape } from '../workouts/workoutSchema.js';
import { raceSchema, rpeSchema, sensorSchema } from './fields.js';
import { parseInput } from './parseInput.js';

// An invalid value from a device becomes null instead of failing the whole draft.
const defineOptional = schema => schema.nullable().catch(null).default(null);
const defineText = maxLength => z.string().transform(text => text.trim().slice(0, maxLength));
const defineQuantity = maxValue => defineOptional(z.number().min(0).max(maxValue));
const [durationSchema, distanceSchema, quantitySchema] = [
  MAX_DURATION_S,
  MAX_DISTANCE_M,
  MAX_OTHER_TOTAL,
].map(defineQuantity);
const timeMsSchema = z.number().min(MIN_START_TIME_MS).max(MAX_START_TIME_MS).transform(Math.round);
const utcOffsetSchema = z.int().min(-50_400).max(50_400);
const defineLabel = maxLength =>
  defineText(maxLength).transform(text => text.replace(/\p{Cc}+/gu, ' ').trim());
const labelSchema = defineLabel(MAX_TITLE_LENGTH);

const totalsSchema = z.object({
  elapsedS: durationSchema,
  // Timer time, without pauses.
  durationS: durationSchema,
  // Used only with `hasFinalTotals`, or when there are no points to compute it from.
  movingTimeS: durationSchema,
  distanceM: distanceSchema,
  ascentM: quantitySchema,
  descentM: quantitySchema,
  avgHr: quantitySchema,
  maxHr: quantitySchema,
  avgPowerW: quantitySchema,
  maxPowerW: quantitySchema,
  avgCadence: quantitySchema,
  calories: quantitySchema,
});

export const TOTAL_NAMES = Object.keys(totalsSchema.shape);

const originKeySchema = z.string().min(1).max(300);

/** What every source of activities produces. Only the first three fields are required. */
export const activityDraftSchema = z.object({
  source: z.enum(ACTIVITY_SOURCES),
  sport: z.enum(SPORTS),
  startTimeMs: timeMsSchema,

  // The origin key: unique across origins and across the legs of one multisport file.
  sourceId: originKeySchema.nullable().default(null),
  // The origin keys of other drafts that are the same activity.
  linkedSourceIds: z.array(originKeySchema).default([]),
  // The activity from which Lapwing wrote the file.
  exportedActivityId: defineOptional(originKeySchema),
  // A service lists the activity so. Its title, sport and equipment outrank those of a file.
  isListing: z.boolean().default(false),
  // What the user has corrected at that service, or typed at Finish.
  corrections: z
    .object({
      distanceM: distanceSchema,
      durationS: durationSchema,
      start: defineOptional(z.object({ startTimeMs: timeMsSchema, utcOffsetS: utcOffsetSchema })),
      keptRange: defineOptional(z.object({ startMs: timeMsSchema, endMs: timeMsSchema })),
    })
    .prefault({}),
  // The legs of one event share `key`.
  multisport: defineOptional(
    z.object({ key: originKeySchema, legIndex: z.int().min(0), legCount: z.int().min(2) }),
  ),
  subSport: defineOptional(z.enum(SUB_SPORTS)),
  // The name of the sub-sport `custom`.
  customSportName: defineOptional(defineLabel(MAX_SPORT_NAME_LENGTH).pipe(z.string().min(1))),
  // The source names no sport, and `sport` was inferred from speed and cadence.
  isSportGuessed: z.boolean().default(false),
  isIndoor: z.boolean().default(false),
  utcOffsetS: defineOptional(utcOffsetSchema),
  title: defineOptional(labelSchema),
  notes: defineOptional(defineText(MAX_NOTES_LENGTH)),
  tags: z.array(defineText(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT).default([]),
  place: defineOptional(labelSchema),
  rpe: defineOptional(rpeSchema),
  race: defineOptional(raceSchema),
  // null links equipment by its rules; an empty array links none.
  equipmentIds: z.array(z.string()).nullable().default(null),
  deviceName: defineOptional(labelSchema),
  sensors: z
    .array(sensorSchema)
    .overwrite(sensors => sensors.slice(0, MAX_SENSOR_COUNT))
    .default([]),
  weatherTempC: defineOptional(z.number().min(-90).max(90)),

  deviceTotals: totalsSchema.prefault({}),
  // Lapwing itself computed `deviceTotals` and the laps' totals, from more than the draft holds.
  hasFinalTotals: z.boolean().default(false),
  // Columns of equal length in source order, named as in constants/series.js. A missing value is
  // NaN in a Float64Array and null in an array. Any series requires `t`.
  series: z
    .record(z.string(), z.union([z.instanceof(Float64Array), z.instanceof(Array)]))
    .default({}),
  // Describes each series that constants/series.js does not define.
  seriesInfo: z
    .record(z.string(), z.object({ label: labelSchema, unit: defineOptional(labelSchema) }))
    .default({}),
  laps: z
    .array(
      totalsSchema.extend({
        startS: z.number(),
        // The user ended the lap by pressing Lap.
        isManual: z.boolean().optional(),
        // Only in a pool swim.
        stroke: z.enum(SWIM_STROKES).optional(),
        isRest: z.boolean().optional(),
        ...stepLapShape,
      }),
    )
    .max(MAX_LAP_COUNT)
    .default([]),
  pauses: z
    .array(z.object({ startS: z.number(), endS: z.number(), isAutomatic: z.boolean().optional() }))
    .max(MAX_PAUSE_COUNT)
    .default([]),
  // Indexes of points that start a new track segment. The end of a pause starts one by itself.
  breakIndexes: z.array(z.int().nonnegative()).max(MAX_PAUSE_COUNT).default([]),
  // Further values of the whole activity, shown under "All data".
  extras: z
    .array(
      z.object({
        key: labelSchema,
        value: z.union([z.number(), labelSchema]),
        unit: defineOptional(labelSchema),
      }),
    )
    .max(MAX_EXTRA_COUNT)
    .default([]),
  // The phone recorder's statistics on GPS quality and interruptions.
  recordingReport: z.record(z.string(), z.unknown()).nullable().default(null),
});

function assertSeriesShape(series) {
  const names = Object.keys(series);
  const pointCount = series.t?.length ?? 0;
  assertPointCount(pointCount, MAX_POINT_COUNT);
  assertCount('invalid_activity', 'seriesCount', names.length, MAX_SERIES_COUNT);
  const unevenName = names.find(name => series[name].length !== pointCount);
  if (unevenName) {
    throw new LapwingError(
      'invalid_activity',
      `series.${unevenName} has ${series[unevenName].length} values, series.t has ${pointCount}`,
    );
  }
}

const validDrafts = new WeakSet();

/** Returns the draft, frozen and with every optional field present, or throws a LapwingError. */
export function validateDraft(draft) {
  if (validDrafts.has(draft)) return draft;
  const validDraft = parseInput(activityDraftSchema, draft, 'invalid_activity');
  assertSeriesShape(validDraft.series);
  validDrafts.add(Object.freeze(validDraft));
  return validDraft;
}
