import { createSubscribedBillingService } from '@lapwing/dev/features/subscription/createSubscriberServices.js';
import { offsetPosition } from '@lapwing/shared/calc/geo.js';
import { setImmediate as waitForPendingWork } from 'node:timers/promises';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { createFakeRecordAdapters } from '../../fakes/createFakeRecordAdapters.js';
import { createTestDatabase, createTestServices } from '../createTestServices.js';
import { ROUTE_ORIGIN } from '../gps/simulateMotion.js';
import { createFillableDatabase } from './createFillableDatabase.js';

const INITIAL_TIME = '2026-10-06T08:00:00Z';
const INITIAL_UPTIME_MS = 86_400_000;

// Background work of other services also meets the full disk.
function reportError(error) {
  if (error.code !== 'storage_full') throw error;
}

/** The real services on a fake phone, carried by an athlete who moves due north. */
export async function createRecorderHarness({ isSubscriber = false, ...adapterOverrides } = {}) {
  const clock = createFakeClock();
  clock.advanceTime(INITIAL_UPTIME_MS);
  clock.setTimeMs(Date.parse(INITIAL_TIME));
  let isDiskFull = false;
  let northM = 0;
  const database = createFillableDatabase(
    adapterOverrides.database ?? (await createTestDatabase()),
    () => isDiskFull,
  );
  const { coreAdapters } = createFakeRecordAdapters();
  // With a store, each restart would subscribe again, which fails on a full disk.
  const billingService = isSubscriber ? createSubscribedBillingService(clock) : undefined;
  const adapters = {
    ...coreAdapters,
    ...adapterOverrides,
    clock,
    database,
    reportError,
    billingService,
  };
  const harness = await createTestServices(adapters);

  function emitFix({ offset, ...fields } = {}) {
    harness.locationProvider.emitFix({
      ...offsetPosition(ROUTE_ORIGIN, {
        eastM: offset?.eastM ?? 0,
        northM: northM + (offset?.northM ?? 0),
      }),
      timeMs: clock.getTimeMs(),
      accuracyM: 5,
      speedMps: 0,
      ...fields,
    });
  }

  return Object.assign(harness, {
    emitFix,
    waitForPendingWork,
    setDiskFull: isFull => void (isDiskFull = isFull),
    getRecording: async () => (await harness.services.recorder.getState()).recording,
    startRecording: setup => harness.services.recorder.startRecording({ sport: 'run', ...setup }),

    /** Emits a fix each second. `getFixFields(second)` changes that fix, or is null to drop it. */
    async moveAthlete(durationS, speedMps, getFixFields) {
      for (let second = 1; second <= durationS; second += 1) {
        clock.advanceTime(1000);
        northM += speedMps;
        const fields = getFixFields?.(second);
        if (fields !== null) emitFix({ speedMps, ...fields });
      }
      await waitForPendingWork();
    },

    /** Ends the process without a last write, and starts it again after `runWhileKilled`. */
    async killApp(runWhileKilled) {
      const wasDiskFull = isDiskFull;
      isDiskFull = true;
      await harness.services.close();
      isDiskFull = wasDiskFull;
      await runWhileKilled?.();
      harness.services = await harness.restartServices();
      await harness.services.recorder.getState();
    },

    /** Resolves the saved activity with its `series`. */
    async finishRecording(answers) {
      const { recorder, activities } = harness.services;
      const { activityId } = await recorder.finishRecording(answers);
      const series = await activities.getSeries(activityId);
      return { ...(await activities.getActivity(activityId)), series };
    },

    async pairSensors(...sensorIds) {
      const { sensors } = harness.services;
      await sensors.startScan();
      for (const sensorId of sensorIds) await sensors.pairSensor(sensorId);
      await sensors.stopScan();
    },

    async countRows(tableName) {
      const [row] = await database.queryRows(`SELECT COUNT(*) AS rowCount FROM ${tableName}`, []);
      return row.rowCount;
    },
  });
}
