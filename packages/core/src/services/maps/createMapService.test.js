import { buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { buildStreetMap } from '@lapwing/test/support/buildStreetMap.js';
import {
  createTestDatabase,
  createTestServices,
} from '@lapwing/test/support/createTestServices.js';
import { createFillableDatabase } from '@lapwing/test/support/recorder/createFillableDatabase.js';
import { describe, expect, it, vi } from 'vitest';

const TILE_TYPE_OFFSET = 99;
const PNG_TILE_TYPE = 2;

describe('street maps', () => {
  it('keeps, reads, replaces and removes a file', async () => {
    const { services, fileSystem } = await createTestServices();
    const addBristol = () =>
      services.maps.addStreetMap(fileSystem.addFile('Bristol.PMTILES', buildStreetMap()));
    await addBristol();
    await addBristol();
    const streetMaps = await services.maps.listStreetMaps();
    expect(streetMaps).toMatchObject([{ maxZoom: 10, west: -2.8, north: 51.6, isAvailable: true }]);
    const range = { streetMapId: streetMaps[0].id, offset: 2, length: 5 };
    expect(atob(await services.maps.readTiles(range))).toBe('Tiles');

    await fileSystem.deletePersistedFiles();
    expect(await services.maps.listStreetMaps()).toMatchObject([{ isAvailable: false }]);
    await services.maps.removeStreetMap(range.streetMapId);
    expect(await services.maps.listStreetMaps()).toEqual([]);
  });

  it('deletes its copy of a file whose row does not fit on the disk', async () => {
    let isFull = false;
    const database = createFillableDatabase(await createTestDatabase(), () => isFull);
    const { services, fileSystem } = await createTestServices({ database });
    const persistFile = vi.spyOn(fileSystem, 'persistFile');
    const file = fileSystem.addFile('map.pmtiles', buildStreetMap());

    isFull = true;
    await expect(services.maps.addStreetMap(file)).rejects.toMatchObject({ code: 'storage_full' });

    const persistedPath = await persistFile.mock.results[0].value;
    await expect(fileSystem.getFileSize(persistedPath)).rejects.toMatchObject({
      code: 'file_not_found',
    });
  });

  it('lists and reads the bundled maps before the added ones', async () => {
    const bytes = buildStreetMap();
    const readChunk = async (offset, length) => bytes.subarray(offset, offset + length);
    const listFiles = async () => [{ name: 'Home.pmtiles', sizeBytes: bytes.length, readChunk }];
    const { services, fileSystem } = await createTestServices({ bundledStreetMaps: { listFiles } });
    const { files } = await services.fileImport.importFiles({
      files: [fileSystem.addFile('Trip', bytes)],
    });
    const streetMaps = await services.maps.listStreetMaps();
    expect(streetMaps).toMatchObject([
      { name: 'Home.pmtiles', isBundled: true, west: -2.8 },
      { name: 'Trip', isBundled: false },
    ]);
    expect(files).toMatchObject([
      { status: 'imported', items: [{ kind: 'streetMap', id: streetMaps[1].id }] },
    ]);
    const range = { streetMapId: streetMaps[0].id, offset: 2, length: 5 };
    expect(atob(await services.maps.readTiles(range))).toBe('Tiles');
  });

  it.each([
    ['a damaged tile', buildStreetMap().with(-12, 0), 'street_map_corrupt'],
    ['an empty file', '', 'street_map_invalid'],
    ['a GPX file', '<gpx></gpx>'.repeat(50), 'street_map_invalid'],
    ['a partial download', buildStreetMap().subarray(0, -10), 'street_map_truncated'],
    [
      'raster tiles',
      buildStreetMap().with(TILE_TYPE_OFFSET, PNG_TILE_TYPE),
      'street_map_unsupported',
    ],
    ['another schema', buildStreetMap({ layerIds: ['transportation'] }), 'street_map_unsupported'],
  ])('refuses %s, and keeps the installed map of that name', async (description, content, code) => {
    const { services, fileSystem } = await createTestServices();
    await services.maps.addStreetMap(fileSystem.addFile('map.pmtiles', buildStreetMap()));
    const streetMaps = await services.maps.listStreetMaps();
    const file = fileSystem.addFile('map.pmtiles', content);
    await expect(services.maps.addStreetMap(file)).rejects.toMatchObject({ code });
    expect(await services.maps.listStreetMaps()).toEqual(streetMaps);
  });
});

describe('listRoutes', () => {
  it('finds the other live routes in view, across the date line too', async () => {
    const { services } = await createTestServices();
    const saveRun = (day, lon) =>
      saveActivity(services, buildTrackDraft({ startTime: `2026-06-0${day}`, lat: -16.8, lon }));
    const [current, deleted] = await Promise.all(
      [179.99, 179.98, -179.99, 170].map((lon, index) => saveRun(index + 1, lon)),
    );
    await services.activities.deleteActivities([deleted.id]);
    const bounds = { south: -17, north: -16, west: 179.9, east: 180.1 };
    expect(await services.maps.listRoutes({ bounds })).toHaveLength(2);
    expect(await services.maps.listRoutes({ bounds, excludedActivityId: current.id })).toHaveLength(
      1,
    );
  });
});
