import { computeDistanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../calc/geo.js';

// Within this change of latitude, one cosine serves every step to about one part in 100,000.
const MAX_LATITUDE_CHANGE_DEGREES = 0.0005;
const MAX_PLANAR_STEP_M = 100;

/**
 * The distance to each position from the previous one: 0 for the first, and NaN for a point without
 * one. Short steps are computed inline, which is several times faster without a JIT.
 */
export function computePositionSteps({ lat, lon }) {
  const { sqrt } = Math;
  const stepsM = new Float64Array(lat.length);
  const firstIndex = lat.findIndex(Number.isFinite);
  const metresPerDegree = METRES_PER_DEGREE;
  const maxPlanarStepM = MAX_PLANAR_STEP_M;
  let previousLat = lat[firstIndex];
  let previousLon = lon[firstIndex];
  let minLat = Infinity;
  let maxLat = -Infinity;
  let lonScale = 1;
  for (let index = 0, { length } = lat; index < length; index++) {
    const pointLat = lat[index];
    if (!(pointLat >= minLat && pointLat <= maxLat)) {
      if (pointLat !== pointLat) {
        stepsM[index] = NaN;
        continue;
      }
      minLat = pointLat - MAX_LATITUDE_CHANGE_DEGREES;
      maxLat = pointLat + MAX_LATITUDE_CHANGE_DEGREES;
      lonScale = Math.cos(pointLat * RADIANS_PER_DEGREE);
    }
    const pointLon = lon[index];
    const north = pointLat - previousLat;
    const east = (pointLon - previousLon) * lonScale;
    const stepM = sqrt(north * north + east * east) * metresPerDegree;
    stepsM[index] =
      stepM < maxPlanarStepM
        ? stepM
        : computeDistanceM(previousLat, previousLon, pointLat, pointLon);
    previousLat = pointLat;
    previousLon = pointLon;
  }
  return stepsM;
}
