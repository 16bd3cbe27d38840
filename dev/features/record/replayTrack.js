import { computeDistanceM } from '@lapwing/shared/calc/geo.js';
import { chooseRoute } from '../../demo/demoTracks.js';

const STREET_LOOP_LENGTH_M = 6000;
const STREET_LOOP_COUNT = 30;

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
