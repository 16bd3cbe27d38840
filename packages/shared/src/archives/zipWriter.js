// zip.js writes the container, because it has ZIP64. fflate compresses, because it does so in slices
// on every engine and needs no size in advance.
import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';
import crc32 from 'crc-32';
import { Deflate } from 'fflate';
import { joinBytes } from '../formats/concatBytes.js';
import { CallbackWriter } from './CallbackWriter.js';

// Compressing blocks the UI, so its slices are small.
const SLICE_BYTE_COUNT = 2 ** 16;
const DEFLATE_METHOD = 8;
// Without a JIT, compression is most of an export's time even at the fastest level.
const DEFLATE_OPTIONS = { level: 1, mem: 3 };
const WRITER_OPTIONS = { useWebWorkers: false, passThrough: true, extendedTimestamp: false };

async function compressText(writeContent, yieldIfDue) {
  const encoder = new TextEncoder();
  const chunks = [];
  const deflater = new Deflate(DEFLATE_OPTIONS, chunk => chunks.push(chunk));
  const header = { compressionMethod: DEFLATE_METHOD, uncompressedSize: 0, signature: 0 };
  await writeContent(async text => {
    const bytes = encoder.encode(text);
    header.uncompressedSize += bytes.length;
    for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
      const slice = bytes.subarray(offset, offset + SLICE_BYTE_COUNT);
      header.signature = crc32.buf(slice, header.signature) >>> 0;
      deflater.push(slice);
      await yieldIfDue();
    }
  });
  deflater.push(new Uint8Array(0), true);
  return { bytes: joinBytes(chunks), header };
}

/**
 * Writes a ZIP, or ZIP64 once it needs to be, by awaiting `writeBytes(bytes)`, whose errors are
 * rethrown as they are. Only the central directory and one compressed entry are held in memory.
 */
export function createZipWriter(writeBytes, yieldIfDue) {
  const writer = new CallbackWriter(writeBytes);
  const zipWriter = new ZipWriter(writer, WRITER_OPTIONS);
  const rethrowError = error => Promise.reject(writer.callbackError ?? error);
  return {
    /** `writeContent(writeText)` supplies the entry's text in any number of parts. */
    async addEntry(name, writeContent) {
      const { bytes, header } = await compressText(writeContent, yieldIfDue);
      await zipWriter.add(name, new Uint8ArrayReader(bytes), header).catch(rethrowError);
    },
    close: () => zipWriter.close().catch(rethrowError),
  };
}
