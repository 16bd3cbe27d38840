import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { Mutex } from 'async-mutex';
import { readLocalValue, writeLocalValue } from '../../repositories/localState.js';
import { createSensorLink } from './createSensorLink.js';
import { createSensorValues } from './createSensorValues.js';

const PAIRED_SENSORS_KEY = 'pairedSensors';

/** Pairs Bluetooth sensors and keeps them connected while it is active or scanning. */
export function createSensorManager(dependencies, { onReading }) {
  const { adapters, clock, database, events, lifecycle, reportError } = dependencies;
  const { sensorProvider } = adapters;
  const mutex = new Mutex();
  const sensorValues = createSensorValues(clock);
  const linksById = new Map();
  const discoveredById = new Map();
  let access = null;
  let isActive = false;
  let endScan = null;

  const emitChange = () => events.emitChange('sensors');
  const readPairedSensors = async () => (await readLocalValue(database, PAIRED_SENSORS_KEY)) ?? [];

  function openLink(sensorId) {
    const link = createSensorLink(dependencies, sensorId, {
      onChange() {
        if (link.getStatus().isConnected) access = 'granted';
        emitChange();
      },
      onValues(values) {
        const acceptedValues = sensorValues.acceptValues(sensorId, values);
        if (acceptedValues) onReading(acceptedValues);
      },
    });
    linksById.set(sensorId, link);
  }

  async function listRequiredSensorIds() {
    if (lifecycle.isStopped() || !(isActive || endScan)) return [];
    const sensorIds = (await readPairedSensors()).map(({ id }) => id);
    // A refusal stands until the next scan, so the Record screen does not prompt on every visit.
    const needsAccess = sensorIds.length > 0 && linksById.size === 0 && access !== 'denied';
    if (needsAccess) access = await sensorProvider.requestAccess();
    // With Bluetooth off the links keep trying, and connect once it is on.
    return access === 'granted' || access === 'off' ? sensorIds : [];
  }

  async function updateLinks() {
    const sensorIds = await listRequiredSensorIds();
    for (const [sensorId, link] of linksById) {
      if (sensorIds.includes(sensorId)) continue;
      link.close();
      linksById.delete(sensorId);
    }
    sensorIds.filter(sensorId => !linksById.has(sensorId)).forEach(openLink);
  }

  const applyChange = operation =>
    mutex.runExclusive(async () => {
      await operation?.();
      await updateLinks();
      emitChange();
    });

  async function stopScan() {
    await endScan?.();
    endScan = null;
    discoveredById.clear();
  }

  async function startScan() {
    await stopScan();
    access = await sensorProvider.requestAccess();
    if (access !== 'granted') return;
    endScan = await sensorProvider.scan(sensor => {
      if (discoveredById.has(sensor.id)) return;
      discoveredById.set(sensor.id, sensor);
      emitChange();
    });
  }

  async function replacePairedSensor(sensorId, replacements) {
    const otherSensors = (await readPairedSensors()).filter(({ id }) => id !== sensorId);
    const sensors = [...otherSensors, ...replacements];
    await writeLocalValue(database, PAIRED_SENSORS_KEY, sensors);
  }

  function pairSensor(sensorId) {
    const sensor = discoveredById.get(sensorId);
    if (sensor) return replacePairedSensor(sensorId, [sensor]);
    throw new LapwingError('sensor_not_found', `sensorId ${sensorId} is not in the scan results`);
  }

  async function getStatus() {
    const sensors = await readPairedSensors();
    const isUnpaired = ({ id }) => !sensors.some(sensor => sensor.id === id);
    return {
      access,
      pairedSensors: sensors.map(sensor => ({
        ...sensor,
        ...(linksById.get(sensor.id)?.getStatus() ?? { isConnected: false, batteryPercent: null }),
      })),
      nearbySensors: [...discoveredById.values()].filter(isUnpaired),
    };
  }

  lifecycle.onStop(() => applyChange(stopScan));
  dependencies.dataDeletion.afterDelete(() => applyChange(stopScan));

  return {
    getValues: sensorValues.getValues,
    hasLinks: () => linksById.size > 0,
    setActive(nextIsActive) {
      if (nextIsActive === isActive) return;
      isActive = nextIsActive;
      applyChange().catch(reportError);
    },
    service: {
      getStatus,
      startScan: () => applyChange(startScan),
      stopScan: () => applyChange(stopScan),
      pairSensor: sensorId => applyChange(() => pairSensor(sensorId)),
      forgetSensor: sensorId => applyChange(() => replacePairedSensor(sensorId, [])),
      openSettings: () => sensorProvider.openSettings(access),
    },
  };
}
