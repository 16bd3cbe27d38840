// Fixes queue up while the JavaScript thread is busy, and their timestamps are then still valid.
const MAX_AGE_S = 60;
const CLOCK_TOLERANCE_S = 1;
const MIN_INTERVAL_S = 0.2;
const ARRIVAL_TOLERANCE_S = 0.5;

function isLiveStream(entry, previousEntry) {
  if (!previousEntry) return false;
  const arrivalIntervalS = entry.t - previousEntry.t;
  const fixIntervalS = (entry.fix.timeMs - previousEntry.fix.timeMs) / 1000;
  return (
    arrivalIntervalS > ARRIVAL_TOLERANCE_S &&
    Math.abs(arrivalIntervalS - fixIntervalS) <= ARRIVAL_TOLERANCE_S
  );
}

/**
 * Maps fix timestamps to recording time. Returns `resolveFixTime(entry, segmentStartS)`, which gives
 * `{t}` or `{rejection}`. A receiver's clock can differ from the system's by any amount, so a fix
 * that looks stale is accepted when the timestamps advance in step with their arrival.
 */
export function createFixTimeResolver() {
  let skewS = 0;
  let previousEntry = null;
  let lastTimeS = -Infinity;

  function resolveTime(entry, segmentStartS) {
    if (entry.fix.timeMs === previousEntry?.fix.timeMs) return { rejection: 'repeated' };
    const clockDifferenceS = (entry.timeMs - entry.fix.timeMs) / 1000;
    const ageS = clockDifferenceS - skewS;
    const minTimeS = Math.max(lastTimeS, segmentStartS - CLOCK_TOLERANCE_S, entry.t - MAX_AGE_S);
    if (!(ageS >= -CLOCK_TOLERANCE_S && entry.t - ageS > minTimeS)) {
      if (!isLiveStream(entry, previousEntry)) return { rejection: 'stale' };
      skewS = clockDifferenceS;
    }
    const t = Math.max(segmentStartS, entry.t - Math.max(0, clockDifferenceS - skewS));
    return t - lastTimeS < MIN_INTERVAL_S ? { rejection: 'repeated' } : { t };
  }

  return function resolveFixTime(entry, segmentStartS) {
    const result = resolveTime(entry, segmentStartS);
    previousEntry = entry;
    lastTimeS = result.t ?? lastTimeS;
    return result;
  };
}
