import CRC32 from 'crc-32';
import { Gunzip } from 'fflate';
import { LapwingError } from '../LapwingError.js';
import { concatBytes } from './concatBytes.js';
import { assertExpansion } from './fileLimits.js';

// Deflate expands at most 1,032-fold, so this bounds the output of one push to about 16 MB.
const INPUT_SLICE_BYTE_COUNT = 16_384;

// The CRC-32 of the content, then its size.
const TRAILER_SIZE = 8;

export const isGzip = bytes => bytes[0] === 0x1f && bytes[1] === 0x8b;

const readChecksum = trailer =>
  trailer[0] | (trailer[1] << 8) | (trailer[2] << 16) | (trailer[3] << 24);

/** Throws unless `bytes` are a whole gzip stream with the right checksum. */
export function assertValidGzip(bytes) {
  let checksum = 0;
  new Gunzip(content => (checksum = CRC32.buf(content, checksum))).push(bytes, true);
  const expectedChecksum = readChecksum(bytes.subarray(-TRAILER_SIZE));
  if (checksum !== expectedChecksum)
    throw new Error(`gzip checksum is ${checksum}, expected ${expectedChecksum}`);
}

/** Decompresses a gzip stream into `contentReader`. */
export function createGzipReader(contentReader) {
  let inputByteCount = 0;
  let outputByteCount = 0;
  let contentChecksum = 0;
  let streamError = null;
  let lastBytes = new Uint8Array(0);
  let memberCount = 1;
  const outputChunks = [];
  const gunzip = new Gunzip(bytes => outputChunks.push(bytes));
  gunzip.onmember = () => memberCount++;

  function inflateSlice(slice, isLast) {
    try {
      gunzip.push(slice, isLast);
    } catch (error) {
      streamError = error;
    }
    inputByteCount += slice.length;
    lastBytes = concatBytes(lastBytes, slice.subarray(-TRAILER_SIZE)).subarray(-TRAILER_SIZE);
    for (const bytes of outputChunks.splice(0)) {
      assertExpansion(inputByteCount, (outputByteCount += bytes.length));
      contentChecksum = CRC32.buf(bytes, contentChecksum);
      contentReader.write(bytes);
    }
  }

  // fflate ignores the trailer. A cut stream is right up to the cut, but a complete one that fails
  // its checksum is wrong at an unknown position.
  function isCorrupt() {
    if (streamError) return outputByteCount === 0;
    return memberCount === 1 && readChecksum(lastBytes) !== contentChecksum;
  }

  return {
    write(bytes) {
      for (let offset = 0; offset < bytes.length && !streamError;) {
        inflateSlice(bytes.subarray(offset, (offset += INPUT_SLICE_BYTE_COUNT)), false);
      }
    },

    end() {
      if (!streamError) inflateSlice(new Uint8Array(0), true);
      if (isCorrupt()) {
        const cause = streamError?.message ?? 'CRC-32 mismatch';
        throw new LapwingError('damaged_file', `Invalid gzip stream: ${cause}`);
      }
      return contentReader.end();
    },
  };
}
