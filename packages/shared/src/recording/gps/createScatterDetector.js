import { computeSeparationM } from '../../calc/geo.js';

const WINDOW_S = 12;
const MAX_STRAIGHTNESS = 0.2;

/**
 * Returns `isScattering(fix)`: true while recent fixes scatter with little net displacement. This
 * holds within seconds when noise sets in, as under a roof, long before the noise estimate follows.
 */
export function createScatterDetector({ stopSpeedMps }) {
  const samples = [];
  return function isScattering(fix) {
    const { t, lat, lon } = fix;
    const last = samples.at(-1);
    const pathM = last ? last.pathM + computeSeparationM(last, fix) : 0;
    samples.push({ t, lat, lon, pathM });
    while (t - samples[0].t > WINDOW_S) samples.shift();
    const [first] = samples;
    const limitM = Math.min(stopSpeedMps * (t - first.t), MAX_STRAIGHTNESS * (pathM - first.pathM));
    return computeSeparationM(first, fix) < limitM;
  };
}
