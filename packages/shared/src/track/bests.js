import { roundOrNull } from '../calc/rounding.js';
import { SECONDS_PER_HOUR } from '../constants/time.js';
import { BEST_DISTANCES_M, BEST_POWER_DURATIONS_S } from '../constants/training.js';
import { findExtremeIncrease } from './cumulativeWindow.js';
import { toMonotonicTimes } from './monotonicTimes.js';
import { integratePower } from './power.js';

// Beyond these steps the clock jumped, or the activity was resumed on another occasion.
const MAX_FORWARD_STEP_S = 6 * SECONDS_PER_HOUR;
const MAX_BACKWARD_STEP_S = 60;

/** The indexes of the points that follow a clock jump. A single point out of order is none. */
function listClockJumps(t, times) {
  const indexes = [];
  if (t === times && t.at(-1) - t[0] <= MAX_FORWARD_STEP_S) return indexes;
  for (let index = 1, { length } = t; index < length; index++) {
    const stepS = t[index] - t[index - 1];
    const isSetBack = stepS < 0 && t[index - 1] - t[index + 1] > MAX_BACKWARD_STEP_S;
    if (isSetBack || stepS > MAX_FORWARD_STEP_S) indexes.push(index);
  }
  return indexes;
}

/** The `[startIndex, endIndex]` of the parts between `jumpIndexes` and outside `excludedRanges`. */
function listParts(times, jumpIndexes, excludedRanges) {
  let index = 0;
  const cuts = excludedRanges.map(({ startS, endS }) => {
    while (times[index] <= startS) index++;
    const startIndex = index;
    while (times[index] < endS) index++;
    return [startIndex, index];
  });
  for (const jumpIndex of [...jumpIndexes, times.length]) cuts.push([jumpIndex, jumpIndex]);
  const parts = [];
  let startIndex = 0;
  for (const [cutStartIndex, cutEndIndex] of cuts.sort((a, b) => a[0] - b[0])) {
    if (cutStartIndex > startIndex + 1) parts.push([startIndex, cutStartIndex]);
    startIndex = Math.max(startIndex, cutEndIndex);
  }
  return parts;
}

/** The smallest or largest positive result of findExtremeIncrease over `parts`, each `[xs, ys]`. */
function findBestIncrease(parts, windowX, isMaximum) {
  const increases = parts
    .map(([xs, ys]) => findExtremeIncrease(xs, ys, windowX, isMaximum))
    .filter(increase => increase > 0);
  return increases.sort((a, b) => a - b).at(isMaximum ? -1 : 0);
}

function computeDistanceBests({ t, distM }, ranges) {
  const parts = ranges.map(range => [distM.subarray(...range), t.subarray(...range)]);
  return Object.entries(BEST_DISTANCES_M).flatMap(([key, distanceM]) => {
    const valueS = roundOrNull(findBestIncrease(parts, distanceM, false), 1);
    return valueS > 0 ? [{ kind: 'distance', key, valueS }] : [];
  });
}

function computePowerBests({ t, powerW }, breakFlags, ranges) {
  const parts = ranges.map(range => {
    const series = { t: t.subarray(...range), powerW: powerW.subarray(...range) };
    const flags = breakFlags.subarray(...range);
    const { energiesJ, times } = integratePower(series, flags, { skipsGaps: false });
    return ranges.length > 1 ? [times.slice(), energiesJ.slice()] : [times, energiesJ];
  });
  return Object.entries(BEST_POWER_DURATIONS_S).flatMap(([key, durationS]) => {
    const energyJ = findBestIncrease(parts, durationS, true);
    return energyJ > 0 ? [{ kind: 'power', key, valueW: roundOrNull(energyJ / durationS, 1) }] : [];
  });
}

/**
 * The fastest distances and highest mean powers, over elapsed time. None crosses a clock jump, or
 * overlaps the time ranges that `excludedRanges` lists for its kind.
 */
export function computeBests(series, breakFlags, excludedRanges = { distance: [], power: [] }) {
  const { distM, powerW } = series;
  const t = toMonotonicTimes(series.t);
  const jumpIndexes = listClockJumps(series.t, t);
  const listRanges = kind => listParts(t, jumpIndexes, excludedRanges[kind]);
  return [
    ...(distM ? computeDistanceBests({ t, distM }, listRanges('distance')) : []),
    ...(powerW ? computePowerBests({ t, powerW }, breakFlags, listRanges('power')) : []),
  ];
}
