// A route's geometry is `{polyline, elevationsM, ascentM, descentM}`. The elevations are evenly
// spaced from start to finish. Without elevation data, all but `polyline` are null.
import polyline from '@mapbox/polyline';
import { clamp } from 'es-toolkit/math';
import { computeDistanceM, isValidPosition, listDistancesM } from '../calc/geo.js';
import { interpolateValue } from '../calc/interpolation.js';
import { roundOrNull } from '../calc/rounding.js';
import { assertCount } from '../formats/fileLimits.js';
import { LapwingError } from '../LapwingError.js';
import { simplifyPositions } from '../segments/segmentGeometry.js';
import { buildElevationProfile } from '../track/elevationProfile.js';
import { describeRoute } from '../track/route.js';
import { RoutePath } from './RoutePath.js';

const MIN_LENGTH_M = 50;
const MAX_LENGTH_KM = 2000;
export const MAX_VERTEX_COUNT = 20_000;
export const MAX_ELEVATION_COUNT = 4000;
const ELEVATION_SPACING_M = 10;
const NOMINAL_SPEED_MPS = 3;
const MIN_JUMP_M = 40;
const MAX_JUMP_INTERVAL_S = 15;
const JUMP_SPEED_RATIO = 3;
const [MIN_ELEVATION_M, MAX_ELEVATION_M] = [-500, 9000];

/** The errors of a line that is too little to be a route. */
export const TRIVIAL_ROUTE_CODES = ['route_too_few_points', 'route_too_short'];

function resampleElevations(distancesM, elevationsM) {
  const isKnown = (_, index) =>
    (elevationsM[index] ?? NaN) >= MIN_ELEVATION_M && elevationsM[index] <= MAX_ELEVATION_M;
  const [xs, ys] = [distancesM.filter(isKnown), elevationsM.filter(isKnown)];
  // Planners without elevation data write 0 at every point.
  if (ys.length < 2 || ys.every(elevationM => elevationM === 0)) return null;
  const lengthM = distancesM.at(-1);
  const count = clamp(Math.round(lengthM / ELEVATION_SPACING_M), 2, MAX_ELEVATION_COUNT);
  return Array.from({ length: count }, (_, index) =>
    roundOrNull(interpolateValue(xs, ys, (lengthM * index) / (count - 1)), 1),
  );
}

// A track without times can be as noisy as any recording, so it is filtered like one.
function measureClimbs(elevationsM, lengthM, totals) {
  if (!elevationsM) return { ascentM: null, descentM: null };
  const intervalS = lengthM / (elevationsM.length - 1) / NOMINAL_SPEED_MPS;
  const t = elevationsM.map((_, index) => index * intervalS);
  const profile = buildElevationProfile(
    { t, eleM: elevationsM },
    new Uint8Array(t.length),
    'other',
  );
  return {
    ascentM: Math.round(totals.ascentM ?? profile.ascentsM.at(-1)),
    descentM: Math.round(totals.descentM ?? profile.descentsM.at(-1)),
  };
}

/**
 * `indexes` without each point that the track leaves far faster than it goes on: a GPS jump, such as
 * a first fix that the receiver then corrected. Without times, all are kept.
 */
function removeJumps(indexes, { t, lat, lon }) {
  const measureStepM = (from, to) => computeDistanceM(lat[from], lon[from], lat[to], lon[to]);
  return indexes.filter((index, order) => {
    const [next, afterNext] = [indexes[order + 1], indexes[order + 2]];
    const intervalS = t[next] - t[index];
    if (!(intervalS > 0 && intervalS <= MAX_JUMP_INTERVAL_S)) return true;
    const stepM = measureStepM(index, next);
    if (stepM < MIN_JUMP_M) return true;
    const nextSpeedMps = measureStepM(next, afterNext) / (t[afterNext] - t[next]);
    return !(stepM > JUMP_SPEED_RATIO * nextSpeedMps * intervalS);
  });
}

/**
 * The geometry of the columns `{t, lat, lon, eleM}`, whose points without a position are left out.
 * `totals` may state the `ascentM` and `descentM`, as an activity does.
 */
export function buildGeometry({ t = [], lat = [], lon = [], eleM = [] }, totals = {}) {
  const indexes = removeJumps(
    [...lat.keys()].filter(index => isValidPosition({ lat: lat[index], lon: lon[index] })),
    { t, lat, lon },
  );
  if (indexes.length < 2) {
    throw new LapwingError('route_too_few_points', `positionCount ${indexes.length} is under 2`);
  }
  const positions = indexes.map(index => [lat[index], lon[index]]);
  const distancesM = listDistancesM(positions);
  const lengthM = distancesM.at(-1);
  if (lengthM < MIN_LENGTH_M) {
    throw new LapwingError('route_too_short', `lengthM ${lengthM} is under ${MIN_LENGTH_M}`, {
      details: { limit: MIN_LENGTH_M },
    });
  }
  assertCount('route_too_long', 'lengthKm', Math.ceil(lengthM / 1000), MAX_LENGTH_KM);
  const elevationsM = resampleElevations(
    distancesM,
    indexes.map(index => eleM[index]),
  );
  return {
    polyline: polyline.encode(simplifyPositions(positions, MAX_VERTEX_COUNT)),
    elevationsM,
    ...measureClimbs(elevationsM, lengthM, totals),
  };
}

export const reverseGeometry = geometry => ({
  polyline: polyline.encode(polyline.decode(geometry.polyline).reverse()),
  elevationsM: geometry.elevationsM && [...geometry.elevationsM].reverse(),
  ascentM: geometry.descentM,
  descentM: geometry.ascentM,
});

/** The way back along the `points`, `{lat, lon, eleM, distM}`, of a recording. */
export function buildReturnGeometry(points) {
  const listColumn = name => points.map(point => point[name]);
  // The points have no times, but the recorded distance leaves a GPS jump out, and so reveals it too.
  const t = points.map(({ distM }) => distM / NOMINAL_SPEED_MPS);
  try {
    return reverseGeometry(
      buildGeometry({
        t,
        lat: listColumn('lat'),
        lon: listColumn('lon'),
        eleM: listColumn('eleM'),
      }),
    );
  } catch (cause) {
    if (!TRIVIAL_ROUTE_CODES.includes(cause.code)) throw cause;
    throw new LapwingError('route_still_at_start', cause.message, { cause });
  }
}

/** What a list shows of a route. */
export function summarizeGeometry(geometry) {
  const { lat, lon, lengthM } = new RoutePath(geometry.polyline);
  const { outline } = describeRoute({ t: [], lat, lon });
  return {
    distanceM: Math.round(lengthM),
    ascentM: geometry.ascentM,
    routeOutline: outline,
  };
}

/** Returns `getRemainingAscentM(fraction)` for the fraction of the route that is done. */
export function createAscentLookup({ elevationsM, ascentM }) {
  if (!elevationsM) return () => null;
  let sumM = 0;
  const sumsM = elevationsM.map(
    (elevationM, index) => (sumM += Math.max(0, elevationM - elevationsM[index - 1] || 0)),
  );
  const fractions = sumsM.map((_, index) => index / (sumsM.length - 1));
  return fraction => sumM && ascentM * (1 - interpolateValue(fractions, sumsM, fraction) / sumM);
}
