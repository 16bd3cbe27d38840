import { toMeasuredDraft } from '@lapwing/shared/activity/summarizeActivity.js';
import { fillHeartRate } from '@lapwing/shared/health/workoutSeries.js';
import { readRecordingIdsSince } from '../../repositories/healthWorkouts.js';

const SUFFICIENT_COVERAGE = 0.9;

async function fillRecording({ adapters, activityStore }, record) {
  const { measurement } = record;
  const { startTimeMs: startMs, totals } = measurement;
  const endMs = startMs + totals.elapsedS * 1000;
  const samples = await adapters.healthStore.readHeartRate({ startMs, endMs });
  if (samples.length === 0) return;
  const fillDraft = draft => fillHeartRate(draft, totals.elapsedS, samples);
  const track = await activityStore.readTrack(record);
  if (!fillDraft(toMeasuredDraft({ measurement, track }))) return;
  // The track is read again under the write lock, since the user may have trimmed it meanwhile.
  await activityStore.remeasureActivity(record.id, draft => fillDraft(draft) ?? draft);
}

/** Gives the phone's recordings since `startMs` the heart rate that a watch measured meanwhile. */
export async function fillRecordingHeartRates(context, startMs) {
  const recordingIds = await readRecordingIdsSince(context.database, startMs);
  for (const record of await context.activityStore.readRecords(recordingIds)) {
    if (record.measurement.hrCoverage < SUFFICIENT_COVERAGE) await fillRecording(context, record);
  }
}
