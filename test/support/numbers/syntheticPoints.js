import { randomNormal } from 'd3-random';
import { expect } from 'vitest';
import { createRandom } from '../gps/simulateOuting.js';
import { buildPointDraft, deriveNumbers } from './deriveNumbers.js';

export const derivePoints = (...args) => deriveNumbers(buildPointDraft(...args));
export const isDuring = (t, startS, durationS) => t >= startS && t < startS + durationS;
export const closeTo = (expected, tolerance) =>
  expect.closeTo(expected, -Math.log10(2 * tolerance));

/** Returns `getNoise()` for successive seconds, which forgets its past in `timeConstantS`. */
export function createNoise(seed, sigma, timeConstantS = 0) {
  const getNormal = randomNormal.source(createRandom(seed))(0, sigma);
  const retention = Math.exp(-1 / timeConstantS);
  let noise = getNormal();
  return () => (noise = retention * noise + Math.sqrt(1 - retention ** 2) * getNormal());
}
