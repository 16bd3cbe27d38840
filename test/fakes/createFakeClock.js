import { getTimeZoneOffsetS } from '@lapwing/shared/calc/timeZone.js';

/** A `clock` that moves only when told to. */
export function createFakeClock({ time = '2026-10-06T12:00:00Z', timeZone = 'UTC' } = {}) {
  const state = { timeMs: Date.parse(time), monotonicTimeMs: 0, bootCount: 1, timeZone };
  return {
    getTimeMs: () => state.timeMs,
    getMonotonicTimeMs: () => state.monotonicTimeMs,
    getBootId: () => String(state.bootCount),
    getUtcOffsetS: timeMs => getTimeZoneOffsetS(state.timeZone, timeMs),

    advanceTime(durationMs) {
      state.timeMs += durationMs;
      state.monotonicTimeMs += durationMs;
    },
    /** Changes the wall clock alone, as the user or the network can. */
    setTimeMs(timeMs) {
      state.timeMs = timeMs;
    },
    /** Restarts the monotonic clock, as a reboot does. */
    resetMonotonicTime() {
      state.monotonicTimeMs = 0;
      state.bootCount += 1;
    },
    setTimeZone(nextTimeZone) {
      state.timeZone = nextTimeZone;
    },
  };
}
