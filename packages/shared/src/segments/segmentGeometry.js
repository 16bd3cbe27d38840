import { minBy } from 'es-toolkit/array';
import simplify from 'simplify-js';
import { computeDistanceM, listDistancesM } from '../calc/geo.js';
import { IMPOSSIBLE_SPEED_MPS } from '../constants/sports.js';
import { toMonotonicTimes } from '../track/monotonicTimes.js';
import { interpolatePoint, measureDistanceM, Plane } from './plane.js';
import {
  isPossibleMove,
  MATCH_RADIUS_M,
  MAX_SEGMENT_LENGTH_M,
  MAX_SEGMENT_POINT_COUNT,
  MAX_SEGMENT_REPEAT_COUNT,
  MIN_SEGMENT_LENGTH_M,
} from './segmentRules.js';

const SIMPLIFY_TOLERANCE_M = 1;
const TURNAROUND_TOLERANCE_FACTOR = 10;
const REPEAT_CELL_SIZE_M = 50;
const COORDINATE_DECIMAL_COUNT = 6;

export const MAX_CHECKPOINT_SPACING_M = 10;

// A segment's coordinates are rounded to this.
const POINT_TOLERANCE_DEGREES = 1e-6;

const roundCoordinate = degrees => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));

/** The length in whole metres of a line of `[lat, lon]` positions. */
export const computeLengthM = positions => Math.round(listDistancesM(positions).at(-1));

// Douglas-Peucker alone would drop a stretch that doubles back along the same line, so each leg
// between two turnarounds is simplified separately.
function simplifyLegs(points, toleranceM) {
  const turnIndexes = [0];
  let farthestIndex = 0;
  const measureReachM = index => measureDistanceM(points[turnIndexes.at(-1)], points[index]);
  for (let index = 1; index < points.length; index++) {
    const backtrackM = measureReachM(farthestIndex) - measureReachM(index);
    const hasTurned = backtrackM > toleranceM * TURNAROUND_TOLERANCE_FACTOR;
    if (hasTurned) turnIndexes.push(farthestIndex);
    if (hasTurned || backtrackM < 0) farthestIndex = index;
  }
  return turnIndexes.flatMap((startIndex, legIndex) => {
    const leg = points.slice(startIndex, (turnIndexes[legIndex + 1] ?? points.length) + 1);
    return simplify(leg, toleranceM).slice(legIndex === 0 ? 0 : 1);
  });
}

/** Reduces `positions` to the points that a segment or a route stores. */
export function simplifyPositions(positions, maxPointCount = MAX_SEGMENT_POINT_COUNT) {
  const plane = new Plane(positions[0]);
  let points = plane.toPoints(positions);
  let toleranceM = SIMPLIFY_TOLERANCE_M;
  do {
    points = simplifyLegs(points, toleranceM);
    toleranceM *= 2;
  } while (points.length > maxPointCount);
  return points.map(point => plane.toPosition(point).map(roundCoordinate));
}

function listCheckpoints(points) {
  let lengthM = 0;
  const distancesM = points.map(
    (point, index) => (lengthM += measureDistanceM(points[index - 1] ?? point, point)),
  );
  const stepCount = Math.ceil(lengthM / MAX_CHECKPOINT_SPACING_M);
  let index = 1;
  const checkpoints = Array.from({ length: stepCount }, (_, stepIndex) => {
    const distanceM = (lengthM * stepIndex) / stepCount;
    while (distancesM[index] <= distanceM) index++;
    const fraction = (distancesM[index] - distanceM) / (distancesM[index] - distancesM[index - 1]);
    return interpolatePoint(points[index], points[index - 1], fraction);
  });
  return [...checkpoints, points.at(-1)];
}

/** The segment's `plane`, and on it evenly spaced `checkpoints` that include both ends. */
export function projectSegment(positions) {
  const plane = new Plane(positions[0]);
  const points = plane.toPoints(positions);
  return { plane, checkpoints: listCheckpoints(points) };
}

/** How often the segment enters its most visited cell of a grid. */
function countRepeats(positions) {
  const visitsByCell = new Map();
  let maxVisitCount = 0;
  projectSegment(positions).checkpoints.forEach(({ x, y }, index) => {
    const cell = [x, y].map(value => Math.round(value / REPEAT_CELL_SIZE_M)).join();
    const { count = 0, lastIndex = -Infinity } = visitsByCell.get(cell) ?? {};
    const isNewVisit = (index - lastIndex) * MAX_CHECKPOINT_SPACING_M > REPEAT_CELL_SIZE_M;
    const visitCount = count + Number(isNewVisit);
    visitsByCell.set(cell, { count: visitCount, lastIndex: index });
    maxVisitCount = Math.max(maxVisitCount, visitCount);
  });
  return maxVisitCount;
}

/** The error code for a segment along `positions`, or null. */
export function findGeometryError(positions) {
  const lengthM = computeLengthM(positions);
  // A line that stays closer to its start could be matched without moving.
  const isFarFromStart = position =>
    computeDistanceM(...positions[0], ...position) > 2 * MATCH_RADIUS_M;
  if (lengthM < MIN_SEGMENT_LENGTH_M || !positions.some(isFarFromStart)) return 'segment_too_short';
  if (lengthM > MAX_SEGMENT_LENGTH_M) return 'segment_too_long';
  return countRepeats(positions) > MAX_SEGMENT_REPEAT_COUNT ? 'segment_too_many_laps' : null;
}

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
