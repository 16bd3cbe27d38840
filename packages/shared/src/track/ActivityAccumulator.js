import { AscentAccumulator } from './AscentAccumulator.js';
import { AverageAccumulator } from './AverageAccumulator.js';
import { MotionAccumulator } from './MotionAccumulator.js';

/** A point with every value missing. Callers fill it in, and may reuse it between calls. */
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

/** An activity's totals at constant cost for each point, for both the live view and the importer. */
export class ActivityAccumulator {
  elevation = new AscentAccumulator();
  hr = new AverageAccumulator();
  power = new AverageAccumulator();
  cadence = new AverageAccumulator();

  /** `hasOdometer` takes distance from the points' `distM` instead of their positions. */
  constructor({ sport, hasOdometer }) {
    this.motion = new MotionAccumulator({ sport, hasOdometer });
  }

  addPoint(point) {
    this.motion.addPoint(point);
    if (point.eleM > -Infinity) this.elevation.addSample(point.eleM);
    if (point.hr > 0) this.hr.addSample(point.t, point.hr);
    if (point.powerW >= 0) this.power.addSample(point.t, point.powerW);
    if (point.cadence > 0) this.cadence.addSample(point.t, point.cadence);
    else if (point.cadence === 0) this.cadence.skipUntil(point.t);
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
