import { inRange } from 'es-toolkit/math';
import { hasRoute, sampleColumn, sampleSpeedMps } from './sampleMotion.js';

// Limits of the median speed while moving.
const MAX_SWIM_SPEED_MPS = 1.6;
const MAX_WALK_SPEED_MPS = 1.9;
const MAX_RUN_SPEED_MPS = 4.7;
const MAX_ELITE_SPEED_MPS = 6.5;
const MAX_RIDE_SPEED_MPS = 13;

// A steep run differs from a hike, and a slow ride from a run, by its faster stretches.
const MIN_RUN_HIGH_SPEED_MPS = 2.5;
const MAX_RUN_HIGH_SPEED_MPS = 5.5;
const MIN_STROKE_RATE = 12;
const MAX_STROKE_RATE = 40;
const MIN_RUN_STRIDE_RATE = 70;
const MIN_RUN_STEP_RATE = 145;
const MIN_SLOW_PEDALLING_SPEED_MPS = 3;
const MIN_HIKE_RELIEF_M = 150;
const POOL_LENGTHS_M = [25, 22.86];

/** The measurements from which a sport is guessed. Each is NaN where the draft lacks it. */
export function measureMotion({ series, laps, deviceTotals }) {
  const speeds = sampleSpeedMps(series);
  const elevations = sampleColumn(series.eleM);
  const averageSpeedMps = deviceTotals.distanceM / deviceTotals.durationS || NaN;
  // Machines report their distance in bursts, so only their totals give a speed.
  const hasSampledSpeed = speeds.median > 0 && (hasRoute(series) || !averageSpeedMps);
  return {
    hasRoute: hasRoute(series),
    speedMps: hasSampledSpeed ? speeds.median : averageSpeedMps,
    highSpeedMps: hasSampledSpeed ? speeds.high : NaN,
    cadence: sampleColumn(series.cadence).median || deviceTotals.avgCadence || NaN,
    reliefM: elevations.high - elevations.low,
    hasPoolDistances: hasPoolDistances(laps, series),
  };
}

/** Whether there are several distances, all of them whole pool lengths. */
function hasPoolDistances(laps, { distM = [] }) {
  const lapDistancesM = laps.map(lap => lap.distanceM).filter(Boolean);
  if (lapDistancesM.length < 2 && !distM.some(Boolean)) return false;
  return POOL_LENGTHS_M.some(lengthM => {
    const isBetweenWalls = distanceM =>
      Math.abs(distanceM - lengthM * Math.round(distanceM / lengthM)) > 0.1;
    return !lapDistancesM.some(isBetweenWalls) && !distM.some(isBetweenWalls);
  });
}

export const hasStrokeRate = ({ cadence }) =>
  cadence >= MIN_STROKE_RATE && cadence <= MAX_STROKE_RATE;

function guessSportName(motion) {
  const { speedMps, highSpeedMps, cadence } = motion;
  if (
    hasStrokeRate(motion) &&
    speedMps < MAX_ELITE_SPEED_MPS &&
    !(motion.reliefM > MIN_HIKE_RELIEF_M)
  ) {
    return speedMps < MAX_SWIM_SPEED_MPS ? 'swim' : 'row';
  }
  if (cadence >= MIN_RUN_STEP_RATE && speedMps < MAX_ELITE_SPEED_MPS) return 'run';
  const hasRunStretches = inRange(highSpeedMps, MIN_RUN_HIGH_SPEED_MPS, MAX_RUN_HIGH_SPEED_MPS);
  if (speedMps < MAX_WALK_SPEED_MPS && !hasRunStretches)
    return motion.reliefM > MIN_HIKE_RELIEF_M ? 'hike' : 'walk';
  const isPedalling = cadence < MIN_RUN_STRIDE_RATE && speedMps > MIN_SLOW_PEDALLING_SPEED_MPS;
  return isPedalling || speedMps > MAX_RUN_SPEED_MPS || highSpeedMps > MAX_RUN_HIGH_SPEED_MPS
    ? 'ride'
    : 'run';
}

/** Returns the likeliest sport fields for `motion`, or null without movement and in a vehicle. */
export function guessSport(motion) {
  if (!(motion.speedMps < MAX_RIDE_SPEED_MPS)) return null;
  if (motion.hasPoolDistances && !motion.hasRoute && motion.speedMps < MAX_SWIM_SPEED_MPS) {
    return { sport: 'swim', subSport: 'pool', isIndoor: true };
  }
  return { sport: guessSportName(motion) };
}

const MAX_PLAUSIBLE_SPEEDS_MPS = {
  run: MAX_ELITE_SPEED_MPS,
  row: MAX_ELITE_SPEED_MPS,
  walk: 2.8,
  hike: 2.8,
  swim: 2.3,
  strength: 1,
};

/** Whether a human can do `sport` with this `motion`. "Coffee run" is often the title of a ride. */
export const isSportPlausible = ({ sport }, { speedMps }) =>
  !(speedMps > MAX_PLAUSIBLE_SPEEDS_MPS[sport]);
