import { offsetPosition } from '@lapwing/shared/calc/geo.js';
import { randomNormal } from 'd3-random';
import { createRouteCursor } from './routes.js';

export const ROUTE_ORIGIN = { lat: 51.4545, lon: -2.5879 };
export const CRUISE_SPEEDS_MPS = { walk: 1.4, run: 3.2, ride: 7.5 };
const BASE_ALTITUDE_M = 40;
const STOP_INTERVAL_S = 600;
const STOP_DURATION_S = 60;
const ACCELERATION_MPS2 = 1.2;

/** Returns a function that gives the next second's value of a first-order Gauss-Markov process. */
export function createGaussMarkov(random, sigma, timeConstantS) {
  const drawNormal = randomNormal.source(random)();
  const decay = Math.exp(-1 / timeConstantS);
  let value = sigma * drawNormal();
  return () => (value = decay * value + sigma * Math.sqrt(1 - decay ** 2) * drawNormal());
}

/**
 * Yields the true `{lat, lon, altitudeM, speedMps, distanceM}` of an athlete once a second. The
 * route rises and falls by `hillHeightM` every 3 km.
 */
export function* simulateMotion({ routeName, sport, random, hasStops = true, hillHeightM = 0 }) {
  const cursor = createRouteCursor(routeName, random);
  const getSpeedVariation = createGaussMarkov(random, 0.08, 90);
  let speedMps = 0;
  let distanceM = 0;
  for (let timeS = 0; ; timeS += 1) {
    const isStopped = hasStops && timeS % STOP_INTERVAL_S >= STOP_INTERVAL_S - STOP_DURATION_S;
    const targetMps = isStopped ? 0 : CRUISE_SPEEDS_MPS[sport] * (1 + getSpeedVariation());
    const change = Math.max(-ACCELERATION_MPS2, Math.min(ACCELERATION_MPS2, targetMps - speedMps));
    const stepM = speedMps + change / 2;
    speedMps += change;
    distanceM += stepM;
    const altitudeM = BASE_ALTITUDE_M + hillHeightM * Math.sin((Math.PI * distanceM) / 3000) ** 2;
    yield {
      ...offsetPosition(ROUTE_ORIGIN, cursor.advance(stepM)),
      altitudeM,
      speedMps,
      distanceM,
    };
  }
}
