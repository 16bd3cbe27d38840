import { LapwingError } from '../LapwingError.js';

// The native libraries report no portable error codes, so messages are matched as well.
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|EDQUOT|QuotaExceeded|NSCocoaErrorDomain640|No space left/i;
const FILE_NOT_FOUND_PATTERN = /ENOENT|NotFoundError|NSCocoaErrorDomain(4|260)\b|does not exist/i;

function createStorageError(cause, getOtherCode) {
  const description = `${cause.name} ${cause.code} ${cause.message}`;
  const code = STORAGE_FULL_PATTERN.test(description) ? 'storage_full' : getOtherCode(description);
  return new LapwingError(code, cause.message, { cause });
}

function mapErrors(adapter, getOtherCode) {
  const wrapMethod =
    method =>
    async (...parameters) => {
      try {
        return await method(...parameters);
      } catch (error) {
        throw createStorageError(error, getOtherCode);
      }
    };
  return Object.fromEntries(
    Object.entries(adapter).map(([name, method]) => [name, wrapMethod(method)]),
  );
}

/** Makes every method of `adapter` async, rejecting with `storage_full` or `database_error`. */
export const mapDatabaseErrors = adapter => mapErrors(adapter, () => 'database_error');

/**
 * Makes every method of `adapter` async, rejecting with `storage_full`, `file_not_found` or
 * `file_error`.
 */
export const mapFileErrors = adapter =>
  mapErrors(adapter, description =>
    FILE_NOT_FOUND_PATTERN.test(description) ? 'file_not_found' : 'file_error',
  );
