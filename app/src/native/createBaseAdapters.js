import { createLibraryFile } from '@lapwing/core/db/createLibraryFile.js';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from '@react-native-documents/picker';
import { AppState, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import * as Keychain from 'react-native-keychain';
import * as Localize from 'react-native-localize';
import Share from 'react-native-share';
import SQLite from 'react-native-sqlite-storage';
import { setDeviceClock } from '../i18n/deviceTime.js';
import { createDatabaseFiles } from './database/createDatabaseFiles.js';
import { createAppStateMonitor } from './device/createAppStateMonitor.js';
import { createClock } from './device/createClock.js';
import { createLocale } from './device/createLocale.js';
import { createSecureStore } from './device/createSecureStore.js';
import { createFileCache } from './files/createFileCache.js';
import { createFilePicker } from './files/createFilePicker.js';
import { createFileSystem } from './files/createFileSystem.js';
import { createIncomingFiles } from './files/createIncomingFiles.js';
import { createShareSheet } from './files/createShareSheet.js';
import { createNetworkMonitor } from './network/createNetworkMonitor.js';
import LapwingClock from './specs/NativeLapwingClock.js';
import LapwingInbox from './specs/NativeLapwingInbox.js';

/** The phone's adapters that belong to no single feature. */
export async function createBaseAdapters() {
  const libraryFile = createLibraryFile(createDatabaseFiles({ SQLite, RNFS, Platform }));
  const networkMonitor = await createNetworkMonitor(NetInfo);
  const fileCache = createFileCache(DocumentPicker, RNFS);
  const clock = createClock({ LapwingClock, Localize });
  setDeviceClock(clock);
  const locale = createLocale(Localize);
  return {
    coreAdapters: {
      database: libraryFile.database,
      libraryFile,
      fileSystem: createFileSystem(RNFS, fileCache),
      clock,
      locale,
      secureStore: createSecureStore(Keychain),
      networkMonitor,
      appStateMonitor: createAppStateMonitor(AppState),
    },
    platformAdapters: {
      filePicker: createFilePicker(DocumentPicker, fileCache),
      incomingFiles: createIncomingFiles(LapwingInbox, fileCache),
      shareSheet: createShareSheet(Share),
      keyValueStorage: createAsyncStorage('settings'),
      locale,
    },
  };
}
