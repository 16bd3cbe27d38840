// A vector is `[north, east]`, in metres or in metres a second.
import { getMetresPerLongitude, METRES_PER_DEGREE, wrapLongitude } from '../../calc/geo.js';

const VELOCITY_SPAN_S = 5;

/** The vector between two points, in the plane that touches the one at `originIndex`. */
export const measureOffset = ({ lat, lon }, fromIndex, toIndex, originIndex = fromIndex) => [
  (lat[toIndex] - lat[fromIndex]) * METRES_PER_DEGREE,
  wrapLongitude(lon[toIndex] - lon[fromIndex]) * getMetresPerLongitude(lat[originIndex]),
];

export const addVectors = (first, second) => [first[0] + second[0], first[1] + second[1]];

export const subtractVectors = (first, second) => [first[0] - second[0], first[1] - second[1]];

export const scaleVector = (vector, factor) => [vector[0] * factor, vector[1] * factor];

export const getLength = vector => Math.hypot(vector[0], vector[1]);

/** The cosine of the angle between two vectors; 1 if either has no length. */
export function getCosine(first, second) {
  const lengthProduct = getLength(first) * getLength(second);
  return lengthProduct > 0 ? (first[0] * second[0] + first[1] * second[1]) / lengthProduct : 1;
}

/** The velocity before the point at `index` in `direction` -1 and after it in 1; NaN if unknown. */
export function measureVelocity(track, index, direction) {
  const { t, lat } = track;
  let otherIndex = index + direction;
  while (Math.abs(t[otherIndex] - t[index]) < VELOCITY_SPAN_S || Number.isNaN(lat[otherIndex])) {
    otherIndex += direction;
  }
  return scaleVector(measureOffset(track, index, otherIndex), 1 / (t[otherIndex] - t[index]));
}
