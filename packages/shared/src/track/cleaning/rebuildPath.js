// Each function writes the positions that replace wrong ones into `track`, `{t, lat, lon, sport}`.
import { unzip } from 'es-toolkit/array';
import { clamp, range, sumBy } from 'es-toolkit/math';
import { offsetPosition, wrapLongitude } from '../../calc/geo.js';
import { createInterpolator } from '../../calc/interpolation.js';
import { SERIES_DEFINITIONS } from '../../constants/series.js';
import { MAX_SAMPLE_INTERVAL_S, MIN_MOVING_SPEED_MPS } from '../../constants/training.js';
import { MIN_JUMP_M, MIN_JUMP_SPEEDS_MPS } from './jumpLimits.js';
import {
  addVectors,
  getCosine,
  getLength,
  measureOffset,
  measureVelocity,
  scaleVector,
  subtractVectors,
} from './vectors.js';

// The steps between the jumps are the athlete's if the jumps then need at most this multiple of their speed.
const MAX_SKIPPED_SPEED_RATIO = 1.5;
// A longer excursion can hide several turns.
const MAX_CURVED_S = 45;
const CURVE_SEGMENT_COUNT = 16;
// A stretch that is covered at less than this share of the speed next to it includes a stop.
const MIN_STEADY_SPEED_FRACTION = 0.5;
const MAX_EXTRAPOLATED_S = 5;
const ZERO_VECTOR = [0, 0];

const { scale: DEGREE_SCALE } = SERIES_DEFINITIONS.lon;
const roundDegrees = degrees => Math.round(wrapLongitude(degrees) * DEGREE_SCALE) / DEGREE_SCALE;

function setPosition({ lat, lon }, index, originIndex, [northM, eastM]) {
  const origin = { lat: lat[originIndex], lon: lon[originIndex] };
  const position = offsetPosition(origin, { eastM, northM });
  lat[index] = roundDegrees(position.lat);
  lon[index] = roundDegrees(position.lon);
}

/** As measureVelocity, but null if that is unknown or includes another jump. */
function measureOwnVelocity(track, index, direction) {
  const velocity = measureVelocity(track, index, direction);
  return getLength(velocity) < MIN_JUMP_SPEEDS_MPS[track.sport] ? velocity : null;
}

/** The `{index, offset, durationS, isJump}` of each step of an excursion. */
function listSteps(track, { startIndex, endIndex, jumpIndexes }) {
  const { t, lat } = track;
  const jumpIndexSet = new Set(jumpIndexes);
  const steps = [];
  for (let index = startIndex + 1, previousIndex = startIndex; index <= endIndex; index++) {
    if (Number.isNaN(lat[index])) continue;
    steps.push({
      index,
      offset: measureOffset(track, previousIndex, index, startIndex),
      durationS: t[index] - t[previousIndex],
      isJump: !jumpIndexes || jumpIndexSet.has(index),
    });
    previousIndex = index;
  }
  return steps;
}

const sumOffsets = steps => steps.map(step => step.offset).reduce(addVectors, ZERO_VECTOR);

/** Whether the steps between the jumps follow the athlete at an offset. */
function isDisplacedPath(steps) {
  const jumps = steps.filter(step => step.isJump);
  const maxKeptMps = steps.reduce(
    (maxMps, { isJump, offset, durationS }) =>
      isJump ? maxMps : Math.max(maxMps, getLength(offset) / Math.max(1, durationS)),
    0,
  );
  const reachM =
    MIN_JUMP_M + MAX_SKIPPED_SPEED_RATIO * maxKeptMps * sumBy(jumps, jump => jump.durationS);
  return (
    maxKeptMps > 0 && steps.length >= 2 * jumps.length && getLength(sumOffsets(jumps)) <= reachM
  );
}

/**
 * Moves a displaced path back. Each jump becomes a step at the velocity next to it. Its error grows with
 * its duration and with the change of velocity across it, and so does its share of the remaining way.
 */
function shiftPath(track, { startIndex }, steps, velocities) {
  const jumps = steps.filter(step => step.isJump);
  const keptSteps = steps.filter(step => !step.isJump);
  const skipped = sumOffsets(jumps);
  jumps.forEach((jump, position) => {
    const isOutbound = 2 * position < jumps.length;
    const velocity = velocities[isOutbound ? 0 : 1] ?? ZERO_VECTOR;
    const { offset, durationS } = keptSteps.at(isOutbound ? 0 : -1);
    const change = subtractVectors(scaleVector(offset, 1 / Math.max(1, durationS)), velocity);
    jump.offset = scaleVector(velocity, Math.min(jump.durationS, MAX_EXTRAPOLATED_S));
    jump.weight = (jump.durationS * (MIN_MOVING_SPEED_MPS + getLength(change))) ** 2;
  });
  const remainder = subtractVectors(skipped, sumOffsets(jumps));
  const weightSum = sumBy(jumps, jump => jump.weight) || 1;
  let position = ZERO_VECTOR;
  for (const { index, offset, weight = 0 } of steps.slice(0, -1)) {
    position = addVectors(position, addVectors(offset, scaleVector(remainder, weight / weightSum)));
    setPosition(track, index, startIndex, position);
  }
}

/**
 * Points along the cubic curve to `chord` that leaves and arrives in the directions of `velocities`.
 * The more they differ, the more of `reachM` the curve can use.
 */
function traceCurve(chord, velocities, reachM) {
  if (reachM === 0) return [ZERO_VECTOR, chord];
  const turnFraction = (1 - getCosine(...velocities)) / 2;
  const tangentM = Math.min(reachM, getLength(chord) + turnFraction * reachM);
  const [start, end] = velocities.map(velocity =>
    scaleVector(velocity, tangentM / getLength(velocity)),
  );
  return range(CURVE_SEGMENT_COUNT + 1).map(position => {
    const fraction = position / CURVE_SEGMENT_COUNT;
    return [
      scaleVector(start, fraction * (1 - fraction) ** 2),
      scaleVector(chord, fraction ** 2 * (3 - 2 * fraction)),
      scaleVector(end, fraction ** 2 * (fraction - 1)),
    ].reduce(addVectors);
  });
}

/**
 * Returns `getTravelledM(elapsedS)` for a way of `lengthM` between two speeds. It exceeds neither unless
 * it must. Time that the way does not need is a stop, which lies nearer to the slower end.
 */
function createSchedule(lengthM, durationS, [startMps, endMps]) {
  const maxMps = Math.max(startMps, endMps);
  const meanMps = lengthM / (durationS || Infinity);
  const startShare = maxMps > 0 ? startMps / (startMps + endMps) : 0.5;
  const minMps = Math.min(startMps, endMps);
  if (meanMps < MIN_STEADY_SPEED_FRACTION * (minMps >= MIN_MOVING_SPEED_MPS ? minMps : maxMps)) {
    return elapsedS =>
      clamp(startShare * lengthM, lengthM - maxMps * (durationS - elapsedS), maxMps * elapsedS);
  }
  const spareMps = Math.max(0, maxMps - meanMps);
  const excessMps = clamp((2 * startShare - 1) * meanMps, -spareMps, spareMps);
  return elapsedS => elapsedS * (meanMps + excessMps * (1 - elapsedS / (durationS || 1)));
}

/** Joins both ends along the curve that continues their `velocities`. */
function bridgePath(track, { startIndex, endIndex }, steps, velocities) {
  const { t } = track;
  const durationS = t[endIndex] - t[startIndex];
  const speedsMps = velocities.map(velocity => (velocity ? getLength(velocity) : 0));
  const reachM = durationS <= MAX_CURVED_S ? Math.min(...speedsMps) * durationS : 0;
  const curve = traceCurve(measureOffset(track, startIndex, endIndex), velocities, reachM);
  let lengthM = 0;
  const lengthsM = curve.map(
    (point, position) =>
      (lengthM += getLength(subtractVectors(point, curve[position - 1] ?? point))),
  );
  const interpolators = unzip(curve).map(coordinates => createInterpolator(lengthsM, coordinates));
  const getTravelledM = createSchedule(lengthM, durationS, speedsMps);
  for (const { index } of steps.slice(0, -1)) {
    const travelledM = getTravelledM(t[index] - t[startIndex]);
    setPosition(
      track,
      index,
      startIndex,
      interpolators.map(getCoordinate => getCoordinate(travelledM)),
    );
  }
}

/** Replaces the positions between the ends of `excursion`, `{startIndex, endIndex, jumpIndexes?}`. */
export function rebuildExcursion(track, excursion) {
  const { startIndex, endIndex } = excursion;
  const steps = listSteps(track, excursion);
  const velocities = [
    measureOwnVelocity(track, startIndex, -1),
    measureOwnVelocity(track, endIndex, 1),
  ];
  if (isDisplacedPath(steps)) {
    shiftPath(track, excursion, steps, velocities);
  } else if (steps.every(step => step.durationS <= MAX_SAMPLE_INTERVAL_S)) {
    bridgePath(track, excursion, steps, velocities);
  } else {
    // Time says nothing about the way across a pause or a signal gap.
    for (const degrees of [track.lat, track.lon]) degrees.fill(NaN, startIndex + 1, endIndex);
  }
}

/** Puts the positions between `startIndex` and `endIndex` on a straight line, at a constant speed. */
export function straightenPath(track, { startIndex, endIndex }) {
  const { t, lat } = track;
  const chord = measureOffset(track, startIndex, endIndex);
  for (let index = startIndex + 1; index < endIndex; index++) {
    const fraction = (t[index] - t[startIndex]) / (t[endIndex] - t[startIndex] || 1);
    if (!Number.isNaN(lat[index]))
      setPosition(track, index, startIndex, scaleVector(chord, fraction));
  }
}

/** Continues the path from `index` over the wrong fix next to it, if that is the only one at its end. */
export function extendPath(track, index, direction) {
  const { t } = track;
  const edgeIndex = index + direction;
  const intervalS = t[edgeIndex] - t[index];
  const isBrief =
    [0, t.length - 1].includes(edgeIndex) && Math.abs(intervalS) <= MAX_EXTRAPOLATED_S;
  const velocity = isBrief && measureOwnVelocity(track, index, -direction);
  if (velocity) setPosition(track, edgeIndex, index, scaleVector(velocity, intervalS));
}
