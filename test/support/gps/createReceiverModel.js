import { offsetPosition } from '@lapwing/shared/calc/geo.js';
import { randomNormal } from 'd3-random';
import { createGaussMarkov } from './simulateMotion.js';

const DRIFT_TIME_CONSTANT_S = 30;
const WHITE_NOISE_M = 0.5;
const JUMP_PROBABILITY = 1 / 600;
const SPEED_NOISE_MPS = 0.3;
// Phones report the radius that holds 68% of fixes, which is 1.5 times the sigma of one axis.
const ACCURACY_PER_SIGMA = 1.5;
const VERTICAL_SIGMA_RATIO = 1.5;

export const getDriftSigmaM = routeName => (routeName === 'cityBlocks' ? 6 : 3);

/**
 * Returns `simulateFix(truth)`, which turns one second's true state into a noisy fix without `timeMs`.
 * `missingSpeed` is undefined for a receiver that reports speed, and otherwise the value that stands
 * for "unknown": null on iOS, 0 on Android.
 */
export function createReceiverModel({ random, sigmaM, missingSpeed }) {
  const drawNormal = randomNormal.source(random)();
  const [getEastDrift, getNorthDrift, getAltitudeDrift, getAccuracyError] = [
    sigmaM,
    sigmaM,
    sigmaM * VERTICAL_SIGMA_RATIO,
    0.2,
  ].map(sigma => createGaussMarkov(random, sigma, DRIFT_TIME_CONSTANT_S));

  return function simulateFix(truth) {
    const jumpM = random() < JUMP_PROBABILITY ? 50 + 150 * random() : 0;
    const jumpAngle = 2 * Math.PI * random();
    const speedMps = Math.abs(truth.speedMps + SPEED_NOISE_MPS * drawNormal());
    return {
      ...offsetPosition(truth, {
        eastM: getEastDrift() + WHITE_NOISE_M * drawNormal() + jumpM * Math.cos(jumpAngle),
        northM: getNorthDrift() + WHITE_NOISE_M * drawNormal() + jumpM * Math.sin(jumpAngle),
      }),
      accuracyM: sigmaM * ACCURACY_PER_SIGMA * Math.exp(getAccuracyError()),
      altitudeM: truth.altitudeM + getAltitudeDrift() + WHITE_NOISE_M * drawNormal(),
      altitudeAccuracyM: sigmaM * VERTICAL_SIGMA_RATIO,
      speedMps: missingSpeed === undefined ? speedMps : missingSpeed,
    };
  };
}
