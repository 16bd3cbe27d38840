import { LapwingError } from '../LapwingError.js';

// The native libraries report no portable error codes, so messages are matched as well.
const STORAGE_FULL_RULE = {
  code: 'storage_full',
  pattern: /disk is full|ENOSPC|EDQUOT|QuotaExceeded|NSCocoaErrorDomain640|No space left/i,
};
const FILE_NOT_FOUND_RULE = {
  code: 'file_not_found',
  pattern: /ENOENT|NotFoundError|NSCocoaErrorDomain(4|260)\b|does not exist/i,
};

function mapErrors(adapter, rules, defaultCode) {
  const wrapMethod =
    method =>
    async (...parameters) => {
      try {
        return await method(...parameters);
      } catch (cause) {
        const description = `${cause.name} ${cause.code} ${cause.message}`;
        const rule = rules.find(({ pattern }) => pattern.test(description));
        throw new LapwingError(rule?.code ?? defaultCode, cause.message, { cause });
      }
    };
  return Object.fromEntries(
    Object.entries(adapter).map(([name, method]) => [name, wrapMethod(method)]),
  );
}

/** Makes every method of `adapter` async, rejecting with `storage_full` or `database_error`. */
export const mapDatabaseErrors = adapter =>
  mapErrors(adapter, [STORAGE_FULL_RULE], 'database_error');

/**
 * Makes every method of `adapter` async, rejecting with `file_not_found`, `storage_full` or
 * `file_error`.
 */
export const mapFileErrors = adapter =>
  mapErrors(adapter, [FILE_NOT_FOUND_RULE, STORAGE_FULL_RULE], 'file_error');
