import { roundOrNull } from '../calc/rounding.js';
import { SECONDS_PER_HOUR } from '../constants/time.js';
import { BEST_DISTANCES_M, BEST_POWER_DURATIONS_S } from '../constants/training.js';
import { defineSteps, visitInSteps } from '../steps.js';
import { toMonotonicTimes } from './monotonicTimes.js';
import { integratePower } from './power.js';

// Beyond these steps the clock jumped, or the activity was resumed on another occasion.
const MAX_FORWARD_STEP_S = 6 * SECONDS_PER_HOUR;
const MAX_BACKWARD_STEP_S = 60;

// Where the window can skip points, it first tries this many at a time.
const STRIDE = 8;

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

/**
 * The smallest or, with `isMaximum`, the largest increase of `ys` over any window of width
 * `windowX`. Neither column decreases, and `ys` is linear between points. Null if `xs` spans less
 * than the window.
 */
export function findExtremeIncrease(xs, ys, windowX, isMaximum) {
  const lastIndex = xs.length - 1;
  const lastStrideIndex = lastIndex - STRIDE;
  if (!(xs[lastIndex] - xs[0] >= windowX)) return null;
  let extreme = isMaximum ? -Infinity : Infinity;
  let startIndex = 0;
  let endIndex = 1;
  while (xs[endIndex] - xs[0] < windowX) endIndex++;
  // An extreme has one end on a point, so the window slides from point to point at either end.
  while (endIndex <= lastIndex) {
    const excessX = xs[endIndex] - xs[startIndex] - windowX;
    let increase = ys[endIndex] - ys[startIndex];
    const segmentIndex = excessX >= 0 ? endIndex : startIndex;
    if (excessX !== 0) {
      const segmentX = xs[segmentIndex] - xs[segmentIndex - 1];
      increase -= (excessX * (ys[segmentIndex] - ys[segmentIndex - 1])) / segmentX;
    }
    if (isMaximum ? increase > extreme : increase < extreme) extreme = increase;

    // No later window is better until one end has moved by what this one is short of the extreme.
    if (excessX < 0) {
      endIndex++;
    } else if (isMaximum) {
      const limitY = ys[startIndex++] + extreme;
      if (endIndex === lastIndex || ys[endIndex + 1] >= limitY) continue;
      while (endIndex <= lastStrideIndex && ys[endIndex + STRIDE] < limitY) endIndex += STRIDE;
      while (endIndex < lastIndex && ys[endIndex + 1] < limitY) endIndex++;
      const endX = xs[endIndex];
      while (startIndex <= lastStrideIndex && endX - xs[startIndex + STRIDE] >= windowX) {
        startIndex += STRIDE;
      }
      while (endX - xs[startIndex] >= windowX) startIndex++;
    } else {
      const limitY = ys[startIndex++] + increase - extreme;
      if (!(ys[startIndex] < limitY)) continue;
      while (startIndex <= lastStrideIndex && ys[startIndex + STRIDE] < limitY) {
        startIndex += STRIDE;
      }
      while (startIndex < lastIndex && ys[startIndex + 1] < limitY) startIndex++;
      const startX = xs[startIndex];
      while (endIndex <= lastStrideIndex && xs[endIndex + STRIDE] - startX < windowX) {
        endIndex += STRIDE;
      }
      while (endIndex <= lastIndex && xs[endIndex] - startX < windowX) endIndex++;
    }
  }
  return extreme;
}

/** The smallest or largest positive result of findExtremeIncrease over `parts`, each `[xs, ys]`. */
function* findBestIncrease(parts, windowX, isMaximum) {
  const increases = [];
  for (const [xs, ys] of parts) {
    // A step takes the windows that start at its points.
    yield* visitInSteps(0, xs.length, (startIndex, nextIndex) => {
      let endIndex = nextIndex;
      for (const endX = xs[nextIndex] + windowX; xs[endIndex] <= endX;) endIndex++;
      const columns = [xs, ys].map(column => column.subarray(startIndex, endIndex + 1));
      const increase = findExtremeIncrease(...columns, windowX, isMaximum);
      if (increase > 0) increases.push(increase);
    });
  }
  return increases.sort((a, b) => a - b).at(isMaximum ? -1 : 0);
}

function* computeDistanceBests({ t, distM }, ranges) {
  const parts = ranges.map(range => [distM.subarray(...range), t.subarray(...range)]);
  const bests = [];
  for (const [key, distanceM] of Object.entries(BEST_DISTANCES_M)) {
    const valueS = roundOrNull(yield* findBestIncrease(parts, distanceM, false), 1);
    if (valueS > 0) bests.push({ kind: 'distance', key, valueS });
  }
  return bests;
}

function* computePowerBests({ t, powerW }, breakFlags, ranges) {
  const integrals = ranges.map(range => {
    const series = { t: t.subarray(...range), powerW: powerW.subarray(...range) };
    return integratePower(series, breakFlags.subarray(...range), { skipsGaps: false });
  });
  yield;
  const parts = integrals.map(({ times, energiesJ }) => [times, energiesJ]);
  const bests = [];
  for (const [key, durationS] of Object.entries(BEST_POWER_DURATIONS_S)) {
    const energyJ = yield* findBestIncrease(parts, durationS, true);
    if (energyJ > 0)
      bests.push({ kind: 'power', key, valueW: roundOrNull(energyJ / durationS, 1) });
  }
  integrals[0]?.releaseBuffers();
  return bests;
}

/**
 * The fastest distances and highest mean powers, over elapsed time. None crosses a clock jump, or
 * overlaps the time ranges that `excludedRanges` lists for its kind.
 */
export const computeBests = defineSteps(function* (
  series,
  breakFlags,
  excludedRanges = { distance: [], power: [] },
) {
  const { distM, powerW } = series;
  const t = toMonotonicTimes(series.t);
  const jumpIndexes = listClockJumps(series.t, t);
  const listRanges = kind => listParts(t, jumpIndexes, excludedRanges[kind]);
  yield;
  return [
    ...(distM ? yield* computeDistanceBests({ t, distM }, listRanges('distance')) : []),
    ...(powerW ? yield* computePowerBests({ t, powerW }, breakFlags, listRanges('power')) : []),
  ];
});
