import {
  computeDistanceM,
  getMetresPerLongitude,
  METRES_PER_DEGREE,
  wrapLongitude,
} from '../../calc/geo.js';
import { JUMP_SPEED_RATIO, MIN_JUMP_M, MIN_JUMP_SPEEDS_MPS } from './jumpLimits.js';

// Jumps have returned to the path once their sum is less than this share of their lengths.
const MAX_RETURN_FRACTION = 1 / 3;
const MAX_EXCURSION_S = 600;
const MAX_EXCURSION_JUMP_S = 120;
const MAX_EXCURSION_JUMP_COUNT = 16;
// Jumps with more than this many times the first one's length of ordinary path in between are unrelated.
const MAX_PATH_PER_JUMP_LENGTH = 4;

const MIN_WRONG_FIX_OFFSET_M = 100;
const MAX_WRONG_FIX_STEP_COUNT = 3;
const MAX_WRONG_FIX_S = 120;

/**
 * Each run of consecutive steps that are too fast for the sport and for the step before them.
 * `pathM` is the length of the ordinary steps up to it, and the result's that of all.
 */
function listJumps(t, stepsM, sport) {
  const minSpeedMps = MIN_JUMP_SPEEDS_MPS[sport];
  const minJumpM = MIN_JUMP_M;
  const jumps = [];
  let pathM = 0;
  // A repeated position is no new fix, so a step takes the time since the latest advance.
  let advanceIndex = stepsM.indexOf(0);
  let ordinaryStartIndex = advanceIndex;
  let ordinaryEndIndex = advanceIndex;
  for (let index = advanceIndex + 1, { length } = t; index < length; index++) {
    const stepM = stepsM[index];
    if (!(stepM > 0)) continue;
    const startIndex = advanceIndex;
    advanceIndex = index;
    if (stepM > minJumpM) {
      const jump = jumps[jumps.length - 1];
      const followsJump = jump?.endIndex === startIndex;
      // That time explains neither the way back from a wrong position nor the first of many jumps.
      const ignoresRepeats =
        stepsM[index - 1] === 0 &&
        ((followsJump && jump.indexes.length === 1) ||
          stepsM[index + 1] > Math.max(minJumpM, minSpeedMps * (t[index + 1] - t[index])));
      const durationS = Math.max(1, t[index] - t[ignoresRepeats ? index - 1 : startIndex]);
      const ordinaryS = Math.max(1, t[ordinaryEndIndex] - t[ordinaryStartIndex]);
      const limitMps = (JUMP_SPEED_RATIO * stepsM[ordinaryEndIndex]) / ordinaryS;
      if (stepM > Math.max(minSpeedMps, limitMps) * durationS) {
        if (!followsJump) jumps.push({ startIndex, pathM, lengthM: 0, durationS: 0, indexes: [] });
        extendJump(jumps[jumps.length - 1], index, stepM, durationS);
        continue;
      }
    }
    pathM += stepM;
    ordinaryStartIndex = startIndex;
    ordinaryEndIndex = index;
  }
  return { jumps, pathM };
}

function extendJump(jump, index, stepM, durationS) {
  jump.endIndex = index;
  jump.indexes.push(index);
  jump.lengthM += stepM;
  jump.durationS += durationS;
}

/** How many of `jumps`, from the first, lead away from the path and back to it; 0 if none do. */
function countExcursionJumps({ t, lat, lon }, jumps) {
  const [first] = jumps;
  const metresPerLongitude = getMetresPerLongitude(lat[first.startIndex]);
  const sum = { northM: 0, eastM: 0, lengthM: 0, durationS: 0 };
  for (const [position, { startIndex, endIndex, lengthM, durationS, pathM }] of jumps.entries()) {
    sum.northM += (lat[endIndex] - lat[startIndex]) * METRES_PER_DEGREE;
    sum.eastM += wrapLongitude(lon[endIndex] - lon[startIndex]) * metresPerLongitude;
    sum.lengthM += lengthM;
    sum.durationS += durationS;
    const spanS = t[endIndex] - t[first.indexes[0]];
    if (sum.durationS > MAX_EXCURSION_JUMP_S || spanS > MAX_EXCURSION_S) break;
    const hasReturned = Math.hypot(sum.northM, sum.eastM) < MAX_RETURN_FRACTION * sum.lengthM;
    const isRelated = pathM - first.pathM <= MAX_PATH_PER_JUMP_LENGTH * first.lengthM;
    if (hasReturned && isRelated) return position + 1;
  }
  return 0;
}

/**
 * Whether the positions between `jump` and the end of the track at `edgeIndex`, which cover `pathM`,
 * are stale or unsettled fixes.
 */
function isWrongEdge({ t, lat, lon }, jump, edgeIndex, pathM) {
  const { startIndex, endIndex, indexes } = jump;
  const offsetM = computeDistanceM(lat[startIndex], lon[startIndex], lat[endIndex], lon[endIndex]);
  const isBrief = Math.abs(t[endIndex] - t[edgeIndex]) <= MAX_WRONG_FIX_S;
  return (
    indexes.length <= MAX_WRONG_FIX_STEP_COUNT &&
    offsetM >= Math.max(MIN_WRONG_FIX_OFFSET_M, 2 * pathM) &&
    (isBrief || pathM <= MIN_WRONG_FIX_OFFSET_M)
  );
}

/**
 * The faults of a track's positions. `excursions`, `[{startIndex, endIndex, jumpIndexes}]`, leave the
 * path and return to it. The positions before `startIndex` and from `endIndex` are wrong fixes.
 */
export function findPositionOutliers(series, stepsM, sport) {
  const { jumps, pathM } = listJumps(series.t, stepsM, sport);
  const firstIndex = stepsM.indexOf(0);
  const lastIndex = stepsM.length - 1;
  const outliers = { excursions: [], startIndex: 0, endIndex: stepsM.length };
  for (let position = 0; position < jumps.length; position++) {
    const jump = jumps[position];
    const candidates = jumps.slice(position, position + MAX_EXCURSION_JUMP_COUNT);
    const jumpCount = countExcursionJumps(series, candidates);
    const remainingM = pathM - jump.pathM;
    if (jumpCount > 0) {
      const jumpIndexes = candidates.slice(0, jumpCount).flatMap(({ indexes }) => indexes);
      let startIndex = jumpIndexes[0] - 1;
      while (Number.isNaN(stepsM[startIndex])) startIndex--;
      outliers.excursions.push({ startIndex, endIndex: jumpIndexes.at(-1), jumpIndexes });
      position += jumpCount - 1;
    } else if (jump.pathM < remainingM) {
      if (isWrongEdge(series, jump, firstIndex, jump.pathM)) outliers.startIndex = jump.endIndex;
    } else if (jump.pathM > remainingM && isWrongEdge(series, jump, lastIndex, remainingM)) {
      [outliers.endIndex] = jump.indexes;
      break;
    }
  }
  return outliers;
}
