import { createServices } from '@lapwing/core';
import { createAccountAdapters } from '@lapwing/desktop/connections/createAccountServices.js';
import { HOST_FEATURE_FACTORIES } from '@lapwing/desktop/host/hostFeatures.js';
import { createDevelopmentServices } from '@lapwing/dev/demo/createDevelopmentServices.js';
import { MOCK_KEY } from '@lapwing/dev/features/connections/createMockAccount.js';
import { createSimulatedVolumes } from '@lapwing/dev/features/connections/simulatedDevices.js';
import { startMockServices } from '@lapwing/dev/features/connections/startMockServices.js';
import { expect, onTestFinished } from 'vitest';
import { createFakeBaseAdapters } from '../../fakes/createFakeBaseAdapters.js';
import { buildFileActivity } from '../activityFiles.js';
import { createTestDirectory } from '../connectTestHost.js';
import { createTestDatabase } from '../createTestServices.js';

const POLL_OPTIONS = { interval: 2, timeout: 60_000 };
const SETTLE_TIME_MS = 2000;

/** The credentials of any service; each schema takes its own fields. */
export const MOCK_CREDENTIALS = {
  apiKey: MOCK_KEY,
  clientId: MOCK_KEY,
  clientSecret: MOCK_KEY,
  subscriptionKey: MOCK_KEY,
};

/** A run of `day` kilometres on that day of October 2026, the month of the fake clock. */
export const buildDayActivity = (day, fields) =>
  buildFileActivity({
    title: `Run ${day}`,
    startTime: `2026-10-0${day}T07:00:00Z`,
    distanceM: day * 1000,
    durationS: 1800,
    intervalS: 10,
    hr: 150,
    ...fields,
  });

/** The redirect that follows from choosing "Allow" or "Deny" on a mock consent page. */
export async function readRedirectUrl(consentUrl, choice = 'Allow') {
  const page = await (await fetch(consentUrl)).text();
  return new RegExp(`href="([^"]+)">${choice}`).exec(page)[1];
}

async function createAdapters(serviceGateway, mountDirectory, overrides) {
  const backgroundErrors = [];
  onTestFinished(() => expect(backgroundErrors).toEqual([]));
  return {
    ...createFakeBaseAdapters(),
    database: await createTestDatabase(),
    reportError: error => backgroundErrors.push(error),
    volumes: createSimulatedVolumes(mountDirectory),
    serviceGateway,
    ...overrides,
  };
}

/** The desktop's services on mock services, simulated volumes and a fake clock. */
export async function createConnectionHarness(adapterOverrides) {
  const { accounts: mocks, serviceGateway, close } = await startMockServices();
  onTestFinished(close);
  const mountDirectory = await createTestDirectory();
  const adapters = await createAdapters(serviceGateway, mountDirectory, adapterOverrides);

  const harness = {
    ...adapters,
    mocks,
    mountDirectory,

    async restartServices() {
      await harness.services?.close();
      const accountAdapters = createAccountAdapters(adapters);
      harness.segmentSource = accountAdapters.segmentSource;
      harness.services = await createServices({ ...adapters, ...accountAdapters }, [
        ...HOST_FEATURE_FACTORIES,
        createDevelopmentServices,
      ]);
    },

    getStatus: async serviceId =>
      (await harness.services.accounts.getStatus()).services.find(({ id }) => id === serviceId),

    /** Resolves the status once an import that is due or running has ended. */
    async waitForImport(serviceId) {
      const hasEnded = ({ isImporting, nextCheckAtMs }) =>
        !isImporting && nextCheckAtMs > adapters.clock.getTimeMs();
      await expect.poll(() => harness.getStatus(serviceId), POLL_OPTIONS).toSatisfy(hasEnded);
      return harness.getStatus(serviceId);
    },

    async signIn(serviceId, credentials = MOCK_CREDENTIALS) {
      const consentUrl = await harness.services.accounts.connectService(serviceId, credentials);
      if (consentUrl) await fetch(await readRedirectUrl(consentUrl));
    },

    /** Signs in, and resolves the status after the first import. */
    async connectService(serviceId, credentials) {
      await harness.signIn(serviceId, credentials);
      return harness.waitForImport(serviceId);
    },

    async importNow(serviceId) {
      await harness.services.accounts.importNow(serviceId);
      return harness.getStatus(serviceId);
    },

    /** Restarts the host `durationMs` later, and resolves the status after its automatic import. */
    async importLater(serviceId, durationMs) {
      await harness.services.close();
      adapters.clock.advanceTime(durationMs);
      await harness.restartServices();
      return harness.waitForImport(serviceId);
    },

    /** Scans until unchanged files have been read, and resolves the sources. */
    async scanSources() {
      await harness.services.fileSources.checkNow();
      adapters.clock.advanceTime(SETTLE_TIME_MS);
      await harness.services.fileSources.checkNow();
      return harness.services.fileSources.listSources();
    },

    listActivities: () =>
      adapters.database.queryRows(
        'SELECT * FROM activities WHERE deleted = 0 ORDER BY startTimeMs',
        [],
      ),

    listDistancesKm: async () =>
      (await harness.listActivities()).map(({ distanceM }) => Math.round(distanceM / 1000)),
  };
  await harness.restartServices();
  onTestFinished(() => harness.services.close());
  return harness;
}
