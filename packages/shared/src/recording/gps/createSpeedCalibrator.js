const MEMORY_S = 1200;
const SHORTER_TOLERANCE = 0.025;
const LONGER_TOLERANCE = 0.02;
const TOLERANCE_PER_NOISE = 0.1;

/**
 * A receiver measures speed from the Doppler shift, which position noise does not affect, but some
 * phones report it consistently low or high. Returns `calibrateStepM(step)`, which scales the step measured
 * from speed only as far as needed to keep its long-term sum between the lengths of the smoothed
 * path, which cuts corners, and of the raw path, which noise lengthens.
 */
export function createSpeedCalibrator() {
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
    const decay = MEMORY_S / (MEMORY_S + intervalS);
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
