// The Google Health API v4, which has replaced the Fitbit Web API.
import {
  buildReading,
  describeSport,
  optionalNumber,
  scaleValue,
} from '@lapwing/shared/archives/exports/exportFields.js';
import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { z } from 'zod';
import { readFileDrafts } from '../engine/downloadDrafts.js';
import { defineOAuth } from '../engine/oauth.js';
import { readAllItems } from '../engine/paging.js';
import { defineIdSchema, itemIdSchema, listSleepReadings, timeSchema } from './fields.js';

const PAGE_SIZE = 25;
const LIMIT_PERIOD_MS = SECONDS_PER_MINUTE * 1000;
const SCOPE_NAMES = [
  'activity_and_fitness',
  'location',
  'health_metrics_and_measurements',
  'sleep',
];

// Seconds, as in "3600s". A duration of 0 is left out.
const durationSSchema = z
  .string()
  .regex(/^-?[\d.]+s$/)
  .transform(text => parseFloat(text))
  .optional();

const dateSchema = z
  .object({ year: z.int(), month: z.int(), day: z.int() })
  .transform(({ year, month, day }) => ({ timeMs: Date.UTC(year, month - 1, day) }));

const exerciseSchema = z.object({
  exerciseType: z.string().default(''),
  interval: z.object({
    startTime: timeSchema,
    endTime: timeSchema,
    startUtcOffset: durationSSchema,
  }),
  activeDuration: durationSSchema,
  metricsSummary: z
    .object({
      distanceMillimeters: optionalNumber,
      elevationGainMillimeters: optionalNumber,
      caloriesKcal: optionalNumber,
      averageHeartRateBeatsPerMinute: optionalNumber,
    })
    .prefault({}),
});

const summarySchema = z
  .object({ exercise: exerciseSchema })
  .transform(({ exercise: { exerciseType, interval, activeDuration, metricsSummary } }) => ({
    ...describeSport(exerciseType),
    startTimeMs: interval.startTime.timeMs,
    utcOffsetS: interval.startUtcOffset,
    deviceTotals: {
      elapsedS: (interval.endTime.timeMs - interval.startTime.timeMs) / 1000,
      durationS: activeDuration,
      distanceM: scaleValue(metricsSummary.distanceMillimeters, 0.001),
      ascentM: scaleValue(metricsSummary.elevationGainMillimeters, 0.001),
      calories: metricsSummary.caloriesKcal,
      avgHr: metricsSummary.averageHeartRateBeatsPerMinute,
    },
  }));

const definePoint = (field, shape, toReadings) =>
  z.object({ [field]: z.object(shape) }).transform(point => toReadings(point[field]));

const HEALTH_DATA_TYPES = [
  {
    kind: 'weight',
    name: 'weight',
    filterField: 'weight.sample_time.civil_time',
    pointSchema: definePoint(
      'weight',
      {
        sampleTime: z.object({ physicalTime: timeSchema, utcOffset: durationSSchema }),
        weightGrams: optionalNumber,
      },
      ({ sampleTime: { physicalTime, utcOffset }, weightGrams }) =>
        buildReading('weight', { ...physicalTime, utcOffsetS: utcOffset }, weightGrams / 1000),
    ),
  },
  {
    kind: 'restHr',
    name: 'daily-resting-heart-rate',
    filterField: 'daily_resting_heart_rate.date',
    pointSchema: definePoint(
      'dailyRestingHeartRate',
      { date: dateSchema, beatsPerMinute: optionalNumber },
      day => buildReading('restHr', day.date, day.beatsPerMinute),
    ),
  },
  {
    kind: 'hrv',
    name: 'daily-heart-rate-variability',
    filterField: 'daily_heart_rate_variability.date',
    pointSchema: definePoint(
      'dailyHeartRateVariability',
      { date: dateSchema, averageHeartRateVariabilityMilliseconds: optionalNumber },
      day => buildReading('hrv', day.date, day.averageHeartRateVariabilityMilliseconds),
    ),
  },
  {
    kind: 'sleepH',
    name: 'sleep',
    filterField: 'sleep.interval.civil_end_time',
    pointSchema: definePoint(
      'sleep',
      {
        interval: z.object({ endTime: timeSchema, endUtcOffset: durationSSchema }),
        summary: z.object({ minutesAsleep: optionalNumber }).prefault({}),
      },
      ({ interval, summary }) =>
        listSleepReadings(
          { ...interval.endTime, utcOffsetS: interval.endUtcOffset },
          scaleValue(summary.minutesAsleep, SECONDS_PER_MINUTE),
        ),
    ),
  },
];

const EXERCISE_DATA_TYPE = {
  name: 'exercise',
  filterField: 'exercise.interval.civil_start_time',
  pointSchema: z.unknown(),
};

async function readPage(account, { name, filterField, pointSchema }, fromDate, pageToken) {
  // An empty list is left out, so an unknown field is what reveals a wrong reply.
  const pageSchema = z
    .looseObject({ dataPoints: z.array(pointSchema), nextPageToken: z.string() })
    .partial()
    .refine(page => page.dataPoints || 'nextPageToken' in page || Object.keys(page).length === 0);
  const filter = fromDate && `${filterField} >= "${fromDate}"`;
  const query = { pageSize: PAGE_SIZE, filter, pageToken };
  const page = await account.requestJson(`/${name}/dataPoints`, pageSchema, { query });
  return { items: page.dataPoints ?? [], nextPage: page.nextPageToken };
}

export const fitbitConnector = {
  id: 'fitbit',
  apiUrl: 'https://health.googleapis.com/v4/users/me/dataTypes',
  idSchema: defineIdSchema(
    'name',
    z
      .string()
      .transform(name => name.split('/').at(-1))
      .pipe(itemIdSchema),
  ),
  summarySchema,

  authentication: defineOAuth({
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    usesPkce: true,
    authorizationParameters: {
      scope: SCOPE_NAMES.map(
        name => `https://www.googleapis.com/auth/googlehealth.${name}.readonly`,
      ).join(' '),
      // Together these make Google issue a refresh token at every sign-in.
      access_type: 'offline',
      prompt: 'consent select_account',
    },
  }),

  // A project that Google has not verified gets half of the usual 300.
  quotas: [{ requestCount: 150, periodMs: LIMIT_PERIOD_MS }],
  getRetryTimeMs: (_headers, nowMs) => nowMs + LIMIT_PERIOD_MS,
  // The `reason` in the error's details, for a Google account without Fitbit or Google Health.
  findErrorCode: body => (body.includes('"ACCOUNT_NOT_LINKED"') ? 'account_not_linked' : null),

  listActivities: (account, { sinceMs, page }) =>
    readPage(account, EXERCISE_DATA_TYPE, sinceMs && toLocalDate(sinceMs, 0), page),

  async downloadTrack(account, itemId) {
    const path = `/exercise/dataPoints/${itemId}:exportExerciseTcx`;
    const query = { alt: 'media', partialData: true };
    return readFileDrafts(await account.requestPath(path, { query }));
  },

  healthSources: HEALTH_DATA_TYPES.map(dataType => ({
    kind: dataType.kind,
    listReadings: (account, { fromDate }) =>
      readAllItems(page => readPage(account, dataType, fromDate, page)),
  })),
};
