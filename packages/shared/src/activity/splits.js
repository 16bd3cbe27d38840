import { MAX_LAP_COUNT } from '../constants/limits.js';
import { createEmptyPoint } from '../track/ActivityAccumulator.js';
import { MotionAccumulator } from '../track/MotionAccumulator.js';
import { buildBreakFlags } from '../track/pauses.js';
import { summarizeLaps } from './summarizeLaps.js';

export const SPLIT_SERIES_NAMES = ['distM', 'speedMps', 'eleM', 'hr', 'powerW', 'cadence'];

// A remainder shorter than this share of a split has no meaningful pace, and joins the last split.
const MIN_REMAINDER_RATIO = 0.01;

export const countSplits = (totalDistanceM, splitDistanceM) =>
  Math.min(MAX_LAP_COUNT, Math.ceil(totalDistanceM / splitDistanceM - MIN_REMAINDER_RATIO));

/** The `{startS, distanceM, movingTimeS}` since the start at which each split begins, then the end. */
function listBoundaries({ t, distM, speedMps }, breakFlags, { sport, splitDistanceM }) {
  const totalDistanceM = distM[distM.length - 1];
  const splitCount = countSplits(totalDistanceM, splitDistanceM);
  const motion = new MotionAccumulator({ sport, hasOdometer: true });
  const point = createEmptyPoint();
  const boundaries = [{ startS: 0, distanceM: 0, movingTimeS: 0 }];
  for (let index = 0; index < t.length; index++) {
    const previousMovingTimeS = motion.movingTimeS;
    if (breakFlags[index]) motion.addBreak();
    point.t = t[index];
    point.distM = distM[index];
    if (speedMps) point.speedMps = speedMps[index];
    motion.addPoint(point);
    while (boundaries.length < splitCount && boundaries.length * splitDistanceM <= point.distM) {
      const distanceM = boundaries.length * splitDistanceM;
      const previousDistanceM = distM[index - 1] ?? 0;
      const ratio = (distanceM - previousDistanceM) / (point.distM - previousDistanceM);
      const interpolate = (start, end) => start + (end - start) * ratio;
      boundaries.push({
        startS: interpolate(t[index - 1] ?? 0, point.t),
        distanceM,
        movingTimeS: interpolate(previousMovingTimeS, motion.movingTimeS),
      });
    }
  }
  return [...boundaries, { distanceM: totalDistanceM, movingTimeS: motion.movingTimeS }];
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
