// Not every excursion is a pair of jumps. A position can jump away and drift back, scatter widely, or
// settle gradually after the start. Each is a burst of steps far above the usual speed.
import { sumBy } from 'es-toolkit/math';
import { computeDistanceM } from '../../calc/geo.js';
import { IMPOSSIBLE_SPEED_MPS } from '../../constants/sports.js';
import { JUMP_SPEED_RATIO, MIN_JUMP_M, MIN_JUMP_SPEEDS_MPS } from './jumpLimits.js';

const BURST_SPEED_RATIO = 1.3;
// A lap of a track is fast and returns too, but its jumps are a smaller share of it.
const MIN_JUMP_FRACTION = 1 / 3;
const MIN_JUMP_SUM_M = 60;
const MAX_BURST_S = 120;
const MAX_SPARSE_STEP_COUNT = 24;

/** Whether the steps that are too fast for the sport can add up to a burst. */
function hasJumps(t, stepsM, jumpSpeedMps) {
  const firstIndex = stepsM.indexOf(0);
  let sumM = 0;
  for (let index = 1, { length } = t; index < length; index++) {
    const stepM = stepsM[index];
    if (!(stepM > jumpSpeedMps)) continue;
    let startIndex = index - 1;
    while (startIndex > firstIndex && !(stepsM[startIndex] > 0)) startIndex--;
    if (stepM > jumpSpeedMps * (t[index] - t[startIndex])) sumM += stepM;
  }
  return sumM >= MIN_JUMP_SUM_M;
}

/** Each change of position, timed from the previous one. */
function listSteps(t, stepsM) {
  const steps = [];
  for (let startIndex = stepsM.indexOf(0), endIndex = startIndex; endIndex < t.length; endIndex++) {
    const lengthM = stepsM[endIndex];
    if (!(lengthM > 0)) continue;
    steps.push({
      startIndex,
      endIndex,
      lengthM,
      speedMps: lengthM / Math.max(1, t[endIndex] - t[startIndex]),
    });
    startIndex = endIndex;
  }
  return steps;
}

/** The `[from, to]` of each run of `steps` above `limitMps`. One slower step, as at a turn, ends none. */
function listFastRuns(steps, limitMps) {
  const runs = [];
  steps.forEach(({ speedMps }, index) => {
    if (speedMps <= limitMps) return;
    if (runs.at(-1)?.[1] >= index - 1) runs.at(-1)[1] = index + 1;
    else runs.push([index, index + 1]);
  });
  return runs;
}

/** As findPositionOutliers, for the bursts that lead nowhere. */
export function findPositionBursts({ t, lat, lon }, stepsM, sport) {
  const outliers = { excursions: [], startIndex: 0, endIndex: stepsM.length };
  const jumpSpeedMps = MIN_JUMP_SPEEDS_MPS[sport];
  if (!hasJumps(t, stepsM, jumpSpeedMps)) return outliers;
  const steps = listSteps(t, stepsM);
  const medianMps = Float64Array.from(steps, step => step.speedMps).sort()[steps.length >> 1];
  const limitMps = BURST_SPEED_RATIO * medianMps;
  for (const [from, to] of listFastRuns(steps, limitMps)) {
    const burst = steps.slice(from, to);
    const jumpM = sumBy(burst, step => (step.speedMps > jumpSpeedMps ? step.lengthM : 0));
    if (jumpM < Math.max(MIN_JUMP_SUM_M, MIN_JUMP_FRACTION * sumBy(burst, step => step.lengthM)))
      continue;
    const [{ startIndex }, { endIndex }] = [burst[0], burst.at(-1)];
    const durationS = t[endIndex] - t[startIndex];
    if (durationS > MAX_BURST_S && burst.length > MAX_SPARSE_STEP_COUNT) continue;
    const isSudden = burst.some(({ speedMps }, offset) =>
      [-2, -1, 1, 2].some(
        side => speedMps > JUMP_SPEED_RATIO * steps[from + offset + side]?.speedMps,
      ),
    );
    const offsetM = computeDistanceM(
      lat[startIndex],
      lon[startIndex],
      lat[endIndex],
      lon[endIndex],
    );
    if (isSudden && offsetM <= MIN_JUMP_M + limitMps * durationS) {
      outliers.excursions.push({ startIndex, endIndex });
    } else if (from === 0 && burst[0].speedMps > IMPOSSIBLE_SPEED_MPS[sport]) {
      outliers.startIndex = endIndex;
    }
  }
  return outliers;
}
