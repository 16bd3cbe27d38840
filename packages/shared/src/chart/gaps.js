import { clamp } from 'es-toolkit/math';
import { MAX_SAMPLE_INTERVAL_S } from '../constants/training.js';

// Sensors report at their own rates, so most series lack a value at some points.
const MIN_HOLD_DURATION_S = 15;
// A sparse series, such as one speed for each pool length, is held for this many of its intervals.
const HOLD_INTERVAL_COUNT = 2;
const MAX_HOLD_DURATION_S = 120;
// An interval is a gap only if it is also this many times the track's usual one.
const GAP_INTERVAL_RATIO = 5;
const INTERVAL_SAMPLE_COUNT = 101;

/** Calls `visitDropout(startIndex, endIndex)` for each run of missing values; the end is exclusive. */
export function forEachDropout(column, visitDropout) {
  for (let index = 0, { length } = column; index < length; index++) {
    if (column[index] > -Infinity) continue;
    const startIndex = index;
    while (Number.isNaN(column[index])) index++;
    visitDropout(startIndex, index);
  }
}

function computeHoldDurationS(times, column) {
  let valueCount = column.length;
  forEachDropout(column, (startIndex, endIndex) => (valueCount -= endIndex - startIndex));
  const durationS = (HOLD_INTERVAL_COUNT * (times[times.length - 1] - times[0])) / valueCount;
  return clamp(durationS, MIN_HOLD_DURATION_S, MAX_HOLD_DURATION_S);
}

/** Holds each value until the next one, unless the dropout is unusually long. */
export function fillShortDropouts(times, column) {
  if (!column.includes(NaN)) return column;
  const holdDurationS = computeHoldDurationS(times, column);
  const filledColumn = column.slice();
  forEachDropout(column, (startIndex, endIndex) => {
    if (times[endIndex] - times[startIndex - 1] <= holdDurationS) {
      filledColumn.fill(column[startIndex - 1], startIndex, endIndex);
    }
  });
  return filledColumn;
}

function estimateMedianIntervalS(times) {
  const intervalsS = Float64Array.from({ length: INTERVAL_SAMPLE_COUNT }, (_, sampleIndex) => {
    const index = Math.floor((sampleIndex * (times.length - 1)) / INTERVAL_SAMPLE_COUNT);
    return times[index + 1] - times[index];
  });
  return intervalsS.sort()[INTERVAL_SAMPLE_COUNT >> 1];
}

/** `breakFlags`, plus a 1 for each point that follows an unusually long interval. */
export function buildGapFlags(times, breakFlags) {
  const usualIntervalS = estimateMedianIntervalS(times);
  const maxIntervalS = Math.max(MAX_SAMPLE_INTERVAL_S, GAP_INTERVAL_RATIO * usualIntervalS);
  const gapFlags = breakFlags.slice();
  for (let index = 1, { length } = times; index < length; index++) {
    if (times[index] - times[index - 1] > maxIntervalS) gapFlags[index] = 1;
  }
  return gapFlags;
}
