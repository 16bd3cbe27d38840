import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { ACCESS_ERROR_CODES } from '@lapwing/shared/health/accessStatus.js';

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
