import { mean } from 'es-toolkit/math';
import { createInterpolator } from '../calc/createInterpolator.js';
import { AscentAccumulator, MIN_REVERSAL_M } from './AscentAccumulator.js';

const BIN_DURATION_S = 5;
const COARSE_BIN_COUNT = 4;
// How much rougher drift looks in coarse bins. Uncorrelated noise looks smoother there.
const COARSE_DRIFT_RATIO = 1.5;
const MIN_NOISE_SAMPLE_COUNT = 12;
const MAX_NOISE_SAMPLE_COUNT = 400;

// Barometers and terrain models stay below this roughness, and GPS altitude lies at 0.25 to 1.3 m.
const CLEAN_ROUGHNESS_M = 0.15;
const SMOOTHING_S_PER_ROUGHNESS_M = 150;
const MAX_SMOOTHING_RADIUS_S = 30;
const REVERSAL_PER_CLEAN_ROUGHNESS = 10;
const REVERSAL_PER_DRIFT = 45;
const MAX_REVERSAL_M = 20;

const MIN_JUMP_M = 15;
const JUMP_PER_ROUGHNESS = 30;
const MAX_VERTICAL_SPEEDS_MPS = { ride: 4, other: 10 };
const DEFAULT_MAX_VERTICAL_SPEED_MPS = 1.5;

/** A change beyond `minChange + maxRate × seconds` is a jump. */
export const getElevationJumpLimits = sport => ({
  minChange: MIN_JUMP_M,
  maxRate: MAX_VERTICAL_SPEEDS_MPS[sport] ?? DEFAULT_MAX_VERTICAL_SPEED_MPS,
});

/** The mean time and elevation of each BIN_DURATION_S. The first and last point are bins too. */
function averageIntoBins(t, eleM, startIndex, endIndex) {
  const times = [];
  const elevationsM = [];
  for (let index = startIndex; index < endIndex;) {
    const startS = t[index];
    const endS = startS + BIN_DURATION_S;
    const limitIndex = times.length === 0 || index === endIndex - 1 ? index + 1 : endIndex - 1;
    let sumM = 0;
    let count = 0;
    do {
      const elevationM = eleM[index++];
      if (elevationM === elevationM) {
        sumM += elevationM;
        count++;
      }
    } while (index < limitIndex && t[index] < endS);
    if (count === 0) continue;
    times.push((startS + t[index - 1]) / 2);
    elevationsM.push(sumM / count);
  }
  return { times, elevationsM };
}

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

/** Smoothing removes uncorrelated noise, so only drift needs a higher reversal threshold. */
function chooseFilter(parts) {
  const roughnessM = measureRoughnessM(parts, 1) ?? 0;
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

// Some sources repeat an elevation for up to this long before they update it.
const MAX_UPDATE_INTERVAL_S = 60;

/** Takes lasting jumps, as when an altimeter is calibrated, out of `elevationsM` in place. */
function removeLevelShifts({ times, elevationsM }, { minChange, maxRate }) {
  let shiftM = 0;
  let previousM = elevationsM[0];
  let changeIndex = 0;
  for (let index = 1, { length } = times; index < length; index++) {
    const changeM = elevationsM[index] - previousM;
    previousM = elevationsM[index];
    if (changeM > minChange || changeM < -minChange) {
      const heldS = times[index] - times[changeIndex];
      const intervalS = heldS <= MAX_UPDATE_INTERVAL_S ? heldS : times[index] - times[index - 1];
      if (Math.abs(changeM) > minChange + maxRate * intervalS) {
        // The bin that holds the jump has a mean between both levels, on either side of `index`.
        const levelM = elevationsM[Math.max(0, index - 2)];
        elevationsM.fill(levelM, index - 1, index + 1);
        previousM = elevationsM[++index];
        shiftM = previousM - levelM;
      }
    }
    if (changeM !== 0) changeIndex = index;
    if (shiftM !== 0 && index < length) elevationsM[index] -= shiftM;
  }
}

function smoothElevations({ times, elevationsM }, radiusS) {
  if (radiusS < BIN_DURATION_S) return elevationsM;
  let startIndex = 0;
  let endIndex = 0;
  let sumM = 0;
  return times.map(timeS => {
    while (times[endIndex] <= timeS + radiusS) sumM += elevationsM[endIndex++];
    while (times[startIndex] < timeS - radiusS) sumM -= elevationsM[startIndex++];
    return sumM / (endIndex - startIndex);
  });
}

/** The bin before `endIndex` at which a climb (positive `direction`) or a descent began. */
function findTurningIndex(elevationsM, endIndex, direction) {
  let turningIndex = 0;
  for (let index = 1; index < endIndex; index++) {
    if ((elevationsM[index] - elevationsM[turningIndex]) * direction < 0) turningIndex = index;
  }
  return turningIndex;
}

/** Appends to `profile` the bins of one unbroken part. */
function appendPart(profile, times, elevationsM, reversalM) {
  const accumulator = new AscentAccumulator(reversalM);
  let ascentM = profile.ascentsM.at(-1) ?? 0;
  let descentM = profile.descentsM.at(-1) ?? 0;
  let levelM = elevationsM[0];
  let nextIndex = 0;
  function appendBins(lastIndex, direction) {
    for (; nextIndex <= lastIndex; nextIndex++) {
      const changeM = elevationsM[nextIndex] - levelM;
      if (changeM * direction > 0) {
        if (changeM > 0) ascentM += changeM;
        else descentM -= changeM;
        levelM += changeM;
      }
      profile.times.push(times[nextIndex]);
      profile.ascentsM.push(ascentM);
      profile.descentsM.push(descentM);
    }
  }

  appendBins(0, 0);
  for (let index = 0, { length } = times; index < length; index++) {
    const confirmedM = accumulator.addElevation(elevationsM[index]);
    if (confirmedM === 0) continue;
    // A change is confirmed late, and belongs to the bins since the previous turning point.
    if (nextIndex === 1) appendBins(findTurningIndex(elevationsM, index, confirmedM), -confirmedM);
    appendBins(index, confirmedM);
  }
}

/**
 * The cumulative `ascentsM` and `descentsM` at `times`, with `getAscentM(timeS)` and
 * `getDescentM(timeS)`; null without elevations. The filter follows the noise that is measured in
 * `eleM`. `t` must not decrease.
 */
export function buildElevationProfile({ t, eleM }, breakFlags, sport) {
  const parts = [];
  for (let startIndex = 0; eleM && startIndex < t.length;) {
    const breakIndex = breakFlags.indexOf(1, startIndex + 1);
    const endIndex = breakIndex < 0 ? t.length : Math.min(breakIndex, t.length);
    const part = averageIntoBins(t, eleM, startIndex, endIndex);
    if (part.times.length > 0) parts.push(part);
    startIndex = endIndex;
  }
  if (parts.length === 0) return null;

  const { roughnessM, radiusS, reversalM } = chooseFilter(parts);
  const { minChange, maxRate } = getElevationJumpLimits(sport);
  const profile = { times: [], ascentsM: [], descentsM: [] };
  for (const part of parts) {
    removeLevelShifts(part, { minChange: minChange + JUMP_PER_ROUGHNESS * roughnessM, maxRate });
    appendPart(profile, part.times, smoothElevations(part, radiusS), reversalM);
  }
  return {
    ...profile,
    getAscentM: createInterpolator(profile.times, profile.ascentsM),
    getDescentM: createInterpolator(profile.times, profile.descentsM),
  };
}
