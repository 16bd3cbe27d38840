// The Strava API v3.
import { optionalNumber, optionalText } from '@lapwing/shared/archives/exports/exportFields.js';
import { MILLISECONDS_PER_DAY, SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { classifySportName } from '@lapwing/shared/formats/sportNames.js';
import { z } from 'zod';
import { defineOAuth } from '../engine/oauth.js';
import { computeOffsetS, defineIdSchema, itemListSchema, timeSchema } from './fields.js';

const PAGE_SIZE = 200;
const SHORT_LIMIT_PERIOD_MS = 15 * SECONDS_PER_MINUTE * 1000;
// Of a run and of a ride.
const RACE_WORKOUT_TYPES = [1, 11];

const SERIES_NAMES_BY_STREAM = {
  time: 't',
  distance: 'distM',
  altitude: 'eleM',
  heartrate: 'hr',
  cadence: 'cadence',
  watts: 'powerW',
  temp: 'tempC',
};
const STREAM_KEYS = ['latlng', ...Object.keys(SERIES_NAMES_BY_STREAM)];

const flagSchema = z.boolean().catch(false);

const summarySchema = z
  .object({
    name: optionalText,
    sport_type: z.string(),
    start_date: timeSchema,
    start_date_local: timeSchema.nullish(),
    trainer: flagSchema,
    commute: flagSchema,
    manual: flagSchema,
    workout_type: optionalNumber,
    device_name: optionalText,
    distance: optionalNumber,
    moving_time: optionalNumber,
    elapsed_time: optionalNumber,
    total_elevation_gain: optionalNumber,
  })
  .transform(activity => ({
    ...classifySportName(activity.sport_type),
    ...(activity.trainer && { isIndoor: true }),
    title: activity.name,
    tags: activity.commute ? ['commute'] : [],
    race: RACE_WORKOUT_TYPES.includes(activity.workout_type) ? { officialTimeS: null } : null,
    deviceName: activity.device_name,
    startTimeMs: activity.start_date.timeMs,
    utcOffsetS: computeOffsetS(activity.start_date, activity.start_date_local),
    deviceTotals: {
      distanceM: activity.distance,
      durationS: activity.manual ? activity.moving_time : null,
      movingTimeS: activity.moving_time,
      elapsedS: activity.elapsed_time,
      ascentM: activity.total_elevation_gain,
    },
  }));

const defineStream = valueSchema => z.object({ data: z.array(valueSchema.nullable()) }).optional();

const streamSetSchema = z
  .object({
    ...Object.fromEntries(STREAM_KEYS.map(key => [key, defineStream(z.number())])),
    latlng: defineStream(z.array(z.number())),
  })
  .transform(({ latlng, ...streams }) => ({
    ...Object.fromEntries(
      Object.entries(streams).map(([key, { data }]) => [SERIES_NAMES_BY_STREAM[key], data]),
    ),
    ...(latlng && {
      lat: latlng.data.map(position => position?.[0] ?? null),
      lon: latlng.data.map(position => position?.[1] ?? null),
    }),
  }));

// An activity without samples has no streams at all.
const streamsSchema = z
  .looseObject({})
  .refine(streams => streams.time || Object.keys(streams).length === 0, 'time is missing')
  .pipe(streamSetSchema)
  .nullable();

/** A page can be short before the end of the list, so only an empty one ends it. */
export async function readStravaPage(account, path, page = 1, filter = {}) {
  const query = { ...filter, page, per_page: PAGE_SIZE };
  const items = await account.requestJson(path, itemListSchema, { query });
  return { items, nextPage: items.length > 0 && page + 1 };
}

export const stravaConnector = {
  id: 'strava',
  apiUrl: 'https://api-v3.strava.com',
  // The limits for reading.
  quotas: [
    { requestCount: 100, periodMs: SHORT_LIMIT_PERIOD_MS },
    { requestCount: 1000, periodMs: MILLISECONDS_PER_DAY },
  ],
  hasSegments: true,
  idSchema: defineIdSchema('id'),
  summarySchema,

  authentication: defineOAuth({
    authorizationUrl: 'https://www.strava.com/oauth/authorize',
    tokenUrl: 'https://www.strava.com/oauth/token',
    // Private segments need read_all.
    authorizationParameters: { scope: 'read,read_all,activity:read_all' },
  }),

  /** Each header is "<15 minutes>,<day>". The periods end on the quarter hour and at midnight UTC. */
  getRetryTimeMs(headers, nowMs) {
    const getDailyValue = name => Number(headers.get(name)?.split(',')[1]);
    const isDailyLimit = ['X-RateLimit', 'X-ReadRateLimit'].some(
      prefix => getDailyValue(`${prefix}-Usage`) >= getDailyValue(`${prefix}-Limit`),
    );
    const periodMs = isDailyLimit ? MILLISECONDS_PER_DAY : SHORT_LIMIT_PERIOD_MS;
    return (Math.floor(nowMs / periodMs) + 1) * periodMs;
  },

  listActivities: (account, { sinceMs, page }) =>
    readStravaPage(account, '/athlete/activities', page, {
      after: sinceMs && Math.floor(sinceMs / 1000),
    }),

  async downloadTrack(account, itemId, { sport, startTimeMs }) {
    const query = { keys: STREAM_KEYS.join(), key_by_type: true };
    const path = `/activities/${itemId}/streams`;
    const series = await account.requestJson(path, streamsSchema, { query });
    return series?.t ? [{ sport, startTimeMs, series }] : [];
  },
};
