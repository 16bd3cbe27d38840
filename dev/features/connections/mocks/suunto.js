import { buildFit } from '@lapwing/test/support/activityFiles.js';
import { MOCK_KEY, MOCK_UTC_OFFSET_S } from '../createMockAccount.js';
import * as routes from './mockRoutes.js';

const API = '/cloudapi.suunto.com';

const describeWorkout = activity => ({
  workoutKey: String(activity.id),
  workoutName: activity.title,
  activityId: { run: 1, ride: 2 }[activity.sport],
  startTime: activity.startMs,
  timeOffsetInMinutes: MOCK_UTC_OFFSET_S / 60,
  totalTime: activity.durationS,
  totalDistance: activity.distanceM,
});

const describeSleep = ({ date, sleepS }) => ({
  entryData: {
    BedtimeEnd: `${date}T07:00:00.000+02:00`,
    // It includes the time awake.
    Duration: sleepS + 1200,
    DeepSleepDuration: sleepS / 4,
    LightSleepDuration: sleepS / 2,
    REMSleepDuration: sleepS / 4,
  },
});

function addRoutes(router, account) {
  routes.addOAuthRoutes(router, account, {
    consentPath: '/cloudapi-oauth.suunto.com/oauth/authorize',
    tokenPath: '/cloudapi-oauth.suunto.com/oauth/token',
    usesBasicAuthentication: true,
    sendTokens: routes.createTokenSender({ expires_in: 86_400, scope: 'workout' }),
  });
  router.use(routes.requireAccessToken(account), (request, response, next) =>
    request.get('Ocp-Apim-Subscription-Key') === MOCK_KEY ? next() : response.sendStatus(401),
  );

  router.get(`${API}/v3/workouts`, ({ query }, response) => {
    const { activities } = account.listActivities({ ...query, sinceMs: Number(query.since) });
    response.json({ error: null, payload: activities.map(describeWorkout), metadata: {} });
  });
  router.get(
    `${API}/v3/workouts/:id/fit`,
    routes.createDownloadHandler(account, activity => buildFit(activity)),
  );
  router.get(`${API}/247samples/sleep`, (_request, response) =>
    response.json(account.days.map(describeSleep)),
  );
}

export const suuntoMock = { hostPattern: /suunto/, addRoutes };
