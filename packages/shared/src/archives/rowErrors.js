import { LapwingError } from '../LapwingError.js';

const MAX_QUOTED_LENGTH = 40;

/** An error whose text quotes the start of `value`. */
export function createValueError(code, value) {
  const text = (typeof value === 'object' ? JSON.stringify(value) : String(value)).slice(
    0,
    MAX_QUOTED_LENGTH,
  );
  return new LapwingError(code, `Cannot read the value "${text}": ${code}`, {
    details: { value: text },
  });
}

/** Each `field` has a text for the code `missing_<field>`. */
export const createMissingValueError = field =>
  new LapwingError(`missing_${field}`, `The row has no ${field}`);

/** Whether `error` concerns one row only, unlike an exceeded limit or a defect. */
export const isRowError = error => error instanceof LapwingError && !('limit' in error.details);

/**
 * Confines errors to their rows. `assertAllRead` throws the first one, whose details have gained its
 * `rowNumber` and the `rowCount` of all that failed.
 */
export function createRowGuard() {
  let firstError = null;
  return {
    guardRow(rowNumber, readRow) {
      try {
        readRow();
      } catch (error) {
        if (!isRowError(error)) throw error;
        firstError ??= Object.assign(error, { details: { ...error.details, rowNumber } });
        firstError.details.rowCount = (firstError.details.rowCount ?? 0) + 1;
      }
    },
    assertAllRead() {
      if (firstError) throw firstError;
    },
  };
}
