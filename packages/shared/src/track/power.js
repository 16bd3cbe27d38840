const ROLLING_WINDOW_S = 30;
// A longer interval is a dropout or an unmarked pause, and its sample stands for one second.
const MAX_POWER_INTERVAL_S = 15;

/** For each power sample, the cumulative energy, elapsed time and time covered by samples. */
export function integratePower({ t, powerW }, breakFlags) {
  const energiesJ = new Float64Array(t.length);
  const elapsedTimesS = new Float64Array(t.length);
  const coveredTimesS = new Float64Array(t.length);
  let count = 0;
  let previousTimeS = 0;
  let hasBreak = false;
  for (let index = 0, { length } = t; index < length; index++) {
    if (breakFlags[index]) hasBreak = true;
    if (!(powerW[index] >= 0)) continue;
    if (count > 0) {
      const intervalS = t[index] > previousTimeS ? t[index] - previousTimeS : 0;
      const isGap = hasBreak || intervalS > MAX_POWER_INTERVAL_S;
      const weightS = isGap ? Math.min(1, intervalS) : intervalS;
      energiesJ[count] = energiesJ[count - 1] + weightS * powerW[index];
      elapsedTimesS[count] = elapsedTimesS[count - 1] + intervalS;
      coveredTimesS[count] = coveredTimesS[count - 1] + weightS;
    }
    count++;
    previousTimeS = t[index];
    hasBreak = false;
  }
  return {
    energiesJ: energiesJ.subarray(0, count),
    elapsedTimesS: elapsedTimesS.subarray(0, count),
    coveredTimesS: coveredTimesS.subarray(0, count),
  };
}

/** The fourth root of the mean fourth power of the 30 s rolling average; null under 30 s of data. */
export function computeNormalizedPowerW(series, breakFlags) {
  if (!series.powerW) return null;
  const { energiesJ, coveredTimesS: times } = integratePower(series, breakFlags);
  let weightedSum = 0;
  let totalWeightS = 0;
  let startIndex = 1;
  for (let index = 1, { length } = times; index < length; index++) {
    const windowStartS = times[index] - ROLLING_WINDOW_S;
    if (windowStartS < 0) continue;
    while (times[startIndex] <= windowStartS) startIndex++;
    const startPowerW =
      (energiesJ[startIndex] - energiesJ[startIndex - 1]) /
      (times[startIndex] - times[startIndex - 1]);
    const startEnergyJ = energiesJ[startIndex] - startPowerW * (times[startIndex] - windowStartS);
    const averageW = (energiesJ[index] - startEnergyJ) / ROLLING_WINDOW_S;
    const weightS = times[index] - times[index - 1];
    weightedSum += weightS * averageW * averageW * averageW * averageW;
    totalWeightS += weightS;
  }
  return totalWeightS > 0 ? (weightedSum / totalWeightS) ** 0.25 : null;
}
