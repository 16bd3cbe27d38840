import { computeDistanceM, RADIANS_PER_DEGREE } from '@lapwing/shared/calc/geo.js';
import polyline from '@mapbox/polyline';
import { HOME } from './demoAthlete.js';
import streetRoutes from './streetRoutes.json' with { type: 'json' };

const FULL_TRACK_INTERVAL_S = 3;
const COARSE_POINTS_PER_LOOP = 28;
const HILL_LENGTH_M = 2200;
const MAX_LOOP_COUNT = 4;

const LOOPS = streetRoutes.polylines
  .map(encodedLoop => {
    const points = polyline.decode(encodedLoop);
    let lengthM = 0;
    const distancesM = points.map(
      (point, index) => (lengthM += computeDistanceM(...point, ...points[Math.max(0, index - 1)])),
    );
    return { points, distancesM, lengthM };
  })
  .sort((a, b) => a.lengthM - b.lengthM);

/** The repeats of a street loop that come closest to `targetDistanceM`; a shorter route is scaled. */
export function chooseRoute(targetDistanceM) {
  const loopCount = Math.min(MAX_LOOP_COUNT, Math.ceil(targetDistanceM / LOOPS.at(-1).lengthM));
  const getErrorM = ({ lengthM }) => Math.abs(lengthM * loopCount - targetDistanceM);
  const loop = LOOPS.reduce((a, b) => (getErrorM(a) <= getErrorM(b) ? a : b));
  const scale = Math.min(1, targetDistanceM / LOOPS[0].lengthM);
  return { loop, loopCount, scale, distanceM: loop.lengthM * loopCount * scale };
}

/** The position columns at ascending `fractions` of `route`, moved from home to `location`. */
function buildPositions({ loop, loopCount, scale }, location, fractions) {
  const { points, distancesM, lengthM } = loop;
  const lonScale =
    (scale * Math.cos(HOME.lat * RADIANS_PER_DEGREE)) / Math.cos(location.lat * RADIANS_PER_DEGREE);
  const positions = { lat: [], lon: [] };
  let index = 1;
  for (const fraction of fractions) {
    const distanceM = ((fraction * loopCount) % 1) * lengthM;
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

/** Just enough points for a route outline. */
export function buildCoarseSeries({ route, location, totals }) {
  const fractions = listFractions(COARSE_POINTS_PER_LOOP * route.loopCount);
  return {
    t: fractions.map(fraction => fraction * totals.durationS),
    distM: fractions.map(fraction => fraction * totals.distanceM),
    ...buildPositions(route, location, fractions),
  };
}

/** A watch's recording, in which speed, heart rate and power follow the hills. */
export function buildFullSeries({ route, location, totals }, random) {
  const { durationS, distanceM, ascentM, avgHr, avgPowerW, avgCadence } = totals;
  const fractions = listFractions(Math.ceil(durationS / FULL_TRACK_INTERVAL_S));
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
  if (route) Object.assign(series, buildPositions(route, location, fractions));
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
