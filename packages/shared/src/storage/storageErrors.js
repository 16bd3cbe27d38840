import { LapwingError } from '../LapwingError.js';

// The native libraries report no portable error codes, so messages are matched as well.
const STORAGE_FULL_RULE = {
  code: 'storage_full',
  pattern: /disk is full|ENOSPC|EDQUOT|QuotaExceeded|NSCocoaErrorDomain640|No space left/i,
};

export const DATABASE_DAMAGED_CODE = 'database_damaged';

const DATABASE_DAMAGED_RULE = {
  code: DATABASE_DAMAGED_CODE,
  pattern: /SQLITE_CORRUPT|is malformed|malformed database|not a database|unsupported file format/i,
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

export const isDamageError = error => error.code === DATABASE_DAMAGED_CODE;

/** A rejection handler that resolves undefined for `database_damaged`. */
export function ignoreDamage(error) {
  if (!isDamageError(error)) throw error;
}

/**
 * Makes every method of `adapter` async, rejecting with `storage_full`, `database_damaged` or
 * `database_error`.
 */
export const mapDatabaseErrors = adapter =>
  mapErrors(adapter, [STORAGE_FULL_RULE, DATABASE_DAMAGED_RULE], 'database_error');

/**
 * Makes every method of `adapter` async, rejecting with `file_not_found`, `storage_full` or
 * `file_error`.
 */
export const mapFileErrors = adapter =>
  mapErrors(adapter, [FILE_NOT_FOUND_RULE, STORAGE_FULL_RULE], 'file_error');
