import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createFakeAppStateMonitor } from '../fakes/createFakeAppStateMonitor.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createFakeHealthDevice } from '../fakes/createFakeHealthDevice.js';
import { createBleManagerDouble } from './createBleManagerDouble.js';
import { createDocumentPickerDouble } from './createDocumentPickerDouble.js';
import { createGeolocationDouble } from './createGeolocationDouble.js';
import { createHealthConnectDouble } from './createHealthConnectDouble.js';
import { createHealthKitDouble } from './createHealthKitDouble.js';
import { createLapwingBillingDouble } from './createLapwingBillingDouble.js';
import { createLapwingPowerDouble } from './createLapwingPowerDouble.js';
import { createNetworkDouble } from './createNetworkDouble.js';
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
    removeValues: async (_name, keys) => keys.forEach(key => valuesByKey.delete(key)),
  };
}

function createKeychainModule() {
  const entries = new Map();
  return {
    getConstants: () => ({}),
    getGenericPasswordForOptions: async ({ service }) => entries.get(service) ?? false,
    setGenericPasswordForOptions: async ({ service }, username, password) =>
      entries.set(service, { username, password }) && { service },
    resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
  };
}

const createFileModule = RNFS => ({
  ...RNFS,
  ...EMITTER_METHODS,
  RNFSCachesDirectoryPath: RNFS.CachesDirectoryPath,
  RNFSDocumentDirectoryPath: RNFS.DocumentDirectoryPath,
  RNFSLibraryDirectoryPath: RNFS.LibraryDirectoryPath,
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

// A locked iPhone starts no utterance under the default audio category, and the library changes the
// category only once one has started.
function createSpeechModule({ os, appState, output }) {
  const appDelegate = readFileSync(require.resolve('@lapwing/app/ios/Lapwing/AppDelegate.swift'));
  const canSpeakWhenLocked = os === 'android' || appDelegate.includes('.setCategory(.playback');
  return {
    getConstants: () => ({}),
    async speakWithOptions(text) {
      if (canSpeakWhenLocked || appState.isForeground()) output.spokenTexts.push(text);
      return String(output.spokenTexts.length);
    },
    stop: async () => {},
  };
}

// The app needs these to load, or reads only their constant answers.
const STATELESS_MODULES = {
  LapwingInbox: { takeFiles: async () => [], onFilesAdded() {} },
  RNCWebViewModule: {},
  RNGetRandomValues: { getRandomBase64: byteCount => randomBytes(byteCount).toString('base64') },
  RNLocalize: {
    getLocales: () => [{ languageTag: 'en-GB' }],
    getTimeZone: () => 'Europe/London',
    getCountry: () => 'GB',
    getCurrencies: () => ['GBP'],
    usesMetricSystem: () => true,
    uses24HourClock: () => true,
  },
};

/**
 * A phone that runs `os`, offline at first. `startProcess({emitEvent, runHeadlessTask})` returns the native
 * modules that go below the libraries' own JavaScript. `HealthKit` replaces its library,
 * which needs Nitro.
 */
export function createPhoneDouble(os) {
  let emitToProcess;
  let runHeadlessTask;
  let databaseModule;
  let databaseFile;
  const emitEvent = (name, body) => emitToProcess(name, body);
  const uptimeClock = createFakeClock();
  const getRealTimeMs = Date.now;
  const clock = {
    getTimeMs: () => getRealTimeMs() + uptimeClock.getMonotonicTimeMs(),
    advanceTime: uptimeClock.advanceTime,
  };
  const appState = createFakeAppStateMonitor();
  const RNFS = createReactNativeFsDouble();
  const healthDevice = createFakeHealthDevice();
  const phone = {
    os,
    appState,
    billing: createLapwingBillingDouble(os, clock),
    bluetooth: createBleManagerDouble(os),
    clock,
    documentPicker: createDocumentPickerDouble(RNFS),
    healthDevice,
    HealthKit: createHealthKitDouble(healthDevice),
    location: createGeolocationDouble(os),
    network: createNetworkDouble(emitEvent),
    notifications: createNotifeeDouble(),
    output: { isScreenKeptOn: false, hapticTypes: [], sharedUrls: [], spokenTexts: [] },
    power: createLapwingPowerDouble(os),
    RNFS,
  };
  const { notifee } = phone.notifications;
  // The library's JavaScript keeps the app's runner for a headless task, which this does not start.
  notifee.registerForegroundService(async () => {});
  notifee.onBackgroundEvent(event => runHeadlessTask('app.notifee.notification-event', event));
  const nativeModules = {
    ...STATELESS_MODULES,
    ...createLocationModules(phone.location.libraries, emitEvent),
    ...createOutputModules(phone.output),
    BleManager: phone.bluetooth.nativeModule,
    HealthConnect: createHealthConnectDouble(healthDevice, appState),
    LapwingBilling: phone.billing.LapwingBilling,
    LapwingClock: { getUptimeMs: uptimeClock.getMonotonicTimeMs, getBootId: uptimeClock.getBootId },
    LapwingPowerAndroid: phone.power.LapwingPower,
    NotifeeApiModule: { ...EMITTER_METHODS, ...notifee, getConstants: () => ({}) },
    RNAsyncStorage: createAsyncStorageModule(),
    RNCNetInfo: { ...EMITTER_METHODS, ...phone.network.RNCNetInfo },
    RNDocumentPicker: phone.documentPicker,
    RNFSManager: createFileModule(RNFS),
    RNKeychainManager: createKeychainModule(),
    RNSpeech: createSpeechModule(phone),
    RNZeroconf: { ...EMITTER_METHODS, ...phone.network.RNZeroconf },
  };

  return {
    ...phone,
    startProcess(entryPoints) {
      ({ emitEvent: emitToProcess, runHeadlessTask } = entryPoints);
      databaseModule = createSqliteModuleDouble(databaseFile);
      return { ...nativeModules, SQLite: databaseModule };
    },
    /** The next process finds the database as it is now, whatever this one still writes. */
    killProcess: () => void (databaseFile = databaseModule.readFile()),
  };
}
