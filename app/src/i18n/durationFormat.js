import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { getSign, MISSING_VALUE, padTwoDigits } from './numberFormat.js';

export function splitDuration(durationS) {
  const totalS = Math.round(Math.abs(durationS));
  return {
    hours: Math.floor(totalS / SECONDS_PER_HOUR),
    minutes: Math.floor((totalS % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: totalS % SECONDS_PER_MINUTE,
  };
}

/** Returns "39:09" or "3:12:40". `isSigned` puts a plus sign before a positive duration. */
export function formatDuration(durationS, { isSigned = false } = {}) {
  if (!Number.isFinite(durationS)) return MISSING_VALUE;
  const { hours, minutes, seconds } = splitDuration(durationS);
  const sign = hours + minutes + seconds === 0 ? '' : getSign(durationS, isSigned);
  const leadingText = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${sign}${leadingText}:${padTwoDigits(seconds)}`;
}

/** Reads "4:30" or "4" (minutes) as seconds. Returns NaN for any other text. */
export function parsePace(text) {
  const match = /^(\d+)(?::([0-5]\d))?$/.exec(text.trim());
  return match ? Number(match[1]) * SECONDS_PER_MINUTE + Number(match[2] ?? 0) : NaN;
}
