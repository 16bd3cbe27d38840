const HR_RESERVE_FRACTIONS = [0.5, 0.6, 0.7, 0.8, 0.9];
const FTP_FRACTIONS = [0, 0.56, 0.76, 0.91, 1.06];

const roundBound = bound => Math.round(bound * 100) / 100;

/** The lower bounds of zones 1 to 5 that follow from the profile, or null if it defines none. */
export function computeDefaultZoneBounds(metric, { restHr, maxHr, ftpW }) {
  if (metric === 'hr') {
    return HR_RESERVE_FRACTIONS.map(fraction => roundBound(restHr + fraction * (maxHr - restHr)));
  }
  if (metric === 'power' && ftpW) return FTP_FRACTIONS.map(fraction => roundBound(fraction * ftpW));
  return null;
}

/** The zero-based zone of `value`, or -1 below zone 1. Pace bounds and values are in m/s. */
export function findZoneIndex(bounds, value) {
  let zoneIndex = bounds.length - 1;
  while (zoneIndex >= 0 && value < bounds[zoneIndex]) zoneIndex--;
  return zoneIndex;
}
