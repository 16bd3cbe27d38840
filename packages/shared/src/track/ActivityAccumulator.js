import { AscentAccumulator } from './AscentAccumulator.js';
import { AverageAccumulator } from './AverageAccumulator.js';
import { MotionAccumulator } from './MotionAccumulator.js';

/** A point in which every value that the accumulator reads is missing. */
export function createEmptyPoint() {
  return {
    t: NaN,
    lat: NaN,
    lon: NaN,
    distM: NaN,
    speedMps: NaN,
    eleM: NaN,
    hr: NaN,
    powerW: NaN,
    cadence: NaN,
  };
}

/**
 * An activity's totals at constant cost for each point, for both the live view and the importer. Each
 * part loops over its own columns with its state in local variables, which halves the time without a JIT.
 */
export class ActivityAccumulator {
  elevation = new AscentAccumulator();
  hr = new AverageAccumulator({ minValue: 1 });
  power = new AverageAccumulator({ minValue: 0 });
  cadence = new AverageAccumulator({ minValue: 0, skipsZeros: true });

  /** `hasOdometer` takes distance from the points' `distM` instead of their positions. */
  constructor({ sport, hasOdometer }) {
    this.motion = new MotionAccumulator({ sport, hasOdometer });
  }

  /** Adds the points from `startIndex` to before `endIndex`. For `distancesM`, see MotionAccumulator. */
  addPoints(series, startIndex, endIndex, distancesM) {
    const { t, eleM, hr, powerW, cadence } = series;
    this.motion.addPoints(series, startIndex, endIndex, distancesM);
    if (eleM) this.elevation.addSamples(eleM, startIndex, endIndex);
    if (hr) this.hr.addSamples(t, hr, startIndex, endIndex);
    if (powerW) this.power.addSamples(t, powerW, startIndex, endIndex);
    if (cadence) this.cadence.addSamples(t, cadence, startIndex, endIndex);
  }

  /** Separates the next point from the previous one, as a pause does. */
  addBreak() {
    for (const part of [this.motion, this.elevation, this.hr, this.power, this.cadence]) {
      part.addBreak();
    }
  }

  /** Unrounded totals; null where the points had no data for one. */
  getTotals() {
    const { motion, elevation, hr, power, cadence } = this;
    return {
      distanceM: motion.hasDistance ? motion.distanceM : null,
      movingTimeS: motion.coveredTimeS > 0 ? motion.movingTimeS : null,
      ascentM: elevation.hasSamples ? elevation.ascentM : null,
      descentM: elevation.hasSamples ? elevation.descentM : null,
      avgHr: hr.getMean(),
      maxHr: hr.getMax(),
      hrTimeS: hr.coveredTimeS,
      avgPowerW: power.getMean(),
      maxPowerW: power.getMax(),
      avgCadence: cadence.getMean(),
    };
  }
}
