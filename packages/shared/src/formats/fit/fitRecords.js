import { BASE_TYPES, isScalarField } from './fitFields.js';

const COMPRESSED_SPEED_DISTANCE_FIELD_NUMBER = 8;
// For fields beyond the limit of series. A typed array ignores writes past its end.
const DISCARDED_COLUMN = { values: new Float64Array(0) };

const { getUint8, getUint16, getInt32, getUint32 } = DataView.prototype;

/** Writes `record` messages into the columns of `builder`, with FIT timestamps in `t`. */
export function createRecordCollector(builder) {
  const timeColumn = builder.getColumn('t');
  let previousTimestamp = NaN;
  // The field layouts that have contributed to the latest point, as one bit each.
  let pointLayoutMask = 0;
  const layoutBits = new Map();
  let distanceSixteenthsM = 0;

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

  const getColumn = ({ name, label, unit }) =>
    name ? builder.getColumn(name) : builder.getCustomColumn(label, unit);

  /** `knownFields` are the definition's fields that have a `profile`. */
  function createRecordReader({ fields, isLittleEndian }, knownFields) {
    // Field number order lets the enhanced and fractional fields follow the ones that they refine.
    const bindings = knownFields
      .filter(isScalarField)
      .sort((first, second) => first.number - second.number)
      .map(({ offset, type, profile }) => {
        const { scale, valueOffset, combine = null } = profile;
        const { getValue, invalidValue } = BASE_TYPES[type];
        return {
          offset,
          getValue,
          invalidValue,
          scale,
          valueOffset,
          combine,
          profile,
          column: null,
        };
      });
    const compressedField = fields.find(
      ({ number, size }) => number === COMPRESSED_SPEED_DISTANCE_FIELD_NUMBER && size === 3,
    );
    const layoutBit = getLayoutBit(fields);
    const [firstByteShift, secondByteShift] = isLittleEndian ? [0, 8] : [8, 0];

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
      for (let bindingIndex = 0; bindingIndex < bindings.length; bindingIndex++) {
        const binding = bindings[bindingIndex];
        const { getValue } = binding;
        const offset = messageOffset + binding.offset;
        let raw;
        // The common types are read without an indirect call, which would cost more than the rest.
        if (getValue === getUint8) raw = bytes[offset];
        else if (getValue === getUint16)
          raw = (bytes[offset] << firstByteShift) | (bytes[offset + 1] << secondByteShift);
        else if (getValue === getInt32) raw = view.getInt32(offset, isLittleEndian);
        else if (getValue === getUint32) raw = view.getUint32(offset, isLittleEndian);
        else raw = +getValue.call(view, offset, isLittleEndian);
        if (raw === binding.invalidValue || raw !== raw) continue;
        // Devices define many fields that they never fill, so a column starts at its first value.
        const { values } = (binding.column ??= getColumn(binding.profile) ?? DISCARDED_COLUMN);
        const value = raw / binding.scale - binding.valueOffset;
        values[index] = binding.combine === null ? value : binding.combine(value, values[index]);
      }
    };
  }

  return { createRecordReader };
}
