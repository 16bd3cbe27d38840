import { createPhoneDouble } from '../../doubles/createPhoneDouble.js';
import { removeNodeGlobals } from './removeNodeGlobals.js';

const PLATFORM_MODULE = 'react-native/Libraries/Utilities/Platform';

// The native libraries answer on real timers, so React schedules its own updates, as on a phone.
jest.useRealTimers();
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// RTK Query's cache expiry timers outlive their store, and Jest fails if one fires after teardown.
const timeoutIds = [];
const scheduleTimeout = setTimeout;
globalThis.setTimeout = (...args) => {
  const timeoutId = scheduleTimeout(...args);
  timeoutIds.push(timeoutId);
  return timeoutId;
};
afterAll(() => timeoutIds.forEach(clearTimeout));

let stopApp;

afterEach(() => stopApp?.());

function connectAppState(AppState, { appState }) {
  const unsubscribers = [];
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    const remove = appState.subscribe(isForeground => {
      AppState.currentState = isForeground ? 'active' : 'background';
      if (eventName === 'change') listener(AppState.currentState);
    });
    unsubscribers.push(remove);
    return { remove };
  };
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

function launchApp(phone) {
  jest.resetModules();
  jest.doMock(PLATFORM_MODULE, () => jest.requireActual(`${PLATFORM_MODULE}.${phone.os}.js`));
  const ReactNative = jest.requireActual('react-native');
  const { AppRegistry, AppState, DeviceEventEmitter, NativeModules } = ReactNative;
  const taskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => taskProviders.set(name, getTask));
  const platformConstants = {
    ...NativeModules.PlatformConstants.getConstants(),
    ...(phone.os === 'android' && { Model: 'Pixel', Version: 34 }),
  };
  Object.assign(
    NativeModules,
    { PlatformConstants: { getConstants: () => platformConstants } },
    phone.startProcess({
      emitEvent: (name, body) => DeviceEventEmitter.emit(name, body),
      runHeadlessTask: (name, data) => taskProviders.get(name)?.()(data),
    }),
  );
  ReactNative.Linking.openURL.mockResolvedValue();
  phone.appState.setForeground(true);
  const disconnectAppState = connectAppState(AppState, phone);
  const getRealTimeMs = Date.now;
  Date.now = phone.clock.getTimeMs;
  globalThis.fetch = phone.network.fetch;
  jest.doMock('@kingstinct/react-native-healthkit', () => phone.HealthKit);
  // Metro builds the map page, so a fresh clone has none.
  jest.doMock('../../../app/map/build/mapPage.json', () => ({ html: '' }), { virtual: true });

  const restoreNodeGlobals = removeNodeGlobals();
  // React Native installs this AbortController, whose signal has no `reason`, `timeout` or `any`.
  const { AbortController, AbortSignal } = jest.requireActual('abort-controller');
  // Without this flag, react-native-get-random-values assumes a remote debugger.
  Object.assign(globalThis, { AbortController, AbortSignal, nativeCallSyncHook() {} });

  const testingLibrary = jest.requireActual('@testing-library/react-native/pure');
  // With an empty cache, Jest transforms most of the app during the first wait.
  testingLibrary.configure({ asyncUtilTimeout: 200_000 });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@lapwing/app/index.js');
  const [[appName, getComponent]] = registerComponent.mock.calls;
  const { createElement } = jest.requireActual('react');
  testingLibrary.render(createElement(getComponent()));

  const { loadDependencies } = getComponent()().props;
  const getServices = async () => (await loadDependencies()).services;
  stopApp = async () => {
    await testingLibrary.cleanupAsync();
    await (await getServices()).close();
    disconnectAppState();
    Date.now = getRealTimeMs;
    restoreNodeGlobals();
  };

  async function killAndRelaunch(downtimeMs) {
    phone.killProcess();
    await stopApp();
    phone.clock.advanceTime(downtimeMs);
    return launchApp(phone);
  }

  return { ...testingLibrary, appName, phone, ReactNative, getServices, killAndRelaunch };
}

/**
 * Loads app/index.js afresh on a double of a phone that runs `os`, and renders the component that it
 * registers. Returns the `phone`, and the testing library that shares the app's instance of React.
 * `killAndRelaunch(downtimeMs)` resolves the same for the next process on that phone.
 */
export const startPhoneApp = os => launchApp(createPhoneDouble(os));
