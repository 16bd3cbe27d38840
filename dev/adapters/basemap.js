import basemapUrl from '@lapwing/app/map/assets/basemap.pmtiles?url';

export const basemap = {
  async readChunk(offset, length) {
    const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
    const response = await fetch(basemapUrl, { headers, cache: 'no-store' });
    return new Uint8Array(await response.arrayBuffer());
  },
};
