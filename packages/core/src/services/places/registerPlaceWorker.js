import { roundOrNull } from '@lapwing/shared/calc/rounding.js';
import { buildEnqueueStatements } from '../../repositories/jobs.js';
import {
  buildPlaceAnswerDeleteStatements,
  buildPlaceAnswerInsertStatements,
  readPlaceAnswers,
} from '../../repositories/placeAnswers.js';
import { createPlaceRequester } from './createPlaceRequester.js';

const PLACE_JOB = 'place';
const BATCH_SIZE = 50;
// 0.01° is about 1 km: enough to name a town, too coarse to find a home.
const POSITION_DECIMAL_COUNT = 2;

const needsPlace = record =>
  record.measurement.route && record.lookedUpPlace === null && record.editedPlace === null;

function getRoundedPosition({ measurement }) {
  const { lat, lon } = measurement.route.firstFix;
  return {
    lat: roundOrNull(lat, POSITION_DECIMAL_COUNT),
    lon: roundOrNull(lon, POSITION_DECIMAL_COUNT),
  };
}

const getPositionKey = record => Object.values(getRoundedPosition(record)).join();

function buildHookStatements(entries) {
  const listMatchingIds = predicate =>
    entries.flatMap(({ record }) => (predicate(record) ? record.id : []));
  return [
    ...buildEnqueueStatements(PLACE_JOB, listMatchingIds(needsPlace)),
    ...buildPlaceAnswerDeleteStatements(listMatchingIds(record => record.isPurged)),
  ];
}

/** Names the first position of each activity in the background. */
export function registerPlaceWorker(context) {
  const { adapters, database, activityStore, jobQueue, runExclusive } = context;
  // A host without the adapter, such as the command line, leaves its jobs to the next host.
  activityStore.addWriteHook(buildHookStatements);
  if (!adapters.placeLookup) return;

  const requestPlace = createPlaceRequester(context, () => jobQueue.resumeWorker(PLACE_JOB));
  const readPendingRecords = async activityIds =>
    (await activityStore.readRecords(activityIds)).filter(needsPlace);

  // The records are read again, because they may have been edited during the requests.
  async function storePlaces(activityIds, placesByKey) {
    const answers = [];
    const entries = [];
    for (const previousRecord of await readPendingRecords(activityIds)) {
      const positionKey = getPositionKey(previousRecord);
      if (!placesByKey.has(positionKey)) continue;
      const place = placesByKey.get(positionKey);
      answers.push({ activityId: previousRecord.id, positionKey, place });
      if (place)
        entries.push({ record: { ...previousRecord, lookedUpPlace: place }, previousRecord });
    }
    if (answers.length > 0) {
      await activityStore.writeEntries(entries, buildPlaceAnswerInsertStatements(answers));
    }
  }

  async function handleJobs(activityIds, { suspendWorker }) {
    const records = await readPendingRecords(activityIds);
    const placesByKey = await readPlaceAnswers(database, records.map(getPositionKey));
    for (const record of records) {
      if (placesByKey.has(getPositionKey(record))) continue;
      const answer = await requestPlace(getRoundedPosition(record), suspendWorker);
      if (!answer) break;
      placesByKey.set(getPositionKey(record), answer.place);
    }
    await runExclusive(() => storePlaces(activityIds, placesByKey));
  }

  jobQueue.registerWorker({ type: PLACE_JOB, batchSize: BATCH_SIZE, handleJobs });
}
