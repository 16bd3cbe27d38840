// An edge is the line between two consecutive positions of a track, indexed by the later one.
import { IMPOSSIBLE_SPEED_MPS } from '../constants/sports.js';
import { mapSeries } from '../track/mapSeries.js';
import { buildBreakFlags } from '../track/pauses.js';
import { measureDistanceM } from './plane.js';
import { MAX_EDGE_LENGTH_M } from './segmentRules.js';

function dropMissingPositions(columns) {
  const { lat, breakFlags } = columns;
  if (!lat.includes(NaN)) return columns;
  const indexes = [];
  for (let index = 0; index < lat.length; index++) {
    if (!Number.isNaN(lat[index])) indexes.push(index);
    else if (index + 1 < lat.length) breakFlags[index + 1] |= breakFlags[index];
  }
  return mapSeries(columns, column => indexes.map(index => column[index]));
}

/** The columns `{t, lat, lon, breakFlags}` of the points that have a position, and `maxSpeedMps`. */
export function buildPositionTrack({ t, lat, lon }, { sport, measurement }) {
  const columns = { t, lat, lon, breakFlags: buildBreakFlags(t, measurement) };
  return { ...dropMissingPositions(columns), maxSpeedMps: IMPOSSIBLE_SPEED_MPS[sport] };
}

/** Whether `distanceM` can be covered between two points, whose times may be whole seconds. */
export const isPossibleMove = ({ t, maxSpeedMps }, fromIndex, toIndex, distanceM) =>
  distanceM <= maxSpeedMps * Math.max(1, t[toIndex] - t[fromIndex]);

/**
 * The edge that ends at `index`, as `{from, to, fromS, toS}`. After a pause, a gap or a GPS jump the
 * way is unknown, and the edge is only its end point.
 */
export function readEdge(track, plane, index) {
  const { t, lat, lon, breakFlags } = track;
  const to = plane.toPoint(lat[index], lon[index]);
  if (index > 0 && !breakFlags[index]) {
    const from = plane.toPoint(lat[index - 1], lon[index - 1]);
    const lengthM = measureDistanceM(from, to);
    if (lengthM <= MAX_EDGE_LENGTH_M && isPossibleMove(track, index - 1, index, lengthM)) {
      return { from, to, fromS: t[index - 1], toS: t[index] };
    }
  }
  return { from: to, to, fromS: t[index], toS: t[index] };
}
