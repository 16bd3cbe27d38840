// A line is `{pathId, coordinates, minX, minY, maxX, maxY}` in Web Mercator, where the world is
// WORLD_SIZE wide and `coordinates` alternates x and y.
import { RADIANS_PER_DEGREE } from '@lapwing/shared/calc/geo.js';
import { UNITS_PER_DEGREE, visitVertices } from '@lapwing/shared/paths/pathCodec.js';
import {
  findClosestFraction,
  interpolatePoint,
  measureDistanceM,
} from '@lapwing/shared/segments/plane.js';
import { once } from 'es-toolkit/function';
import { clamp } from 'es-toolkit/math';

// A unit is 7 cm at the equator, and an Int32Array still holds longitudes far past ±180.
export const WORLD_SIZE = 2 ** 29;

// Interpolating between latitudes 0.01° apart is off by centimetres, and several times as fast as
// a logarithm for each of a million vertices.
const TABLE_STEP = UNITS_PER_DEGREE / 100;
const MAX_LATITUDE = 89;
const getMercatorTable = once(() =>
  Float64Array.from({ length: 2 + (180 * UNITS_PER_DEGREE) / TABLE_STEP }, (_, index) => {
    const lat = clamp((index * TABLE_STEP) / UNITS_PER_DEGREE - 90, -MAX_LATITUDE, MAX_LATITUDE);
    return (0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * WORLD_SIZE;
  }),
);

let scratch = new Int32Array(0);
let scratchLength = 0;

function appendVertex(lat, lon) {
  scratch[scratchLength++] = lon;
  scratch[scratchLength++] = lat;
}

function projectLine(pathId, encodedLine) {
  if (scratch.length < encodedLine.length) scratch = new Int32Array(2 * encodedLine.length);
  scratchLength = 0;
  visitVertices(encodedLine, appendVertex);
  const coordinates = scratch.slice(0, scratchLength);
  const table = getMercatorTable();
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < coordinates.length; index += 2) {
    const x = WORLD_SIZE / 2 + coordinates[index] * (WORLD_SIZE / 360 / UNITS_PER_DEGREE);
    const position = (coordinates[index + 1] + 90 * UNITS_PER_DEGREE) / TABLE_STEP;
    const row = position | 0;
    const y = table[row] + (table[row + 1] - table[row]) * (position - row);
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    coordinates[index] = x;
    coordinates[index + 1] = y;
  }
  return { pathId, coordinates, minX, minY, maxX, maxY };
}

/** The unbroken lines of `{pathId, path}`. */
export const projectLines = ({ pathId, path }) =>
  path.split(' ').map(encodedLine => projectLine(pathId, encodedLine));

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
