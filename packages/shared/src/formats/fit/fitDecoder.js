import { concatBytes } from '../concatBytes.js';
import { getTypeNumber } from './fitFields.js';

const MIN_HEADER_SIZE = 12;
const CRC_SIZE = 2;
const SIGNATURE = [0x2e, 0x46, 0x49, 0x54]; // ".FIT"

const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const TIMESTAMP_FIELD_NUMBER = 253;
const MAX_CACHED_DEFINITION_COUNT = 64;

export const isFitHeader = (bytes, offset) =>
  bytes[offset] >= MIN_HEADER_SIZE &&
  SIGNATURE.every((byte, index) => bytes[offset + 8 + index] === byte);

/** Returns the offset after the definition message at `offset`, or NaN if `bytes` ends too soon. */
function findDefinitionEnd(bytes, offset) {
  const fieldsEnd = offset + 6 + 3 * bytes[offset + 5];
  return bytes[offset] & DEVELOPER_FIELDS_FLAG ? fieldsEnd + 1 + 3 * bytes[fieldsEnd] : fieldsEnd;
}

function startsWithBytes(bytes, offset, { content, size }) {
  for (let index = 0; index < size; index++) {
    if (bytes[offset + index] !== content[index]) return false;
  }
  return true;
}

function parseDefinition(bytes, view, offset, endOffset) {
  const isLittleEndian = bytes[offset + 2] === 0;
  const fieldsEnd = offset + 6 + 3 * bytes[offset + 5];
  const fields = [];
  const developerFields = [];
  let messageSize = 1;
  for (let position = offset + 6; position < fieldsEnd; position += 3) {
    const type = getTypeNumber(bytes[position + 2]);
    fields.push({ number: bytes[position], offset: messageSize, size: bytes[position + 1], type });
    messageSize += bytes[position + 1];
  }
  for (let position = fieldsEnd + 1; position < endOffset; position += 3) {
    const [number, size, developerIndex] = bytes.subarray(position, position + 3);
    developerFields.push({ number, offset: messageSize, size, developerIndex });
    messageSize += size;
  }
  const timestampField = fields.find(
    ({ number, size }) => number === TIMESTAMP_FIELD_NUMBER && size === 4,
  );
  return {
    messageNumber: view.getUint16(offset + 3, isLittleEndian),
    messageSize,
    isLittleEndian,
    fields,
    developerFields,
    timestampOffset: timestampField?.offset ?? 0,
  };
}

/**
 * Splits a stream of chained FIT files into messages. CRCs are not checked, because devices write
 * wrong ones for intact data.
 *
 * `createMessageReader(definition)` is called for each distinct definition. It returns null to skip
 * those messages, or a function that receives `(view, messageOffset, timestamp, bytes)` for each of
 * them. A message without a timestamp receives the latest one, or NaN.
 */
export function createFitDecoder(createMessageReader) {
  let pendingBytes = new Uint8Array(0);
  // The length of the bytes being decoded: without a JIT, each `bytes.length` is a native call.
  let byteCount = 0;
  let localTypes = [];
  // Some devices use one local type, and so repeat a definition before nearly every message.
  let cachedLocalTypes = [];
  let timestamp = NaN;
  let dataSize = 0;
  // Data bytes left in the current file, and bytes to discard before the next header.
  let remainingDataSize = 0;
  let trailerSize = 0;
  let isStopped = false;

  function decodeHeader(bytes, view, startOffset) {
    const offset = startOffset + trailerSize;
    if (offset + MIN_HEADER_SIZE > byteCount) return startOffset;
    isStopped = !isFitHeader(bytes, offset);
    if (isStopped || offset + bytes[offset] > byteCount) return startOffset;
    // A recorder that is interrupted leaves the size at 0.
    remainingDataSize = dataSize = view.getUint32(offset + 4, true) || Infinity;
    trailerSize = CRC_SIZE;
    localTypes = [];
    return offset + bytes[offset];
  }

  function getLocalType(bytes, view, offset, endOffset) {
    const size = endOffset - offset - 1;
    for (const localType of cachedLocalTypes) {
      if (localType.size === size && startsWithBytes(bytes, offset + 1, localType))
        return localType;
    }
    if (cachedLocalTypes.length === MAX_CACHED_DEFINITION_COUNT) cachedLocalTypes = [];
    const definition = parseDefinition(bytes, view, offset, endOffset);
    cachedLocalTypes.unshift({
      size,
      content: bytes.subarray(offset + 1, endOffset),
      definition,
      readMessage: createMessageReader(definition),
    });
    return cachedLocalTypes[0];
  }

  function decodeDefinition(bytes, view, offset) {
    const endOffset = findDefinitionEnd(bytes, offset);
    if (!(endOffset <= byteCount)) return offset;
    isStopped = bytes[offset + 2] > 1;
    if (isStopped) return offset;
    localTypes[bytes[offset] & 0x0f] = getLocalType(bytes, view, offset, endOffset);
    return endOffset;
  }

  function decodeMessage(bytes, view, offset) {
    const header = bytes[offset];
    const hasTimeOffset = header >= COMPRESSED_TIMESTAMP_FLAG;
    if (!hasTimeOffset && header & DEFINITION_FLAG) return decodeDefinition(bytes, view, offset);

    const localType = localTypes[hasTimeOffset ? (header >> 5) & 0x03 : header & 0x0f];
    isStopped = localType === undefined;
    if (isStopped) return offset;
    const { messageSize, timestampOffset, isLittleEndian } = localType.definition;
    if (offset + messageSize > byteCount) return offset;

    if (hasTimeOffset) {
      timestamp += (header - timestamp) & 0x1f;
    } else if (timestampOffset > 0) {
      const value = view.getUint32(offset + timestampOffset, isLittleEndian);
      if (value !== 0xffffffff) timestamp = value;
    }
    localType.readMessage?.(view, offset, timestamp, bytes);
    return offset + messageSize;
  }

  return {
    write(chunk) {
      if (isStopped) return;
      const bytes = concatBytes(pendingBytes, chunk);
      byteCount = bytes.length;
      const view = new DataView(bytes.buffer, bytes.byteOffset, byteCount);
      let offset = 0;
      while (offset < byteCount) {
        const isInData = remainingDataSize > 0;
        const endOffset = isInData
          ? decodeMessage(bytes, view, offset)
          : decodeHeader(bytes, view, offset);
        if (endOffset === offset) break;
        if (isInData) remainingDataSize -= endOffset - offset;
        offset = endOffset;
      }
      pendingBytes = bytes.subarray(offset);
    },

    /** Makes later definitions get new message readers. */
    clearDefinitionCache: () => void (cachedLocalTypes = []),

    getReadFraction: () => 1 - remainingDataSize / dataSize,

    /** Whether the input ended, or became undecodable, before the end of the data. */
    isTruncated: () =>
      remainingDataSize === Infinity ? pendingBytes.length > CRC_SIZE : remainingDataSize > 0,
  };
}
