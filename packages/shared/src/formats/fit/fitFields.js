const STRING_TYPE = 7;

// Indexed by base type number. The 64-bit integer types are absent, so their fields are skipped.
const TYPE_SIZES = [1, 1, 1, 2, 2, 4, 4, 1, 4, 8, 1, 2, 4, 1];

export const getTypeNumber = typeByte => typeByte & 0x1f;

export const isScalarField = ({ type, size }) => type !== STRING_TYPE && TYPE_SIZES[type] === size;

/** Reads one value of a base type. Returns NaN for the type's "invalid" marker. */
export function readNumber(view, offset, type, isLittleEndian) {
  let value;
  switch (type) {
    case 0: // enum
    case 2: // uint8
    case 13: // byte
      return (value = view.getUint8(offset)) === 0xff ? NaN : value;
    case 1:
      return (value = view.getInt8(offset)) === 0x7f ? NaN : value;
    case 3:
      return (value = view.getInt16(offset, isLittleEndian)) === 0x7fff ? NaN : value;
    case 4:
      return (value = view.getUint16(offset, isLittleEndian)) === 0xffff ? NaN : value;
    case 5:
      return (value = view.getInt32(offset, isLittleEndian)) === 0x7fffffff ? NaN : value;
    case 6:
      return (value = view.getUint32(offset, isLittleEndian)) === 0xffffffff ? NaN : value;
    case 8:
      return Number.isFinite((value = view.getFloat32(offset, isLittleEndian))) ? value : NaN;
    case 9:
      return Number.isFinite((value = view.getFloat64(offset, isLittleEndian))) ? value : NaN;
    case 10: // uint8z
      return view.getUint8(offset) || NaN;
    case 11: // uint16z
      return view.getUint16(offset, isLittleEndian) || NaN;
    default: // uint32z
      return view.getUint32(offset, isLittleEndian) || NaN;
  }
}

const getBytes = (view, offset, size) =>
  new Uint8Array(view.buffer, view.byteOffset + offset, size);

function readString(view, offset, { type, size }) {
  if (type !== STRING_TYPE) return undefined;
  const bytes = getBytes(view, offset, size);
  const length = bytes.findIndex(byte => byte === 0 || byte === 0xff);
  return (
    new TextDecoder().decode(bytes.subarray(0, length < 0 ? size : length)).trim() || undefined
  );
}

function readArray(view, offset, { type, size }, isLittleEndian) {
  const elementSize = type === STRING_TYPE ? NaN : TYPE_SIZES[type];
  if (size % elementSize !== 0) return undefined;
  return Array.from({ length: size / elementSize }, (_, index) =>
    readNumber(view, offset + index * elementSize, type, isLittleEndian),
  );
}

function readScalar(view, offset, field, isLittleEndian) {
  const value = isScalarField(field) ? readNumber(view, offset, field.type, isLittleEndian) : NaN;
  return Number.isNaN(value) ? undefined : value;
}

/**
 * By a profile field's `kind`: `(view, offset, field, isLittleEndian) => value`. The value is
 * undefined when it is marked invalid, or when the field's type or size does not fit the kind.
 */
export const FIELD_READERS = {
  scalar: readScalar,
  string: readString,
  array: readArray,
  bytes: (view, offset, { size }) => Array.from(getBytes(view, offset, size)),
};
