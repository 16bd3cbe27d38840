import { createPlaceLookup } from '@lapwing/app/src/native/network/createPlaceLookup.js';
import { createLibraryFile } from '@lapwing/core/db/createLibraryFile.js';
import { createLocale } from '@lapwing/desktop/window/adapters/createLocale.js';
import { createShareSheet } from '@lapwing/desktop/window/adapters/createShareSheet.js';
import { datePicker } from '@lapwing/desktop/window/adapters/datePicker.jsx';
import { IframeMapView } from '@lapwing/desktop/window/adapters/IframeMapView.jsx';
import { createFakeAppStateMonitor } from '@lapwing/test/fakes/createFakeAppStateMonitor.js';
import { createFakeFileSystem } from '@lapwing/test/fakes/createFakeFileSystem.js';
import { createFakeIncomingFiles } from '@lapwing/test/fakes/createFakeIncomingFiles.js';
import { createFakeNetworkMonitor } from '@lapwing/test/fakes/createFakeNetworkMonitor.js';
import { createFakeSecureStore } from '@lapwing/test/fakes/createFakeSecureStore.js';
import * as Localize from 'react-native-localize';
import { createDatabaseFiles } from './createDatabaseFiles.js';
import { createFilePicker } from './createFilePicker.js';
import { createOpfsBlobStore } from './createOpfsBlobStore.js';
import { mapAssets } from './mapAssets.js';

const keyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/**
 * The browser's adapters that belong to no single feature. `onWaitingForLock` is called if another
 * tab has the database open; the result then resolves after that tab closes.
 */
export async function createBaseAdapters({ onWaitingForLock } = {}) {
  const fileSystem = createFakeFileSystem(await createOpfsBlobStore('persisted'));
  const databaseFiles = await createDatabaseFiles({ onWaitingForLock, fileSystem });
  const libraryFile = createLibraryFile(databaseFiles);
  const locale = createLocale(Localize);
  return {
    coreAdapters: {
      database: libraryFile.database,
      databaseFiles,
      libraryFile,
      fileSystem,
      locale,
      secureStore: createFakeSecureStore(keyValueStorage),
      networkMonitor: createFakeNetworkMonitor(),
      appStateMonitor: createFakeAppStateMonitor(),
      ...mapAssets,
      // The development server forwards /v1/place to the real place server.
      placeLookup: createPlaceLookup(location.origin),
    },
    platformAdapters: {
      filePicker: createFilePicker(fileSystem),
      incomingFiles: createFakeIncomingFiles(),
      shareSheet: createShareSheet(fileSystem.getBlob),
      keyValueStorage,
      locale,
      datePicker,
      mapView: IframeMapView,
    },
  };
}
