import { writeAutomaticFields } from '@lapwing/shared/records/fields.js';
import { parsePositionKey } from '@lapwing/shared/sources/placeKeys.js';
import { readActivities } from '../../repositories/activities.js';
import { PLACE_JOB } from '../../repositories/jobs.js';
import {
  buildPlaceAnswerInsertStatements,
  readPlaceAnswers,
} from '../../repositories/placeAnswers.js';
import { updateSources } from '../activities/activityEditing.js';
import { getUnnamedPositionKey } from '../activities/writeHooks.js';
import { createPlaceRequester } from './createPlaceRequester.js';

const BATCH_SIZE = 50;

/** Names the first position of each activity in the background. */
export function registerPlaceWorker({ jobQueue, recordStore, ...requesterDependencies }) {
  const { database } = requesterDependencies;
  const requestPlace = createPlaceRequester(requesterDependencies, () =>
    jobQueue.resumeWorker(PLACE_JOB),
  );

  /** A Map from the id of each activity that needs a place to its position key. */
  async function readPositionKeys(activityIds) {
    const activities = (await readActivities(database, activityIds)).filter(getUnnamedPositionKey);
    return new Map(activities.map(activity => [activity.id, getUnnamedPositionKey(activity)]));
  }

  // The activities are read again, because they may have changed during the requests.
  async function storePlaces(transaction, activityIds, placesByKey) {
    const keysById = await readPositionKeys(activityIds);
    const answers = [];
    for (const { id, recipe } of await transaction.activities.readParts([...keysById.keys()])) {
      const positionKey = keysById.get(id);
      if (!placesByKey.has(positionKey)) continue;
      const place = placesByKey.get(positionKey);
      answers.push({ activityId: id, positionKey, place });
      updateSources(transaction, recipe.sources, record =>
        writeAutomaticFields(record, { [`place:${positionKey}`]: place }),
      );
    }
    transaction.statements.push(...buildPlaceAnswerInsertStatements(answers));
  }

  async function handleJobs(activityIds, { suspendWorker }) {
    const positionKeys = [...(await readPositionKeys(activityIds)).values()];
    const placesByKey = await readPlaceAnswers(database, positionKeys);
    for (const positionKey of positionKeys) {
      if (placesByKey.has(positionKey)) continue;
      const answer = await requestPlace(parsePositionKey(positionKey), suspendWorker);
      if (!answer) break;
      placesByKey.set(positionKey, answer.place);
    }
    await recordStore.runTransaction(transaction =>
      storePlaces(transaction, activityIds, placesByKey),
    );
  }

  jobQueue.registerWorker({ type: PLACE_JOB, batchSize: BATCH_SIZE, handleJobs });
}
