import { ACCESS_ERROR_CODES } from '@lapwing/shared/health/accessStatus.js';

export const isStoreMissing = ({ access }) =>
  ['unavailable', 'notInstalled'].includes(access.status);

/** The `{code}` of whatever keeps workouts from arriving, or null. */
export function getBlockingError(status) {
  // Health Connect also reports a denial before the user has been asked.
  if (!status.isConnected && !isStoreMissing(status)) return null;
  const code = ACCESS_ERROR_CODES[status.access.status];
  return code ? { code } : (status.lastCheck?.error ?? null);
}

/** Reduces the result of `health.getStatus` to a key of the `status` strings. */
export function getWatchState(status, workouts = []) {
  if (isStoreMissing(status)) return 'unavailable';
  if (!status.isConnected) return 'notConnected';
  if (getBlockingError(status)) return 'blocked';
  if (workouts.some(({ outcome }) => outcome === 'failed')) return 'incomplete';
  return status.isAutomatic ? 'upToDate' : 'manual';
}
