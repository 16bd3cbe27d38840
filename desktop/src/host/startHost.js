import { createServices } from '@lapwing/core';
import { createLibraryFile } from '@lapwing/core/db/createLibraryFile.js';
import { SCHEMA_VERSION } from '@lapwing/core/db/migrate.js';
import { createLifecycle } from '@lapwing/core/runtime/createLifecycle.js';
import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { ignoreDamage } from '@lapwing/shared/storage/storageErrors.js';
import { cp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createDatabaseFiles } from '../adapters/createDatabaseFiles.js';
import { startApiServer } from './api/startApiServer.js';
import { createAdapters } from './createAdapters.js';
import { createDatabaseBackups } from './databaseBackups.js';
import { explainStartError } from './explainStartError.js';
import { HOST_FEATURE_FACTORIES } from './hostFeatures.js';
import { deleteLaunchFile, isWindowExpected, writeLaunchFile } from './launchFile.js';
import { lockDataDirectory } from './lockDataDirectory.js';
import { verifyDatabase } from './verifyDatabase.js';

// Longer than a reload takes.
const CHECK_INTERVAL_MS = 5000;

function createHostLibraryFile(dataDirectory) {
  const databasePath = join(dataDirectory, 'lapwing.db');
  const files = createDatabaseFiles(databasePath);
  async function openDatabase() {
    // SQLite would create a file that everyone can read. Its journals take the mode of this one.
    await files.createFile(files.fileName);
    return { ...(await files.openDatabase()), verifyFile: () => verifyDatabase(databasePath) };
  }
  return createLibraryFile({ ...files, openDatabase });
}

async function openLibrary(options, onStop) {
  const libraryFile = createHostLibraryFile(options.dataDirectory);
  onStop(libraryFile.database.close);
  const adapters = await createAdapters({ ...options, libraryFile });
  onStop(adapters.networkMonitor.close);
  const databaseBackups = createDatabaseBackups(adapters, join(options.dataDirectory, 'backups'));
  await databaseBackups.writeMigrationBackup(SCHEMA_VERSION);
  const services = await createServices(
    { ...adapters, databaseBackups, reportUpgradeProgress: options.reportUpgradeProgress },
    [...HOST_FEATURE_FACTORIES, ...options.featureFactories],
  );
  databaseBackups.startChecks();
  onStop(databaseBackups.stopChecks);
  onStop(services.close);
  return { services, fileSystem: adapters.fileSystem };
}

/** A later build deletes this one, possibly while the host is running, so the host serves a copy. */
async function copyWindowBuild({ dataDirectory, windowDirectory }, onStop) {
  const copyDirectory = join(dataDirectory, 'lapwing-window');
  onStop(() => rm(copyDirectory, { recursive: true, force: true }));
  await cp(windowDirectory, copyDirectory, { recursive: true });
  return copyDirectory;
}

/**
 * Calls `onIdle` once the last window has closed and `isBusy()` resolves false. Returns a function
 * that stops watching.
 */
function watchIdleState({ hasWindow, isBusy, onIdle, reportError }) {
  let timer = null;

  async function checkIdleState() {
    if ((await isBusy()) || hasWindow.getValue()) return;
    clearInterval(timer);
    onIdle();
  }

  const unsubscribe = hasWindow.subscribe(isOpen => {
    clearInterval(timer);
    if (!isOpen) timer = setInterval(() => checkIdleState().catch(reportError), CHECK_INTERVAL_MS);
  });
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

async function startComponents(options, onStop) {
  const { dataDirectory } = options;
  onStop(lockDataDirectory(dataDirectory));
  // A crash leaves a file that leads to a port which the host no longer has.
  deleteLaunchFile(dataDirectory);

  const { services, fileSystem } = await openLibrary(options, onStop);
  const windowDirectory = await copyWindowBuild(options, onStop);
  const apiServer = await startApiServer({ ...options, windowDirectory, services, fileSystem });
  // Closing the services cancels a running import, which needs the database until it returns.
  onStop(() => Promise.all([apiServer.close(), services.close(), apiServer.waitForCalls()]));
  await writeLaunchFile(dataDirectory, apiServer.url);
  onStop(() => deleteLaunchFile(dataDirectory));

  const isBusy = async () =>
    apiServer.hasPendingCalls() ||
    isWindowExpected(dataDirectory) ||
    ((await services.sync.getStatus().catch(ignoreDamage))?.state ?? 'off') !== 'off';
  onStop(watchIdleState({ ...options, isBusy }));
  return { url: apiServer.url, services };
}

/**
 * Opens the library in `dataDirectory` and serves the window that buildWindow put in
 * `windowDirectory`, without opening one. Resolves `{url, services, close}`, or rejects with
 * `already_running`, `storage_full` or `data_directory_unusable`.
 * `syncOptions` go to createSyncTransport. `onIdle` is called when the last
 * window has closed, no call is running and sync is off. `serviceGateway` and `volumes` are adapters.
 * `featureFactories` add services after those of the desktop.
 */
export async function startHost({
  dataDirectory,
  windowDirectory,
  syncOptions,
  serviceGateway,
  volumes,
  featureFactories = [],
  onIdle = () => {},
  reportError = console.error,
  reportWarning = console.warn,
  reportUpgradeProgress,
}) {
  const { onStop, stop } = createLifecycle(reportError);
  const options = {
    dataDirectory: resolve(dataDirectory),
    hasWindow: createObservableValue(false),
    windowDirectory,
    syncOptions,
    serviceGateway,
    volumes,
    featureFactories,
    onIdle,
    reportError,
    reportWarning,
    reportUpgradeProgress,
  };
  try {
    return { ...(await startComponents(options, onStop)), close: stop };
  } catch (error) {
    const explainedError = await explainStartError(error, options.dataDirectory);
    await stop();
    throw explainedError;
  }
}
