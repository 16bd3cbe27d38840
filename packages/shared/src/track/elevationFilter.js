import { maxBy } from 'es-toolkit/array';
import { mean } from 'es-toolkit/math';
import { MIN_REVERSAL_M } from './AscentAccumulator.js';

export const BIN_DURATION_S = 5;
// Drift looks at least `driftRatio` times as rough in the means of `width` bins. Uncorrelated noise
// looks smoother there.
const COARSE_SCALES = [
  { width: 2, driftRatio: 1.1 },
  { width: 4, driftRatio: 1.4 },
];
const MIN_NOISE_SAMPLE_COUNT = 12;
const MAX_NOISE_SAMPLE_COUNT = 400;

// Barometers and terrain models stay below this roughness, and GPS altitude lies at 0.25 to 1.3 m.
const CLEAN_ROUGHNESS_M = 0.15;
// Rolling terrain at speed looks this rough too, but is smooth from one point to the next.
const MAX_TERRAIN_ROUGHNESS_M = 0.35;
const MAX_BIN_PER_POINT_ROUGHNESS = 2.5;
const SMOOTHING_S_PER_DRIFT_M = 150;
// Smoothing reduces uncorrelated noise to this roughness.
const SMOOTHED_ROUGHNESS_M = 0.19;
const MAX_SMOOTHING_RADIUS_S = 30;
const REVERSAL_PER_CLEAN_ROUGHNESS = 10;
const REVERSAL_PER_DRIFT = 60;
const MAX_REVERSAL_M = 27;

const SLOPE_BIN_COUNT = 3;
// Longer repeats look smooth at every scale above.
const MAX_REPEAT_BIN_COUNT = 36;
const MIN_REPEAT_CORRELATION = 0.55;

const DIFFERENCE_TERM_COUNT = 5;

/** An eighth of the fourth difference of the values from `index` that are `spacing` apart. */
const getFourthDifference = (values, index, spacing) =>
  (values[index] + values[index + 4 * spacing]) / 8 -
  (values[index + spacing] + values[index + 3 * spacing]) / 2 +
  0.75 * values[index + 2 * spacing];

/**
 * The interquartile mean of the fourth difference of the means of `width` bins, which is near 0 for
 * real terrain; null with too few bins. Bins further apart than usual are scaled as a random walk is.
 */
function measureRoughnessM(parts, width) {
  const spanCount = DIFFERENCE_TERM_COUNT * width;
  const binCount = parts.reduce((sum, { times }) => sum + times.length, 0);
  const stride = Math.ceil(binCount / MAX_NOISE_SAMPLE_COUNT);
  const samplesM = [];
  for (const { times, elevationsM } of parts) {
    for (let index = 0; index + spanCount <= times.length; index += stride) {
      let sumM = 0;
      for (let offset = 0; offset < width; offset++) {
        sumM += getFourthDifference(elevationsM, index + offset, width);
      }
      const intervalS = (times[index + spanCount - 1] - times[index]) / (spanCount - 1);
      samplesM.push(Math.abs(sumM / width) / Math.sqrt(Math.max(1, intervalS / BIN_DURATION_S)));
    }
  }
  if (samplesM.length < MIN_NOISE_SAMPLE_COUNT * width) return null;
  const quarterCount = samplesM.length >> 2;
  return mean(new Float64Array(samplesM).sort().subarray(quarterCount, -quarterCount));
}

/** The mean fourth difference of single points, each counted up to 1 m. */
function measurePointRoughnessM(eleM) {
  const stride = Math.ceil(eleM.length / MAX_NOISE_SAMPLE_COUNT);
  const samplesM = [];
  for (let index = 0; index < eleM.length; index += stride) {
    const differenceM = getFourthDifference(eleM, index, 1);
    if (!Number.isNaN(differenceM)) samplesM.push(Math.min(1, Math.abs(differenceM)));
  }
  return samplesM.length > 0 ? mean(samplesM) : Infinity;
}

function measureNoiseM(parts, eleM) {
  const roughnessM = measureRoughnessM(parts, 1) ?? 0;
  if (roughnessM <= CLEAN_ROUGHNESS_M || roughnessM > MAX_TERRAIN_ROUGHNESS_M) return roughnessM;
  return Math.min(roughnessM, MAX_BIN_PER_POINT_ROUGHNESS * measurePointRoughnessM(eleM));
}

/** Whether the slope reverses and returns in a rhythm, as on hill repeats or a circuit. Drift has none. */
function isPeriodic(parts) {
  const { elevationsM } = maxBy(parts, part => part.times.length);
  const startIndex = Math.max(0, (elevationsM.length - MAX_NOISE_SAMPLE_COUNT) >> 1);
  const slopes = elevationsM
    .slice(startIndex + SLOPE_BIN_COUNT, startIndex + MAX_NOISE_SAMPLE_COUNT)
    .map((elevationM, index) => elevationM - elevationsM[startIndex + index]);
  function sumProducts(lag) {
    let sum = 0;
    for (let index = lag; index < slopes.length; index += 2)
      sum += slopes[index] * slopes[index - lag];
    return sum;
  }
  const limit = MIN_REPEAT_CORRELATION * sumProducts(0);
  let lag = SLOPE_BIN_COUNT;
  while (sumProducts(lag) >= -limit) if (++lag > MAX_REPEAT_BIN_COUNT / 2) return false;
  while (sumProducts(lag) <= limit) if (++lag > MAX_REPEAT_BIN_COUNT) return false;
  return true;
}

/** The part of `roughnessM` that does not average out. Terrain inflates it, so the lowest estimate counts. */
function measureDriftM(parts, roughnessM) {
  if (roughnessM <= CLEAN_ROUGHNESS_M || isPeriodic(parts)) return 0;
  const estimatesM = COARSE_SCALES.map(({ width, driftRatio }) => {
    const excess = (measureRoughnessM(parts, width) ?? Infinity) ** 2 - roughnessM ** 2 / width;
    return Math.sqrt(Math.max(0, excess) / (driftRatio ** 2 - 1 / width));
  });
  return Math.min(roughnessM, ...estimatesM);
}

/**
 * The smoothing radius and reversal threshold for `eleM`, whose unbroken `parts` are bins
 * `{times, elevationsM}`. Smoothing removes uncorrelated noise, so only drift raises the threshold.
 */
export function chooseElevationFilter(parts, eleM) {
  const roughnessM = measureNoiseM(parts, eleM);
  const driftM = measureDriftM(parts, roughnessM);
  const radiusS = Math.max(
    SMOOTHING_S_PER_DRIFT_M * (driftM - CLEAN_ROUGHNESS_M) - BIN_DURATION_S,
    (BIN_DURATION_S / 2) * ((roughnessM / SMOOTHED_ROUGHNESS_M) ** 2 - 1),
  );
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
