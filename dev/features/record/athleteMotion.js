import { computeDistanceM } from '@lapwing/shared/calc/geo.js';
import { chooseRoute } from '../../demo/demoTracks.js';

const STREET_LOOP_LENGTH_M = 6000;
const STREET_LOOP_COUNT = 30;

const SPEED_FACTORS_BY_KIND = { warmUp: 0.9, work: 1.2, recovery: 0.7, coolDown: 0.85 };
const STATE_NAMES_BY_METRIC = { pace: 'speedMps', hr: 'hr', power: 'powerW', cadence: 'cadence' };
const MISS_FRACTION = 0.1;

/** Yields the state along `fixes` once a second, as simulateMotion does, and then stays at the end. */
export function* replayTrack(fixes) {
  let timeS = 0;
  for (let index = 1; index < fixes.length; index += 1) {
    const [from, to] = [fixes[index - 1], fixes[index]];
    const speedMps = computeDistanceM(from.lat, from.lon, to.lat, to.lon) / (to.t - from.t);
    for (; timeS < to.t; timeS += 1) {
      const fraction = (timeS - from.t) / (to.t - from.t);
      const interpolateValue = name => from[name] + fraction * (to[name] - from[name]);
      yield {
        lat: interpolateValue('lat'),
        lon: interpolateValue('lon'),
        altitudeM: from.altitudeM,
        speedMps,
      };
    }
  }
  const { lat, lon, altitudeM } = fixes.at(-1);
  for (;;) yield { lat, lon, altitudeM, speedMps: 0 };
}

/** The fixes of repeated laps of a street loop of the demo data, over one hill. */
export function listStreetFixes(speedMps) {
  const { points, distancesM, lengthM } = chooseRoute(STREET_LOOP_LENGTH_M).loop;
  const listLapFixes = (_, lapIndex) =>
    points.map(([lat, lon], index) => ({
      t: (lapIndex * lengthM + distancesM[index]) / speedMps,
      lat,
      lon,
      altitudeM: 20 + 50 * Math.sin((Math.PI * distancesM[index]) / lengthM) ** 2,
    }));
  return Array.from({ length: STREET_LOOP_COUNT }, listLapFixes).flat();
}

/** Returns `getState(timeS)`, the state of a once-a-second `motion` at any increasing time. */
export function createMotionPlayer(motion) {
  let from = motion.next().value;
  let to = motion.next().value;
  let fromTimeS = 0;
  return function getState(timeS) {
    for (; fromTimeS + 1 <= timeS; fromTimeS += 1) [from, to] = [to, motion.next().value];
    const interpolateValue = name => from[name] + (timeS - fromTimeS) * (to[name] - from[name]);
    return { ...from, lat: interpolateValue('lat'), lon: interpolateValue('lon') };
  };
}

function chooseValue({ min, max }, adherence) {
  const upperBound = max ?? min * (1 + MISS_FRACTION);
  if (adherence === 'low') return min * (1 - MISS_FRACTION);
  return adherence === 'high' ? upperBound * (1 + MISS_FRACTION) : (min + upperBound) / 2;
}

/**
 * What an athlete whose usual speed is `speedMps` does in a workout's `step`: `speedMps`, and the `hr`,
 * `powerW` or `cadence` of its target. `adherence` is 'onTarget', 'low' or 'high'.
 */
export function chooseEffort(step, adherence, speedMps) {
  const effort = { speedMps: speedMps * (SPEED_FACTORS_BY_KIND[step?.kind] ?? 1) };
  if (speedMps > 0 && Number.isFinite(step?.target?.min)) {
    effort[STATE_NAMES_BY_METRIC[step.target.metric]] = chooseValue(step.target, adherence);
  }
  return effort;
}
