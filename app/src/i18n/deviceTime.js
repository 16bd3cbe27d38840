import { getToday } from '@lapwing/shared/calc/localTime.js';
import { createSystemClock } from '@lapwing/shared/createSystemClock.js';

const deviceClock = createSystemClock();

/** The UTC offset of the device's time zone at `timeMs`. */
export const getDeviceUtcOffsetS = deviceClock.getUtcOffsetS;

/** The current date in the device's time zone, as YYYY-MM-DD. */
export const getDeviceDate = () => getToday(deviceClock);
