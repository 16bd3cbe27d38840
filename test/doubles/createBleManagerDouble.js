import { EventEmitter } from 'node:events';
import { FAKE_BATTERY_PERCENT, FAKE_SENSORS } from '../fakes/createFakeSensorProvider.js';

const UUIDS_BY_KIND = {
  heartRate: ['180d', '2a37'],
  power: ['1818', '2a63'],
  cadence: ['1816', '2a5b'],
};

/** react-native-ble-manager as it behaves on `os`, with the fake's three sensors in range. */
export function createBleManagerDouble(os) {
  const emitter = new EventEmitter();
  const connectedIds = new Set();
  const notifyingIds = new Set();
  let access = 'granted';
  let isInRange = true;
  let state = 'unknown';

  const formatUuid = uuid =>
    os === 'ios' ? uuid.toUpperCase() : `0000${uuid}-0000-1000-8000-00805f9b34fb`;
  const describeKind = kind => {
    const [service, characteristic] = UUIDS_BY_KIND[kind].map(formatUuid);
    return { service, characteristic };
  };
  const createSubscriber = eventName => listener => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  };

  function reportState() {
    state = { granted: 'on', denied: 'unauthorized' }[access] ?? access;
    emitter.emit('state', { state });
  }

  const BleManager = {
    onDidUpdateState: createSubscriber('state'),
    onDiscoverPeripheral: createSubscriber('discover'),
    onDisconnectPeripheral: createSubscriber('disconnect'),
    onDidUpdateValueForCharacteristic: createSubscriber('value'),
    async start() {
      if (os === 'ios') return void setImmediate(reportState);
      reportState();
      if (access === 'unsupported') throw 'No bluetooth support';
    },
    checkState: async () => state,
    async scan() {
      for (const { id, name, kinds } of Object.values(FAKE_SENSORS)) {
        const serviceUUIDs = kinds.map(kind => describeKind(kind).service);
        emitter.emit('discover', { id, name, rssi: -60, advertising: { serviceUUIDs } });
      }
    },
    stopScan: async () => {},
    async connect(id) {
      if (!isInRange) throw 'Connection error';
      connectedIds.add(id);
    },
    async retrieveServices(id) {
      const { kinds } = Object.values(FAKE_SENSORS).find(sensor => sensor.id === id);
      return { characteristics: kinds.map(describeKind) };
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
    requestMultiple: async names =>
      Object.fromEntries(names.map(name => [name, access === 'denied' ? 'denied' : 'granted'])),
  };

  return {
    libraries: { BleManager, PermissionsAndroid, Platform: { OS: os, Version: 34 } },
    getLinkCount: () => connectedIds.size,
    setAccess: nextAccess => void (access = nextAccess),
    setInRange(nextIsInRange) {
      isInRange = nextIsInRange;
      if (!isInRange) [...connectedIds].forEach(id => BleManager.disconnect(id));
    },
    emitPayload(kind, value) {
      const peripheral = FAKE_SENSORS[kind].id;
      if (!notifyingIds.has(peripheral)) return;
      emitter.emit('value', { peripheral, value, ...describeKind(kind) });
    },
  };
}
