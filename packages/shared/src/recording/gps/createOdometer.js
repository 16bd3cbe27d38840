import { computeSeparationM } from '../../calc/geo.js';
import { createPathSmoother } from './createPathSmoother.js';
import { MIN_GAP_S } from './gpsQuality.js';

// The distance gained on, or lost to, the stop speed that proves a start or a stop.
const DECISIVE_DISTANCE_M = 1.5;
const STOP_SPEED_PER_NOISE = 1.6;
const DECISIVE_DISTANCE_PER_NOISE = 1.5;
// Weak enough that the few seconds around a U-turn do not prove a stop.
const SCATTER_EVIDENCE = -0.15;

const SCATTER_WINDOW_S = 12;
const MAX_SCATTER_STRAIGHTNESS = 0.2;

const CALIBRATION_WINDOW_S = 1200;
const SHORTER_TOLERANCE = 0.025;
const LONGER_TOLERANCE = 0.02;
const TOLERANCE_PER_NOISE = 0.1;

/**
 * Returns `isScattering(fix)`: true while recent fixes scatter with little net displacement. This
 * holds within seconds when noise sets in, as under a roof, long before the noise estimate follows.
 */
function createScatterDetector({ stopSpeedMps }) {
  const samples = [];
  return function isScattering(fix) {
    const { t, lat, lon } = fix;
    const last = samples.at(-1);
    const pathM = last ? last.pathM + computeSeparationM(last, fix) : 0;
    samples.push({ t, lat, lon, pathM });
    while (t - samples[0].t > SCATTER_WINDOW_S) samples.shift();
    const [first] = samples;
    const limitM = Math.min(
      stopSpeedMps * (t - first.t),
      MAX_SCATTER_STRAIGHTNESS * (pathM - first.pathM),
    );
    return computeSeparationM(first, fix) < limitM;
  };
}

/**
 * A receiver measures speed from the Doppler shift, which position noise does not affect, but some
 * phones report it consistently low or high. Returns `calibrateStepM(step)`, which scales the step measured
 * from speed only as far as needed to keep its long-term sum between the lengths of the smoothed
 * path, which cuts corners, and of the raw path, which noise lengthens.
 */
function createSpeedCalibrator() {
  let speedSumM = 0;
  let pathSumM = 0;
  let rawSumM = 0;
  let noiseSumM = 0;

  return function calibrateStepM({
    speedStepM,
    pathStepM,
    rawStepM,
    stepNoiseM,
    intervalS,
    accuracyM,
  }) {
    const decay = CALIBRATION_WINDOW_S / (CALIBRATION_WINDOW_S + intervalS);
    speedSumM = decay * speedSumM + speedStepM;
    pathSumM = decay * pathSumM + pathStepM;
    rawSumM = decay * rawSumM + rawStepM;
    noiseSumM = decay * noiseSumM + stepNoiseM;
    const marginM = 2 * accuracyM + TOLERANCE_PER_NOISE * noiseSumM;
    const minSumM = pathSumM * (1 - SHORTER_TOLERANCE) - marginM;
    const maxSumM = rawSumM * (1 + LONGER_TOLERANCE) + marginM;
    return (speedStepM * Math.max(minSumM, Math.min(maxSumM, speedSumM))) / speedSumM;
  };
}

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
