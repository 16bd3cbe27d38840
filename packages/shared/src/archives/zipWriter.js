// zip.js writes only the container: without a JIT, pako and crc-32 are faster than its own codecs.
import { Uint8ArrayReader, Writer, ZipWriter } from '@zip.js/zip.js';
import crc32 from 'crc-32';
import { Deflate, deflateRaw, Z_FULL_FLUSH, Z_NO_FLUSH } from 'pako';
import { joinBytes } from '../formats/concatBytes.js';

// Compressing blocks the UI, so slices are small. A full flush after each empties the 64 KiB window
// before zlib has to slide it, which would be a quarter of its time.
const SLICE_BYTE_COUNT = 65_000;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
// The fastest options without a JIT.
const DEFLATE_OPTIONS = { raw: true, level: 1, memLevel: 5, legacyHash: true, chunkSize: 4096 };
const WRITER_OPTIONS = {
  passThrough: true,
  useWebWorkers: false,
  extendedTimestamp: false,
  unixMode: 0o100644,
};
const NO_BYTES = new Uint8Array(0);

/**
 * Writes a ZIP, or ZIP64 once it needs to be, by awaiting `writeBytes(bytes)`. Only the central
 * directory and the current entry are held in memory.
 */
export function createZipWriter(writeBytes, yieldIfDue) {
  const encoder = new TextEncoder();
  // Nothing refers back past a full flush, so one compressor serves every entry.
  const deflater = new Deflate(DEFLATE_OPTIONS);
  const finalBlock = deflateRaw(NO_BYTES);
  const output = Object.assign(new Writer(), { writeUint8Array: writeBytes });
  const zip = new ZipWriter(output, WRITER_OPTIONS);

  const createHeader = compressionMethod => ({
    compressionMethod,
    uncompressedSize: 0,
    signature: 0,
  });

  const compressSlice = (slice, isFull) => deflater.push(slice, isFull ? Z_FULL_FLUSH : Z_NO_FLUSH);

  /** Adds `bytes` to the size and the checksum in `header`. */
  async function visitSlices(header, bytes, visitSlice) {
    for (let offset = 0; offset < bytes.length;) {
      const freeByteCount = SLICE_BYTE_COUNT - (header.uncompressedSize % SLICE_BYTE_COUNT);
      const slice = bytes.subarray(offset, (offset += freeByteCount));
      header.uncompressedSize += slice.length;
      header.signature = crc32.buf(slice, header.signature) >>> 0;
      visitSlice?.(slice, slice.length === freeByteCount);
      await yieldIfDue();
    }
  }

  return {
    /** `writeContent(writeText)` supplies the entry's text in any number of parts. */
    async addEntry(filename, writeContent) {
      const header = createHeader(DEFLATE_METHOD);
      const chunks = [];
      deflater.onData = bytes => chunks.push(bytes);
      await writeContent(text => visitSlices(header, encoder.encode(text), compressSlice));
      deflater.push(NO_BYTES, Z_FULL_FLUSH);
      await zip.add(filename, new Uint8ArrayReader(joinBytes([...chunks, finalBlock])), header);
    },

    /** Adds `text` uncompressed, which is over ten times as fast without a JIT. */
    async addStoredEntry(filename, text) {
      const header = createHeader(STORE_METHOD);
      const bytes = encoder.encode(text);
      await visitSlices(header, bytes);
      await zip.add(filename, new Uint8ArrayReader(bytes), header);
    },

    close: () => zip.close(),
  };
}
