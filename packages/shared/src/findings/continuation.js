// One workout in several files. A `workout` is the result of describeActivity with its `measurement`.
import { sumBy } from 'es-toolkit/math';
import { computeSeparationM } from '../calc/geo.js';
import { BEST_DISTANCES_M } from '../constants/training.js';
import { getEndTimeMs } from '../sources/intervals.js';

export const MAX_CONTINUATION_GAP_MS = 900_000;

// Without positions, only the time says that two files belong together.
const MAX_UNLOCATED_GAP_MS = 300_000;
const MAX_RESTART_OFFSET_M = 300;
const MAX_GAP_SPEED_RATIO = 1.5;

/** Whether `later`, of the same sport, starts when and where the athlete of `earlier` could be. */
export function isContinuation(earlier, later) {
  if (earlier.pointCount === 0 || later.pointCount === 0) return false;
  const gapMs = later.startTimeMs - getEndTimeMs(earlier);
  const [lastFix, firstFix] = [
    earlier.measurement.route?.lastFix,
    later.measurement.route?.firstFix,
  ];
  if (!lastFix || !firstFix) return gapMs <= MAX_UNLOCATED_GAP_MS;
  const unrecordedS = (later.startTimeMs - earlier.startTimeMs) / 1000 + firstFix.t - lastFix.t;
  const speedMps = MAX_GAP_SPEED_RATIO * Math.max(earlier.avgSpeedMps, later.avgSpeedMps);
  const maxOffsetM = MAX_RESTART_OFFSET_M + speedMps * Math.max(0, unrecordedS);
  return gapMs <= MAX_CONTINUATION_GAP_MS && computeSeparationM(lastFix, firstFix) <= maxOffsetM;
}

/** Whether `workouts` joined would, at their overall pace, set a best that `topBests` lack or beat one. */
export function improvesBest(workouts, topBests) {
  const [{ sport, startTimeMs }] = workouts;
  const distanceM = sumBy(workouts, workout => workout.distanceM);
  const elapsedS = (getEndTimeMs(workouts.at(-1)) - startTimeMs) / 1000;
  return Object.entries(BEST_DISTANCES_M).some(([key, bestM]) => {
    const top = topBests.find(best => best.sport === sport && best.key === key);
    return bestM <= distanceM && (elapsedS * bestM) / distanceM < (top?.value ?? Infinity);
  });
}
