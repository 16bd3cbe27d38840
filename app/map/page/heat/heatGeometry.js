// A line is `{pathId, coordinates, minX, minY, maxX, maxY}` in Web Mercator, where the world is
// WORLD_SIZE wide and `coordinates` alternates x and y.
import { RADIANS_PER_DEGREE } from '@lapwing/shared/calc/geo.js';
import { decodeDeltas, splitPath, UNITS_PER_DEGREE } from '@lapwing/shared/paths/pathCodec.js';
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

const X_SCALE = WORLD_SIZE / 360 / UNITS_PER_DEGREE;

/** Replaces the result of decodeDeltas in `coordinates` by positions. */
function projectLine(pathId, coordinates, table) {
  let minX = 2 * WORLD_SIZE - 1;
  let minY = minX;
  let maxX = -minX;
  let maxY = maxX;
  for (
    let index = 0, lat = 90 * UNITS_PER_DEGREE, lon = 0;
    index < coordinates.length;
    index += 2
  ) {
    const position = (lat += coordinates[index]) * (1 / TABLE_STEP);
    const row = position | 0;
    const x = (WORLD_SIZE / 2 + (lon += coordinates[index + 1]) * X_SCALE) | 0;
    const y = (table[row] + (table[row + 1] - table[row]) * (position - row)) | 0;
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
    coordinates[index] = x;
    coordinates[index + 1] = y;
  }
  return { pathId, coordinates, minX, minY, maxX, maxY };
}

// Lines share buffers, since thousands of small ones are slow to allocate and to collect.
const BUFFER_LENGTH = 2 ** 18;
let buffer = new Int32Array(0);
let usedLength = 0;

function decodeLine(encodedLine) {
  if (usedLength + encodedLine.length > buffer.length) {
    buffer = new Int32Array(Math.max(BUFFER_LENGTH, encodedLine.length));
    usedLength = 0;
  }
  const startIndex = usedLength;
  usedLength = decodeDeltas(encodedLine, buffer, startIndex);
  return buffer.subarray(startIndex, usedLength);
}

/** The unbroken lines of `{pathId, path}`. */
export const projectLines = ({ pathId, path }) =>
  splitPath(path).map(encodedLine =>
    projectLine(pathId, decodeLine(encodedLine), getMercatorTable()),
  );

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
