import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

export const FAKE_SENSORS = {
  heartRate: { id: 'strap', name: 'Chest strap', kinds: ['heartRate'] },
  power: { id: 'pedals', name: 'Power pedals', kinds: ['power'] },
  cadence: { id: 'crank', name: 'Cadence sensor', kinds: ['cadence'] },
  wheel: { id: 'wheel', name: 'Speed sensor', kinds: ['cadence'] },
  footPod: { id: 'footPod', name: 'Stride sensor', kinds: ['footPod'] },
  indoorBike: { id: 'indoorBike', name: 'Smart trainer', kinds: ['fitnessMachine'] },
  treadmill: { id: 'treadmill', name: 'Gym treadmill', kinds: ['fitnessMachine'] },
  rower: { id: 'rower', name: 'Air rower', kinds: ['fitnessMachine'] },
};
export const FAKE_BATTERY_PERCENT = 80;

/** The kind of payload that the sensor with this key of FAKE_SENSORS sends. */
export const getPayloadKind = sensorKey => (sensorKey === 'wheel' ? 'cadence' : sensorKey);

/** A `sensorProvider` with one sensor of each kind, which `setInRange` and `emitPayload` drive. */
export function createFakeSensorProvider() {
  const links = new Map();
  const access = createObservableValue('granted');
  let isInRange = true;

  function establishLink(link) {
    link.isConnected = true;
    link.onConnect({ batteryPercent: FAKE_BATTERY_PERCENT });
  }

  function dropLinks() {
    const connectedLinks = [...links].filter(([, link]) => link.isConnected);
    connectedLinks.forEach(([sensorId]) => links.delete(sensorId));
    connectedLinks.forEach(([, link]) => link.onDisconnect());
  }

  function updateLinks() {
    if (!isInRange || access.getValue() !== 'granted') dropLinks();
    else [...links.values()].filter(link => !link.isConnected).forEach(establishLink);
  }

  return {
    requestAccess: async () => access.getValue(),
    subscribe: access.subscribe,
    openSettings: async () => {},
    async scan(onSensor) {
      if (isInRange) Object.values(FAKE_SENSORS).forEach(sensor => onSensor(sensor));
      return async () => {};
    },
    connect(sensorId, listeners) {
      links.set(sensorId, { ...listeners, isConnected: false });
      Promise.resolve().then(updateLinks);
      return () => void links.delete(sensorId);
    },

    getLinkCount: () => links.size,
    setAccess(nextAccess) {
      access.setValue(nextAccess);
      updateLinks();
    },
    setInRange(nextIsInRange) {
      isInRange = nextIsInRange;
      updateLinks();
    },
    emitPayload(sensorKey, bytes) {
      const link = links.get(FAKE_SENSORS[sensorKey].id);
      if (link?.isConnected) link.onPayload(getPayloadKind(sensorKey), bytes);
    },
  };
}
