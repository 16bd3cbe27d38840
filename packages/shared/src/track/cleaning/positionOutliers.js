import { sumBy } from 'es-toolkit/math';
import { computeDistanceM } from '../../calc/geo.js';
import { IMPOSSIBLE_SPEED_MPS } from '../../constants/sports.js';
import { MAX_SAMPLE_INTERVAL_S } from '../../constants/training.js';
import { JUMP_SPEED_RATIO, MIN_JUMP_M, MIN_JUMP_SPEEDS_MPS } from './jumpLimits.js';
import {
  addVectors,
  getCosine,
  getLength,
  measureOffset,
  measureVelocity,
  scaleVector,
} from './vectors.js';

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

// Jumps that follow each other within this time belong to one fault.
const MAX_CLUSTER_INTERVAL_S = 10;
// A later jump of more than this many times their length belongs to another.
const MAX_RELATED_JUMP_RATIO = 4;
// A gap undoes a jump if the way across it is shorter without the jump, by this share of its length.
const MIN_SHORTCUT_FRACTION = 0.25;

const MIN_WRONG_FIX_OFFSET_M = 100;
const MAX_WRONG_FIX_STEP_COUNT = 3;
const MAX_WRONG_FIX_S = 120;

const listJumpIndexes = jumps => jumps.flatMap(({ indexes }) => indexes);

const leadsAway = (series, { startIndex, endIndex, lengthM, isDoubtful }) =>
  !isDoubtful &&
  getLength(measureOffset(series, startIndex, endIndex)) >= MAX_RETURN_FRACTION * lengthM;

function extendJump(jump, index, stepM, durationS) {
  jump.endIndex = index;
  jump.indexes.push(index);
  jump.lengthM += stepM;
  jump.durationS += durationS;
  jump.countedS += Math.min(durationS, MAX_COUNTED_STEP_S);
}

/**
 * Adds the long step from `startIndex` to `index` to `jumps` if it is faster than `limitMps`, and
 * returns whether it is. One that only the repeated positions before it explain, as after a tunnel,
 * is added as doubtful: it can be one half of an excursion, but proves none. The step before it
 * starts at `linkIndex`.
 */
function addJumpStep(track, [linkIndex, startIndex, index], limitMps, pathM) {
  const { t, stepsM, jumps } = track;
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
  // The turning point of an excursion can lie within a long step, whose mean speed is then possible.
  const linkS = t[startIndex] - t[linkIndex];
  const isLinked =
    isCertain &&
    previous?.endIndex === linkIndex &&
    linkS > MAX_CLUSTER_INTERVAL_S &&
    leadsAway(track, previous);
  if (isLinked) extendJump(previous, startIndex, stepsM[startIndex], linkS);
  else if (!followsJump || !isCertain) {
    jumps.push({
      startIndex,
      pathM,
      lengthM: 0,
      durationS: 0,
      countedS: 0,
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
function listJumps(series, stepsM, sport) {
  const { t } = series;
  const minSpeedMps = MIN_JUMP_SPEEDS_MPS[sport];
  const minJumpM = Math.max(MIN_JUMP_M, minSpeedMps);
  const track = { ...series, stepsM, jumps: [] };
  let pathM = 0;
  let advanceIndex = stepsM.indexOf(0);
  let ordinaryStartIndex = advanceIndex;
  let ordinaryEndIndex = advanceIndex;
  let startIndex = advanceIndex;
  let jumpIndex = -1;
  for (let index = advanceIndex + 1, { length } = t; index < length; index++) {
    const stepM = stepsM[index];
    if (!(stepM > 0)) continue;
    const linkIndex = startIndex;
    startIndex = advanceIndex;
    advanceIndex = index;
    if (stepM > minJumpM && stepM > minSpeedMps * (t[index] - t[index - 1])) {
      const ordinaryS = Math.max(1, t[ordinaryEndIndex] - t[ordinaryStartIndex]);
      // A turn is a change of velocity too, so a step that turns needs less speed to be a jump.
      const cosine = getCosine(
        measureOffset(series, ordinaryStartIndex, ordinaryEndIndex),
        measureOffset(series, startIndex, index),
      );
      // The athlete may have turned since a run of jumps began.
      const ratio =
        JUMP_SPEED_RATIO - 1 + (startIndex === jumpIndex ? Math.min(0, cosine) : cosine);
      const limitMps = Math.max(minSpeedMps, (ratio * stepsM[ordinaryEndIndex]) / ordinaryS);
      if (addJumpStep(track, [linkIndex, startIndex, index], limitMps, pathM)) {
        jumpIndex = index;
        continue;
      }
    }
    pathM += stepM;
    // The step after a jump can be the turning point of an excursion, whose speed is not the athlete's.
    if (startIndex === jumpIndex) continue;
    ordinaryStartIndex = startIndex;
    ordinaryEndIndex = index;
  }
  return { jumps: track.jumps, pathM };
}

/** How many of `jumps`, from the first, lead away from the path and back to it; 0 if none do. */
function countExcursionJumps(series, jumps, sport) {
  const { t } = series;
  const [first] = jumps;
  const sum = { offset: [0, 0], lengthM: 0, durationS: 0, reachM: MIN_WRONG_FIX_OFFSET_M };
  const velocity = measureVelocity(series, first.startIndex, -1);
  let doubtfulCount = 0;
  let reachableCount = 0;
  // The jumps of a later, larger fault cancel each other, and say nothing about those before them.
  let faultLengthM = Infinity;
  for (const [position, jump] of jumps.entries()) {
    const { startIndex, endIndex, lengthM, durationS, pathM, isDoubtful } = jump;
    const isSeparate = t[startIndex] - t[jumps[position - 1]?.endIndex] > MAX_CLUSTER_INTERVAL_S;
    if (isSeparate && lengthM > MAX_RELATED_JUMP_RATIO * sum.lengthM) {
      faultLengthM = Math.min(faultLengthM, sum.lengthM);
    }
    sum.offset = addVectors(
      sum.offset,
      measureOffset(series, startIndex, endIndex, first.startIndex),
    );
    sum.lengthM += lengthM;
    sum.durationS += jump.countedS;
    sum.reachM +=
      MIN_JUMP_SPEEDS_MPS[sport] * (isDoubtful ? durationS : t[endIndex] - t[startIndex]);
    if (isDoubtful) doubtfulCount++;
    const spanS = t[endIndex] - t[first.indexes[0]];
    if (doubtfulCount > 1 || sum.durationS > MAX_EXCURSION_JUMP_S || spanS > MAX_EXCURSION_S) break;
    const offsetM = getLength(sum.offset);
    const isRelated = pathM - first.pathM <= MAX_PATH_PER_JUMP_LENGTH * first.lengthM;
    // The path to return to can also be where the athlete has got to meanwhile.
    const onwardOffset = addVectors(sum.offset, scaleVector(velocity, -sum.durationS));
    const missM = Math.min(offsetM, getLength(onwardOffset) || Infinity);
    if (!isRelated || missM >= MAX_RETURN_FRACTION * Math.min(sum.lengthM, faultLengthM)) continue;
    if (offsetM < sum.reachM) return position + 1;
    // Wrong fixes that scatter around one spot do not follow the athlete, who goes on meanwhile.
    const reachM = Math.min(
      IMPOSSIBLE_SPEED_MPS[sport] * spanS,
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

/** The leading `jumps` that are certain and follow closely on each other. */
function selectCluster(t, jumps) {
  const count = jumps.findIndex(
    ({ startIndex, isDoubtful }, position) =>
      isDoubtful || t[startIndex] - t[jumps[position - 1]?.endIndex] > MAX_CLUSTER_INTERVAL_S,
  );
  return count < 0 ? jumps : jumps.slice(0, count);
}

/**
 * The index of the ordinary step that undoes `offset`, from `index` in `direction` up to `limitIndex`;
 * -1 if none does. Across a pause or a signal gap, one half of an excursion has a possible speed.
 */
function findReturnStepIndex(series, stepsM, offset, { index, direction, limitIndex, isSuspect }) {
  const { t } = series;
  const offsetM = getLength(offset);
  const startS = t[index];
  for (let pathM = 0; pathM <= MAX_PATH_PER_JUMP_LENGTH * offsetM;) {
    let otherIndex = index + direction;
    while (Number.isNaN(stepsM[otherIndex])) otherIndex += direction;
    if ((otherIndex - limitIndex) * direction > 0) break;
    if (Math.abs(t[index] - startS) > MAX_EXCURSION_JUMP_S) break;
    const [fromIndex, toIndex] = direction > 0 ? [index, otherIndex] : [otherIndex, index];
    const stepM = stepsM[toIndex];
    const durationS = t[toIndex] - t[fromIndex];
    const restM = getLength(addVectors(offset, measureOffset(series, fromIndex, toIndex)));
    const isReturn =
      durationS > MAX_CLUSTER_INTERVAL_S && restM < MAX_RETURN_FRACTION * (offsetM + stepM);
    // The athlete can have gone anywhere in a gap, and nothing confirms the fixes between it and a jump.
    const canHideReturn =
      durationS > MAX_SAMPLE_INTERVAL_S &&
      ((isSuspect && pathM === 0) || restM < stepM - MIN_SHORTCUT_FRACTION * offsetM);
    if (isReturn || canHideReturn) return toIndex;
    pathM += stepM;
    index = otherIndex;
  }
  return -1;
}

/**
 * The indexes of the steps of the excursion that `cluster` forms with one ordinary step between
 * `minIndex` and `maxIndex`; null if it forms none.
 */
function completeExcursion(series, stepsM, cluster, [minIndex, maxIndex]) {
  const offset = cluster
    .map(jump => measureOffset(series, jump.startIndex, jump.endIndex))
    .reduce(addVectors);
  const jumpIndexes = listJumpIndexes(cluster);
  const speedMps = sumBy(cluster, jump => jump.lengthM) / sumBy(cluster, jump => jump.durationS);
  const isBrief = jumpIndexes.length <= MAX_WRONG_FIX_STEP_COUNT;
  const [startIndex, endIndex] = [cluster[0].startIndex, cluster.at(-1).endIndex];
  // A real descent is many fast steps too, but its other end joins the path without a sudden change.
  const isSuspect = (index, direction) =>
    isBrief || speedMps > JUMP_SPEED_RATIO * getLength(measureVelocity(series, index, direction));
  const stepIndex = [
    { index: endIndex, direction: 1, limitIndex: maxIndex, isSuspect: isSuspect(startIndex, -1) },
    { index: startIndex, direction: -1, limitIndex: minIndex, isSuspect: isSuspect(endIndex, 1) },
  ]
    .map(search => findReturnStepIndex(series, stepsM, offset, search))
    .find(index => index >= 0);
  return stepIndex ? [stepIndex, ...jumpIndexes].sort((a, b) => a - b) : null;
}

/**
 * The faults of a track's positions. `excursions`, `[{startIndex, endIndex, jumpIndexes}]`, leave the
 * path and return to it. The positions before `startIndex` and from `endIndex` are wrong fixes.
 */
export function findPositionOutliers(series, stepsM, sport) {
  const { jumps, pathM } = listJumps(series, stepsM, sport);
  const firstIndex = stepsM.indexOf(0);
  const lastIndex = stepsM.length - 1;
  const outliers = { excursions: [], startIndex: 0, endIndex: stepsM.length };
  function addExcursion(jumpIndexes) {
    let startIndex = jumpIndexes[0] - 1;
    while (Number.isNaN(stepsM[startIndex])) startIndex--;
    outliers.excursions.push({ startIndex, endIndex: jumpIndexes.at(-1), jumpIndexes });
  }

  for (let position = 0; position < jumps.length; position++) {
    const jump = jumps[position];
    const isDoubtfulPair = jump.isDoubtful && jumps[position + 1]?.isDoubtful !== false;
    if (isDoubtfulPair && !isExcursionInStop(series, jumps, position)) continue;
    const candidates = jumps.slice(position, position + MAX_EXCURSION_JUMP_COUNT);
    // A doubtful jump is no part of an excursion that is complete without it.
    const isUnrelated =
      jump.isDoubtful &&
      !isDoubtfulPair &&
      countExcursionJumps(series, candidates.slice(1), sport) > 0;
    if (isUnrelated) continue;
    const jumpCount = isDoubtfulPair ? 2 : countExcursionJumps(series, candidates, sport);
    const remainingM = pathM - jump.pathM;
    if (jumpCount > 0) {
      addExcursion(listJumpIndexes(candidates.slice(0, jumpCount)));
      position += jumpCount - 1;
    } else if (jump.pathM < remainingM && isWrongEdge(series, jump, firstIndex, jump.pathM)) {
      outliers.startIndex = jump.endIndex;
    } else if (jump.pathM > remainingM && isWrongEdge(series, jump, lastIndex, remainingM)) {
      [outliers.endIndex] = jump.indexes;
      break;
    } else if (!jump.isDoubtful) {
      const cluster = selectCluster(series.t, candidates);
      const jumpIndexes = completeExcursion(series, stepsM, cluster, [
        Math.max(outliers.startIndex, outliers.excursions.at(-1)?.endIndex ?? 0),
        jumps[position + cluster.length]?.startIndex ?? lastIndex,
      ]);
      if (!jumpIndexes) continue;
      addExcursion(jumpIndexes);
      position += cluster.length - 1;
    }
  }
  return outliers;
}
