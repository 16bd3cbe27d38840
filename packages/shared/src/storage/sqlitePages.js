// Reads the rows of a SQLite file page by page (https://sqlite.org/fileformat2.html). It needs neither
// the header nor the schema nor any other page, and phones lack SQLite's own recovery extension.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { maxBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { selectLargestGroup } from '../collections.js';
import { concatBytes } from '../formats/concatBytes.js';

const FILE_SIGNATURE = 'SQLite format 3\0';
const FILE_HEADER_SIZE = 100;
const LOG_HEADER_SIZE = 32;
const FRAME_HEADER_SIZE = 24;
const PAGE_SIZES = [4096, 1024, 2048, 8192, 16_384, 32_768, 65_536];
const BLOCK_SIZE = Math.max(...PAGE_SIZES);
const SECTOR_SIZE = 4096;
const MAX_CACHED_BLOCK_COUNT = 64;
const SAMPLE_BLOCK_COUNT = 32;

const INTERIOR_INDEX_PAGE = 2;
const INTERIOR_TABLE_PAGE = 5;
const LEAF_INDEX_PAGE = 10;
const LEAF_TABLE_PAGE = 13;

const REAL_TYPE = 7;
const ZERO_TYPE = 8;
const FIRST_BLOB_TYPE = 12;
const NUMBER_SIZES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0, NaN, NaN];

const toView = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** NaN beyond the end of `bytes`. */
function readBigEndian(bytes, offset, size) {
  let value = 0;
  for (let index = 0; index < size; index++) value = value * 256 + bytes[offset + index];
  return value;
}

function readVarint(bytes, cursor) {
  let value = 0;
  for (let index = 0; index < 8; index++) {
    const byte = bytes[cursor.offset++];
    value = value * 128 + (byte & 127);
    if (!(byte & 128)) return value;
  }
  return value * 256 + bytes[cursor.offset++];
}

const getValueSize = type =>
  type < FIRST_BLOB_TYPE ? NUMBER_SIZES[type] : Math.floor((type - FIRST_BLOB_TYPE) / 2);

function getTypeLetter(type) {
  if (type < FIRST_BLOB_TYPE) return type === 0 ? '0' : 'n';
  return type % 2 ? 't' : 'b';
}

function decodeValue(bytes, type) {
  if (type === 0) return null;
  if (type >= FIRST_BLOB_TYPE) return utf8toStringLoose(bytes);
  if (type >= ZERO_TYPE) return type - ZERO_TYPE;
  if (type === REAL_TYPE) return toView(bytes).getFloat64(0);
  return bytes.reduce((value, byte) => value * 256 + byte, bytes[0] & 128 ? -1 : 0);
}

/** How much of a payload is in its cell. The rest is in a chain of overflow pages. */
function getLocalSize(payloadSize, pageType, usableSize) {
  const getFraction = numerator => Math.floor(((usableSize - 12) * numerator) / 255) - 23;
  const maxSize = pageType === LEAF_TABLE_PAGE ? usableSize - 35 : getFraction(64);
  if (payloadSize <= maxSize) return payloadSize;
  const minSize = getFraction(32);
  const size = minSize + ((payloadSize - minSize) % (usableSize - 4));
  return size <= maxSize ? size : minSize;
}

/** Null unless the sizes of the cell's values add up to that of its payload. */
function parseCell(page, cellOffset, pageType, usableSize) {
  const cursor = { offset: cellOffset + (pageType === INTERIOR_INDEX_PAGE ? 4 : 0) };
  const payloadSize = readVarint(page, cursor);
  if (pageType === LEAF_TABLE_PAGE) readVarint(page, cursor);
  const startOffset = cursor.offset;
  const localSize = getLocalSize(payloadSize, pageType, usableSize);
  const headerSize = readVarint(page, cursor);
  if (headerSize < 2 || headerSize > localSize || startOffset + localSize > usableSize) return null;
  const types = [];
  let signature = pageType === LEAF_TABLE_PAGE ? 'T' : 'I';
  let size = headerSize;
  while (cursor.offset < startOffset + headerSize) {
    const type = readVarint(page, cursor);
    types.push(type);
    signature += getTypeLetter(type);
    size += getValueSize(type);
  }
  const endOffset = startOffset + localSize;
  const isLocal = localSize === payloadSize;
  return size === payloadSize
    ? { page, signature, types, headerSize, startOffset, endOffset, isLocal }
    : null;
}

/** `{cells, childPageNumbers}`, which are empty unless `page` is part of a b-tree. */
function parsePage(page, pageNumber, usableSize) {
  const headerOffset = pageNumber === 1 ? FILE_HEADER_SIZE : 0;
  const pageType = page[headerOffset];
  const isInterior = pageType === INTERIOR_INDEX_PAGE || pageType === INTERIOR_TABLE_PAGE;
  const isLeaf = pageType === LEAF_INDEX_PAGE || pageType === LEAF_TABLE_PAGE;
  const result = { cells: [], childPageNumbers: [] };
  const pointersOffset = headerOffset + (isInterior ? 12 : 8);
  const pointersEndOffset = pointersOffset + 2 * readBigEndian(page, headerOffset + 3, 2);
  if (!(isInterior || isLeaf) || page.length < usableSize || pointersEndOffset > usableSize)
    return result;
  if (isInterior) result.childPageNumbers.push(readBigEndian(page, headerOffset + 8, 4));
  for (let offset = pointersOffset; offset < pointersEndOffset; offset += 2) {
    const cellOffset = readBigEndian(page, offset, 2);
    if (cellOffset < pointersEndOffset || cellOffset >= usableSize) continue;
    if (isInterior) result.childPageNumbers.push(readBigEndian(page, cellOffset, 4));
    const cell =
      pageType !== INTERIOR_TABLE_PAGE && parseCell(page, cellOffset, pageType, usableSize);
    if (cell) result.cells.push(cell);
  }
  return result;
}

/** `{pageSize, usableSize}` from the header, or else the sizes with which most pages make sense. */
async function readLayout(readBlock, blockCount) {
  const header = await readBlock(0);
  const storedPageSize = readBigEndian(header, 16, 2);
  const signature = utf8toStringLoose(header.subarray(0, FILE_SIGNATURE.length));
  if (signature === FILE_SIGNATURE && PAGE_SIZES.includes(storedPageSize))
    return { pageSize: storedPageSize, usableSize: storedPageSize - header[20] };

  const blocks = [];
  for (const index of range(0, blockCount, Math.ceil(blockCount / SAMPLE_BLOCK_COUNT) || 1))
    blocks.push(await readBlock(index));
  // Cells fill a page from its end, less the bytes that some systems reserve.
  const layouts = PAGE_SIZES.map(pageSize => {
    const endOffsets = blocks
      .flatMap(block =>
        range(0, block.length, pageSize).map(start => block.subarray(start, start + pageSize)),
      )
      .map(page => maxBy(parsePage(page, null, pageSize).cells, cell => cell.startOffset))
      .flatMap(cell => (cell?.isLocal && cell.endOffset > pageSize - 256 ? cell.endOffset : []));
    const commonOffsets = selectLargestGroup(endOffsets, offset => offset);
    return { pageSize, usableSize: commonOffsets[0] ?? pageSize, pageCount: commonOffsets.length };
  });
  return maxBy(layouts, ({ pageCount }) => pageCount);
}

/** A Map from each page number to the offset of its latest committed version in a write-ahead log. */
async function readLogOffsets(logFile, pageSize) {
  const offsets = new Map();
  const frameSize = FRAME_HEADER_SIZE + pageSize;
  if (!(logFile?.byteCount > frameSize)) return offsets;
  const salt = (await logFile.readChunk(16, 8)).join();
  const uncommittedFrames = [];
  for (let offset = LOG_HEADER_SIZE; offset + frameSize <= logFile.byteCount; offset += frameSize) {
    const header = await logFile.readChunk(offset, FRAME_HEADER_SIZE);
    if (header.subarray(8, 16).join() !== salt) continue;
    uncommittedFrames.push([readBigEndian(header, 0, 4), offset + FRAME_HEADER_SIZE]);
    const isCommit = readBigEndian(header, 4, 4) > 0;
    if (isCommit) for (const frame of uncommittedFrames.splice(0)) offsets.set(...frame);
  }
  return offsets;
}

/** Has zeros in place of each sector that the drive cannot read. */
const readIntactBytes = (file, offset, length) =>
  file.readChunk(offset, length).catch(async error => {
    if (error.code !== 'file_error') throw error;
    if (length === SECTOR_SIZE) return new Uint8Array(length);
    const firstHalf = await readIntactBytes(file, offset, length / 2);
    const middleOffset = offset + length / 2;
    if (middleOffset >= file.byteCount) return firstHalf;
    return concatBytes(firstHalf, await readIntactBytes(file, middleOffset, length / 2));
  });

/**
 * Opens `file` and its optional write-ahead log, each `{byteCount, readChunk}`. A cell's `signature` is
 * T in a table with a rowid and otherwise I, then for each value t (text), n (number), b (blob) or 0
 * (null). Free pages are read too, so a row can appear in earlier versions as well.
 */
export async function openSqlitePages(file, logFile) {
  const blocksByIndex = new Map();
  async function readBlock(index) {
    const isInFile = index >= 0 && index * BLOCK_SIZE < file.byteCount;
    if (!isInFile) return new Uint8Array(0);
    const block =
      blocksByIndex.get(index) ?? (await readIntactBytes(file, index * BLOCK_SIZE, BLOCK_SIZE));
    blocksByIndex.delete(index);
    blocksByIndex.set(index, block);
    if (blocksByIndex.size > MAX_CACHED_BLOCK_COUNT)
      blocksByIndex.delete(blocksByIndex.keys().next().value);
    return block;
  }

  const { pageSize, usableSize } = await readLayout(
    readBlock,
    Math.ceil(file.byteCount / BLOCK_SIZE),
  );
  const logOffsets = await readLogOffsets(logFile, pageSize);
  const filePageCount = Math.floor(file.byteCount / pageSize);
  const pageNumbers = range(1, filePageCount + 1).concat(
    [...logOffsets.keys()].filter(number => number > filePageCount),
  );

  async function readPageBytes(pageNumber) {
    if (logOffsets.has(pageNumber)) return logFile.readChunk(logOffsets.get(pageNumber), pageSize);
    const offset = (pageNumber - 1) * pageSize;
    const block = await readBlock(Math.floor(offset / BLOCK_SIZE));
    return block.subarray(offset % BLOCK_SIZE, (offset % BLOCK_SIZE) + pageSize);
  }

  /** The first `size` bytes, or null if an overflow page is missing. */
  async function readPayload({ page, startOffset, endOffset }, size) {
    const localBytes = page.subarray(startOffset, endOffset);
    if (size <= localBytes.length) return localBytes;
    if (size > pageNumbers.length * pageSize) return null;
    const payload = new Uint8Array(size);
    payload.set(localBytes);
    let pageNumber = readBigEndian(page, endOffset, 4);
    for (let offset = localBytes.length; offset < size; offset += usableSize - 4) {
      const overflowPage = await readPageBytes(pageNumber);
      if (overflowPage.length < usableSize) return null;
      payload.set(overflowPage.subarray(4, Math.min(usableSize, 4 + size - offset)), offset);
      pageNumber = readBigEndian(overflowPage, 0, 4);
    }
    return payload;
  }

  return {
    pageNumbers,
    readPage: async pageNumber =>
      parsePage(await readPageBytes(pageNumber), pageNumber, usableSize),

    /** The Set of the pages that the header's free list has. Without a header it is empty. */
    async readFreePageNumbers() {
      const freeNumbers = new Set();
      const trunkNumbers = new Set([readBigEndian(await readPageBytes(1), 32, 4)]);
      for (const trunkNumber of trunkNumbers) {
        const trunk = await readPageBytes(trunkNumber);
        const endOffset = Math.min(usableSize, 8 + 4 * readBigEndian(trunk, 4, 4));
        for (let offset = 8; offset < endOffset; offset += 4)
          freeNumbers.add(readBigEndian(trunk, offset, 4));
        trunkNumbers.add(readBigEndian(trunk, 0, 4));
      }
      return freeNumbers;
    },

    /** The first `valueCount` values of `cell`, or null if they cannot be read. */
    async readValues(cell, valueCount) {
      const types = cell.types.slice(0, valueCount);
      let offset = cell.headerSize;
      const payload = await readPayload(
        cell,
        types.reduce((size, type) => size + getValueSize(type), offset),
      );
      return (
        payload &&
        types.map(type =>
          decodeValue(payload.subarray(offset, (offset += getValueSize(type))), type),
        )
      );
    },
  };
}
