// Polar AccessLink v3.
import { randomUUID } from 'node:crypto';
import {
  buildReading,
  defineOptional,
  describeSport,
  optionalNumber,
  optionalText,
} from '@lapwing/shared/archives/exports/exportFields.js';
import { durationSSchema } from '@lapwing/shared/archives/exports/polarSchemas.js';
import { getPolarSportName } from '@lapwing/shared/archives/exports/polarSports.js';
import { MILLISECONDS_PER_DAY, SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { z } from 'zod';
import { readFileDrafts } from '../engine/downloadDrafts.js';
import { defineOAuth } from '../engine/oauth.js';
import { defineIdSchema, itemListSchema, listSleepReadings, timeSchema } from './fields.js';

const ALREADY_REGISTERED_STATUS = 409;

const summarySchema = z
  .object({
    sport: z.string(),
    detailed_sport_info: optionalText,
    device: optionalText,
    start_time: timeSchema,
    start_time_utc_offset: z.number(),
    duration: durationSSchema,
    distance: optionalNumber,
    calories: optionalNumber,
    heart_rate: defineOptional(z.object({ average: optionalNumber, maximum: optionalNumber })),
  })
  .transform(exercise => {
    const utcOffsetS = exercise.start_time_utc_offset * SECONDS_PER_MINUTE;
    return {
      ...describeSport(getPolarSportName(exercise.detailed_sport_info ?? exercise.sport)),
      deviceName: exercise.device,
      startTimeMs: exercise.start_time.timeMs - utcOffsetS * 1000,
      utcOffsetS,
      deviceTotals: {
        durationS: exercise.duration,
        distanceM: exercise.distance,
        calories: exercise.calories,
        avgHr: exercise.heart_rate?.average,
        maxHr: exercise.heart_rate?.maximum,
      },
    };
  });

const nightSchema = z.object({
  date: timeSchema,
  light_sleep: optionalNumber,
  deep_sleep: optionalNumber,
  rem_sleep: optionalNumber,
  unrecognized_sleep_stage: optionalNumber,
});
const sleepSchema = z
  .object({ nights: z.array(nightSchema) })
  .transform(({ nights }) =>
    nights.map(({ date, ...stageDurationsS }) =>
      listSleepReadings(date, ...Object.values(stageDurationsS)),
    ),
  )
  .nullable();

const rechargeSchema = z.object({ date: timeSchema, heart_rate_variability_avg: optionalNumber });
const rechargesSchema = z
  .object({ recharges: z.array(rechargeSchema) })
  .transform(({ recharges }) =>
    recharges.map(night => buildReading('hrv', night.date, night.heart_rate_variability_avg)),
  )
  .nullable();

export const polarConnector = {
  id: 'polar',
  apiUrl: 'https://www.polaraccesslink.com/v3',
  idSchema: defineIdSchema('id'),
  summarySchema,
  // Those of a client with one user.
  quotas: [
    { requestCount: 520, periodMs: 15 * SECONDS_PER_MINUTE * 1000 },
    { requestCount: 5100, periodMs: MILLISECONDS_PER_DAY },
  ],

  authentication: defineOAuth({
    authorizationUrl: 'https://flow.polar.com/oauth2/authorization',
    tokenUrl: 'https://polarremote.com/v2/oauth2/token',
    authorizationParameters: { scope: 'accesslink.read_all' },
    usesBasicAuthentication: true,
  }),

  /** The header gives the seconds left of the short-term period, then of the long-term one. */
  getRetryTimeMs: (headers, nowMs) => nowMs + parseInt(headers.get('RateLimit-Reset'), 10) * 1000,

  async registerUser(account) {
    const headers = { 'Content-Type': 'application/json', Accept: 'application/json' };
    const body = JSON.stringify({ 'member-id': randomUUID() });
    await account.requestPath('/users', { method: 'POST', headers, body }).catch(error => {
      if (error.details?.status !== ALREADY_REGISTERED_STATUS) throw error;
    });
  },

  // These lists always cover about the last month, in one page.
  listActivities: async account => ({
    items: (await account.requestJson('/exercises', itemListSchema.nullable())) ?? [],
  }),

  downloadTrack: async (account, itemId) =>
    readFileDrafts(await account.requestPath(`/exercises/${itemId}/fit`)),

  healthSources: [
    { kind: 'sleepH', listReadings: account => account.requestJson('/users/sleep', sleepSchema) },
    {
      kind: 'hrv',
      listReadings: account => account.requestJson('/users/nightly-recharge', rechargesSchema),
    },
  ],
};
