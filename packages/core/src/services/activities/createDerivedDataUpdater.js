import {
  computeBestsAndZoneTimes,
  computeRecordLoad,
  DERIVED_DATA_SERIES_NAMES,
} from '@lapwing/shared/activity/derivedData.js';
import { readActivityRecords } from '../../repositories/activityRecords.js';
import {
  buildDerivedDataDeleteStatements,
  buildDerivedDataInsertStatements,
  buildTrainingLoadStatement,
} from '../../repositories/derivedData.js';
import { RECALCULATION_JOB } from '../../repositories/jobs.js';
import { readSeries } from '../../repositories/tracks.js';

const RECALCULATION_BATCH_SIZE = 25;

/** Keeps bests, zone times and training load in step with tracks, edits and the athlete's profile. */
export function createDerivedDataUpdater(context) {
  const { database, athleteStore, jobQueue, runExclusive, commit } = context;

  /** Replaces the bests and zone times of `entries`: `[{record, previousRecord?, track?}]`. */
  async function buildDerivedDataStatements(entries, yieldIfDue) {
    const { getZoneBounds } = await athleteStore.readSettings();
    const results = [];
    for (const { record, track } of entries) {
      const { trackId, pointCount } = record.measurement;
      if (pointCount === 0) continue;
      const series =
        track?.series ?? (await readSeries(database, trackId, DERIVED_DATA_SERIES_NAMES));
      const result = computeBestsAndZoneTimes(record, series, getZoneBounds(record.sport));
      results.push({ activityId: record.id, ...result });
      await yieldIfDue?.();
    }
    const replacedIds = entries.flatMap(entry => entry.previousRecord?.id ?? []);
    return [
      ...buildDerivedDataDeleteStatements(replacedIds),
      ...buildDerivedDataInsertStatements(results),
    ];
  }

  async function recalculateActivities(activityIds, yieldIfDue) {
    const { profile } = await athleteStore.readSettings();
    const records = await readActivityRecords(database, activityIds);
    const entries = records.map(record => ({ record, previousRecord: record }));
    const loadStatements = records.flatMap(record => {
      const trainingLoad = computeRecordLoad(record, profile);
      if (trainingLoad === record.trainingLoad) return [];
      return buildTrainingLoadStatement(record.id, trainingLoad);
    });
    const statements = await buildDerivedDataStatements(entries, yieldIfDue);
    await commit([...statements, ...loadStatements], { topics: ['activities'], activityIds });
  }

  jobQueue.registerWorker({
    type: RECALCULATION_JOB,
    batchSize: RECALCULATION_BATCH_SIZE,
    handleJobs: (activityIds, { yieldIfDue }) =>
      runExclusive(() => recalculateActivities(activityIds, yieldIfDue)),
  });

  return { buildDerivedDataStatements };
}
