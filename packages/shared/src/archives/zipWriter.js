// fflate's own ZIP writer has no ZIP64. That of zip.js opens several streams and retains 1.6 kB for
// each entry, which is most of the memory of a large export.
import crc32 from 'crc-32';
import { Deflate } from 'fflate';
import { joinBytes } from '../formats/concatBytes.js';
import { encodeDirectoryEnd, encodeDirectoryHeader, encodeLocalHeader } from './zipRecords.js';

// Compressing blocks the UI, so its slices are small.
const SLICE_BYTE_COUNT = 2 ** 16;
// Without a JIT, compression is most of an export's time even at the fastest level.
const DEFLATE_OPTIONS = { level: 1, mem: 3 };

async function compressText(writeContent, yieldIfDue) {
  const encoder = new TextEncoder();
  const chunks = [];
  const deflater = new Deflate(DEFLATE_OPTIONS, chunk => chunks.push(chunk));
  let size = 0;
  let checksum = 0;
  await writeContent(async text => {
    const bytes = encoder.encode(text);
    size += bytes.length;
    for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
      const slice = bytes.subarray(offset, offset + SLICE_BYTE_COUNT);
      checksum = crc32.buf(slice, checksum);
      deflater.push(slice);
      await yieldIfDue?.();
    }
  });
  deflater.push(new Uint8Array(0), true);
  return { data: joinBytes(chunks), size, checksum };
}

/**
 * Writes a ZIP, or ZIP64 once it needs to be, by awaiting `writeBytes(bytes)`. `date` is the entries'
 * modification time. Only the list of entries and one compressed entry are held in memory.
 */
export function createZipWriter(writeBytes, { date, yieldIfDue }) {
  const entries = [];
  let offset = 0;

  function appendBytes(bytes) {
    offset += bytes.length;
    return writeBytes(bytes);
  }

  return {
    /** `writeContent(writeText)` supplies the entry's text in any number of parts. */
    async addEntry(name, writeContent) {
      const { data, size, checksum } = await compressText(writeContent, yieldIfDue);
      const entry = { name, checksum, compressedSize: data.length, size, offset, date };
      entries.push(entry);
      await appendBytes(encodeLocalHeader(entry));
      await appendBytes(data);
    },

    async close() {
      const startOffset = offset;
      for (const entry of entries) {
        await appendBytes(encodeDirectoryHeader(entry));
        await yieldIfDue?.();
      }
      const directory = { entryCount: entries.length, startOffset, endOffset: offset };
      await appendBytes(encodeDirectoryEnd(directory));
    },
  };
}
