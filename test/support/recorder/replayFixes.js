import { createRecording } from '@lapwing/shared/recording/createRecording.js';
import { recordingSetupSchema } from '@lapwing/shared/schemas/recording.js';

const START_TIME_MS = Date.parse('2026-06-01T07:00:00Z');

/** The journal entry of a fix that has its time `t` in seconds. */
export function toFixEntry({ t, ...fields }) {
  const timeMs = START_TIME_MS + t * 1000;
  return { type: 'fix', t, timeMs, fix: { ...fields, timeMs } };
}

/** Feeds fixes, each with its time `t` in seconds, to a new recording and returns it. */
export function replayFixes(fixes, setup) {
  const recording = createRecording({
    ...recordingSetupSchema.parse(setup),
    id: 'replay',
    timeMs: START_TIME_MS,
  });
  for (const fix of fixes) recording.applyEntry(toFixEntry(fix));
  return recording;
}
