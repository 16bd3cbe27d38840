// Sensors and fixes both arrive about once a second, but not in step. A reading therefore serves the
// points up to this long after it; beyond that, the series has a gap.
const MAX_READING_AGE_S = 1.9;

/** Holds sensor readings `{hr, powerW, cadence}` until the point that they belong to is written. */
export function createSensorBuffer() {
  const readings = [];
  const latestByName = new Map();

  function consumeReadings(timeS) {
    if (readings.length === 0) return;
    const consumedByName = new Map();
    while (readings[0]?.t <= timeS) {
      const { t, values } = readings.shift();
      for (const [name, value] of Object.entries(values)) {
        const { sum = 0, count = 0 } = consumedByName.get(name) ?? {};
        consumedByName.set(name, { t, sum: sum + value, count: count + 1 });
      }
    }
    consumedByName.forEach((consumed, name) => latestByName.set(name, consumed));
  }

  return {
    addReading: (t, values) => void readings.push({ t, values }),
    getOldestTimeS: () => readings[0]?.t ?? Infinity,

    /** Removes the readings up to `timeS` and returns the mean of each series. */
    takeValues(timeS) {
      consumeReadings(timeS);
      const values = {};
      latestByName.forEach(({ t, sum, count }, name) => {
        if (timeS - t <= MAX_READING_AGE_S) values[name] = sum / count;
      });
      return values;
    },
  };
}
