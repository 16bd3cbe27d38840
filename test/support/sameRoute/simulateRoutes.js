// Seeded routes with variants whose label follows from how they were built. A route is an array of
// `{eastM, northM}`, one for each metre.
import { offsetPosition } from '@lapwing/shared/calc/geo.js';
import { randomUniform } from 'd3-random';
import { createReceiverModel, getDriftSigmaM } from '../gps/createReceiverModel.js';
import { createRouteCursor, ROUTE_NAMES } from '../gps/routes.js';
import { createRandom } from '../gps/simulateOuting.js';

const ORIGINS = [
  { lat: 57.7, lon: 11.97 },
  { lat: -16.8, lon: 179.995 },
  { lat: 1.3, lon: -78.5 },
];
const SAMPLING_INTERVALS_S = [1, 1, 2, 5, 10];
const STOP_INTERVAL_S = 600;
const STOP_DURATION_S = 60;
const TRACK_LAP_M = 400;
const MIN_SHORTCUT_SAVING_M = 300;

const measureSeparationM = (from, to) => Math.hypot(to.eastM - from.eastM, to.northM - from.northM);

function connectPoints(from, to) {
  const length = Math.round(measureSeparationM(from, to));
  return Array.from({ length }, (_, index) => ({
    eastM: from.eastM + ((to.eastM - from.eastM) * index) / length,
    northM: from.northM + ((to.northM - from.northM) * index) / length,
  }));
}

const movePoint = ({ eastM, northM }, distanceM, angle) => ({
  eastM: eastM + distanceM * Math.cos(angle),
  northM: northM + distanceM * Math.sin(angle),
});

function insertLoop(route, draw) {
  const index = Math.floor(draw(0.1, 0.9) * route.length);
  const length = Math.round(draw(400, 1200));
  const [radiusM, startAngle] = [length / (2 * Math.PI), draw(0, 2 * Math.PI)];
  const center = movePoint(route[index], -radiusM, startAngle);
  const loop = Array.from({ length }, (_, step) =>
    movePoint(center, radiusM, startAngle + step / radiusM),
  );
  return route.toSpliced(index, 0, ...loop);
}

/** A straight line that saves MIN_SHORTCUT_SAVING_M; null if the route is too straight for one. */
function takeShortcut(route, draw) {
  const fromIndex = Math.floor(draw(0.1, 0.5) * route.length);
  const toIndex = route.findIndex(
    (point, index) =>
      index - fromIndex - measureSeparationM(route[fromIndex], point) >= MIN_SHORTCUT_SAVING_M,
  );
  if (toIndex < 0) return null;
  const shortcut = connectPoints(route[fromIndex], route[toIndex]);
  return [...route.slice(0, fromIndex), ...shortcut, ...route.slice(toIndex)];
}

const SAME_VARIANTS = {
  repeat: route => route,
  laterStart: (route, draw) => route.slice(draw(20, 150), -draw(1, 100)),
  otherDoor: (route, draw) => [
    ...connectPoints(movePoint(route[0], draw(20, 150), draw(0, 2 * Math.PI)), route[0]),
    ...route,
  ],
};

const NEAR_MISSES = {
  extraLoop: insertLoop,
  shortcut: (route, draw, { isTrack }) =>
    isTrack ? route.slice(0, -TRACK_LAP_M) : takeShortcut(route, draw),
  earlyFinish: (route, draw) => route.slice(0, -draw(500, 1000)),
  // An out-and-back is its own reverse.
  reverse: (route, _, { isOutAndBack }) => (isOutAndBack ? null : route.toReversed()),
};

/** The columns `{t, lat, lon}` of one outing on `route`, under the GPS noise model. */
function recordRoute(route, { origin, speedMps, sigmaM }, random) {
  const simulateFix = createReceiverModel({ random, sigmaM });
  const intervalS = SAMPLING_INTERVALS_S[Math.floor(random() * SAMPLING_INTERVALS_S.length)];
  const series = { t: [], lat: [], lon: [] };
  for (let t = 0, distanceM = 0; distanceM < route.length; t++) {
    const { lat, lon } = simulateFix(offsetPosition(origin, route[Math.floor(distanceM)]));
    if (t % STOP_INTERVAL_S < STOP_INTERVAL_S - STOP_DURATION_S) distanceM += speedMps;
    if (t % intervalS > 0) continue;
    series.t.push(t);
    series.lat.push(lat);
    series.lon.push(lon);
  }
  return series;
}

/** `{reference, variants: [{name, isSame, series}]}` for a route of 3 to 10 km. */
export function simulateRouteFamily(seed) {
  const random = createRandom(seed);
  const draw = (min, max) => randomUniform.source(random)(min, max)();
  const routeName = ROUTE_NAMES[seed % ROUTE_NAMES.length];
  const isTrack = routeName === 'track';
  const isOutAndBack = !isTrack && random() < 0.4;
  const cursor = createRouteCursor(routeName, random);
  const length = Math.round(draw(3000, 10_000) / (isOutAndBack ? 2 : 1));
  const outward = Array.from({ length }, () => cursor.advance(1));
  const route = isOutAndBack ? [...outward, ...outward.toReversed()] : outward;
  const usualSpeedMps = [1.4, 3.2, 3.2, 7][Math.floor(random() * 4)];
  const conditions = { origin: ORIGINS[seed % ORIGINS.length], sigmaM: getDriftSigmaM(routeName) };
  const recordOuting = points =>
    recordRoute(points, { ...conditions, speedMps: usualSpeedMps * draw(0.85, 1.15) }, random);
  return {
    reference: recordOuting(route),
    variants: Object.entries({ ...SAME_VARIANTS, ...NEAR_MISSES }).flatMap(([kind, varyRoute]) => {
      const points = varyRoute(route, draw, { isTrack, isOutAndBack });
      const name = `${routeName} ${kind}`;
      return points ? { name, isSame: kind in SAME_VARIANTS, series: recordOuting(points) } : [];
    }),
  };
}
