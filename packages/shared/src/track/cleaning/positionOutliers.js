import {
  computeDistanceM,
  getMetresPerLongitude,
  METRES_PER_DEGREE,
  wrapLongitude,
} from '../../calc/geo.js';
import { JUMP_SPEED_RATIO, MIN_JUMP_M, MIN_JUMP_SPEEDS_MPS } from './jumpLimits.js';

// Jumps have returned to the path once their sum is less than this share of their lengths, and
// no more than the athlete can have travelled meanwhile.
const MAX_RETURN_FRACTION = 1 / 3;
const MAX_EXCURSION_S = 600;
const MAX_EXCURSION_JUMP_S = 120;
// Between sparse fixes, a single wrong one takes minutes.
const MAX_COUNTED_STEP_S = 30;
const MAX_EXCURSION_JUMP_COUNT = 16;
// Jumps with more than this many times the first one's length of ordinary path in between are unrelated.
const MAX_PATH_PER_JUMP_LENGTH = 4;

const MIN_WRONG_FIX_OFFSET_M = 100;
const MAX_WRONG_FIX_STEP_COUNT = 3;
const MAX_WRONG_FIX_S = 120;

function extendJump(jump, index, stepM, durationS) {
  jump.endIndex = index;
  jump.indexes.push(index);
  jump.lengthM += stepM;
  jump.durationS += durationS;
}

/**
 * Adds the long step from `startIndex` to `index` to `jumps` if it is faster than `limitMps`, and
 * returns whether it is. One that only the repeated positions before it explain, as after a tunnel,
 * is added as doubtful: it can be one half of an excursion, but proves none.
 */
function addJumpStep({ t, stepsM, jumps }, startIndex, index, limitMps, pathM) {
  const stepM = stepsM[index];
  const previous = jumps[jumps.length - 1];
  const followsJump = previous?.endIndex === startIndex && !previous.isDoubtful;
  const followsRepeats = stepsM[index - 1] === 0;
  const durationS = Math.max(1, t[index] - t[followsRepeats ? index - 1 : startIndex]);
  if (stepM <= limitMps * durationS) return false;
  const isCertain =
    stepM > limitMps * (t[index] - t[startIndex]) ||
    stepsM[index + 1] > Math.max(MIN_JUMP_M, limitMps * (t[index + 1] - t[index])) ||
    (followsJump && previous.indexes.length === 1);
  if (!followsJump || !isCertain) {
    jumps.push({
      startIndex,
      pathM,
      lengthM: 0,
      durationS: 0,
      indexes: [],
      isDoubtful: !isCertain,
    });
  }
  extendJump(jumps[jumps.length - 1], index, stepM, durationS);
  return isCertain;
}

/**
 * Each run of consecutive steps that are too fast for the sport and for the step before them.
 * `pathM` is the length of the ordinary steps up to it, and the result's that of all.
 */
function listJumps(t, stepsM, sport) {
  const minSpeedMps = MIN_JUMP_SPEEDS_MPS[sport];
  const minJumpM = Math.max(MIN_JUMP_M, minSpeedMps);
  const track = { t, stepsM, jumps: [] };
  let pathM = 0;
  let advanceIndex = stepsM.indexOf(0);
  let ordinaryStartIndex = advanceIndex;
  let ordinaryEndIndex = advanceIndex;
  for (let index = advanceIndex + 1, { length } = t; index < length; index++) {
    const stepM = stepsM[index];
    if (!(stepM > 0)) continue;
    const startIndex = advanceIndex;
    advanceIndex = index;
    if (stepM > minJumpM && stepM > minSpeedMps * (t[index] - t[index - 1])) {
      const ordinaryS = Math.max(1, t[ordinaryEndIndex] - t[ordinaryStartIndex]);
      const limitMps = Math.max(
        minSpeedMps,
        (JUMP_SPEED_RATIO * stepsM[ordinaryEndIndex]) / ordinaryS,
      );
      if (addJumpStep(track, startIndex, index, limitMps, pathM)) continue;
    }
    pathM += stepM;
    ordinaryStartIndex = startIndex;
    ordinaryEndIndex = index;
  }
  return { jumps: track.jumps, pathM };
}

/** How many of `jumps`, from the first, lead away from the path and back to it; 0 if none do. */
function countExcursionJumps({ t, lat, lon }, jumps, sport) {
  const [first] = jumps;
  const metresPerLongitude = getMetresPerLongitude(lat[first.startIndex]);
  const sum = { northM: 0, eastM: 0, lengthM: 0, durationS: 0, reachM: MIN_WRONG_FIX_OFFSET_M };
  let doubtfulCount = 0;
  let reachableCount = 0;
  for (const [position, jump] of jumps.entries()) {
    const { startIndex, endIndex, lengthM, durationS, pathM, isDoubtful } = jump;
    sum.northM += (lat[endIndex] - lat[startIndex]) * METRES_PER_DEGREE;
    sum.eastM += wrapLongitude(lon[endIndex] - lon[startIndex]) * metresPerLongitude;
    sum.lengthM += lengthM;
    sum.durationS += Math.min(durationS, MAX_COUNTED_STEP_S * jump.indexes.length);
    sum.reachM +=
      MIN_JUMP_SPEEDS_MPS[sport] * (isDoubtful ? durationS : t[endIndex] - t[startIndex]);
    if (isDoubtful) doubtfulCount++;
    const spanS = t[endIndex] - t[first.indexes[0]];
    if (doubtfulCount > 1 || sum.durationS > MAX_EXCURSION_JUMP_S || spanS > MAX_EXCURSION_S) break;
    const offsetM = Math.hypot(sum.northM, sum.eastM);
    const isRelated = pathM - first.pathM <= MAX_PATH_PER_JUMP_LENGTH * first.lengthM;
    if (!isRelated || offsetM >= MAX_RETURN_FRACTION * sum.lengthM) continue;
    if (offsetM < sum.reachM) return position + 1;
    // Wrong fixes that scatter around one spot do not follow the athlete, who goes on meanwhile.
    const reachM = Math.min(
      MIN_JUMP_SPEEDS_MPS[sport] * spanS,
      MAX_RETURN_FRACTION * first.lengthM,
    );
    if (offsetM < reachM) reachableCount ||= position + 1;
  }
  return reachableCount;
}

/**
 * Whether the doubtful jump at `position` and the next one lead straight back to their start. A logger
 * that repeats every position does that at a turn, but has further such jumps on either side.
 */
function isExcursionInStop({ lat, lon }, jumps, position) {
  const [before, out, back, after] = [-1, 0, 1, 2].map(offset => jumps[position + offset]);
  const isJoined = (first, second) => Boolean(first) && first.endIndex === second?.startIndex;
  if (!isJoined(out, back) || isJoined(before, out) || isJoined(back, after)) return false;
  const [from, to] = [out.startIndex, back.endIndex];
  return (
    computeDistanceM(lat[from], lon[from], lat[to], lon[to]) < MAX_RETURN_FRACTION * out.lengthM
  );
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
    !jump.isDoubtful &&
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
    const isDoubtful = jump.isDoubtful && jumps[position + 1]?.isDoubtful !== false;
    if (isDoubtful && !isExcursionInStop(series, jumps, position)) continue;
    const candidates = jumps.slice(position, position + MAX_EXCURSION_JUMP_COUNT);
    const jumpCount = isDoubtful ? 2 : countExcursionJumps(series, candidates, sport);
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
