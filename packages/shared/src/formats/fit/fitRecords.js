import { BASE_TYPES, isScalarField } from './fitFields.js';

const COMPRESSED_SPEED_DISTANCE_FIELD_NUMBER = 8;
// For fields beyond the limit of series. A typed array ignores writes past its end.
const DISCARDED_COLUMN = { values: new Float64Array(0) };

// The common types are read without an indirect call, which would cost more than the rest.
const DIRECT_GETTERS = ['getUint8', 'getUint16', 'getInt32', 'getUint32'].map(
  name => DataView.prototype[name],
);

/**
 * Decodes one field of the first `count` messages of `batch` into its column. Decoding field
 * by field is faster than message by message, because all that describes the field stays in local variables.
 */
function decodeField(
  { view, bytes, messageOffsets, pointIndexes, count, isLittleEndian },
  field,
  getValues,
) {
  const { getValue, invalidValue } = BASE_TYPES[field.type];
  const { scale, valueOffset, combine } = field.profile;
  const fieldOffset = field.offset;
  const lowByteOffset = isLittleEndian ? 0 : 1;
  const highByteOffset = 1 - lowByteOffset;
  const typeIndex = DIRECT_GETTERS.indexOf(getValue);
  let values = null;
  for (let index = 0; index < count; index++) {
    const offset = messageOffsets[index] + fieldOffset;
    let raw;
    if (typeIndex === 0) raw = bytes[offset];
    else if (typeIndex === 1)
      raw = bytes[offset + lowByteOffset] | (bytes[offset + highByteOffset] << 8);
    else if (typeIndex === 2) raw = view.getInt32(offset, isLittleEndian);
    else if (typeIndex === 3) raw = view.getUint32(offset, isLittleEndian);
    else if (Number.isNaN((raw = +getValue.call(view, offset, isLittleEndian)))) continue;
    if (raw === invalidValue) continue;
    // Devices define many fields that they never fill, so a column starts at its first value.
    values ??= getValues(field.profile);
    const value = raw / scale - valueOffset;
    const pointIndex = pointIndexes[index];
    // In one expression with the call, a JIT would allocate every value.
    if (combine === undefined) values[pointIndex] = value;
    else values[pointIndex] = combine(value, values[pointIndex]);
  }
}

/**
 * Writes `record` messages into the columns of `builder`, with FIT timestamps in `t`. Their other
 * fields are decoded by `flushRecords`, which must follow each chunk.
 */
export function createRecordCollector(builder) {
  const timeColumn = builder.getColumn('t');
  let previousTimestamp = NaN;
  // The field layouts that have contributed to the latest point, as one bit each.
  let pointLayoutMask = 0;
  const layoutBits = new Map();
  let distanceSixteenthsM = 0;
  const pendingBatches = [];

  function getLayoutBit(fields) {
    const key = fields.map(({ number }) => number).join();
    if (!layoutBits.has(key) && layoutBits.size < 30) layoutBits.set(key, 1 << layoutBits.size);
    return layoutBits.get(key) ?? 1;
  }

  // Older devices pack a 12-bit speed and the low 12 bits of the distance into three bytes.
  function readCompressedSpeedDistance(view, offset, index) {
    const bits = view.getUint16(offset, true) | (view.getUint8(offset + 2) << 16);
    if (bits === 0xffffff) return;
    distanceSixteenthsM += ((bits >> 12) - distanceSixteenthsM) & 0xfff;
    builder.getColumn('speedMps').values[index] = (bits & 0xfff) / 100;
    builder.getColumn('distM').values[index] = distanceSixteenthsM / 16;
  }

  const getValues = ({ name, label, unit }) =>
    ((name ? builder.getColumn(name) : builder.getCustomColumn(label, unit)) ?? DISCARDED_COLUMN)
      .values;

  function flushRecords() {
    for (const batch of pendingBatches.splice(0)) {
      for (const field of batch.scalarFields) decodeField(batch, field, getValues);
      batch.count = 0;
    }
  }

  /** `knownFields` are the definition's fields that have a `profile`. */
  function createRecordReader({ fields, isLittleEndian }, knownFields) {
    // Field number order lets the enhanced and fractional fields follow the ones that they refine.
    const scalarFields = knownFields
      .filter(isScalarField)
      .sort((first, second) => first.number - second.number);
    const messageOffsets = [];
    const pointIndexes = [];
    const batch = {
      view: null,
      bytes: null,
      messageOffsets,
      pointIndexes,
      count: 0,
      isLittleEndian,
      scalarFields,
    };
    const compressedField = fields.find(
      ({ number, size }) => number === COMPRESSED_SPEED_DISTANCE_FIELD_NUMBER && size === 3,
    );
    const layoutBit = getLayoutBit(fields);

    return (view, messageOffset, timestamp, bytes) => {
      if (timestamp !== timestamp) return;
      // Some devices split one sample over several messages with different fields.
      if (timestamp !== previousTimestamp || pointLayoutMask & layoutBit) {
        builder.addPoint();
        previousTimestamp = timestamp;
        pointLayoutMask = 0;
      }
      pointLayoutMask |= layoutBit;
      const index = builder.pointCount - 1;
      timeColumn.values[index] = timestamp;
      if (compressedField) {
        readCompressedSpeedDistance(view, messageOffset + compressedField.offset, index);
      }
      const batchIndex = batch.count++;
      if (batchIndex === 0) pendingBatches.push(Object.assign(batch, { view, bytes }));
      messageOffsets[batchIndex] = messageOffset;
      pointIndexes[batchIndex] = index;
    };
  }

  return { createRecordReader, flushRecords };
}
