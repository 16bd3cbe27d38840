export const FAKE_SENSORS = {
  heartRate: { id: 'strap', name: 'Chest strap', kinds: ['heartRate'] },
  power: { id: 'pedals', name: 'Power pedals', kinds: ['power'] },
  cadence: { id: 'crank', name: 'Cadence sensor', kinds: ['cadence'] },
};
export const FAKE_BATTERY_PERCENT = 80;

/** A `sensorProvider` with one sensor of each kind, which `setInRange` and `emitPayload` drive. */
export function createFakeSensorProvider() {
  const links = new Map();
  let access = 'granted';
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
    if (!isInRange || access !== 'granted') dropLinks();
    else [...links.values()].filter(link => !link.isConnected).forEach(establishLink);
  }

  return {
    requestAccess: async () => access,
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
      access = nextAccess;
      updateLinks();
    },
    setInRange(nextIsInRange) {
      isInRange = nextIsInRange;
      updateLinks();
    },
    emitPayload(kind, bytes) {
      const link = links.get(FAKE_SENSORS[kind].id);
      if (link?.isConnected) link.onPayload(kind, bytes);
    },
  };
}
