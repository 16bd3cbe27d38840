import { sumBy } from 'es-toolkit/math';
import { createGpsFilter } from './gps/createGpsFilter.js';
import { MIN_GAP_S } from './gps/gpsQuality.js';

// Sensors report up to four times a second. The margin below 1 s absorbs the jitter of a 1 Hz sensor.
const MIN_POINT_INTERVAL_S = 0.8;
// A step's duration and its entry's time come from two readings of the clock.
const MAX_CLOCK_SKEW_S = 0.05;

/** The share of `step`, which covers the `durationS` before its `t`, that lies after `startS`. */
function measureStepAfterM({ t, distanceM, durationS }, startS) {
  const overlapS = startS - (t - durationS);
  return overlapS <= MAX_CLOCK_SKEW_S
    ? distanceM
    : distanceM * Math.max(0, 1 - overlapS / durationS);
}

/**
 * The GPS filter, with a sensor's steps `{distanceM, durationS, speedMps}` in place of fixes wherever
 * there are none: indoors, before the first fix and in a gap. Such a point's position is NaN.
 */
export function createMotionFilter(sport, onPoint) {
  const gpsFilter = createGpsFilter(sport, emitGpsPoint);
  let pendingSteps = [];
  let lastFixTimeS = -Infinity;
  let lastGpsTimeS = -Infinity;
  let lastPointTimeS = -Infinity;
  let measuredUntilS = null;
  // Measured since the last point; after a GPS point, the distance by which it trails the athlete.
  let unreportedM = 0;
  let bridgedM = 0;

  function emitSensorPoint({ t, speedMps }) {
    const stepM = unreportedM;
    const isMoving = stepM > 0 || speedMps > 0;
    unreportedM = 0;
    bridgedM += stepM;
    lastPointTimeS = t;
    onPoint({ t, lat: NaN, lon: NaN, eleM: null, speedMps, stepM, lagM: 0, isMoving });
  }

  function releaseSteps() {
    for (const step of pendingSteps.splice(0)) {
      unreportedM += measureStepAfterM(step, measuredUntilS);
      measuredUntilS = step.t;
      if (step.t - lastPointTimeS >= MIN_POINT_INTERVAL_S) emitSensorPoint(step);
    }
  }

  // The straight line across a gap is a lower bound, which applies if the sensor failed too.
  function measureGapEndM({ t, stepM }) {
    const steps = pendingSteps.filter(step => step.t <= t);
    const sensorM = unreportedM + sumBy(steps, step => measureStepAfterM(step, measuredUntilS));
    return Math.max(stepM - bridgedM, sensorM);
  }

  function emitGpsPoint(point) {
    const { t, lagM } = point;
    if (t - lastGpsTimeS >= MIN_GAP_S || bridgedM > 0) point.stepM = measureGapEndM(point);
    while (pendingSteps[0]?.t <= t) pendingSteps.shift();
    lastGpsTimeS = lastPointTimeS = measuredUntilS = t;
    unreportedM = lagM;
    bridgedM = 0;
    onPoint(point);
  }

  return {
    flush: gpsFilter.flush,

    addFix(fix) {
      const rejection = gpsFilter.addFix(fix);
      if (!rejection) lastFixTimeS = fix.t;
      return rejection;
    },

    addStep(t, step) {
      // Only a sensor that moves takes over from GPS; one that stays still may not be in use.
      if (step.distanceM === 0 && bridgedM === 0 && lastFixTimeS > -Infinity) return;
      // Like its first fix, a path's first step adds nothing: it can reach back into a pause.
      measuredUntilS ??= t;
      pendingSteps.push({ t, ...step });
      if (t - lastFixTimeS < MIN_GAP_S) return;
      gpsFilter.flush();
      releaseSteps();
    },

    endPath() {
      gpsFilter.endPath();
      pendingSteps = [];
      measuredUntilS = null;
      lastFixTimeS = lastGpsTimeS = -Infinity;
      unreportedM = bridgedM = 0;
    },
  };
}
