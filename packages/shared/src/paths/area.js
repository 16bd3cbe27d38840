// An area is `{south, west, north, east}` in degrees. Its longitudes may continue past ±180.
import { maxBy } from 'es-toolkit/array';
import { z } from 'zod';
import { toDegreeRadii, wrapLongitude } from '../calc/geo.js';
import { latSchema } from '../schemas/fields.js';
import { UNITS_PER_DEGREE, visitVertices } from './pathCodec.js';

const CLUSTER_RADIUS_M = 25_000;
// The opening view leaves out this share of a cluster's routes at each edge.
const OUTLIER_RATIO = 0.2;

const longitudeSchema = z.number().min(-360).max(360);

export const areaSchema = z
  .strictObject({
    south: latSchema,
    west: longitudeSchema,
    north: latSchema,
    east: longitudeSchema,
  })
  .refine(({ south, west, north, east }) => south <= north && west <= east, {
    error: 'south must not exceed north, nor west east',
  });

const shiftArea = (area, degrees) => ({
  ...area,
  west: area.west + degrees,
  east: area.east + degrees,
});

/** `area` on each copy of the world that the longitudes of a path can reach. */
export const listWorldCopies = area => [0, -360, 360].map(degrees => shiftArea(area, degrees));

/** Whether a line of `path` has a point in `area`, also between two vertices. */
export function isPathInArea(path, area) {
  const south = area.south * UNITS_PER_DEGREE;
  const west = area.west * UNITS_PER_DEGREE;
  const north = area.north * UNITS_PER_DEGREE;
  const east = area.east * UNITS_PER_DEGREE;
  let [fromLat, fromLon, fromSides] = [0, 0, 0];
  return visitVertices(path, (lat, lon, isLineStart) => {
    const sides = (lat < south ? 1 : lat > north ? 2 : 0) | (lon < west ? 4 : lon > east ? 8 : 0);
    if (sides === 0) return true;
    if (!isLineStart && (sides & fromSides) === 0) {
      // No side has both ends beyond it, so the edge crosses unless all corners are on one side of it.
      const getSide = (cornerLat, cornerLon) =>
        Math.sign((lon - fromLon) * (cornerLat - lat) - (lat - fromLat) * (cornerLon - lon));
      const sideSum =
        getSide(south, west) + getSide(south, east) + getSide(north, west) + getSide(north, east);
      if (Math.abs(sideSum) < 4) return true;
    }
    fromLat = lat;
    fromLon = lon;
    fromSides = sides;
    return false;
  });
}

/** The area that shows most routes of the largest cluster among `boundsList`; null for none. */
export function findBusiestArea(boundsList) {
  if (boundsList.length === 0) return null;
  function listNeighbours({ south, west }) {
    const { latRadius, lonRadius } = toDegreeRadii(CLUSTER_RADIUS_M, south);
    return boundsList.filter(
      bounds =>
        Math.abs(bounds.south - south) <= latRadius &&
        Math.abs(wrapLongitude(bounds.west - west)) <= lonRadius,
    );
  }
  const cluster = maxBy(boundsList.map(listNeighbours), ({ length }) => length).map(
    (bounds, _, [{ west }]) => shiftArea(bounds, 360 * Math.round((west - bounds.west) / 360)),
  );
  const outlierCount = Math.floor(OUTLIER_RATIO * cluster.length);
  const pickEdge = (edge, index) =>
    cluster
      .map(bounds => bounds[edge])
      .sort((a, b) => a - b)
      .at(index);
  return {
    south: pickEdge('south', outlierCount),
    west: pickEdge('west', outlierCount),
    north: pickEdge('north', -1 - outlierCount),
    east: pickEdge('east', -1 - outlierCount),
  };
}
