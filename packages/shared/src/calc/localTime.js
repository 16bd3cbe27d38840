/** A Date whose UTC fields read as the wall clock at `utcOffsetS`. */
export function toWallClockDate(timeMs, utcOffsetS) {
  return new Date(timeMs + utcOffsetS * 1000);
}

/** The calendar date at `utcOffsetS`, as YYYY-MM-DD. */
export function toLocalDate(timeMs, utcOffsetS) {
  return toWallClockDate(timeMs, utcOffsetS).toISOString().slice(0, 10);
}
