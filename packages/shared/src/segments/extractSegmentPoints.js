import { computeDistanceM } from '../calc/geo.js';
import { LapwingError } from '../LapwingError.js';
import { createSegmentMatcher } from './createSegmentMatcher.js';
import { findGeometryError, simplifyPositions } from './segmentGeometry.js';
import { isPossibleMove } from './trackEdges.js';

const findNearestIndex = (times, timeS) =>
  times.reduce(
    (nearestIndex, t, index) =>
      Math.abs(t - timeS) < Math.abs(times[nearestIndex] - timeS) ? index : nearestIndex,
    0,
  );

/** The positions from `startIndex` to `endIndex`, without GPS jumps. */
function listPossiblePositions(track, startIndex, endIndex) {
  const getPosition = index => [track.lat[index], track.lon[index]];
  const indexes = [startIndex];
  for (let index = startIndex + 1; index <= endIndex; index++) {
    const distanceM = computeDistanceM(...getPosition(indexes.at(-1)), ...getPosition(index));
    if (isPossibleMove(track, indexes.at(-1), index, distanceM)) indexes.push(index);
  }
  return indexes.map(getPosition);
}

/** The points of the segment that `track`, from buildPositionTrack, follows in a time range. */
export function extractSegmentPoints(track, { startS, endS }) {
  const indexRange = [startS, endS].map(timeS => findNearestIndex(track.t, timeS));
  const points = simplifyPositions(listPossiblePositions(track, ...indexRange));
  const errorCode =
    findGeometryError(points) ??
    (createSegmentMatcher(points).findEfforts(track).length === 0 ? 'segment_has_gap' : null);
  if (!errorCode) return points;
  throw new LapwingError(errorCode, `startS ${startS} to endS ${endS} is not a valid segment`);
}
