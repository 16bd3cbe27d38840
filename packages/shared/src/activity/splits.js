import { mapValues } from 'es-toolkit/object';
import { MAX_LAP_COUNT } from '../constants/limits.js';
import { MotionAccumulator } from '../track/MotionAccumulator.js';
import { buildBreakFlags, forEachUnbrokenRange } from '../track/pauses.js';
import { summarizeLaps } from './summarizeLaps.js';

export const SPLIT_SERIES_NAMES = ['distM', 'speedMps', 'eleM', 'hr', 'powerW', 'cadence'];

// A remainder shorter than this share of a split has no meaningful pace, and joins the last split.
const MIN_REMAINDER_RATIO = 0.01;

// Points that cover less of an activity's or a split's distance would give it a false pace.
const MIN_COVERED_FRACTION = 0.9;

/** How many splits the series `distM` gives an activity of `activityDistanceM`. */
export function countSplits(distM, activityDistanceM, splitDistanceM) {
  if (!distM) return 0;
  const endDistanceM = distM[distM.length - 1];
  if (endDistanceM - distM[0] < MIN_COVERED_FRACTION * activityDistanceM) return 0;
  return Math.min(MAX_LAP_COUNT, Math.ceil(endDistanceM / splitDistanceM - MIN_REMAINDER_RATIO));
}

/** The start of each split, then the end of the last, with the totals since the activity's start. */
function listBoundaries(series, breakFlags, { sport, splitDistanceM, splitCount }) {
  const { t, distM } = series;
  const motion = new MotionAccumulator({ sport, hasOdometer: true });
  let addedCount = 0;
  function measureBoundary(pointCount) {
    forEachUnbrokenRange(breakFlags, addedCount, pointCount, (startIndex, endIndex) => {
      if (breakFlags[startIndex]) motion.addBreak();
      motion.addPoints(series, startIndex, endIndex);
    });
    addedCount = pointCount;
    return {
      startS: t[pointCount - 1] ?? 0,
      distanceM: distM[pointCount - 1] ?? 0,
      timedDistanceM: motion.timedDistanceM,
      movingTimeS: motion.movingTimeS,
    };
  }

  const boundaries = [measureBoundary(0)];
  const isPastBoundary = index =>
    boundaries.length < splitCount && boundaries.length * splitDistanceM <= distM[index];
  for (let index = 0; index < t.length; index++) {
    if (!isPastBoundary(index)) continue;
    const [before, after] = [measureBoundary(index), measureBoundary(index + 1)];
    while (isPastBoundary(index)) {
      const distanceM = boundaries.length * splitDistanceM;
      const ratio = (distanceM - before.distanceM) / (after.distanceM - before.distanceM);
      const boundary = mapValues(before, (value, key) => value + (after[key] - value) * ratio);
      boundaries.push({ ...boundary, distanceM });
    }
  }
  return [...boundaries, measureBoundary(t.length)];
}

/** Divides a track into laps of `splitDistanceM`, with boundaries interpolated between points. */
export function computeSplits(series, { measurement, editedDistanceM }, splitDistanceM) {
  const { sport, pauses, totals } = measurement;
  const splitCount = countSplits(series.distM, editedDistanceM ?? totals.distanceM, splitDistanceM);
  if (splitCount === 0) return [];
  const breakFlags = buildBreakFlags(series.t, measurement);
  const boundaries = listBoundaries(series, breakFlags, { sport, splitDistanceM, splitCount });
  const draftLaps = boundaries.slice(0, -1).map(({ startS }) => ({ startS }));
  const activity = { series, breakFlags, pauses, sport, elapsedS: totals.elapsedS };
  return summarizeLaps(draftLaps, activity).map((lap, index) => {
    const [start, end] = boundaries.slice(index, index + 2);
    const distanceM = end.distanceM - start.distanceM;
    const isTimed = end.timedDistanceM - start.timedDistanceM >= MIN_COVERED_FRACTION * distanceM;
    const movingTimeS = isTimed ? end.movingTimeS - start.movingTimeS : lap.movingTimeS;
    return { ...lap, distanceM, movingTimeS };
  });
}
