import { buildHeartRateSeries } from '@lapwing/shared/health/workoutSeries.js';
import { getPeriod } from '@lapwing/shared/sources/describeSource.js';
import { readRecordingIdsSince } from '../../repositories/healthWorkouts.js';

const SUFFICIENT_COVERAGE = 0.9;

/** The draft of what the watch measured during a recording's source, or null. */
async function readHeartRateDraft(healthStore, { identity, measurement }) {
  const { sport, isIndoor, startTimeMs, pauses, summary } = measurement;
  const period = getPeriod(measurement);
  const series = buildHeartRateSeries(await healthStore.readHeartRate(period), {
    ...period,
    pauses,
  });
  return (
    series && {
      source: 'health',
      sourceId: `healthHr:${identity.originKeys[0] ?? startTimeMs}`,
      linkedSourceIds: identity.originKeys.slice(0, 1),
      sport,
      isIndoor,
      startTimeMs,
      utcOffsetS: summary.utcOffsetS,
      deviceTotals: { elapsedS: summary.elapsedS, durationS: summary.durationS },
      pauses,
      series,
    }
  );
}

/** Adds the heart rate that a watch measured during the phone's recordings since `startMs`. */
export async function fillRecordingHeartRates(
  { adapters, database, activityReader, draftSaver },
  startMs,
) {
  const activities = await activityReader.readActivities(
    await readRecordingIdsSince(database, startMs),
  );
  const incompleteIds = activities.flatMap(({ id, measurement }) =>
    measurement.hrCoverage < SUFFICIENT_COVERAGE ? id : [],
  );
  const sources = (await activityReader.readParts(incompleteIds)).flatMap(
    part => part.recipe.sources,
  );
  for (const source of new Set(sources.filter(({ identity }) => identity.source === 'recorded'))) {
    const draft = await readHeartRateDraft(adapters.healthStore, source);
    if (draft) await draftSaver.saveDraft(draft, { isAutomatic: true });
  }
}
