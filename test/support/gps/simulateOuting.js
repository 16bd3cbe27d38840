import { randomLcg } from 'd3-random';
import { createReceiverModel, getDriftSigmaM } from './createReceiverModel.js';
import { simulateMotion } from './simulateMotion.js';

/** A generator for an integer `seed`. Nearby seeds give an LCG correlated output unless mixed. */
export const createRandom = seed => randomLcg((Math.imul(seed, 0x9e3779b1) >>> 0) / 2 ** 32);

/** Returns the noisy fixes of one outing, each with its time `t`, and its true totals. */
export function simulateOuting({ seed, durationS, missingSpeed, ...motionOptions }) {
  const random = createRandom(seed);
  const motion = simulateMotion({ ...motionOptions, random });
  const sigmaM = getDriftSigmaM(motionOptions.routeName);
  const measure = createReceiverModel({ random, sigmaM, missingSpeed });
  const states = Array.from({ length: durationS + 1 }, () => motion.next().value);
  const climbs = states.slice(1).map((state, index) => state.altitudeM - states[index].altitudeM);
  return {
    fixes: states.map((state, t) => ({ t, ...measure(state) })),
    distanceM: states.at(-1).distanceM - states[0].distanceM,
    ascentM: climbs.reduce((sum, climbM) => sum + Math.max(0, climbM), 0),
  };
}
