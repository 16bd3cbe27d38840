import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { buildWorkoutDrafts } from '@lapwing/shared/health/workoutDrafts.js';
import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import { healthStoreContract } from '@lapwing/test/contracts/healthStoreContract.js';
import {
  createHealthKitDouble,
  toHealthKitWorkout,
} from '@lapwing/test/doubles/createHealthKitDouble.js';
import { createFakeHealthDevice } from '@lapwing/test/fakes/createFakeHealthDevice.js';
import {
  buildAmounts,
  buildInterval,
  buildSamples,
  buildWorkout,
} from '@lapwing/test/support/health/buildWorkout.js';
import { describe, expect, it, vi } from 'vitest';
import { createHealthKitStore } from './createHealthKitStore.js';
import { toWorkout } from './healthKitWorkout.js';

function createSubject() {
  const device = createFakeHealthDevice();
  const library = createHealthKitDouble(device);
  return { device, library, healthStore: createHealthKitStore(library, {}) };
}

async function createConnectedSubject(workouts) {
  const subject = createSubject();
  subject.device.saveWorkouts(workouts);
  await subject.healthStore.requestAccess();
  return subject;
}

describeContract('HealthKit healthStore', healthStoreContract, createSubject);

describe('HealthKit queries', () => {
  const workout = buildWorkout({ heartRate: null });

  it('releases every workout proxy, also after a failure', async () => {
    const { healthStore, device, library } = await createConnectedSubject([workout]);
    await healthStore.listWorkouts(workout);
    await healthStore.createCursor(0);
    await healthStore.readWorkout(workout);
    device.updateSettings({ failingIds: [workout.id] });
    await expect(healthStore.readWorkout(workout)).rejects.toThrow();
    expect(library.getLiveProxyCount()).toBe(0);
  });

  it('reports a locked phone', async () => {
    const { healthStore, device } = await createConnectedSubject([workout]);
    device.updateSettings({ isLocked: true });
    await expect(healthStore.readWorkout(workout)).rejects.toMatchObject({ code: 'health_locked' });
  });

  it('finds heart rate that is not linked to the workout', async () => {
    const { healthStore, device } = await createConnectedSubject([workout]);
    device.addHeartRate(buildSamples(workout, 7, () => 141));
    expect((await healthStore.readWorkout(workout)).samples.hr).toHaveLength(86);
  });

  it('splits a multisport workout into its legs', async () => {
    const legs = [
      buildInterval(workout, 0, 200, { sport: 'ride' }),
      buildInterval(workout, 300, 600, { sport: 'run' }),
    ];
    const distanceM = [...buildAmounts(legs[0], 10, 90), ...buildAmounts(legs[1], 10, 30)];
    const { healthStore } = await createConnectedSubject([
      { ...workout, legs, samples: { distanceM } },
    ]);
    expect(buildWorkoutDrafts(await healthStore.readWorkout(workout))).toMatchObject([
      { sport: 'ride', title: null, deviceTotals: { elapsedS: 200, distanceM: 1800 } },
      {
        sport: 'run',
        startTimeMs: legs[1].startMs,
        deviceTotals: { elapsedS: 300, distanceM: 900 },
      },
    ]);
  });

  it('observes workouts and routes in the background until that is turned off', async () => {
    const { healthStore, device, library } = await createConnectedSubject([]);
    const listener = vi.fn();
    await healthStore.setBackgroundDelivery(true);
    const unsubscribe = healthStore.subscribe(listener);
    expect(library.getBackgroundIdentifiers()).toEqual([
      'HKWorkoutTypeIdentifier',
      'HKWorkoutRouteTypeIdentifier',
    ]);
    device.saveWorkouts([workout]);
    unsubscribe();
    device.saveWorkouts([workout]);
    expect(listener).toHaveBeenCalledTimes(2);
    await healthStore.setBackgroundDelivery(false);
    expect(library.getBackgroundIdentifiers()).toEqual([]);
  });
});

describe('toWorkout', () => {
  const workout = buildWorkout();
  const convertWorkout = fields =>
    toWorkout({ ...toHealthKitWorkout(workout), ...fields }, { 47: 'tableTennis' });
  const buildEvent = (type, startS, endS = startS) => ({
    type,
    startDate: new Date(workout.startMs + startS * 1000),
    endDate: new Date(workout.startMs + endS * 1000),
  });
  const buildIntervals = (...ranges) => ranges.map(range => buildInterval(workout, ...range));

  it('maps every activity type to a sport, and names those that Lapwing has no sport for', () => {
    for (const workoutActivityType of [...Array(85).keys(), 2998, 2999, 3000]) {
      expect(SPORTS).toContain(convertWorkout({ workoutActivityType }).sport);
    }
    expect(convertWorkout({ workoutActivityType: 60 })).toMatchObject({
      sport: 'other',
      subSport: 'crossCountrySki',
    });
    expect(convertWorkout({ workoutActivityType: 47 })).toMatchObject({
      subSport: 'custom',
      customSportName: 'Table tennis',
    });
  });

  it('pairs manual and automatic pauses, and ends an open one with the workout', () => {
    const events = [
      buildEvent(5, 50),
      buildEvent(1, 60),
      buildEvent(6, 70),
      buildEvent(2, 90),
      buildEvent(1, 580),
    ];
    expect(convertWorkout({ events }).pauses).toEqual(
      buildIntervals([60, 90], [580, 600], [50, 70]),
    );
  });

  it('takes laps from markers, not from the overlapping kilometre and mile segments', () => {
    const events = [buildEvent(7, 0, 300), buildEvent(7, 0, 480), buildEvent(4, 200)];
    expect(convertWorkout({ events }).laps).toEqual(buildIntervals([0, 200], [200, 600]));
  });

  it('reads pool lengths, the temperature and a fixed-offset time zone', () => {
    const metadata = {
      HKSwimmingLocationType: 1,
      HKLapLength: { quantity: 25, unit: 'm' },
      HKWeatherTemperature: { quantity: 21.5, unit: 'degC' },
      HKTimeZone: 'GMT-0330',
    };
    expect(
      convertWorkout({ workoutActivityType: 46, metadata, events: [buildEvent(3, 0, 30)] }),
    ).toMatchObject({
      subSport: 'pool',
      laps: buildIntervals([0, 30, { distanceM: 25 }]),
      weatherTempC: 21.5,
      utcOffsetS: -12_600,
    });
  });

  it('accepts a workout without events, activities, device or metadata', () => {
    expect(
      convertWorkout({ events: undefined, activities: undefined, device: undefined, metadata: {} }),
    ).toMatchObject({
      pauses: [],
      laps: [],
      utcOffsetS: null,
      deviceName: 'Workout',
    });
  });
});
