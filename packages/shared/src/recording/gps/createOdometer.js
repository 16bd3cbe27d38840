import { computeSeparationM } from '../../calc/geo.js';
import { createPathSmoother } from './createPathSmoother.js';
import { createScatterDetector } from './createScatterDetector.js';
import { createSpeedCalibrator } from './createSpeedCalibrator.js';
import { MIN_GAP_S } from './gpsQuality.js';

// The distance gained on, or lost to, the stop speed that proves a start or a stop.
const DECISIVE_DISTANCE_M = 1.5;
const STOP_SPEED_PER_NOISE = 1.6;
const DECISIVE_DISTANCE_PER_NOISE = 1.5;
// Weak enough that the few seconds around a U-turn do not prove a stop.
const SCATTER_EVIDENCE = -0.15;

/**
 * Measures the step to each fix: from reported speed where there is one, otherwise along the smoothed
 * path. Each method returns `{position, stepM, evidence, lagM}`, where `evidence` is the input of the
 * motion detector and `lagM` is the distance by which the steps trail the athlete.
 */
export function createOdometer(profile) {
  const pathSmoother = createPathSmoother(profile);
  const calibrateStepM = createSpeedCalibrator();
  const isScattering = createScatterDetector(profile);
  let lastFix;
  let lastStep;

  function createStep(fix, { position = fix, stepM, evidence = 0, lagM = 0 }) {
    const speedMps = stepM > 0 ? stepM / (fix.t - lastFix.t) : 0;
    lastFix = fix;
    lastStep = { position, stepM, evidence, lagM, speedMps };
    return lastStep;
  }

  const computeEvidence = (stepM, intervalS) =>
    (stepM - profile.stopSpeedMps * intervalS) / DECISIVE_DISTANCE_M;

  function restartAt(fix, stepM) {
    pathSmoother.reset(fix);
    return createStep(fix, { stepM, evidence: computeEvidence(stepM, fix.t - lastFix.t) });
  }

  function measureFromSpeed(fix, intervalS, { position, stepM: pathStepM, stepNoiseM }) {
    const speedStepM = (((lastFix.speedMps ?? fix.speedMps) + fix.speedMps) / 2) * intervalS;
    const evidence = computeEvidence(speedStepM, intervalS);
    const stepM =
      evidence > 0
        ? calibrateStepM({
            speedStepM,
            pathStepM,
            rawStepM: computeSeparationM(lastFix, fix),
            stepNoiseM,
            intervalS,
            accuracyM: fix.accuracyM,
          })
        : speedStepM;
    return createStep(fix, { position, stepM, evidence });
  }

  function measureFromPath(fix, intervalS, { position, stepM, stepNoiseM, gain, lagM }) {
    const stopStepM = Math.max(profile.stopSpeedMps * intervalS, STOP_SPEED_PER_NOISE * stepNoiseM);
    const decisiveM = DECISIVE_DISTANCE_M + (DECISIVE_DISTANCE_PER_NOISE * stepNoiseM) / gain;
    const maxEvidence = isScattering(fix) ? SCATTER_EVIDENCE : Infinity;
    const evidence = Math.min(maxEvidence, (stepM - stopStepM) / decisiveM);
    return createStep(fix, { position, stepM, lagM, evidence });
  }

  return {
    startAt(fix) {
      pathSmoother.reset(fix);
      return createStep(fix, { stepM: 0 });
    },

    /** The positions before and after a relocation disagree, so the last speed gives the step. */
    relocateTo: fix => restartAt(fix, (fix.speedMps || lastStep.speedMps) * (fix.t - lastFix.t)),

    moveTo(fix) {
      const intervalS = fix.t - lastFix.t;
      if (intervalS >= MIN_GAP_S)
        return restartAt(fix, lastStep.lagM + computeSeparationM(lastFix, fix));
      // Android reports an unknown speed as 0, so only the path can tell whether 0 is true.
      const measure = fix.speedMps > 0 ? measureFromSpeed : measureFromPath;
      return measure(fix, intervalS, pathSmoother.addFix(fix));
    },
  };
}
