// zip.js stays at 2.8.34: version 2.54 has a computed import(), which Metro cannot bundle.
import {
  ERR_ENCRYPTED,
  ERR_UNSUPPORTED_COMPRESSION,
  Reader,
  Writer,
  ZipReader,
} from '@zip.js/zip.js';
import { LapwingError } from '../LapwingError.js';
import { assertCount, assertExpansion } from '../formats/fileLimits.js';

const MAX_ENTRY_COUNT = 500_000;
// zip.js reads an entry's header and data separately, and each read crosses to native code.
const READ_AHEAD_BYTE_COUNT = 2 ** 17;

const READER_OPTIONS = { useWebWorkers: false };

const ERROR_CODES_BY_MESSAGE = new Map([
  [ERR_ENCRYPTED, 'encrypted_archive'],
  [ERR_UNSUPPORTED_COMPRESSION, 'unsupported_compression'],
]);

export const ZIP_SIGNATURE_BYTE_COUNT = 4;

export const isZip = head => head[0] === 0x50 && head[1] === 0x4b && head[2] < 9 && head[3] < 9;

function rethrowZipError(cause) {
  if (cause instanceof LapwingError) throw cause;
  const code = ERROR_CODES_BY_MESSAGE.get(cause.message) ?? 'damaged_archive';
  throw new LapwingError(code, `Invalid ZIP data: ${cause.message}`, { cause });
}

class BufferedFileReader extends Reader {
  constructor({ byteCount, readChunk }) {
    super();
    this.size = byteCount;
    this.readChunk = readChunk;
    this.window = { offset: 0, bytes: new Uint8Array(0) };
  }

  async readUint8Array(offset, length) {
    const endOffset = Math.min(offset + length, this.size);
    if (offset < 0 || endOffset <= offset) return new Uint8Array(0);
    let { window } = this;
    if (offset < window.offset || endOffset > window.offset + window.bytes.length) {
      const readLength = Math.min(Math.max(length, READ_AHEAD_BYTE_COUNT), this.size - offset);
      window = this.window = { offset, bytes: await this.readChunk(offset, readLength) };
    }
    return window.bytes.slice(offset - window.offset, endOffset - window.offset);
  }
}

/** Awaits `onChunk(bytes)`, and keeps what that throws as `callbackError`. */
class CallbackWriter extends Writer {
  constructor(onChunk) {
    super();
    this.onChunk = onChunk;
  }

  async writeUint8Array(bytes) {
    try {
      await this.onChunk(bytes);
    } catch (error) {
      this.callbackError = error;
      throw error;
    }
  }
}

function toEntry(zipEntry) {
  let isVerified = false;
  return {
    // PowerShell and old versions of .NET separate directories with backslashes.
    name: zipEntry.filename.replaceAll('\\', '/'),
    byteCount: zipEntry.uncompressedSize,
    async streamChunks(onChunk) {
      assertExpansion(zipEntry.compressedSize, zipEntry.uncompressedSize);
      let remainingByteCount = zipEntry.uncompressedSize;
      const writer = new CallbackWriter(bytes => {
        if ((remainingByteCount -= bytes.length) >= 0) return onChunk(bytes);
        const message = `The entry exceeds its stated size of ${zipEntry.uncompressedSize} bytes`;
        throw new LapwingError('damaged_archive', message);
      });
      await zipEntry.getData(writer, { checkSignature: !isVerified }).catch(error => {
        if (writer.callbackError) throw writer.callbackError;
        rethrowZipError(error);
      });
      isVerified = true;
      // Node frees a stream only in a full collection, and with it all that `onChunk` refers to.
      writer.onChunk = null;
    },
  };
}

/**
 * Awaits `visitEntry({name, byteCount, streamChunks}, stopVisiting)` for each file in a ZIP or ZIP64
 * archive, which is `{byteCount, readChunk(offset, length)}`. Only the central directory is held in
 * memory.
 *
 * `streamChunks(onChunk)`, which may also be called after the visit, awaits `onChunk(bytes)` for
 * each part of the content and then verifies its size and, once, its CRC-32. An error from `onChunk` stops it
 * and is rethrown as it is.
 */
export async function visitZipEntries(archiveFile, visitEntry) {
  const zipReader = new ZipReader(new BufferedFileReader(archiveFile), READER_OPTIONS);
  let entryCount = 0;
  // zip.js reports the number of all entries before it yields the first.
  const onprogress = (_index, totalCount) => (entryCount = totalCount);
  const iterator = zipReader.getEntriesGenerator({ onprogress });
  let compressedByteCount = 0;
  let isStopped = false;
  const stopVisiting = () => (isStopped = true);
  while (!isStopped) {
    const { done, value: zipEntry } = await iterator.next().catch(rethrowZipError);
    if (done) return;
    assertCount('too_many_entries', 'entryCount', entryCount, MAX_ENTRY_COUNT);
    if ((compressedByteCount += zipEntry.compressedSize) > archiveFile.byteCount) {
      const message = `Entries overlap: ${compressedByteCount} bytes in ${archiveFile.byteCount}`;
      throw new LapwingError('damaged_archive', message);
    }
    if (!zipEntry.directory) await visitEntry(toEntry(zipEntry), stopVisiting);
  }
}
