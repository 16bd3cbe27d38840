// Usage: node dev/demo/buildStreetMap.js
// Writes Gothenburg.pmtiles, the street map that the dev entry bundles, in the Protomaps schema.
// Its streets are the OpenStreetMap extract (ODbL) that the demo's routes follow. That extract has
// no water, so the shore comes from the basemap.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { encodeArchive } from '@lapwing/app/map/basemap/encodeArchive.js';
import { groupBy } from '@lapwing/shared/collections.js';
import { VectorTile } from '@mapbox/vector-tile';
import GeoJSONVT from 'geojson-vt';
import Pbf from 'pbf';
import { FileSource, PMTiles } from 'pmtiles';
import { fromGeojsonVt } from 'vt-pbf';

const require = createRequire(import.meta.url);

const [WEST, SOUTH, EAST, NORTH] = [11.88, 57.66, 12.06, 57.75];
const ZOOMS = [8, 9, 10, 11, 12, 13];
const BASEMAP_ZOOM = 7;
const EXTENT = 4096;
const BUFFER = 64;
const POLYGON_TYPE = 3;

const ROAD_KINDS = [
  { kind: 'highway', minZoom: 8, pattern: /^motorway/ },
  { kind: 'major_road', minZoom: 8, pattern: /^(trunk|primary|secondary|tertiary)/ },
  { kind: 'minor_road', minZoom: 11, pattern: /^(residential|unclassified|living_street|road)/ },
  { kind: 'minor_road', minZoom: 12, pattern: /^service/ },
  { kind: 'path', minZoom: 12, pattern: /^(pedestrian|(foot|cycle|bridle)way|path|steps|track)/ },
];

const toTileX = (lon, z) => Math.floor(((lon + 180) / 360) * 2 ** z);
const toTileY = (lat, z) =>
  Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z);

/** OpenStreetMap splits a street into pieces, most of them too short to carry its name. */
function joinLines(lines) {
  const joinedLines = [];
  while (lines.length > 0) {
    const line = lines.pop();
    const previous = lines.find(other => String(other.at(-1)) === String(line[0]));
    const next = lines.find(other => String(other[0]) === String(line.at(-1)));
    if (previous) previous.push(...line.slice(1));
    else if (next) next.unshift(...line.slice(0, -1));
    else joinedLines.push(line);
  }
  return joinedLines;
}

function loadRoads() {
  const ways = require('geojson-path-finder/test/large-network.json').features.filter(
    ({ geometry, properties }) => geometry.type === 'LineString' && properties.tunnel !== 'yes',
  );
  const groups = groupBy(ways, ({ properties }) => `${properties.highway} ${properties.name}`);
  return [...groups.values()].flatMap(group => {
    const { highway, name } = group[0].properties;
    const { kind, minZoom } = ROAD_KINDS.find(({ pattern }) => pattern.test(highway)) ?? {};
    if (!kind) return [];
    const lines = group.map(({ geometry }) => geometry.coordinates);
    return {
      type: 'Feature',
      geometry: { type: 'MultiLineString', coordinates: name ? joinLines(lines) : lines },
      properties: { kind, kind_detail: highway, min_zoom: minZoom, ...(name && { name }) },
    };
  });
}

/** Resolves `listFeatures(layerName)` for the basemap's tile that holds the town. */
async function loadBasemapTile() {
  const bytes = readFileSync(require.resolve('@lapwing/app/map/assets/basemap.pmtiles'));
  const archive = new PMTiles(new FileSource(new File([bytes], 'basemap')));
  const [x, y] = [toTileX(WEST, BASEMAP_ZOOM), toTileY(NORTH, BASEMAP_ZOOM)];
  const { layers } = new VectorTile(new Pbf((await archive.getZxy(BASEMAP_ZOOM, x, y)).data));
  return layerName =>
    Array.from({ length: layers[layerName].length }, (_, index) =>
      layers[layerName].feature(index).toGeoJSON(x, y, BASEMAP_ZOOM),
    );
}

/** A polygon that covers a whole tile, apart from the polygons of `excludedTile`. */
function buildCoveringLayer(excludedTile) {
  const outline = [0, 1, 3, 2, 0].map(corner =>
    [corner % 2, corner >> 1].map(bit => (bit ? EXTENT + BUFFER : -BUFFER)),
  );
  const holes = (excludedTile?.features ?? []).flatMap(({ geometry }) =>
    geometry.map(ring => ring.toReversed()),
  );
  return { features: [{ type: POLYGON_TYPE, geometry: [outline, ...holes], tags: {} }] };
}

const indexFeatures = features =>
  new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: ZOOMS.at(-1), extent: EXTENT, buffer: BUFFER },
  );

const roads = loadRoads();
const listBasemapFeatures = await loadBasemapTile();
const landIndex = indexFeatures(listBasemapFeatures('land'));
const placeIndex = indexFeatures(
  listBasemapFeatures('places').map(place => ({
    ...place,
    properties: { kind: 'locality', name: place.properties.name },
  })),
);

function* generateTiles(z) {
  const roadIndex = indexFeatures(roads.filter(({ properties }) => properties.min_zoom <= z));
  for (let x = toTileX(WEST, z); x <= toTileX(EAST, z); x++) {
    for (let y = toTileY(NORTH, z); y <= toTileY(SOUTH, z); y++) {
      const layers = Object.entries({
        earth: buildCoveringLayer(),
        water: buildCoveringLayer(landIndex.getTile(z, x, y)),
        roads: roadIndex.getTile(z, x, y),
        places: placeIndex.getTile(z, x, y),
      }).filter(([, layer]) => layer?.features.length > 0);
      yield { z, x, y, bytes: fromGeojsonVt(Object.fromEntries(layers), { version: 2 }) };
    }
  }
}

const archive = encodeArchive({
  tiles: ZOOMS.flatMap(z => [...generateTiles(z)]),
  bounds: [WEST, SOUTH, EAST, NORTH],
  metadata: {
    attribution: '© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0)',
    vector_layers: ['earth', 'water', 'roads', 'places'].map(id => ({ id, fields: {} })),
  },
});
writeFileSync(new URL('Gothenburg.pmtiles', import.meta.url), archive);
