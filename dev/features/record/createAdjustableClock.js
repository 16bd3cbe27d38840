import { createSystemClock } from '@lapwing/shared/createSystemClock.js';
import { createStoredState } from './createStoredState.js';

/** A `clock` that runs in real time and can be advanced. A reload does not reset its monotonic time. */
export function createAdjustableClock() {
  const { getValue, updateValue } = createStoredState('dev:clock', { skippedMs: 0, shiftMs: 0 });
  const getMonotonicTimeMs = () =>
    performance.timeOrigin + performance.now() + getValue().skippedMs;
  return {
    ...createSystemClock(getMonotonicTimeMs),
    getTimeMs: () => Math.round(Date.now() + getValue().skippedMs + getValue().shiftMs),
    advanceTime: durationMs => updateValue({ skippedMs: getValue().skippedMs + durationMs }),
    /** Changes the wall clock alone, as the user or the network can. */
    shiftWallClock: durationMs => updateValue({ shiftMs: getValue().shiftMs + durationMs }),
    resetWallClock: () => updateValue({ shiftMs: -getValue().skippedMs }),
  };
}
