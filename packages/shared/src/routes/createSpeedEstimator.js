import { median } from 'es-toolkit/math';

const MAX_STEP_COUNT = 200;
// Each step weighs this much relative to the next one.
const WEIGHT_DECAY = 0.985;
// A step below this fraction of the median speed includes a stop.
const MIN_SPEED_RATIO = 0.5;

/** Estimates the speed at which an athlete advances along a route between stops. */
export function createSpeedEstimator() {
  const steps = [];

  return {
    addStep(advanceM, durationS) {
      if (durationS <= 0) return;
      if (steps.length === MAX_STEP_COUNT) steps.shift();
      steps.push({ advanceM, durationS, speedMps: advanceM / durationS });
    },

    /**
     * The speed over the last `stepCount` steps, or 0 without any. It is a ratio of sums, in which the
     * position errors of consecutive steps cancel.
     */
    getSpeedMps(stepCount = MAX_STEP_COUNT) {
      const lastSteps = steps.slice(-stepCount);
      const minSpeedMps = MIN_SPEED_RATIO * median(lastSteps.map(({ speedMps }) => speedMps));
      let sumM = 0;
      let sumS = 0;
      for (const { advanceM, durationS, speedMps } of lastSteps) {
        if (speedMps < minSpeedMps) continue;
        sumM = WEIGHT_DECAY * sumM + advanceM;
        sumS = WEIGHT_DECAY * sumS + durationS;
      }
      return sumS && sumM / sumS;
    },
  };
}
