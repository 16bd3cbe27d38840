import { MAX_SAMPLE_INTERVAL_S } from '../constants/training.js';

// An interval is a gap only if it is also this many times the track's usual one.
const GAP_INTERVAL_RATIO = 5;
const INTERVAL_SAMPLE_COUNT = 101;

function estimateMedianIntervalS(times) {
  if (times.length < 2) return NaN;
  const intervalsS = Float64Array.from({ length: INTERVAL_SAMPLE_COUNT }, (_, sampleIndex) => {
    const index = Math.floor((sampleIndex * (times.length - 1)) / INTERVAL_SAMPLE_COUNT);
    return times[index + 1] - times[index];
  });
  return intervalsS.sort()[INTERVAL_SAMPLE_COUNT >> 1];
}

/** A longer interval between two of `times` is a gap in the recording. */
export const getMaxUsualIntervalS = times =>
  Math.max(MAX_SAMPLE_INTERVAL_S, GAP_INTERVAL_RATIO * estimateMedianIntervalS(times));

/**
 * The `{timeS, movingTimeS, distanceM, ranges}` of the parts of a track in which distance was measured.
 * `source` holds the source's own `lat` and `distM`, and `series` the derived distances.
 */
export function measureTrackedParts(source, { series, breakFlags, meter }) {
  const { t, distM } = series;
  const readings = source.lat ?? source.distM ?? source.speedMps;
  const odometerM = source.distM;
  const maxIntervalS = 2 * getMaxUsualIntervalS(t);
  const tracked = { timeS: 0, movingTimeS: 0, distanceM: 0, ranges: [] };
  function addPart(firstIndex, lastIndex) {
    if (lastIndex <= firstIndex) return;
    tracked.ranges.push({ startS: t[firstIndex], endS: t[lastIndex] });
    tracked.timeS += t[lastIndex] - t[firstIndex];
    tracked.movingTimeS += meter.measureInterval(t[firstIndex], t[lastIndex]).movingTimeS;
    if (distM) tracked.distanceM += distM[lastIndex] - distM[firstIndex];
  }

  let firstIndex = 0;
  let lastIndex = 0;
  let limitS = -Infinity;
  for (let index = 0, length = readings?.length ?? 0; index < length; index++) {
    if (breakFlags[index]) limitS = -Infinity;
    const reading = readings[index];
    if (reading !== reading && !(odometerM && odometerM[index] > odometerM[index - 1])) continue;
    const timeS = t[index];
    if (timeS > limitS) {
      addPart(firstIndex, lastIndex);
      firstIndex = index;
    }
    lastIndex = index;
    limitS = timeS + maxIntervalS;
  }
  addPart(firstIndex, lastIndex);
  return tracked;
}

const MIN_SIGNAL_GAP_S = 60;

/** What `totals` hold beyond the `tracked` parts, as when GPS was lost; null if that is little. */
export function describeSignalGap(totals, tracked) {
  const timeS = Math.round(totals.durationS - tracked.timeS);
  if (timeS < MIN_SIGNAL_GAP_S || tracked.distanceM === 0) return null;
  return {
    timeS,
    movingTimeS: Math.max(0, Math.round(totals.movingTimeS - tracked.movingTimeS)),
    distanceM: Math.max(0, Math.floor(totals.distanceM - tracked.distanceM)),
  };
}
