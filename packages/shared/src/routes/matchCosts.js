// The costs that createRouteMatcher adds up. `advanceM` is a change of progress along the route, and
// `movedM` the straight distance between the two fixes.

// Hypotheses are revised after each step of this length, which GPS drift rarely reaches.
export const STEP_M = 15;
// An athlete who first meets the route beyond this progress has joined it midway.
export const START_ZONE_M = 100;

// Errors within this tolerance only break ties.
const STEP_TOLERANCE_M = 10;
const TIE_COST_PER_M = 0.05;
// The cost of a skip grows with its logarithm: 50 for 150 m, 80 for 400 m, 150 for 4 km.
const SKIP_SCALE_M = 30;
const MAX_OFFSET_COST = 24;
const MIDWAY_COST = 20;
const START_COST_RATIO = 0.25;

const UNANNOUNCED_WAIT_COST = 40;
const PAUSED_TRAVEL_COST = 20;
const COST_PER_NAT = 3;
// The mean speed during a gap differs from the estimate by this ratio, in a Student's t distribution.
const TRAVEL_SCALE_RATIO = 0.06;
const DEGREES_OF_FREEDOM = 8;

const computeSkipCost = errorM =>
  TIE_COST_PER_M * Math.min(errorM, STEP_TOLERANCE_M) +
  SKIP_SCALE_M * Math.log1p(Math.max(0, errorM - STEP_TOLERANCE_M) / SKIP_SCALE_M);

const computeStudentNats = score =>
  ((DEGREES_OF_FREEDOM + 1) / 2) * Math.log1p(score ** 2 / DEGREES_OF_FREEDOM);

/** A first position is most probably at the start, and otherwise on an early pass. */
export const computeStartCost = progressM =>
  (progressM > START_ZONE_M ? MIDWAY_COST : 0) + START_COST_RATIO * computeSkipCost(progressM);

/** An athlete who has not reached the start yet is not beside the route. */
export const computeOffsetCost = ({ progressM, offsetM }, radiusM) =>
  progressM > 0 ? (MAX_OFFSET_COST * offsetM) / radiusM : 0;

export const computeStepCost = (advanceM, movedM) =>
  computeSkipCost(Math.abs(advanceM - movedM)) + Math.min(STEP_M, Math.max(0, -advanceM));

/**
 * During a gap in the fixes the athlete went on for about `travelM`, stopped for a part of the time,
 * or waited throughout. The costs of the first two are negative log-likelihoods.
 */
export function computeGapCost(advanceM, movedM, { travelM, isPause }) {
  const scaleM = STEP_TOLERANCE_M + TRAVEL_SCALE_RATIO * travelM;
  const shortfallM = travelM - advanceM;
  const travelNats = Math.log(scaleM / STEP_TOLERANCE_M) + computeStudentNats(shortfallM / scaleM);
  const canHaveStopped = shortfallM > 0 && advanceM > movedM - STEP_M;
  const stopNats = canHaveStopped ? Math.log((scaleM + shortfallM) / STEP_TOLERANCE_M) : Infinity;
  return Math.min(
    COST_PER_NAT * Math.min(travelNats, stopNats) + (isPause ? PAUSED_TRAVEL_COST : 0),
    computeStepCost(advanceM, movedM) + (isPause ? 0 : UNANNOUNCED_WAIT_COST),
  );
}
