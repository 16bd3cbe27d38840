import { roundOrNull } from '../calc/rounding.js';
import { BEST_DISTANCES_M, BEST_POWER_DURATIONS_S } from '../constants/training.js';
import { findExtremeIncrease } from './cumulativeWindow.js';
import { integratePower } from './power.js';

export const BEST_SERIES_NAMES = ['distM', 'powerW'];

function isMonotonic(times) {
  for (let index = 1, { length } = times; index < length; index++) {
    if (times[index] < times[index - 1]) return false;
  }
  return true;
}

// A clock that steps back must not shorten a best, and a point out of order must not lengthen it.
function toMonotonicTimes(times) {
  const monotonicTimes = new Float64Array(times.length);
  let latestTimeS = times[0];
  for (let index = 1, { length } = times; index < length; index++) {
    const isLatest = times[index] > latestTimeS;
    const intervalS = times[index] - (isLatest ? latestTimeS : times[index - 1]);
    if (isLatest) latestTimeS = times[index];
    monotonicTimes[index] = monotonicTimes[index - 1] + (intervalS > 0 ? intervalS : 0);
  }
  return monotonicTimes;
}

function computeDistanceBests({ t, distM }) {
  const times = isMonotonic(t) ? t : toMonotonicTimes(t);
  return Object.entries(BEST_DISTANCES_M).flatMap(([key, distanceM]) => {
    const valueS = roundOrNull(findExtremeIncrease(distM, times, distanceM, false), 1);
    return valueS > 0 ? [{ kind: 'distance', key, valueS }] : [];
  });
}

function computePowerBests(series, breakFlags) {
  const { energiesJ, times } = integratePower(series, breakFlags, { skipsGaps: false });
  return Object.entries(BEST_POWER_DURATIONS_S).flatMap(([key, durationS]) => {
    const energyJ = findExtremeIncrease(times, energiesJ, durationS, true);
    return energyJ > 0 ? [{ kind: 'power', key, valueW: roundOrNull(energyJ / durationS, 1) }] : [];
  });
}

/** The fastest distances and highest mean powers, over elapsed time. */
export function computeBests(series, breakFlags) {
  return [
    ...(series.distM ? computeDistanceBests(series) : []),
    ...(series.powerW ? computePowerBests(series, breakFlags) : []),
  ];
}
