import { getLocalDate, getToday } from '../calc/localTime.js';
import { LapwingError } from '../LapwingError.js';
import { hasImpossibleSpeed } from '../schemas/activityChanges.js';
import { getPositionOffsetS } from '../calc/timeZone.js';

/** Refuses a `startTimeMs` on a later date than today's. */
export function assertStartNotFuture(startTimeMs, clock) {
  if (getLocalDate(clock, startTimeMs) <= getToday(clock)) return;
  throw new LapwingError('start_in_future', `startTimeMs ${startTimeMs} is after today`);
}

/**
 * Refuses `changes` to the distance or duration of `shown` that give it an impossible speed. A null
 * change stands for the value in `restoredTotals`, and returning to both of those is always allowed.
 */
export function assertPossibleSpeed(shown, changes, restoredTotals) {
  const names = ['distanceM', 'durationS'];
  const totals = { ...shown, ...changes };
  for (const name of names) totals[name] ??= restoredTotals[name];
  const isSameAs = other => names.every(name => totals[name] === other[name]);
  if (isSameAs(shown) || isSameAs(restoredTotals) || !hasImpossibleSpeed(totals)) return;
  throw new LapwingError(
    'speed_impossible',
    `distanceM ${totals.distanceM} is too far for durationS ${totals.durationS}`,
  );
}

/**
 * The `{startTimeMs, utcOffsetS}` of `activity` when its start moves to `startTimeMs`. Its time zone
 * is that of its position or of this device, whichever explains its offset; with neither, the offset
 * stays. With `keepsWallClock`, the local time is what `startTimeMs` reads as at the present offset.
 */
export function resolveStartChange(activity, { startTimeMs, keepsWallClock }, getDeviceOffsetS) {
  const { lat, lon, utcOffsetS } = activity;
  const getOffsetS = [
    timeMs => (lat === null ? null : getPositionOffsetS(lat, lon, timeMs)),
    getDeviceOffsetS,
  ].find(getZoneOffsetS => getZoneOffsetS(activity.startTimeMs) === utcOffsetS);
  if (!getOffsetS) return { startTimeMs, utcOffsetS };
  const shiftStartMs = estimateMs => startTimeMs + (utcOffsetS - getOffsetS(estimateMs)) * 1000;
  // The offset can change between the first estimate and the result, so it is read twice.
  const timeMs = keepsWallClock ? shiftStartMs(shiftStartMs(startTimeMs)) : startTimeMs;
  return { startTimeMs: timeMs, utcOffsetS: getOffsetS(timeMs) };
}
