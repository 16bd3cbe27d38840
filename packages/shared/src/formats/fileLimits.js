import { LapwingError } from '../LapwingError.js';
import { MAX_POINT_COUNT } from '../constants/limits.js';

const BYTES_PER_MEGABYTE = 2 ** 20;
const MAX_FILE_MEGABYTES = 512;

// Activity files expand 3- to 40-fold. A far higher ratio shows a decompression bomb long before
// its output reaches the size limit.
const MAX_EXPANSION_RATIO = 200;
const EXPANSION_ALLOWANCE_BYTE_COUNT = 8 * BYTES_PER_MEGABYTE;

/** Over all activities of one file. */
export const MAX_FILE_POINT_COUNT = 5 * MAX_POINT_COUNT;
export const MAX_FILE_ACTIVITY_COUNT = 10_000;

export function assertFileSize(byteCount, limitMegabytes = MAX_FILE_MEGABYTES) {
  if (byteCount > limitMegabytes * BYTES_PER_MEGABYTE) {
    const message = `byteCount ${byteCount} exceeds the limit of ${limitMegabytes} MB`;
    throw new LapwingError('file_too_large', message, { details: { limit: limitMegabytes } });
  }
}

export function assertExpansion(inputByteCount, outputByteCount) {
  if (outputByteCount > EXPANSION_ALLOWANCE_BYTE_COUNT + MAX_EXPANSION_RATIO * inputByteCount) {
    const message = `inputByteCount ${inputByteCount} expands to ${outputByteCount} bytes`;
    throw new LapwingError('expansion_too_large', message, {
      details: { limit: MAX_EXPANSION_RATIO },
    });
  }
}

export function assertCount(code, name, count, limit) {
  if (count > limit) {
    throw new LapwingError(code, `${name} ${count} exceeds the limit of ${limit}`, {
      details: { limit },
    });
  }
}

export const assertPointCount = (pointCount, limit) =>
  assertCount('too_many_points', 'pointCount', pointCount, limit);

/** Appends a lap, segment, activity or other message, unless `items` already has `limit`. */
export function appendWithinLimit(items, item, limit) {
  assertCount('too_many_parts', 'itemCount', items.length + 1, limit);
  items.push(item);
}
