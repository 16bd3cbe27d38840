import { FAKE_SENSORS } from '@lapwing/test/fakes/createFakeSensorProvider.js';
import { createRecorderHarness } from '@lapwing/test/support/recorder/createRecorderHarness.js';
import {
  encodeCadence,
  encodeHeartRate,
  encodePower,
} from '@lapwing/test/support/recorder/sensorPayloads.js';
import { describe, expect, it } from 'vitest';

async function startWithSensors(setup) {
  const harness = await createRecorderHarness();
  await harness.pairSensors('strap', 'pedals', 'crank');
  await harness.startRecording({ sport: 'ride', ...setup });
  await harness.waitForPendingWork();
  let timeS = 0;
  function emitPayloads() {
    timeS += 1;
    harness.sensorProvider.emitPayload('heartRate', encodeHeartRate(150));
    harness.sensorProvider.emitPayload('power', encodePower(180));
    harness.sensorProvider.emitPayload('power', encodePower(220));
    harness.sensorProvider.emitPayload('cadence', encodeCadence(90, timeS));
  }
  return { ...harness, rideFor: durationS => harness.moveAthlete(durationS, 8, emitPayloads) };
}

describe('sensors', () => {
  it('are remembered, and connected only while they are needed', async () => {
    const harness = await createRecorderHarness();
    await harness.pairSensors('strap');
    expect(harness.sensorProvider.getLinkCount()).toBe(0);
    await harness.killApp();
    const { recorder, sensors } = harness.services;
    await recorder.setPreview({ usesLocation: false });
    await expect.poll(sensors.getStatus).toMatchObject({
      pairedSensors: [{ name: 'Chest strap', isConnected: true, batteryPercent: 80 }],
    });
    await sensors.forgetSensor('strap');
    expect(harness.sensorProvider.getLinkCount()).toBe(0);
  });

  it('cannot be paired without access to Bluetooth', async () => {
    const { services, sensorProvider, pairSensors } = await createRecorderHarness();
    sensorProvider.setAccess('denied');
    await expect(pairSensors('strap')).rejects.toMatchObject({ code: 'sensor_not_found' });
    expect(await services.sensors.getStatus()).toMatchObject({
      access: 'denied',
      nearbySensors: [],
    });
  });

  it('are found as soon as Bluetooth goes on', async () => {
    const { services, sensorProvider } = await createRecorderHarness();
    sensorProvider.setAccess('off');
    await services.sensors.startScan();
    expect(await services.sensors.getStatus()).toMatchObject({ access: 'off', nearbySensors: [] });
    sensorProvider.setAccess('granted');
    await expect.poll(services.sensors.getStatus).toMatchObject({
      access: 'granted',
      nearbySensors: Object.values(FAKE_SENSORS),
    });
  });

  it.each([false, true])('leave a gap in a dropout and reconnect (isIndoor %s)', async isIndoor => {
    const harness = await startWithSensors({ isIndoor });
    await harness.rideFor(60);
    harness.sensorProvider.setInRange(false);
    await harness.rideFor(60);
    expect((await harness.services.recorder.getState()).sensorValues.hr).toBeNull();
    harness.sensorProvider.setInRange(true);
    await harness.rideFor(60);
    const { series, ...activity } = await harness.finishRecording();
    const hrTimesS = series.t.filter((_, index) => series.hr[index] !== null);
    expect(hrTimesS.filter(timeS => timeS > 61 && timeS <= 120)).toEqual([]);
    expect(hrTimesS.filter(timeS => timeS > 120)).toHaveLength(60);
    expect(series.hr).toContain(null);
    expect(activity).toMatchObject({ avgHr: 150, avgPowerW: 200, avgCadence: 90 });
  });

  it('keep recording through a tunnel', async () => {
    const harness = await startWithSensors();
    await harness.rideFor(30);
    harness.locationProvider.setAccess('servicesOff');
    await harness.rideFor(60);
    harness.locationProvider.setAccess('granted');
    await harness.rideFor(30);
    const { series, movingTimeS } = await harness.finishRecording();
    expect(series.hr).toEqual(Array(120).fill(150));
    expect(movingTimeS).toBe(119);
  });
});
