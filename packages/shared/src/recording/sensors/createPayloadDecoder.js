// The layouts of the Bluetooth measurement characteristics. After the flags come little-endian fields,
// each `[flagBit, byteCount, name, toValue]`. A field without a name is skipped.
const ALWAYS = null;
// A fitness machine sets bit 0, More Data, in each message of a record but the last.
const IN_LAST_MESSAGE = -1;
const UNAVAILABLE_POWER = 0x7fff;
const UNAVAILABLE_PACE = 0xffff;

const hasBit = (flags, index) => (flags & (1 << index)) !== 0;
const fromHalves = value => value / 2;
const fromHundredthsOfKph = value => value / 360;
const fromSecondsPer500M = value => (value > 0 && value < UNAVAILABLE_PACE ? 500 / value : 0);

function fromSignedWatts(value) {
  if (value === UNAVAILABLE_POWER) return undefined;
  return value > UNAVAILABLE_POWER ? 0 : value;
}

const listRevolutionFields = (wheelBit, crankBit) => [
  [wheelBit, 4, 'wheelCount'],
  [wheelBit, 2, 'wheelTicks'],
  [crankBit, 2, 'crankCount'],
  [crankBit, 2, 'crankTicks'],
];

// Energy, heart rate, metabolic equivalent, elapsed time and remaining time.
const listSessionFields = firstBit => [
  [firstBit, 5],
  [firstBit + 1, 1, 'hr'],
  [firstBit + 2, 1],
  [firstBit + 3, 2],
  [firstBit + 4, 2],
];

const listTreadmillFields = paceByteCount => [
  [IN_LAST_MESSAGE, 2, 'speedMps', fromHundredthsOfKph],
  [1, 2], // Average speed
  [2, 3, 'totalDistanceM'],
  [3, 4], // Inclination and ramp angle
  [4, 4], // Elevation gain and loss
  [5, paceByteCount],
  [6, paceByteCount],
  ...listSessionFields(7),
  [12, 2], // Force on the belt
  [12, 2, 'powerW', fromSignedWatts],
];

const POWER_FIELDS = [
  [ALWAYS, 2, 'powerW', fromSignedWatts],
  [0, 1], // Pedal balance
  [2, 2], // Accumulated torque
  ...listRevolutionFields(4, 5),
];

const FOOT_POD_FIELDS = [
  [ALWAYS, 2, 'speedMps', value => value / 256],
  [ALWAYS, 1, 'cadence'],
  [0, 2], // Stride length
  [1, 4, 'totalDistanceM', value => value / 10],
];

// The XML definition swaps the names of bits 1 and 2; its conditions and real trainers do not.
const listIndoorBikeFields = resistanceByteCount => [
  [IN_LAST_MESSAGE, 2, 'speedMps', fromHundredthsOfKph],
  [1, 2], // Average speed
  [2, 2, 'cadence', fromHalves],
  [3, 2], // Average cadence
  [4, 3, 'totalDistanceM'],
  [5, resistanceByteCount],
  [6, 2, 'powerW', fromSignedWatts],
  [7, 2], // Average power
  ...listSessionFields(8),
];

const listRowerFields = resistanceByteCount => [
  [IN_LAST_MESSAGE, 1, 'cadence', fromHalves],
  [IN_LAST_MESSAGE, 2], // Stroke count
  [1, 1], // Average stroke rate
  [2, 3, 'totalDistanceM'],
  [3, 2, 'speedMps', fromSecondsPer500M],
  [4, 2], // Average pace
  [5, 2, 'powerW', fromSignedWatts],
  [6, 2], // Average power
  [7, resistanceByteCount],
  ...listSessionFields(8),
];

const readLittleEndian = (bytes, offset, byteCount) =>
  bytes.slice(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);

function readFields(bytes, flagByteCount, fields) {
  const flags = readLittleEndian(bytes, 0, flagByteCount);
  const isPresent = bit =>
    bit === ALWAYS || (bit === IN_LAST_MESSAGE ? !hasBit(flags, 0) : hasBit(flags, bit));
  const values = {};
  let offset = flagByteCount;
  for (const [bit, byteCount, name, toValue = Number] of fields) {
    if (!isPresent(bit)) continue;
    if (name) values[name] = toValue(readLittleEndian(bytes, offset, byteCount));
    offset += byteCount;
  }
  return offset <= bytes.length ? values : null;
}

function decodeHeartRate(bytes) {
  const hasLostContact = hasBit(bytes[0], 2) && !hasBit(bytes[0], 1);
  const byteCount = hasBit(bytes[0], 0) ? 2 : 1;
  return hasLostContact ? {} : readFields(bytes, 1, [[ALWAYS, byteCount, 'hr']]);
}

/**
 * Editions of the specification give resistance and a treadmill's pace two bytes or one, so a packet's
 * length decides. Once a machine has used two, a shorter packet with the same flags is truncated.
 */
function createMachineDecoder(listFields) {
  const [wideFields, narrowFields] = [2, 1].map(listFields);
  const wideFlagValues = new Set();
  return bytes => {
    const flags = readLittleEndian(bytes, 0, 2);
    let values = readFields(bytes, 2, wideFields);
    if (values) wideFlagValues.add(flags);
    else if (!wideFlagValues.has(flags)) values = readFields(bytes, 2, narrowFields);
    return values && { ...values, hasMoreData: hasBit(flags, 0) };
  };
}

/**
 * Returns `decodePayload(kind, bytes)` for one sensor. That gives the fields of a notification, or null
 * if it is shorter than its flags require. Further bytes are ignored, as the specifications demand. The
 * `kind` 'cadence' is Cycling Speed and Cadence.
 */
export function createPayloadDecoder() {
  const decodersByKind = {
    heartRate: decodeHeartRate,
    power: bytes => readFields(bytes, 2, POWER_FIELDS),
    cadence: bytes => readFields(bytes, 1, listRevolutionFields(0, 1)),
    footPod: bytes => readFields(bytes, 1, FOOT_POD_FIELDS),
    indoorBike: createMachineDecoder(listIndoorBikeFields),
    treadmill: createMachineDecoder(listTreadmillFields),
    rower: createMachineDecoder(listRowerFields),
  };
  return (kind, bytes) => decodersByKind[kind](bytes);
}
