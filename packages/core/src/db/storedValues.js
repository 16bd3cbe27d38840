// SQLite has no checksums, so it returns a damaged part of a long value without an error.
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { DATABASE_DAMAGED_CODE } from '@lapwing/shared/storage/storageErrors.js';

/** Returns the error for a value that `database` should not hold, and marks its file as damaged. */
export function reportDamagedValue(database, description, cause) {
  database.reportDamage?.();
  return new LapwingError(DATABASE_DAMAGED_CODE, `${description} is damaged`, { cause });
}

export function parseStoredJson(database, text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw reportDamagedValue(database, 'a stored JSON value', cause);
  }
}
