import { describe, expect, it } from 'vitest';
import {
  buildDayActivity,
  createConnectionHarness,
} from '../../support/connections/createConnectionHarness.js';

const HOUR_MS = 3_600_000;
const WEEK_MS = 168 * HOUR_MS;
const DAY = { date: '2026-10-05', weightKg: 71.5, restHr: 48, hrvMs: 62, sleepS: 27_000 };

/** Connects to a mock with activities on `days`, which answers `pattern` with `sendReply`. */
async function connectWithFault(serviceId, days, pattern, sendReply) {
  const harness = await createConnectionHarness();
  const mock = Object.assign(harness.mocks[serviceId], { days: [DAY] });
  days.forEach(day => mock.addActivity(buildDayActivity(day)));
  mock.interceptor = ({ url }, response, next) =>
    pattern.test(url) ? sendReply(response) : next();
  return {
    harness,
    mock,
    status: await harness.connectService(serviceId),
    countRequests: () => mock.requestUrls.filter(url => pattern.test(url)).length,
    listSampleTypes: async () =>
      (await harness.services.healthSamples.listSamples({})).map(({ type }) => type),
  };
}

const sendForbidden = response => response.sendStatus(403);

describe('a refused or empty kind of data', () => {
  it('of files leaves the totals, which a later permission completes', async () => {
    const { harness, mock, status, countRequests } = await connectWithFault(
      'fitbit',
      [1, 2, 3, 4],
      /exportExerciseTcx/,
      sendForbidden,
    );
    expect(status).toMatchObject({ error: null, failedCount: 0, refusedTrackCount: 4 });
    expect(await harness.listDistancesKm()).toEqual([1, 2, 3, 4]);
    await harness.importNow('fitbit');
    expect(countRequests()).toBe(5);

    mock.interceptor = null;
    expect(await harness.connectService('fitbit', null)).toMatchObject({ refusedTrackCount: 0 });
    expect((await harness.listActivities()).map(({ avgHr }) => avgHr)).toEqual([
      150, 150, 150, 150,
    ]);
  });

  it.each([
    ['fitbit', /\/sleep\//, sendForbidden, ['sleepH'], ['hrv', 'restHr', 'weight']],
    [
      'fitbit',
      /\/exercise\//,
      sendForbidden,
      ['activities'],
      ['hrv', 'restHr', 'sleepH', 'weight'],
    ],
    [
      'withings',
      /net\/measure/,
      response => response.json({ status: 403 }),
      ['weight'],
      ['sleepH'],
    ],
    [
      'garmin',
      /sleep-service/,
      response => response.sendStatus(204),
      [],
      ['hrv', 'restHr', 'weight'],
    ],
    ['polar', /\/fit$|sleep/, response => response.end(), [], ['hrv']],
  ])('at %s %s loses nothing else', async (serviceId, pattern, sendReply, kinds, sampleTypes) => {
    const { harness, status, listSampleTypes } = await connectWithFault(
      serviceId,
      [1],
      pattern,
      sendReply,
    );
    const kindErrors = kinds.map(kind => ({ kind, code: 'service_forbidden' }));
    expect(status).toMatchObject({ error: null, failedCount: 0, kindErrors });
    expect(await harness.listDistancesKm()).toEqual(kinds.includes('activities') ? [] : [1]);
    expect(await listSampleTypes()).toEqual(sampleTypes);
  });
});

it('names a Google account that is not linked', async () => {
  const error = { status: 'FAILED_PRECONDITION', details: [{ reason: 'ACCOUNT_NOT_LINKED' }] };
  const { status, countRequests } = await connectWithFault('fitbit', [], /dataPoints/, response =>
    response.status(400).json({ error }),
  );
  expect([status.error.code, countRequests()]).toEqual(['account_not_linked', 1]);
});

it('asks Withings for the manual values and the pause', async () => {
  const harness = await createConnectionHarness();
  const withingsData = { manual_distance: 2000, manual_calories: 90, pause_duration: 300 };
  harness.mocks.withings.addActivity({ ...buildDayActivity(1), withingsData });
  await harness.connectService('withings');
  const [{ id }] = await harness.listActivities();
  expect(await harness.services.activities.getActivity(id)).toMatchObject({
    distanceM: 2000,
    calories: 90,
    durationS: 1500,
    elapsedS: 1800,
  });
});

it("keeps a failing Suunto account within the week's 200 requests", async () => {
  const connection = await connectWithFault('suunto', [1], /cloudapi\.suunto/, response =>
    response.sendStatus(500),
  );
  const { harness, mock, countRequests } = connection;
  const { clock } = harness;
  const weekEndMs = clock.getTimeMs() + WEEK_MS;
  for (let { status } = connection; status.nextCheckAtMs < weekEndMs;)
    status = await harness.importLater('suunto', status.nextCheckAtMs - clock.getTimeMs());
  // Checks at 0, 6 and 18 hours and then daily, each with four tries at workouts and at sleep.
  expect(countRequests()).toBe(9 * 8);

  for (let pressCount = 0; pressCount < 17; pressCount++) await harness.importNow('suunto');
  expect(await harness.connectService('suunto', null)).toMatchObject({
    error: { code: 'service_rate_limited' },
    nextCheckAtMs: weekEndMs,
  });
  expect(countRequests()).toBe(200);

  mock.interceptor = null;
  await harness.importLater('suunto', weekEndMs - clock.getTimeMs());
  expect(await harness.listDistancesKm()).toEqual([1]);
});
