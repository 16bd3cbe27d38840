import { SECONDS_PER_DAY } from '../constants/time.js';

export const MAX_RUN_STEP_S = 60;
const MAX_OUTLIER_POINT_COUNT = 5;

/** Splits the timed points wherever the time changes by more than MAX_RUN_STEP_S either way. */
export function splitIntoRuns(times) {
  const runs = [];
  let run = null;
  for (let index = 0, { length } = times; index < length; index++) {
    const timeS = times[index];
    if (timeS !== timeS) continue;
    if (run === null || timeS > run.lastS + MAX_RUN_STEP_S || timeS < run.lastS - MAX_RUN_STEP_S) {
      runs.push((run = { startIndex: index, endIndex: index, firstS: timeS, lastS: timeS }));
    }
    run.endIndex = index + 1;
    run.lastS = timeS;
  }
  return runs;
}

export const isShortRun = ({ startIndex, endIndex }) =>
  endIndex - startIndex <= MAX_OUTLIER_POINT_COUNT;
const isInOrder = (run, nextRun) => run.lastS <= nextRun.firstS + MAX_RUN_STEP_S;
const isConnected = (run, nextRun) =>
  isInOrder(run, nextRun) && nextRun.firstS - run.lastS <= SECONDS_PER_DAY;

function isOutlier(previousRun, run, nextRun) {
  if (!isShortRun(run)) return false;
  if (previousRun && nextRun) {
    return (
      isInOrder(previousRun, nextRun) && !(isInOrder(previousRun, run) && isInOrder(run, nextRun))
    );
  }
  if (previousRun) return !isShortRun(previousRun) && !isConnected(previousRun, run);
  return Boolean(nextRun) && !isShortRun(nextRun) && !isConnected(run, nextRun);
}

/**
 * Sets to NaN the `times` of one segment that contradict their neighbours, as those of a cached fix
 * or a receiver without the date do. One of them would otherwise decide the start or the duration.
 */
function clearOutlierTimes(times) {
  const runs = splitIntoRuns(times);
  let previousRun = null;
  runs.forEach((run, index) => {
    if (isOutlier(previousRun, run, runs[index + 1])) times.fill(NaN, run.startIndex, run.endIndex);
    else previousRun = run;
  });
}

/** Gives untimed points between timed ones evenly spaced times, and returns the timed range. */
function interpolateTimes(times, startIndex, endIndex) {
  if (endIndex > startIndex && !times.subarray(startIndex, endIndex).includes(NaN))
    return [startIndex, endIndex];
  let firstIndex = -1;
  let lastIndex = -1;
  for (let index = startIndex; index < endIndex; index++) {
    if (times[index] !== times[index]) continue;
    if (firstIndex < 0) firstIndex = lastIndex = index;
    for (let gapIndex = lastIndex + 1; gapIndex < index; gapIndex++) {
      const fraction = (gapIndex - lastIndex) / (index - lastIndex);
      times[gapIndex] = times[lastIndex] + fraction * (times[index] - times[lastIndex]);
    }
    lastIndex = index;
  }
  return firstIndex < 0 ? null : [firstIndex, lastIndex + 1];
}

/**
 * Replaces the missing and outlying times of one segment in place. Returns the range of indexes that
 * then has times, or null if none has.
 */
export function repairTimes(times, startIndex = 0, endIndex = times.length) {
  clearOutlierTimes(times.subarray(startIndex, endIndex));
  return interpolateTimes(times, startIndex, endIndex);
}

/**
 * Returns `undoClockChanges(startIndex, endIndex)`, to be called for each segment's timed range in
 * order. Where `times` step back permanently although `isNearPreviousPoint(index)`, the
 * clock was set back, and all later times are shifted in place to continue the earlier ones.
 */
export function createClockCorrector(times, isNearPreviousPoint) {
  let shiftS = 0;
  let previousEndS = NaN;
  let previousJump = { stepS: NaN, shiftS };

  function resolveShiftS(stepS, index, { startIndex, endIndex }) {
    const isReturn = Math.abs(stepS + previousJump.stepS) <= MAX_RUN_STEP_S;
    if (isReturn) return previousJump.shiftS;
    if (stepS > 0 || index < startIndex + 2 || index === endIndex - 1) return shiftS;
    const intervalS = times[index - 1] - times[index - 2];
    const isAdvancing = intervalS >= 0 && times[index + 1] >= times[index];
    return isAdvancing && isNearPreviousPoint(index) ? shiftS + intervalS - stepS : shiftS;
  }

  return function undoClockChanges(startIndex, endIndex) {
    // Another day's segment continues nothing.
    if (Math.abs(times[startIndex] - previousEndS) > SECONDS_PER_DAY / 2) shiftS = 0;
    times[startIndex] += shiftS;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const stepS = times[index] + shiftS - times[index - 1];
      if (stepS > MAX_RUN_STEP_S || stepS < -MAX_RUN_STEP_S) {
        const nextShiftS = resolveShiftS(stepS, index, { startIndex, endIndex });
        previousJump = { stepS, shiftS };
        shiftS = nextShiftS;
      }
      times[index] += shiftS;
    }
    previousEndS = times[endIndex - 1] - shiftS;
  };
}
