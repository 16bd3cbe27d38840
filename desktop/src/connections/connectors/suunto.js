// The Suunto Cloud API.
import { optionalNumber, optionalText } from '@lapwing/shared/archives/exports/exportFields.js';
import { MILLISECONDS_PER_DAY, SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { classifySportName } from '@lapwing/shared/formats/sportNames.js';
import { z } from 'zod';
import { readFileDrafts } from '../engine/downloadDrafts.js';
import { defineOAuth } from '../engine/oauth.js';
import { defineIdSchema, itemListSchema, listSleepReadings, timeSchema } from './fields.js';

const PAGE_SIZE = 100;

// Any other workout keeps the sport of its FIT file.
const SPORT_NAMES_BY_ACTIVITY_ID = {
  0: 'walking',
  1: 'running',
  2: 'cycling',
  10: 'mountain biking',
  11: 'hiking',
  15: 'rowing',
  21: 'swimming',
  22: 'trail running',
  23: 'strength',
  24: 'walking',
  52: 'indoor cycling',
  53: 'treadmill',
  57: 'indoor rowing',
  70: 'trekking',
  85: 'open water swimming',
  99: 'gravel cycling',
  103: 'track running',
  105: 'e-biking',
};

const summarySchema = z
  .object({
    workoutName: optionalText,
    description: optionalText,
    activityId: optionalNumber,
    startTime: z.number(),
    timeOffsetInMinutes: optionalNumber,
    totalTime: optionalNumber,
    totalDistance: optionalNumber,
    totalAscent: optionalNumber,
    energyConsumption: optionalNumber,
  })
  .transform(workout => {
    const sportName = SPORT_NAMES_BY_ACTIVITY_ID[workout.activityId];
    return {
      ...(sportName && classifySportName(sportName)),
      title: workout.workoutName,
      notes: workout.description,
      startTimeMs: workout.startTime,
      utcOffsetS: workout.timeOffsetInMinutes && workout.timeOffsetInMinutes * SECONDS_PER_MINUTE,
      deviceTotals: {
        durationS: workout.totalTime,
        distanceM: workout.totalDistance,
        ascentM: workout.totalAscent,
        calories: workout.energyConsumption,
      },
    };
  });

const pageSchema = z.object({ error: z.null().optional(), payload: itemListSchema });

const sleepSchema = z.array(
  z.object({
    entryData: z.object({
      BedtimeEnd: timeSchema.nullish(),
      DeepSleepDuration: optionalNumber,
      LightSleepDuration: optionalNumber,
      REMSleepDuration: optionalNumber,
    }),
  }),
);

async function listSleep(account, { fromMs, toMs }) {
  const entries = await account.requestJson('/247samples/sleep', sleepSchema.nullable(), {
    query: { from: fromMs, to: toMs },
    headers: { 'Content-Type': 'application/json' },
  });
  return entries?.map(({ entryData: { BedtimeEnd, ...stageDurationsS } }) =>
    listSleepReadings(BedtimeEnd, ...Object.values(stageDurationsS)),
  );
}

export const suuntoConnector = {
  id: 'suunto',
  apiUrl: 'https://cloudapi.suunto.com',
  // That of a developer key.
  quotas: [{ requestCount: 200, periodMs: 7 * MILLISECONDS_PER_DAY }],
  checkIntervalMs: MILLISECONDS_PER_DAY,
  idSchema: defineIdSchema('workoutKey'),
  summarySchema,
  getHeaders: ({ subscriptionKey }) => ({ 'Ocp-Apim-Subscription-Key': subscriptionKey }),

  authentication: defineOAuth({
    authorizationUrl: 'https://cloudapi-oauth.suunto.com/oauth/authorize',
    tokenUrl: 'https://cloudapi-oauth.suunto.com/oauth/token',
    usesBasicAuthentication: true,
  }),

  async listActivities(account, { sinceMs, page: offset = 0 }) {
    const query = { since: sinceMs, limit: PAGE_SIZE, offset };
    const { payload: items } = await account.requestJson('/v3/workouts', pageSchema, { query });
    return { items, nextPage: items.length > 0 && offset + items.length };
  },

  downloadTrack: async (account, itemId) =>
    readFileDrafts(await account.requestPath(`/v3/workouts/${itemId}/fit`)),

  healthSources: [{ kind: 'sleepH', listReadings: listSleep }],
};
