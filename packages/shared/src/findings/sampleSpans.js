import { getMetresPerLongitude, METRES_PER_DEGREE, wrapLongitude } from '../calc/geo.js';
import { getEndS } from '../sources/cutTotals.js';
import { toMonotonicTimes } from '../track/monotonicTimes.js';
import { normalizePauses } from '../track/pauses.js';

const MIN_SPAN_S = 20;
const MAX_SPAN_COUNT = 2500;
const MAX_READING_INTERVAL_S = 120;
// A heart rate shows exercise from this value, and from this fraction of the activity's highest.
const MIN_EXERCISE_HR = 105;
const MIN_EXERCISE_HR_FRACTION = 0.72;
// If the device counted more than this beyond its points, the time without points was not idle.
const MAX_UNTRACKED_DISTANCE_M = 200;

/** `[{index, timeS, x, y}]`, at least MIN_SPAN_S apart. `x` and `y` are metres east and south. */
function listCheckpoints(t, { lat, lon }, origin) {
  const spanS = Math.max(MIN_SPAN_S, t.length / MAX_SPAN_COUNT);
  const metresPerLongitude = origin && getMetresPerLongitude(origin.lat);
  let lastIndex = t.length - 1;
  while (origin && lastIndex > 0 && lat[lastIndex] !== lat[lastIndex]) lastIndex--;
  const checkpoints = [];
  for (let index = 0; ;) {
    while (origin && index < lastIndex && lat[index] !== lat[index]) index++;
    checkpoints.push({
      index,
      timeS: t[index],
      x: origin ? wrapLongitude(lon[index] - origin.lon) * metresPerLongitude : NaN,
      y: origin ? (origin.lat - lat[index]) * METRES_PER_DEGREE : NaN,
    });
    if (index === lastIndex) return checkpoints;
    const startIndex = index;
    const limitS = t[index] + spanS;
    while (t[index + 4] < limitS) index += 4;
    while (t[index] < limitS) index++;
    // A long interval between two points is a span by itself.
    if (index - 1 > startIndex && t[index] - t[index - 1] > 2 * spanS) index--;
    if (index > lastIndex) index = lastIndex;
  }
}

/** Whether the sensors show exercise at `index`; null if none has a reading there. */
function detectExercise({ hr, cadence, powerW }, index, minHr) {
  if (hr?.[index] >= minHr || cadence?.[index] > 0 || powerW?.[index] > 0) return true;
  return hr?.[index] > 0 || cadence?.[index] === 0 || powerW?.[index] === 0 ? false : null;
}

/** The straight distance between two checkpoints; NaN unless both have a position. */
export const measureSeparationM = (from, to) =>
  Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);

/**
 * Divides an activity into spans of about 20 s, reading only the points at their ends and middles:
 * `[{from, to, timerS, isPaused, distanceM, speedMps, dropM, isExercising}]`. With
 * `usesPositions`, `distanceM` is the straight line, which GPS noise hardly lengthens and which
 * includes travel that is too fast to count as distance.
 */
export function sampleSpans(series, measurement, usesPositions) {
  const { route, pauses, breakIndexes, signalGap, totals } = measurement;
  const { distM, eleM } = series;
  const t = toMonotonicTimes(series.t);
  const checkpoints = listCheckpoints(t, series, usesPositions ? route.firstFix : null);
  const untrackedM = signalGap?.distanceM ?? totals.distanceM - (distM?.at(-1) ?? 0);
  if (untrackedM <= MAX_UNTRACKED_DISTANCE_M) {
    const endS = getEndS(measurement);
    if (checkpoints[0].timeS > 0) checkpoints.unshift({ index: 0, timeS: 0, x: NaN, y: NaN });
    if (checkpoints.at(-1).timeS < endS)
      checkpoints.push({ index: t.length - 1, timeS: endS, x: NaN, y: NaN });
  }

  const breaks = normalizePauses([
    ...pauses,
    ...breakIndexes.map(index => ({ startS: t[index - 1], endS: t[index] })),
  ]);
  const minHr = Math.max(MIN_EXERCISE_HR, MIN_EXERCISE_HR_FRACTION * totals.maxHr);
  const hasRelief = eleM && totals.ascentM + totals.descentM > 0;
  let breakIndex = 0;
  return checkpoints.slice(1).map((to, spanIndex) => {
    const from = checkpoints[spanIndex];
    const elapsedS = to.timeS - from.timeS;
    let timerS = elapsedS;
    while (breaks[breakIndex]?.endS <= from.timeS) breakIndex++;
    for (let index = breakIndex; breaks[index]?.startS < to.timeS; index++)
      timerS -= Math.min(to.timeS, breaks[index].endS) - Math.max(from.timeS, breaks[index].startS);
    let distanceM = measureSeparationM(from, to);
    if (Number.isNaN(distanceM)) distanceM = distM ? distM[to.index] - distM[from.index] : 0;
    const isSampled = elapsedS <= MAX_READING_INTERVAL_S * (to.index - from.index);
    return {
      from,
      to,
      timerS,
      isPaused: timerS < elapsedS / 2,
      distanceM,
      speedMps: distanceM / Math.max(1, elapsedS),
      dropM: hasRelief ? eleM[from.index] - eleM[to.index] : NaN,
      isExercising: isSampled ? detectExercise(series, (from.index + to.index) >> 1, minHr) : null,
    };
  });
}
