import { encodeArchive } from '@lapwing/app/map/basemap/encodeArchive.js';
import { fromGeojsonVt } from 'vt-pbf';

const TILE_EXTENT = 4096;
const POLYGON_TYPE = 3;

/** A PMTiles file in the Protomaps schema. Its one tile, around Bristol, is all water. */
export function buildStreetMap({ layerIds = ['water', 'roads'] } = {}) {
  const ring = [0, 1, 3, 2, 0].map(corner =>
    [corner % 2, corner >> 1].map(bit => bit * TILE_EXTENT),
  );
  const water = { features: [{ type: POLYGON_TYPE, geometry: [ring], tags: {} }] };
  return encodeArchive({
    tiles: [{ z: 10, x: 504, y: 340, bytes: fromGeojsonVt({ water }) }],
    bounds: [-2.8, 51.4, -2.5, 51.6],
    metadata: { vector_layers: layerIds.map(id => ({ id })) },
  });
}
