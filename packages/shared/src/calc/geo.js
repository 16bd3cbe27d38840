const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

// Below this separation the planar formula is within a millimetre of the haversine, and it needs
// one trigonometric call instead of five.
const PLANAR_LIMIT_DEGREES = 0.01;

/** Great-circle distance in metres between two positions given in degrees. */
export function computeDistanceM(lat1, lon1, lat2, lon2) {
  const latDelta = lat2 - lat1;
  const lonDelta = lon2 - lon1;
  if (latDelta * latDelta + lonDelta * lonDelta < PLANAR_LIMIT_DEGREES * PLANAR_LIMIT_DEGREES) {
    const eastDelta = lonDelta * Math.cos(((lat1 + lat2) / 2) * RADIANS_PER_DEGREE);
    return Math.sqrt(latDelta * latDelta + eastDelta * eastDelta) * METRES_PER_DEGREE;
  }
  const haversine =
    Math.sin((latDelta * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(lat1 * RADIANS_PER_DEGREE) *
      Math.cos(lat2 * RADIANS_PER_DEGREE) *
      Math.sin((lonDelta * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** computeDistanceM for two `{lat, lon}` positions. */
export const computeSeparationM = (from, to) =>
  computeDistanceM(from.lat, from.lon, to.lat, to.lon);

/** The length of one degree of longitude at `lat`. */
export const getMetresPerLongitude = lat => METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);

/** Half the height and width, in degrees, of the box that encloses a circle of `radiusM` at `lat`. */
export const toDegreeRadii = (radiusM, lat) => ({
  latRadius: radiusM / METRES_PER_DEGREE,
  lonRadius: Math.min(180, radiusM / getMetresPerLongitude(lat)),
});

/** Maps any longitude, or difference of longitudes, to -180..180. */
export function wrapLongitude(lon) {
  return lon > -180 && lon < 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** The offset of `position` from a nearby `origin`, in metres. */
export function computeOffset(origin, position) {
  return {
    eastM: wrapLongitude(position.lon - origin.lon) * getMetresPerLongitude(origin.lat),
    northM: (position.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of `computeOffset`. */
export function offsetPosition(origin, { eastM, northM }) {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: wrapLongitude(origin.lon + eastM / getMetresPerLongitude(origin.lat)),
  };
}

export const isValidPosition = ({ lat, lon }) =>
  Math.abs(lat ?? NaN) <= 90 && Math.abs(lon ?? NaN) <= 180 && (lat !== 0 || lon !== 0);

/** The distance along `positions`, each `[lat, lon]`, to each of them. */
export function listDistancesM(positions) {
  let distanceM = 0;
  return positions.map(([lat, lon], index) => {
    const [previousLat, previousLon] = positions[Math.max(0, index - 1)];
    return (distanceM += computeDistanceM(previousLat, previousLon, lat, lon));
  });
}
