import { createMovingAverage } from './createMovingAverage.js';
import { createNoiseEstimator } from './createNoiseEstimator.js';
import { computeOffset, offsetPosition } from './localPlane.js';

// Smoothing is just strong enough to keep the noise in a step at this fraction of its length.
const TARGET_NOISE_RATIO = 0.27;
const LAG_PER_ACCURACY = 0.3;
const MAX_LAG_S = 15;
const SPEED_WINDOW_LENGTH = 8;
const ACCURACY_WINDOW_LENGTH = 60;
// A fix that is this much less accurate than recent ones gets less weight.
const POOR_ACCURACY_RATIO = 1.5;
// Sideways movement beyond this multiple of the noise variance is a turn. Both values are empirical.
const TURN_SIGNIFICANCE = 3;
const TURN_WEIGHT = 3;

/**
 * Smooths positions with an exponential filter whose strength follows the measured noise, the
 * reported accuracy and the speed. A smoothed step is too long by the noise across it and too short by
 * the corners that it cuts, so the step's length is corrected for both.
 */
export function createPathSmoother({ slowSpeedMps }) {
  const addDisplacement = createNoiseEstimator();
  const speedAverage = createMovingAverage(SPEED_WINDOW_LENGTH);
  const accuracyAverage = createMovingAverage(ACCURACY_WINDOW_LENGTH);
  let position;
  let lastFix;
  let lastHeading;
  let sidewaysM;

  function computeGain({ accuracyM }, intervalS, { driftM2PerS, jitterM2 }) {
    const speedMps = Math.max(slowSpeedMps, speedAverage.getMean());
    const noiseLagS = ((driftM2PerS + jitterM2) / (TARGET_NOISE_RATIO * speedMps) ** 2 - 1) / 2;
    const accuracyLagS = (LAG_PER_ACCURACY * accuracyM) / speedMps;
    const accuracyRatio = accuracyM / (POOR_ACCURACY_RATIO * accuracyAverage.addValue(accuracyM));
    const lagS = Math.max(noiseLagS, accuracyLagS) * Math.max(1, accuracyRatio ** 2);
    return intervalS / (intervalS + Math.min(lagS, MAX_LAG_S));
  }

  function computeTurnLossM2(heading, offsetM, gain, variance) {
    sidewaysM += gain * (Math.sin(heading - (lastHeading ?? heading)) * offsetM - sidewaysM);
    lastHeading = heading;
    // On a circle, the filter loses the first term and a chord between two fixes loses the second.
    const lossRatio = 1 - gain + (gain * gain) / 12;
    return TURN_WEIGHT * lossRatio * Math.max(0, sidewaysM ** 2 - TURN_SIGNIFICANCE * variance);
  }

  return {
    /** Starts a new path at `fix`. */
    reset(fix) {
      position = fix;
      lastFix = fix;
      lastHeading = null;
      sidewaysM = 0;
    },

    /** Returns the smoothed `position`, the `stepM` to it, and that step's noise and lag. */
    addFix(fix) {
      const intervalS = fix.t - lastFix.t;
      const noise = addDisplacement(computeOffset(lastFix, fix), intervalS);
      const gain = computeGain(fix, intervalS, noise);
      const { eastM, northM } = computeOffset(position, fix);
      position = offsetPosition(position, { eastM: gain * eastM, northM: gain * northM });
      lastFix = fix;

      const offsetM = Math.hypot(eastM, northM);
      const variance =
        (gain * noise.driftM2PerS * intervalS + 2 * gain * gain * noise.jitterM2) / (2 - gain);
      const turnLossM2 = computeTurnLossM2(Math.atan2(northM, eastM), offsetM, gain, variance);
      const stepM = Math.sqrt(Math.max(0, (gain * offsetM) ** 2 - variance + turnLossM2));
      speedAverage.addValue(stepM / intervalS);
      return { position, stepM, stepNoiseM: Math.sqrt(variance), gain, lagM: (1 - gain) * offsetM };
    },
  };
}
