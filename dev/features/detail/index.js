import basemapUrl from '@lapwing/app/map/assets/basemap.pmtiles?url';
import { createPlaceLookup } from '@lapwing/app/src/native/network/createPlaceLookup.js';
import { IframeMapView } from '@lapwing/desktop/window/adapters/IframeMapView.jsx';

const basemap = {
  async readChunk(offset, length) {
    const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
    const response = await fetch(basemapUrl, { headers, cache: 'no-store' });
    return new Uint8Array(await response.arrayBuffer());
  },
};

export function createDetailFeature() {
  return {
    // The development server forwards /v1/place to the real place server.
    coreAdapters: { basemap, placeLookup: createPlaceLookup(location.origin) },
    platformAdapters: { mapView: IframeMapView },
  };
}
