import { toBase64 } from '@exodus/bytes/base64.js';
import { listIds } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { splitPath } from '@lapwing/shared/paths/pathCodec.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { readNewestPaths } from '../../repositories/list/paths.js';
import {
  buildStreetMapDeleteStatements,
  buildStreetMapInsertStatements,
  readStreetMaps,
} from '../../repositories/maps.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { inspectStreetMap, MAX_RANGE_BYTES, verifyTiles } from './inspectStreetMap.js';

const COMMIT_OPTIONS = { topics: ['streetMaps'] };
const MAX_ROUTE_COUNT = 60;
// A phone verifies a few megabytes a second, and a country's map has thousands.
const MAX_VERIFIED_BYTE_COUNT = 32_000_000;

const fileSchema = z.object({ path: z.string().min(1), name: z.string().min(1) });
const rangeSchema = z.object({
  streetMapId: z.string().nullable(),
  offset: z.int().nonnegative(),
  length: z.int().positive().max(MAX_RANGE_BYTES),
});
const routeFilterSchema = z.object({
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  excludedActivityId: z.string().nullish(),
});

const listCopies = (streetMaps, streetMap) =>
  streetMaps.filter(other =>
    ['name', 'south', 'west', 'north', 'east'].every(key => other[key] === streetMap[key]),
  );

/**
 * Returns `addStreetMap({path, name}, onProgress)`, which keeps a picked file in place of any street
 * map with the same name and bounds, and resolves its id.
 */
export function createStreetMapInstaller({ fileSystem, database, commit, runExclusive }) {
  /** Resolves the older copies whose rows `streetMap` has replaced. */
  async function storeStreetMap(streetMap) {
    const olderCopies = listCopies(await readStreetMaps(database), streetMap);
    await commit(
      [
        ...buildStreetMapDeleteStatements(listIds(olderCopies)),
        ...buildStreetMapInsertStatements(streetMap),
      ],
      COMMIT_OPTIONS,
    );
    return olderCopies;
  }

  return async function addStreetMap({ path, name }, onProgress) {
    const file = {
      name,
      sizeBytes: await fileSystem.getFileSize(path),
      readChunk: (offset, length) => fileSystem.readChunk(path, offset, length),
    };
    const streetMap = { id: createUuid(), name, ...(await inspectStreetMap(file)) };
    const isReplacement = listCopies(await readStreetMaps(database), streetMap).length > 0;
    await verifyTiles(file, {
      maxByteCount: isReplacement ? Infinity : MAX_VERIFIED_BYTE_COUNT,
      onProgress,
    });
    streetMap.path = await fileSystem.persistFile(path, name);
    const olderCopies = await runExclusive(() => storeStreetMap(streetMap)).catch(async error => {
      // The user cannot remove a file that has no row.
      await fileSystem.deleteFile(streetMap.path);
      throw error;
    });
    await Promise.all(olderCopies.map(copy => fileSystem.deleteFile(copy.path)));
    return streetMap.id;
  };
}

/** Tiles and routes for the map page. Street maps belong to this device and are not synced. */
export function createMapService({
  basemap,
  bundledStreetMaps,
  fileSystem,
  database,
  commit,
  reportError,
  addStreetMap,
}) {
  let bundledMapsPromise = null;

  async function inspectBundledFile(file) {
    const description = {
      id: `bundled:${file.name}`,
      name: file.name,
      ...(await inspectStreetMap(file)),
    };
    return { file, streetMap: { ...description, isAvailable: true, isBundled: true } };
  }

  // Android copies a bundled file at its first read, which a full disk can prevent for a while.
  const listBundledMaps = () =>
    (bundledMapsPromise ??= bundledStreetMaps
      .listFiles()
      .then(files => Promise.all(files.map(inspectBundledFile)))
      .catch(error => {
        bundledMapsPromise = null;
        reportError(error);
        return [];
      }));

  async function getStreetMap(streetMapId) {
    const streetMap = (await readStreetMaps(database)).find(({ id }) => id === streetMapId);
    if (streetMap) return streetMap;
    throw new LapwingError('file_not_found', `streetMapId ${streetMapId} does not exist`);
  }

  async function describeStreetMap({ path, ...streetMap }) {
    const sizeBytes = await fileSystem.getFileSize(path).catch(() => null);
    return { ...streetMap, isAvailable: sizeBytes === streetMap.sizeBytes, isBundled: false };
  }

  return {
    /** A phone's backup restores the rows but not the files, which leaves `isAvailable` false. */
    listStreetMaps: async () => [
      ...(await listBundledMaps()).map(({ streetMap }) => streetMap),
      ...(await Promise.all((await readStreetMaps(database)).map(describeStreetMap))),
    ],

    addStreetMap: async file => addStreetMap(parseInput(fileSchema, file), createTimeSlicer()),

    async removeStreetMap(streetMapId) {
      const { id, path } = await getStreetMap(streetMapId);
      await commit(buildStreetMapDeleteStatements([id]), COMMIT_OPTIONS);
      await fileSystem.deleteFile(path);
    },

    /** A byte range, as base64, of a street map or, if `streetMapId` is null, of the basemap. */
    async readTiles(range) {
      const { streetMapId, offset, length } = parseInput(rangeSchema, range);
      if (streetMapId === null) return toBase64(await basemap.readChunk(offset, length));
      const bundledMap = (await listBundledMaps()).find(
        ({ streetMap }) => streetMap.id === streetMapId,
      );
      if (bundledMap) return toBase64(await bundledMap.file.readChunk(offset, length));
      const { path } = await getStreetMap(streetMapId);
      return toBase64(await fileSystem.readChunk(path, offset, length));
    },

    /** Each unbroken line of the newest activities in `bounds`, as an encoded polyline. */
    async listRoutes(filter) {
      const request = { ...parseInput(routeFilterSchema, filter), limit: MAX_ROUTE_COUNT };
      return (await readNewestPaths(database, request)).flatMap(splitPath);
    },
  };
}
