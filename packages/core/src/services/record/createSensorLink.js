import { createPayloadParser } from '@lapwing/shared/recording/sensorPayloads.js';

const RECONNECT_DELAY_MS = 3000;

/** A connection to one sensor that is made again whenever it drops, until `close`. */
export function createSensorLink({ adapters, clock }, sensorId, { onValues, onChange }) {
  let status = { isConnected: false, batteryPercent: null };
  let reconnectTimeoutId = null;
  let disconnect;

  function updateStatus(changes) {
    status = { ...status, ...changes };
    onChange();
  }

  function handleDisconnect() {
    if (!status.isConnected) {
      reconnectTimeoutId = setTimeout(connect, RECONNECT_DELAY_MS);
      return;
    }
    // iOS may suspend the app before a timer fires, but wakes it for a pending connection.
    connect();
    updateStatus({ isConnected: false });
  }

  function connect() {
    const parsePayload = createPayloadParser();
    disconnect = adapters.sensorProvider.connect(sensorId, {
      onConnect: ({ batteryPercent }) => updateStatus({ isConnected: true, batteryPercent }),
      onPayload: (kind, bytes) => onValues(parsePayload(kind, bytes, clock.getMonotonicTimeMs())),
      onDisconnect: handleDisconnect,
    });
  }

  connect();
  return {
    getStatus: () => status,
    close() {
      clearTimeout(reconnectTimeoutId);
      disconnect();
    },
  };
}
