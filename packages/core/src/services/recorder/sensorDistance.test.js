import { expectWithin } from '@lapwing/test/support/assertions.js';
import { createRecorderHarness } from '@lapwing/test/support/recorder/createRecorderHarness.js';
import {
  createSensorSimulator,
  SIMULATED_CIRCUMFERENCE_MM,
} from '@lapwing/test/support/recorder/createSensorSimulator.js';
import { describe, expect, it } from 'vitest';

/** In `moveWithSensors`, the sensors measure `speedMps` and the position advances by `northMps`. */
async function startWithSensors(sensorIds, setup, harnessOptions) {
  const harness = await createRecorderHarness(harnessOptions);
  const emitSecond = createSensorSimulator(harness.sensorProvider.emitPayload);
  await harness.pairSensors(...sensorIds);
  await harness.startRecording(setup);
  await harness.waitForPendingWork();

  async function moveWithSensors(
    durationS,
    speedMps,
    { northMps = speedMps, hasSignal = true } = {},
  ) {
    await harness.waitForPendingWork();
    await harness.moveAthlete(durationS, northMps, () => {
      emitSecond({ sport: setup.sport, speedMps });
      return hasSignal ? {} : null;
    });
  }
  await moveWithSensors(2, 0);
  const getDistanceM = async () => (await harness.getRecording()).totals.distanceM;
  return Object.assign(harness, { moveWithSensors, getDistanceM });
}

const ALL_SENSOR_IDS = ['crank', 'wheel', 'footPod', 'indoorBike', 'treadmill', 'rower'];
const INDOOR_RIDE = { sport: 'ride', isIndoor: true };

describe('indoors', () => {
  it.each([
    ['ride', ['indoorBike'], 8, 4800, { avgPowerW: 214, avgCadence: 88 }],
    // The uncalibrated wheel is taken for 2,105 mm.
    ['ride', ['wheel'], 8, (4800 * 2105) / SIMULATED_CIRCUMFERENCE_MM, {}],
    ['run', ['footPod'], 3, 1800, { avgCadence: 88 }],
    ['walk', ['treadmill'], 1.5, 900, {}],
    ['row', ['rower'], 4, 2400, { avgPowerW: 214, avgCadence: 24 }],
    ['ride', ALL_SENSOR_IDS, 8, 4800, { avgPowerW: 214 }],
    ['run', ALL_SENSOR_IDS, 3, 1800, { avgPowerW: null }],
  ])(
    'a %s with %j at %f m/s has its distance',
    async (sport, sensorIds, speedMps, expectedM, totals) => {
      const harness = await startWithSensors(sensorIds, { sport, isIndoor: true });
      await harness.moveWithSensors(600, speedMps);
      const recording = await harness.getRecording();
      expect(recording).toMatchObject({ hasDistance: true, position: null, routePointCount: 0 });
      expectWithin(recording.speedMps, expectedM / 600, 0.02);
      const activity = await harness.finishRecording();
      expectWithin(activity.distanceM, expectedM, speedMps);
      expectWithin(activity.movingTimeS, 600, 1);
      expect(activity).toMatchObject({ isIndoor: true, ...totals });
    },
  );

  it("takes no distance from another sport's sensor", async () => {
    const harness = await startWithSensors(['wheel'], { sport: 'run', isIndoor: true });
    await harness.moveWithSensors(60, 3);
    expect((await harness.getRecording()).hasDistance).toBe(false);
  });

  it.each(['indoorBike', 'wheel'])(
    '%s makes up for a dropout, except in a pause',
    async sensorId => {
      const harness = await startWithSensors([sensorId, 'strap'], INDOOR_RIDE);
      const { recorder, sensors } = harness.services;
      await harness.moveWithSensors(3, 0);
      if (sensorId === 'wheel') {
        await sensors.setWheel({ sensorId, circumferenceMm: 2155, isAutomatic: false });
      }
      await harness.moveWithSensors(100, 8);
      harness.sensorProvider.setInRange(false);
      await harness.moveWithSensors(100, 8);
      harness.sensorProvider.setInRange(true);
      await harness.moveWithSensors(10, 8);
      expectWithin(await harness.getDistanceM(), 1680, 3);

      await recorder.pauseRecording();
      harness.sensorProvider.setInRange(false);
      await harness.moveWithSensors(100, 8);
      await recorder.resumeRecording();
      await harness.moveWithSensors(20, 8);
      harness.sensorProvider.setInRange(true);
      await harness.moveWithSensors(20, 8);
      const { distanceM, movingTimeS } = await harness.finishRecording();
      expectWithin(distanceM, 1680 + 19 * 8, 5);
      expectWithin(movingTimeS, 210 + 19, 5);
    },
  );

  it('keeps its distance through a kill, whatever the wheel size is by then', async () => {
    const harness = await startWithSensors(['wheel'], INDOOR_RIDE);
    await harness.moveWithSensors(100, 8);
    const distanceM = await harness.getDistanceM();
    const wheel = { sensorId: 'wheel', circumferenceMm: 1330, isAutomatic: false };
    await harness.services.sensors.setWheel(wheel);
    await harness.killApp();
    expect(await harness.getDistanceM()).toBe(distanceM);
    await harness.services.recorder.resumeRecording();
    await harness.moveWithSensors(102, 8);
    expectWithin(await harness.getDistanceM(), distanceM + (800 * 1330) / 2155, 2);
  });
});

describe('outdoors', () => {
  it('GPS measures and calibrates the wheel, which then measures a curved tunnel', async () => {
    const harness = await startWithSensors(['wheel', 'treadmill'], { sport: 'ride' });
    await harness.moveWithSensors(400, 8);
    const beforeM = await harness.getDistanceM();
    expectWithin(beforeM, 3200, 5);
    await harness.moveWithSensors(100, 8, { northMps: 4, hasSignal: false });
    expectWithin(await harness.getDistanceM(), beforeM + 800, 4);
    expectWithin((await harness.getRecording()).speedMps, 8, 0.05);
    await harness.moveWithSensors(100, 8);
    const activity = await harness.finishRecording();
    expectWithin(activity.distanceM, beforeM + 1600, 4);
    expectWithin(activity.movingTimeS, 600, 1);
    expect(activity.recordingReport.gaps).toEqual({ count: 1, durationS: 101 });

    await harness.killApp();
    const [{ wheel }] = (await harness.services.sensors.getStatus()).pairedSensors;
    expectWithin(wheel.circumferenceMm, SIMULATED_CIRCUMFERENCE_MM, 5);
  });

  it.each([
    ['fails halfway', 3, false],
    ['does not move', 0, true],
  ])('a gap counts as a straight line if the foot pod %s', async (_, podSpeedMps, isInRange) => {
    const harness = await startWithSensors(['footPod'], { sport: 'run' });
    await harness.moveWithSensors(100, 3);
    await harness.moveWithSensors(50, podSpeedMps, { northMps: 3, hasSignal: false });
    harness.sensorProvider.setInRange(isInRange);
    await harness.moveWithSensors(50, podSpeedMps, { northMps: 3, hasSignal: false });
    await harness.moveWithSensors(100, podSpeedMps, { northMps: 3 });
    const { distanceM, movingTimeS } = await harness.finishRecording();
    expectWithin(distanceM, 900, 3);
    expectWithin(movingTimeS, 300, 2);
  });

  it('the wheel ends an auto-pause while there is no signal', async () => {
    const setup = { sport: 'ride', options: { hasAutoPause: true } };
    const harness = await startWithSensors(['wheel'], setup);
    await harness.moveWithSensors(60, 8);
    await harness.moveWithSensors(30, 0);
    await harness.moveWithSensors(60, 0, { hasSignal: false });
    expect((await harness.getRecording()).status).toBe('autoPaused');
    await harness.moveWithSensors(3, 8, { hasSignal: false });
    expect((await harness.getRecording()).status).toBe('recording');
  });
});

it.each([799, 3001, 2105.5, null])('refuses a circumference of %s', async circumferenceMm => {
  const { services } = await createRecorderHarness();
  const input = { sensorId: 'wheel', circumferenceMm, isAutomatic: true };
  await expect(services.sensors.setWheel(input)).rejects.toThrow('invalid_circumference');
});

it('links the bike whose rule names a sensor that the ride used', async () => {
  const harness = await startWithSensors(['crank', 'footPod'], INDOOR_RIDE, { isSubscriber: true });
  const rules = [{ sensor: { id: 'crank', name: 'Crank' } }];
  const bike = await harness.services.equipment.createEquipment({
    name: 'Race',
    type: 'bike',
    rules,
  });
  await harness.moveWithSensors(10, 8);
  expect(await harness.finishRecording()).toMatchObject({
    sensors: [{ id: 'crank' }],
    equipmentIds: [bike.id],
  });
});
