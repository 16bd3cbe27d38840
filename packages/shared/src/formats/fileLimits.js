import { LapwingError } from '../LapwingError.js';
import { MAX_POINT_COUNT } from '../constants/limits.js';

const MAX_FILE_MEGABYTES = 512;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 2 ** 20;

/** Over all activities of one file. */
export const MAX_FILE_POINT_COUNT = 5 * MAX_POINT_COUNT;

export const createFileSizeError = message =>
  new LapwingError('file_too_large', message, { details: { limit: MAX_FILE_MEGABYTES } });

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw createFileSizeError(`byteCount ${byteCount} exceeds the limit of ${MAX_FILE_BYTE_COUNT}`);
  }
}

function assertCount(code, name, count, limit) {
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
