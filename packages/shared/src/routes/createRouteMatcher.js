// Where a route passes one spot several times, the position alone does not tell the progress. Each
// pass is a hypothesis `{progressM, offsetM, cost}`, whose cost is the disagreement so far between
// the athlete's steps and the progress that it implies: the Viterbi algorithm, run online.
import { computeOffset, computeSeparationM } from '../calc/geo.js';
import { MIN_GAP_S } from '../recording/gps/gpsQuality.js';

// Hypotheses are revised after each step of this length, which GPS drift rarely reaches.
const STEP_M = 15;
const MAX_HYPOTHESIS_COUNT = 8;
const MIN_RADIUS_M = 40;
const RADIUS_PER_ACCURACY = 2;
const SPEED_WINDOW_STEP_COUNT = 10;

// Errors within these tolerances only break ties.
const MIN_OFFSET_TOLERANCE_M = 10;
const STEP_TOLERANCE_M = 10;
const TIE_COST_PER_M = 0.05;
const OFFSET_COST_PER_M = 0.5;
// The cost of a skip grows with its logarithm: 50 for 150 m, 80 for 400 m, 150 for 4 km.
const SKIP_SCALE_M = 30;
// A first position is more probably near the start than later on.
const START_COST_RATIO = 0.25;
// The leader gains this much at each step, so that noise cannot add up to a change of laps.
const LEADER_BONUS = 2;
const UNCERTAINTY_SCALE_M = 150;
// An athlete can stop, but hardly go much faster than before.
const OVERRUN_WEIGHT = 3;
const UNANNOUNCED_WAIT_COST = 40;
// A costlier match, as after a wrong turn on to another part of the route, has to persist.
const MAX_PLAUSIBLE_COST = 60;
const MIN_ALIGNMENT = 0.8;

const getErrorRadiusM = fix => RADIUS_PER_ACCURACY * fix.accuracyM;

const computeSkipCost = errorM =>
  TIE_COST_PER_M * Math.min(errorM, STEP_TOLERANCE_M) +
  SKIP_SCALE_M * Math.log1p(Math.max(0, errorM - STEP_TOLERANCE_M) / SKIP_SCALE_M);

const computeOffsetCost = (offsetM, toleranceM) =>
  TIE_COST_PER_M * offsetM + OFFSET_COST_PER_M * Math.max(0, offsetM - toleranceM);

const computeStepCost = (advanceM, movedM) =>
  computeSkipCost(Math.abs(advanceM - movedM)) + Math.min(STEP_M, Math.max(0, -advanceM));

/** During a gap in the fixes the athlete either went on for about `travelM`, or waited. */
function computeGapCost(advanceM, movedM, { travelM, isPause }) {
  const errorM = advanceM > travelM ? OVERRUN_WEIGHT * (advanceM - travelM) : travelM - advanceM;
  const uncertainty = 1 + travelM / UNCERTAINTY_SCALE_M;
  return Math.min(
    uncertainty + computeSkipCost(errorM / uncertainty),
    computeStepCost(advanceM, movedM) + (isPause ? 0 : UNANNOUNCED_WAIT_COST),
  );
}

/**
 * Follows an athlete along the RoutePath `path`. `matchFix({t, lat, lon, accuracyM})`
 * returns the projection that the athlete is at, or null if they are not on the route.
 */
export function createRouteMatcher(path) {
  let hypotheses = [];
  // The fix at which `hypotheses` were last revised, and the time without fixes since then.
  let anchorFix = null;
  let gapS = 0;
  let isPause = false;
  let lastFix = null;
  let stepFix = null;
  let heading = null;
  let speedMps = 0;

  function trackMotion(fix) {
    const intervalS = fix.t - (lastFix ?? fix).t;
    if (intervalS >= MIN_GAP_S) gapS += intervalS;
    lastFix = fix;
    const stepM = computeSeparationM((stepFix ??= fix), fix);
    if (stepM < STEP_M) return;
    const { eastM, northM } = computeOffset(stepFix, fix);
    heading = Math.atan2(eastM, northM);
    if (intervalS < MIN_GAP_S && fix.t > stepFix.t) {
      const stepSpeedMps = stepM / (fix.t - stepFix.t);
      speedMps += (stepSpeedMps - speedMps) / (speedMps ? SPEED_WINDOW_STEP_COUNT : 1);
    }
    stepFix = fix;
  }

  function rankProjections(projections, movedM) {
    const gap = gapS > 0 && { travelM: speedMps * gapS, isPause };
    const toleranceM = Math.max(MIN_OFFSET_TOLERANCE_M, getErrorRadiusM(lastFix));
    const computeCost = gap ? computeGapCost : computeStepCost;
    for (const projection of projections) {
      const { progressM, offsetM } = projection;
      let cost = anchorFix ? Infinity : START_COST_RATIO * computeSkipCost(progressM);
      for (const previous of hypotheses) {
        if (previous.cost >= cost) break;
        const advanceCost = computeCost(progressM - previous.progressM, movedM, gap);
        cost = Math.min(cost, previous.cost + advanceCost);
      }
      // An athlete who has not reached the start yet is not beside the route.
      projection.cost = cost + (progressM > 0 ? computeOffsetCost(offsetM, toleranceM) : 0);
    }
    return projections.sort((first, second) => first.cost - second.cost);
  }

  function isMovingAlong({ progressM }) {
    const { eastM, northM } = computeOffset(
      path.getPosition(progressM - STEP_M),
      path.getPosition(progressM + 1),
    );
    return Math.abs(Math.cos(Math.atan2(eastM, northM) - heading)) >= MIN_ALIGNMENT;
  }

  const isAcceptable = (projection, movedM) =>
    !anchorFix ||
    projection.cost <= MAX_PLAUSIBLE_COST ||
    (projection.cost <= MAX_PLAUSIBLE_COST + movedM && (gapS > 0 || isMovingAlong(projection)));

  function reviseHypotheses(projections, fix) {
    const leaderCost = projections[0].cost;
    hypotheses = projections.slice(0, MAX_HYPOTHESIS_COUNT);
    hypotheses.forEach((hypothesis, index) => {
      hypothesis.cost += (index > 0 ? LEADER_BONUS : 0) - leaderCost;
    });
    anchorFix = fix;
    gapS = 0;
    isPause = false;
  }

  return {
    /** The direction of the last step in radians clockwise from north, or null before the first. */
    getHeading: () => heading,

    /** Says that the athlete has stopped the timer, and so has probably stopped too. */
    addPause: () => void (isPause = true),

    /** Takes the next fix on the route for the first one. */
    reset() {
      hypotheses = [];
      anchorFix = null;
    },

    matchFix(fix) {
      trackMotion(fix);
      const radiusM = Math.max(MIN_RADIUS_M, getErrorRadiusM(fix));
      const movedM = anchorFix ? computeSeparationM(anchorFix, fix) : 0;
      if (anchorFix && movedM < STEP_M && gapS === 0) {
        const { progressM } = hypotheses[0];
        const nearby = path.listProjections(fix, radiusM, progressM - STEP_M, progressM + STEP_M);
        if (nearby.length > 0) return rankProjections(nearby, movedM)[0];
      }
      const projections = rankProjections(path.listProjections(fix, radiusM), movedM);
      if (projections.length === 0 || !isAcceptable(projections[0], movedM)) return null;
      reviseHypotheses(projections, fix);
      return projections[0];
    },
  };
}
