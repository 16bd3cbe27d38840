import { writeFileSync } from 'node:fs';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';
import { encodeArchive } from './encodeArchive.js';
import { loadLayers } from './loadLayers.js';

const MAX_ZOOM = 7;
// In units of 1/4096 tile. The last zoom keeps more detail because the page magnifies it 32 times.
const TOLERANCE = 6;
const MAX_ZOOM_TOLERANCE = 1;

function* generateTiles(layers, z) {
  const tolerance = z === MAX_ZOOM ? MAX_ZOOM_TOLERANCE : TOLERANCE;
  // The page shows a tile of zoom z at map zoom z + 1.
  const isVisible = ({ properties }) => z === MAX_ZOOM || (properties.minZoom ?? 0) <= z + 1;
  const tileIndexes = layers
    .filter(({ minZoom = 0, maxZoom = MAX_ZOOM }) => z >= minZoom && z <= maxZoom)
    .map(({ name, features }) => {
      const collection = { type: 'FeatureCollection', features: features.filter(isVisible) };
      return [name, new GeoJSONVT(collection, { tolerance, buffer: 32 })];
    });
  for (let x = 0; x < 2 ** z; x++) {
    for (let y = 0; y < 2 ** z; y++) {
      const tileLayers = tileIndexes
        .map(([name, tileIndex]) => [name, tileIndex.getTile(z, x, y)])
        .filter(([, tile]) => tile?.features.length > 0);
      yield { z, x, y, bytes: vtPbf.fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2 }) };
    }
  }
}

const [outputPath] = process.argv.slice(2);
const layers = loadLayers();
const tiles = Array.from({ length: MAX_ZOOM + 1 }, (_, z) => [...generateTiles(layers, z)]).flat();
const archive = encodeArchive({
  tiles,
  bounds: [-180, -85, 180, 85],
  metadata: {
    name: 'Lapwing basemap',
    attribution: '© OpenStreetMap contributors (ODbL), Natural Earth, GeoNames (CC BY 4.0)',
    vector_layers: [...new Set(layers.map(layer => layer.name))].map(id => ({ id, fields: {} })),
  },
});
writeFileSync(outputPath, archive);
console.log(`Wrote ${tiles.length} tiles, ${archive.length} bytes, to ${outputPath}`);
