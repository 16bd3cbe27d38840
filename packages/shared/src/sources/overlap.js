// A `workout` is an activity or a source: `{source, sport, isSportGuessed, startTimeMs, elapsedS,
// pauses}`. Overlap is measured on timer time, so a pause overlaps nothing.
import { isFootSport } from '../constants/sports.js';
import { getEndTimeMs, subtractIntervals, sumLengthsMs, toInterval } from './intervals.js';

export const MIN_OVERLAP_FRACTION = 0.8;

// Two devices' clocks differ, so back-to-back activities can appear to share a few seconds.
export const MIN_OVERLAP_MS = 60_000;

/** The time during which the timers of all `workouts` ran. */
function getCommonTimeMs(...workouts) {
  const period = {
    startMs: Math.max(...workouts.map(({ startTimeMs }) => startTimeMs)),
    endMs: Math.min(...workouts.map(getEndTimeMs)),
  };
  const pauses = workouts.flatMap(({ startTimeMs, pauses: ranges }) =>
    period.endMs > period.startMs ? ranges.map(range => toInterval(startTimeMs, range)) : [],
  );
  return sumLengthsMs(subtractIntervals(period, pauses));
}

const getShorterTimeMs = (a, b) => Math.min(getCommonTimeMs(a), getCommonTimeMs(b));

export const hasOverlap = (a, b) =>
  getCommonTimeMs(a, b) > Math.min(MIN_OVERLAP_MS, getShorterTimeMs(a, b) / 2);

export const isSportUnknown = ({ source, sport, subSport, isSportGuessed }) =>
  Boolean(isSportGuessed) || (sport === 'other' && !subSport && source !== 'manual');

export const haveCompatibleSports = (a, b) =>
  a.sport === b.sport ||
  (isFootSport(a.sport) && isFootSport(b.sport)) ||
  isSportUnknown(a) ||
  isSportUnknown(b);

/** Whether the two can be one workout. The times of a manual entry are only estimates. */
export function isSameWorkout(a, b) {
  const commonTimeMs = getCommonTimeMs(a, b);
  if (commonTimeMs === 0 || !haveCompatibleSports(a, b)) return false;
  const isEstimate = a.source === 'manual' || b.source === 'manual';
  return isEstimate || commonTimeMs >= MIN_OVERLAP_FRACTION * getShorterTimeMs(a, b);
}
