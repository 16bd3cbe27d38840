import { getWakeTimeMs } from '../createMockAccount.js';
import * as routes from './mockRoutes.js';

const API = '/wbsapi.withings.net';
const TIME_ZONE = 'Africa/Johannesburg';

/** `withingsData` holds an activity's further fields. Only those that were asked for are sent. */
function describeWorkout(activity, fieldNames) {
  const { distanceM, points, withingsData } = activity;
  const data = { distance: distanceM, hr_average: points[0].hr, ...withingsData };
  return {
    id: activity.id,
    category: { run: 2, ride: 6 }[activity.sport],
    timezone: TIME_ZONE,
    startdate: activity.startMs / 1000,
    enddate: activity.endMs / 1000,
    data: Object.fromEntries(fieldNames.map(name => [name, data[name]])),
  };
}

const describeWeighing = day => ({
  date: getWakeTimeMs(day) / 1000,
  measures: [{ type: 1, value: day.weightKg * 1000, unit: -3 }],
});

const describeNight = day => ({
  timezone: TIME_ZONE,
  startdate: getWakeTimeMs(day) / 1000 - day.sleepS - 1200,
  enddate: getWakeTimeMs(day) / 1000,
  data: { total_sleep_time: day.sleepS },
});

// Withings reports every error with HTTP status 200.
const sendBody = (response, body) =>
  response.json(body ? { status: 0, body } : { status: 503, body: {}, error: 'Invalid Params' });

function addRoutes(router, account) {
  routes.addOAuthRoutes(router, account, {
    consentPath: '/account.withings.com/oauth2_user/authorize2',
    tokenPath: `${API}/v2/oauth2`,
    tokenAction: 'requesttoken',
    sendTokens: (response, tokens) =>
      sendBody(response, tokens && { ...tokens, expires_in: 10_800 }),
  });
  router.use(
    routes.requireAccessToken(account, response => response.json({ status: 401, body: {} })),
  );

  const addAction = (path, action, buildBody) =>
    router.post(API + path, ({ body }, response) =>
      sendBody(response, body.action === action && buildBody(body)),
    );

  addAction('/v2/measure', 'getworkouts', ({ lastupdate, offset, data_fields: fieldNames }) => {
    const page = account.listActivities({ sinceMs: lastupdate * 1000, offset });
    const series = page.activities.map(activity =>
      describeWorkout(activity, fieldNames.split(',')),
    );
    return { series, more: page.nextOffset !== null, offset: page.nextOffset ?? 0 };
  });
  addAction('/measure', 'getmeas', () => ({ measuregrps: account.days.map(describeWeighing) }));
  addAction('/v2/sleep', 'getsummary', () => ({ series: account.days.map(describeNight) }));
}

export const withingsMock = { hostPattern: /withings/, addRoutes };
