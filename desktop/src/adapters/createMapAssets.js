import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const BASEMAP_PATH = createRequire(import.meta.url).resolve(
  '@lapwing/app/map/assets/basemap.pmtiles',
);
const STREET_MAP_DIRECTORY = join(BASEMAP_PATH, '../streets');

/** The `basemap` and `bundledStreetMaps` adapters, over the app's map assets. */
export function createMapAssets(fileSystem) {
  const createChunkReader = path => (offset, length) => fileSystem.readChunk(path, offset, length);

  async function describeStreetMap(name) {
    const path = join(STREET_MAP_DIRECTORY, name);
    const sizeBytes = await fileSystem.getFileSize(path);
    return { name, sizeBytes, readChunk: createChunkReader(path) };
  }

  async function listFiles() {
    const names = await readdir(STREET_MAP_DIRECTORY);
    return Promise.all(names.filter(name => name.endsWith('.pmtiles')).map(describeStreetMap));
  }

  return {
    basemap: { readChunk: createChunkReader(BASEMAP_PATH) },
    bundledStreetMaps: { listFiles },
  };
}
