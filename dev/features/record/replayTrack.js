import { computeDistanceM } from '@lapwing/shared/calc/geo.js';
import { chooseRoute } from '../../demo/demoTracks.js';

const MAX_INTERVAL_S = 600;
const STREET_LOOP_LENGTH_M = 6000;
const STREET_LOOP_COUNT = 30;

/** Yields the state along `fixes` once a second, as simulateMotion does, and then stays at the end. */
export function* replayTrack(fixes) {
  for (let index = 1; index < fixes.length; index += 1) {
    const [from, to] = [fixes[index - 1], fixes[index]];
    const intervalS = Math.min(MAX_INTERVAL_S, Math.round(to.t) - Math.round(from.t));
    const speedMps = computeDistanceM(from.lat, from.lon, to.lat, to.lon) / intervalS;
    for (let second = 0; second < intervalS; second += 1) {
      const interpolate = name => from[name] + ((to[name] - from[name]) * second) / intervalS;
      yield {
        lat: interpolate('lat'),
        lon: interpolate('lon'),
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
