import { encodeHeartRate, encodePower, toBytes } from './sensorPayloads.js';

/** A 700 × 32C tyre, which is 2.4% larger than the size that Lapwing assumes at first. */
export const SIMULATED_CIRCUMFERENCE_MM = 2155;

const FOOT_SPORTS = ['run', 'walk', 'hike'];
const STROKE_RATE = 24;

/** Returns `turn(revolutionsPerS)`, which gives the count and last event time one second later. */
function createRotor(initialCount) {
  let position = initialCount;
  let timeS = 0;
  let eventTimeS = 0;
  return function turn(revolutionsPerS) {
    const previousCount = Math.floor(position);
    position += revolutionsPerS;
    timeS += 1;
    if (position >= previousCount + 1) eventTimeS = timeS - (position % 1) / revolutionsPerS;
    return { count: Math.floor(position), ticks: toBytes(eventTimeS * 1024, 2) };
  };
}

/**
 * Returns `emitSecond({sport, speedMps, hr, powerW, cadence})`, which sends one second of each of
 * FAKE_SENSORS to `emitPayload(sensorKey, bytes)`. Only the sensors of `sport` cover distance, and
 * most totals start just below their rollover.
 */
export function createSensorSimulator(emitPayload) {
  const turnCrank = createRotor(2 ** 16 - 50);
  const turnWheel = createRotor(2 ** 32 - 100);
  const totalsM = { ride: 2 ** 24 - 200, foot: 0, row: 2 ** 24 - 200 };

  function emitRide({ speedMps, powerW, cadence }, totalM) {
    const wheel = turnWheel((speedMps * 1000) / SIMULATED_CIRCUMFERENCE_MM);
    emitPayload('wheel', [0b01, ...toBytes(wheel.count, 4), ...wheel.ticks]);
    // The trainer splits its record: cadence, distance and power, then speed.
    emitPayload('indoorBike', [
      0b1010101,
      0,
      ...toBytes(cadence * 2, 2),
      ...toBytes(Math.floor(totalM), 3),
      ...toBytes(powerW, 2),
    ]);
    emitPayload('indoorBike', [0, 0, ...toBytes(speedMps * 360, 2)]);
  }

  function emitFoot({ speedMps, cadence }, totalM) {
    emitPayload('footPod', [0, ...toBytes(speedMps * 256, 2), ...toBytes(cadence * 2, 1)]);
    // The treadmill counts in tens of metres.
    emitPayload('treadmill', [
      0b100,
      0,
      ...toBytes(speedMps * 360, 2),
      ...toBytes(totalM - (totalM % 10), 3),
    ]);
  }

  function emitRow({ speedMps, powerW }, totalM) {
    const strokeBytes = [speedMps > 0 ? STROKE_RATE * 2 : 0, 0, 0];
    const paceBytes = toBytes(speedMps > 0 ? 500 / speedMps : 0xffff, 2);
    emitPayload('rower', [
      0b101100,
      0,
      ...strokeBytes,
      ...toBytes(Math.floor(totalM), 3),
      ...paceBytes,
      ...toBytes(powerW, 2),
    ]);
  }

  return function emitSecond({ sport, speedMps, hr = 150, powerW = 214, cadence = 88 }) {
    const crank = turnCrank(cadence / 60);
    emitPayload('heartRate', encodeHeartRate(hr));
    emitPayload('power', encodePower(powerW));
    emitPayload('cadence', [0b10, ...toBytes(crank.count, 2), ...crank.ticks]);
    const activeGroup = FOOT_SPORTS.includes(sport) ? 'foot' : sport;
    for (const [group, emitGroup] of Object.entries({
      ride: emitRide,
      foot: emitFoot,
      row: emitRow,
    })) {
      const state =
        group === activeGroup
          ? { speedMps, powerW, cadence }
          : { speedMps: 0, powerW: 0, cadence: 0 };
      totalsM[group] += state.speedMps;
      emitGroup(state, totalsM[group]);
    }
  };
}
