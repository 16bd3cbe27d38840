/** A Date whose UTC fields read as the wall clock at `utcOffsetS`. */
export function toWallClockDate(timeMs, utcOffsetS) {
  return new Date(timeMs + utcOffsetS * 1000);
}

/** The calendar date at `utcOffsetS`, as YYYY-MM-DD. */
export function toLocalDate(timeMs, utcOffsetS) {
  return toWallClockDate(timeMs, utcOffsetS).toISOString().slice(0, 10);
}

/** The date at `timeMs` in the time zone of `clock`, as YYYY-MM-DD. */
export const getLocalDate = (clock, timeMs) => toLocalDate(timeMs, clock.getUtcOffsetS(timeMs));

export const getToday = clock => getLocalDate(clock, clock.getTimeMs());

/** The instant at which `localDate` begins in the time zone that `getUtcOffsetS(timeMs)` describes. */
export function getDayStartMs(localDate, getUtcOffsetS) {
  const utcMidnightMs = Date.parse(localDate);
  // The offset can change between UTC midnight and local midnight, so it is read twice.
  const estimateMs = utcMidnightMs - getUtcOffsetS(utcMidnightMs) * 1000;
  const startMs = utcMidnightMs - getUtcOffsetS(estimateMs) * 1000;
  // Where summer time skips midnight, the second offset gives an instant on the previous date.
  return toLocalDate(startMs, getUtcOffsetS(startMs)) < localDate ? estimateMs : startMs;
}
