function isMonotonic(times) {
  let previousTimeS = -Infinity;
  for (let index = 0, { length } = times; index < length; index++) {
    const timeS = times[index];
    if (timeS < previousTimeS) return false;
    previousTimeS = timeS;
  }
  return true;
}

/**
 * `times`, or a copy that never decreases. A clock that steps back takes no time away, and a point
 * out of order adds none.
 */
export function toMonotonicTimes(times) {
  if (isMonotonic(times)) return times;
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
