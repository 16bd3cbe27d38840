const SMOOTHING_WINDOW_S = 5;

/** The source's speed series, or else one derived from distance; null without either. */
export function getSpeedSeries({ t, distM, speedMps }, breakFlags) {
  if (speedMps) return speedMps;
  if (!distM) return null;
  const speeds = new Float64Array(t.length);
  let startIndex = 0;
  for (let index = 0, { length } = t; index < length; index++) {
    const timeS = t[index];
    if (breakFlags[index] || timeS < t[startIndex]) startIndex = index;
    while (startIndex + 1 < index && timeS - t[startIndex + 1] >= SMOOTHING_WINDOW_S) startIndex++;
    const intervalS = timeS - t[startIndex];
    if (intervalS > 0) speeds[index] = (distM[index] - distM[startIndex]) / intervalS;
    else speeds[index] = NaN;
  }
  return speeds;
}
