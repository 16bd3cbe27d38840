import { ACCESS_ERROR_CODES } from '@lapwing/shared/health/accessStatus.js';

export const isStoreMissing = ({ access }) =>
  ['unavailable', 'notInstalled'].includes(access.status);

/** The `{code}` of the error that blocks imports, or null. `commandError` is from the last mutation. */
export function getBlockingError(status, commandError) {
  const code = ACCESS_ERROR_CODES[status.access.status];
  // Health Connect also reports a denial before the user has been asked.
  if (code) return status.isConnected || isStoreMissing(status) ? { code } : (commandError ?? null);
  const error = commandError ?? status.lastCheck?.error;
  const isResolved = Object.values(ACCESS_ERROR_CODES).includes(error?.code);
  return error && !isResolved ? error : null;
}

/** Reduces the result of `health.getStatus` to a key of the `status` strings. */
export function getWatchState(status, workouts = []) {
  if (isStoreMissing(status)) return 'unavailable';
  if (!status.isConnected) return 'notConnected';
  if (getBlockingError(status)) return 'blocked';
  if (workouts.some(({ outcome }) => outcome === 'failed')) return 'incomplete';
  return status.isAutomatic ? 'upToDate' : 'manual';
}
