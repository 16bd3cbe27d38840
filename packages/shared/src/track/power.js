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
let energyBuffer = new Float64Array(0);
let timeBuffer = new Float64Array(0);

/**
 * For each power sample and each dropout, the cumulative energy and time. With `skipsGaps`, that is
 * the time which the samples cover instead of the elapsed time. The result is valid until the next call.
 */
export function integratePower({ t, powerW }, breakFlags, { skipsGaps }) {
  if (timeBuffer.length < 2 * t.length) {
    energyBuffer = new Float64Array(2 * t.length);
    timeBuffer = new Float64Array(2 * t.length);
  }
  const energiesJ = energyBuffer;
  const times = timeBuffer;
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
  return { energiesJ: energiesJ.subarray(0, count), times: times.subarray(0, count) };
}

/** The fourth root of the mean fourth power of the 30 s rolling average; null under 30 s of data. */
export function computeNormalizedPowerW(series, breakFlags) {
  if (!series.powerW) return null;
  const { energiesJ, times } = integratePower(series, breakFlags, { skipsGaps: true });
  let weightedSum = 0;
  let totalWeightS = 0;
  let startIndex = 0;
  for (let index = 1, { length } = times; index < length; index++) {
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
  return totalWeightS > 0 ? (weightedSum / totalWeightS) ** 0.25 : null;
}
