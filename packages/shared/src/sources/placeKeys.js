// A looked-up place is stored in the field `place:<positionKey>`, so it follows the first position.
import { minBy } from 'es-toolkit/array';
import { computeSeparationM } from '../calc/geo.js';
import { roundOrNull } from '../calc/rounding.js';
import { isVirtualSport } from '../constants/sports.js';

// 0.01° is about 1 km: enough to name a town, too coarse to find a home.
const POSITION_DECIMAL_COUNT = 2;
// Reaches into the neighbouring cells, so that a trimmed start keeps its place while offline.
const SAME_PLACE_RADIUS_M = 1000;

const getFirstFix = activity =>
  isVirtualSport(activity) ? null : activity.measurement.route?.firstFix;

/** The activity's first position, rounded, as `lat,lon`. Null if it has no real one. */
export function getPositionKey(activity) {
  const fix = getFirstFix(activity);
  if (!fix) return null;
  return [fix.lat, fix.lon].map(degrees => roundOrNull(degrees, POSITION_DECIMAL_COUNT)).join();
}

export function parsePositionKey(positionKey) {
  const [lat, lon] = positionKey.split(',').map(Number);
  return { lat, lon };
}

/** The place of the nearest of `entries`, `[positionKey, place]`, at the activity's start; or null. */
export function findLookedUpPlace(entries, activity) {
  const fix = getFirstFix(activity);
  const getDistanceM = ([positionKey]) => computeSeparationM(fix, parsePositionKey(positionKey));
  const nearest = fix && minBy(entries, getDistanceM);
  return nearest && getDistanceM(nearest) <= SAME_PLACE_RADIUS_M ? nearest[1] : null;
}
