import { memoizeSuccess } from '../memoizeSuccess.js';

const GATT_PROFILES = [
  { kind: 'heartRate', service: '180d', characteristic: '2a37' },
  { kind: 'power', service: '1818', characteristic: '2a63' },
  { kind: 'cadence', service: '1816', characteristic: '2a5b' },
];
const BATTERY_PROFILE = { service: '180f', characteristic: '2a19' };
const ACCESS_BY_STATE = { on: 'granted', unauthorized: 'denied', unsupported: 'unsupported' };
// Android rejects `start` with this text on a device without Bluetooth; its state is then 'unsupported'.
const NO_ADAPTER_MESSAGE = 'No bluetooth support';
const FIRST_API_WITH_BLUETOOTH_PERMISSIONS = 31;
// Android's default mode listens only intermittently, which delays the list of nearby sensors.
const LOW_LATENCY_SCAN_MODE = 2;

// iOS reports `2A37`; Android reports `00002a37-0000-1000-8000-00805f9b34fb`.
const toShortUuid = uuid => (uuid.length > 4 ? uuid.slice(4, 8) : uuid).toLowerCase();

/**
 * The `sensorProvider` adapter over react-native-ble-manager. Access is one of 'granted', 'denied',
 * 'off' and 'unsupported'. `scan` and `connect` need a `requestAccess` before them.
 */
export function createSensorProvider({ BleManager, Linking, PermissionsAndroid, Platform }) {
  // Starting the library shows the iOS prompt, so it is not started with the app.
  const startManager = memoizeSuccess(() =>
    BleManager.start({ showAlert: false }).catch(message => {
      if (message !== NO_ADAPTER_MESSAGE) throw new Error(`BleManager.start failed: ${message}`);
    }),
  );

  async function requestAndroidPermissions() {
    const names =
      Platform.Version >= FIRST_API_WITH_BLUETOOTH_PERMISSIONS
        ? ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']
        : ['ACCESS_FINE_LOCATION'];
    const results = await PermissionsAndroid.requestMultiple(
      names.map(name => `android.permission.${name}`),
    );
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

  async function startNotifications(sensorId) {
    await BleManager.connect(sensorId);
    const { characteristics = [] } = await BleManager.retrieveServices(sensorId);
    const uuids = characteristics.map(({ characteristic }) => toShortUuid(characteristic));
    for (const { service, characteristic } of GATT_PROFILES) {
      if (!uuids.includes(characteristic)) continue;
      await BleManager.startNotification(sensorId, service, characteristic);
    }
    const { service, characteristic } = BATTERY_PROFILE;
    // A sensor without a readable battery level still measures.
    const bytes = await BleManager.read(sensorId, service, characteristic).catch(() => []);
    return { batteryPercent: bytes[0] ?? null };
  }

  return {
    async requestAccess() {
      if (Platform.OS === 'android' && !(await requestAndroidPermissions())) return 'denied';
      await startManager();
      return ACCESS_BY_STATE[await waitForKnownState()] ?? 'off';
    },

    openSettings: access =>
      Platform.OS === 'android' && access === 'off'
        ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
        : Linking.openSettings(),

    /** Calls `onSensor({id, name, kinds})` for each sensor in range. Resolves the stop function. */
    async scan(onSensor) {
      const subscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) => {
        const services = (advertising.serviceUUIDs ?? []).map(toShortUuid);
        const profiles = GATT_PROFILES.filter(({ service }) => services.includes(service));
        const kinds = profiles.map(({ kind }) => kind);
        onSensor({ id, name: advertising.localName || name || null, kinds });
      });
      try {
        await BleManager.scan({
          serviceUUIDs: GATT_PROFILES.map(({ service }) => service),
          scanMode: LOW_LATENCY_SCAN_MODE,
        });
      } catch (message) {
        subscription.remove();
        throw new Error(`BleManager.scan failed: ${message}`);
      }
      return async () => {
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
        // It rejects when the link is already down, which is the intended state.
        BleManager.disconnect(sensorId).catch(() => {});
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
