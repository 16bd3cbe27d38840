import { computeDistanceM } from '../calc/geo.js';
import { MATCH_RADIUS_M, MIN_SEGMENT_LENGTH_M } from './segmentRules.js';

const MIN_STEP_M = 10;
// Distance adds up in shorter steps, which cut no corners but still ignore a stop's GPS drift.
const MIN_MEASURED_STEP_M = 3;

/**
 * The points of an overview at which a segment can start or end, as columns `{t, lat, lon, distM}`.
 * They are at least MIN_STEP_M apart, so that a stop takes no room on a slider.
 */
export function buildSelectableRoute({ t, lat, lon }) {
  const route = { t: [], lat: [], lon: [], distM: [] };
  const lastIndex = lat?.findLastIndex(value => value !== null) ?? -1;
  let distanceM = 0;
  let measuredIndex = null;
  for (let index = 0; index <= lastIndex; index++) {
    if (lat[index] === null) continue;
    const measureFromM = (...position) => computeDistanceM(...position, lat[index], lon[index]);
    const isEnd = measuredIndex === null || index === lastIndex;
    measuredIndex ??= index;
    const stepM = measureFromM(lat[measuredIndex], lon[measuredIndex]);
    if (!isEnd && stepM < MIN_MEASURED_STEP_M) continue;
    distanceM += stepM;
    measuredIndex = index;
    if (!isEnd && measureFromM(route.lat.at(-1), route.lon.at(-1)) < MIN_STEP_M) continue;
    route.t.push(t[index]);
    route.lat.push(lat[index]);
    route.lon.push(lon[index]);
    route.distM.push(distanceM);
  }
  return route;
}

/** Sets `bound`, "startIndex" or "endIndex", of a range without letting it pass the other one. */
export function moveBound({ startIndex, endIndex }, bound, index) {
  return {
    startIndex: Math.min(startIndex, index),
    endIndex: Math.max(endIndex, index),
    [bound]: index,
  };
}

/**
 * The index that a press on the map means where `route` passes more than once: the first pass for a
 * start, and the first one after the start for an end. Null if there is none.
 */
export function resolvePressedIndex(route, { startIndex }, bound, pressedIndex) {
  const { lat, lon, distM } = route;
  const minDistanceM = bound === 'endIndex' ? distM[startIndex] + MIN_SEGMENT_LENGTH_M : 0;
  const measureOffsetM = index =>
    computeDistanceM(lat[index], lon[index], lat[pressedIndex], lon[pressedIndex]);
  let passIndex = distM.findIndex(
    (distanceM, index) => distanceM >= minDistanceM && measureOffsetM(index) <= MATCH_RADIUS_M,
  );
  if (passIndex === -1) return null;
  while (measureOffsetM(passIndex + 1) < measureOffsetM(passIndex)) passIndex++;
  return passIndex;
}
