// fflate writes the container, because zip.js opens ten streams for each entry. Without a JIT, crc-32
// needs half the time of fflate's own checksum.
import crc32 from 'crc-32';
import { clamp } from 'es-toolkit/math';
import { Deflate, Zip } from 'fflate';

// Compressing blocks the UI, so slices are small.
const SLICE_BYTE_COUNT = 2 ** 15;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
// The fastest options without a JIT.
const DEFLATE_OPTIONS = { level: 1, mem: 4 };
const NO_BYTES = new Uint8Array(0);
// Unless an entry is marked as a Unix file, unzip decodes its UTF-8 name as a DOS code page.
const ENTRY_FIELDS = { os: 3, attrs: 0o100644 << 16 };
// fflate throws for a local date outside 1980 to 2099.
const ENTRY_TIME_RANGE_MS = [Date.UTC(1980, 0, 2), Date.UTC(2099, 11, 30)];

/**
 * Writes a ZIP, or ZIP64 once it needs to be, by awaiting `writeBytes(bytes)`. Only the central
 * directory is held in memory.
 */
export function createZipWriter(writeBytes, yieldIfDue) {
  const encoder = new TextEncoder();
  const mtime = clamp(Date.now(), ...ENTRY_TIME_RANGE_MS);
  const outputChunks = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    outputChunks.push(bytes);
  });

  async function flushOutput() {
    for (const bytes of outputChunks.splice(0)) await writeBytes(bytes);
  }

  function startEntry(filename, compression) {
    const entry = { filename, compression, mtime, size: 0, crc: 0, ...ENTRY_FIELDS };
    zip.add(entry);
    return entry;
  }

  async function writeSlices(entry, text, writeSlice) {
    const bytes = encoder.encode(text);
    for (let offset = 0; offset < bytes.length;) {
      const slice = bytes.subarray(offset, (offset += SLICE_BYTE_COUNT));
      entry.size += slice.length;
      entry.crc = crc32.buf(slice, entry.crc);
      writeSlice(slice);
      await flushOutput();
      await yieldIfDue();
    }
  }

  return {
    /** `writeContent(writeText)` supplies the entry's text in any number of parts. */
    async addEntry(filename, writeContent) {
      const entry = startEntry(filename, DEFLATE_METHOD);
      const deflater = new Deflate(DEFLATE_OPTIONS, (bytes, isLast) =>
        entry.ondata(null, bytes, isLast),
      );
      await writeContent(text => writeSlices(entry, text, slice => deflater.push(slice)));
      deflater.push(NO_BYTES, true);
    },

    /** Adds `text` uncompressed, which is over ten times as fast without a JIT. */
    async addStoredEntry(filename, text) {
      const entry = startEntry(filename, STORE_METHOD);
      await writeSlices(entry, text, slice => entry.ondata(null, slice, false));
      entry.ondata(null, NO_BYTES, true);
    },

    close() {
      zip.end();
      return flushOutput();
    },
  };
}
