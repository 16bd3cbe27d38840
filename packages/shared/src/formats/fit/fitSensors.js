import { getDeviceName } from './fitNames.js';

const BLUETOOTH_SOURCE_TYPES = [2, 3];
const LOCAL_SOURCE_TYPE = 5;
const DEVICE_NUMBER_COUNT = 2 ** 16;

const KINDS_BY_ANT_TYPE = {
  11: 'power',
  17: 'trainer',
  20: 'motor',
  34: 'shifting',
  35: 'light',
  36: 'light',
  40: 'radar',
  120: 'heartRate',
  121: 'speed',
  122: 'cadence',
  123: 'speed',
  124: 'footPod',
};

const KINDS_BY_BLUETOOTH_TYPE = {
  1: 'heartRate',
  2: 'power',
  3: 'speed',
  4: 'speed',
  5: 'cadence',
  6: 'footPod',
  7: 'trainer',
};

function toSensor(device) {
  const { deviceType, sourceType, antNumber, antId, serialNumber, manufacturer, product } = device;
  const isBluetooth = BLUETOOTH_SOURCE_TYPES.includes(sourceType);
  const kind = (isBluetooth ? KINDS_BY_BLUETOOTH_TYPE : KINDS_BY_ANT_TYPE)[deviceType];
  // The low 16 bits of all three are the ANT device number, so every head unit gives the same id.
  const number = (antNumber || antId || serialNumber) % DEVICE_NUMBER_COUNT;
  if (!kind || !number || sourceType === LOCAL_SOURCE_TYPE) return [];
  const words = `${getDeviceName({ manufacturer, product }) ?? ''} ${number}`.match(/\S+/g);
  return { id: `${kind}:${number}`, kind, name: words.join(' ') };
}

/** The external sensors among the `device_info` messages. A later message knows more about one. */
export const listFitSensors = devices => [
  ...new Map(devices.flatMap(toSensor).map(sensor => [sensor.id, sensor])).values(),
];
