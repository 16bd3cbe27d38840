// Each total that adds up is spread over the activity's time, by what the points measured. Any part
// gets the difference between its ends, so parts add up and no total jumps at the first cut.
// A range is `{startS, endS}` in seconds since the activity's start.
import { memoize } from 'es-toolkit/function';
import { clamp, sumBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { createInterpolator, findLastIndexUpTo } from '../calc/interpolation.js';
import { roundOrNull } from '../calc/rounding.js';
import { toMonotonicTimes } from '../track/monotonicTimes.js';
import { getOverlapMs, subtractIntervals, sumLengthsMs, toInterval, toRange } from './intervals.js';

/** The totals that add up over time, with the decimals to which each is stored. */
export const SUM_DECIMAL_COUNTS = {
  durationS: 0,
  movingTimeS: 0,
  distanceM: 2,
  ascentM: 1,
  descentM: 1,
  calories: 0,
};

const SENSORS = [
  { sensorName: 'hr', avgName: 'avgHr', maxName: 'maxHr' },
  { sensorName: 'power', avgName: 'avgPowerW', maxName: 'maxPowerW' },
  { sensorName: 'cadence', avgName: 'avgCadence', decimalCount: 1 },
];

// Time before the first and after the last point gets at most this multiple of a total's mean rate.
const MAX_UNSAMPLED_RATE_RATIO = 2;
// Standing uses about this fraction of the energy of exercise.
const RESTING_ENERGY_RATIO = 0.15;
const ODOMETER_TOLERANCE = 0.01;
const UNBOUNDED_INTERVAL = { startMs: -Infinity, endMs: Infinity };

/**
 * Returns `getSum(timeS)`, which rises to `total`. Each of `layers`, `[getValue, maxSum?]`, in turn
 * takes what is left, up to its `maxSum` or else its last value. Any remainder stretches them all.
 */
function spreadTotal(total, layers, getTimerS) {
  let remainder = total;
  const weights = layers.map(([getValue, maxSum]) => {
    const lastValue = getValue(Infinity);
    const sum = lastValue > 0 ? Math.min(remainder, maxSum ?? lastValue) : 0;
    remainder -= sum;
    return sum && sum / lastValue;
  });
  if (remainder === total) return timeS => (total * getTimerS(timeS)) / (getTimerS(Infinity) || 1);
  const scale = total / (total - remainder);
  return timeS => scale * sumBy(layers, ([getValue], index) => weights[index] * getValue(timeS));
}

/** Returns `getTimerS(timeS)`: the time up to then that is outside `pauses`. */
function createTimer(pauses, elapsedS) {
  const [times, timerTimes] = [[0], [0]];
  for (const pause of [...pauses, { startS: elapsedS, endS: elapsedS }]) {
    const [startS, endS] = [pause.startS, pause.endS].map(timeS => clamp(timeS, 0, elapsedS));
    const timerS = timerTimes.at(-1) + startS - times.at(-1);
    times.push(startS, endS);
    timerTimes.push(timerS, timerS);
  }
  return createInterpolator(times, timerTimes);
}

/** A device's distance includes what cleaning drops, such as a drive home, at the time it was added. */
function selectOdometer({ measurement: { totals, route }, track: { series }, sourceDistM }) {
  const getErrorM = distM => Math.abs(distM.at(-1) - distM[0] - totals.distanceM);
  const isComplete = distM => getErrorM(distM) <= ODOMETER_TOLERANCE * totals.distanceM;
  if (!route || !series.distM || !sourceDistM || isComplete(series.distM)) return series.distM;
  let maxM = sourceDistM.find(Number.isFinite);
  const risingDistM = sourceDistM.map(distanceM => (maxM = distanceM > maxM ? distanceM : maxM));
  return isComplete(risingDistM) ? risingDistM : series.distM;
}

function spreadTotals(summary, times) {
  const { totals, pauses } = summary.measurement;
  const { meter } = summary;
  const [firstS, lastS] = [times[0] ?? 0, times.at(-1) ?? 0];
  const getTimerS = createTimer(pauses, Math.max(totals.elapsedS, lastS));
  const getUnsampledS = timeS =>
    getTimerS(timeS) - getTimerS(clamp(timeS, firstS, lastS)) + getTimerS(firstS);
  const measureUpTo = name => timeS => meter.measureInterval(-Infinity, timeS)[name] ?? 0;

  const getMovedS = measureUpTo('movingTimeS');
  const getStoodS = timeS => getTimerS(timeS) - getUnsampledS(timeS) - getMovedS(timeS);
  const timeLayers = getMovedS(Infinity) > 0 ? [[getMovedS], [getUnsampledS], [getStoodS]] : [];
  const getMovingS = spreadTotal(totals.movingTimeS, timeLayers, getTimerS);
  const getDurationS = spreadTotal(totals.durationS, timeLayers, getTimerS);
  const getRestS = timeS => getDurationS(timeS) - getMovingS(timeS);

  function spreadMeasured(name, getValue) {
    const meanRate = totals[name] / getTimerS(Infinity);
    const maxUnsampledSum = MAX_UNSAMPLED_RATE_RATIO * meanRate * getUnsampledS(Infinity);
    const layers =
      getValue(Infinity) > 0 ? [[getValue], [getUnsampledS, maxUnsampledSum]] : [[getMovingS]];
    return spreadTotal(totals[name], layers, getTimerS);
  }
  const distM = selectOdometer(summary);
  const getOdometerM = distM && createInterpolator(times, distM);
  const getEffortS = timeS => getMovingS(timeS) + RESTING_ENERGY_RATIO * getRestS(timeS);
  return {
    // Rounded in two terms, so that no part moves for longer than it lasts.
    durationS: timeS => Math.round(getMovingS(timeS)) + Math.round(getRestS(timeS)),
    movingTimeS: getMovingS,
    distanceM: spreadMeasured('distanceM', timeS => (distM ? getOdometerM(timeS) - distM[0] : 0)),
    ascentM: spreadMeasured('ascentM', measureUpTo('ascentM')),
    descentM: spreadMeasured('descentM', measureUpTo('descentM')),
    calories: spreadTotal(totals.calories, [[getEffortS]], getTimerS),
  };
}

/** Each of the `pieces` of a joined summary keeps the totals that it had by itself. */
function buildProfile(summary) {
  const { measurement, track, pieces } = summary;
  const times = toMonotonicTimes(track.series.t);
  const sums = mapValues(spreadTotals(summary, times), (getSum, name) => {
    const sumPieces = timeS =>
      sumBy(pieces, piece => {
        const offsetS = (piece.measurement.startTimeMs - measurement.startTimeMs) / 1000;
        return getProfile(piece).sums[name](timeS - offsetS);
      });
    return pieces && Math.abs(sumPieces(Infinity) - getSum(Infinity)) < 0.01 ? sumPieces : getSum;
  });
  return { times, sums };
}

/** The summary's point `times`, which never decrease, and `sums`: `getSum(timeS)` by total's name. */
export const getProfile = memoize(buildProfile, { cache: new WeakMap() });

/** What `ranges` hold of each of the summary's totals that add up. */
export const sumRanges = (summary, ranges) =>
  mapValues(getProfile(summary).sums, (getSum, name) => {
    if (summary.measurement.totals[name] === null) return null;
    const roundSum = sum => roundOrNull(sum, SUM_DECIMAL_COUNTS[name]);
    const getPart = ({ startS, endS }) => roundSum(getSum(endS)) - roundSum(getSum(startS));
    return Math.max(0, roundSum(sumBy(ranges, getPart)));
  });

/** `[firstIndex, lastIndex]` of the points in `range`. The first exceeds the last if it has none. */
export function findPointIndexes(times, { startS, endS }) {
  let firstIndex = findLastIndexUpTo(times, startS);
  if (times[firstIndex] < startS) firstIndex++;
  while (times[firstIndex - 1] === startS) firstIndex--;
  return [firstIndex, times[0] <= endS ? findLastIndexUpTo(times, endS) : -1];
}

/**
 * The averages and maxima of `ranges`. Where a device's average differs from that of its points, the
 * result moves from the one to the other as less is kept.
 */
export function* averageRanges(summary, ranges) {
  const { measurement, meter, pointTotals } = summary;
  const sensorSets = [];
  for (const range of ranges) {
    const indexes = findPointIndexes(getProfile(summary).times, range);
    sensorSets.push((yield* meter.measurePoints.inSteps(...indexes)).sensors);
  }
  const totals = {};
  for (const { sensorName, avgName, maxName, decimalCount } of SENSORS) {
    const { [avgName]: wholeAvg, [maxName]: wholeMax } = measurement.totals;
    const parts = sensorSets.map(sensors => sensors[sensorName]);
    const max = Math.max(...parts.map(part => part.max));
    const coveredTimeS = sumBy(parts, part => part.coveredTimeS);
    const mean = coveredTimeS > 0 ? sumBy(parts, part => part.weightedSum) / coveredTimeS : max;
    const { max: pointMax, coveredTimeS: wholeTimeS } = pointTotals.sensors[sensorName];
    const deviceExcess = (wholeAvg / pointTotals[avgName] - 1) * (coveredTimeS / wholeTimeS) || 0;
    const avg = Math.min(mean * (1 + deviceExcess), wholeAvg > pointMax ? Infinity : max);
    const isSampled = pointTotals[avgName] > 0;
    totals[avgName] = isSampled ? roundOrNull(avg, decimalCount) : wholeAvg;
    if (maxName) totals[maxName] = isSampled && max < pointMax ? roundOrNull(max) : wholeMax;
  }
  return totals;
}

/** The end of the activity's time axis. Release 1 stored none. */
export const getEndS = ({ endS, totals }) => endS ?? totals.elapsedS;

export const getSummaryPeriod = ({ measurement: { startTimeMs, totals } }) =>
  toInterval(startTimeMs, { startS: 0, endS: totals.elapsedS });

/** The time for which the timer of `measurement` ran outside `removedIntervals`. */
export function getTimerTimeMs(measurement, removedIntervals) {
  const pausedIntervals = measurement.pauses.map(pause =>
    toInterval(measurement.startTimeMs, pause),
  );
  const period = getSummaryPeriod({ measurement });
  return sumLengthsMs(subtractIntervals(period, [...removedIntervals, ...pausedIntervals]));
}

/** The share of the summary's `signalGap` that lies in `ranges`. */
function measureSignalGap(summary, ranges) {
  const toIntervals = items => items.map(range => toInterval(0, range));
  const trackedIntervals = toIntervals(summary.trackedRanges);
  const [kept, whole] = [toIntervals(ranges), [UNBOUNDED_INTERVAL]].map(intervals => {
    const gaps = intervals.flatMap(interval => subtractIntervals(interval, trackedIntervals));
    const sums = sumRanges(
      summary,
      gaps.map(gap => toRange(0, gap)),
    );
    return { ...sums, timeS: sums.durationS };
  });
  return mapValues(
    summary.measurement.signalGap,
    (sum, name) => (sum * kept[name]) / (whole[name] || 1),
  );
}

/**
 * What remains of `summary` without the intervals `cuts`: its `startTimeMs`, its `totals` without the
 * averages, its `signalGap`, its `keptRanges`, and the `timerRanges` of those. Null if the cuts remove
 * nothing, or would leave no timer time.
 */
export function planCut(summary, cuts) {
  const { startTimeMs, endS, totals, pauses, signalGap } = summary.measurement;
  const period = toInterval(startTimeMs, { startS: 0, endS });
  const effectiveCuts = cuts.filter(cut => getOverlapMs(cut, period) > 0);
  if (effectiveCuts.length === 0) return null;
  const listRanges = (interval, removedIntervals) =>
    subtractIntervals(interval, removedIntervals).map(part => toRange(startTimeMs, part));
  const pausedIntervals = pauses.map(pause => toInterval(startTimeMs, pause));
  const timerRanges = listRanges(period, [...effectiveCuts, ...pausedIntervals]);
  if (timerRanges.length === 0) return null;

  // A point can lie before the start time.
  const keptRanges = listRanges(UNBOUNDED_INTERVAL, effectiveCuts);
  const sums = sumRanges(summary, keptRanges);
  const [{ startS }] = timerRanges;
  const elapsedS =
    Math.round(Math.min(totals.elapsedS, timerRanges.at(-1).endS)) - Math.round(startS);
  return {
    startTimeMs: Math.round(startTimeMs + startS * 1000),
    totals: { ...sums, elapsedS: Math.max(elapsedS, sums.durationS) },
    signalGap: signalGap && measureSignalGap(summary, keptRanges),
    keptRanges,
    timerRanges,
  };
}
