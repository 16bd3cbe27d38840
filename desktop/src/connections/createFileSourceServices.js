import {
  buildSourceClearStatement,
  readFailedFiles,
} from '@lapwing/core/repositories/connections/sourceFiles.js';
import { readLocalValue, writeLocalValue } from '@lapwing/core/repositories/localState.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createSourceScanner } from './devices/createSourceScanner.js';
import { detectDevice } from './devices/detectDevice.js';
import { describeDirectory, isReadableDirectory } from './devices/sourceDirectories.js';
import { repeatWhileOpen } from './repeatWhileOpen.js';
import { directorySchema } from './schemas.js';

// MTP mounts and cloud drives send no change events, so every source is polled.
const POLL_INTERVAL_MS = 2000;
const MAX_LISTED_FAILURE_COUNT = 3;
const SOURCES_KEY = 'fileSources';

/** Automatic import from the devices and directories, `{id, kind, name, path}`, that are allowed. */
export function createFileSourceServices({ adapters, runtime, stores: { draftSaver } }) {
  const { database, clock } = adapters;
  const { events, lifecycle, reportError, dataDeletion, taskRunner } = runtime;
  const scanMutex = new Mutex();
  const sourcesMutex = new Mutex();
  const scannersById = new Map();
  let presentSources = [];

  const emitChange = () => events.emitChange('fileSources');
  const findSource = (sources, sourceId) => sources.find(({ id }) => id === sourceId);
  const readAllowedSources = async () => (await readLocalValue(database, SOURCES_KEY)) ?? [];

  const updateAllowedSources = getSources =>
    sourcesMutex.runExclusive(async () => {
      const sources = getSources(await readAllowedSources());
      await writeLocalValue(database, SOURCES_KEY, sources);
      emitChange();
    });

  const allowSource = source =>
    updateAllowedSources(sources =>
      findSource(sources, source.id) ? sources : [...sources, source],
    );

  function storeImport(sourceId, importedCount) {
    const lastImport = { timeMs: clock.getTimeMs(), importedCount };
    return updateAllowedSources(sources =>
      sources.map(source => (source.id === sourceId ? { ...source, lastImport } : source)),
    );
  }

  async function updatePresentSources() {
    const sources = [];
    for (const volume of await adapters.volumes.listVolumes()) {
      const device = await detectDevice(volume);
      if (device && !findSource(sources, device.id)) sources.push(device);
    }
    for (const { id, kind, path } of await readAllowedSources()) {
      if (kind === 'directory' && (await isReadableDirectory(path))) sources.push({ id, path });
    }
    for (const [sourceId, { path }] of scannersById) {
      if (findSource(sources, sourceId)?.path !== path) scannersById.delete(sourceId);
    }
    const isChanged = JSON.stringify(sources) !== JSON.stringify(presentSources);
    presentSources = sources;
    if (isChanged) emitChange();
  }

  async function scanSources(isForced) {
    await updatePresentSources();
    for (const source of presentSources) {
      if (!findSource(await readAllowedSources(), source.id)) continue;
      const scanner =
        scannersById.get(source.id) ??
        createSourceScanner({ database, clock, reportError, taskRunner, draftSaver }, source, {
          onChange: emitChange,
          onImport: importedCount => storeImport(source.id, importedCount),
        });
      scannersById.set(source.id, scanner);
      if (isForced || scanner.isDue()) await scanner.scanFiles();
    }
  }

  /** Also deletes the stored signatures of its files, but not their activities. */
  async function removeSource(sourceId) {
    await updateAllowedSources(sources => sources.filter(({ id }) => id !== sourceId));
    scannersById.get(sourceId)?.stopImport();
    await scanMutex.runExclusive(async () => {
      scannersById.delete(sourceId);
      await database.executeBatch([buildSourceClearStatement(sourceId)]);
    });
  }

  async function describeAllowedSource(source) {
    const failedFiles = await readFailedFiles(database, source.id);
    return {
      ...source,
      ...scannersById.get(source.id)?.getStatus(),
      isAllowed: true,
      isPresent: Boolean(findSource(presentSources, source.id)),
      failedCount: failedFiles.length,
      failedFiles: failedFiles.slice(0, MAX_LISTED_FAILURE_COUNT),
    };
  }

  repeatWhileOpen({ lifecycle, reportError }, POLL_INTERVAL_MS, () =>
    scanMutex.runExclusive(() => scanSources()),
  );
  dataDeletion.beforeDelete(async () => {
    await Promise.all((await readAllowedSources()).map(({ id }) => removeSource(id)));
  });

  const fileSources = {
    /** The allowed sources, then the devices that are plugged in but not allowed. */
    async listSources() {
      const allowedSources = await readAllowedSources();
      const otherDevices = presentSources
        .filter(({ id, kind }) => kind === 'device' && !findSource(allowedSources, id))
        .map(device => ({ ...device, isAllowed: false, isPresent: true }));
      return [...(await Promise.all(allowedSources.map(describeAllowedSource))), ...otherDevices];
    },

    async allowDevice(sourceId) {
      const device = findSource(presentSources, sourceId);
      if (device?.kind !== 'device') {
        throw new LapwingError('device_not_found', `sourceId ${sourceId} is not a mounted device`);
      }
      await allowSource(device);
    },

    async addDirectory(input) {
      const source = await describeDirectory(parseInput(directorySchema, input).path);
      presentSources = [...presentSources, source];
      await allowSource(source);
    },

    removeSource: async sourceId => removeSource(parseInput(z.string(), sourceId)),
    checkNow: () => scanMutex.runExclusive(() => scanSources(true)),
  };
  return { fileSources };
}
