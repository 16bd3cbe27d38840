import basemapUrl from '@lapwing/app/map/assets/basemap.pmtiles?url';

// The publisher's street maps, and that of the demo's home town.
const STREET_MAP_URLS = import.meta.glob(
  ['../../app/map/assets/streets/*.pmtiles', '../demo/*.pmtiles'],
  { eager: true, query: '?url', import: 'default' },
);

const createChunkReader = url => async (offset, length) => {
  const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
  const response = await fetch(url, { headers, cache: 'no-store' });
  return new Uint8Array(await response.arrayBuffer());
};

async function describeStreetMap([path, url]) {
  const { headers } = await fetch(url, { method: 'HEAD' });
  return {
    name: path.split('/').at(-1),
    sizeBytes: Number(headers.get('Content-Length')),
    readChunk: createChunkReader(url),
  };
}

export const mapAssets = {
  basemap: { readChunk: createChunkReader(basemapUrl) },
  bundledStreetMaps: {
    listFiles: () => Promise.all(Object.entries(STREET_MAP_URLS).map(describeStreetMap)),
  },
};
