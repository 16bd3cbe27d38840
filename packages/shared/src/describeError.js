import { LapwingError } from './LapwingError.js';

/** `error` as JSON. Any error but a LapwingError is reported, and gets the code `unexpected`. */
export function describeError(error, reportError) {
  const { code, message, details } = error;
  if (error instanceof LapwingError) return { code, message, details };
  reportError(error);
  return { code: 'unexpected', message, details: {} };
}
