import polyline from '@mapbox/polyline';
import { formatLocalTime, formatUtcTime } from '../createMockAccount.js';
import * as routes from './mockRoutes.js';

const API = '/api-v3.strava.com';
const SPORT_TYPES = { run: 'Run', ride: 'Ride' };

const describeActivity = activity => ({
  id: activity.id,
  name: activity.title,
  sport_type: SPORT_TYPES[activity.sport],
  start_date: `${formatUtcTime(activity.startMs)}Z`,
  // Strava marks the local time as UTC too.
  start_date_local: `${formatLocalTime(activity.startMs)}Z`,
  manual: Boolean(activity.isManual),
  distance: activity.distanceM,
  moving_time: activity.durationS,
  elapsed_time: activity.durationS,
});

function buildStreams({ points, startMs }, { query }) {
  const streams = Object.entries({
    time: point => (point.timeMs - startMs) / 1000,
    latlng: point => [point.lat, point.lon],
    distance: point => point.distM,
    altitude: point => point.eleM,
    heartrate: point => point.hr,
  })
    .filter(([type]) => query.keys.split(',').includes(type))
    .map(([type, getValue]) => ({ type, data: points.map(getValue), series_type: 'distance' }));
  return query.key_by_type === 'true'
    ? Object.fromEntries(streams.map(({ type, ...stream }) => [type, stream]))
    : streams;
}

function addRoutes(router, account) {
  routes.addOAuthRoutes(router, account, {
    consentPath: '/www.strava.com/oauth/authorize',
    tokenPath: '/www.strava.com/oauth/token',
    sendTokens: routes.createTokenSender({ expires_in: 21_600 }),
  });
  router.use(routes.requireAccessToken(account));

  function getPageRange(query) {
    const limit = Math.min(query.per_page, account.maxPageSize);
    return { offset: (query.page - 1) * limit, limit };
  }

  router.get(`${API}/athlete/activities`, ({ query }, response) => {
    const page = { ...getPageRange(query), sinceMs: query.after * 1000 };
    response.json(account.listActivities(page).activities.map(describeActivity));
  });
  router.get(`${API}/activities/:id/streams`, routes.createDownloadHandler(account, buildStreams));

  router.get(`${API}/segments/starred`, ({ query }, response) => {
    const { offset, limit } = getPageRange(query);
    response.json(
      account.segments.slice(offset, offset + limit).map(({ stravaId, name, sport }) => ({
        id: stravaId,
        name,
        activity_type: SPORT_TYPES[sport],
      })),
    );
  });
  router.get(`${API}/segments/:id`, ({ params }, response) => {
    const { points } = account.segments.find(({ stravaId }) => String(stravaId) === params.id);
    response.json({ map: { polyline: polyline.encode(points) } });
  });
}

export const stravaMock = { hostPattern: /strava/, addRoutes };
