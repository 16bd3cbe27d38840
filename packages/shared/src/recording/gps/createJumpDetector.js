import { computeSeparationM } from '../../calc/geo.js';
import { createMovingAverage } from './createMovingAverage.js';

const MIN_MARGIN_M = 15;
const MAX_ACCELERATION_MPS2 = 3;
const SPEED_HEADROOM = 1.5;
const SPEED_WINDOW_LENGTH = 4;
// This many consecutive fixes that agree with each other replace the accepted position.
const RELOCATION_FIX_COUNT = 5;

/**
 * `classifyFix` returns 'start' for the first fix of a path, 'reachable', 'jump' for a fix that the
 * athlete cannot have reached, or 'relocated' when the receiver persists in a new position.
 */
export function createJumpDetector({ maxSpeedMps }) {
  const speedAverage = createMovingAverage(SPEED_WINDOW_LENGTH);
  let acceptedFix = null;
  let jumpFixes = [];

  function isReachable(from, to, recentSpeedMps) {
    const intervalS = to.t - from.t;
    const speedMps = Math.max(recentSpeedMps, to.speedMps ?? 0);
    const acceleratedMps = Math.min(maxSpeedMps, speedMps + MAX_ACCELERATION_MPS2 * intervalS);
    const marginM = Math.max(MIN_MARGIN_M, from.accuracyM + to.accuracyM);
    const rangeM = Math.max(SPEED_HEADROOM * speedMps, acceleratedMps) * intervalS;
    return computeSeparationM(from, to) <= rangeM + marginM;
  }

  function addJump(fix) {
    const [first, second = fix] = jumpFixes;
    const speedMps = first ? computeSeparationM(first, second) / (second.t - first.t) : 0;
    if (first && !isReachable(jumpFixes.at(-1), fix, speedMps)) jumpFixes = [];
    jumpFixes.push(fix);
  }

  function acceptFix(fix, previousFix, result) {
    if (previousFix)
      speedAverage.addValue(computeSeparationM(previousFix, fix) / (fix.t - previousFix.t));
    acceptedFix = fix;
    jumpFixes = [];
    return result;
  }

  return {
    reset: () => void acceptFix(null),
    classifyFix(fix) {
      if (!acceptedFix) return acceptFix(fix, null, 'start');
      if (isReachable(acceptedFix, fix, speedAverage.getMean())) {
        return acceptFix(fix, acceptedFix, 'reachable');
      }
      addJump(fix);
      if (jumpFixes.length < RELOCATION_FIX_COUNT) return 'jump';
      return acceptFix(fix, jumpFixes.at(-2), 'relocated');
    },
  };
}
