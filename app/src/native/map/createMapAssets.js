import { fromBase64 } from '@exodus/bytes/base64.js';

const BASEMAP_NAME = 'basemap.pmtiles';
const STREET_MAP_DIRECTORY = 'streets';

// react-native-fs reads an Android asset only whole, so it is copied to the cache directory once.
async function extractAndroidAsset(RNFS, assetPath, copyName) {
  const path = `${RNFS.CachesDirectoryPath}/${copyName}`;
  if (!(await RNFS.exists(path))) {
    // An interrupted copy must not be mistaken for the asset at the next start.
    const partialPath = `${path}.partial`;
    await RNFS.copyFileAssets(assetPath, partialPath);
    await RNFS.moveFile(partialPath, path);
  }
  return path;
}

/**
 * The adapters for the tiles that ship with the app. `basemap` has `readChunk(offset, length)`, and
 * `bundledStreetMaps.listFiles()` resolves `[{name, sizeBytes, readChunk}]`.
 */
export function createMapAssets(RNFS, platformName) {
  const isAndroid = platformName === 'android';

  function createChunkReader(assetPath, copyName) {
    let pathPromise = null;
    return async function readChunk(offset, length) {
      pathPromise ??= isAndroid
        ? extractAndroidAsset(RNFS, assetPath, copyName)
        : Promise.resolve(`${RNFS.MainBundlePath}/${assetPath}`);
      try {
        return fromBase64(await RNFS.read(await pathPromise, length, offset, 'base64'));
      } catch (error) {
        // The system may have cleared the cache directory, so the next read locates the file again.
        pathPromise = null;
        throw error;
      }
    };
  }

  async function listFiles() {
    const entries = await (isAndroid
      ? RNFS.readDirAssets(STREET_MAP_DIRECTORY)
      : RNFS.readDir(`${RNFS.MainBundlePath}/${STREET_MAP_DIRECTORY}`));
    return entries
      .filter(({ name }) => name.endsWith('.pmtiles'))
      .map(({ name, size }, index) => ({
        name,
        sizeBytes: size,
        // The cache outlives an update of the app, so a copy's name tells editions apart.
        readChunk: createChunkReader(`${STREET_MAP_DIRECTORY}/${name}`, `streets-${index}-${size}`),
      }));
  }

  return {
    basemap: { readChunk: createChunkReader(BASEMAP_NAME, BASEMAP_NAME) },
    bundledStreetMaps: { listFiles },
  };
}
