/**
 * An exponential average over about `windowLength` values. It starts as the plain mean, so the first
 * value carries no extra weight.
 */
export function createMovingAverage(windowLength) {
  let count = 0;
  let mean = 0;
  return {
    getMean: () => mean,
    addValue(value) {
      count = Math.min(count + 1, windowLength);
      mean += (value - mean) / count;
      return mean;
    },
  };
}
