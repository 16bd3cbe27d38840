import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createSourceSelector } from '@lapwing/shared/recording/sensors/createSourceSelector.js';
import { wheelSettingsSchema } from '@lapwing/shared/recording/sensors/wheelCalibration.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { Mutex } from 'async-mutex';
import { readLocalValue, writeLocalValue } from '../../repositories/localState.js';
import { createSensorLink } from './createSensorLink.js';

const PAIRED_SENSORS_KEY = 'pairedSensors';

/**
 * Pairs Bluetooth sensors and keeps them connected while it is active or scanning. `onReading`
 * receives `{values, step}` and the sensor, from those that suit `getSport()`.
 */
export function createSensorManager(
  { adapters: { sensorProvider }, clock, database, dataDeletion, events, lifecycle, reportError },
  { getSport, onReading },
) {
  const mutex = new Mutex();
  const sourceSelector = createSourceSelector();
  const linksById = new Map();
  const discoveredById = new Map();
  let pairedById = null;
  let access = null;
  let isActive = false;
  let isScanRequested = false;
  let endScan = null;

  const emitChange = () => events.emitChange('sensors');
  const getTimeS = () => clock.getMonotonicTimeMs() / 1000;
  const writePairedSensors = sensors => writeLocalValue(database, PAIRED_SENSORS_KEY, [...sensors]);

  async function loadPairedSensors() {
    if (pairedById) return;
    const sensors = (await readLocalValue(database, PAIRED_SENSORS_KEY)) ?? [];
    pairedById ??= new Map(sensors.map(sensor => [sensor.id, sensor]));
  }

  const applyChange = operation =>
    mutex.runExclusive(async () => {
      await loadPairedSensors();
      await operation?.();
      await updateLinks();
      emitChange();
    });

  function openLink(sensorId) {
    const link = createSensorLink(
      { sensorProvider, getTimeS, getSensor: () => pairedById.get(sensorId) },
      {
        onStatusChange: emitChange,
        onSensorChange(sensor) {
          pairedById.set(sensorId, sensor);
          applyChange(() => writePairedSensors(pairedById.values())).catch(reportError);
        },
        onReading(reading, source) {
          const selectedReading = sourceSelector.selectReading(reading, source, getSport());
          if (selectedReading) onReading(selectedReading, pairedById.get(sensorId));
        },
      },
    );
    linksById.set(sensorId, link);
  }

  function closeLink(sensorId) {
    linksById.get(sensorId)?.close();
    linksById.delete(sensorId);
  }

  async function listRequiredSensorIds() {
    if (lifecycle.isStopped() || !(isActive || isScanRequested)) return [];
    // A refusal stands until the next scan, so the Record screen does not prompt on every visit.
    if (pairedById.size > 0) access ??= await sensorProvider.requestAccess();
    // With Bluetooth off the links keep trying, and connect once it is on.
    return access === 'granted' || access === 'off' ? [...pairedById.keys()] : [];
  }

  async function updateLinks() {
    const sensorIds = await listRequiredSensorIds();
    [...linksById.keys()].filter(sensorId => !sensorIds.includes(sensorId)).forEach(closeLink);
    sensorIds.filter(sensorId => !linksById.has(sensorId)).forEach(openLink);
  }

  async function restartScan() {
    await endScan?.();
    endScan = null;
    discoveredById.clear();
    if (!isScanRequested || access !== 'granted') return;
    endScan = await sensorProvider.scan(sensor => {
      if (discoveredById.has(sensor.id)) return;
      discoveredById.set(sensor.id, sensor);
      emitChange();
    });
  }

  async function setScanning(isScanning) {
    if (isScanning) access = await sensorProvider.requestAccess();
    isScanRequested = isScanning;
    await restartScan();
  }

  async function updateAccess(nextAccess) {
    if (access === null || nextAccess === access) return;
    access = nextAccess;
    await restartScan();
  }

  async function saveSensor(sensor) {
    await writePairedSensors(new Map(pairedById).set(sensor.id, sensor).values());
    pairedById.set(sensor.id, sensor);
  }

  function pairSensor(sensorId) {
    const sensor = pairedById.get(sensorId) ?? discoveredById.get(sensorId);
    if (sensor) return saveSensor(sensor);
    throw new LapwingError('sensor_not_found', `sensorId ${sensorId} is not in the scan results`);
  }

  function removeSensor(sensorId) {
    closeLink(sensorId);
    pairedById.delete(sensorId);
  }

  async function forgetSensor(sensorId) {
    await writePairedSensors([...pairedById.values()].filter(({ id }) => id !== sensorId));
    removeSensor(sensorId);
  }

  function setWheel(input) {
    const settings = parseInput(wheelSettingsSchema, input);
    const sensor = pairedById.get(input.sensorId);
    if (!sensor?.wheel) {
      throw new LapwingError('sensor_not_found', `sensorId ${input.sensorId} is no paired wheel`);
    }
    // Another size means another wheel, to which the measured sections do not apply.
    const { circumferenceMm, samplesMm } = sensor.wheel;
    const isSameSize = settings.circumferenceMm === circumferenceMm;
    return saveSensor({
      ...sensor,
      wheel: { ...settings, samplesMm: isSameSize ? samplesMm : [] },
    });
  }

  async function getStatus() {
    await loadPairedSensors();
    return {
      access,
      pairedSensors: [...pairedById.values()].map(sensor => ({
        ...sensor,
        ...(linksById.get(sensor.id)?.getStatus() ?? { isConnected: false, batteryPercent: null }),
      })),
      nearbySensors: [...discoveredById.values()].filter(({ id }) => !pairedById.has(id)),
    };
  }

  const stopScan = () => applyChange(() => setScanning(false));

  lifecycle.onStop(stopScan);
  lifecycle.onStop(
    sensorProvider.subscribe(nextAccess =>
      applyChange(() => updateAccess(nextAccess)).catch(reportError),
    ),
  );
  dataDeletion.afterDelete(async () => {
    await applyChange(() => [...pairedById.keys()].forEach(removeSensor));
    await stopScan();
  });

  return {
    getValues: () => sourceSelector.getValues(getTimeS()),
    hasLinks: () => linksById.size > 0,
    /** Calibrates the wheels. */
    addFix: fix => linksById.forEach(link => link.addFix(fix)),
    setActive(nextIsActive) {
      if (nextIsActive === isActive) return;
      isActive = nextIsActive;
      applyChange().catch(reportError);
    },
    service: {
      getStatus,
      startScan: () => applyChange(() => setScanning(true)),
      stopScan,
      pairSensor: sensorId => applyChange(() => pairSensor(sensorId)),
      forgetSensor: sensorId => applyChange(() => forgetSensor(sensorId)),
      /** Takes `{sensorId, circumferenceMm, isAutomatic}`. */
      setWheel: input => applyChange(() => setWheel(input)),
      openSettings: () => sensorProvider.openSettings(access),
    },
  };
}
