import { getMetresPerLongitude, METRES_PER_DEGREE, wrapLongitude } from '../../calc/geo.js';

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
