import { EventEmitter } from 'node:events';
import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import { secureStoreContract } from '@lapwing/test/contracts/keyValueContracts.js';
import { localeContract } from '@lapwing/test/contracts/localeContract.js';
import {
  appStateMonitorContract,
  networkMonitorContract,
} from '@lapwing/test/contracts/monitorContracts.js';
import { expect, it, vi } from 'vitest';
import { createNetworkMonitor } from '../network/createNetworkMonitor.js';
import { createAppStateMonitor } from './createAppStateMonitor.js';
import { createClock } from './createClock.js';
import { createLocale } from './createLocale.js';
import { createSecureStore } from './createSecureStore.js';

function createNetInfoDouble(emitter = new EventEmitter()) {
  return {
    configure: vi.fn(() => emitter.removeAllListeners()),
    fetch: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: false }),
    addEventListener: listener => emitter.on('change', listener),
  };
}

describeContract('phone networkMonitor', networkMonitorContract, async () => {
  const emitter = new EventEmitter();
  return {
    monitor: await createNetworkMonitor(createNetInfoDouble(emitter)),
    setValue: ({ isConnected, isWifi }) =>
      emitter.emit('change', { isConnected, type: isWifi ? 'wifi' : 'cellular' }),
  };
});

describeContract('phone appStateMonitor', appStateMonitorContract, () => {
  const emitter = new EventEmitter();
  const AppState = { currentState: 'active', addEventListener: emitter.on.bind(emitter) };
  return {
    monitor: createAppStateMonitor(AppState),
    setValue(isForeground) {
      emitter.emit('change', 'inactive');
      emitter.emit('change', isForeground ? 'active' : 'background');
    },
  };
});

describeContract('phone secureStore', secureStoreContract, () => {
  const credentialsByService = new Map();
  return createSecureStore({
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) => credentialsByService.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => credentialsByService.delete(service),
  });
});

describeContract('phone locale', localeContract, () =>
  createLocale({
    getLocales: () => [{ languageTag: 'en-US' }, { languageTag: 'es-US' }],
    getCountry: () => 'US',
    getCurrencies: () => ['USD'],
    usesMetricSystem: () => false,
    uses24HourClock: () => false,
  }),
);

it("disables NetInfo's reachability requests", async () => {
  const NetInfo = createNetInfoDouble();
  await createNetworkMonitor(NetInfo);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

it("follows the phone's time zone while Date keeps the one that the process started in", () => {
  vi.stubEnv('TZ', 'Europe/London');
  const getTimeZone = vi.fn();
  const clock = createClock({ Localize: { getTimeZone } });
  const offsetsS = ['Europe/London', 'Asia/Kolkata', 'Unknown/Zone'].map(timeZone => {
    getTimeZone.mockReturnValue(timeZone);
    return clock.getUtcOffsetS(Date.parse('2026-07-15'));
  });
  expect(offsetsS).toEqual([3600, 19_800, 3600]);
});
