import { copyPoint, isEdgeNear, measureDistanceM } from './plane.js';
import { MAX_CHECKPOINT_SPACING_M } from './segmentGeometry.js';
import { getMaxMissCount, MATCH_RADIUS_M } from './segmentRules.js';

// Points closer than this to the previous one are skipped, so a stop counts as one point.
const MIN_STEP_M = 5;

// Without this limit, parts of several laps could add up to one effort.
const MAX_LENGTH_RATIO = 1.5;

/** Adds `value` to `tails`, whose length is that of the longest increasing subsequence so far. */
function extendSubsequence(tails, value) {
  let high = tails.length;
  let low = high > 0 && value <= tails[high - 1] ? 0 : high;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (tails[middle] < value) low = middle + 1;
    else high = middle;
  }
  tails[low] = value;
}

/** Whether `value` is among the consecutive integers that end `tails`, so adding it changes nothing. */
function isInLastRun(tails, value) {
  const lastIndex = tails.length - 1;
  if (lastIndex < 0) return false;
  const offset = tails[lastIndex] - value;
  return offset >= 0 && offset <= lastIndex && tails[lastIndex - offset] === value;
}

/**
 * Compares a track, fed point by point, with the checkpoints of a CheckpointGrid. Only those that are
 * passed in order count as covered, which rules out the wrong direction round a loop.
 */
export class Attempt {
  constructor(grid, startPoint) {
    this.grid = grid;
    this.lengthM = grid.checkpoints.length * MAX_CHECKPOINT_SPACING_M;
    this.coveredTails = [];
    this.lastPoint = copyPoint(startPoint);
    this.odometerPoint = copyPoint(startPoint);
    this.trackLengthM = 0;
    this.onRouteDistanceM = 0;
    this.pointCount = 0;
    this.offRouteCount = 0;
  }

  /** `isJoined` is false if the path to `point` is unknown. */
  addPoint(point, isJoined) {
    if (measureDistanceM(this.lastPoint, point) >= MIN_STEP_M) this.moveTo(point, isJoined);
  }

  /** addPoint for a point that is never skipped. */
  moveTo(point, isJoined) {
    const { lastPoint } = this;
    this.trackLengthM += measureDistanceM(lastPoint, point);
    this.pointCount++;
    if (this.coverCheckpoints(isJoined ? lastPoint : point, point)) this.advanceOdometer(point);
    else this.offRouteCount++;
    lastPoint.x = point.x;
    lastPoint.y = point.y;
  }

  /** Returns whether the edge comes near any checkpoint. */
  coverCheckpoints(from, to) {
    const { grid, coveredTails } = this;
    let isNear = false;
    for (const index of grid.listIndexesNear(from, to)) {
      const isCovered = isInLastRun(coveredTails, index);
      if ((isCovered && isNear) || !isEdgeNear(from, to, grid.checkpoints[index])) continue;
      if (!isCovered) extendSubsequence(coveredTails, index);
      isNear = true;
    }
    return isNear;
  }

  // Steps as long as the radius keep GPS drift out of the distance.
  advanceOdometer(point) {
    const stepM = measureDistanceM(this.odometerPoint, point);
    if (stepM < MATCH_RADIUS_M) return;
    this.onRouteDistanceM += stepM;
    this.odometerPoint = copyPoint(point);
  }

  isAbandoned() {
    return (
      this.onRouteDistanceM > this.lengthM * MAX_LENGTH_RATIO ||
      this.offRouteCount * MIN_STEP_M > this.lengthM
    );
  }

  isMatch() {
    const checkpointCount = this.grid.checkpoints.length;
    return (
      checkpointCount - this.coveredTails.length <= getMaxMissCount(checkpointCount) &&
      this.offRouteCount <= getMaxMissCount(this.pointCount)
    );
  }

  /** The progress if the rest of the segment were covered without another step. */
  getBestCase() {
    return { coveredM: this.lengthM, trackLengthM: this.trackLengthM };
  }

  getProgress() {
    const coveredM = this.coveredTails.length * MAX_CHECKPOINT_SPACING_M;
    return { coveredM, trackLengthM: this.trackLengthM };
  }
}
