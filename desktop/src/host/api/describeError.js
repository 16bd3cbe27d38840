import { LapwingError } from '@lapwing/shared/LapwingError.js';

/** The JSON from which the window rebuilds `error`. An unexpected one is also reported here. */
export function describeError(error, reportError) {
  const { code, message, details } = error;
  if (error instanceof LapwingError) return { code, message, details };
  reportError(error);
  return { code: 'unexpected', message, details: {} };
}
