import { clamp } from 'es-toolkit/math';
import { createMovingAverage } from './createMovingAverage.js';

const WINDOW_LENGTH = 240;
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
  const average = createMovingAverage(WINDOW_LENGTH);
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
export function createNoiseEstimator() {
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
