import { MAX_SAMPLE_INTERVAL_S } from '../constants/training.js';

// An interval of more than this many previous ones is a dropout, in which the previous value holds.
const DROPOUT_INTERVAL_RATIO = 5;

/** The time-weighted mean and the range of one series. */
export class AverageAccumulator {
  maxWeightS = MAX_SAMPLE_INTERVAL_S;
  previousTimeS = NaN;
  coveredTimeS = 0;
  weightedSum = 0;
  previousIntervalS = Infinity;
  previousValue = NaN;
  min = Infinity;
  max = -Infinity;

  /** A value below `minValue` is missing. `skipsZeros` leaves the time at 0 out of the mean. */
  constructor({ minValue = -Infinity, skipsZeros = false } = {}) {
    this.minValue = minValue;
    this.skipsZeros = skipsZeros;
  }

  addSamples(times, values, startIndex, endIndex) {
    const { minValue, skipsZeros, maxWeightS } = this;
    const dropoutRatio = DROPOUT_INTERVAL_RATIO;
    let { previousTimeS, previousIntervalS, previousValue, coveredTimeS, weightedSum, min, max } =
      this;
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
      let weightS = intervalS;
      if (intervalS > maxWeightS) {
        weightS = Math.min(previousIntervalS, maxWeightS);
      } else if (intervalS > dropoutRatio * previousIntervalS) {
        weightedSum += (intervalS - previousIntervalS) * (previousValue - value);
      }
      coveredTimeS += weightS;
      weightedSum += weightS * value;
      previousIntervalS = intervalS;
      previousValue = value;
    }
    Object.assign(this, {
      previousTimeS,
      previousIntervalS,
      previousValue,
      coveredTimeS,
      weightedSum,
      min,
      max,
    });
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
