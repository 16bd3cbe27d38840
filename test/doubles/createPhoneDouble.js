import { randomBytes } from 'node:crypto';
import { createFakeAppStateMonitor } from '../fakes/createFakeAppStateMonitor.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createFakeHealthDevice } from '../fakes/createFakeHealthDevice.js';
import { createDocumentPickerDouble } from './createDocumentPickerDouble.js';
import { createGeolocationDouble } from './createGeolocationDouble.js';
import { createHealthConnectDouble } from './createHealthConnectDouble.js';
import { createHealthKitDouble } from './createHealthKitDouble.js';
import { createLapwingBillingDouble } from './createLapwingBillingDouble.js';
import { createLapwingPowerDouble } from './createLapwingPowerDouble.js';
import { createNotifeeDouble } from './createNotifeeDouble.js';
import { createReactNativeFsDouble } from './createReactNativeFsDouble.js';
import { createSqliteModuleDouble } from './createSqliteStorageDouble.js';

const EMITTER_METHODS = { addListener() {}, removeListeners() {} };

function createAsyncStorageModule() {
  const valuesByKey = new Map();
  return {
    getValues: async (_name, keys) => keys.map(key => ({ key, value: valuesByKey.get(key) })),
    setValues: async (_name, entries) =>
      entries.forEach(({ key, value }) => valuesByKey.set(key, value)),
  };
}

const createFileModule = RNFS => ({
  ...RNFS,
  ...EMITTER_METHODS,
  RNFSCachesDirectoryPath: RNFS.CachesDirectoryPath,
  RNFSDocumentDirectoryPath: RNFS.DocumentDirectoryPath,
  read: (path, length, position) => RNFS.read(path, length, position, 'base64'),
  writeFile: (path, content) => RNFS.writeFile(path, content, 'base64'),
  appendFile: (path, content) => RNFS.appendFile(path, content, 'base64'),
});

function createLocationModules({ Geolocation, PermissionsAndroid }, emitEvent) {
  let watchId;
  return {
    RNFusedLocation: {
      ...EMITTER_METHODS,
      requestAuthorization: Geolocation.requestAuthorization,
      startObserving(options) {
        watchId = Geolocation.watchPosition(
          position => emitEvent('geolocationDidChange', position),
          error => emitEvent('geolocationError', error),
          options,
        );
      },
      stopObserving: () => Geolocation.clearWatch(watchId),
    },
    PermissionsAndroid: {
      checkPermission: PermissionsAndroid.check,
      requestMultiplePermissions: PermissionsAndroid.requestMultiple,
    },
  };
}

/** The modules that only produce `output` for the user. */
const createOutputModules = output => ({
  ReactNativeKCKeepAwake: {
    activate: () => void (output.isScreenKeptOn = true),
    deactivate: () => void (output.isScreenKeptOn = false),
  },
  RNHapticFeedback: { trigger: type => void output.hapticTypes.push(type) },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    async open({ url, urls = [url] }) {
      output.sharedUrls.push(...urls);
      return { success: true, message: 'OK' };
    },
  },
});

// The app needs these to load, or reads only their constant answers.
const STATELESS_MODULES = {
  BleManager: {},
  LapwingInbox: { takeFiles: async () => [], onFilesAdded() {} },
  RNCNetInfo: {
    ...EMITTER_METHODS,
    configure() {},
    getCurrentState: async () => ({ type: 'none', isConnected: false }),
  },
  RNCWebViewModule: {},
  RNGetRandomValues: { getRandomBase64: byteCount => randomBytes(byteCount).toString('base64') },
  RNKeychainManager: { getConstants: () => ({}), getGenericPasswordForOptions: async () => false },
  RNLocalize: {
    getLocales: () => [{ languageTag: 'en-GB' }],
    getTimeZone: () => 'Europe/London',
    getCountry: () => 'GB',
    usesMetricSystem: () => true,
    uses24HourClock: () => true,
  },
  RNSpeech: { getConstants: () => ({}) },
  RNZeroconf: EMITTER_METHODS,
};

/**
 * An offline phone that runs `os`. `nativeModules` go below the libraries' own JavaScript, and send
 * their events to `emitEvent(name, body)`. `HealthKit` replaces its library, which needs Nitro.
 */
export function createPhoneDouble(os, emitEvent) {
  const clock = createFakeClock();
  const RNFS = createReactNativeFsDouble();
  const documentPicker = createDocumentPickerDouble(RNFS);
  const location = createGeolocationDouble(os);
  const notifications = createNotifeeDouble();
  const healthDevice = createFakeHealthDevice();
  const output = { isScreenKeptOn: false, hapticTypes: [], sharedUrls: [] };
  // The library's JavaScript keeps the app's runner for a headless task, which this does not start.
  notifications.notifee.registerForegroundService(async () => {});
  return {
    clock,
    RNFS,
    documentPicker,
    location,
    notifications,
    output,
    HealthKit: createHealthKitDouble(healthDevice),
    nativeModules: {
      ...STATELESS_MODULES,
      ...createLocationModules(location.libraries, emitEvent),
      ...createOutputModules(output),
      HealthConnect: createHealthConnectDouble(healthDevice, createFakeAppStateMonitor()),
      LapwingBilling: createLapwingBillingDouble(os, clock).LapwingBilling,
      LapwingClock: { getUptimeMs: clock.getMonotonicTimeMs },
      LapwingPowerAndroid: createLapwingPowerDouble(os).LapwingPower,
      NotifeeApiModule: { ...EMITTER_METHODS, ...notifications.notifee, getConstants: () => ({}) },
      RNAsyncStorage: createAsyncStorageModule(),
      RNDocumentPicker: documentPicker,
      RNFSManager: createFileModule(RNFS),
      SQLite: createSqliteModuleDouble(),
    },
  };
}
