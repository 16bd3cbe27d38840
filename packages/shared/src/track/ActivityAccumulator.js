import { AscentAccumulator } from './AscentAccumulator.js';
import { SensorAccumulator } from './averages.js';
import { MovingTimeAccumulator } from './MovingTimeAccumulator.js';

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

/** The running totals of a recording, whose `distM` and `eleM` are filtered already. */
export class ActivityAccumulator {
  elevation = new AscentAccumulator();
  sensors = new SensorAccumulator();
  distanceCount = 0;

  constructor({ sport, isIndoor }) {
    const { elevation } = this;
    this.motion = new MovingTimeAccumulator({
      sport,
      hasPositions: !isIndoor,
      getClimbM: () => elevation.ascentM + elevation.descentM,
      hasDelayedSteps: true,
    });
  }

  addPoint(series, index) {
    if (series.distM[index] >= 0) this.distanceCount++;
    this.elevation.addSamples(series.eleM, index, index + 1);
    this.motion.addPoints(series.t, series.distM, index, index + 1);
    this.sensors.addPoints(series, index, index + 1);
  }

  /** Separates the next point from the previous one, as a pause does. */
  addBreak() {
    for (const part of [this.motion, this.elevation, this.sensors]) part.addBreak();
  }

  /** Null until two points have a distance. */
  getMovingTimeS() {
    return this.distanceCount > 1 ? this.motion.getMovingTimeS() : null;
  }
}
