import { MAX_SAMPLE_INTERVAL_S } from '../constants/training.js';

const MAX_EXTRAPOLATION_S = 3;

/**
 * The values of a series at `targetTimes`: interpolated between samples at most `maxIntervalS`
 * apart, and NaN in longer gaps.
 */
export function resampleColumn(times, column, targetTimes, maxIntervalS = MAX_SAMPLE_INTERVAL_S) {
  const hasGaps = column.includes(NaN);
  const sampleTimes = hasGaps ? times.filter((_, index) => !Number.isNaN(column[index])) : times;
  const samples = hasGaps ? column.filter(value => !Number.isNaN(value)) : column;
  let nextIndex = 0;
  return targetTimes.map(timeS => {
    while (nextIndex < samples.length && sampleTimes[nextIndex] < timeS) nextIndex++;
    const sincePreviousS = timeS - sampleTimes[nextIndex - 1];
    const untilNextS = sampleTimes[nextIndex] - timeS;
    if (sincePreviousS > 0 && sincePreviousS + untilNextS <= maxIntervalS) {
      const fraction = sincePreviousS / (sincePreviousS + untilNextS);
      return samples[nextIndex - 1] + fraction * (samples[nextIndex] - samples[nextIndex - 1]);
    }
    if (untilNextS <= MAX_EXTRAPOLATION_S) return samples[nextIndex];
    return Math.abs(sincePreviousS) <= MAX_EXTRAPOLATION_S ? samples[nextIndex - 1] : NaN;
  });
}
