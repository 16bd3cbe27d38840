// TCX has totals only for laps, so a fault in them becomes the activity's. The points tell which.
import { inRange, sum } from 'es-toolkit/math';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../../constants/time.js';
import { computeDistances } from '../../track/distances.js';
import { mapSeries } from '../../track/mapSeries.js';
import { toMonotonicTimes } from '../../track/monotonicTimes.js';
import { normalizeSeries } from '../../track/normalizeSeries.js';
import { buildBreakFlags } from '../../track/pauses.js';

const UTC_OFFSET_STEP_S = SECONDS_PER_HOUR / 4;
const UTC_OFFSET_LIMIT_S = 15 * SECONDS_PER_HOUR;
const START_TOLERANCE_S = 60;
const CUMULATIVE_TOLERANCE = 0.1;
const MILLISECOND_RATIO_RANGE = [800, 1200];
const MIN_COMPARABLE_SPAN_S = 60;
const DOUBLED_RATIO_RANGE = [1.8, 2.2];
const MIN_EXCESS_DISTANCE_RATIO = 1.02;
const MIN_LAP_COVERAGE = 0.8;

/** Moves the first of `laps` with its points, if it started before the clock was corrected. */
export function shiftFirstLap(laps, firstTimeS, clockShiftS) {
  const offsetS = firstTimeS - laps[0]?.startTime?.timeS;
  if (!(Math.abs(offsetS - clockShiftS) < Math.abs(offsetS))) return laps;
  const [{ startTime, durationS, ...lap }, ...laterLaps] = laps;
  const includesShift = clockShiftS > SECONDS_PER_DAY && durationS > clockShiftS;
  return [
    {
      ...lap,
      startTime: { ...startTime, timeS: startTime.timeS + clockShiftS },
      durationS: includesShift ? durationS - clockShiftS : durationS,
    },
    ...laterLaps,
  ];
}

/** Moves `laps` whose start times are local times written as UTC to the times of the points. */
export function alignLapTimes(laps, { firstTimeS, maxTimeS }) {
  const delayS = firstTimeS + START_TOLERANCE_S - laps[0]?.startTime?.timeS;
  const shiftS = Math.floor(delayS / UTC_OFFSET_STEP_S) * UTC_OFFSET_STEP_S;
  const endErrorS = maxTimeS - laps.at(-1)?.startTime?.timeS - (laps.at(-1)?.durationS ?? 0);
  const isUtcOffset = inRange(Math.abs(shiftS), SECONDS_PER_HOUR, UTC_OFFSET_LIMIT_S);
  // Points that merely begin late end with the laps, and not `shiftS` after them.
  if (!isUtcOffset || (shiftS > 0 && !(endErrorS >= shiftS - UTC_OFFSET_STEP_S))) return laps;
  return laps.map(({ startTime, ...lap }) => ({
    ...lap,
    startTime: startTime && { timeS: startTime.timeS + shiftS },
  }));
}

/** For each lap, the `{durationS, distanceM}` of the points up to its end. */
function measureLapEnds(laps, draft) {
  const { t, lat = [], lon = [], distM = [] } = draft.series;
  const series = normalizeSeries(mapSeries({ t, lat, lon, distM }, column => column.slice()));
  const breakFlags = buildBreakFlags(series.t, draft);
  series.t = toMonotonicTimes(series.t);
  const distancesM =
    computeDistances(series, breakFlags, draft.sport) ?? new Float64Array(t.length);
  let pointIndex = 0;
  let durationS = t[0];
  return laps.map((_, lapIndex) => {
    const endS = laps[lapIndex + 1]?.startS ?? Infinity;
    for (; t[pointIndex + 1] <= endS; pointIndex++) {
      if (!breakFlags[pointIndex + 1]) durationS += t[pointIndex + 1] - t[pointIndex];
    }
    return { durationS, distanceM: distancesM[pointIndex] };
  });
}

const isIncreasing = values =>
  values.length > 1 && values.every((value, index) => value > (values[index - 1] ?? 0));

const listIncrements = values => values.map((value, index) => value - (values[index - 1] ?? 0));

function isCumulative(values, endValues) {
  const getError = total => Math.abs(total - endValues.at(-1));
  return (
    isIncreasing(values) &&
    isIncreasing(endValues) &&
    getError(values.at(-1)) < getError(sum(values)) &&
    values.every((value, index) => Math.abs(endValues[index] / value - 1) <= CUMULATIVE_TOLERANCE)
  );
}

// A lap of 0 gets only what the other laps leave of the points' total, so a rest stays at 0.
function fillEmptyValues(values, endValues) {
  let remainder = endValues.at(-1) - sum(values);
  return listIncrements(endValues).map((increment, index) => {
    if (values[index] > 0) return values[index];
    const value = Math.max(0, Math.min(increment, remainder));
    remainder -= value;
    return value;
  });
}

function convertMillisecondDurations(laps, pointSpanS) {
  const durationRatio = sum(laps.map(lap => lap.durationS ?? 0)) / pointSpanS;
  if (pointSpanS < MIN_COMPARABLE_SPAN_S || !inRange(durationRatio, ...MILLISECOND_RATIO_RANGE))
    return;
  for (const lap of laps) lap.durationS &&= lap.durationS / 1000;
}

// Either alone may be the wrong one, so the points' distances and their positions must both agree.
function repairDoubledDistances(laps, draft) {
  const { distM, ...positionSeries } = draft.series;
  const totalM = sum(laps.map(lap => lap.distanceM ?? 0));
  if (
    !positionSeries.lat ||
    !(totalM > MIN_EXCESS_DISTANCE_RATIO * distM?.findLast(value => value > 0))
  )
    return;
  const listLapValues = (lapEnds, name) => listIncrements(lapEnds.map(lapEnd => lapEnd[name]));
  const lapEnds = measureLapEnds(laps, draft);
  const distancesM = listLapValues(lapEnds, 'distanceM');
  const durationsS = listLapValues(lapEnds, 'durationS');
  let positionDistancesM = null;
  laps.forEach((lap, index) => {
    const isDoubleOf = distanceM => inRange(lap.distanceM / distanceM, ...DOUBLED_RATIO_RANGE);
    if (!isDoubleOf(distancesM[index]) || durationsS[index] < MIN_LAP_COVERAGE * lap.durationS)
      return;
    positionDistancesM ??= listLapValues(
      measureLapEnds(laps, { ...draft, series: positionSeries }),
      'distanceM',
    );
    if (isDoubleOf(positionDistancesM[index])) lap.distanceM = distancesM[index];
  });
}

/** Replaces, in place, totals of `laps` that are in milliseconds, running totals, empty or doubled. */
export function repairLapTotals(laps, draft) {
  convertMillisecondDurations(laps, draft.series.t.at(-1));
  let lapEnds = null;
  for (const name of ['durationS', 'distanceM']) {
    const values = laps.map(lap => lap[name] ?? 0);
    if (!isIncreasing(values) && !(values.includes(0) && sum(values) > 0)) continue;
    lapEnds ??= measureLapEnds(laps, draft);
    const endValues = lapEnds.map(lapEnd => lapEnd[name]);
    const repairedValues = isCumulative(values, endValues)
      ? listIncrements(values)
      : fillEmptyValues(values, endValues);
    repairedValues.forEach((value, index) => (laps[index][name] = value));
  }
  repairDoubledDistances(laps, draft);
}
