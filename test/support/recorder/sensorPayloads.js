// Bluetooth measurement payloads, as sensors send them.
const EVENT_TICKS_PER_S = 1024;

/** `value`, rounded and wrapped to `byteCount` little-endian bytes. */
export const toBytes = (value, byteCount) =>
  Array.from({ length: byteCount }, (_, index) => (Math.round(value) >> (8 * index)) & 0xff);

export const encodeHeartRate = hr => [0, Math.round(hr)];

export const encodePower = powerW => [0, 0, ...toBytes(powerW, 2)];

/** The last crank event before `timeS` of a rider who pedals at a steady `cadence`. */
export function encodeCadence(cadence, timeS) {
  const revolutionCount = Math.floor((cadence * timeS) / 60);
  const eventTicks = Math.round((revolutionCount * 60 * EVENT_TICKS_PER_S) / cadence);
  return [0b10, ...toBytes(revolutionCount, 2), ...toBytes(eventTicks, 2)];
}
