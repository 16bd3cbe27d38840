import lookUpTimeZone from '@photostructure/tz-lookup';

const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const fields = ['year', 'month', 'day', 'hour', 'minute'].map(field => [field, 'numeric']);
    const options = { timeZone, hour12: false, ...Object.fromEntries(fields) };
    formattersByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return formattersByTimeZone.get(timeZone);
}

/** The UTC offset of the IANA `timeZone` at `timeMs`. Throws a RangeError for an unknown zone. */
export function getTimeZoneOffsetS(timeZone, timeMs) {
  // Hermes lacks the offset styles of `timeZoneName`, so the offset comes from the wall clock.
  const wallClockText = getFormatter(timeZone).format(timeMs);
  const [month, day, year, hour, minute] = wallClockText.match(/\d+/g).map(Number);
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return (wallClockMs / 60_000 - Math.floor(timeMs / 60_000)) * 60;
}

/** As `getTimeZoneOffsetS`, but null for an unknown zone. */
export function findTimeZoneOffsetS(timeZone, timeMs) {
  try {
    return getTimeZoneOffsetS(timeZone, timeMs);
  } catch (error) {
    // An old phone's time zone database can lack a zone that was added since.
    if (error instanceof RangeError) return null;
    throw error;
  }
}

export const getPositionOffsetS = (lat, lon, timeMs) =>
  findTimeZoneOffsetS(lookUpTimeZone(lat, lon), timeMs);
