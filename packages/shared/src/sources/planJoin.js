// A `piece` is an activity that is to be joined: `{part, activity}` from listActivityParts and
// deriveActivity.
import { sumBy } from 'es-toolkit/math';
import { describeActivity } from '../activity/describeActivity.js';
import { listIds } from '../collections.js';
import { MAX_POINT_COUNT } from '../constants/limits.js';
import { MILLISECONDS_PER_DAY } from '../constants/time.js';
import { LapwingError } from '../LapwingError.js';
import { getPeriod } from './describeSource.js';
import { ALL_TIME, intersectIntervals } from './intervals.js';
import { haveCompatibleSports, MIN_OVERLAP_MS } from './overlap.js';

export const MAX_JOIN_COUNT = 20;
const MAX_GAP_MS = MILLISECONDS_PER_DAY;
const EDITED_NAMES = {
  distanceM: 'editedDistanceM',
  durationS: 'editedDurationS',
  ascentM: 'editedAscentM',
};

export const listTimelineIds = ({ recipe }) => recipe.plan?.timelineIds ?? listIds(recipe.sources);

/** The time that the part's sources recorded, whatever has been cut from it. */
function getRecordedPeriod(part) {
  const periods = part.recipe.sources
    .filter(({ id }) => listTimelineIds(part).includes(id))
    .map(({ measurement }) => getPeriod(measurement));
  return {
    startMs: Math.min(...periods.map(({ startMs }) => startMs)),
    endMs: Math.max(...periods.map(({ endMs }) => endMs)),
  };
}

export function createJoinError(code, pieces) {
  const activityIds = pieces.map(({ part }) => part.id);
  return new LapwingError(code, `activityIds ${activityIds} cannot be joined: ${code}`);
}

/** The error code that forbids joining `pieces`, which are in time order and of different groups. */
export function findJoinError(pieces) {
  const periods = pieces.map(({ part }) => getRecordedPeriod(part));
  const gapsMs = periods.slice(1).map(({ startMs }, index) => startMs - periods[index].endMs);
  const activities = pieces.map(({ activity }) => activity);
  if (pieces.some(({ part }) => part.scope)) return 'join_split_part';
  if (gapsMs.some(gapMs => gapMs < -MIN_OVERLAP_MS)) return 'join_overlap';
  if (gapsMs.some(gapMs => gapMs > MAX_GAP_MS)) return 'join_too_far_apart';
  if (pieces.slice(0, -1).some(({ part }) => part.interval.endMs < periods.at(-1).endMs))
    return 'join_split_part';
  if (!activities.every(a => activities.every(b => haveCompatibleSports(a, b))))
    return 'join_different_sports';
  const pointCount = sumBy(activities, ({ measurement }) => measurement.pointCount);
  return pointCount > MAX_POINT_COUNT ? 'join_too_long' : null;
}

/**
 * Returns the value of the `join:` field, and `cutValueSets`, which keep each piece's cuts from reaching
 * into the others. A total that is corrected in any piece becomes the sum of what the pieces show.
 */
export function planJoin(pieces, joinId) {
  const periods = pieces.map(({ part }) => getRecordedPeriod(part));
  const boundariesMs = periods
    .slice(1)
    .map(({ startMs }, index) => Math.round((periods[index].endMs + startMs) / 2));
  const intervals = pieces.map((_, index) => ({
    startMs: boundariesMs[index - 1] ?? ALL_TIME.startMs,
    endMs: boundariesMs[index] ?? ALL_TIME.endMs,
  }));
  // Two pieces can have cuts under one key, so each gets a new one.
  const cutValueSets = pieces.map(({ part }, index) =>
    Object.fromEntries(
      part.recipe.groupCuts.flatMap(cut => [
        [`cut:${cut.key}`, null],
        ...intersectIntervals(cut, intervals[index]).map(interval => [
          `cut:${joinId}-${index}-${cut.key}`,
          interval,
        ]),
      ]),
    ),
  );

  const cuts = pieces.flatMap(({ part }, index) =>
    part.recipe.cuts.flatMap(cut => intersectIntervals(cut, intervals[index])),
  );
  const shownActivities = pieces.map(({ activity }) => describeActivity(activity));
  const corrections = {};
  for (const [name, editedName] of Object.entries(EDITED_NAMES)) {
    if (pieces.some(({ activity }) => activity[editedName] !== null))
      corrections[name] = { value: sumBy(shownActivities, shown => shown[name] ?? 0), cuts };
  }
  const { editedStartTimeMs: value, editedUtcOffsetS: utcOffsetS } = pieces[0].activity;
  if (value !== null) corrections.startTimeMs = { value, cuts, utcOffsetS };
  const sourceIdLists = pieces.map(({ part }) => listIds(part.recipe.sources));
  return { join: { sourceIdLists, corrections }, cutValueSets };
}
