import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';
import { RADIANS_PER_DEGREE, wrapLongitude } from '../calc/geo.js';

/** Outline coordinates run from 0 to this value on both axes, with y pointing down. */
export const OUTLINE_SIZE = 100;

const MAX_SAMPLE_COUNT = 500;
const OUTLINE_TOLERANCE = 1.5;

function listPositionIndexes(lats) {
  const indexes = new Uint32Array(lats.length);
  let count = 0;
  for (let index = 0, { length } = lats; index < length; index++) {
    if (lats[index] >= -90) indexes[count++] = index;
  }
  return indexes.subarray(0, count);
}

// Longitudes continue past ±180 from the first position, so a route across the date line has
// narrow bounds.
const unwrapLongitude = (lon, firstLon) =>
  lon - firstLon > 180 || lon - firstLon < -180 ? firstLon + wrapLongitude(lon - firstLon) : lon;

function computeBounds({ lat, lon }, firstLon) {
  let minLat = Infinity;
  let maxLat = -Infinity;
  let minLon = Infinity;
  let maxLon = -Infinity;
  for (let index = 0, { length } = lat; index < length; index++) {
    const pointLat = lat[index];
    if (pointLat < minLat) minLat = pointLat;
    if (pointLat > maxLat) maxLat = pointLat;
    if (lon[index] >= minLon && lon[index] <= maxLon) continue;
    const pointLon = unwrapLongitude(lon[index], firstLon);
    if (pointLon < minLon) minLon = pointLon;
    if (pointLon > maxLon) maxLon = pointLon;
  }
  return { minLat, maxLat, minLon, maxLon };
}

function projectSamples({ lat, lon }, indexes, { minLat, maxLat, minLon, maxLon }) {
  const centerLat = (minLat + maxLat) / 2;
  const centerLon = (minLon + maxLon) / 2;
  const lonScale = Math.cos(centerLat * RADIANS_PER_DEGREE);
  const scale = OUTLINE_SIZE / Math.max(maxLat - minLat, (maxLon - minLon) * lonScale, 1e-9);
  const sampleCount = Math.min(indexes.length, MAX_SAMPLE_COUNT);
  const stride = (indexes.length - 1) / Math.max(1, sampleCount - 1);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const index = indexes[Math.round(sampleIndex * stride)];
    const pointLon = unwrapLongitude(lon[index], lon[indexes[0]]);
    return {
      x: OUTLINE_SIZE / 2 + (pointLon - centerLon) * lonScale * scale,
      y: OUTLINE_SIZE / 2 - (lat[index] - centerLat) * scale,
    };
  });
}

/** What lists, maps and duplicate detection need without reading the track; null without positions. */
export function describeRoute(series) {
  if (!series.lat) return null;
  const indexes = listPositionIndexes(series.lat);
  const getFix = index => ({ t: series.t[index], lat: series.lat[index], lon: series.lon[index] });
  const bounds = computeBounds(series, series.lon[indexes[0]]);
  const samples = projectSamples(series, indexes, bounds);
  const outlinePoints = simplify(samples, OUTLINE_TOLERANCE).map(({ x, y }) => [x, y]);
  return {
    firstFix: getFix(indexes[0]),
    lastFix: getFix(indexes[indexes.length - 1]),
    bounds,
    outline: polyline.encode(outlinePoints, 0),
  };
}

/** The `[x, y]` points of an activity's `routeOutline`. */
export function decodeRouteOutline(outline) {
  return polyline.decode(outline, 0);
}
