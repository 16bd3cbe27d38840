import { offsetPosition } from '@lapwing/shared/calc/geo.js';
import { createReceiverModel, getDriftSigmaM } from '../gps/createReceiverModel.js';
import { createRouteCursor } from '../gps/routes.js';
import { ROUTE_ORIGIN } from '../gps/simulateMotion.js';
import { createRandom } from '../gps/simulateOuting.js';
import { replayFixes, toFixEntry } from './replayFixes.js';

const JOG_SPEED_MPS = 2.3;
const ACCELERATION_MPS2 = 1.2;
const TARGET_WIDTH_S = 10;

const defineTimedStep = (kind, value) => ({ kind, length: { type: 'time', value } });

/** A warm-up, then 10 × 1000 m within 5 s of `paceS` a kilometre, with 90 s of recovery. */
export function buildIntervalWorkout(paceS) {
  const target = {
    metric: 'pace',
    min: 1000 / (paceS + TARGET_WIDTH_S / 2),
    max: 1000 / (paceS - TARGET_WIDTH_S / 2),
  };
  const steps = [
    { kind: 'work', length: { type: 'distance', value: 1000 }, target },
    defineTimedStep('recovery', 90),
  ];
  return {
    name: 'Intervals',
    sport: 'run',
    steps: [defineTimedStep('warmUp', 120), { kind: 'repeat', count: 10, steps }],
  };
}

/**
 * Runs that workout under the GPS noise model, with a runner who reacts only to the step cues and is
 * `offsetS` a kilometre off the target's middle from `offsetStartS` into each repetition. Returns each
 * repetition's true `distanceM`, and the `cueTimesS` since its start of its off-target cues.
 */
export function simulateIntervals(options) {
  const { seed, routeName, missingSpeed, paceS, offsetS = 0, offsetStartS = 0 } = options;
  const random = createRandom(seed);
  const cursor = createRouteCursor(routeName, random);
  const sigmaM = getDriftSigmaM(routeName);
  const measureFix = createReceiverModel({ random, sigmaM, missingSpeed });
  const recording = replayFixes([], { sport: 'run', workout: buildIntervalWorkout(paceS) });
  const repetitions = [];
  let repetition = null;
  let speedMps = 0;

  function getIntendedSpeedMps(t) {
    if (!repetition) return JOG_SPEED_MPS;
    return 1000 / (paceS + (t - repetition.startS > offsetStartS ? offsetS : 0));
  }

  for (let t = 0; ; t += 1) {
    const differenceMps = getIntendedSpeedMps(t) - speedMps;
    const changeMps =
      Math.sign(differenceMps) * Math.min(Math.abs(differenceMps), ACCELERATION_MPS2);
    const stepM = speedMps + changeMps / 2;
    speedMps += changeMps;
    if (repetition) repetition.distanceM += stepM;
    const position = offsetPosition(ROUTE_ORIGIN, cursor.advance(stepM));
    const fix = measureFix({ ...position, altitudeM: 40, speedMps });
    for (const cue of recording.applyEntry(toFixEntry({ t, ...fix }))) {
      if (cue.type === 'offTarget') repetition.cueTimesS.push(t - repetition.startS);
      if (cue.type !== 'step') continue;
      if (!cue.step) return repetitions;
      repetition = cue.step.kind === 'work' ? { startS: t, distanceM: 0, cueTimesS: [] } : null;
      if (repetition) repetitions.push(repetition);
    }
  }
}
