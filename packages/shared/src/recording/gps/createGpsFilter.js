import { computeSeparationM, isValidPosition } from '../../calc/geo.js';
import { createAltitudeFilter } from './createAltitudeFilter.js';
import { createJumpDetector } from './createJumpDetector.js';
import { createMovingAverage } from './createMovingAverage.js';
import { createOdometer } from './createOdometer.js';
import { SPORT_PROFILES } from './sportProfiles.js';

const MAX_ACCURACY_M = 50;
const MIN_DRIFT_RADIUS_M = 20;
const DRIFT_RADIUS_PER_ACCURACY = 4;
// Speed is averaged over the fixes that cover this distance at the sport's slowest usual pace.
const SPEED_WINDOW_M = 14;

const MAX_PENDING_S = 20;

/**
 * Labels each sample as moving or stationary with a cumulative-sum test. `evidence` is positive for
 * movement, and a sum of 1 against the current state changes it. Samples are held back while the sum
 * is undecided, so a change applies from where it began. `onSample(sample, isMoving)` gets them in order.
 */
function createMotionDetector(onSample) {
  let isMoving = false;
  let contraryEvidence = 0;
  let pendingSamples = [];

  function releaseSamples(shouldChangeState) {
    if (shouldChangeState) isMoving = !isMoving;
    const samples = pendingSamples;
    pendingSamples = [];
    contraryEvidence = 0;
    for (const sample of samples) onSample(sample, isMoving);
  }

  const flush = () => releaseSamples(contraryEvidence > 0.5);

  return {
    flush,
    addSample(sample, evidence) {
      pendingSamples.push(sample);
      contraryEvidence += isMoving ? -evidence : evidence;
      const isDecided = contraryEvidence <= 0 || contraryEvidence >= 1;
      if (isDecided || sample.t - pendingSamples[0].t >= MAX_PENDING_S) flush();
    },
  };
}

/**
 * Turns fixes `{t, lat, lon, accuracyM, altitudeM, altitudeAccuracyM, speedMps}`, with `t` in
 * increasing seconds, into points `{t, lat, lon, eleM, speedMps, stepM, lagM, isMoving}` for
 * `onPoint`. `lagM` is how far the smoothed path trails the athlete. A point can follow its fix by
 * some seconds while it is unclear whether the athlete has stopped or started.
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
  let speedAverage = null;
  let lastFix = null;

  // Without satellites, a phone can go on reporting its last position with new timestamps and a
  // worsening accuracy. Taking that for a stop would make the tunnel's exit an impossible jump.
  const isHeldPosition = fix =>
    fix.lat === lastFix?.lat &&
    fix.lon === lastFix.lon &&
    fix.accuracyM > lastFix.accuracyM &&
    lastFix.speedMps > profile.stopSpeedMps;

  // Progress slower than the stop speed, as on a scramble, counts once drift cannot explain it.
  function measureSlowProgressM({ position: nextPosition, fix }) {
    const distanceM = computeSeparationM(position, nextPosition);
    const radiusM = Math.max(MIN_DRIFT_RADIUS_M, DRIFT_RADIUS_PER_ACCURACY * fix.accuracyM);
    return distanceM > radiusM ? distanceM : 0;
  }

  function smoothSpeed(sample, isMoving) {
    if (!isMoving || sample.fixClass === 'start') {
      speedAverage = null;
      return 0;
    }
    speedAverage ??= createMovingAverage(SPEED_WINDOW_M / profile.slowSpeedMps);
    return speedAverage.addValue(sample.speedMps);
  }

  function emitSample(sample, isMoving) {
    if (sample.fixClass !== 'reachable') position = sample.position;
    const stepM = isMoving ? sample.stepM : measureSlowProgressM(sample);
    if (stepM > 0) position = sample.position;
    onPoint({
      t: sample.t,
      lat: position.lat,
      lon: position.lon,
      eleM: filterAltitude(sample.fix, stepM),
      speedMps: smoothSpeed(sample, isMoving),
      stepM,
      lagM: isMoving ? sample.lagM : 0,
      isMoving,
    });
  }

  return {
    /** Returns null if the fix is used, and otherwise 'inaccurate', 'impossible' or 'repeated'. */
    addFix(fix) {
      if (!(fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M)) return 'inaccurate';
      if (!isValidPosition(fix)) return 'impossible';
      if (isHeldPosition(fix)) return 'repeated';
      const fixClass = jumpDetector.classifyFix(fix);
      if (fixClass === 'jump') return 'impossible';
      lastFix = fix;
      const step = measureByClass[fixClass](fix);
      motionDetector.addSample({ t: fix.t, fix, fixClass, ...step }, step.evidence);
      return null;
    },

    /** Emits the points that are held back. */
    flush: motionDetector.flush,

    /** Ends the path, so that nothing bridges to the next fix. */
    endPath() {
      motionDetector.flush();
      jumpDetector.reset();
      filterAltitude = createAltitudeFilter(profile);
    },
  };
}
