// Matching works in metres on a plane that touches the earth at the segment's start.
import { getMetresPerLongitude, METRES_PER_DEGREE, wrapLongitude } from '../calc/geo.js';

export function createPlane([originLat, originLon]) {
  const metresPerLongitude = getMetresPerLongitude(originLat);
  return {
    toPoint: (lat, lon) => ({
      x: wrapLongitude(lon - originLon) * metresPerLongitude,
      y: (lat - originLat) * METRES_PER_DEGREE,
    }),
    toPosition: ({ x, y }) => [
      originLat + y / METRES_PER_DEGREE,
      wrapLongitude(originLon + x / metresPerLongitude),
    ],
  };
}

export function measureDistanceM(from, to) {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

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

/** The distance from `point` to the edge `from`..`to`. */
export function measureEdgeDistanceM(from, to, point) {
  const fraction = findClosestFraction(from, to, point);
  const deltaX = from.x + (to.x - from.x) * fraction - point.x;
  const deltaY = from.y + (to.y - from.y) * fraction - point.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}
