import { getPositionOffsetS } from '../calc/timeZone.js';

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
