const EVENT_TICKS_PER_MINUTE = 60 * 1024;
const COUNTER_MASK = 0xffff;
const COASTING_TIMEOUT_MS = 3000;
// The crank event time wraps after 64 s, so an older event cannot be subtracted.
const MAX_EVENT_AGE_MS = 60_000;
const MAX_CADENCE = 254;

const hasBit = (flags, index) => (flags & (1 << index)) !== 0;
const readUint16 = (bytes, offset) => bytes[offset] | (bytes[offset + 1] << 8);

function parseHeartRate(bytes) {
  const flags = bytes[0];
  const isWide = hasBit(flags, 0);
  const hasLostContact = hasBit(flags, 2) && !hasBit(flags, 1);
  if (bytes.length < (isWide ? 3 : 2) || hasLostContact) return {};
  const hr = isWide ? readUint16(bytes, 1) : bytes[1];
  return hr > 0 && hr < 255 ? { hr } : {};
}

/** Cadence is the difference of two cumulative readings, so this parser keeps the last one. */
function createCrankParser() {
  let lastEvent = null;
  return function parseCrank(bytes, offset, timeMs) {
    if (bytes.length < offset + 4) return {};
    const previous = lastEvent;
    const count = readUint16(bytes, offset);
    const ticks = readUint16(bytes, offset + 2);
    if (ticks === previous?.ticks) {
      return timeMs - previous.timeMs >= COASTING_TIMEOUT_MS ? { cadence: 0 } : {};
    }
    lastEvent = { count, ticks, timeMs };
    if (!previous || timeMs - previous.timeMs > MAX_EVENT_AGE_MS) return {};
    const revolutionCount = (count - previous.count) & COUNTER_MASK;
    const tickCount = (ticks - previous.ticks) & COUNTER_MASK;
    const cadence = Math.round((revolutionCount * EVENT_TICKS_PER_MINUTE) / tickCount);
    return cadence <= MAX_CADENCE ? { cadence } : {};
  };
}

function createPowerParser() {
  const parseCrank = createCrankParser();
  return function parsePower(bytes, timeMs) {
    if (bytes.length < 4) return {};
    const flags = readUint16(bytes, 0);
    const powerW = Math.max(0, (readUint16(bytes, 2) << 16) >> 16);
    if (!hasBit(flags, 5)) return { powerW };
    // Balance, torque and wheel data come before the crank data.
    const offset = 4 + hasBit(flags, 0) + 2 * hasBit(flags, 2) + 6 * hasBit(flags, 4);
    return { powerW, ...parseCrank(bytes, offset, timeMs) };
  };
}

function createCadenceParser() {
  const parseCrank = createCrankParser();
  return (bytes, timeMs) =>
    hasBit(bytes[0], 1) ? parseCrank(bytes, hasBit(bytes[0], 0) ? 7 : 1, timeMs) : {};
}

/**
 * Returns `parsePayload(kind, bytes, timeMs)` for one Bluetooth connection. The result has `hr`,
 * `powerW` and `cadence` only where the payload holds a usable value.
 */
export function createPayloadParser() {
  const parsers = {
    heartRate: parseHeartRate,
    power: createPowerParser(),
    cadence: createCadenceParser(),
  };
  return (kind, bytes, timeMs) => parsers[kind](bytes, timeMs);
}
