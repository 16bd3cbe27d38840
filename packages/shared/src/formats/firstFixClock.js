// A watch whose clock is wrong, as after an empty battery, sets it from its first GPS fix. The
// points before the fix then lie hours or years from the others.
import { SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '../constants/time.js';
import { isShortRun, MAX_RUN_STEP_S, splitIntoRuns } from './pointTimes.js';

const MAX_TIME_TO_FIX_S = 20 * SECONDS_PER_MINUTE;
// A receiver can report positions for a short time before it has the date.
const MAX_TIME_TO_DATE_S = 2 * SECONDS_PER_MINUTE;
// A shorter step forward is more likely a wait at the start.
const MIN_FORWARD_STEP_S = 30 * SECONDS_PER_MINUTE;
const FIX_SEARCH_POINT_COUNT = 30;

/** Before its first fix, a device writes no position, or repeats the last one that it knew. */
function hasFixes({ lat = [], lon = [] }, startIndex, endIndex) {
  let firstIndex = null;
  for (let index = startIndex; index < endIndex; index++) {
    if (!lat[index]) continue;
    firstIndex ??= index;
    if (lat[index] !== lat[firstIndex] || lon[index] !== lon[firstIndex]) return true;
  }
  return false;
}

function hasEarlyStep(times) {
  const endS = times.find(Number.isFinite) + MAX_TIME_TO_FIX_S;
  for (let index = 1, { length } = times; index < length && !(times[index - 1] > endS); index++) {
    const stepS = times[index] - times[index - 1];
    if (!(stepS <= MAX_RUN_STEP_S && stepS >= -MAX_RUN_STEP_S)) return true;
  }
  return false;
}

function isCorrection(series, [firstRun, nextRun, ...laterRuns]) {
  if (!nextRun || isShortRun(nextRun)) return false;
  const stepS = nextRun.firstS - firstRun.lastS;
  const spanS = firstRun.lastS - firstRun.firstS;
  const isReverted = laterRuns.some(
    (run, index) =>
      Math.abs(run.firstS - (laterRuns[index - 1] ?? nextRun).lastS + stepS) <= MAX_RUN_STEP_S,
  );
  if (isReverted || spanS > MAX_TIME_TO_FIX_S) return false;
  const hasEarlierFixes = hasFixes(series, 0, firstRun.endIndex);
  if (Math.abs(stepS) > SECONDS_PER_DAY) return !hasEarlierFixes || spanS <= MAX_TIME_TO_DATE_S;
  const { startIndex } = nextRun;
  return (
    (stepS < 0 || stepS >= MIN_FORWARD_STEP_S) &&
    !hasEarlierFixes &&
    hasFixes(series, startIndex, startIndex + FIX_SEARCH_POINT_COUNT)
  );
}

/**
 * Returns `{pointCount, shiftS}` if the first `pointCount` times of the segment `series` precede a
 * correction of the clock by `shiftS`, or else null.
 */
export function findClockCorrection(series) {
  if (!hasEarlyStep(series.t)) return null;
  const runs = splitIntoRuns(series.t);
  if (!isCorrection(series, runs)) return null;
  const [{ lastS }, { startIndex, firstS }] = runs;
  const intervalS = Math.max(0, lastS - series.t[startIndex - 2]) || 0;
  return { pointCount: startIndex, shiftS: firstS - intervalS - lastS };
}

export function applyClockCorrection(times, { pointCount, shiftS }) {
  for (let index = 0; index < pointCount; index++) times[index] += shiftS;
}
