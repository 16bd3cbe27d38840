import { Inflate, ungzip, Z_BUF_ERROR } from 'pako';
import { LapwingError } from '../LapwingError.js';
import { assertExpansion } from './fileLimits.js';

export const isGzip = bytes => bytes[0] === 0x1f && bytes[1] === 0x8b;

/** Throws unless `bytes` are a whole gzip stream with the right checksum. */
export const assertValidGzip = bytes => void ungzip(bytes);

/** Decompresses a gzip stream into `contentReader`. */
export function createGzipReader(contentReader) {
  let inputByteCount = 0;
  let outputByteCount = 0;
  let inflater = createInflater();

  function createInflater() {
    return Object.assign(new Inflate(), {
      onData(bytes) {
        assertExpansion(inputByteCount, (outputByteCount += bytes.length));
        contentReader.write(bytes);
      },
    });
  }

  // A cut stream is right up to the cut, but one with any other error is wrong at an unknown position.
  function inflateBytes(bytes, isLast) {
    if (inflater.push(bytes, isLast) || (inflater.err === Z_BUF_ERROR && outputByteCount > 0))
      return;
    throw new LapwingError('damaged_file', `Invalid gzip stream: ${inflater.msg}`);
  }

  return {
    write(bytes) {
      // pako goes on to a further member only within one push. Zeros are padding.
      if (inflater.ended && bytes[0]) inflater = createInflater();
      inputByteCount += bytes.length;
      inflateBytes(bytes, false);
    },

    end() {
      inflateBytes(new Uint8Array(0), true);
      return contentReader.end();
    },
  };
}
