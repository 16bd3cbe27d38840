const MAX_VALUE_AGE_MS = 4000;

/** The latest value of each series. A series follows one sensor until its value is stale. */
export function createSensorValues(clock) {
  const latestByName = new Map();
  const isFresh = ({ uptimeMs }) => clock.getMonotonicTimeMs() - uptimeMs <= MAX_VALUE_AGE_MS;

  return {
    /** Returns those of `values` that no other sensor supplies, or null if there are none. */
    acceptValues(sensorId, values) {
      const entries = Object.entries(values).filter(([name]) => {
        const latest = latestByName.get(name);
        return !latest || latest.sensorId === sensorId || !isFresh(latest);
      });
      const uptimeMs = clock.getMonotonicTimeMs();
      for (const [name, value] of entries) latestByName.set(name, { sensorId, value, uptimeMs });
      return entries.length > 0 ? Object.fromEntries(entries) : null;
    },

    getValues() {
      const values = { hr: null, powerW: null, cadence: null };
      latestByName.forEach((latest, name) => {
        if (isFresh(latest)) values[name] = latest.value;
      });
      return values;
    },
  };
}
