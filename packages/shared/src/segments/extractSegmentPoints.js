import { minBy } from 'es-toolkit/array';
import { computeDistanceM } from '../calc/geo.js';
import { IMPOSSIBLE_SPEED_MPS } from '../constants/sports.js';
import { toMonotonicTimes } from '../track/monotonicTimes.js';
import { simplifyPositions } from './segmentGeometry.js';
import { isPossibleMove } from './segmentRules.js';

// A segment's coordinates are rounded to this.
const POINT_TOLERANCE_DEGREES = 1e-6;

/** The points of the segment that `series` follows in a time range, without GPS jumps. */
export function extractSegmentPoints(series, sport, { startS, endS }) {
  const { lat, lon } = series;
  const t = toMonotonicTimes(series.t);
  const positionIndexes = [...t.keys()].filter(index => !Number.isNaN(lat[index]));
  const [startIndex, endIndex] = [startS, endS].map(timeS =>
    minBy(positionIndexes, index => Math.abs(t[index] - timeS)),
  );
  const indexes = [startIndex];
  for (let index = startIndex + 1; index <= endIndex; index++) {
    const lastIndex = indexes.at(-1);
    // The distance to a point without a position is NaN, which is no possible move.
    const distanceM = computeDistanceM(lat[lastIndex], lon[lastIndex], lat[index], lon[index]);
    const durationS = t[index] - t[lastIndex];
    if (isPossibleMove(distanceM, durationS, IMPOSSIBLE_SPEED_MPS[sport])) indexes.push(index);
  }
  return simplifyPositions(indexes.map(index => [lat[index], lon[index]]));
}

/** Whether each of a segment's `points` is a position of `series`, in order. */
export function isExtractedFrom({ lat, lon }, points) {
  const isSame = (a, b) => Math.abs(a - b) <= POINT_TOLERANCE_DEGREES;
  let matchCount = 0;
  for (let index = 0; index < lat.length && matchCount < points.length; index++) {
    const point = points[matchCount];
    if (isSame(lat[index], point[0]) && isSame(lon[index], point[1])) matchCount++;
  }
  return matchCount === points.length;
}
