/**
 * An expected failure. `code` selects the text that the user sees, `details` holds the values that
 * the text interpolates, and `message` is for developers.
 */
export class LapwingError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'LapwingError';
    this.code = code;
    this.details = details;
  }
}
