import { ROUTE_NAMES } from '@lapwing/test/support/gps/routes.js';
import { createReceiverModel } from '@lapwing/test/support/gps/createReceiverModel.js';
import { simulateMotion } from '@lapwing/test/support/gps/simulateMotion.js';
import { createRandom } from '@lapwing/test/support/gps/simulateOuting.js';
import {
  createSensorSimulator,
  SIMULATED_CIRCUMFERENCE_MM,
} from '@lapwing/test/support/recorder/createSensorSimulator.js';
import { expect, it } from 'vitest';
import { createSensorReader } from './createSensorReader.js';
import { addWheelSample, createWheelCalibrator, DEFAULT_WHEEL } from './wheelCalibration.js';

const DURATION_S = 1800;

/** The wheel after half an hour's ride. `getWheelFactor(timeS)` scales what the sensor counts. */
function rideWheel({
  routeName = 'openRoad',
  wheel = DEFAULT_WHEEL,
  getWheelFactor = () => 1,
  seed = 3,
  ...noise
}) {
  const random = createRandom(seed);
  const motion = simulateMotion({
    routeName,
    sport: 'ride',
    random,
    hasStops: true,
    hillHeightM: 0,
  });
  const measureFix = createReceiverModel({ random, sigmaM: 3, ...noise });
  const calibrator = createWheelCalibrator(sampleMm => (wheel = addWheelSample(wheel, sampleMm)));
  const readPayload = createSensorReader();
  let timeS = 0;
  const emitSecond = createSensorSimulator((sensorKey, bytes) => {
    const reading =
      sensorKey === 'wheel' && readPayload('cadence', bytes, timeS, wheel.circumferenceMm);
    if (reading) calibrator.addRevolutions(reading.wheel, timeS);
  });
  for (; timeS < DURATION_S; timeS++) {
    const state = motion.next().value;
    emitSecond({ sport: 'ride', speedMps: state.speedMps * getWheelFactor(timeS) });
    const fix = measureFix(state);
    if (fix) calibrator.addFix(fix, timeS + 0.4);
  }
  return wheel;
}

const getError = ({ circumferenceMm }) =>
  Math.abs(circumferenceMm / SIMULATED_CIRCUMFERENCE_MM - 1);

it.each(ROUTE_NAMES)('calibrates a wheel within 0.5%% on %s', routeName => {
  expect(getError(rideWheel({ routeName }))).toBeLessThan(0.005);
});

it('ignores sections in which the sensor missed revolutions', () => {
  const getWheelFactor = timeS => ({ 5: 0, 12: 0.5, 20: 0.8 })[Math.floor(timeS / 60)] ?? 1;
  expect(getError(rideWheel({ getWheelFactor }))).toBeLessThan(0.005);
});

it.each([
  ['poor GPS', { sigmaM: 25 }],
  ['a bike that is carried', { getWheelFactor: () => 0 }],
  ['a size that the user fixed', { wheel: { ...DEFAULT_WHEEL, isAutomatic: false } }],
])('keeps the circumference with %s', (_, options) => {
  expect(rideWheel(options).circumferenceMm).toBe(2105);
});
