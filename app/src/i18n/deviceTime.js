import { getToday } from '@lapwing/shared/calc/localTime.js';
import { createSystemClock } from '@lapwing/shared/createSystemClock.js';

let deviceClock = createSystemClock();

/** For an entry point whose JavaScript engine does not follow the device's time zone. */
export function setDeviceClock(clock) {
  deviceClock = clock;
}

/** The UTC offset of the device's time zone at `timeMs`. */
export const getDeviceUtcOffsetS = timeMs => deviceClock.getUtcOffsetS(timeMs);

/** The epoch milliseconds of `localDate` at `time` (HH:mm:ss) in the device's time zone. */
export function toDeviceTimeMs(localDate, time) {
  const wallClockMs = Date.parse(`${localDate}T${time}Z`);
  const estimateMs = wallClockMs - getDeviceUtcOffsetS(wallClockMs) * 1000;
  return wallClockMs - getDeviceUtcOffsetS(estimateMs) * 1000;
}

/** The current date in the device's time zone, as YYYY-MM-DD. */
export const getDeviceDate = () => getToday(deviceClock);
