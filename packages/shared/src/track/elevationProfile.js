import { createInterpolator } from '../calc/interpolation.js';
import { defineSteps } from '../steps.js';
import { appendClimbs } from './climbs.js';
import { BIN_DURATION_S, chooseElevationFilter } from './elevationFilter.js';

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
  if (radiusS <= 0) return elevationsM;
  // The next bin on either side counts in part, so that a small change of radius changes little.
  const getEdgeWeight = offsetS => Math.max(0, 1 - (offsetS - radiusS) / BIN_DURATION_S) || 0;
  let startIndex = 0;
  let endIndex = 0;
  let sumM = 0;
  return times.map(timeS => {
    while (times[endIndex] <= timeS + radiusS) sumM += elevationsM[endIndex++];
    while (times[startIndex] < timeS - radiusS) sumM -= elevationsM[startIndex++];
    const startWeight = getEdgeWeight(timeS - times[startIndex - 1]);
    const endWeight = getEdgeWeight(times[endIndex] - timeS);
    const edgeSumM =
      startWeight * (elevationsM[startIndex - 1] ?? 0) + endWeight * (elevationsM[endIndex] ?? 0);
    return (sumM + edgeSumM) / (endIndex - startIndex + startWeight + endWeight);
  });
}

/**
 * The cumulative `ascentsM` and `descentsM` at `times`, with `getAscentM(timeS)` and
 * `getDescentM(timeS)`; null without elevations. The filter follows the noise that is measured in
 * `eleM`. `t` must not decrease.
 */
export const buildElevationProfile = defineSteps(function* ({ t, eleM }, breakFlags, sport) {
  const parts = [];
  for (let startIndex = 0; eleM && startIndex < t.length;) {
    const breakIndex = breakFlags.indexOf(1, startIndex + 1);
    const endIndex = breakIndex < 0 ? t.length : Math.min(breakIndex, t.length);
    const part = averageIntoBins(t, eleM, startIndex, endIndex);
    if (part.times.length > 0) parts.push(part);
    startIndex = endIndex;
    yield;
  }
  if (parts.length === 0) return null;

  const { roughnessM, radiusS, reversalM } = chooseElevationFilter(parts, eleM);
  const { minChange, maxRate } = getElevationJumpLimits(sport);
  const profile = {
    times: [].concat(...parts.map(part => part.times)),
    ascentsM: [],
    descentsM: [],
  };
  for (const part of parts) {
    removeLevelShifts(part, { minChange: minChange + JUMP_PER_ROUGHNESS * roughnessM, maxRate });
    const elevationsM = smoothElevations(part, radiusS);
    yield;
    appendClimbs(profile, elevationsM, reversalM);
  }
  return {
    ...profile,
    getAscentM: createInterpolator(profile.times, profile.ascentsM),
    getDescentM: createInterpolator(profile.times, profile.descentsM),
  };
});
