import { createActivityFileReader } from '@lapwing/shared/formats/activityFileReader.js';
import { assertFileSize } from '@lapwing/shared/formats/fileLimits.js';

// A read crosses to native code, so it is large. Parsing blocks the UI, so its slices are small.
const READ_BYTE_COUNT = 2 ** 19;
const PARSE_BYTE_COUNT = 2 ** 15;

/**
 * Streams `source`, `{getSize(), readChunk(offset, length)}`, through the file reader, in order.
 * Resolves the reader's result, or null if `task` is cancelled first.
 */
export async function readSource(source, task, reportFraction) {
  const byteCount = await source.getSize();
  assertFileSize(byteCount);
  const reader = createActivityFileReader();
  for (let offset = 0; offset < byteCount; offset += READ_BYTE_COUNT) {
    const chunk = await source.readChunk(offset, Math.min(READ_BYTE_COUNT, byteCount - offset));
    for (let start = 0; start < chunk.length; start += PARSE_BYTE_COUNT) {
      reportFraction((offset + start) / byteCount);
      await task.yieldIfDue();
      if (task.isCancelled()) return null;
      reader.write(chunk.subarray(start, start + PARSE_BYTE_COUNT));
    }
  }
  return reader.end();
}
