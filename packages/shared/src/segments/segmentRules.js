/** How close a track must come to the start, the end and the line of a segment. */
export const MATCH_RADIUS_M = 25;

/** Widens a search in degrees by more than the scale error of the plane in which a match is measured. */
export const SEARCH_MARGIN_FACTOR = 1.2;

/** The share of the segment, and of the track along it, that must be within MATCH_RADIUS_M. */
const MIN_MATCH_PERCENT = 90;

/** Consecutive points further apart than this are not joined by a line. */
export const MAX_EDGE_LENGTH_M = 500;

export const MIN_SEGMENT_LENGTH_M = 100;
export const MAX_SEGMENT_LENGTH_M = 300_000;
export const MAX_SEGMENT_POINT_COUNT = 4000;
export const MAX_SEGMENT_NAME_LENGTH = 100;

/** How often a segment may pass one spot. The cost of matching grows with the cube of its laps. */
export const MAX_SEGMENT_REPEAT_COUNT = 15;

/** How many of `pointCount` points may lie outside MATCH_RADIUS_M. */
export const getMaxMissCount = pointCount =>
  Math.floor((pointCount * (100 - MIN_MATCH_PERCENT)) / 100);

/** Whether `distanceM` can be covered in `durationS`, which whole-second times may round to 0. */
export const isPossibleMove = (distanceM, durationS, maxSpeedMps) =>
  distanceM <= maxSpeedMps * Math.max(1, durationS);
