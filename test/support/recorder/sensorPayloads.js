// Bluetooth measurement payloads, as sensors send them.
const EVENT_TICKS_PER_S = 1024;

const toUint16Bytes = value => [value & 0xff, (value >> 8) & 0xff];

export const encodeHeartRate = hr => [0, Math.round(hr)];

export const encodePower = powerW => [0, 0, ...toUint16Bytes(Math.round(powerW))];

/** The last crank event before `timeS` of a rider who pedals at a steady `cadence`. */
export function encodeCadence(cadence, timeS) {
  const revolutionCount = Math.floor((cadence * timeS) / 60);
  const eventTicks = Math.round((revolutionCount * 60 * EVENT_TICKS_PER_S) / cadence);
  return [0b10, ...toUint16Bytes(revolutionCount), ...toUint16Bytes(eventTicks)];
}
