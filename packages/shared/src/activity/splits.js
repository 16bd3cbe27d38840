import { MAX_LAP_COUNT } from '../constants/limits.js';
import { MotionAccumulator } from '../track/MotionAccumulator.js';
import { buildBreakFlags, forEachUnbrokenRange } from '../track/pauses.js';
import { summarizeLaps } from './summarizeLaps.js';

export const SPLIT_SERIES_NAMES = ['distM', 'speedMps', 'eleM', 'hr', 'powerW', 'cadence'];

// A remainder shorter than this share of a split has no meaningful pace, and joins the last split.
const MIN_REMAINDER_RATIO = 0.01;

export const countSplits = (totalDistanceM, splitDistanceM) =>
  Math.min(MAX_LAP_COUNT, Math.ceil(totalDistanceM / splitDistanceM - MIN_REMAINDER_RATIO));

/** The `{startS, distanceM, movingTimeS}` since the start at which each split begins, then the end. */
function listBoundaries(series, breakFlags, { sport, splitDistanceM }) {
  const { t, distM } = series;
  const totalDistanceM = distM[distM.length - 1];
  const splitCount = countSplits(totalDistanceM, splitDistanceM);
  const motion = new MotionAccumulator({ sport, hasOdometer: true });
  let addedCount = 0;
  function measureMovingTimeS(pointCount) {
    forEachUnbrokenRange(breakFlags, addedCount, pointCount, (startIndex, endIndex) => {
      if (breakFlags[startIndex]) motion.addBreak();
      motion.addPoints(series, startIndex, endIndex);
    });
    addedCount = pointCount;
    return motion.movingTimeS;
  }

  const boundaries = [{ startS: 0, distanceM: 0, movingTimeS: 0 }];
  const isPastBoundary = index =>
    boundaries.length < splitCount && boundaries.length * splitDistanceM <= distM[index];
  for (let index = 0; index < t.length; index++) {
    if (!isPastBoundary(index)) continue;
    const movingTimesS = [measureMovingTimeS(index), measureMovingTimeS(index + 1)];
    while (isPastBoundary(index)) {
      const distanceM = boundaries.length * splitDistanceM;
      const previousDistanceM = distM[index - 1] ?? 0;
      const ratio = (distanceM - previousDistanceM) / (distM[index] - previousDistanceM);
      const interpolate = (start, end) => start + (end - start) * ratio;
      boundaries.push({
        startS: interpolate(t[index - 1] ?? 0, t[index]),
        distanceM,
        movingTimeS: interpolate(...movingTimesS),
      });
    }
  }
  return [...boundaries, { distanceM: totalDistanceM, movingTimeS: measureMovingTimeS(t.length) }];
}

/** Divides a track into laps of `splitDistanceM`, with boundaries interpolated between points. */
export function computeSplits(series, measurement, splitDistanceM) {
  if (!series.distM) return [];
  const { sport, pauses, totals } = measurement;
  const breakFlags = buildBreakFlags(series.t, measurement);
  const boundaries = listBoundaries(series, breakFlags, { sport, splitDistanceM });
  const draftLaps = boundaries.slice(0, -1).map(({ startS }) => ({ startS }));
  const activity = { series, breakFlags, pauses, sport, elapsedS: totals.elapsedS };
  return summarizeLaps(draftLaps, activity).map((lap, index) => {
    const [start, end] = boundaries.slice(index, index + 2);
    return {
      ...lap,
      distanceM: end.distanceM - start.distanceM,
      movingTimeS: end.movingTimeS - start.movingTimeS,
    };
  });
}
