// A path is a simplified route: one encoded polyline for each unbroken line, separated by spaces.
// Its longitudes continue past ±180 from the first position.
import polyline from '@mapbox/polyline';

export const UNITS_PER_DEGREE = 100_000;

const LINE_SEPARATOR = ' ';
const SEPARATOR_CODE = LINE_SEPARATOR.charCodeAt(0);

/** `lines` are arrays of `[lat, lon]`. */
export const encodePath = lines => lines.map(line => polyline.encode(line)).join(LINE_SEPARATOR);

/** The encoded polyline of each line. */
export const splitPath = path => path.split(LINE_SEPARATOR);

/**
 * Calls `visitVertex(lat, lon, isLineStart)`, in UNITS_PER_DEGREE, until it returns true, and returns
 * whether it did. Unlike the library's decoder it allocates nothing: a search reads a million vertices.
 */
export function visitVertices(path, visitVertex) {
  let lat = 0;
  let lon = 0;
  let bits = 0;
  let shift = 0;
  let isLatitude = true;
  let isLineStart = true;
  for (let index = 0, { length } = path; index < length; index++) {
    const code = path.charCodeAt(index);
    if (code === SEPARATOR_CODE) {
      lat = lon = 0;
      isLineStart = true;
      continue;
    }
    bits |= ((code - 63) & 31) << shift;
    shift += 5;
    if (code >= 63 + 32) continue;
    const delta = bits & 1 ? ~(bits >> 1) : bits >> 1;
    bits = shift = 0;
    if (isLatitude) {
      lat += delta;
    } else {
      if (visitVertex(lat, (lon += delta), isLineStart)) return true;
      isLineStart = false;
    }
    isLatitude = !isLatitude;
  }
  return false;
}

/**
 * Writes the differences between the vertices of one encoded `line` to the Int32Array `deltas` from
 * `startIndex`, latitude first, and returns the end index. It has no branch to mispredict, so with a
 * JIT it is faster than visitVertices, and without one slower.
 */
export function decodeDeltas(line, deltas, startIndex) {
  let endIndex = startIndex;
  for (let index = 0, bits = 0, shift = 0; index < line.length; index++) {
    const digit = line.charCodeAt(index) - 63;
    const continuationMask = (digit << 26) >> 31;
    bits |= (digit & 31) << shift;
    deltas[endIndex] = (bits >> 1) ^ ((bits << 31) >> 31);
    endIndex += 1 + continuationMask;
    bits &= continuationMask;
    shift = (shift + 5) & continuationMask;
  }
  return endIndex;
}

/** The columns `{lat, lon, isBreak}` of `path`, in degrees. */
export function decodePath(path) {
  const columns = { lat: [], lon: [], isBreak: [] };
  visitVertices(path, (lat, lon, isLineStart) => {
    columns.lat.push(lat / UNITS_PER_DEGREE);
    columns.lon.push(lon / UNITS_PER_DEGREE);
    columns.isBreak.push(isLineStart);
  });
  return columns;
}
