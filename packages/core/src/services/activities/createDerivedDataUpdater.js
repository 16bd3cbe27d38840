import {
  computeBestsAndZoneTimes,
  computeRecordLoad,
  listInputSeriesNames,
} from '@lapwing/shared/activity/derivedData.js';
import { decodeChunks } from '@lapwing/shared/track/trackCodec.js';
import { readActivityRecords } from '../../repositories/activityRecords.js';
import {
  buildDerivedDataInsertStatements,
  buildTrainingLoadStatements,
  buildZoneTimeDeleteStatements,
  readIdsWithBests,
} from '../../repositories/derivedData.js';
import { RECALCULATION_JOB } from '../../repositories/jobs.js';
import { visitTrackChunks } from '../../repositories/tracks.js';

// Each batch delays other writes, and its commit makes the screens and the wear check read again.
const RECALCULATION_BATCH_SIZE = 200;

/** Keeps bests, zone times and training load in step with tracks, edits and the athlete's profile. */
export function createDerivedDataUpdater(context) {
  const { database, athleteStore, jobQueue, runExclusive, commit } = context;

  /**
   * Inserts the zone times of `entries`, `[{record, track?}]`, and the bests of those that are not in
   * the Set `idsWithBests`.
   */
  async function buildDerivedDataStatements(entries, { idsWithBests, yieldIfDue } = {}) {
    const { getZoneBounds } = await athleteStore.readSettings();
    const getOptions = ({ id, sport }) => ({
      boundsByMetric: getZoneBounds(sport),
      needsBests: !idsWithBests?.has(id),
    });
    const listSeriesNames = record => listInputSeriesNames(record, getOptions(record));
    const results = [];
    function addResult(record, series) {
      const result = computeBestsAndZoneTimes(record, series, getOptions(record));
      results.push({ activityId: record.id, ...result });
    }

    const unreadTracks = [];
    for (const { record, track } of entries) {
      if (listSeriesNames(record).length === 0) continue;
      const { trackId, pointCount } = record.measurement;
      if (track) addResult(record, track.series);
      else unreadTracks.push({ trackId, pointCount, record });
    }
    await visitTrackChunks(database, unreadTracks, ({ record }, chunks) => {
      addResult(record, decodeChunks(chunks, listSeriesNames(record)));
      return yieldIfDue?.();
    });
    return buildDerivedDataInsertStatements(results);
  }

  // Stored bests stand: they do not depend on the profile, and a write deletes outdated ones.
  async function recalculateActivities(activityIds, yieldIfDue) {
    const [{ profile }, records, idsWithBests] = await Promise.all([
      athleteStore.readSettings(),
      readActivityRecords(database, activityIds),
      readIdsWithBests(database, activityIds),
    ]);
    const changedLoads = records.flatMap(record => {
      const trainingLoad = computeRecordLoad(record, profile);
      return trainingLoad === record.trainingLoad ? [] : { id: record.id, trainingLoad };
    });
    const entries = records.map(record => ({ record }));
    const statements = [
      ...buildZoneTimeDeleteStatements(activityIds),
      ...(await buildDerivedDataStatements(entries, { idsWithBests, yieldIfDue })),
      ...buildTrainingLoadStatements(changedLoads),
    ];
    await commit(statements, { topics: ['activities'], activityIds });
  }

  jobQueue.registerWorker({
    type: RECALCULATION_JOB,
    batchSize: RECALCULATION_BATCH_SIZE,
    handleJobs: (activityIds, { yieldIfDue }) =>
      runExclusive(() => recalculateActivities(activityIds, yieldIfDue)),
  });

  return { buildDerivedDataStatements };
}
