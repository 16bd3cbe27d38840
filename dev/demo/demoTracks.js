import {
  computeDistanceM,
  listDistancesM,
  offsetPosition,
  RADIANS_PER_DEGREE,
} from '@lapwing/shared/calc/geo.js';
import { buildPath } from '@lapwing/shared/paths/buildPath.js';
import polyline from '@mapbox/polyline';
import { minBy } from 'es-toolkit/array';
import { HOME } from './demoAthlete.js';
import streetRoutes from './streetRoutes.json' with { type: 'json' };

const DEFAULT_INTERVAL_S = 3;
const HILL_LENGTH_M = 2200;
const MAX_LOOP_COUNT = 4;
const FAVOURITE_PROBABILITY = 0.5;
const LENGTH_TOLERANCE_RATIO = 0.15;
const MAX_DRIFT_M = 5;

function measureLoop(points) {
  const distancesM = listDistancesM(points);
  return { points, distancesM, lengthM: distancesM.at(-1) };
}

const decodeLoop = encodedLoop => measureLoop(polyline.decode(encodedLoop));

function addCoarseLoop(loop) {
  const [lat, lon] = [0, 1].map(axis => loop.points.map(point => point[axis]));
  return { ...loop, coarseLoop: decodeLoop(buildPath({ lat, lon }).path) };
}

const LOOPS = streetRoutes.polylines
  .map(encodedLoop => addCoarseLoop(decodeLoop(encodedLoop)))
  .sort((a, b) => a.lengthM - b.lengthM);
const OCCASIONAL_LOOPS = streetRoutes.occasionalPolylines.map(decodeLoop);
const COMMUTES = streetRoutes.commutePolylines
  .map(decodeLoop)
  .flatMap(commute => [commute, measureLoop(commute.points.toReversed())]);

const isNearLength = (lengthM, targetM) =>
  Math.abs(lengthM / targetM - 1) <= LENGTH_TOLERANCE_RATIO;

const buildRoute = (loop, loopCount = 1, scale = 1) => ({
  loop,
  loopCount,
  scale,
  distanceM: loop.lengthM * loopCount * scale,
});

/** The repeats of a favourite loop that come closest to `targetDistanceM`; a shorter route is scaled. */
export function chooseRoute(targetDistanceM) {
  const loopCount = Math.min(MAX_LOOP_COUNT, Math.ceil(targetDistanceM / LOOPS.at(-1).lengthM));
  const getErrorM = ({ lengthM }) => Math.abs(lengthM * loopCount - targetDistanceM);
  const loop = LOOPS.reduce((a, b) => (getErrorM(a) <= getErrorM(b) ? a : b));
  return buildRoute(loop, loopCount, Math.min(1, targetDistanceM / LOOPS[0].lengthM));
}

/** The loop of about `targetDistanceM` that passes nearest to `position`, started there. */
export function chooseRouteFrom(position, targetDistanceM) {
  const starts = OCCASIONAL_LOOPS.filter(({ lengthM }) =>
    isNearLength(lengthM, targetDistanceM),
  ).flatMap(({ points }) => points.map((_, index) => ({ points, index })));
  const { points, index } = minBy(starts, start =>
    computeDistanceM(...start.points[start.index], ...position),
  );
  return buildRoute(measureLoop([...points.slice(index), ...points.slice(1, index + 1)]));
}

/** Laps of the polygon `corners`, such as a course of buoys. */
export function buildCircuit(corners, targetDistanceM) {
  const loop = measureLoop([...corners, corners[0]]);
  return buildRoute(loop, Math.max(1, Math.round(targetDistanceM / loop.lengthM)));
}

/** A route for `workout`: its own circuit, a commute, a favourite loop or one of many others. */
export function drawRoute(workout, targetDistanceM, random) {
  if (workout.circuit) return buildCircuit(workout.circuit, targetDistanceM);
  const drawLoop = loops => loops[Math.floor(random() * loops.length)];
  if (workout.isCommute) return buildRoute(drawLoop(COMMUTES));
  const favourite = chooseRoute(targetDistanceM);
  const alternatives = OCCASIONAL_LOOPS.filter(({ lengthM }) =>
    isNearLength(lengthM * favourite.loopCount, targetDistanceM),
  );
  return alternatives.length === 0 || random() < FAVOURITE_PROBABILITY
    ? favourite
    : buildRoute(drawLoop(alternatives), favourite.loopCount);
}

/** Adds the slow error of a GPS receiver, so that no two recordings of a route coincide. */
function addDrift({ lat, lon }, fractions, random) {
  const [getEastM, getNorthM] = [random(), random()].map(
    phase => fraction => MAX_DRIFT_M * Math.sin(100 * phase + (20 + 40 * phase) * fraction),
  );
  fractions.forEach((fraction, index) => {
    const offset = { eastM: getEastM(fraction), northM: getNorthM(fraction) };
    const position = offsetPosition({ lat: lat[index], lon: lon[index] }, offset);
    lat[index] = position.lat;
    lon[index] = position.lon;
  });
  return { lat, lon };
}

/** The position columns at ascending `fractions` of `route`, moved from home to `location`. */
function buildPositions({ loop, loopCount, scale }, location, fractions) {
  const { points, distancesM, lengthM } = loop;
  const lonScale =
    (scale * Math.cos(HOME.lat * RADIANS_PER_DEGREE)) / Math.cos(location.lat * RADIANS_PER_DEGREE);
  const positions = { lat: [], lon: [] };
  let index = 1;
  for (const fraction of fractions) {
    // A commute does not end where it starts, so the last fraction must not wrap.
    const distanceM = ((Math.min(fraction, 1 - 1e-9) * loopCount) % 1) * lengthM;
    if (distanceM < distancesM[index - 1]) index = 1;
    while (distancesM[index] <= distanceM) index++;
    const weight =
      (distanceM - distancesM[index - 1]) / (distancesM[index] - distancesM[index - 1]);
    const interpolateAxis = axis =>
      points[index - 1][axis] * (1 - weight) + points[index][axis] * weight;
    positions.lat.push(location.lat + (interpolateAxis(0) - HOME.lat) * scale);
    positions.lon.push(location.lon + (interpolateAxis(1) - HOME.lon) * lonScale);
  }
  return positions;
}

const listFractions = stepCount =>
  Array.from({ length: stepCount + 1 }, (_, index) => index / stepCount);

/** Only the corners of the route. */
export function buildCoarseSeries({ route, location, totals }, random) {
  const loop = route.loop.coarseLoop ?? route.loop;
  const fractions = [0];
  for (let loopIndex = 0; loopIndex < route.loopCount; loopIndex++) {
    for (const distanceM of loop.distancesM.slice(1))
      fractions.push((loopIndex + distanceM / loop.lengthM) / route.loopCount);
  }
  return {
    t: fractions.map(fraction => fraction * totals.durationS),
    distM: fractions.map(fraction => fraction * totals.distanceM),
    ...addDrift(buildPositions({ ...route, loop }, location, fractions), fractions, random),
  };
}

/** A watch's recording, in which speed, heart rate and power follow the hills. */
export function buildFullSeries(
  { route, location, totals },
  random,
  intervalS = DEFAULT_INTERVAL_S,
) {
  const { durationS, distanceM, ascentM, avgHr, avgPowerW, avgCadence } = totals;
  const fractions = listFractions(Math.ceil(durationS / intervalS));
  const hillCount = Math.max(2, Math.round(distanceM / HILL_LENGTH_M));
  const getHillAngle = fraction =>
    2 * Math.PI * fraction * hillCount + 1.5 * Math.sin(4 * Math.PI * fraction);
  let noise = 0;
  const efforts = fractions.map(fraction => {
    noise = 0.93 * noise + 0.45 * (random() - 0.5);
    return 0.7 * Math.cos(getHillAngle(fraction)) + noise;
  });
  let paceSum = 0;
  const paceSums = efforts.map((effort, index) => (paceSum += index && 1 + 0.1 * effort));
  const series = { t: paceSums.map(sum => (sum / paceSum) * durationS) };

  if (distanceM) series.distM = fractions.map(fraction => fraction * distanceM);
  if (route)
    Object.assign(series, addDrift(buildPositions(route, location, fractions), fractions, random));
  if (ascentM) {
    const amplitudeM = ascentM / hillCount / 2;
    series.eleM = fractions.map(
      fraction =>
        location.eleM +
        amplitudeM * (Math.sin(getHillAngle(fraction)) + 2 * Math.sin(Math.PI * fraction)),
    );
  }
  let hr = 95;
  if (avgHr) series.hr = efforts.map(effort => (hr += 0.1 * (avgHr + 9 * effort - hr)));
  if (avgPowerW)
    series.powerW = efforts.map(effort => avgPowerW * (0.9 + 0.3 * effort + 0.2 * random()));
  if (avgCadence) series.cadence = efforts.map(effort => avgCadence - 2 * effort);
  return series;
}
