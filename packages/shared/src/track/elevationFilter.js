import { mean, sumBy } from 'es-toolkit/math';
import { MIN_REVERSAL_M } from './AscentAccumulator.js';

export const BIN_DURATION_S = 5;
const COARSE_BIN_COUNT = 4;
// How much rougher drift looks in coarse bins. Uncorrelated noise looks smoother there.
const COARSE_DRIFT_RATIO = 1.5;
const MIN_NOISE_SAMPLE_COUNT = 12;
const MAX_NOISE_SAMPLE_COUNT = 400;

// Barometers and terrain models stay below this roughness, and GPS altitude lies at 0.25 to 1.3 m.
const CLEAN_ROUGHNESS_M = 0.15;
// Rolling terrain at speed looks this rough too, but is smooth from one point to the next.
const MAX_TERRAIN_ROUGHNESS_M = 0.35;
const MAX_BIN_PER_POINT_ROUGHNESS = 2.5;
const SMOOTHING_S_PER_ROUGHNESS_M = 150;
const MAX_SMOOTHING_RADIUS_S = 30;
const REVERSAL_PER_CLEAN_ROUGHNESS = 10;
const REVERSAL_PER_DRIFT = 45;
const MAX_REVERSAL_M = 20;

const FOURTH_DIFFERENCE_WEIGHTS = [1 / 8, -4 / 8, 6 / 8, -4 / 8, 1 / 8];

/**
 * The interquartile mean of the fourth difference of the means of `width` bins, which is near 0 for
 * real terrain; null with too few bins. Bins further apart than usual are scaled as a random walk is.
 */
function measureRoughnessM(parts, width) {
  const spanCount = FOURTH_DIFFERENCE_WEIGHTS.length * width;
  const binCount = parts.reduce((sum, { times }) => sum + times.length, 0);
  const stride = Math.ceil(binCount / MAX_NOISE_SAMPLE_COUNT);
  const samplesM = [];
  for (const { times, elevationsM } of parts) {
    for (let index = 0; index + spanCount <= times.length; index += stride) {
      let sumM = 0;
      for (let offset = 0; offset < spanCount; offset++) {
        sumM += FOURTH_DIFFERENCE_WEIGHTS[(offset / width) | 0] * elevationsM[index + offset];
      }
      const intervalS = (times[index + spanCount - 1] - times[index]) / (spanCount - 1);
      samplesM.push(Math.abs(sumM / width) / Math.sqrt(Math.max(1, intervalS / BIN_DURATION_S)));
    }
  }
  if (samplesM.length < MIN_NOISE_SAMPLE_COUNT * width) return null;
  const quarterCount = samplesM.length >> 2;
  return mean(Float64Array.from(samplesM).sort().subarray(quarterCount, -quarterCount));
}

/** The mean fourth difference of single points, each counted up to 1 m. */
function measurePointRoughnessM(eleM) {
  const stride = Math.ceil(eleM.length / MAX_NOISE_SAMPLE_COUNT);
  const samplesM = [];
  for (let index = 0; index < eleM.length; index += stride) {
    const differenceM = sumBy(
      FOURTH_DIFFERENCE_WEIGHTS,
      (weight, offset) => weight * eleM[index + offset],
    );
    if (!Number.isNaN(differenceM)) samplesM.push(Math.min(1, Math.abs(differenceM)));
  }
  return samplesM.length > 0 ? mean(samplesM) : Infinity;
}

function measureNoiseM(parts, eleM) {
  const roughnessM = measureRoughnessM(parts, 1) ?? 0;
  if (roughnessM <= CLEAN_ROUGHNESS_M || roughnessM > MAX_TERRAIN_ROUGHNESS_M) return roughnessM;
  return Math.min(roughnessM, MAX_BIN_PER_POINT_ROUGHNESS * measurePointRoughnessM(eleM));
}

/**
 * The smoothing radius and reversal threshold for `eleM`, whose unbroken `parts` are bins
 * `{times, elevationsM}`. Smoothing removes uncorrelated noise, so only drift raises the threshold.
 */
export function chooseElevationFilter(parts, eleM) {
  const roughnessM = measureNoiseM(parts, eleM);
  const coarseRoughnessM = measureRoughnessM(parts, COARSE_BIN_COUNT) ?? Infinity;
  const driftM = Math.min(roughnessM, coarseRoughnessM / COARSE_DRIFT_RATIO);
  const radiusS = SMOOTHING_S_PER_ROUGHNESS_M * (roughnessM - CLEAN_ROUGHNESS_M);
  const reversalM =
    MIN_REVERSAL_M +
    REVERSAL_PER_CLEAN_ROUGHNESS * Math.min(roughnessM, CLEAN_ROUGHNESS_M) +
    REVERSAL_PER_DRIFT * Math.max(0, driftM - CLEAN_ROUGHNESS_M);
  return {
    roughnessM,
    radiusS: Math.min(radiusS, MAX_SMOOTHING_RADIUS_S),
    reversalM: Math.min(reversalM, MAX_REVERSAL_M),
  };
}
