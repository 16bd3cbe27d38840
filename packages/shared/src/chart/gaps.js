import { partition } from 'es-toolkit/array';
import { clamp, sumBy } from 'es-toolkit/math';
import { getMaxUsualIntervalS } from '../track/signalGaps.js';

// Sensors report at their own rates, so most series lack a value at some points.
const MIN_HOLD_DURATION_S = 15;
// A sparse series, such as one speed for each pool length, is held for this many of its intervals.
const HOLD_INTERVAL_COUNT = 2;
const MAX_HOLD_DURATION_S = 120;
// `includes` is native code, so a block without a dropout is skipped far faster than by a loop.
const SEARCH_BLOCK_SIZE = 1024;

/** The `{startIndex, endIndex}` of each run of missing values; the end is exclusive. */
function listDropouts(column) {
  const dropouts = [];
  for (let index = 0, { length } = column; index < length;) {
    const blockEndIndex = Math.min(length, index + SEARCH_BLOCK_SIZE);
    if (!column.subarray(index, blockEndIndex).includes(NaN)) index = blockEndIndex;
    for (; index < blockEndIndex; index++) {
      if (column[index] > -Infinity) continue;
      const startIndex = index;
      while (Number.isNaN(column[index])) index++;
      dropouts.push({ startIndex, endIndex: index });
    }
  }
  return dropouts;
}

function computeHoldDurationS(times, dropouts) {
  const valueCount =
    times.length - sumBy(dropouts, ({ startIndex, endIndex }) => endIndex - startIndex);
  const durationS = (HOLD_INTERVAL_COUNT * (times[times.length - 1] - times[0])) / valueCount;
  return clamp(durationS, MIN_HOLD_DURATION_S, MAX_HOLD_DURATION_S);
}

/** Holds each value until the next one, except in the `longDropouts` that it also returns. */
export function fillShortDropouts(times, column) {
  const dropouts = listDropouts(column);
  const holdDurationS = computeHoldDurationS(times, dropouts);
  const [shortDropouts, longDropouts] = partition(
    dropouts,
    ({ startIndex, endIndex }) => times[endIndex] - times[startIndex - 1] <= holdDurationS,
  );
  const values = shortDropouts.length > 0 ? column.slice() : column;
  for (const { startIndex, endIndex } of shortDropouts) {
    values.fill(column[startIndex - 1], startIndex, endIndex);
  }
  return { values, longDropouts };
}

/** `breakFlags`, plus a 1 for each point that follows an unusually long interval. */
export function buildGapFlags(times, breakFlags) {
  const maxIntervalS = getMaxUsualIntervalS(times);
  const gapFlags = breakFlags.slice();
  for (let index = 1, { length } = times; index < length; index++) {
    if (times[index] - times[index - 1] > maxIntervalS) gapFlags[index] = 1;
  }
  return gapFlags;
}
