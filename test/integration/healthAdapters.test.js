import { createHealthConnectStore } from '@lapwing/app/src/native/health/createHealthConnectStore.js';
import { createHealthKitStore } from '@lapwing/app/src/native/health/createHealthKitStore.js';
import { expect, test } from 'vitest';
import { createHealthConnectDouble } from '../doubles/createHealthConnectDouble.js';
import { createHealthKitDouble } from '../doubles/createHealthKitDouble.js';
import { createFakeAppStateMonitor } from '../fakes/createFakeAppStateMonitor.js';
import { createFakeHealthDevice } from '../fakes/createFakeHealthDevice.js';
import { createTestServices } from '../support/createTestServices.js';
import { buildWorkout } from '../support/health/buildWorkout.js';
import { waitForHealthCheck } from '../support/health/waitForHealthCheck.js';

test.each([
  ['HealthKit', device => createHealthKitStore(createHealthKitDouble(device), {})],
  [
    'Health Connect',
    (device, monitor) =>
      createHealthConnectStore(createHealthConnectDouble(device, monitor), {}, monitor),
  ],
])('a workout and its late route reach the log through %s', async (_name, createStore) => {
  const device = createFakeHealthDevice();
  const appStateMonitor = createFakeAppStateMonitor();
  const healthStore = createStore(device, appStateMonitor);
  const { services, restartServices } = await createTestServices({ healthStore, appStateMonitor });
  const workout = buildWorkout();
  await services.health.connect();
  device.saveWorkouts([{ ...workout, route: [] }]);
  await services.health.checkNow();
  const [{ id }] = await services.health.takeAnnouncements();

  await services.close();
  device.amendWorkout(workout.id, workout);
  const { health } = await restartServices();
  await waitForHealthCheck(health);
  expect(await health.listRecentWorkouts()).toMatchObject([
    { activity: { id, pointCount: 601, avgHr: 150 } },
  ]);
  expect(await health.importRange({ fromDate: '2026-10-01' })).toMatchObject({
    importedCount: 0,
    skippedCount: 1,
  });
});
