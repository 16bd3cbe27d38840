import { createSensorReader } from '@lapwing/shared/recording/sensors/createSensorReader.js';
import { addReadingTraits } from '@lapwing/shared/recording/sensors/pairedSensor.js';
import {
  addWheelSample,
  createWheelCalibrator,
  DEFAULT_WHEEL,
} from '@lapwing/shared/recording/sensors/wheelCalibration.js';

const RECONNECT_DELAY_MS = 3000;

/**
 * A connection to the paired sensor `getSensor()` that is made again whenever it drops, until `close`.
 * `onSensorChange(sensor)` receives what it learns of the sensor.
 */
export function createSensorLink(
  { sensorProvider, getSensor, getTimeS },
  { onReading, onSensorChange, onStatusChange },
) {
  const sensorId = getSensor().id;
  const readPayload = createSensorReader();
  const calibrator = createWheelCalibrator(sampleMm =>
    onSensorChange({ ...getSensor(), wheel: addWheelSample(getSensor().wheel, sampleMm) }),
  );
  let status = { isConnected: false, batteryPercent: null };
  let reconnectTimeoutId = null;
  let disconnectSensor;

  function updateStatus(changes) {
    status = { ...status, ...changes };
    onStatusChange();
  }

  function handlePayload(kind, bytes) {
    const sensor = getSensor();
    const timeS = getTimeS();
    const { circumferenceMm } = sensor.wheel ?? DEFAULT_WHEEL;
    const reading = readPayload(kind, bytes, timeS, circumferenceMm);
    if (!reading) return;
    const nextSensor = addReadingTraits(sensor, kind, reading);
    if (nextSensor !== sensor) onSensorChange(nextSensor);
    // A device can report one wheel through two services.
    if (reading.wheel && kind === nextSensor.distanceKinds[0]) {
      calibrator.addRevolutions(reading.wheel, timeS);
    }
    onReading(reading, { sensorId, kind, timeS });
  }

  function handleDisconnect() {
    if (!status.isConnected) {
      reconnectTimeoutId = setTimeout(connectSensor, RECONNECT_DELAY_MS);
      return;
    }
    // iOS may suspend the app before a timer fires, but wakes it for a pending connection.
    connectSensor();
    updateStatus({ isConnected: false });
  }

  function connectSensor() {
    disconnectSensor = sensorProvider.connect(sensorId, {
      onConnect: ({ batteryPercent }) => updateStatus({ isConnected: true, batteryPercent }),
      onPayload: handlePayload,
      onDisconnect: handleDisconnect,
    });
  }

  connectSensor();
  return {
    getStatus: () => status,
    addFix: fix => calibrator.addFix(fix, getTimeS()),
    close() {
      clearTimeout(reconnectTimeoutId);
      disconnectSensor();
    },
  };
}
