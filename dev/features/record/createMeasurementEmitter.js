import { createReceiverModel } from '@lapwing/test/support/gps/createReceiverModel.js';
import { createGaussMarkov } from '@lapwing/test/support/gps/simulateMotion.js';
import { createRandom } from '@lapwing/test/support/gps/simulateOuting.js';
import {
  encodeCadence,
  encodeHeartRate,
  encodePower,
} from '@lapwing/test/support/recorder/sensorPayloads.js';

const RESTING_HR = 68;
const WORKING_HR = 160;
const HR_RESPONSE_S = 25;
const POWER_W = 210;
const CADENCE = 88;
const EXACT_ACCURACY_M = 3;

/** Sends what a phone and its sensors would measure of an athlete's true state to the fakes. */
export function createMeasurementEmitter({ clock, locationProvider, sensorProvider }) {
  const random = createRandom(1);
  const drawEffort = createGaussMarkov(random, 0.06, 60);
  const measureBySignal = {
    exact: ({ lat, lon, altitudeM, speedMps }) => ({
      lat,
      lon,
      altitudeM,
      speedMps,
      accuracyM: EXACT_ACCURACY_M,
    }),
    openSky: createReceiverModel({ random, sigmaM: 3 }),
    city: createReceiverModel({ random, sigmaM: 6, missingSpeed: null }),
    poor: createReceiverModel({ random, sigmaM: 25 }),
    lost: () => null,
  };
  let hr = RESTING_HR;
  let pedallingTimeS = 0;

  function emitSensorPayloads(isWorking) {
    const effort = 1 + drawEffort();
    hr += ((isWorking ? WORKING_HR : RESTING_HR) * effort - hr) / HR_RESPONSE_S;
    if (isWorking) pedallingTimeS += 1;
    sensorProvider.emitPayload('heartRate', encodeHeartRate(hr));
    sensorProvider.emitPayload('power', encodePower(isWorking ? POWER_W * effort ** 2 : 0));
    sensorProvider.emitPayload('cadence', encodeCadence(CADENCE, pedallingTimeS));
  }

  return function emitMeasurements(state, signal) {
    emitSensorPayloads(state.speedMps > 0);
    const fix = measureBySignal[signal](state);
    if (fix) locationProvider.emitFix({ ...fix, timeMs: clock.getTimeMs() });
  };
}
