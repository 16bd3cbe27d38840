// A line is `{pathId, coordinates, minX, minY, maxX, maxY}` in Web Mercator, where the world is
// WORLD_SIZE wide and `coordinates` alternates x and y.
import { RADIANS_PER_DEGREE } from '@lapwing/shared/calc/geo.js';
import { UNITS_PER_DEGREE, visitVertices } from '@lapwing/shared/paths/pathCodec.js';
import {
  findClosestFraction,
  interpolatePoint,
  measureDistanceM,
} from '@lapwing/shared/segments/plane.js';

// A unit is 7 cm at the equator, and an Int32Array still holds longitudes far past ±180.
export const WORLD_SIZE = 2 ** 29;

const MAX_SINE = 0.9999;
let scratch = new Int32Array(0);

/** The unbroken lines of `{pathId, path}`. */
export function projectLines({ pathId, path }) {
  if (scratch.length < path.length) scratch = new Int32Array(2 * path.length);
  return path.split(' ').map(encodedLine => {
    const line = {
      pathId,
      minX: 2 * WORLD_SIZE - 1,
      minY: WORLD_SIZE,
      maxX: -WORLD_SIZE,
      maxY: 0,
      coordinates: null,
    };
    let length = 0;
    visitVertices(encodedLine, (lat, lon) => {
      const sine = Math.sin((lat / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE);
      const boundedSine = Math.max(-MAX_SINE, Math.min(MAX_SINE, sine));
      const x = ((0.5 + lon / UNITS_PER_DEGREE / 360) * WORLD_SIZE) | 0;
      const y =
        ((0.5 - Math.log((1 + boundedSine) / (1 - boundedSine)) / (4 * Math.PI)) * WORLD_SIZE) | 0;
      if (x < line.minX) line.minX = x;
      if (x > line.maxX) line.maxX = x;
      if (y < line.minY) line.minY = y;
      if (y > line.maxY) line.maxY = y;
      scratch[length++] = x;
      scratch[length++] = y;
    });
    line.coordinates = scratch.slice(0, length);
    return line;
  });
}

/** What to add to the x of `line` to bring it to the copy of the world that holds `x`. */
export const getWorldShift = (line, x) => WORLD_SIZE * Math.round((x - line.minX) / WORLD_SIZE);

/** Whether `line` passes within `radius` of `{x, y}`. */
export function isLineNear(line, { x, y }, radius) {
  const point = { x: x - getWorldShift(line, x), y };
  if (Math.max(line.minX - point.x, point.x - line.maxX, line.minY - y, y - line.maxY) > radius)
    return false;
  const { coordinates } = line;
  for (let index = 2; index < coordinates.length; index += 2) {
    const from = { x: coordinates[index - 2], y: coordinates[index - 1] };
    const to = { x: coordinates[index], y: coordinates[index + 1] };
    const closest = interpolatePoint(from, to, findClosestFraction(from, to, point));
    if (measureDistanceM(closest, point) <= radius) return true;
  }
  return false;
}
