import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { uniqBy } from 'es-toolkit/array';
import { memoizeSuccess } from '../memoizeSuccess.js';

const FITNESS_MACHINE_SERVICE = '1826';
const GATT_PROFILES = [
  { kind: 'heartRate', service: '180d', characteristic: '2a37' },
  { kind: 'power', service: '1818', characteristic: '2a63' },
  { kind: 'cadence', service: '1816', characteristic: '2a5b' },
  { kind: 'footPod', service: '1814', characteristic: '2a53' },
  { kind: 'indoorBike', service: FITNESS_MACHINE_SERVICE, characteristic: '2ad2' },
  { kind: 'treadmill', service: FITNESS_MACHINE_SERVICE, characteristic: '2acd' },
  { kind: 'rower', service: FITNESS_MACHINE_SERVICE, characteristic: '2ad1' },
];
// The type of a fitness machine shows only in its characteristics, after connecting.
const SENSOR_KINDS_BY_SERVICE = new Map([
  ...GATT_PROFILES.map(({ service, kind }) => [service, kind]),
  [FITNESS_MACHINE_SERVICE, 'fitnessMachine'],
]);
const SERVICES = [...SENSOR_KINDS_BY_SERVICE.keys()];
const BATTERY_PROFILE = { service: '180f', characteristic: '2a19' };
const ACCESS_BY_STATE = { on: 'granted', unauthorized: 'denied', unsupported: 'unsupported' };
// Android rejects `start` with this text on a device without Bluetooth; its state is then 'unsupported'.
const NO_ADAPTER_MESSAGE = 'No bluetooth support';
const FIRST_API_WITH_BLUETOOTH_PERMISSIONS = 31;
// Android's default mode listens only intermittently, which delays the list of nearby sensors.
const LOW_LATENCY_SCAN_MODE = 2;
// What iOS negotiates by itself. With Android's default of 23, some machines cut their records short.
const MACHINE_MTU = 185;

// iOS reports `2A37`; Android reports `00002a37-0000-1000-8000-00805f9b34fb`.
const toShortUuid = uuid =>
  uuid.toLowerCase().replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');

function toSensor({ id, name, advertising }, serviceUuids) {
  const services = serviceUuids.map(toShortUuid);
  const kinds = SERVICES.filter(service => services.includes(service)).map(service =>
    SENSOR_KINDS_BY_SERVICE.get(service),
  );
  return { id, name: advertising?.localName || name || null, kinds };
}

const toAccess = state => ACCESS_BY_STATE[state] ?? 'off';

/**
 * The `sensorProvider` adapter over react-native-ble-manager. Access is one of 'granted', 'denied',
 * 'off' and 'unsupported'. `scan` and `connect` need a `requestAccess` before them.
 */
export function createSensorProvider(libraries) {
  const { BleManager, Linking, PermissionsAndroid, Platform, appStateMonitor } = libraries;
  const isAndroid = Platform.OS === 'android';
  const access = createObservableValue(null);
  const linkedIds = new Set();

  // Starting the library shows the iOS prompt, so it is not started with the app.
  const startManager = memoizeSuccess(async () => {
    await BleManager.start({ showAlert: false }).catch(message => {
      if (message !== NO_ADAPTER_MESSAGE) throw new Error(`BleManager.start failed: ${message}`);
    });
    BleManager.onDidUpdateState(
      ({ state }) => state !== 'unknown' && access.setValue(toAccess(state)),
    );
  });

  // It rejects when the link is already down, which is the intended state.
  const closeConnection = id => BleManager.disconnect(id).catch(() => {});

  function listAndroidPermissions() {
    const names =
      Platform.Version >= FIRST_API_WITH_BLUETOOTH_PERMISSIONS
        ? ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']
        : ['ACCESS_FINE_LOCATION'];
    return names.map(name => `android.permission.${name}`);
  }

  async function requestAndroidPermissions() {
    const results = await PermissionsAndroid.requestMultiple(listAndroidPermissions());
    return Object.values(results).every(result => result === 'granted');
  }

  // iOS reports 'unknown' until its Bluetooth manager is ready and the prompt is answered.
  function waitForKnownState() {
    let subscription;
    return new Promise(resolve => {
      const resolveIfKnown = state => state !== 'unknown' && resolve(state);
      subscription = BleManager.onDidUpdateState(({ state }) => resolveIfKnown(state));
      BleManager.checkState().then(resolveIfKnown);
    }).finally(() => subscription.remove());
  }

  async function requestAccess() {
    const isPermitted = !isAndroid || (await requestAndroidPermissions());
    if (isPermitted) await startManager();
    access.setValue(isPermitted ? toAccess(await waitForKnownState()) : 'denied');
    return access.getValue();
  }

  // Android sends no event for a permission that is granted in its settings; iOS restarts the app.
  async function checkDeniedAccess(isForeground) {
    if (!isAndroid || !isForeground || access.getValue() !== 'denied') return;
    const results = await Promise.all(
      listAndroidPermissions().map(name => PermissionsAndroid.check(name)),
    );
    if (results.every(Boolean)) await requestAccess();
  }

  // The library leaves a peripheral out of the first answer that would have listed it.
  async function findConnectedOnIos(onSensor) {
    await BleManager.getConnectedPeripherals(SERVICES);
    const lists = await Promise.all(
      SERVICES.map(service => BleManager.getConnectedPeripherals([service])),
    );
    for (const peripheral of uniqBy(lists.flat(), ({ id }) => id)) {
      const hasService = (_, index) => lists[index].some(({ id }) => id === peripheral.id);
      onSensor(toSensor(peripheral, SERVICES.filter(hasService)));
    }
  }

  // The library ignores its service filter, so only a connection tells a strap from headphones.
  async function findConnectedOnAndroid(onSensor) {
    async function inspectPeripheral(peripheral) {
      const { id } = peripheral;
      const characteristics = await readCharacteristics(id).finally(
        () => linkedIds.has(id) || closeConnection(id),
      );
      const sensor = toSensor(
        peripheral,
        characteristics.map(({ service }) => service),
      );
      if (sensor.kinds.length > 0) onSensor(sensor);
    }
    const peripherals = await BleManager.getConnectedPeripherals(SERVICES);
    // A device that refuses the connection is not listed.
    await Promise.allSettled(
      peripherals.filter(({ id }) => !linkedIds.has(id)).map(inspectPeripheral),
    );
  }

  async function readCharacteristics(id) {
    await BleManager.connect(id);
    return (await BleManager.retrieveServices(id)).characteristics ?? [];
  }

  async function startNotifications(sensorId) {
    const characteristics = await readCharacteristics(sensorId);
    const uuids = characteristics.map(({ characteristic }) => toShortUuid(characteristic));
    const profiles = GATT_PROFILES.filter(({ characteristic }) => uuids.includes(characteristic));
    if (isAndroid && profiles.some(({ service }) => service === FITNESS_MACHINE_SERVICE)) {
      // A machine that refuses must split its records instead.
      await BleManager.requestMTU(sensorId, MACHINE_MTU).catch(() => {});
    }
    for (const { service, characteristic } of profiles) {
      await BleManager.startNotification(sensorId, service, characteristic);
    }
    const { service, characteristic } = BATTERY_PROFILE;
    // A sensor without a readable battery level still measures.
    const bytes = await BleManager.read(sensorId, service, characteristic).catch(() => []);
    return { batteryPercent: bytes[0] ?? null };
  }

  appStateMonitor.subscribe(isForeground => checkDeniedAccess(isForeground).catch(console.error));

  return {
    requestAccess,
    /** After a `requestAccess`, calls `listener(access)` for each change, as when Bluetooth goes on. */
    subscribe: access.subscribe,

    openSettings: currentAccess =>
      isAndroid && currentAccess === 'off'
        ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
        : Linking.openSettings(),

    /** Calls `onSensor({id, name, kinds})` for each sensor in range. Resolves the stop function. */
    async scan(onSensor) {
      let isScanning = true;
      const subscription = BleManager.onDiscoverPeripheral(peripheral =>
        onSensor(toSensor(peripheral, peripheral.advertising.serviceUUIDs ?? [])),
      );
      try {
        await BleManager.scan({ serviceUUIDs: SERVICES, scanMode: LOW_LATENCY_SCAN_MODE });
      } catch (message) {
        subscription.remove();
        throw new Error(`BleManager.scan failed: ${message}`);
      }
      // A sensor that the system or another app has connected does not advertise.
      const findConnected = isAndroid ? findConnectedOnAndroid : findConnectedOnIos;
      findConnected(sensor => isScanning && onSensor(sensor)).catch(console.error);
      return async () => {
        isScanning = false;
        subscription.remove();
        await BleManager.stopScan();
      };
    },

    /**
     * Calls `onConnect({batteryPercent})`, then `onPayload(kind, bytes)` for each measurement, and
     * `onDisconnect()` once if the attempt fails or the link drops. On iOS an attempt stays pending
     * until the sensor is in range, also in the background. Returns the disconnect function.
     */
    connect(sensorId, { onConnect, onPayload, onDisconnect }) {
      let isOpen = true;
      linkedIds.add(sensorId);
      const subscriptions = [
        BleManager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
          const uuid = toShortUuid(characteristic);
          const profile = GATT_PROFILES.find(candidate => candidate.characteristic === uuid);
          if (peripheral === sensorId && profile) onPayload(profile.kind, value);
        }),
        BleManager.onDisconnectPeripheral(
          ({ peripheral }) => peripheral === sensorId && handleFailure(),
        ),
        // Switching Bluetooth off also ends a pending attempt, which has no disconnect event.
        BleManager.onDidUpdateState(({ state }) => state !== 'on' && handleFailure()),
      ];

      function disconnect() {
        if (!isOpen) return;
        isOpen = false;
        subscriptions.forEach(subscription => subscription.remove());
        linkedIds.delete(sensorId);
        closeConnection(sensorId);
      }

      function handleFailure() {
        if (!isOpen) return;
        disconnect();
        onDisconnect();
      }

      startNotifications(sensorId).then(details => isOpen && onConnect(details), handleFailure);
      return disconnect;
    },
  };
}
