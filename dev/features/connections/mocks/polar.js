import { buildFit } from '@lapwing/test/support/activityFiles.js';
import { formatLocalTime, MOCK_UTC_OFFSET_S } from '../createMockAccount.js';
import * as routes from './mockRoutes.js';

const API = '/www.polaraccesslink.com/v3';

const describeExercise = activity => ({
  id: String(activity.id),
  device: 'Polar Pacer',
  sport: 'OTHER',
  detailed_sport_info: { run: 'RUNNING', ride: 'ROAD_BIKING' }[activity.sport],
  start_time: formatLocalTime(activity.startMs),
  start_time_utc_offset: MOCK_UTC_OFFSET_S / 60,
  duration: `PT${Math.floor(activity.durationS / 60)}M${activity.durationS % 60}S`,
  distance: activity.distanceM,
});

const describeNight = ({ date, sleepS }) => ({
  date,
  light_sleep: sleepS / 2,
  deep_sleep: sleepS / 4,
  rem_sleep: sleepS / 4,
  unrecognized_sleep_stage: 0,
  total_interruption_duration: 1200,
});

function addRoutes(router, account) {
  let isRegistered = false;
  routes.addOAuthRoutes(router, account, {
    consentPath: '/flow.polar.com/oauth2/authorization',
    tokenPath: '/polarremote.com/v2/oauth2/token',
    usesBasicAuthentication: true,
    sendTokens: routes.createTokenSender({ refresh_token: undefined, x_user_id: 1 }),
  });
  router.use(routes.requireAccessToken(account));

  router.post(`${API}/users`, ({ body }, response) => {
    response.status(isRegistered ? 409 : 200).json(body);
    isRegistered = Boolean(body['member-id']);
  });
  router.use((_request, response, next) => (isRegistered ? next() : response.sendStatus(403)));

  router.get(`${API}/exercises`, (_request, response) =>
    response.json(account.activities.map(describeExercise)),
  );
  router.get(
    `${API}/exercises/:id/fit`,
    routes.createDownloadHandler(account, activity => buildFit(activity)),
  );
  router.get(`${API}/users/sleep`, (_request, response) =>
    response.json({ nights: account.days.map(describeNight) }),
  );
  router.get(`${API}/users/nightly-recharge`, (_request, response) => {
    const describeRecharge = ({ date, hrvMs }) => ({ date, heart_rate_variability_avg: hrvMs });
    response.json({ recharges: account.days.map(describeRecharge) });
  });
}

export const polarMock = { hostPattern: /polar/, addRoutes };
