import { MAX_SAMPLE_INTERVAL_S } from '../constants/training.js';

/** The time-weighted mean and the maximum of one series. */
export class AverageAccumulator {
  previousTimeS = NaN;
  coveredTimeS = 0;
  weightedSum = 0;
  max = -Infinity;

  /** Returns the number of seconds that the sample stands for. */
  addSample(timeS, value) {
    const intervalS = timeS - this.previousTimeS;
    this.previousTimeS = timeS;
    if (value > this.max) this.max = value;
    if (!(intervalS > 0)) return 0;
    const weightS = intervalS < MAX_SAMPLE_INTERVAL_S ? intervalS : MAX_SAMPLE_INTERVAL_S;
    this.coveredTimeS += weightS;
    this.weightedSum += weightS * value;
    return weightS;
  }

  /** Leaves the time up to `timeS` out of the mean. */
  skipUntil(timeS) {
    this.previousTimeS = timeS;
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
