import { createUnavailableSegmentSource } from '@lapwing/shared/segments/segmentSource.js';
import { createFakeAppStateMonitor } from './createFakeAppStateMonitor.js';
import { createFakeClock } from './createFakeClock.js';
import { createFakeFileSystem } from './createFakeFileSystem.js';
import { createFakeLocale } from './createFakeLocale.js';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor.js';
import { createFakeNotificationService } from './createFakeNotificationService.js';
import { createFakeSecureStore } from './createFakeSecureStore.js';

/** Fakes of the core adapters that every host has, apart from `database`. */
export function createFakeBaseAdapters() {
  return {
    appStateMonitor: createFakeAppStateMonitor(),
    bundledStreetMaps: { listFiles: async () => [] },
    clock: createFakeClock(),
    fileSystem: createFakeFileSystem(),
    locale: createFakeLocale(),
    networkMonitor: createFakeNetworkMonitor(),
    notificationService: createFakeNotificationService(),
    secureStore: createFakeSecureStore(),
    segmentSource: createUnavailableSegmentSource(),
  };
}
