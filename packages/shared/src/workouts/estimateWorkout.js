import { sumBy } from 'es-toolkit/math';
import { expandSteps } from './workoutSteps.js';

// For a step without a pace range.
const TYPICAL_SPEEDS_MPS = { run: 3, ride: 7, swim: 0.8, walk: 1.4, hike: 1.1, row: 3.5, other: 3 };
const SPEED_FACTORS_BY_KIND = { warmUp: 1, work: 1.2, recovery: 0.75, coolDown: 1 };

/** The `durationS` and `distanceM` of a step; both 0 if it ends on Lap. */
export function estimateStep({ kind, length, target }, sport) {
  if (!length) return { durationS: 0, distanceM: 0 };
  const hasPaceRange = target?.metric === 'pace' && target.min && target.max;
  const typicalSpeedMps = (TYPICAL_SPEEDS_MPS[sport] ?? 0) * SPEED_FACTORS_BY_KIND[kind];
  const speedMps = hasPaceRange ? (target.min + target.max) / 2 : typicalSpeedMps;
  return length.type === 'time'
    ? { durationS: length.value, distanceM: length.value * speedMps }
    : { durationS: length.value / (speedMps || TYPICAL_SPEEDS_MPS.other), distanceM: length.value };
}

const sumEstimates = estimates => ({
  durationS: sumBy(estimates, ({ durationS }) => durationS),
  distanceM: sumBy(estimates, ({ distanceM }) => distanceM),
});

/** The estimated totals, and `workLength`: a distance if every work step is one, else a time. */
export function estimateWorkout({ steps, sport }) {
  const allSteps = expandSteps(steps);
  const workSteps = allSteps.filter(({ kind }) => kind === 'work');
  const work = sumEstimates(workSteps.map(step => estimateStep(step, sport)));
  const isByDistance = workSteps.every(({ length }) => length?.type === 'distance');
  return {
    ...sumEstimates(allSteps.map(step => estimateStep(step, sport))),
    workLength: isByDistance
      ? { type: 'distance', value: work.distanceM }
      : { type: 'time', value: work.durationS },
  };
}
