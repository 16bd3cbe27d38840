// A gate is the line across a segment at its start or end. A pass is one visit of a track to the
// circle around it, timed at `{edgeIndex, point, timeS}`.
import { toDegreeRadii } from '../calc/geo.js';
import {
  copyPoint,
  findClosestFraction,
  interpolatePoint,
  isEdgeNear,
  measureDistanceM,
} from './plane.js';
import { MATCH_RADIUS_M, SEARCH_MARGIN_FACTOR } from './segmentRules.js';

// At a street corner the other street runs along the gate, and GPS drift alone would cross it.
const MIN_CROSSING_COSINE = 0.5;

const DIRECTION_CHECKPOINT_INDEX = 2;

// Absorbs the rounding of a segment's stored coordinates.
const GATE_THICKNESS_M = 0.1;

/** The gate at the first of `checkpoints`, which lead from there into the segment. */
function createGate(plane, checkpoints, isStart) {
  const [center] = checkpoints;
  const [lat, lon] = plane.toPosition(center);
  const { latRadius, lonRadius } = toDegreeRadii(MATCH_RADIUS_M * SEARCH_MARGIN_FACTOR, lat);
  const { x, y } = checkpoints[DIRECTION_CHECKPOINT_INDEX];
  const angle = Math.atan2(y - center.y, x - center.x) + (isStart ? 0 : Math.PI);
  const exitIndex = checkpoints.findIndex(
    point => measureDistanceM(center, point) > MATCH_RADIUS_M,
  );
  return {
    center,
    box: { lat, lon, latRadius, lonRadius },
    isStart,
    direction: { x: Math.cos(angle), y: Math.sin(angle) },
    // On switchbacks, further legs of the segment cross the gate before it leaves the circle.
    otherLegPoints: checkpoints.slice(DIRECTION_CHECKPOINT_INDEX + 1, exitIndex),
  };
}

export const createGates = (plane, checkpoints) => [
  createGate(plane, checkpoints, true),
  createGate(plane, [...checkpoints].reverse(), false),
];

const isOnGate = ({ point, distanceM }, { otherLegPoints }) =>
  distanceM <= MATCH_RADIUS_M &&
  otherLegPoints.every(other => measureDistanceM(point, other) >= distanceM);

/** Where the edge crosses the gate in the segment's direction, from 0 to 1; or null. */
function findCrossingFraction({ from, to }, { center, direction, isStart }) {
  const measureOffsetM = ({ x, y }) =>
    (x - center.x) * direction.x +
    (y - center.y) * direction.y +
    (isStart ? -GATE_THICKNESS_M : GATE_THICKNESS_M);
  const fromM = measureOffsetM(from);
  const toM = measureOffsetM(to);
  const isHeadingThrough = toM - fromM >= measureDistanceM(from, to) * MIN_CROSSING_COSINE;
  return fromM <= 0 && toM > 0 && isHeadingThrough ? fromM / (fromM - toM) : null;
}

/**
 * The edges `{index, from, to, fromS, toS}` of each visit to the circle around `center`. Where the
 * path to a point is unknown, its edge is that point alone.
 */
function listVisits(cursor, { center, box }, blockIndexes) {
  const visits = [];
  let lastInsideIndex = null;
  for (const index of cursor.track.listEdgeIndexesIn(box, blockIndexes)) {
    cursor.seekEdge(index);
    if (cursor.fromIndex < 0) continue;
    const { to, toS } = cursor;
    const isJoined = cursor.isJoined();
    const from = isJoined ? cursor.from : to;
    if (!isEdgeNear(from, to, center)) continue;
    if (lastInsideIndex !== cursor.fromIndex) visits.push([]);
    const fromS = isJoined ? cursor.fromS : toS;
    visits.at(-1).push({ index, from: copyPoint(from), to: copyPoint(to), fromS, toS });
    if (measureDistanceM(to, center) <= MATCH_RADIUS_M) lastInsideIndex = index;
  }
  return visits;
}

// The last crossing of the start and the first of the end count, so that waiting there does not. A
// track that turns or stops short of the gate is timed at its closest approach.
function timeVisit(visit, gate) {
  const locatePass = (edge, fraction) => {
    const point = interpolatePoint(edge.from, edge.to, fraction);
    const timeS = edge.fromS + (edge.toS - edge.fromS) * fraction;
    const distanceM = measureDistanceM(point, gate.center);
    return { edgeIndex: edge.index, point, timeS, distanceM };
  };
  const edges = gate.isStart ? [...visit].reverse() : visit;
  for (const edge of edges) {
    const fraction = findCrossingFraction(edge, gate);
    if (fraction === null) continue;
    const pass = locatePass(edge, fraction);
    if (isOnGate(pass, gate)) return pass;
  }
  const locateApproach = edge =>
    locatePass(edge, findClosestFraction(edge.from, edge.to, gate.center));
  const selectCloser = (a, b) => (b.distanceM < a.distanceM - GATE_THICKNESS_M ? b : a);
  return edges.map(locateApproach).reduce(selectCloser);
}

/** In order, the passes through `gate` of an EdgeCursor's track, whose `blockIndexes` reach its box. */
export const listGatePasses = (cursor, gate, blockIndexes) =>
  listVisits(cursor, gate, blockIndexes).map(visit => timeVisit(visit, gate));
