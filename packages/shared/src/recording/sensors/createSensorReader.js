import { memoize } from 'es-toolkit/function';
import { pickBy } from 'es-toolkit/object';
import { roundOrNull } from '../../calc/rounding.js';
import { createPayloadDecoder } from './createPayloadDecoder.js';
import { createDistanceCounter, createRevolutionCounter } from './sensorCounters.js';

const VALUE_RANGES = { hr: [1, 254], powerW: [0, 4000], cadence: [0, 254] };
const CRANK = { countRange: 2 ** 16, ticksPerS: 1024, maxRevolutionsPerS: 254 / 60 };
const WHEEL = { countRange: 2 ** 32, maxRevolutionsPerS: 25 };
const MAX_CADENCE_INTERVAL_S = 10;
const MAX_MESSAGE_INTERVAL_S = 3;

const pickValues = fields =>
  pickBy(
    fields,
    (value, name) => value >= VALUE_RANGES[name]?.[0] && value <= VALUE_RANGES[name][1],
  );

function createBikeInterpreter(wheelTicksPerS) {
  const countCrank = createRevolutionCounter(CRANK);
  const countWheel = createRevolutionCounter({ ...WHEEL, ticksPerS: wheelTicksPerS });
  return ({ powerW, crankCount, crankTicks, wheelCount, wheelTicks }, timeS, circumferenceMm) => {
    const crank = crankCount >= 0 ? countCrank(crankCount, crankTicks, timeS) : null;
    const wheel = wheelCount >= 0 ? countWheel(wheelCount, wheelTicks, timeS) : null;
    const hasCadence = crank?.intervalS <= MAX_CADENCE_INTERVAL_S;
    const distanceM = (wheel?.revolutionCount * circumferenceMm) / 1000;
    return {
      powerW,
      cadence: hasCadence ? Math.round((60 * crank.revolutionCount) / crank.intervalS) : undefined,
      motion: wheel && { distanceM, speedMps: distanceM / wheel.intervalS },
      wheel,
    };
  };
}

// Some pods count steps, and others the strides of one foot, which Lapwing stores. The limit lies
// between the two rates for any gait at `speedMps`: 78 at a walk of 1.3 m/s, 118 at a run of 3 m/s.
const normalizePodCadence = (cadence, speedMps) =>
  cadence > Math.min(68 * Math.sqrt(speedMps), 130) ? cadence / 2 : cadence;

function createFootPodInterpreter() {
  const measureMotion = createDistanceCounter({ totalRangeM: 2 ** 32 / 10, maxSpeedMps: 13 });
  return (fields, timeS) => ({
    cadence: normalizePodCadence(fields.cadence, fields.speedMps),
    motion: measureMotion(fields, timeS),
  });
}

/** Joins the messages of a split record. A field that repeats shows that a last message was lost. */
function createMachineInterpreter(maxSpeedMps) {
  const measureMotion = createDistanceCounter({ totalRangeM: 2 ** 24, maxSpeedMps });
  let pending = null;
  return ({ hasMoreData, ...fields }, timeS) => {
    const pendingFields = timeS - pending?.timeS <= MAX_MESSAGE_INTERVAL_S ? pending.record : {};
    const isComplete = !hasMoreData || Object.keys(fields).some(name => name in pendingFields);
    const record = { ...pendingFields, ...fields };
    pending = isComplete ? null : { record, timeS };
    return isComplete ? { ...record, motion: measureMotion(record, timeS) } : {};
  };
}

const INTERPRETER_FACTORIES = {
  heartRate: () => fields => fields,
  power: () => createBikeInterpreter(2048),
  cadence: () => createBikeInterpreter(1024),
  footPod: createFootPodInterpreter,
  indoorBike: () => createMachineInterpreter(40),
  treadmill: () => createMachineInterpreter(13),
  rower: () => createMachineInterpreter(10),
};

/**
 * Returns `readPayload(kind, bytes, timeS, circumferenceMm)` for one sensor. It outlives a connection,
 * so that the sensor's totals make up for a dropout. The result is null for a malformed or incomplete
 * payload, and otherwise `{values, step, wheel}`: `values` has any of `hr`, `powerW` and `cadence`,
 * `step` is `{distanceM, durationS, speedMps}`, and `wheel` is `{revolutionCount, intervalS}`.
 */
export function createSensorReader() {
  const decodePayload = createPayloadDecoder();
  const getInterpreter = memoize(kind => INTERPRETER_FACTORIES[kind]());
  const stepTimesByKind = new Map();

  function toStep(kind, { distanceM, speedMps }, timeS) {
    const durationS = timeS - (stepTimesByKind.get(kind) ?? timeS - (distanceM / speedMps || 0));
    stepTimesByKind.set(kind, timeS);
    return {
      distanceM: roundOrNull(distanceM, 3),
      durationS: roundOrNull(durationS, 3),
      speedMps: roundOrNull(speedMps, 2),
    };
  }

  return function readPayload(kind, bytes, timeS, circumferenceMm) {
    const fields = decodePayload(kind, bytes);
    if (!fields) return null;
    const { motion, wheel, ...otherFields } = getInterpreter(kind)(fields, timeS, circumferenceMm);
    const values = pickValues(otherFields);
    if (!motion) return Object.keys(values).length > 0 ? { values } : null;
    return { values, step: toStep(kind, motion, timeS), ...(wheel && { wheel }) };
  };
}
