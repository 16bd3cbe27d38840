import { EventEmitter } from 'node:events';
import { createFakeAppStateMonitor } from '../fakes/createFakeAppStateMonitor.js';
import {
  FAKE_BATTERY_PERCENT,
  FAKE_SENSORS,
  getPayloadKind,
} from '../fakes/createFakeSensorProvider.js';

const UUIDS_BY_KIND = {
  heartRate: ['180d', '2a37'],
  power: ['1818', '2a63'],
  cadence: ['1816', '2a5b'],
  footPod: ['1814', '2a53'],
  indoorBike: ['1826', '2ad2'],
  treadmill: ['1826', '2acd'],
  rower: ['1826', '2ad1'],
};
const PERIPHERALS = [
  ...Object.entries(FAKE_SENSORS).map(([sensorKey, { id, name }]) => ({
    id,
    name,
    uuids: UUIDS_BY_KIND[getPayloadKind(sensorKey)],
  })),
  { id: 'headphones', name: 'Headphones', uuids: ['180f', '2a19'] },
];

/** react-native-ble-manager as it behaves on `os`, with the fake's sensors and headphones in range. */
export function createBleManagerDouble(os) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const appStateMonitor = createFakeAppStateMonitor();
  const connectedIds = new Set();
  const systemConnectedIds = new Set(['headphones']);
  const knownIds = new Set();
  const notifyingIds = new Set();
  let access = 'granted';
  let isInRange = true;
  let state = 'unknown';

  const formatUuid = uuid =>
    os === 'ios' ? uuid.toUpperCase() : `0000${uuid}-0000-1000-8000-00805f9b34fb`;
  const describeCharacteristic = peripheralId => {
    const { uuids } = PERIPHERALS.find(({ id }) => id === peripheralId);
    return { service: formatUuid(uuids[0]), characteristic: formatUuid(uuids[1]) };
  };
  const isConnected = ({ id }) => connectedIds.has(id) || systemConnectedIds.has(id);
  const listWithServices = services =>
    PERIPHERALS.filter(({ uuids }) => services.includes(uuids[0]));
  const createSubscriber = eventName => listener => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  };

  function reportState() {
    state = { granted: 'on', denied: 'unauthorized' }[access] ?? access;
    emitter.emit('state', { state });
  }

  // iOS remembers a peripheral that is new to it, but leaves it out of this answer.
  function listConnectedOnIos(services) {
    const peripherals = listWithServices(services).filter(isConnected);
    const knownPeripherals = peripherals.filter(({ id }) => knownIds.has(id));
    peripherals.forEach(({ id }) => knownIds.add(id));
    return knownPeripherals;
  }

  const subscribers = {
    onDidUpdateState: createSubscriber('state'),
    onDiscoverPeripheral: createSubscriber('discover'),
    onDisconnectPeripheral: createSubscriber('disconnect'),
    onDidUpdateValueForCharacteristic: createSubscriber('value'),
  };
  const methods = {
    async start() {
      if (os === 'ios') return void setImmediate(reportState);
      reportState();
      if (access === 'unsupported') throw 'No bluetooth support';
    },
    checkState: async () => state,
    async scan({ serviceUUIDs }) {
      for (const { id, name } of listWithServices(serviceUUIDs)) {
        if (isConnected({ id })) continue;
        knownIds.add(id);
        const advertising = { serviceUUIDs: [describeCharacteristic(id).service] };
        emitter.emit('discover', { id, name, rssi: -60, advertising });
      }
    },
    stopScan: async () => {},
    async getConnectedPeripherals(services) {
      const peripherals =
        os === 'ios' ? listConnectedOnIos(services) : PERIPHERALS.filter(isConnected);
      return peripherals.map(({ id, name }) => ({ id, name }));
    },
    async connect(id) {
      if (!isInRange || state !== 'on') throw 'Connection error';
      connectedIds.add(id);
    },
    async retrieveServices(id) {
      if (!connectedIds.has(id)) throw 'Device is not connected';
      return { characteristics: [describeCharacteristic(id)] };
    },
    async requestMTU(_id, mtu) {
      if (os === 'ios') throw 'Not supported';
      return mtu;
    },
    startNotification: async id => void notifyingIds.add(id),
    read: async () => [FAKE_BATTERY_PERCENT],
    async disconnect(id) {
      notifyingIds.delete(id);
      if (!connectedIds.delete(id)) throw 'Peripheral not found';
      emitter.emit('disconnect', { peripheral: id });
    },
  };

  const PermissionsAndroid = {
    check: async () => access !== 'denied',
    requestMultiple: async names =>
      Object.fromEntries(names.map(name => [name, access === 'denied' ? 'denied' : 'granted'])),
  };

  const toCallbackMethod = ([name, method]) => [
    name,
    (...args) => method(...args).then(result => args.at(-1)(null, result), args.at(-1)),
  ];

  return {
    libraries: {
      BleManager: { ...subscribers, ...methods },
      PermissionsAndroid,
      Platform: { OS: os, Version: 34 },
      appStateMonitor,
    },
    /** What goes below the library's own JavaScript. */
    nativeModule: {
      ...subscribers,
      ...Object.fromEntries(Object.entries(methods).map(toCallbackMethod)),
      checkState: callback => callback(state),
    },
    getLinkCount: () => connectedIds.size,
    connectToSystem: id => void systemConnectedIds.add(id),
    setAccess(nextAccess) {
      access = nextAccess;
      if (state !== 'unknown') reportState();
    },
    setInRange(nextIsInRange) {
      isInRange = nextIsInRange;
      if (!isInRange) [...connectedIds].forEach(id => methods.disconnect(id));
    },
    emitPayload(sensorKey, value) {
      const peripheral = FAKE_SENSORS[sensorKey].id;
      if (!notifyingIds.has(peripheral)) return;
      emitter.emit('value', { peripheral, value, ...describeCharacteristic(peripheral) });
    },
  };
}
