import { sumBy } from 'es-toolkit/math';
import { createInterpolator } from '../../calc/interpolation.js';
import { replaceRangeDistances } from '../distances.js';
import { JUMP_SPEED_RATIO, MIN_JUMP_M, MIN_JUMP_SPEEDS_MPS } from './jumpLimits.js';

const NEIGHBOURHOOD_S = 10;
const CATCH_UP_WINDOW_S = 60;
const CATCH_UP_SPEED_RATIO = 1.1;
// Anything that stays fast for longer is a descent or a vehicle, and its distance is real.
const MAX_JUMP_S = 30;
const MIN_EXCESS_M = 30;

/** The `{startIndex, endIndex}` of each run of steps that are faster than `minSpeedMps`. */
function listFastRuns(t, distancesM, breakFlags, minSpeedMps) {
  const runs = [];
  const minStepM = Math.max(MIN_JUMP_M, minSpeedMps);
  let previousM = distancesM[0];
  for (let index = 1, { length } = t; index < length; index++) {
    const distanceM = distancesM[index];
    const stepM = distanceM - previousM;
    previousM = distanceM;
    if (stepM <= minStepM) continue;
    if (stepM <= minSpeedMps * (t[index] - t[index - 1]) || breakFlags[index]) continue;
    const run = runs[runs.length - 1];
    if (run?.endIndex === index - 1) run.endIndex = index;
    else runs.push({ startIndex: index - 1, endIndex: index });
  }
  return runs;
}

/**
 * Gives sudden short bursts in `distancesM` the speed around them, in place. They come from a
 * position that jumps without returning, or from a device that counted an excursion. Returns the
 * number of steps that were changed.
 */
export function removeDistanceJumps(t, distancesM, breakFlags, sport) {
  const getDistanceM = createInterpolator(t, distancesM);
  const getSpeedMps = (startS, durationS) =>
    (getDistanceM(startS + durationS) - getDistanceM(startS)) / durationS;
  const runs = listFastRuns(t, distancesM, breakFlags, MIN_JUMP_SPEEDS_MPS[sport]);
  const jumps = runs.flatMap(({ startIndex, endIndex }) => {
    const durationS = t[endIndex] - t[startIndex];
    if (durationS > MAX_JUMP_S || endIndex - startIndex === t.length - 1) return [];
    const jumpM = distancesM[endIndex] - distancesM[startIndex];
    const beforeMps = getSpeedMps(t[startIndex], -NEIGHBOURHOOD_S);
    const afterMps = getSpeedMps(t[endIndex], NEIGHBOURHOOD_S);
    // A neighbourhood that holds another jump says nothing about the athlete's speed.
    const [slowerMps, fasterMps] = [beforeMps, afterMps].sort((a, b) => a - b);
    const usualMps = fasterMps > MIN_JUMP_SPEEDS_MPS[sport] ? slowerMps : fasterMps;
    const distanceM = usualMps * durationS;
    const isSudden = jumpM > Math.max(JUMP_SPEED_RATIO * distanceM, distanceM + MIN_EXCESS_M);
    // A receiver that fell behind makes up distance that was really covered.
    const windowS = Math.min(CATCH_UP_WINDOW_S, t[endIndex] - t[0]);
    const isCatchUp = getSpeedMps(t[endIndex], -windowS) <= CATCH_UP_SPEED_RATIO * usualMps;
    return isSudden && !isCatchUp ? { startIndex, endIndex, distanceM } : [];
  });
  replaceRangeDistances(t, distancesM, jumps);
  return sumBy(jumps, ({ startIndex, endIndex }) => endIndex - startIndex);
}
