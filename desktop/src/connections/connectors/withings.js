// The Withings Public API. It gives the totals of a workout, but no track.
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import {
  describeSport,
  optionalNumber,
  optionalText,
  parseNamesById,
} from '@lapwing/shared/archives/exports/exportFields.js';
import {
  describeWithingsData,
  withingsDataSchema,
} from '@lapwing/shared/archives/exports/withingsExport.js';
import { getTimeZoneOffsetS } from '@lapwing/shared/calc/timeZone.js';
import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { z } from 'zod';
import { parseReply, readJsonBody } from '../engine/httpRequests.js';
import { defineOAuth } from '../engine/oauth.js';
import { readAllItems } from '../engine/paging.js';
import { defineIdSchema, listSleepReadings } from './fields.js';

const WEIGHT_TYPE = 1;
const MEASURED_CATEGORY = 1;
const NO_ACTIVITY_CATEGORY = 128;

const CODES_BY_STATUS = {
  ...Object.fromEntries([100, 101, 102, 200, 401].map(status => [status, 'service_unauthorized'])),
  // "Insufficient_scope".
  403: 'service_forbidden',
  // "Invalid params", which includes a wrong code or refresh token.
  503: 'service_refused',
  601: 'service_rate_limited',
};

const SPORT_NAMES_BY_CATEGORY = parseNamesById(`
  1 542 543 559 562 566 walking, 2 running, 3 hiking, 4 196 492 skating, 5 6 518 527 528 cycling,
  7 swimming, 8 surfing, 9 kitesurfing, 10 windsurfing, 11 bodyboard, 12 tennis, 13 table tennis,
  14 squash, 15 badminton, 16 571 strength, 17 fitness, 18 elliptical, 19 pilates, 20 basketball,
  21 soccer, 22 football, 23 rugby, 24 490 volleyball, 25 water polo, 26 horse riding, 27 golf,
  28 yoga, 29 dancing, 30 boxing, 31 fencing, 32 wrestling, 33 martial arts, 34 skiing,
  35 snowboarding, 187 rowing, 188 zumba, 191 baseball, 192 handball, 193 hockey, 194 ice hockey,
  195 589 climbing, 306 indoor walking, 307 indoor running, 308 547 indoor cycling,
  455 494 495 paddling, 456 padel, 496 sailing, 498 trail running, 499 snowshoeing, 510 pickleball,
  523 mountain biking, 524 gravel biking, 525 526 e-biking, 529 backcountry skiing,
  530 531 nordic skiing, 546 crossfit, 550 hiit, 551 meditation, 552 stretching, 595 indoor rowing`);

const periodShape = { startdate: z.number(), enddate: z.number(), timezone: optionalText };

const toTime = (timeS, timeZone) => ({
  timeMs: timeS * 1000,
  utcOffsetS: timeZone && getTimeZoneOffsetS(timeZone, timeS * 1000),
});

const summarySchema = z
  .object({ ...periodShape, category: z.number(), data: withingsDataSchema.catch({}) })
  .transform(({ startdate, enddate, timezone, category, data }) => ({
    ...describeSport(SPORT_NAMES_BY_CATEGORY.get(category) ?? ''),
    startTimeMs: startdate * 1000,
    utcOffsetS: toTime(startdate, timezone).utcOffsetS,
    ...describeWithingsData(data, enddate - startdate),
  }));

const sleepSchema = z
  .object({ ...periodShape, data: z.object({ total_sleep_time: optionalNumber }).catch({}) })
  .transform(({ enddate, timezone, data }) =>
    listSleepReadings(toTime(enddate, timezone), data.total_sleep_time),
  );

const measureSchema = z.object({ type: z.number(), value: z.number(), unit: z.number() });
const weighingSchema = z
  .object({ date: z.number(), measures: z.array(measureSchema) })
  .transform(({ date, measures }) =>
    measures
      .filter(({ type }) => type === WEIGHT_TYPE)
      .map(({ value, unit }) => ({
        type: 'weight',
        startMs: date * 1000,
        endMs: date * 1000,
        value: value * 10 ** unit,
      })),
  );

async function readPage(account, { path, listField = 'series', itemSchema, parameters }, offset) {
  const bodySchema = z
    .object({
      [listField]: z.array(itemSchema),
      more: z.union([z.boolean(), z.number()]).nullish(),
      offset: z.number().nullish(),
    })
    .refine(body => !body.more || body.offset, 'offset is missing');
  const { body } = await account.requestJson(path, z.object({ body: bodySchema }), {
    method: 'POST',
    body: new URLSearchParams({ ...parameters, ...(offset && { offset }) }),
  });
  return { items: body[listField], nextPage: body.more && body.offset };
}

const defineSource = (kind, describeList) => ({
  kind,
  listReadings: (account, period) =>
    readAllItems(offset => readPage(account, describeList(period), offset)),
});

export const withingsConnector = {
  id: 'withings',
  apiUrl: 'https://wbsapi.withings.net',
  idSchema: defineIdSchema('id'),
  summarySchema,
  quotas: [{ requestCount: 120, periodMs: SECONDS_PER_MINUTE * 1000 }],

  authentication: defineOAuth({
    authorizationUrl: 'https://account.withings.com/oauth2_user/authorize2',
    tokenUrl: 'https://wbsapi.withings.net/v2/oauth2',
    authorizationParameters: { scope: 'user.activity,user.metrics' },
    tokenParameters: { action: 'requesttoken' },
    unwrapReply: ({ body }) => body,
  }),

  assertReply(reply) {
    const { status } = parseReply(z.object({ status: z.number() }), readJsonBody(reply));
    if (status === 0) return;
    const code = CODES_BY_STATUS[status] ?? 'service_failed';
    throw new LapwingError(code, `Withings answered with status ${status}`, {
      details: { status },
    });
  },

  async listActivities(account, { sinceMs, page }) {
    const parameters = {
      action: 'getworkouts',
      lastupdate: Math.floor((sinceMs ?? 0) / 1000),
      data_fields: Object.keys(withingsDataSchema.shape).join(),
    };
    const list = { path: '/v2/measure', itemSchema: z.looseObject({}), parameters };
    const { items, nextPage } = await readPage(account, list, page);
    return { items: items.filter(({ category }) => category !== NO_ACTIVITY_CATEGORY), nextPage };
  },

  healthSources: [
    defineSource('weight', ({ fromMs, toMs }) => ({
      path: '/measure',
      listField: 'measuregrps',
      itemSchema: weighingSchema,
      parameters: {
        action: 'getmeas',
        meastypes: WEIGHT_TYPE,
        category: MEASURED_CATEGORY,
        startdate: Math.floor(fromMs / 1000),
        enddate: Math.floor(toMs / 1000),
      },
    })),
    defineSource('sleepH', ({ fromDate, toDate }) => ({
      path: '/v2/sleep',
      itemSchema: sleepSchema,
      parameters: {
        action: 'getsummary',
        startdateymd: fromDate,
        enddateymd: toDate,
        data_fields: 'total_sleep_time',
      },
    })),
  ],
};
