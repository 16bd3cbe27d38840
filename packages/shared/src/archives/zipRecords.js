// The records of a ZIP file, from sections 4.3 and 4.5.3 of PKWARE's APPNOTE. An entry is
// `{name, checksum, compressedSize, size, offset, date}`, deflated and smaller than 4 GiB.
import { joinBytes } from '../formats/concatBytes.js';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_SIGNATURE = 0x06054b50;
const ZIP64_END_SIGNATURE = 0x06064b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_END_BODY_SIZE = 44;
const DEFLATE_VERSION = 20;
const ZIP64_VERSION = 45;
// Some versions of unzip ignore the UTF-8 flag unless the creating system is Unix.
const CREATOR_VERSION = 0x0300 | ZIP64_VERSION;
const UNIX_FILE_MODE = 0o100644;
const UTF8_FLAG = 0x0800;
const DEFLATE_METHOD = 8;
const DOS_EPOCH_YEAR = 1980;

// In a field, these values refer the reader to the ZIP64 records.
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;

const toUint16 = value => [value & 0xff, (value >>> 8) & 0xff];
const toUint32 = value => [...toUint16(value), ...toUint16(value >>> 16)];
const toUint64 = value => [...toUint32(value), ...toUint32(value / 2 ** 32)];
const buildZeros = byteCount => new Uint8Array(byteCount);
const encodeName = ({ name }) => new TextEncoder().encode(name);

function toDosDateTime(date) {
  const yearIndex = Math.max(0, date.getFullYear() - DOS_EPOCH_YEAR);
  return [
    ...toUint16((date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)),
    ...toUint16((yearIndex << 9) | ((date.getMonth() + 1) << 5) | date.getDate()),
  ];
}

const listCommonFields = (entry, nameBytes, extraField) => [
  toUint16(entry.offset < MAX_UINT32 ? DEFLATE_VERSION : ZIP64_VERSION),
  toUint16(UTF8_FLAG),
  toUint16(DEFLATE_METHOD),
  toDosDateTime(entry.date),
  ...[entry.checksum, entry.compressedSize, entry.size].map(toUint32),
  toUint16(nameBytes.length),
  toUint16(extraField.length),
];

export function encodeLocalHeader(entry) {
  const nameBytes = encodeName(entry);
  const commonFields = listCommonFields(entry, nameBytes, []);
  return joinBytes([toUint32(LOCAL_HEADER_SIGNATURE), ...commonFields, nameBytes]);
}

function encodeExtraField({ offset }) {
  if (offset < MAX_UINT32) return [];
  const data = toUint64(offset);
  return [...toUint16(ZIP64_EXTRA_FIELD_ID), ...toUint16(data.length), ...data];
}

export function encodeDirectoryHeader(entry) {
  const nameBytes = encodeName(entry);
  const extraField = encodeExtraField(entry);
  return joinBytes([
    toUint32(DIRECTORY_HEADER_SIGNATURE),
    toUint16(CREATOR_VERSION),
    ...listCommonFields(entry, nameBytes, extraField),
    // The comment's length, the disk number, and the internal and DOS attributes.
    buildZeros(8),
    toUint16(UNIX_FILE_MODE),
    toUint32(Math.min(entry.offset, MAX_UINT32)),
    nameBytes,
    extraField,
  ]);
}

/** The records that follow the central directory. Their disk numbers and comment length are 0. */
export function encodeDirectoryEnd({ entryCount, startOffset, endOffset }) {
  const directorySize = endOffset - startOffset;
  const zip64Fields = [
    toUint32(ZIP64_END_SIGNATURE),
    toUint64(ZIP64_END_BODY_SIZE),
    ...[CREATOR_VERSION, ZIP64_VERSION].map(toUint16),
    buildZeros(8),
    ...[entryCount, entryCount, directorySize, startOffset].map(toUint64),
    toUint32(ZIP64_LOCATOR_SIGNATURE),
    buildZeros(4),
    toUint64(endOffset),
    // The number of disks.
    toUint32(1),
  ];
  return joinBytes([
    ...(entryCount >= MAX_UINT16 || endOffset >= MAX_UINT32 ? zip64Fields : []),
    toUint32(END_SIGNATURE),
    buildZeros(4),
    ...[entryCount, entryCount].map(value => toUint16(Math.min(value, MAX_UINT16))),
    ...[directorySize, startOffset].map(value => toUint32(Math.min(value, MAX_UINT32))),
    buildZeros(2),
  ]);
}
