// A cumulative distance drops at most once a lap, where some devices reset it.
const MAX_DROP_RATIO = 0.9;
const MIN_DROP_FRACTION = 0.2;
const MIN_DROP_COUNT = 5;

/** Makes `distM` cumulative, in place, if each value is the distance since the previous point. */
export function accumulateStepDistances({ distM = [] }, lapCount) {
  let dropCount = 0;
  for (let index = 1; index < distM.length; index++) {
    if (distM[index] > 0 && distM[index] < MAX_DROP_RATIO * distM[index - 1]) dropCount++;
  }
  if (dropCount - lapCount < Math.max(MIN_DROP_COUNT, MIN_DROP_FRACTION * distM.length)) return;
  for (let index = 1; index < distM.length; index++) {
    distM[index] = (distM[index] || 0) + (distM[index - 1] || 0);
  }
}
