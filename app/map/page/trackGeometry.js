import { wrapLongitude } from '@lapwing/shared/calc/geo.js';

/** The longitude equivalent to `lon` that is nearest to `referenceLon`. It may exceed ±180. */
export function unwrapLongitude(lon, referenceLon) {
  return referenceLon + wrapLongitude(lon - referenceLon);
}

/**
 * Lists the points of `track` that have a position as `{lat, lng, distM, index, isBreak}`. The
 * longitudes are continuous across the date line.
 */
export function listVertices({ lat, lon, distM, isBreak: breakFlags }) {
  const vertices = [];
  let lng = null;
  let isBreak = true;
  for (let index = 0; index < lat.length; index++) {
    isBreak ||= Boolean(breakFlags?.[index]);
    if (lat[index] === null || lon[index] === null) continue;
    lng = unwrapLongitude(lon[index], lng ?? lon[index]);
    vertices.push({ lat: lat[index], lng, distM: distM?.[index] ?? null, index, isBreak });
    isBreak = false;
  }
  return vertices;
}

export const selectVertices = (vertices, { startIndex, endIndex }) =>
  vertices.filter(({ index }) => index >= startIndex && index <= endIndex);

/**
 * Splits `vertices` into lines at breaks and where `getKey` changes, and returns a Map from key to
 * lines. A line includes the vertex before its own, so that adjacent lines meet.
 */
export function groupLines(vertices, getKey) {
  const linesByKey = new Map();
  let line;
  let lineKey;
  vertices.forEach((vertex, index) => {
    const key = getKey(vertex);
    const startsSegment = index === 0 || vertex.isBreak;
    if (startsSegment || key !== lineKey) {
      line = startsSegment ? [] : [vertices[index - 1]];
      lineKey = key;
      if (!linesByKey.has(key)) linesByKey.set(key, []);
      linesByKey.get(key).push(line);
    }
    line.push(vertex);
  });
  return linesByKey;
}

const SHORT_UNITS_PER_MARK = 100;

/** Lists `{lat, lng, unitCount}` at each kilometre or mile, or at each 100 metres or yards. */
export function listDistanceMarks(vertices, unitM) {
  const step = unitM > 1 ? 1 : SHORT_UNITS_PER_MARK;
  const measuredVertices = vertices.filter(vertex => Number.isFinite(vertex.distM));
  const marks = [];
  let unitCount = step * (Math.floor(measuredVertices[0]?.distM / unitM / step) + 1);
  for (let index = 1; index < measuredVertices.length; index++) {
    const start = measuredVertices[index - 1];
    const end = measuredVertices[index];
    for (; unitCount * unitM <= end.distM; unitCount += step) {
      const ratio = end.isBreak ? 1 : (unitCount * unitM - start.distM) / (end.distM - start.distM);
      const lat = start.lat + (end.lat - start.lat) * ratio;
      marks.push({ lat, lng: start.lng + (end.lng - start.lng) * ratio, unitCount });
    }
  }
  return marks;
}
