import { createReactNativeFsDouble } from '@lapwing/test/doubles/createReactNativeFsDouble.js';
import { describe, expect, it, vi } from 'vitest';
import { createMapAssets } from './createMapAssets.js';

const readText = async file => Buffer.from(await file.readChunk(2, 5)).toString();

async function installApp(contentsByPath, RNFS = createReactNativeFsDouble()) {
  await RNFS.mkdir(`${RNFS.MainBundlePath}/streets`);
  await RNFS.mkdir(RNFS.CachesDirectoryPath);
  for (const [path, content] of Object.entries(contentsByPath)) {
    await RNFS.writeFile(`${RNFS.MainBundlePath}/${path}`, content, 'utf8');
  }
  return RNFS;
}

describe('createMapAssets', () => {
  it.each(['ios', 'android'])('reads the maps of the installed version on %s', async platform => {
    const RNFS = await installApp({
      'basemap.pmtiles': 'PMTiles 3',
      'streets/.gitkeep': '',
      'streets/Bath.pmtiles': '1 first',
    });
    const { basemap, bundledStreetMaps } = createMapAssets(RNFS, platform);
    expect(await readText(basemap)).toBe('Tiles');
    const files = await bundledStreetMaps.listFiles();
    expect(files).toMatchObject([{ name: 'Bath.pmtiles', sizeBytes: 7 }]);
    expect(await readText(files[0])).toBe('first');

    await installApp({ 'streets/Bath.pmtiles': '2 later edition' }, RNFS);
    const [updatedFile] = await createMapAssets(RNFS, platform).bundledStreetMaps.listFiles();
    expect(await readText(updatedFile)).toBe('later');
  });

  it('copies an asset once on Android, and again after the cache is cleared', async () => {
    const RNFS = await installApp({ 'basemap.pmtiles': 'PMTiles 3' });
    vi.spyOn(RNFS, 'copyFileAssets');
    const { basemap } = createMapAssets(RNFS, 'android');
    expect(await Promise.all([readText(basemap), readText(basemap)])).toEqual(['Tiles', 'Tiles']);
    expect(RNFS.copyFileAssets).toHaveBeenCalledOnce();

    await RNFS.unlink(`${RNFS.CachesDirectoryPath}/basemap.pmtiles`);
    await expect(readText(basemap)).rejects.toThrow('ENOENT');
    expect(await readText(basemap)).toBe('Tiles');
  });
});
