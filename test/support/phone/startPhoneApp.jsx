import { createPhoneDouble } from '../../doubles/createPhoneDouble.js';
import { removeNodeGlobals } from './removeNodeGlobals.js';

const PLATFORM_MODULE = 'react-native/Libraries/Utilities/Platform';

// The native libraries answer on real timers, so React schedules its own updates, as on a phone.
jest.useRealTimers();
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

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

/**
 * Loads app/index.js afresh on a double of a phone that runs `os`, and renders the component that it
 * registers. Returns the `phone`, and the testing library that shares the app's instance of React.
 */
export function startPhoneApp(os) {
  jest.resetModules();
  jest.doMock(PLATFORM_MODULE, () => jest.requireActual(`${PLATFORM_MODULE}.${os}.js`));
  const { AppRegistry, DeviceEventEmitter, NativeModules } = jest.requireActual('react-native');
  const phone = createPhoneDouble(os, (name, body) => DeviceEventEmitter.emit(name, body));
  Object.assign(NativeModules, phone.nativeModules);
  jest.doMock('@kingstinct/react-native-healthkit', () => phone.HealthKit);
  // Metro builds the map page, so a fresh clone has none.
  jest.doMock('../../../app/map/build/mapPage.json', () => ({ html: '' }), { virtual: true });

  const restoreNodeGlobals = removeNodeGlobals();
  // React Native installs this AbortController, whose signal has no `reason`, `timeout` or `any`.
  const { AbortController, AbortSignal } = jest.requireActual('abort-controller');
  // Without this flag, react-native-get-random-values assumes a remote debugger.
  Object.assign(globalThis, { AbortController, AbortSignal, nativeCallSyncHook() {} });

  const testingLibrary = jest.requireActual('@testing-library/react-native/pure');
  testingLibrary.configure({ asyncUtilTimeout: 60_000 });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@lapwing/app/index.js');
  const [[appName, getComponent]] = registerComponent.mock.calls;
  const { createElement } = jest.requireActual('react');
  testingLibrary.render(createElement(getComponent()));

  const { loadDependencies } = getComponent()().props;
  stopApp = async () => {
    await testingLibrary.cleanupAsync();
    await (await loadDependencies()).services.close();
    restoreNodeGlobals();
  };
  return { ...testingLibrary, appName, phone };
}
