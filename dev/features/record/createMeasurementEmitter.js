import { createReceiverModel } from '@lapwing/test/support/gps/createReceiverModel.js';
import { createGaussMarkov } from '@lapwing/test/support/gps/simulateMotion.js';
import { createRandom } from '@lapwing/test/support/gps/simulateOuting.js';
import { createSensorSimulator } from '@lapwing/test/support/recorder/createSensorSimulator.js';

const RESTING_HR = 68;
const WORKING_HR = 160;
const HR_RESPONSE_S = 25;
const POWER_W = 210;
const CADENCE = 88;
const DAMAGED_PACKET_FRACTION = 0.2;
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
  let truncatedFraction = 0;

  const emitSensorSecond = createSensorSimulator((sensorKey, bytes) => {
    const isTruncated = Math.random() < truncatedFraction;
    sensorProvider.emitPayload(sensorKey, isTruncated ? bytes.slice(0, -1) : bytes);
  });

  function emitSensorPayloads(state, sport) {
    const { speedMps, hr: workingHr = WORKING_HR, powerW, cadence = CADENCE } = state;
    const effort = 1 + drawEffort();
    const isWorking = speedMps > 0;
    hr += ((isWorking ? workingHr : RESTING_HR) * (state.hr ? 1 : effort) - hr) / HR_RESPONSE_S;
    const output = isWorking
      ? { powerW: powerW ?? POWER_W * effort ** 2, cadence }
      : { powerW: 0, cadence: 0 };
    emitSensorSecond({ sport, speedMps, hr, ...output });
  }

  return function emitMeasurements(state, { sport, signal, hasDamagedPackets }) {
    truncatedFraction = hasDamagedPackets ? DAMAGED_PACKET_FRACTION : 0;
    emitSensorPayloads(state, sport);
    const fix = measureBySignal[signal](state);
    if (fix) locationProvider.emitFix({ ...fix, timeMs: clock.getTimeMs() });
  };
}
