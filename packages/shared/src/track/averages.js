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

/** An AverageAccumulator that has received every value of `column`. */
export function averageColumn(times, column) {
  const accumulator = new AverageAccumulator();
  accumulator.addSamples(times, column, 0, column.length);
  return accumulator;
}

/** The time in seconds for which `series` has values of `seriesName`. */
export function getCoveredTimeS(series, seriesName) {
  return series[seriesName] ? averageColumn(series.t, series[seriesName]).coveredTimeS : 0;
}

/** The averages and maxima of heart rate, power and cadence. */
export class SensorAccumulator {
  hr = new AverageAccumulator({ minValue: 1 });
  power = new AverageAccumulator({ minValue: 0 });
  cadence = new AverageAccumulator({ minValue: 0, skipsZeros: true });

  /** Adds the points from `startIndex` to before `endIndex`. */
  addPoints({ t, hr, powerW, cadence }, startIndex, endIndex) {
    if (hr) this.hr.addSamples(t, hr, startIndex, endIndex);
    if (powerW) this.power.addSamples(t, powerW, startIndex, endIndex);
    if (cadence) this.cadence.addSamples(t, cadence, startIndex, endIndex);
  }

  addBreak() {
    for (const part of [this.hr, this.power, this.cadence]) part.addBreak();
  }

  /** Unrounded totals; null where the points had no data for one. */
  getTotals() {
    const { hr, power, cadence } = this;
    return {
      avgHr: hr.getMean(),
      maxHr: hr.getMax(),
      hrTimeS: hr.coveredTimeS,
      avgPowerW: power.getMean(),
      maxPowerW: power.getMax(),
      avgCadence: cadence.getMean(),
    };
  }
}
