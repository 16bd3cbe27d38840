import { range } from 'es-toolkit/math';
import { MAX_LAP_COUNT } from '../constants/limits.js';
import { defineSteps } from '../steps.js';
import { createTrackMeter } from '../track/createTrackMeter.js';
import { buildElevationProfile } from '../track/elevationProfile.js';
import { toMonotonicTimes } from '../track/monotonicTimes.js';
import { buildBreakFlags } from '../track/pauses.js';
import { getDistanceScale, scaleSeriesDistance } from './corrections.js';
import { summarizeLaps } from './summarizeLaps.js';

// A remainder shorter than this share of a split has no meaningful pace, and joins the last split.
const MIN_REMAINDER_RATIO = 0.01;

// Points that cover less of an activity's distance would give its splits a false pace.
const MIN_COVERED_FRACTION = 0.9;
const COMPLETE_FRACTION = 0.98;

/** How many splits the series `distM` gives an activity of `activityDistanceM`. */
export function countSplits(distM, activityDistanceM, splitDistanceM) {
  if (!distM) return 0;
  const endDistanceM = distM[distM.length - 1];
  if (endDistanceM - distM[0] < MIN_COVERED_FRACTION * activityDistanceM) return 0;
  return Math.min(MAX_LAP_COUNT, Math.ceil(endDistanceM / splitDistanceM - MIN_REMAINDER_RATIO));
}

/** The time at which each split's start is first reached, interpolated between points. */
function listStartTimes(times, distM, { splitDistanceM, splitCount }) {
  let index = 1;
  return range(splitCount).map(splitIndex => {
    const distanceM = splitIndex * splitDistanceM;
    if (distanceM <= distM[0]) return splitIndex === 0 ? 0 : (times[0] * distanceM) / distM[0];
    while (distM[index] < distanceM) index++;
    const remainingFraction = (distM[index] - distanceM) / (distM[index] - distM[index - 1]);
    return times[index] - remainingFraction * (times[index] - times[index - 1]);
  });
}

/** As `meter.measureInterval`, with the distance that the points do not time at their mean pace. */
function createIntervalMeter(meter, distM) {
  const whole = meter.measureInterval(-Infinity, Infinity);
  const secondsPerM =
    whole.movingTimeS / Math.max(1, distM.at(-1) - distM[0] - whole.untimedDistanceM);
  return function measureInterval(startS, endS) {
    const part = meter.measureInterval(startS, endS);
    const untimedM = part.untimedDistanceM + (startS === -Infinity ? distM[0] : 0);
    return { ...part, movingTimeS: part.movingTimeS + untimedM * secondsPerM };
  };
}

/**
 * Divides a track into laps of `splitDistanceM`. `series` has the corrected distances. Each split has
 * its share of the activity's moving time, ascent and descent, even where those are the device's.
 */
export const computeSplits = defineSteps(function* (series, record, splitDistanceM) {
  const { measurement, editedDistanceM } = record;
  const { sport, pauses, totals } = measurement;
  const activityDistanceM = editedDistanceM ?? totals.distanceM;
  const splitCount = countSplits(series.distM, activityDistanceM, splitDistanceM);
  if (splitCount <= 0) return [];

  const t = toMonotonicTimes(series.t);
  const breakFlags = buildBreakFlags(series.t, measurement);
  const measuredSeries = scaleSeriesDistance({ ...series, t }, 1 / getDistanceScale(record));
  yield;
  const profile = yield* buildElevationProfile.inSteps(measuredSeries, breakFlags, sport);
  const meter = yield* createTrackMeter.inSteps(measuredSeries, breakFlags, {
    sport,
    hasPositions: Boolean(measurement.route),
    profile,
  });
  const endDistanceM = series.distM.at(-1);
  const coveredFraction = endDistanceM / activityDistanceM;
  const measureInterval = createIntervalMeter(meter, measuredSeries.distM);
  const whole = measureInterval(-Infinity, Infinity);
  function scaleToTotals(part, name) {
    if (totals[name] === null || part[name] === null) return null;
    const total = totals[name] * (coveredFraction < COMPLETE_FRACTION ? coveredFraction : 1);
    return whole[name] > 0 ? (total * part[name]) / whole[name] : null;
  }

  const division = { splitDistanceM, splitCount };
  const startTimes = listStartTimes(t, series.distM, division);
  const draftLaps = listStartTimes(series.t, series.distM, division).map(startS => ({ startS }));
  const activity = { series, meter, pauses, sport, elapsedS: totals.elapsedS };
  yield;
  const laps = yield* summarizeLaps.inSteps(draftLaps, activity);
  return laps.map((lap, index) => {
    const startS = index > 0 ? startTimes[index] : -Infinity;
    const part = measureInterval(startS, startTimes[index + 1] ?? Infinity);
    return {
      ...lap,
      distanceM: index < splitCount - 1 ? splitDistanceM : endDistanceM - index * splitDistanceM,
      movingTimeS: scaleToTotals(part, 'movingTimeS') ?? lap.movingTimeS,
      ascentM: scaleToTotals(part, 'ascentM') ?? (totals.ascentM === null ? null : lap.ascentM),
      descentM: scaleToTotals(part, 'descentM') ?? (totals.descentM === null ? null : lap.descentM),
    };
  });
});
