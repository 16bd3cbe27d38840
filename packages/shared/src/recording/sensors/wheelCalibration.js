import { median } from 'es-toolkit/math';
import { z } from 'zod';
import { createGpsFilter } from '../gps/createGpsFilter.js';

const MIN_CIRCUMFERENCE_MM = 800;
const MAX_CIRCUMFERENCE_MM = 3000;
const SECTION_LENGTH_M = 1000;
// The median of these ignores a bad section, and follows a change of wheel after 8 km.
const MAX_SAMPLE_COUNT = 15;
const MAX_ACCURACY_M = 20;
const MIN_FIX_INTERVAL_S = 0.5;
const MAX_INTERVAL_S = 4;
// Above this speed, a wheel that stands still is being carried or has lost its magnet.
const MAX_STANDSTILL_SPEED_MPS = 3;

/** An uncalibrated wheel has the size of a 700 × 25C tyre. `samplesMm` are its measured sections. */
export const DEFAULT_WHEEL = { circumferenceMm: 2105, isAutomatic: true, samplesMm: [] };

const RANGE_ERROR = 'invalid_circumference';
export const wheelSettingsSchema = z.object({
  isAutomatic: z.boolean(),
  circumferenceMm: z
    .int(RANGE_ERROR)
    .min(MIN_CIRCUMFERENCE_MM, RANGE_ERROR)
    .max(MAX_CIRCUMFERENCE_MM, RANGE_ERROR),
});

export function addWheelSample(wheel, sampleMm) {
  if (!wheel.isAutomatic) return wheel;
  const samplesMm = [...wheel.samplesMm, sampleMm].slice(-MAX_SAMPLE_COUNT);
  return { ...wheel, samplesMm, circumferenceMm: Math.round(median(samplesMm)) };
}

/** Calls `onSample(circumferenceMm)` for each kilometre that both GPS and the wheel measured in full. */
export function createWheelCalibrator(onSample) {
  const gpsFilter = createGpsFilter('ride', handlePoint);
  // A point can follow its fix by seconds, so the wheel's count at each fix waits here.
  const pendingCounts = [];
  let wheel = { count: 0, revolutionsPerS: 0, timeS: -Infinity };
  let lastFixTimeS = -Infinity;
  let lastPointTimeS = -Infinity;
  let stepSumM = 0;
  let sectionStart = null;

  function handlePoint({ t, stepM, lagM }) {
    const { count, isUsable, isStill } = pendingCounts.shift();
    const intervalS = t - lastPointTimeS;
    const isCarried = isStill && stepM / intervalS > MAX_STANDSTILL_SPEED_MPS;
    lastPointTimeS = t;
    stepSumM += stepM;
    if (!isUsable || isCarried || intervalS > MAX_INTERVAL_S) {
      sectionStart = null;
      return;
    }
    const mark = { count, distanceM: stepSumM + lagM };
    sectionStart ??= mark;
    const lengthM = mark.distanceM - sectionStart.distanceM;
    if (lengthM < SECTION_LENGTH_M) return;
    const sampleMm = Math.round((1000 * lengthM) / (count - sectionStart.count));
    sectionStart = mark;
    if (sampleMm >= MIN_CIRCUMFERENCE_MM && sampleMm <= MAX_CIRCUMFERENCE_MM) onSample(sampleMm);
  }

  return {
    addRevolutions({ revolutionCount, intervalS }, timeS) {
      const revolutionsPerS = revolutionCount / intervalS;
      wheel = { count: wheel.count + revolutionCount, revolutionsPerS, timeS };
    },

    addFix(fix, timeS) {
      const wheelAgeS = timeS - wheel.timeS;
      if (wheelAgeS > MAX_INTERVAL_S || timeS - lastFixTimeS < MIN_FIX_INTERVAL_S) return;
      lastFixTimeS = timeS;
      pendingCounts.push({
        count: wheel.count + wheel.revolutionsPerS * wheelAgeS,
        isUsable: fix.accuracyM <= MAX_ACCURACY_M,
        isStill: wheel.revolutionsPerS === 0,
      });
      const rejection = gpsFilter.addFix({ ...fix, t: timeS });
      if (rejection) pendingCounts.pop();
    },
  };
}
