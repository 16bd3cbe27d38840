const STRING_TYPE = 7;

const defineType = (getterName, size, invalidValue) => ({
  size,
  invalidValue,
  getValue: DataView.prototype[getterName],
});
const UINT8 = defineType('getUint8', 1, 0xff);

/**
 * By base type number. `getValue` is a method of DataView. The 64-bit integer types are absent, so
 * their fields are skipped.
 */
export const BASE_TYPES = [
  UINT8, // enum
  defineType('getInt8', 1, 0x7f),
  UINT8,
  defineType('getInt16', 2, 0x7fff),
  defineType('getUint16', 2, 0xffff),
  defineType('getInt32', 4, 0x7fffffff),
  defineType('getUint32', 4, 0xffffffff),
  undefined, // string
  defineType('getFloat32', 4, NaN),
  defineType('getFloat64', 8, NaN),
  defineType('getUint8', 1, 0),
  defineType('getUint16', 2, 0),
  defineType('getUint32', 4, 0),
  UINT8, // byte
];

export const getTypeNumber = typeByte => typeByte & 0x1f;

export const isScalarField = ({ type, size }) => BASE_TYPES[type]?.size === size;

/** Reads one value of a base type. Returns NaN for the type's "invalid" marker. */
function readNumber(view, offset, type, isLittleEndian) {
  const { getValue, invalidValue } = BASE_TYPES[type];
  const value = getValue.call(view, offset, isLittleEndian);
  return value !== invalidValue && Number.isFinite(value) ? value : NaN;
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
  const elementSize = BASE_TYPES[type]?.size;
  if (size % elementSize !== 0) return undefined;
  const values = [];
  for (let position = offset; position < offset + size; position += elementSize) {
    values.push(readNumber(view, position, type, isLittleEndian));
  }
  return values;
}

/** Two 12-bit values share three bytes. */
function readPacked12Bit(view, offset, { size }) {
  const values = [];
  for (let bitOffset = 0; bitOffset + 12 <= 8 * size; bitOffset += 12) {
    values.push((view.getUint16(offset + (bitOffset >> 3), true) >> (bitOffset & 7)) & 0xfff);
  }
  return values;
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
  packed12Bit: readPacked12Bit,
};
