const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);

// [base type byte, size in bytes, DataView setter, value that means "missing"]
const BASE_TYPES = {
  enum: [0x00, 1, 'setUint8', 0xff],
  sint8: [0x01, 1, 'setInt8', 0x7f],
  uint8: [0x02, 1, 'setUint8', 0xff],
  sint16: [0x83, 2, 'setInt16', 0x7fff],
  uint16: [0x84, 2, 'setUint16', 0xffff],
  sint32: [0x85, 4, 'setInt32', 0x7fffffff],
  uint32: [0x86, 4, 'setUint32', 0xffffffff],
  string: [0x07, 1, 'setUint8', 0],
  float32: [0x88, 4, 'setFloat32', NaN],
  byte: [0x0d, 1, 'setUint8', 0xff],
};

const MESSAGE_NUMBERS = {
  fileId: 0,
  sport: 12,
  session: 18,
  lap: 19,
  record: 20,
  event: 21,
  deviceInfo: 23,
  workout: 26,
  workoutStep: 27,
  activity: 34,
  length: 101,
  hr: 132,
  fieldDescription: 206,
};

export const toFitTimestamp = timeMs => Math.round((timeMs - FIT_EPOCH_MS) / 1000);

function computeCrc(bytes) {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
  }
  return crc;
}

function encodeField([number, typeName, value], isBigEndian) {
  const [typeByte, size, setterName, missingValue] = BASE_TYPES[typeName];
  const values = typeName === 'string' ? [...Buffer.from(`${value}\0`)] : [value].flat();
  const view = new DataView(new ArrayBuffer(size * values.length));
  values.forEach((element, index) => {
    const number = typeName === 'float32' ? element : Math.round(element ?? NaN);
    view[setterName](index * size, Number.isNaN(number) ? missingValue : number, !isBigEndian);
  });
  return { number, typeByte, bytes: new Uint8Array(view.buffer) };
}

function encodeDefinition(messageNumber, fields, developerFields, isBigEndian) {
  const numberBytes = [messageNumber & 0xff, messageNumber >> 8];
  const hasDeveloperFields = developerFields.length > 0;
  return [
    hasDeveloperFields ? 0x60 : 0x40,
    0,
    isBigEndian ? 1 : 0,
    ...(isBigEndian ? numberBytes.reverse() : numberBytes),
    fields.length,
    ...fields.flatMap(({ number, bytes, typeByte }) => [number, bytes.length, typeByte]),
    ...(hasDeveloperFields ? [developerFields.length] : []),
    ...developerFields.flatMap(({ number, bytes }) => [number, bytes.length, 0]),
  ];
}

/**
 * Encodes messages as one FIT file. A message is `{name, fields, developerFields?, timeOffset?}`, a
 * field is `[number, baseTypeName, value or array]`, and `timeOffset` selects a compressed
 * timestamp header.
 */
export function encodeFit(messages, { isBigEndian = false } = {}) {
  const data = [];
  let previousDefinitionKey = '';
  for (const { name, timeOffset, ...message } of messages) {
    const [fields, developerFields] = [message.fields, message.developerFields ?? []].map(list =>
      list.map(field => encodeField(field, isBigEndian)),
    );
    const definition = encodeDefinition(
      MESSAGE_NUMBERS[name],
      fields,
      developerFields,
      isBigEndian,
    );
    if (definition.join() !== previousDefinitionKey) data.push(...definition);
    previousDefinitionKey = definition.join();
    data.push(timeOffset === undefined ? 0 : 0x80 | (timeOffset & 0x1f));
    for (const { bytes } of [...fields, ...developerFields]) data.push(...bytes);
  }
  const file = Buffer.alloc(14 + data.length + 2);
  file.set([14, 0x20, 0x34, 0x08]);
  file.writeUInt32LE(data.length, 4);
  file.write('.FIT', 8);
  file.writeUInt16LE(computeCrc(file.subarray(0, 12)), 12);
  file.set(data, 14);
  file.writeUInt16LE(computeCrc(file.subarray(0, -2)), file.length - 2);
  return file;
}
