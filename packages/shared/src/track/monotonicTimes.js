import { SECONDS_PER_HOUR } from '../constants/time.js';

const MIN_CLOCK_JUMP_S = SECONDS_PER_HOUR;

function isMonotonic(times) {
  let previousTimeS = -Infinity;
  for (let index = 0, { length } = times; index < length; index++) {
    const timeS = times[index];
    if (timeS < previousTimeS) return false;
    previousTimeS = timeS;
  }
  return true;
}

/** A copy of `times` in which the points between a clock's jump ahead and its return are evenly spaced. */
function removeExcursions(times) {
  const evenTimes = Float64Array.from(times);
  let jumpIndex = 0;
  for (let index = 1, { length } = times; index < length; index++) {
    if (times[index] - times[index - 1] > MIN_CLOCK_JUMP_S) jumpIndex = index;
    const [startS, endS] = [times[jumpIndex - 1], times[index]];
    if (!(endS >= startS && endS < times[jumpIndex] - MIN_CLOCK_JUMP_S / 2)) continue;
    const intervalS = (endS - startS) / (index - jumpIndex + 1);
    for (; jumpIndex < index; jumpIndex++)
      evenTimes[jumpIndex] = endS - (index - jumpIndex) * intervalS;
    jumpIndex = 0;
  }
  return evenTimes;
}

/**
 * `sourceTimes`, or a copy that never decreases. A clock that steps back takes no time away, and a point
 * out of order adds none.
 */
export function toMonotonicTimes(sourceTimes) {
  if (isMonotonic(sourceTimes)) return sourceTimes;
  const times = removeExcursions(sourceTimes);
  const monotonicTimes = new Float64Array(times.length);
  let latestTimeS = (monotonicTimes[0] = times[0]);
  for (let index = 1, { length } = times; index < length; index++) {
    const isLatest = times[index] > latestTimeS;
    const intervalS = times[index] - (isLatest ? latestTimeS : times[index - 1]);
    if (isLatest) latestTimeS = times[index];
    monotonicTimes[index] = monotonicTimes[index - 1] + (intervalS > 0 ? intervalS : 0);
  }
  return monotonicTimes;
}
