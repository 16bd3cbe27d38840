import { isFootSport } from '../constants/sports.js';
import { MIN_MOVING_SPEED_MPS } from '../constants/training.js';

// A stop or a start counts once the mean speed since its beginning has confirmed it for this long.
const CONFIRMATION_TIME_S = 10;
// A watch under water gets a fix only now and then.
const OPEN_WATER_CONFIRMATION_TIME_S = 30;
// Ordinary progress in water and on steep ground is slower than MIN_MOVING_SPEED_MPS.
const MIN_SWIMMING_SPEED_MPS = 0.1;
const MIN_STEEP_SPEED_MPS = 0.15;
const MIN_STEEP_GRADE = 0.08;
// The grade is measured over one to two times this distance.
const GRADE_SPACING_M = 20;

/** Moving time from cumulative distances, at constant cost for each point. */
export class MovingTimeAccumulator {
  /** The moving time so far at each start and stop. It is linear in between. */
  changes = { times: [], movingTimesS: [] };
  isMoving = false;
  // Where the steps began that contradict `isMoving`; NaN while none do.
  pendingStartS = NaN;
  pendingStartM = 0;
  // The latest point, and the latest one at which the distance grew.
  previousTimeS = NaN;
  advanceTimeS = NaN;
  advanceM = NaN;
  gradeStart = { distanceM: 0, climbM: 0 };
  nextGradeStart = { distanceM: 0, climbM: 0 };

  /**
   * `getClimbM(timeS)` is the ascent plus the descent up to that time. With `hasDelayedSteps`, a step
   * can hold the distance of the points before it that showed none.
   */
  constructor({ sport, hasPositions, getClimbM, hasDelayedSteps = false }) {
    const isOpenWater = sport === 'swim' && hasPositions;
    this.confirmationTimeS = isOpenWater ? OPEN_WATER_CONFIRMATION_TIME_S : CONFIRMATION_TIME_S;
    this.hasDelayedSteps = hasDelayedSteps;
    this.minSpeedMps = sport === 'swim' ? MIN_SWIMMING_SPEED_MPS : MIN_MOVING_SPEED_MPS;
    this.getClimbM = isFootSport(sport) ? getClimbM : null;
  }

  /** Adds the points from `startIndex` to before `endIndex`. `times` must not decrease. */
  addPoints(times, distancesM, startIndex, endIndex) {
    const { minSpeedMps } = this;
    let { previousTimeS, advanceTimeS, advanceM } = this;
    let isSteady = false;
    let gradeLimitM = this.getClimbM ? this.nextGradeStart.distanceM + GRADE_SPACING_M : Infinity;
    for (let index = startIndex; index < endIndex; index++) {
      const distanceM = distancesM[index];
      const timeS = times[index];
      if (distanceM > advanceM) {
        if (distanceM >= gradeLimitM) gradeLimitM = this.advanceGradeStart(timeS, distanceM);
        if (!isSteady || distanceM - advanceM < minSpeedMps * (timeS - advanceTimeS)) {
          this.advanceTimeS = advanceTimeS;
          this.advanceM = advanceM;
          this.addAdvance(previousTimeS, timeS, distanceM);
          isSteady = this.isMoving && Number.isNaN(this.pendingStartS);
        }
      } else if (distanceM !== distanceM) {
        continue;
      } else if (advanceM === advanceM) {
        previousTimeS = timeS;
        isSteady = false;
        continue;
      }
      previousTimeS = advanceTimeS = timeS;
      advanceM = distanceM;
    }
    Object.assign(this, { previousTimeS, advanceTimeS, advanceM });
  }

  /** Separates the next point from the previous one, as a pause does. */
  addBreak() {
    this.endMovement();
    this.advanceM = NaN;
  }

  /** The moving time if no further point follows. */
  getMovingTimeS() {
    const { isMoving, pendingStartS, advanceTimeS } = this;
    const isPending = !Number.isNaN(pendingStartS);
    if (isMoving) return this.getMovingTimeAtS(isPending ? pendingStartS : advanceTimeS);
    return this.getMovingTimeAtS(advanceTimeS) + (isPending ? advanceTimeS - pendingStartS : 0);
  }

  getMovingTimeAtS(timeS) {
    const { times, movingTimesS } = this.changes;
    return (movingTimesS.at(-1) ?? 0) + (this.isMoving ? timeS - times.at(-1) : 0);
  }

  toggleState(timeS) {
    this.changes.movingTimesS.push(this.getMovingTimeAtS(timeS));
    this.changes.times.push(timeS);
    this.isMoving = !this.isMoving;
    this.pendingStartS = NaN;
  }

  /** Ends any movement at the latest advance. */
  endMovement() {
    if (!Number.isNaN(this.pendingStartS)) this.toggleState(this.pendingStartS);
    if (this.isMoving) this.toggleState(this.advanceTimeS);
  }

  advanceGradeStart(timeS, distanceM) {
    const mark = this.gradeStart;
    this.gradeStart = this.nextGradeStart;
    this.nextGradeStart = mark;
    mark.distanceM = distanceM;
    mark.climbM = this.getClimbM(timeS);
    return distanceM + GRADE_SPACING_M;
  }

  isProgress(startS, startM, endS, endM) {
    if (endM - startM >= this.minSpeedMps * (endS - startS)) return true;
    if (!this.getClimbM || endM - startM < MIN_STEEP_SPEED_MPS * (endS - startS)) return false;
    const { distanceM, climbM } = this.gradeStart;
    const runM = Math.max(GRADE_SPACING_M, endM - distanceM);
    return this.getClimbM(endS) - climbM >= MIN_STEEP_GRADE * runM;
  }

  addAdvance(previousTimeS, timeS, distanceM) {
    const isAfterStop =
      previousTimeS - this.advanceTimeS >= this.confirmationTimeS &&
      !(
        this.hasDelayedSteps && this.isProgress(this.advanceTimeS, this.advanceM, timeS, distanceM)
      );
    if (isAfterStop) this.endMovement();
    if (Number.isNaN(this.pendingStartS)) {
      this.pendingStartS = isAfterStop ? previousTimeS : this.advanceTimeS;
      this.pendingStartM = this.advanceM;
    }
    const { pendingStartS, pendingStartM } = this;
    if (this.isProgress(pendingStartS, pendingStartM, timeS, distanceM) === this.isMoving) {
      this.pendingStartS = NaN;
    } else if (timeS - pendingStartS >= this.confirmationTimeS) {
      this.toggleState(pendingStartS);
    }
  }
}
