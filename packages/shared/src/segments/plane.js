// Matching works in metres on a plane that touches the earth at the segment's start.
import { getMetresPerLongitude, METRES_PER_DEGREE, wrapLongitude } from '../calc/geo.js';
import { MATCH_RADIUS_M } from './segmentRules.js';

export class Plane {
  constructor([originLat, originLon]) {
    this.originLat = originLat;
    this.originLon = originLon;
    this.metresPerLongitude = getMetresPerLongitude(originLat);
  }

  toX(lon) {
    return wrapLongitude(lon - this.originLon) * this.metresPerLongitude;
  }

  toY(lat) {
    return (lat - this.originLat) * METRES_PER_DEGREE;
  }

  toPoints(positions) {
    return positions.map(([lat, lon]) => ({ x: this.toX(lon), y: this.toY(lat) }));
  }

  toPosition({ x, y }) {
    const lon = wrapLongitude(this.originLon + x / this.metresPerLongitude);
    return [this.originLat + y / METRES_PER_DEGREE, lon];
  }
}

export function measureDistanceM(from, to) {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export const copyPoint = ({ x, y }) => ({ x, y });

export const interpolatePoint = (from, to, fraction) => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

/** Where the edge `from`..`to` comes closest to `point`, from 0 to 1. */
export function findClosestFraction(from, to, point) {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const dotProduct = (point.x - from.x) * deltaX + (point.y - from.y) * deltaY;
  return dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (deltaX * deltaX + deltaY * deltaY));
}

/** Whether the edge `from`..`to` comes within MATCH_RADIUS_M of `point`. */
export function isEdgeNear(from, to, point) {
  const fraction = findClosestFraction(from, to, point);
  const deltaX = from.x + (to.x - from.x) * fraction - point.x;
  const deltaY = from.y + (to.y - from.y) * fraction - point.y;
  return deltaX * deltaX + deltaY * deltaY <= MATCH_RADIUS_M * MATCH_RADIUS_M;
}
