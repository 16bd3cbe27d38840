import { buildTcx } from '@lapwing/test/support/activityFiles.js';
import { getWakeTimeMs, MOCK_UTC_OFFSET_S } from '../createMockAccount.js';
import * as routes from './mockRoutes.js';

const API = '/health.googleapis.com/v4/users/me/dataTypes';
const UTC_OFFSET = `${MOCK_UTC_OFFSET_S}s`;

const describeExercise = activity => ({
  name: `users/1/dataTypes/exercise/dataPoints/${activity.id}`,
  exercise: {
    exerciseType: { run: 'RUNNING', ride: 'BIKING' }[activity.sport],
    interval: {
      startTime: new Date(activity.startMs),
      endTime: new Date(activity.endMs),
      startUtcOffset: UTC_OFFSET,
    },
    activeDuration: `${activity.durationS}s`,
    metricsSummary: { distanceMillimeters: activity.distanceM * 1000 },
  },
});

function describeDate({ date }) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

// A 64-bit integer is a string.
const DAY_POINTS = {
  weight: day => ({
    weight: {
      sampleTime: { physicalTime: new Date(getWakeTimeMs(day)), utcOffset: UTC_OFFSET },
      weightGrams: day.weightKg * 1000,
    },
  }),
  'daily-resting-heart-rate': day => ({
    dailyRestingHeartRate: { date: describeDate(day), beatsPerMinute: String(day.restHr) },
  }),
  'daily-heart-rate-variability': day => ({
    dailyHeartRateVariability: {
      date: describeDate(day),
      averageHeartRateVariabilityMilliseconds: day.hrvMs,
    },
  }),
  sleep: day => ({
    sleep: {
      interval: { endTime: new Date(getWakeTimeMs(day)), endUtcOffset: UTC_OFFSET },
      summary: { minutesAsleep: String(day.sleepS / 60) },
    },
  }),
};

// An empty list is left out.
const buildPage = (dataPoints, nextOffset) => ({
  ...(dataPoints.length > 0 && { dataPoints }),
  ...(nextOffset && { nextPageToken: btoa(nextOffset) }),
});

function addRoutes(router, account) {
  routes.addOAuthRoutes(router, account, {
    consentPath: '/accounts.google.com/o/oauth2/v2/auth',
    tokenPath: '/oauth2.googleapis.com/token',
    keepsRefreshToken: true,
    sendTokens: routes.createTokenSender({ expires_in: 3599 }),
  });
  router.use(routes.requireAccessToken(account));

  router.get(`${API}/exercise/dataPoints`, ({ query }, response) => {
    const sinceDate = /^exercise\.interval\.civil_start_time >= "(.+)"$/.exec(query.filter)?.[1];
    const { activities, nextOffset } = account.listActivities({
      sinceMs: Date.parse(sinceDate),
      offset: query.pageToken && atob(query.pageToken),
      limit: Math.min(query.pageSize, 25),
    });
    response.json(buildPage(activities.map(describeExercise), nextOffset));
  });
  router.get(
    `${API}/exercise/dataPoints/:id\\:exportExerciseTcx`,
    routes.createDownloadHandler(account, (activity, { query }) =>
      query.alt === 'media' ? buildTcx(activity) : { tcxData: buildTcx(activity) },
    ),
  );
  router.get(`${API}/:dataType/dataPoints`, ({ params }, response) =>
    response.json(buildPage(account.days.map(DAY_POINTS[params.dataType]))),
  );
}

export const fitbitMock = { hostPattern: /google/, addRoutes };
