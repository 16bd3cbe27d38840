import { computeDistanceM } from '../calc/geo.js';
import { createAltitudeFilter } from './createAltitudeFilter.js';
import { createJumpDetector } from './createJumpDetector.js';
import { createMotionDetector } from './createMotionDetector.js';
import { createOdometer } from './createOdometer.js';
import { SPORT_PROFILES } from './sportProfiles.js';

export const MAX_ACCURACY_M = 50;
const MIN_DRIFT_RADIUS_M = 20;
const DRIFT_RADIUS_PER_ACCURACY = 4;

/**
 * Turns fixes `{t, lat, lon, accuracyM, altitudeM, altitudeAccuracyM, speedMps}`, with `t` in
 * increasing seconds, into points `{t, lat, lon, eleM, stepM, isMoving}` for `onPoint`. A point can
 * follow its fix by some seconds while it is unclear whether the athlete has stopped or started.
 */
export function createGpsFilter(sport, onPoint) {
  const profile = SPORT_PROFILES[sport];
  const jumpDetector = createJumpDetector(profile);
  const odometer = createOdometer(profile);
  const motionDetector = createMotionDetector(emitSample);
  const measureByClass = {
    start: odometer.startAt,
    relocated: odometer.relocateTo,
    reachable: odometer.moveTo,
  };
  let filterAltitude = createAltitudeFilter(profile);
  let position = null;
  let lagM = 0;

  // Progress slower than the stop speed, as on a scramble, counts once drift cannot explain it.
  function measureCreepM({ position: { lat, lon }, fix }) {
    const distanceM = computeDistanceM(position.lat, position.lon, lat, lon);
    const radiusM = Math.max(MIN_DRIFT_RADIUS_M, DRIFT_RADIUS_PER_ACCURACY * fix.accuracyM);
    return distanceM > radiusM ? distanceM : 0;
  }

  function emitSample(sample, isMoving) {
    if (sample.fixClass !== 'reachable') position = sample.position;
    const stepM = isMoving ? sample.stepM : measureCreepM(sample);
    if (stepM > 0) position = sample.position;
    lagM = isMoving ? sample.lagM : 0;
    const eleM = filterAltitude(sample.fix, stepM);
    onPoint({ t: sample.t, lat: position.lat, lon: position.lon, eleM, stepM, isMoving });
  }

  return {
    /** Returns null if the fix is used, and otherwise 'inaccurate' or 'impossible'. */
    addFix(fix) {
      if (!(fix.accuracyM <= MAX_ACCURACY_M)) return 'inaccurate';
      const fixClass = jumpDetector.classifyFix(fix);
      if (fixClass === 'jump') return 'impossible';
      const step = measureByClass[fixClass](fix);
      motionDetector.addSample({ ...step, t: fix.t, fix, fixClass }, step.evidence);
      return null;
    },

    /** Emits the points that are held back. */
    flush: motionDetector.flush,

    /** Ends the path, so that nothing bridges to the next fix. Returns the distance not yet emitted. */
    endPath() {
      motionDetector.flush();
      jumpDetector.reset();
      filterAltitude = createAltitudeFilter(profile);
      const remainingM = lagM;
      lagM = 0;
      return remainingM;
    },
  };
}
