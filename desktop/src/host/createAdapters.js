import { join } from 'node:path';
import { createClock } from '../adapters/createClock.js';
import { createFileSystem } from '../adapters/createFileSystem.js';
import { createHostLocale } from '../adapters/createHostLocale.js';
import { createJsonStorage, createSecureStore } from '../adapters/createJsonStorage.js';
import { createMapAssets } from '../adapters/createMapAssets.js';
import { createNetworkMonitor } from '../adapters/createNetworkMonitor.js';
import { createPlaceLookup } from '../adapters/createPlaceLookup.js';
import { createAccountAdapters } from '../connections/createAccountServices.js';
import { createSyncTransport } from '../sync/createSyncTransport.js';

// A refused notice stays outstanding, and the next window shows it.
const notificationService = {
  requestPermission: async () => false,
  showNotification: async () => false,
  scheduleNotification: async () => false,
  listScheduledIds: async () => [],
  cancelScheduledNotifications: async () => {},
};

/** The core's adapters. The host is in the foreground while `hasWindow`. */
export async function createAdapters({
  libraryFile,
  dataDirectory,
  syncOptions,
  serviceGateway,
  volumes,
  hasWindow,
  reportError,
  reportWarning,
}) {
  const fileSystem = createFileSystem(dataDirectory);
  const adapters = {
    keyValueStorage: await createJsonStorage(join(dataDirectory, 'settings.json'), reportWarning),
    secureStore: await createSecureStore(join(dataDirectory, 'secrets.json'), message =>
      reportWarning(`${message} Pair your phone and connect your services again.`),
    ),
    appStateMonitor: { isForeground: hasWindow.getValue, subscribe: hasWindow.subscribe },
    ...createMapAssets(fileSystem),
    clock: createClock(),
    database: libraryFile.database,
    fileSystem,
    libraryFile,
    locale: createHostLocale(),
    networkMonitor: createNetworkMonitor(syncOptions?.host),
    notificationService,
    placeLookup: createPlaceLookup(),
    reportError,
    serviceGateway,
    syncTransport: createSyncTransport({ ...syncOptions, reportError }),
    volumes,
  };
  return { ...adapters, ...createAccountAdapters(adapters) };
}
