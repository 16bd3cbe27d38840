import { AverageAccumulator } from './AverageAccumulator.js';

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
