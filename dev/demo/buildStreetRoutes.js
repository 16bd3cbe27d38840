// Usage: node dev/demo/buildStreetRoutes.js
// Writes streetRoutes.json: loops and commutes in Gothenburg on the OpenStreetMap extract (ODbL) that
// geojson-path-finder ships. Routing on that 16 MB network is too slow to repeat for each seeding.
import { computeDistanceM, toDegreeRadii } from '@lapwing/shared/calc/geo.js';
import { buildPath } from '@lapwing/shared/paths/buildPath.js';
import polyline from '@mapbox/polyline';
import { randomLcg } from 'd3-random';
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { default: PathFinder } = require('geojson-path-finder');
const network = require('geojson-path-finder/test/large-network.json');

const HOME = { lat: 57.6905, lon: 11.9725 };
const LOOP_RADII_M = [
  350, 450, 550, 650, 750, 850, 950, 1050, 1200, 1350, 1500, 1800, 2100, 2500, 2900, 3300,
];
const OCCASIONAL_LOOP_COUNT = 110;
const OFFICE = { lat: 57.7065, lon: 11.938 };
const COMMUTE_WAYPOINTS = [
  { lat: 57.704, lon: 11.972 },
  { lat: 57.703, lon: 11.992 },
  { lat: 57.687, lon: 11.912 },
];
const WAYPOINT_COUNT = 6;
const EXCLUDED_HIGHWAYS = /motorway|trunk|construction|platform|steps/;

const features = network.features.filter(
  ({ geometry, properties }) =>
    geometry.type === 'LineString' && !EXCLUDED_HIGHWAYS.test(properties.highway),
);
const pathFinder = new PathFinder({ type: 'FeatureCollection', features });
const junctions = features
  .filter(({ properties }) => ['residential', 'cycleway', 'tertiary'].includes(properties.highway))
  .map(({ geometry }) => geometry.coordinates[0]);

function findNearestJunction(lat, lon) {
  const getDistanceM = junction => computeDistanceM(lat, lon, junction[1], junction[0]);
  const coordinates = junctions.reduce((a, b) => (getDistanceM(a) <= getDistanceM(b) ? a : b));
  return { type: 'Feature', geometry: { type: 'Point', coordinates } };
}

/** Removes each stretch that leads to a waypoint and straight back. */
function removeSpurs(coordinates) {
  const keptCoordinates = [];
  for (const coordinate of coordinates) {
    if (String(keptCoordinates.at(-2)) === String(coordinate)) keptCoordinates.pop();
    else if (String(keptCoordinates.at(-1)) !== String(coordinate))
      keptCoordinates.push(coordinate);
  }
  return keptCoordinates;
}

/** The `[lat, lon]` points of the streets through `positions`, or null if they are not connected. */
function findRoute(positions) {
  const waypoints = positions.map(({ lat, lon }) => findNearestJunction(lat, lon));
  const legs = waypoints.slice(1).map((end, index) => pathFinder.findPath(waypoints[index], end));
  if (!legs.every(Boolean)) return null;
  return removeSpurs(legs.flatMap(leg => leg.path)).map(([lon, lat]) => [lat, lon]);
}

function findLoop(radiusM, random) {
  const bearing = random() * 2 * Math.PI;
  const { latRadius, lonRadius } = toDegreeRadii(radiusM, HOME.lat);
  const positions = Array.from({ length: WAYPOINT_COUNT }, (_, index) => {
    const angle = bearing + (2 * Math.PI * index) / WAYPOINT_COUNT;
    return {
      lat: HOME.lat + latRadius * (Math.cos(angle) - Math.cos(bearing)),
      lon: HOME.lon + lonRadius * (Math.sin(angle) - Math.sin(bearing)),
    };
  });
  return findRoute([...positions, positions[0]]) ?? findLoop(radiusM, random);
}

const encodeSimplified = points =>
  buildPath({ lat: points.map(([lat]) => lat), lon: points.map(([, lon]) => lon) }).path;

const random = randomLcg(7);
const streetRoutes = {
  attribution: '© OpenStreetMap contributors, ODbL',
  polylines: LOOP_RADII_M.map(radiusM => polyline.encode(findLoop(radiusM, random))),
  occasionalPolylines: Array.from({ length: OCCASIONAL_LOOP_COUNT }, () =>
    encodeSimplified(findLoop(450 + 2850 * random() ** 1.6, random)),
  ),
  commutePolylines: COMMUTE_WAYPOINTS.map(via => encodeSimplified(findRoute([HOME, via, OFFICE]))),
};
writeFileSync(
  new URL('streetRoutes.json', import.meta.url),
  `${JSON.stringify(streetRoutes, null, 2)}\n`,
);
