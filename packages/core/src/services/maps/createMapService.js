import { toBase64 } from '@exodus/bytes/base64.js';
import { listIds } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import {
  buildStreetMapDeleteStatements,
  buildStreetMapInsertStatements,
  readRoutePolylines,
  readStreetMaps,
} from '../../repositories/maps.js';
import { inspectStreetMap } from './inspectStreetMap.js';

const MAX_ROUTE_COUNT = 60;
const MAX_RANGE_BYTES = 8 * 1024 * 1024;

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

/** Tiles and routes for the map page. Street maps belong to this device and are not synced. */
export function createMapService({ basemap, fileSystem, database, commit, runExclusive }) {
  async function getStreetMap(streetMapId) {
    const streetMap = (await readStreetMaps(database)).find(({ id }) => id === streetMapId);
    if (streetMap) return streetMap;
    throw new LapwingError('file_not_found', `streetMapId ${streetMapId} does not exist`);
  }

  const commitChange = statements => commit(statements, { topics: ['streetMaps'] });

  /** Resolves the older copies whose rows `streetMap` has replaced. */
  async function storeStreetMap(streetMap) {
    const isOlderCopy = other =>
      ['name', 'south', 'west', 'north', 'east'].every(key => other[key] === streetMap[key]);
    const olderCopies = (await readStreetMaps(database)).filter(isOlderCopy);
    await commitChange([
      ...buildStreetMapDeleteStatements(listIds(olderCopies)),
      ...buildStreetMapInsertStatements(streetMap),
    ]);
    return olderCopies;
  }

  async function describeStreetMap({ path, ...streetMap }) {
    const sizeBytes = await fileSystem.getFileSize(path).catch(() => null);
    return { ...streetMap, isAvailable: sizeBytes === streetMap.sizeBytes };
  }

  return {
    /** A phone's backup restores the rows but not the files, which leaves `isAvailable` false. */
    listStreetMaps: async () =>
      Promise.all((await readStreetMaps(database)).map(describeStreetMap)),

    /** Keeps a picked file. It replaces a street map with the same name and bounds. */
    async addStreetMap(file) {
      const { path, name } = parseInput(fileSchema, file);
      const description = await inspectStreetMap(fileSystem, path);
      const persistedPath = await fileSystem.persistFile(path, name);
      const streetMap = { id: createUuid(), name, path: persistedPath, ...description };
      const olderCopies = await runExclusive(() => storeStreetMap(streetMap)).catch(async error => {
        // The user cannot remove a file that has no row.
        await fileSystem.deleteFile(persistedPath);
        throw error;
      });
      await Promise.all(olderCopies.map(copy => fileSystem.deleteFile(copy.path)));
    },

    async removeStreetMap(streetMapId) {
      const { id, path } = await getStreetMap(streetMapId);
      await commitChange(buildStreetMapDeleteStatements([id]));
      await fileSystem.deleteFile(path);
    },

    /** A byte range, as base64, of a street map or, if `streetMapId` is null, of the basemap. */
    async readTiles(range) {
      const { streetMapId, offset, length } = parseInput(rangeSchema, range);
      if (streetMapId === null) return toBase64(await basemap.readChunk(offset, length));
      const { path } = await getStreetMap(streetMapId);
      return toBase64(await fileSystem.readChunk(path, offset, length));
    },

    /** The simplified routes of the newest activities in `bounds`, as encoded polylines. */
    listRoutes: async filter =>
      readRoutePolylines(database, {
        ...parseInput(routeFilterSchema, filter),
        limit: MAX_ROUTE_COUNT,
      }),
  };
}
