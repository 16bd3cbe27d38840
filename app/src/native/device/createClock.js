import { findTimeZoneOffsetS } from '@lapwing/shared/calc/timeZone.js';
import { createSystemClock } from '@lapwing/shared/createSystemClock.js';

/**
 * The phone's `clock`. React Native's `performance.now()` stops while the device sleeps, and Hermes's
 * `Date` keeps the time zone in which the process started, so both come from native modules.
 */
export function createClock({ LapwingClock, Localize }) {
  const systemClock = createSystemClock(() => LapwingClock.getUptimeMs());
  return {
    ...systemClock,
    getBootId: () => LapwingClock.getBootId(),
    getUtcOffsetS: timeMs =>
      findTimeZoneOffsetS(Localize.getTimeZone(), timeMs) ?? systemClock.getUtcOffsetS(timeMs),
  };
}
