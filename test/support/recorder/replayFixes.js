import { createRecording } from '@lapwing/shared/recording/createRecording.js';
import { recordingSetupSchema } from '@lapwing/shared/schemas/recording.js';

const START_TIME_MS = Date.parse('2026-06-01T07:00:00Z');

/** Feeds fixes, each with its time `t` in seconds, to a new recording and returns it. */
export function replayFixes(fixes, setup) {
  const recording = createRecording({
    ...recordingSetupSchema.parse(setup),
    id: 'replay',
    timeMs: START_TIME_MS,
  });
  for (const { t, ...fields } of fixes) {
    const timeMs = START_TIME_MS + t * 1000;
    recording.applyEntry({ type: 'fix', t, timeMs, fix: { ...fields, timeMs } });
  }
  return recording;
}
