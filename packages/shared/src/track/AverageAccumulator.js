import { MAX_SAMPLE_INTERVAL_S } from '../constants/training.js';

/** The time-weighted mean and the maximum of one series. */
export class AverageAccumulator {
  maxWeightS = MAX_SAMPLE_INTERVAL_S;
  previousTimeS = NaN;
  coveredTimeS = 0;
  weightedSum = 0;
  max = -Infinity;

  /** A value below `minValue` is missing. `skipsZeros` leaves the time at 0 out of the mean. */
  constructor({ minValue = -Infinity, skipsZeros = false } = {}) {
    this.minValue = minValue;
    this.skipsZeros = skipsZeros;
  }

  addSamples(times, values, startIndex, endIndex) {
    const { minValue, skipsZeros, maxWeightS } = this;
    let { previousTimeS, coveredTimeS, weightedSum, max } = this;
    for (let index = startIndex; index < endIndex; index++) {
      const value = values[index];
      if (!(value >= minValue)) continue;
      const timeS = times[index];
      const intervalS = timeS - previousTimeS;
      previousTimeS = timeS;
      if (skipsZeros && value === 0) continue;
      if (value > max) max = value;
      if (!(intervalS > 0)) continue;
      const weightS = intervalS < maxWeightS ? intervalS : maxWeightS;
      coveredTimeS += weightS;
      weightedSum += weightS * value;
    }
    Object.assign(this, { previousTimeS, coveredTimeS, weightedSum, max });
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
