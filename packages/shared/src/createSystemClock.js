import { SECONDS_PER_MINUTE } from './constants/time.js';

/** The `clock` adapter over the host's wall clock and time zone, and its monotonic time source. */
export function createSystemClock(getMonotonicTimeMs) {
  return {
    getTimeMs: () => Date.now(),
    getMonotonicTimeMs,
    getBootId: () => null,
    getUtcOffsetS: timeMs => 0 - new Date(timeMs).getTimezoneOffset() * SECONDS_PER_MINUTE,
  };
}
