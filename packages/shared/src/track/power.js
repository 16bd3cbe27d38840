import { defineSteps, visitInSteps } from '../steps.js';

const ROLLING_WINDOW_S = 30;
// A longer interval is a dropout or an unmarked pause, and its sample stands for one second.
const MAX_POWER_INTERVAL_S = 15;
// An interval of more than this many usual ones is a short dropout, filled with its lower neighbour.
const DROPOUT_INTERVAL_RATIO = 2.5;
const USUAL_INTERVAL_GAIN = 0.25;
const TIME_RESOLUTION_S = 0.1;

function approachInterval(usualIntervalS, intervalS) {
  const changeS = intervalS - usualIntervalS;
  return Math.abs(changeS) < TIME_RESOLUTION_S
    ? intervalS
    : usualIntervalS + USUAL_INTERVAL_GAIN * changeS;
}

// Reused between calls, since allocating long columns costs more than filling them.
let spareBuffers = null;

/**
 * For each power sample and each dropout, the cumulative energy and time. With `skipsGaps`, that is
 * the time which the samples cover instead of the elapsed time. The result is valid until its
 * `releaseBuffers()`.
 */
export function integratePower({ t, powerW }, breakFlags, { skipsGaps }) {
  const buffers =
    spareBuffers?.[0].length >= 2 * t.length
      ? spareBuffers
      : [new Float64Array(2 * t.length), new Float64Array(2 * t.length)];
  spareBuffers = null;
  const [energiesJ, times] = buffers;
  let count = 0;
  let energyJ = 0;
  let totalTimeS = 0;
  let previousTimeS = Infinity;
  let previousW = 0;
  let usualIntervalS = 0;
  let hasBreak = false;
  for (let index = 0, { length } = t; index < length; index++) {
    if (breakFlags[index]) hasBreak = true;
    const sampleW = powerW[index];
    if (!(sampleW >= 0)) continue;
    const timeS = t[index];
    const intervalS = timeS > previousTimeS ? timeS - previousTimeS : 0;
    let weightS = intervalS;
    if (intervalS !== usualIntervalS || hasBreak) {
      const isGap = hasBreak || intervalS > MAX_POWER_INTERVAL_S;
      if (isGap) weightS = Math.min(1, intervalS);
      else if (intervalS > 0) {
        usualIntervalS ||= intervalS;
        if (intervalS > DROPOUT_INTERVAL_RATIO * usualIntervalS) weightS = usualIntervalS;
        usualIntervalS = approachInterval(usualIntervalS, intervalS);
      }
      if (weightS < intervalS && !(isGap && skipsGaps)) {
        if (!isGap) energyJ += (intervalS - weightS) * Math.min(previousW, sampleW);
        energiesJ[count] = energyJ;
        times[count++] = totalTimeS += intervalS - weightS;
      }
    }
    energiesJ[count] = energyJ += weightS * sampleW;
    times[count++] = totalTimeS += weightS;
    previousW = sampleW;
    previousTimeS = timeS;
    hasBreak = false;
  }
  return {
    energiesJ: energiesJ.subarray(0, count),
    times: times.subarray(0, count),
    releaseBuffers: () => void (spareBuffers = buffers),
  };
}

/** Adds to `sums` the fourth power of the rolling average at each index of a range. */
function sumRollingPowers({ energiesJ, times }, fromIndex, toIndex, sums) {
  let { weightedSum, totalWeightS, startIndex } = sums;
  for (let index = fromIndex; index < toIndex; index++) {
    const timeS = times[index];
    const windowStartS = timeS - ROLLING_WINDOW_S;
    if (windowStartS < 0) continue;
    while (times[startIndex] < windowStartS) startIndex++;
    let startEnergyJ = energiesJ[startIndex];
    const remainderS = times[startIndex] - windowStartS;
    if (remainderS > 0) {
      const intervalS = times[startIndex] - times[startIndex - 1];
      startEnergyJ -= ((startEnergyJ - energiesJ[startIndex - 1]) * remainderS) / intervalS;
    }
    const averageW = (energiesJ[index] - startEnergyJ) / ROLLING_WINDOW_S;
    const weightS = timeS - times[index - 1];
    weightedSum += weightS * averageW * averageW * averageW * averageW;
    totalWeightS += weightS;
  }
  Object.assign(sums, { weightedSum, totalWeightS, startIndex });
}

/** The fourth root of the mean fourth power of the 30 s rolling average; null under 30 s of data. */
export const computeNormalizedPowerW = defineSteps(function* (series, breakFlags) {
  if (!series.powerW) return null;
  const { releaseBuffers, ...integral } = integratePower(series, breakFlags, { skipsGaps: true });
  yield;
  const sums = { weightedSum: 0, totalWeightS: 0, startIndex: 0 };
  yield* visitInSteps(1, integral.times.length, (...indexes) =>
    sumRollingPowers(integral, ...indexes, sums),
  );
  releaseBuffers();
  return sums.totalWeightS > 0 ? (sums.weightedSum / sums.totalWeightS) ** 0.25 : null;
});
