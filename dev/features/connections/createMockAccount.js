import { randomUUID } from 'node:crypto';

/** The client id, client secret, subscription key and API key that every mock service accepts. */
export const MOCK_KEY = 'mock-key';

/** The mock athlete lives two hours east of UTC. */
export const MOCK_UTC_OFFSET_S = 7200;

// Shaped like a JWT, which Garmin's and Suunto's tokens are.
const createToken = () => `mock-token.${randomUUID()}.signature`;

/**
 * What one mock service knows. `days` are `{date, weightKg, restHr, hrvMs, sleepS}`, `segments` are
 * those of a `segmentSource`, and `requestUrls` lists the requests so far.
 */
export function createMockAccount() {
  const accessTokens = new Set();
  const refreshTokens = new Set();
  let activityCount = 0;
  const account = {
    activities: [],
    days: [],
    segments: [],
    requestUrls: [],
    maxPageSize: Infinity,
    isKeyValid: true,
    /** `interceptor(request, response, next)` sees each request first. */
    interceptor: null,

    /** Adds a result of buildFileActivity. One with `isManual` has totals, but no file or samples. */
    addActivity(activity) {
      const [{ timeMs: startMs }, { timeMs: endMs, distM }] = [0, -1].map(index =>
        activity.points.at(index),
      );
      const totals = { startMs, endMs, durationS: (endMs - startMs) / 1000, distanceM: distM };
      account.activities.push({ id: 7000 + ++activityCount, ...activity, ...totals });
      account.activities.sort((first, second) => second.startMs - first.startMs);
    },

    findRecordedActivity: idText =>
      account.activities.find(({ id, isManual }) => String(id) === idText && !isManual),

    /** The activities that start at `sinceMs` or later, newest first. */
    listActivities({ sinceMs, offset, limit = Infinity }) {
      const activities = account.activities.filter(({ startMs }) => !(startMs < sinceMs));
      const startIndex = Number(offset ?? 0);
      const endIndex = startIndex + Math.min(limit, account.maxPageSize);
      const nextOffset = endIndex < activities.length ? endIndex : null;
      return { activities: activities.slice(startIndex, endIndex), nextOffset };
    },

    issueTokens() {
      const tokens = { access_token: createToken(), refresh_token: createToken() };
      accessTokens.add(tokens.access_token);
      refreshTokens.add(tokens.refresh_token);
      return tokens;
    },
    hasAccessToken: token => accessTokens.has(token),
    redeemRefreshToken: (token, isReusable) =>
      isReusable ? refreshTokens.has(token) : refreshTokens.delete(token),
    expireAccessTokens: () => accessTokens.clear(),
    revokeAccess() {
      accessTokens.clear();
      refreshTokens.clear();
      account.isKeyValid = false;
    },
  };
  return account;
}

export const formatUtcTime = timeMs => new Date(timeMs).toISOString().slice(0, 19);

export const formatLocalTime = timeMs => formatUtcTime(timeMs + MOCK_UTC_OFFSET_S * 1000);

/** 07:00 local time, when the athlete wakes and weighs in. */
export const getWakeTimeMs = ({ date }) => Date.parse(`${date}T07:00Z`) - MOCK_UTC_OFFSET_S * 1000;
