// Where a route passes one spot several times, the position alone does not tell the progress. Each
// pass is a hypothesis `{progressM, offsetM, cost}`, whose cost is the disagreement so far between
// the athlete's steps and the progress that it implies: the Viterbi algorithm, run online.
import { minBy } from 'es-toolkit/array';
import { computeOffset, computeSeparationM } from '../calc/geo.js';
import { MIN_GAP_S } from '../recording/gps/gpsQuality.js';
import { createSpeedEstimator } from './createSpeedEstimator.js';
import {
  computeGapCost,
  computeOffsetCost,
  computeStartCost,
  computeStepCost,
  START_ZONE_M,
  STEP_M,
} from './matchCosts.js';
import { LAP_WINDOW_M, MAX_LAP_SEPARATION_M } from './RoutePath.js';

const MAX_HYPOTHESIS_COUNT = 8;
const MIN_RADIUS_M = 40;
const RADIUS_PER_ACCURACY = 2;
// A costlier match, as after a wrong turn on to another part of the route, has to persist.
const MAX_PLAUSIBLE_COST = 60;
const MIN_ALIGNMENT = 0.8;
// A route can lie beside the true way for long. So once the leader has advanced this far without a
// jump, it gains a bonus at each step, and small offsets no longer add up to a change of pass.
const CONFIRMED_LENGTH_M = 250;
const MAX_CONTINUOUS_ERROR_M = 200;
const LEADER_BONUS = 4;
const LATER_LAP_COST = 30;
// The laps that a gap hid are counted again after this many steps, whose speed has this weight.
const RECOUNT_STEP_COUNT = 8;
const RECOUNT_SPEED_WEIGHT = 0.3;

const sortByCost = projections => projections.sort((first, second) => first.cost - second.cost);

/**
 * Follows an athlete along the RoutePath `path`. `matchFix({t, lat, lon, accuracyM})`
 * returns the projection that the athlete is at, or null if they are not on the route.
 */
export function createRouteMatcher(path) {
  const speedEstimator = createSpeedEstimator();
  let hypotheses = [];
  let earliestM = Infinity;
  let continuousM = 0;
  // The cost of the leader's last jump. Until the leader is confirmed, undoing that is plausible.
  let jumpCost = 0;
  // The fix at which `hypotheses` were last revised.
  let anchorFix = null;
  // `{durationS, travelM, isPause}` if fixes were missing since `anchorFix`. `travelM` is the advance
  // since then at the athlete's usual speed.
  let gap = null;
  // The last gap that was no pause, until its laps are recounted, with
  // `{startM, movedM, laterM, laterStepCount}`.
  let closedGap = null;
  let isPause = false;
  let lastFix = null;
  let stepFix = null;
  let heading = null;

  function trackMotion(fix) {
    const intervalS = fix.t - (lastFix ?? fix).t;
    if (anchorFix && intervalS >= MIN_GAP_S) {
      gap ??= { durationS: 0, travelM: computeSeparationM(anchorFix, lastFix) };
      gap.durationS += intervalS;
      gap.travelM += speedEstimator.getSpeedMps() * intervalS;
      gap.isPause = isPause;
    }
    lastFix = fix;
    if (computeSeparationM((stepFix ??= fix), fix) < STEP_M) return;
    const { eastM, northM } = computeOffset(stepFix, fix);
    heading = Math.atan2(eastM, northM);
    stepFix = fix;
  }

  function computeTransitionCost({ progressM }, movedM) {
    if (!anchorFix) return computeStartCost(progressM);
    const computeCost = gap ? computeGapCost : computeStepCost;
    let cost = Infinity;
    for (const previous of hypotheses) {
      if (previous.cost >= cost) break;
      const advanceCost = computeCost(progressM - previous.progressM, movedM, gap);
      cost = Math.min(cost, previous.cost + advanceCost);
    }
    return cost;
  }

  // An athlete who joined laps midway is taken to be on the first, until they follow a later one
  // to where it parts from that.
  const isOnLaterLap = progressM =>
    earliestM > START_ZONE_M &&
    progressM > hypotheses[0]?.progressM &&
    path.isRepeat(hypotheses[0].progressM - LAP_WINDOW_M, progressM - LAP_WINDOW_M);

  // The offsets from two laps differ only by GPS error, so the transition cost alone chooses one of
  // them. The others are dropped, even if the chosen one lies outside `radiusM` and they do not.
  function rankProjections(projections, movedM, radiusM) {
    for (const projection of projections) {
      projection.transitionCost = computeTransitionCost(projection, movedM);
      projection.cost = projection.transitionCost + computeOffsetCost(projection, radiusM);
    }
    const candidates = sortByCost(projections).filter(({ offsetM }) => offsetM < radiusM);
    const ranking = [];
    for (const [index, projection] of candidates.entries()) {
      if (index >= MAX_HYPOTHESIS_COUNT && ranking.length > 0) break;
      const { progressM, transitionCost } = projection;
      const isLikelierLap = other =>
        other.transitionCost < transitionCost && path.isRepeat(other.progressM, progressM);
      if (projections.some(isLikelierLap)) continue;
      if (transitionCost > LATER_LAP_COST && isOnLaterLap(progressM - movedM)) {
        projection.cost += LATER_LAP_COST - transitionCost;
      }
      ranking.push(projection);
    }
    return sortByCost(ranking);
  }

  function isMovingAlong({ progressM }) {
    const { eastM, northM } = computeOffset(
      path.getPosition(progressM - STEP_M),
      path.getPosition(progressM + 1),
    );
    return Math.abs(Math.cos(Math.atan2(eastM, northM) - heading)) >= MIN_ALIGNMENT;
  }

  const isConfirmed = () => continuousM > CONFIRMED_LENGTH_M;

  const isAcceptable = (projection, movedM) =>
    !anchorFix ||
    projection.cost <= MAX_PLAUSIBLE_COST + (isConfirmed() ? 0 : jumpCost) ||
    (projection.cost <= MAX_PLAUSIBLE_COST + movedM && (gap !== null || isMovingAlong(projection)));

  function reviseHypotheses(ranking, fix, movedM) {
    const { progressM, cost: leaderCost } = ranking[0];
    const startM = hypotheses[0]?.progressM;
    const errorM = Math.abs(progressM - startM - movedM);
    if (errorM < STEP_M) speedEstimator.addStep(progressM - startM, fix.t - anchorFix.t);
    if (errorM < MAX_CONTINUOUS_ERROR_M) {
      continuousM += movedM;
    } else {
      continuousM = 0;
      jumpCost = anchorFix ? leaderCost : 0;
    }
    if (gap) {
      closedGap = gap.isPause ? null : { ...gap, startM, movedM, laterM: 0, laterStepCount: 0 };
    } else if (closedGap) {
      closedGap.laterM += movedM;
      closedGap.laterStepCount++;
    }
    hypotheses = ranking;
    const bonus = isConfirmed() ? LEADER_BONUS : 0;
    hypotheses.forEach((hypothesis, index) => {
      hypothesis.cost += (index > 0 ? bonus : 0) - leaderCost;
    });
    earliestM = Math.min(earliestM, progressM);
    anchorFix = fix;
    gap = null;
    isPause = false;
  }

  /** Moves the leader to the lap among `projections` that the speed on both sides of the gap implies. */
  function recountLaps(projections) {
    const { startM, movedM, laterM, durationS } = closedGap;
    const laterTravelM = speedEstimator.getSpeedMps(RECOUNT_STEP_COUNT) * durationS;
    closedGap.travelM += RECOUNT_SPEED_WEIGHT * (laterTravelM - closedGap.travelM);
    const [leader] = hypotheses;
    const laps = projections.filter(({ progressM }) => path.isRepeat(leader.progressM, progressM));
    const lap = minBy([leader, ...laps], ({ progressM }) =>
      computeGapCost(progressM - laterM - startM, movedM, closedGap),
    );
    if (lap !== leader) hypotheses = [{ ...lap, cost: 0 }];
    closedGap = null;
  }

  return {
    /** The direction of the last step in radians clockwise from north, or null before the first. */
    getHeading: () => heading,

    /** Says that the athlete has stopped the timer, and so has probably stopped too. */
    addPause: () => void (isPause = true),

    /** Takes the next fix on the route for the first one. */
    reset() {
      hypotheses = [];
      earliestM = Infinity;
      anchorFix = gap = closedGap = null;
    },

    matchFix(fix) {
      trackMotion(fix);
      const radiusM = Math.max(MIN_RADIUS_M, RADIUS_PER_ACCURACY * fix.accuracyM);
      const movedM = anchorFix ? computeSeparationM(anchorFix, fix) : 0;
      if (anchorFix && movedM < STEP_M && !gap) {
        const { progressM } = hypotheses[0];
        const nearby = path.listProjections(fix, radiusM, progressM - STEP_M, progressM + STEP_M);
        if (nearby.length > 0) return rankProjections(nearby, movedM, radiusM)[0];
      }
      // Beyond `radiusM`, a pass only matters as a lap, and a start that still lies ahead is none.
      const projections = path
        .listProjections(fix, radiusM + MAX_LAP_SEPARATION_M)
        .filter(({ progressM, offsetM }) => progressM > 0 || offsetM < radiusM);
      const ranking = rankProjections(projections, movedM, radiusM);
      if (ranking.length === 0 || !isAcceptable(ranking[0], movedM)) return null;
      reviseHypotheses(ranking, fix, movedM);
      if (closedGap?.laterStepCount === RECOUNT_STEP_COUNT) recountLaps(projections);
      return hypotheses[0];
    },
  };
}
