import { createRecording } from '@lapwing/shared/recording/createRecording.js';
import { recordingSetupSchema } from '@lapwing/shared/schemas/recording.js';
import { createReceiverModel } from '../gps/createReceiverModel.js';
import { simulateMotion } from '../gps/simulateMotion.js';
import { toPosition } from './routeShapes.js';

const START_TIME_MS = Date.parse('2026-06-01T07:00:00Z');

function getOffset(shape, distanceM) {
  const [from, to] = [shape[Math.floor(distanceM)], shape[Math.ceil(distanceM)]];
  const mixValues = name => from[name] + (to[name] - from[name]) * (distanceM % 1);
  return { eastM: mixValues('eastM'), northM: mixValues('northM') };
}

/**
 * Records an athlete who moves along `shape` under the GPS noise model, guided by the plan `route`.
 * `gap` is `{startM, endM, isKill}`, a stretch without fixes. Returns the recording's `draft`, its
 * `cues`, and for each fix a sample of the guide's snapshot. Both have the time `t` and the true
 * distance `trueM`.
 */
export function followShape(shape, { random, route, gap, sport = 'run', ...receiverOptions }) {
  const setup = recordingSetupSchema.parse({ sport, route });
  const recording = createRecording({ ...setup, id: 'outing', timeMs: START_TIME_MS });
  const motion = simulateMotion({ routeName: 'track', sport, random });
  const measureFix = createReceiverModel({ random, sigmaM: 3, ...receiverOptions });
  const cues = [];
  const samples = [];
  let isDead = false;
  for (let t = 0, trueM = 0; trueM < shape.length - 1; t++) {
    const timeMs = START_TIME_MS + t * 1000;
    const applyEntry = (type, fields) => recording.applyEntry({ type, t, timeMs, ...fields });
    const state = motion.next().value;
    trueM = Math.min(state.distanceM, shape.length - 1);
    const fix = { ...measureFix({ ...state, ...toPosition(getOffset(shape, trueM)) }), timeMs };
    if (trueM > gap?.startM && trueM < gap.endM) {
      isDead = Boolean(gap.isKill);
      continue;
    }
    if (isDead) ['interruption', 'resume'].forEach(type => applyEntry(type));
    isDead = false;
    for (const cue of applyEntry('fix', { fix })) cues.push({ ...cue, t, trueM });
    samples.push({ ...recording.getSnapshot(t).guidance.route, t, trueM });
    if (trueM === shape.length - 1) applyEntry('pause');
  }
  return { cues, samples, draft: recording.buildDrafts()[0] };
}
