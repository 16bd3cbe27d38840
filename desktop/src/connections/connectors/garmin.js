// The Garmin Connect Personal API.
import {
  buildReading,
  defineOptional,
  optionalNumber,
  optionalText,
} from '@lapwing/shared/archives/exports/exportFields.js';
import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { SECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { findSportByName } from '@lapwing/shared/formats/sportNames.js';
import { z } from 'zod';
import { readFileDrafts } from '../engine/downloadDrafts.js';
import { parseReply } from '../engine/httpRequests.js';
import {
  computeOffsetS,
  defineIdSchema,
  itemListSchema,
  listSleepReadings,
  timeSchema,
} from './fields.js';

const API_URL = 'https://personal.connectapi.garmin.com';
const TOKEN_PATH = '/personalapitoken-service/personal-api/personal-api-key/token';
const PAGE_SIZE = 100;

const jwtSchema = z.string().regex(/^[\w-]+(\.[\w-]+){2}$/);

const summarySchema = z
  .object({
    activityName: optionalText,
    description: optionalText,
    activityType: z.object({ typeKey: z.string() }),
    eventType: defineOptional(z.object({ typeKey: z.string() })),
    startTimeGMT: timeSchema,
    startTimeLocal: timeSchema.nullish(),
    distance: optionalNumber,
    duration: optionalNumber,
    elapsedDuration: optionalNumber,
    elevationGain: optionalNumber,
    averageHR: optionalNumber,
    maxHR: optionalNumber,
    calories: optionalNumber,
  })
  .transform(activity => ({
    ...findSportByName(activity.activityType.typeKey),
    title: activity.activityName,
    notes: activity.description,
    race: activity.eventType?.typeKey === 'race' ? { officialTimeS: null } : null,
    startTimeMs: activity.startTimeGMT.timeMs,
    utcOffsetS: computeOffsetS(activity.startTimeGMT, activity.startTimeLocal),
    deviceTotals: {
      distanceM: activity.distance,
      durationS: activity.duration,
      elapsedS: activity.elapsedDuration,
      ascentM: activity.elevationGain,
      avgHr: activity.averageHR,
      maxHr: activity.maxHR,
      calories: activity.calories,
    },
  }));

const defineDays = (daySchema, toReadings) =>
  z.array(z.object(daySchema)).transform(days => days.flatMap(toReadings));

// Without any value in the period, the reply is 204.
const defineWrappedDays = (field, daysSchema) =>
  z
    .object({ [field]: daysSchema.nullish() })
    .nullable()
    .transform(reply => reply?.[field] ?? []);

const sleepSchema = defineDays(
  { calendarDate: timeSchema.nullish(), sleepTimeSeconds: optionalNumber },
  night => listSleepReadings(night.calendarDate, night.sleepTimeSeconds),
).nullable();
const hrvSchema = defineWrappedDays(
  'hrvSummaries',
  defineDays({ calendarDate: timeSchema, lastNightAvg: optionalNumber }, day =>
    buildReading('hrv', day.calendarDate, day.lastNightAvg),
  ),
);
const restHrSchema = defineWrappedDays(
  'data',
  defineDays(
    {
      calendarDate: timeSchema,
      heartRate: defineOptional(z.object({ restingValue: optionalNumber })),
    },
    day => buildReading('restHr', day.calendarDate, day.heartRate?.restingValue),
  ),
);
const weightSchema = defineWrappedDays(
  'dailyWeightSummaries',
  defineDays(
    { summaryDate: timeSchema, latestWeight: defineOptional(z.object({ weight: z.number() })) },
    // The weight is in grams.
    day => buildReading('weight', day.summaryDate, day.latestWeight?.weight / 1000),
  ),
);

const defineQueriedSource = (kind, path, schema) => ({
  kind,
  listReadings: (account, { fromDate, toDate }) =>
    account.requestJson(path, schema, { query: { startDate: fromDate, endDate: toDate } }),
});

const defineRangeSource = (kind, path, schema) => ({
  kind,
  listReadings: (account, { fromDate, toDate }) =>
    account.requestJson(`${path}/${fromDate}/${toDate}`, schema),
});

export const garminConnector = {
  id: 'garmin',
  apiUrl: API_URL,
  idSchema: defineIdSchema('activityId'),
  summarySchema,
  copiesDeviceTotals: true,

  authentication: {
    async renewTokens(sendRequest, { apiKey }) {
      const headers = { Authorization: `ApiKey ${apiKey}` };
      const { body } = await sendRequest(API_URL + TOKEN_PATH, { method: 'POST', headers });
      const accessToken = parseReply(jwtSchema, body.toString().trim());
      return { accessToken, lifetimeS: SECONDS_PER_DAY };
    },
  },

  async listActivities(account, { sinceMs, page: start = 0 }) {
    const startDate = sinceMs && toLocalDate(sinceMs, 0);
    // The file of a multisport activity holds its legs.
    const query = { start, limit: PAGE_SIZE, startDate, excludeChildren: true };
    const path = '/activitylist-service/activities/search/activities';
    const items = await account.requestJson(path, itemListSchema, { query });
    return { items, nextPage: items.length > 0 && start + items.length };
  },

  downloadTrack: async (account, itemId) =>
    readFileDrafts(await account.requestPath(`/download-service/files/activity/${itemId}`)),

  healthSources: [
    defineQueriedSource('sleepH', '/sleep-service/sleep/dailySleepSummariesByDate', sleepSchema),
    defineQueriedSource('restHr', '/usersummary-service/v2/dailysummaries', restHrSchema),
    defineRangeSource('hrv', '/hrv-service/hrv/daily', hrvSchema),
    defineRangeSource('weight', '/weight-service/weight/range', weightSchema),
  ],
};
