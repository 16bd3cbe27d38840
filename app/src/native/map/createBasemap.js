import { toByteArray } from 'base64-js';

const ASSET_NAME = 'basemap.pmtiles';

// react-native-fs reads an Android asset only whole, so it is copied to the cache directory once.
async function extractAndroidAsset(RNFS) {
  const path = `${RNFS.CachesDirectoryPath}/${ASSET_NAME}`;
  if (!(await RNFS.exists(path))) {
    // An interrupted copy must not be mistaken for the basemap at the next start.
    const partialPath = `${path}.partial`;
    await RNFS.copyFileAssets(ASSET_NAME, partialPath);
    await RNFS.moveFile(partialPath, path);
  }
  return path;
}

/** The `basemap` adapter: reads byte ranges of the tiles that ship with the app. */
export function createBasemap(RNFS, platformName) {
  let pathPromise = null;
  const locateFile = async () =>
    platformName === 'android' ? extractAndroidAsset(RNFS) : `${RNFS.MainBundlePath}/${ASSET_NAME}`;
  return {
    async readChunk(offset, length) {
      pathPromise ??= locateFile();
      try {
        return toByteArray(await RNFS.read(await pathPromise, length, offset, 'base64'));
      } catch (error) {
        // The system may have cleared the cache directory, so the next read locates the file again.
        pathPromise = null;
        throw error;
      }
    },
  };
}
