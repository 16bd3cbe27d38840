import { clamp } from 'es-toolkit/math';
import { computeOffset, offsetPosition } from '../../calc/geo.js';
import { createMovingAverage } from './createMovingAverage.js';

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

const NOISE_WINDOW_LENGTH = 240;
// Third differences of position, written as weights on consecutive displacements. They cancel steady
// velocity and acceleration and leave noise. With a variance of `drift` a step for the random walk
// and `jitter` for the white noise, their variance is 6 * lag * drift + 20 * jitter.
const LAG_1_WEIGHTS = [0, 0, 0, 1, -2, 1];
const LAG_2_WEIGHTS = [1, 1, -2, -2, 1, 1];
// A sharp turn also leaves a large third difference, so values are limited to this multiple of the mean.
const OUTLIER_RATIO = 6;
const OUTLIER_FLOOR_M2 = 4;
const INTERVAL_TOLERANCE = 0.25;

function createDifferenceVariance(weights) {
  const average = createMovingAverage(NOISE_WINDOW_LENGTH);
  return function addDisplacements(displacements) {
    let eastM = 0;
    let northM = 0;
    for (let index = 0; index < weights.length; index += 1) {
      eastM += weights[index] * displacements[index].eastM;
      northM += weights[index] * displacements[index].northM;
    }
    const limit = OUTLIER_FLOOR_M2 + OUTLIER_RATIO * average.getMean();
    return average.addValue(Math.min(limit, (eastM * eastM + northM * northM) / 2));
  };
}

/**
 * Measures position noise from the fixes themselves, because reported accuracy says how far off a fix
 * may be, not how much it differs from the next. Returns `addDisplacement(offset, intervalS)`, whose
 * result holds the variances for one axis: `driftM2PerS` (random walk) and `jitterM2` (white noise).
 */
function createNoiseEstimator() {
  const addToLag1 = createDifferenceVariance(LAG_1_WEIGHTS);
  const addToLag2 = createDifferenceVariance(LAG_2_WEIGHTS);
  let displacements = [];
  let lastIntervalS = 0;
  let noise = { driftM2PerS: 0, jitterM2: 0 };

  return function addDisplacement(offset, intervalS) {
    if (Math.abs(intervalS - lastIntervalS) > INTERVAL_TOLERANCE * intervalS) displacements = [];
    lastIntervalS = intervalS;
    displacements.push(offset);
    if (displacements.length < LAG_2_WEIGHTS.length) return noise;

    const lag1Variance = addToLag1(displacements);
    const lag2Variance = addToLag2(displacements);
    displacements.shift();
    const driftM2 = clamp(lag2Variance - lag1Variance, 0, lag1Variance) / 6;
    noise = { driftM2PerS: driftM2 / intervalS, jitterM2: (lag1Variance - 6 * driftM2) / 20 };
    return noise;
  };
}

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
