import { computeDistanceM } from '@lapwing/shared/calc/geo.js';

const MAX_INTERVAL_S = 120;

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
