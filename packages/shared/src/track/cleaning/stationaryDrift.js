import { computeDistanceM, getMetresPerLongitude, METRES_PER_DEGREE } from '../../calc/geo.js';
import { MIN_MOVING_SPEED_MPS } from '../../constants/training.js';

const RADIUS_M = 15;
const MIN_DURATION_S = 45;
// The time in which a walker crosses the radius on arriving or leaving.
const MARGIN_S = 10;
// Scatter loses most of its length when only every few points are joined, and a shuttle run little.
const COARSE_STRIDE = 4;
const MAX_COARSE_FRACTION = 0.6;

function isScatter({ t, lat, lon }, stepsM, { startIndex, endIndex }) {
  let pathM = 0;
  let coarsePathM = 0;
  let coarseIndex = startIndex;
  let stepCount = 0;
  for (let index = startIndex + 1; index <= endIndex; index++) {
    if (!(stepsM[index] > 0)) continue;
    pathM += stepsM[index];
    if (++stepCount % COARSE_STRIDE > 0) continue;
    coarsePathM += computeDistanceM(lat[coarseIndex], lon[coarseIndex], lat[index], lon[index]);
    coarseIndex = index;
  }
  const isFast = pathM >= MIN_MOVING_SPEED_MPS * (t[endIndex] - t[startIndex]);
  return isFast && pathM > 2 * RADIUS_M && coarsePathM < MAX_COARSE_FRACTION * pathM;
}

function trimMargins({ t, lat }, firstIndex, lastIndex) {
  let startIndex = firstIndex;
  let endIndex = lastIndex;
  const isInside = index =>
    t[index] >= t[firstIndex] + MARGIN_S && t[index] <= t[lastIndex] - MARGIN_S && lat[index] <= 90;
  while (startIndex < endIndex && !isInside(startIndex)) startIndex++;
  while (startIndex < endIndex && !isInside(endIndex)) endIndex--;
  return { startIndex, endIndex };
}

/** The `{startIndex, endIndex}` of each stop in which positions scatter fast enough to seem moving. */
export function findStationaryDrift(series, stepsM) {
  const { t, lat, lon } = series;
  const ranges = [];
  const firstIndex = stepsM.indexOf(0);
  const latRadius = RADIUS_M / METRES_PER_DEGREE;
  const lonRadius = RADIUS_M / getMetresPerLongitude(lat[firstIndex]);
  for (let index = firstIndex, { length } = t; index < length;) {
    const centerIndex = index;
    const centerLat = lat[index];
    const centerLon = lon[index];
    while (++index < length) {
      const north = (lat[index] - centerLat) / latRadius;
      const east = (lon[index] - centerLon) / lonRadius;
      if (north * north + east * east > 1) break;
    }
    if (t[index - 1] - t[centerIndex] < MIN_DURATION_S) continue;
    const range = trimMargins(series, centerIndex, index - 1);
    if (isScatter(series, stepsM, range)) ranges.push(range);
  }
  return ranges;
}
