import { describe, expect, it } from 'vitest';
import {
  buildDayActivity,
  createConnectionHarness,
} from '../../support/connections/createConnectionHarness.js';
import { readLibrary } from '../../support/sync/readLibrary.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const DAY = { date: '2026-10-05', weightKg: 71.5, restHr: 48, hrvMs: 62, sleepS: 27_000 };
const DAY_VALUES = { weight: 71.5, restHr: 48, hrv: 62, sleepH: 7.5 };
const TOKEN_PATTERN = /\/token$|v2\/oauth2$/;

const limitWithHeaders = headers => response => response.set(headers).sendStatus(429);

const SERVICES = [
  {
    serviceId: 'garmin',
    listPattern: /search\/activities/,
    downloadPattern: /download-service/,
    sampleTypes: ['hrv', 'restHr', 'sleepH', 'weight'],
    sendRateLimit: limitWithHeaders({}),
    waitMs: 15 * MINUTE_MS,
  },
  {
    serviceId: 'strava',
    listPattern: /athlete\/activities/,
    downloadPattern: /streams/,
    sampleTypes: [],
    sendRateLimit: limitWithHeaders({
      'X-ReadRateLimit-Limit': '100,1000',
      'X-ReadRateLimit-Usage': '40,1001',
    }),
    // The fake clock starts at noon UTC.
    waitMs: DAY_MS / 2,
  },
  {
    serviceId: 'suunto',
    listPattern: /workouts\?/,
    downloadPattern: /\/fit$/,
    sampleTypes: ['sleepH'],
    sendRateLimit: limitWithHeaders({ 'Retry-After': '42' }),
    waitMs: 42_000,
  },
  {
    serviceId: 'polar',
    listPattern: /exercises$/,
    downloadPattern: /\/fit$/,
    sampleTypes: ['hrv', 'sleepH'],
    sendRateLimit: limitWithHeaders({ 'RateLimit-Reset': '300, 40000' }),
    waitMs: 5 * MINUTE_MS,
  },
  {
    serviceId: 'withings',
    listPattern: /v2\/measure/,
    sampleTypes: ['sleepH', 'weight'],
    sendRateLimit: response => response.json({ status: 601, body: {} }),
    waitMs: 15 * MINUTE_MS,
  },
  {
    serviceId: 'fitbit',
    listPattern: /exercise\/dataPoints\?/,
    downloadPattern: /exportExerciseTcx/,
    sampleTypes: ['hrv', 'restHr', 'sleepH', 'weight'],
    sendRateLimit: limitWithHeaders({}),
    waitMs: MINUTE_MS,
  },
];

const FAULTS = [
  ['service_failed', response => response.sendStatus(503)],
  ['service_unreachable', response => response.destroy()],
  ['service_malformed_reply', response => response.send('<html>Maintenance</html>')],
  ['service_malformed_reply', response => response.type('json').send('[{"id": 1')],
  ['service_malformed_reply', response => response.json({ status: 0, unexpected: true })],
];

/** Answers `count` of the requests that match `pattern` with `sendFault`, after `skipCount`. */
function injectFault(mock, pattern, sendFault, { skipCount = 0, count = Infinity } = {}) {
  let matchCount = 0;
  mock.interceptor = (request, response, next) => {
    const index = pattern.test(request.url) ? matchCount++ : -1;
    return index >= skipCount && index < skipCount + count ? sendFault(response) : next();
  };
}

describe.each(SERVICES)('the $serviceId connector', service => {
  const { serviceId, listPattern, downloadPattern, sampleTypes, sendRateLimit, waitMs } = service;
  const isPolar = serviceId === 'polar';

  async function createHarness(days) {
    const harness = await createConnectionHarness();
    const mock = Object.assign(harness.mocks[serviceId], { maxPageSize: 2 });
    const addDays = newDays => newDays.forEach(day => mock.addActivity(buildDayActivity(day)));
    const countRequests = pattern => mock.requestUrls.filter(url => pattern.test(url)).length;
    addDays(days);
    return { harness, mock, addDays, countRequests };
  }

  it('maps a recorded activity, a manual one and the daily values', async () => {
    const { harness, mock } = await createHarness([4]);
    mock.addActivity({ ...buildDayActivity(5, { sport: 'ride' }), isManual: true });
    mock.days.push(DAY);
    const status = await harness.connectService(serviceId);

    expect(status).toMatchObject({ error: null, failedCount: 0, lastImport: { importedCount: 2 } });
    const shared = { durationS: 1800, utcOffsetS: 7200 };
    const activities = await harness.listActivities();
    expect(activities).toMatchObject([
      {
        ...shared,
        sport: 'run',
        distanceM: 4000,
        startTimeMs: Date.UTC(2026, 9, 4, 7),
        avgHr: 150,
      },
      { ...shared, sport: 'ride', distanceM: 5000, startTimeMs: Date.UTC(2026, 9, 5, 7) },
    ]);
    const { seriesNames } = await harness.services.activities.getActivity(activities[0].id);
    expect(seriesNames.includes('lat')).toBe(Boolean(downloadPattern));
    expect(await harness.services.healthSamples.listSamples({})).toMatchObject(
      sampleTypes.map(type => ({ date: DAY.date, type, value: DAY_VALUES[type] })),
    );
  });

  it('reads an empty list, then every page, and downloads each activity once', async () => {
    const { harness, addDays, countRequests } = await createHarness([]);
    expect(await harness.connectService(serviceId)).toMatchObject({ error: null, queuedCount: 0 });
    addDays([1, 2, 3, 4, 5]);
    await harness.importNow(serviceId);
    addDays([6]);
    const status = await harness.importLater(serviceId, DAY_MS);

    expect(await harness.listDistancesKm()).toEqual([1, 2, 3, 4, 5, 6]);
    expect(status).toMatchObject({ error: null, lastImport: { importedCount: 1 } });
    if (downloadPattern) expect(countRequests(downloadPattern)).toBe(6);
  });

  it('recovers from an expired token, repeatedly', async () => {
    const { harness, mock, addDays, countRequests } = await createHarness([1]);
    await harness.connectService(serviceId);
    for (const day of [2, 3]) {
      addDays([day]);
      mock.expireAccessTokens();
      // Polar has no refresh grant, so the user signs in again.
      const { error } = await harness.importNow(serviceId);
      expect(error?.code).toBe(isPolar ? 'service_unauthorized' : undefined);
      if (isPolar) await harness.connectService(serviceId, null);
    }
    expect(await harness.listDistancesKm()).toEqual([1, 2, 3]);
    expect(countRequests(TOKEN_PATTERN)).toBe(3);
    if (isPolar) return;

    mock.expireAccessTokens();
    injectFault(mock, TOKEN_PATTERN, response => response.sendStatus(500));
    expect((await harness.importNow(serviceId)).error.code).toBe('service_failed');
    mock.interceptor = null;
    expect((await harness.importNow(serviceId)).error).toBeNull();
  });

  it('reports revoked access, and catches up after connecting again', async () => {
    const { harness, mock, addDays } = await createHarness([1]);
    await harness.connectService(serviceId);
    const library = await readLibrary(harness);
    addDays([2]);
    mock.revokeAccess();
    expect((await harness.importNow(serviceId)).error.code).toBe('service_unauthorized');
    expect(await readLibrary(harness)).toEqual(library);

    mock.isKeyValid = true;
    expect((await harness.connectService(serviceId)).error).toBeNull();
    expect(await harness.listDistancesKm()).toEqual([1, 2]);
  });

  it('sends nothing during a rate limit, then continues with the next page', async () => {
    const { harness, mock, countRequests } = await createHarness([1, 2, 3]);
    injectFault(mock, listPattern, sendRateLimit, { skipCount: isPolar ? 0 : 1, count: 1 });
    expect(await harness.connectService(serviceId)).toMatchObject({
      error: { code: 'service_rate_limited' },
      nextCheckAtMs: harness.clock.getTimeMs() + waitMs,
    });
    const requestCount = mock.requestUrls.length;
    await harness.importNow(serviceId);
    expect(mock.requestUrls).toHaveLength(requestCount);

    expect((await harness.importLater(serviceId, waitMs)).error).toBeNull();
    expect(await harness.listDistancesKm()).toEqual([1, 2, 3]);
    // Two pages, the refused request, and an empty page where only that ends the list.
    expect(countRequests(listPattern)).toBe({ polar: 2, withings: 3, fitbit: 3 }[serviceId] ?? 4);
  });

  it('retries a server error within one import', async () => {
    const { harness, mock } = await createHarness([1]);
    injectFault(mock, listPattern, response => response.sendStatus(502), { count: 3 });
    expect((await harness.connectService(serviceId)).error).toBeNull();
    expect(await harness.listDistancesKm()).toEqual([1]);
  });

  it('changes nothing and skips nothing when lists or downloads fail', async () => {
    const { harness, mock, addDays } = await createHarness([1]);
    await harness.connectService(serviceId);
    const library = await readLibrary(harness);
    addDays([2, 3, 4]);
    for (const [code, sendFault] of FAULTS) {
      injectFault(mock, listPattern, sendFault);
      expect((await harness.importNow(serviceId)).error.code).toBe(code);
    }
    for (const [, sendFault] of downloadPattern ? FAULTS : []) {
      injectFault(mock, downloadPattern, sendFault);
      expect((await harness.importNow(serviceId)).failedCount).toBe(3);
    }
    expect(await readLibrary(harness)).toEqual(library);

    mock.interceptor = null;
    expect(await harness.importNow(serviceId)).toMatchObject({ error: null, failedCount: 0 });
    expect(await harness.listDistancesKm()).toEqual([1, 2, 3, 4]);
  });
});
