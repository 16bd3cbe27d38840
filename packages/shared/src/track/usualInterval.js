import { MAX_SAMPLE_INTERVAL_S } from '../constants/training.js';

// An interval is a gap only if it is also this many times the track's usual one.
const GAP_INTERVAL_RATIO = 5;
const INTERVAL_SAMPLE_COUNT = 101;

function estimateMedianIntervalS(times) {
  const intervalsS = Float64Array.from({ length: INTERVAL_SAMPLE_COUNT }, (_, sampleIndex) => {
    const index = Math.floor((sampleIndex * (times.length - 1)) / INTERVAL_SAMPLE_COUNT);
    return times[index + 1] - times[index];
  });
  return intervalsS.sort()[INTERVAL_SAMPLE_COUNT >> 1];
}

/** A longer interval between two of `times` is a gap in the recording. */
export const getMaxUsualIntervalS = times =>
  Math.max(MAX_SAMPLE_INTERVAL_S, GAP_INTERVAL_RATIO * estimateMedianIntervalS(times));
