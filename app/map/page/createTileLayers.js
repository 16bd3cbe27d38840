import { fromBase64 } from '@exodus/bytes/base64.js';
import L from 'leaflet';
import { PMTiles } from 'pmtiles';
import { leafletLayer } from 'protomaps-leaflet';
import { createBasemapRules } from './basemapRules.js';
import { createStreetMapRules } from './streetMapRules.js';

const BASEMAP_MAX_ZOOM = 7;
const STREET_MAP_MIN_ZOOM = 9;

/** A canvas adds to the cost of every frame, so one that has left the view is not kept. */
export const CANVAS_TILE_OPTIONS = { keepBuffer: 0 };

// Each tile is an empty element on which page.css draws grid lines.
const GridLineLayer = L.GridLayer.extend({ options: { className: 'grid-lines', zIndex: 2 } });

/** Opens the street map with `streetMapId`, or the basemap if it is null. */
function openArchive(host, streetMapId) {
  return new PMTiles({
    getKey: () => streetMapId ?? 'basemap',
    async getBytes(offset, length) {
      const base64 = await host.readTiles({ streetMapId, offset, length });
      return { data: fromBase64(base64).buffer };
    },
  });
}

export function createTileLayers(host, { theme, streetMaps }) {
  const basemapLayer = leafletLayer({
    url: openArchive(host, null),
    maxDataZoom: BASEMAP_MAX_ZOOM,
    ...CANVAS_TILE_OPTIONS,
    ...createBasemapRules(theme),
  });
  const streetMapLayers = streetMaps.map(({ id, maxZoom, south, west, north, east }) =>
    leafletLayer({
      url: openArchive(host, id),
      maxDataZoom: maxZoom,
      minZoom: STREET_MAP_MIN_ZOOM,
      bounds: L.latLngBounds([south, west], [north, east]),
      zIndex: 3,
      ...CANVAS_TILE_OPTIONS,
      ...createStreetMapRules(theme),
    }),
  );
  return [basemapLayer, new GridLineLayer(), ...streetMapLayers];
}
