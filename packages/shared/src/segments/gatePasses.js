// A gate is the line across a segment at its start or end. A pass is one visit of a track to the
// circle around it, timed at `{edgeIndex, point, timeS}`.
import { METRES_PER_DEGREE } from '../calc/geo.js';
import {
  findClosestFraction,
  interpolatePoint,
  measureDistanceM,
  measureEdgeDistanceM,
} from './plane.js';
import { MATCH_RADIUS_M } from './segmentRules.js';
import { readEdge } from './trackEdges.js';

// At a street corner the other street runs along the gate, and GPS drift alone would cross it.
const MIN_CROSSING_COSINE = 0.5;

const DIRECTION_CHECKPOINT_INDEX = 2;

// Absorbs the rounding of a segment's stored coordinates.
const GATE_THICKNESS_M = 0.1;

/** The gate at the first of `checkpoints`, which lead from there into the segment. */
function createGate(checkpoints, isStart) {
  const [center] = checkpoints;
  const { x, y } = checkpoints[DIRECTION_CHECKPOINT_INDEX];
  const angle = Math.atan2(y - center.y, x - center.x) + (isStart ? 0 : Math.PI);
  const exitIndex = checkpoints.findIndex(
    point => measureDistanceM(center, point) > MATCH_RADIUS_M,
  );
  return {
    center,
    isStart,
    direction: { x: Math.cos(angle), y: Math.sin(angle) },
    // On switchbacks, further legs of the segment cross the gate before it leaves the circle.
    otherLegPoints: checkpoints.slice(DIRECTION_CHECKPOINT_INDEX + 1, exitIndex),
  };
}

export const createGates = checkpoints => [
  createGate(checkpoints, true),
  createGate([...checkpoints].reverse(), false),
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

/** The edges of each visit to the circle around `center`, with their `edgeIndex`. */
function listVisits(track, plane, center) {
  const { lat } = track;
  const [centerLat] = plane.toPosition(center);
  const minLat = centerLat - MATCH_RADIUS_M / METRES_PER_DEGREE;
  const maxLat = centerLat + MATCH_RADIUS_M / METRES_PER_DEGREE;
  const visits = [];
  let lastInsideIndex = null;
  for (let index = 1, { length } = lat; index < length; index++) {
    const fromLat = lat[index - 1];
    const toLat = lat[index];
    if (toLat < minLat ? fromLat < minLat : toLat > maxLat && fromLat > maxLat) continue;
    const edge = readEdge(track, plane, index);
    if (measureEdgeDistanceM(edge.from, edge.to, center) > MATCH_RADIUS_M) continue;
    if (lastInsideIndex !== index - 1) visits.push([]);
    visits.at(-1).push({ edge, edgeIndex: index });
    if (measureDistanceM(edge.to, center) <= MATCH_RADIUS_M) lastInsideIndex = index;
  }
  return visits;
}

// The last crossing of the start and the first of the end count, so that waiting there does not. A
// track that turns or stops short of the gate is timed at its closest approach.
function timeVisit(visit, gate) {
  const locatePass = ({ edge, edgeIndex }, fraction) => {
    const point = interpolatePoint(edge.from, edge.to, fraction);
    const timeS = edge.fromS + (edge.toS - edge.fromS) * fraction;
    return { edgeIndex, point, timeS, distanceM: measureDistanceM(point, gate.center) };
  };
  const entries = gate.isStart ? [...visit].reverse() : visit;
  for (const entry of entries) {
    const fraction = findCrossingFraction(entry.edge, gate);
    if (fraction === null) continue;
    const pass = locatePass(entry, fraction);
    if (isOnGate(pass, gate)) return pass;
  }
  const locateApproach = entry =>
    locatePass(entry, findClosestFraction(entry.edge.from, entry.edge.to, gate.center));
  const selectCloser = (a, b) => (b.distanceM < a.distanceM - GATE_THICKNESS_M ? b : a);
  return entries.map(locateApproach).reduce(selectCloser);
}

/** The passes of `track` through `gate`, in the track's order. */
export const listGatePasses = (track, plane, gate) =>
  listVisits(track, plane, gate.center).map(visit => timeVisit(visit, gate));
