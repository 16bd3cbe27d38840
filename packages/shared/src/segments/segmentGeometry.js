import simplify from 'simplify-js';
import { computeDistanceM } from '../calc/geo.js';
import { createPlane, interpolatePoint, measureDistanceM } from './plane.js';
import {
  MATCH_RADIUS_M,
  MAX_SEGMENT_LENGTH_M,
  MAX_SEGMENT_POINT_COUNT,
  MIN_SEGMENT_LENGTH_M,
} from './segmentRules.js';

const SIMPLIFY_TOLERANCE_M = 1;
const COORDINATE_DECIMAL_COUNT = 6;

export const MAX_CHECKPOINT_SPACING_M = 10;

const roundCoordinate = degrees => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));

/** The length in whole metres of a line of `[lat, lon]` positions. */
export function computeLengthM(positions) {
  const addEdge = (sumM, position, index) =>
    sumM + computeDistanceM(...positions[index], ...position);
  return Math.round(positions.slice(1).reduce(addEdge, 0));
}

/** Reduces `positions` to the points that a segment stores. */
export function simplifyPositions(positions) {
  const plane = createPlane(positions[0]);
  let points = positions.map(position => plane.toPoint(...position));
  let toleranceM = SIMPLIFY_TOLERANCE_M;
  do {
    points = simplify(points, toleranceM);
    toleranceM *= 2;
  } while (points.length > MAX_SEGMENT_POINT_COUNT);
  return points.map(point => plane.toPosition(point).map(roundCoordinate));
}

/** The error code for a segment of `lengthM`, or null. */
export function findLengthError(lengthM) {
  if (lengthM < MIN_SEGMENT_LENGTH_M) return 'segment_too_short';
  return lengthM > MAX_SEGMENT_LENGTH_M ? 'segment_too_long' : null;
}

/** The error code for a segment along `positions`, or null. */
export function findGeometryError(positions) {
  // A line that stays closer to its start could be matched without moving.
  const isFarFromStart = position =>
    computeDistanceM(...positions[0], ...position) > 2 * MATCH_RADIUS_M;
  return findLengthError(positions.some(isFarFromStart) ? computeLengthM(positions) : 0);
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
  const plane = createPlane(positions[0]);
  const points = positions.map(position => plane.toPoint(...position));
  return { plane, checkpoints: listCheckpoints(points) };
}
