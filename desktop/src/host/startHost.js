import { appendFile, cp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createServices } from '@lapwing/core';
import { SCHEMA_VERSION } from '@lapwing/core/db/migrate.js';
import { createLifecycle } from '@lapwing/core/runtime/createLifecycle.js';
import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { createDatabase } from '../adapters/createDatabase.js';
import { OWNER_ONLY_FILE_MODE } from '../adapters/fileModes.js';
import { startApiServer } from './api/startApiServer.js';
import { createAdapters } from './createAdapters.js';
import { createDatabaseBackups, writeMigrationBackup } from './databaseBackups.js';
import { deleteLaunchFile, isWindowExpected, writeLaunchFile } from './launchFile.js';
import { lockDataDirectory } from './lockDataDirectory.js';
import { HOST_FEATURE_FACTORIES } from './services/index.js';
import { watchIdleState } from './watchIdleState.js';

async function openLibrary(options, onStop) {
  const backupDirectory = join(options.dataDirectory, 'backups');
  const databasePath = join(options.dataDirectory, 'lapwing.db');
  // SQLite would create a file that everyone can read. Its journals take the mode of this one.
  await appendFile(databasePath, '', { mode: OWNER_ONLY_FILE_MODE });
  const database = createDatabase(databasePath);
  onStop(database.close);
  const adapters = await createAdapters({ ...options, database });
  onStop(adapters.networkMonitor.close);
  await writeMigrationBackup(database, backupDirectory, SCHEMA_VERSION);
  const databaseBackups = createDatabaseBackups(adapters, backupDirectory);
  const services = await createServices(
    { ...adapters, databaseBackups, reportUpgradeProgress: options.reportUpgradeProgress },
    [...HOST_FEATURE_FACTORIES, ...options.featureFactories],
  );
  databaseBackups.start();
  onStop(databaseBackups.stop);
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
    (await services.sync.getStatus()).state !== 'off';
  onStop(watchIdleState({ ...options, isBusy }));
  return { url: apiServer.url, services };
}

/**
 * Opens the library in `dataDirectory` and serves the window that buildWindow put in
 * `windowDirectory`, without opening one. Resolves `{url, services, close}`, or rejects with
 * `already_running`. `syncOptions` go to createSyncTransport. `onIdle` is called when the last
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
  };
  try {
    return { ...(await startComponents(options, onStop)), close: stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
