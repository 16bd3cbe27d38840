import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { buildFit } from '@lapwing/test/support/activityFiles.js';
import { buildZip } from '@lapwing/test/support/buildZip.js';
import { formatLocalTime, formatUtcTime, MOCK_KEY } from '../createMockAccount.js';
import { createDownloadHandler, requireAccessToken } from './mockRoutes.js';

const API = '/personal.connectapi.garmin.com';
const MAX_PERIOD_MS = 27 * MILLISECONDS_PER_DAY;

const describeActivity = activity => ({
  activityId: activity.id,
  activityName: activity.title,
  activityType: { typeKey: { run: 'running', ride: 'road_biking' }[activity.sport] },
  startTimeGMT: formatUtcTime(activity.startMs).replace('T', ' '),
  startTimeLocal: formatLocalTime(activity.startMs).replace('T', ' '),
  distance: activity.distanceM,
  duration: activity.durationS,
  elapsedDuration: activity.durationS,
});

const DAY_REPLIES = {
  '/sleep-service/sleep/dailySleepSummariesByDate': days =>
    days.map(day => ({ calendarDate: day.date, sleepTimeSeconds: day.sleepS })),
  '/usersummary-service/v2/dailysummaries': days => ({
    data: days.map(day => ({ calendarDate: day.date, heartRate: { restingValue: day.restHr } })),
  }),
  '/hrv-service/hrv/daily/:startDate/:endDate': days =>
    days.length > 0 && {
      hrvSummaries: days.map(day => ({ calendarDate: day.date, lastNightAvg: day.hrvMs })),
    },
  '/weight-service/weight/range/:startDate/:endDate': days => ({
    dailyWeightSummaries: days.map(day => ({
      summaryDate: day.date,
      latestWeight: { weight: day.weightKg * 1000 },
    })),
  }),
};

function addRoutes(router, account) {
  const tokenPath = `${API}/personalapitoken-service/personal-api/personal-api-key/token`;
  router.post(tokenPath, ({ headers }, response) =>
    account.isKeyValid && headers.authorization === `ApiKey ${MOCK_KEY}`
      ? response.type('text').send(account.issueTokens().access_token)
      : response.sendStatus(401),
  );
  router.use(requireAccessToken(account));

  router.get(`${API}/activitylist-service/activities/search/activities`, ({ query }, response) => {
    const page = { sinceMs: Date.parse(query.startDate), offset: query.start, limit: query.limit };
    response.json(account.listActivities(page).activities.map(describeActivity));
  });
  router.get(
    `${API}/download-service/files/activity/:id`,
    createDownloadHandler(account, activity =>
      buildZip({ [`${activity.id}_ACTIVITY.fit`]: buildFit(activity) }),
    ),
  );

  for (const [path, buildReply] of Object.entries(DAY_REPLIES)) {
    router.get(API + path, ({ query, params }, response) => {
      const { startDate, endDate } = { ...query, ...params };
      if (!(Date.parse(endDate) - Date.parse(startDate) <= MAX_PERIOD_MS)) {
        return response.sendStatus(400);
      }
      const reply = buildReply(
        account.days.filter(({ date }) => date >= startDate && date <= endDate),
      );
      return reply ? response.json(reply) : response.sendStatus(204);
    });
  }
}

export const garminMock = { hostPattern: /garmin/, addRoutes };
