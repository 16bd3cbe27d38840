import { LapwingError } from '../LapwingError.js';

/**
 * The error for each `healthStore` access status that allows no reading. The other statuses are
 * `granted` and `undisclosed`, since iOS does not reveal the user's answer.
 */
export const ACCESS_ERROR_CODES = {
  unavailable: 'health_unavailable',
  notInstalled: 'health_not_installed',
  notRequested: 'health_not_connected',
  denied: 'health_denied',
};

// These affect every workout alike, so they end an import. Any other error fails one workout.
const INTERRUPTION_CODES = [
  ...Object.values(ACCESS_ERROR_CODES),
  'health_locked',
  'health_background',
  'health_rate_limited',
  'storage_full',
];

export const isInterruption = error => INTERRUPTION_CODES.includes(error.code);

export function assertReadable({ status }) {
  const code = ACCESS_ERROR_CODES[status];
  if (code) throw new LapwingError(code, `health store access status is ${status}`);
}
