import { createReactNativeFsDouble } from '@lapwing/test/doubles/createReactNativeFsDouble.js';
import { describe, expect, it, vi } from 'vitest';
import { createBasemap } from './createBasemap.js';

const readText = async basemap => Buffer.from(await basemap.readChunk(2, 5)).toString();

describe('createBasemap', () => {
  it('reads from the app bundle on iOS', async () => {
    const RNFS = { ...createReactNativeFsDouble(), MainBundlePath: '/App Data/Lapwing.app' };
    await RNFS.mkdir(RNFS.MainBundlePath);
    await RNFS.writeFile(`${RNFS.MainBundlePath}/basemap.pmtiles`, 'PMTiles 3', 'utf8');
    expect(await readText(createBasemap(RNFS, 'ios'))).toBe('Tiles');
  });

  it('copies the asset once on Android, and again after the cache is cleared', async () => {
    const RNFS = createReactNativeFsDouble();
    RNFS.copyFileAssets = vi.fn((name, path) => RNFS.writeFile(path, 'PMTiles 3', 'utf8'));
    await RNFS.mkdir(RNFS.CachesDirectoryPath);
    const basemap = createBasemap(RNFS, 'android');
    expect(await Promise.all([readText(basemap), readText(basemap)])).toEqual(['Tiles', 'Tiles']);
    expect(RNFS.copyFileAssets).toHaveBeenCalledOnce();

    await RNFS.unlink(`${RNFS.CachesDirectoryPath}/basemap.pmtiles`);
    await expect(readText(basemap)).rejects.toThrow('ENOENT');
    expect(await readText(basemap)).toBe('Tiles');
  });
});
