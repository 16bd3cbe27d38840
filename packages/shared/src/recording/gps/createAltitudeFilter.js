import { clamp } from 'es-toolkit/math';
import { createMovingAverage } from './createMovingAverage.js';

const DEFAULT_ACCURACY_M = 5;
const MAX_ACCURACY_M = 50;
const ACCURACY_WINDOW_LENGTH = 120;
const THRESHOLD_PER_ACCURACY = 3;
const MIN_THRESHOLD_M = 3;
const MAX_THRESHOLD_M = 30;
const MAX_CATCH_UP_GRADE = 0.1;

/**
 * GPS altitude wanders by metres over minutes, which smoothing alone leaves as false climbs. The
 * result therefore follows the smoothed altitude in one direction only, and reverses once that has
 * moved back by more than its accuracy explains. Returns `filterAltitude(sample, stepM)`.
 */
export function createAltitudeFilter({ altitudeSmoothingS }) {
  const accuracyAverage = createMovingAverage(ACCURACY_WINDOW_LENGTH);
  let firstTimeS = null;
  let lastTimeS;
  let smoothedM = 0;
  let extremeM = null;
  let direction = 0;
  let outputM = null;

  function followTrend(thresholdM) {
    const differenceM = smoothedM - extremeM;
    if (Math.abs(differenceM) > thresholdM) direction = Math.sign(differenceM);
    if (Math.sign(differenceM) === direction) extremeM = smoothedM;
  }

  return function filterAltitude({ t, altitudeM, altitudeAccuracyM }, stepM) {
    const accuracyM = altitudeAccuracyM ?? DEFAULT_ACCURACY_M;
    if (altitudeSmoothingS === null || altitudeM == null || accuracyM > MAX_ACCURACY_M) return null;
    firstTimeS ??= t - 1;
    const intervalS = t - (lastTimeS ?? firstTimeS);
    const windowS = Math.min(altitudeSmoothingS + intervalS, t - firstTimeS);
    const changeM = ((altitudeM - smoothedM) * intervalS) / windowS;
    const thresholdM = THRESHOLD_PER_ACCURACY * accuracyAverage.addValue(accuracyM);
    smoothedM += changeM;
    lastTimeS = t;
    if (t - firstTimeS < altitudeSmoothingS / 2) return null;

    extremeM ??= smoothedM;
    outputM ??= smoothedM;
    followTrend(clamp(thresholdM, MIN_THRESHOLD_M, MAX_THRESHOLD_M));
    // After a reversal the result catches up along a slope, not in one step.
    const maxChangeM = stepM > 0 ? Math.abs(changeM) + MAX_CATCH_UP_GRADE * stepM : 0;
    outputM += clamp(extremeM - outputM, -maxChangeM, maxChangeM);
    return outputM;
  };
}
