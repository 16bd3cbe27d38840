import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import { healthStoreContract } from '@lapwing/test/contracts/healthStoreContract.js';
import {
  createHealthConnectDouble,
  toExerciseSession,
} from '@lapwing/test/doubles/createHealthConnectDouble.js';
import { createFakeAppStateMonitor } from '@lapwing/test/fakes/createFakeAppStateMonitor.js';
import { createFakeHealthDevice } from '@lapwing/test/fakes/createFakeHealthDevice.js';
import { buildWorkout } from '@lapwing/test/support/health/buildWorkout.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createHealthConnectStore } from './createHealthConnectStore.js';
import { toWorkout } from './healthConnectRecords.js';

function createSubject(settings) {
  const device = createFakeHealthDevice(settings);
  const appStateMonitor = createFakeAppStateMonitor();
  const library = createHealthConnectDouble(device, appStateMonitor);
  const linking = { openURL: vi.fn() };
  const healthStore = createHealthConnectStore(library, linking, appStateMonitor);
  return { device, appStateMonitor, library, linking, healthStore };
}

describeContract('Health Connect healthStore', healthStoreContract, createSubject);

describe('Health Connect', () => {
  const workout = buildWorkout({ needsRouteConsent: true });

  async function createConnectedSubject(settings) {
    const subject = createSubject(settings);
    subject.device.saveWorkouts([workout]);
    return { ...subject, access: await subject.healthStore.requestAccess() };
  }

  it('withholds a route until the user consents', async () => {
    const { healthStore, device } = await createConnectedSubject({ isRouteAllowed: false });
    expect(await healthStore.requestRoute(workout.id)).toBeNull();
    expect(await healthStore.readWorkout(workout)).toMatchObject({
      route: [],
      needsRouteConsent: true,
    });
    device.updateSettings({ isRouteAllowed: true });
    expect(await healthStore.requestRoute(workout.id)).toEqual(workout.route);
  });

  it('names the withheld types, and expires the cursor when one is granted', async () => {
    const { healthStore, device, access } = await createConnectedSubject({
      deniedTypes: ['cadence', 'sleepH'],
    });
    expect(access).toMatchObject({ status: 'granted', missingTypes: ['cadence', 'sleepH'] });
    const cursor = await healthStore.createCursor(0);
    device.updateSettings({ deniedTypes: [] });
    expect(await healthStore.readChanges(cursor)).toEqual({ isExpired: true });
  });

  it('does not take an empty reply in the background for an empty store', async () => {
    const { healthStore, appStateMonitor } = await createConnectedSubject();
    appStateMonitor.setForeground(false);
    await expect(healthStore.readWorkout(workout)).rejects.toMatchObject({
      code: 'health_background',
    });
  });

  it('recognizes the read quota', async () => {
    const { healthStore, library } = await createConnectedSubject();
    library.readRecords = () => Promise.reject(new Error('API call quota exceeded'));
    await expect(healthStore.readWorkout(workout)).rejects.toMatchObject({
      code: 'health_rate_limited',
    });
  });

  it('opens the store listing when it is not installed', async () => {
    const { healthStore, linking } = createSubject({ isInstalled: false });
    await healthStore.openSettings();
    expect(linking.openURL).toHaveBeenCalledWith(
      'market://details?id=com.google.android.apps.healthdata',
    );
  });

  it('polls only in the foreground', () => {
    vi.useFakeTimers();
    const { healthStore, appStateMonitor } = createSubject();
    const listener = vi.fn();
    onTestFinished(healthStore.subscribe(listener));
    vi.advanceTimersByTime(120_000);
    appStateMonitor.setForeground(false);
    vi.advanceTimersByTime(600_000);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('maps every exercise type to a sport, and names those that Lapwing has no sport for', () => {
    const convertWorkout = exerciseType =>
      toWorkout({ ...toExerciseSession(workout), exerciseType }, { ICE_HOCKEY: 38, SQUAT: 67 });
    for (const exerciseType of Array(90).keys())
      expect(SPORTS).toContain(convertWorkout(exerciseType).sport);
    expect([38, 61, 83, 67, 74].map(convertWorkout)).toMatchObject([
      { sport: 'other', subSport: 'custom', customSportName: 'Ice hockey' },
      { sport: 'other', subSport: 'downhillSki' },
      { sport: 'other', subSport: 'yoga' },
      { sport: 'strength', title: null },
      { sport: 'swim', subSport: 'pool' },
    ]);
  });
});
