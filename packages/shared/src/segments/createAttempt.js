import { clamp } from 'es-toolkit/math';
import { measureDistanceM, measureEdgeDistanceM } from './plane.js';
import { MAX_CHECKPOINT_SPACING_M } from './segmentGeometry.js';
import { getMaxMissCount, MATCH_RADIUS_M } from './segmentRules.js';

// Points closer than this to the previous one are skipped, so a stop counts as one point.
const MIN_STEP_M = 5;

// Without this limit, parts of several laps could add up to one effort.
const MAX_LENGTH_RATIO = 1.5;

/** Adds `value` to `tails`, whose length is that of the longest increasing subsequence so far. */
function extendSubsequence(tails, value) {
  let high = tails.length;
  // `tails` holds increasing integers, so a value near the last one belongs near the end.
  let low = high > 0 ? clamp(high - 1 - tails[high - 1] + value, 0, high) : 0;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (tails[middle] < value) low = middle + 1;
    else high = middle;
  }
  tails[low] = value;
}

/**
 * Compares a track, fed edge by edge from `startPoint`, with a segment's `checkpoints`. Only those
 * that are passed in order count as covered, which rules out the wrong direction round a loop.
 */
export function createAttempt(checkpoints, startPoint) {
  const lengthM = checkpoints.length * MAX_CHECKPOINT_SPACING_M;
  const coveredTails = [];
  let lastPoint = startPoint;
  let trackLengthM = 0;
  let pointCount = 0;
  let offRouteCount = 0;
  let odometerPoint = startPoint;
  let onRouteDistanceM = 0;

  /** Returns whether the edge comes near any checkpoint. */
  function coverCheckpoints(from, to) {
    const reachM = MATCH_RADIUS_M + measureDistanceM(from, to);
    let isNear = false;
    for (let index = 0; index < checkpoints.length; index++) {
      const checkpoint = checkpoints[index];
      const distanceM = measureDistanceM(to, checkpoint);
      if (distanceM > reachM) {
        // By the triangle inequality, the checkpoints that are skipped are out of reach too.
        index += Math.floor((distanceM - reachM) / MAX_CHECKPOINT_SPACING_M);
      } else if (
        distanceM <= MATCH_RADIUS_M ||
        measureEdgeDistanceM(from, to, checkpoint) <= MATCH_RADIUS_M
      ) {
        extendSubsequence(coveredTails, index);
        isNear = true;
      }
    }
    return isNear;
  }

  // Steps as long as the radius keep GPS drift out of the distance.
  function advanceOdometer(point) {
    const stepM = measureDistanceM(odometerPoint, point);
    if (stepM < MATCH_RADIUS_M) return;
    onRouteDistanceM += stepM;
    odometerPoint = point;
  }

  return {
    /** Follows `edge` up to `endPoint`, which is never skipped if it is given. */
    addEdge(edge, endPoint) {
      const point = endPoint ?? edge.to;
      const stepM = measureDistanceM(lastPoint, point);
      if (!endPoint && stepM < MIN_STEP_M) return;
      trackLengthM += stepM;
      pointCount++;
      if (coverCheckpoints(edge.from === edge.to ? point : lastPoint, point))
        advanceOdometer(point);
      else offRouteCount++;
      lastPoint = point;
    },

    isAbandoned: () =>
      onRouteDistanceM > lengthM * MAX_LENGTH_RATIO || offRouteCount * MIN_STEP_M > lengthM,

    isMatch: () =>
      checkpoints.length - coveredTails.length <= getMaxMissCount(checkpoints.length) &&
      offRouteCount <= getMaxMissCount(pointCount),

    getProgress: () => ({ coveredM: coveredTails.length * MAX_CHECKPOINT_SPACING_M, trackLengthM }),
  };
}
