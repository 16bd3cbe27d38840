import { MAX_SAMPLE_INTERVAL_S } from '../constants/training.js';

/** The time-weighted mean and the range of one series. */
export class AverageAccumulator {
  maxWeightS = MAX_SAMPLE_INTERVAL_S;
  previousTimeS = NaN;
  coveredTimeS = 0;
  weightedSum = 0;
  previousIntervalS = Infinity;
  min = Infinity;
  max = -Infinity;

  /** A value below `minValue` is missing. `skipsZeros` leaves the time at 0 out of the mean. */
  constructor({ minValue = -Infinity, skipsZeros = false } = {}) {
    this.minValue = minValue;
    this.skipsZeros = skipsZeros;
  }

  addSamples(times, values, startIndex, endIndex) {
    const { minValue, skipsZeros, maxWeightS } = this;
    let { previousTimeS, previousIntervalS, coveredTimeS, weightedSum, min, max } = this;
    for (let index = startIndex; index < endIndex; index++) {
      const value = values[index];
      if (!(value >= minValue)) continue;
      const timeS = times[index];
      const intervalS = timeS - previousTimeS;
      previousTimeS = timeS;
      if (skipsZeros && value === 0) continue;
      if (value > max) max = value;
      if (value < min) min = value;
      if (!(intervalS > 0)) continue;
      const weightS = intervalS <= maxWeightS ? intervalS : Math.min(previousIntervalS, maxWeightS);
      previousIntervalS = intervalS;
      coveredTimeS += weightS;
      weightedSum += weightS * value;
    }
    Object.assign(this, { previousTimeS, previousIntervalS, coveredTimeS, weightedSum, min, max });
  }

  addBreak() {
    this.previousTimeS = NaN;
  }

  getMax() {
    return this.max === -Infinity ? null : this.max;
  }

  getMean() {
    return this.coveredTimeS > 0 ? this.weightedSum / this.coveredTimeS : this.getMax();
  }
}
