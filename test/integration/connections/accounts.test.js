import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MOCK_KEY } from '@lapwing/dev/features/connections/createMockAccount.js';
import { DEMO_SEGMENTS } from '@lapwing/dev/features/segments/demoSegments.js';
import { describe, expect, it } from 'vitest';
import { describeContract } from '../../contracts/describeContract.js';
import {
  connectedSegmentSourceContract,
  unavailableSegmentSourceContract,
} from '../../contracts/segmentSourceContract.js';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { buildStravaEntries } from '../../support/import/accountExports.js';
import { buildFileActivity, buildFit } from '../../support/activityFiles.js';
import { buildZip } from '../../support/buildZip.js';
import {
  buildDayActivity,
  createConnectionHarness,
  MOCK_CREDENTIALS,
  readRedirectUrl,
} from '../../support/connections/createConnectionHarness.js';
import { createPhone, pairDevices, syncPhone } from '../../support/sync/syncDevices.js';

const DAY_MS = 86_400_000;
const DAY = { date: '2026-10-05', weightKg: 71.5, restHr: 48, hrvMs: 62, sleepS: 27_000 };

const readSecret = (harness, serviceId) => harness.secureStore.getSecret(`connection.${serviceId}`);

const listWeights = async ({ services }) =>
  (await services.healthSamples.listSamples({ types: ['weight'] })).map(({ value }) => value);

async function createConnectedHarness(serviceId, days, adapterOverrides) {
  const harness = await createConnectionHarness(adapterOverrides);
  const mock = Object.assign(harness.mocks[serviceId], { days: [DAY], segments: DEMO_SEGMENTS });
  days.forEach(day => mock.addActivity(buildDayActivity(day)));
  await harness.connectService(serviceId);
  return { harness, mock };
}

describe('signing in', () => {
  it('stores nothing for a wrong key, a wrong secret or a refusal', async () => {
    const harness = await createConnectionHarness();
    const { accounts } = harness.services;
    await expect(accounts.connectService('garmin', { apiKey: 'wrong' })).rejects.toMatchObject({
      code: 'credentials_refused',
    });
    await expect(accounts.connectService('garmin', { apiKey: 'a\nb' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
    await harness.signIn('withings', { ...MOCK_CREDENTIALS, clientSecret: 'wrong' });
    expect((await harness.getStatus('withings')).authorizationError.code).toBe(
      'credentials_refused',
    );
    const consentUrl = await accounts.connectService('strava', MOCK_CREDENTIALS);
    await fetch(await readRedirectUrl(consentUrl, 'Deny'));
    expect(await harness.getStatus('strava')).toMatchObject({
      authorization: null,
      authorizationError: { code: 'authorization_denied' },
    });
    for (const serviceId of ['garmin', 'withings', 'strava']) {
      expect(await readSecret(harness, serviceId)).toBeNull();
    }
  });

  it('ignores a redirect with another state, and accepts the right one once', async () => {
    const harness = await createConnectionHarness();
    const consentUrl = await harness.services.accounts.connectService('fitbit', MOCK_CREDENTIALS);
    const redirectUrl = await readRedirectUrl(consentUrl);
    expect((await fetch(redirectUrl.replace('state=', 'state=x'))).status).toBe(400);
    expect((await harness.getStatus('fitbit')).isConnected).toBe(false);
    expect((await fetch(redirectUrl)).status).toBe(200);
    expect((await harness.getStatus('fitbit')).isConnected).toBe(true);
    await expect(
      harness.services.accounts.completeAuthorization({ callbackUrl: redirectUrl }),
    ).rejects.toMatchObject({ code: 'invalid_callback_url' });
  });

  it('accepts the pasted redirect to an address of the user', async () => {
    const harness = await createConnectionHarness();
    const { accounts } = harness.services;
    const credentials = { ...MOCK_CREDENTIALS, redirectUrl: 'https://athlete.example/return' };
    const callbackUrl = await readRedirectUrl(
      await accounts.connectService('withings', credentials),
    );
    expect(callbackUrl).toContain(credentials.redirectUrl);
    await accounts.completeAuthorization({ callbackUrl });
    expect((await harness.waitForImport('withings')).error).toBeNull();
  });

  it('signs in again with the stored credentials', async () => {
    const { harness, mock } = await createConnectedHarness('fitbit', []);
    mock.revokeAccess();
    expect((await harness.connectService('fitbit', null)).error).toBeNull();
  });
});

describe('credentials', () => {
  it('are in no table, status or event, even when a reply echoes them', async () => {
    const harness = await createConnectionHarness();
    const outputs = [];
    harness.services.subscribe(event => outputs.push(event));
    for (const [serviceId, mock] of Object.entries(harness.mocks)) {
      mock.addActivity(buildDayActivity(1));
      await harness.connectService(serviceId);
      expect(await readSecret(harness, serviceId)).toContain(MOCK_KEY);
      for (const status of [200, 401, 500]) {
        mock.interceptor = ({ headers, body }, response) =>
          response.status(status).json({ headers, body });
        outputs.push(await harness.importNow(serviceId));
      }
    }
    const { database } = harness;
    const tableSql = "SELECT name FROM sqlite_master WHERE type = 'table'";
    for (const { name } of await database.queryRows(tableSql, [])) {
      outputs.push(await database.queryRows(`SELECT * FROM ${name}`, []));
    }
    expect(JSON.stringify(outputs)).not.toMatch(/mock-(key|token)/);
    // Six services delivered the same run.
    expect(await harness.listDistancesKm()).toEqual([1]);
  });

  it('are removed by Delete all data, which also ends a running import', async () => {
    const { harness, mock } = await createConnectedHarness('garmin', [1]);
    await harness.connectService('strava');
    const isRequested = new Promise(resolve => (mock.interceptor = resolve));
    const runningImport = harness.importNow('garmin');
    await isRequested;
    await harness.services.backup.deleteAllData();
    await runningImport;

    expect(await readSecret(harness, 'garmin')).toBeNull();
    expect(await readSecret(harness, 'strava')).toBeNull();
    expect(await harness.listActivities()).toEqual([]);
  });
});

describe('importing', () => {
  it('imports the other activities when one cannot be downloaded', async () => {
    const { harness, mock } = await createConnectedHarness('suunto', []);
    [1, 2, 3].forEach(day => mock.addActivity({ ...buildDayActivity(day), id: day }));
    mock.interceptor = ({ url }, response, next) =>
      url.endsWith('/3/fit') ? response.sendStatus(500) : next();
    expect(await harness.importNow('suunto')).toMatchObject({
      failedCount: 1,
      itemError: { code: 'service_failed' },
    });
    expect(await harness.listDistancesKm()).toEqual([1, 2]);
  });

  it('imports the pages before one that keeps failing, and the rest later', async () => {
    const { harness, mock } = await createConnectedHarness('strava', []);
    [1, 2, 3].forEach(day => mock.addActivity(buildDayActivity(day)));
    mock.maxPageSize = 2;
    mock.interceptor = ({ query }, response, next) =>
      query.page === '2' ? response.sendStatus(500) : next();
    expect((await harness.importNow('strava')).error.code).toBe('service_failed');
    expect(await harness.listDistancesKm()).toEqual([2, 3]);

    mock.interceptor = null;
    await harness.importLater('strava', DAY_MS);
    expect(await harness.listDistancesKm()).toEqual([1, 2, 3]);
  });

  it('finishes a history that needs many periods of the rate limit', async () => {
    const { harness, mock } = await createConnectedHarness('strava', []);
    const days = [1, 2, 3, 4, 5, 6, 7];
    days.forEach(day => mock.addActivity(buildDayActivity(day)));
    let remainingCount = 4;
    mock.interceptor = (_request, response, next) =>
      remainingCount-- > 0 ? next() : response.sendStatus(429);
    expect(await harness.importNow('strava')).toMatchObject({ queuedCount: 5, failedCount: 0 });
    for (const queuedCount of [3, 1, 0]) {
      remainingCount = 4;
      expect(await harness.importLater('strava', 900_000)).toMatchObject({ queuedCount });
    }
    expect(await harness.listDistancesKm()).toEqual(days);
  });

  it('follows a page token past an empty page, and refuses one that repeats', async () => {
    const { harness, mock } = await createConnectedHarness('fitbit', []);
    mock.addActivity(buildDayActivity(1));
    const emptyPage = { nextPageToken: btoa(0) };
    mock.interceptor = ({ query }, response, next) =>
      query.pageSize && !query.pageToken ? response.json(emptyPage) : next();
    await harness.importNow('fitbit');
    expect(await harness.listDistancesKm()).toEqual([1]);

    mock.interceptor = (_request, response) => response.json(emptyPage);
    expect((await harness.importNow('fitbit')).error.code).toBe('service_malformed_reply');
  });

  it('finds an upload of an old activity within a week', async () => {
    const { harness, mock } = await createConnectedHarness('strava', []);
    mock.addActivity(buildDayActivity(3, { startTime: '2019-05-01T07:00:00Z' }));
    await harness.importLater('strava', DAY_MS);
    expect(await harness.listDistancesKm()).toEqual([]);
    await harness.importLater('strava', 6 * DAY_MS);
    expect(await harness.listDistancesKm()).toEqual([3]);
  });

  it('does not download what the archive has delivered', async () => {
    const harness = await createConnectionHarness();
    const { fileSystem, mocks, services } = harness;
    const path = await fileSystem.createTemporaryFile('export.zip');
    await fileSystem.appendChunk(path, await buildZip(buildStravaEntries()));
    await services.fileImport.importFiles({ files: [{ path }] });
    mocks.strava.addActivity({ ...buildFileActivity(), id: 11_091_356_401 });
    await harness.connectService('strava');

    expect(mocks.strava.requestUrls.join()).not.toContain('streams');
    expect(await harness.listActivities()).toHaveLength(3);
  });

  it('revises its own daily values, keeps those of others, and covers a long absence', async () => {
    const { harness, mock } = await createConnectedHarness('garmin', []);
    const otherSample = { date: '2026-10-06', type: 'weight', value: 80 };
    await harness.services.healthSamples.addMissingSamples([otherSample]);
    const dates = [DAY.date, otherSample.date, '2026-11-20', '2027-01-10'];
    mock.days = dates.map((date, index) => ({ ...DAY, date, weightKg: 72 + index }));
    expect((await harness.importLater('garmin', 100 * DAY_MS)).error).toBeNull();
    expect(await listWeights(harness)).toEqual([72, 80, 74, 75]);
  });
});

describe('disconnecting', () => {
  it('keeps the data by default, and never brings back a deleted activity', async () => {
    const { harness } = await createConnectedHarness('garmin', [1, 2]);
    await harness.services.accounts.disconnectService('garmin');
    expect(await readSecret(harness, 'garmin')).toBeNull();
    const [first] = await harness.listActivities();
    await harness.services.activities.deleteActivities([first.id]);
    expect(await harness.listDistancesKm()).toEqual([2]);

    await harness.services.accounts.disconnectService('garmin', { deletesData: true });
    await harness.connectService('garmin');
    expect(await harness.listDistancesKm()).toEqual([2]);
  });

  it('deletes only what no other source delivered, which a device can then deliver', async () => {
    const { harness } = await createConnectedHarness('garmin', [1, 2, 3]);
    const { accounts, fileSources } = harness.services;
    const writeDayFile = day =>
      writeFile(join(harness.mountDirectory, `${day}.fit`), buildFit(buildDayActivity(day)));
    await writeDayFile(1);
    await fileSources.addDirectory({ path: harness.mountDirectory });
    await harness.scanSources();
    expect(await accounts.countData('garmin')).toEqual({ activities: 2, samples: 4, segments: 0 });

    await accounts.disconnectService('garmin', { deletesData: true });
    expect(await harness.listDistancesKm()).toEqual([1]);
    expect(await listWeights(harness)).toEqual([]);

    await writeDayFile(2);
    await harness.scanSources();
    expect(await harness.listDistancesKm()).toEqual([1, 2]);
  });
});

describeContract(
  'the desktop segmentSource without Strava',
  unavailableSegmentSourceContract,
  createConnectionHarness,
);

describeContract('the desktop segmentSource', connectedSegmentSourceContract, async () => {
  const { harness, mock } = await createConnectedHarness('strava', []);
  const dropConnection = (_request, response) => response.destroy();
  return {
    segmentSource: harness.segmentSource,
    setReachable: isReachable => (mock.interceptor = isReachable ? null : dropConnection),
  };
});

it('reports the segmentSource as revoked until the user connects again', async () => {
  const { harness, mock } = await createConnectedHarness('strava', []);
  mock.revokeAccess();
  await harness.importNow('strava');
  expect(await harness.services.segmentSource.getStatus()).toEqual({ state: 'revoked' });
  mock.isKeyValid = true;
  await harness.connectService('strava');
  expect(await harness.services.segmentSource.getStatus()).toEqual({ state: 'connected' });
});

it('syncs starred segments to the phone, and their deletion too', async () => {
  const network = createFakeSyncNetwork();
  const syncTransport = network.createDesktopTransport();
  const { harness: desktop, mock } = await createConnectedHarness('strava', [], { syncTransport });
  mock.maxPageSize = 3;
  const phone = await createPhone(network);
  const listPhoneSegments = () =>
    phone.database.queryRows('SELECT name FROM segments ORDER BY stravaId', []);
  await desktop.services.sync.setEnabled(true);
  await pairDevices(phone, desktop);

  await desktop.services.segments.importStarred();
  await syncPhone(phone);
  expect(await listPhoneSegments()).toEqual(DEMO_SEGMENTS.map(({ name }) => ({ name })));

  await desktop.services.accounts.disconnectService('strava', { deletesData: true });
  await syncPhone(phone);
  expect(await listPhoneSegments()).toEqual([]);
});
