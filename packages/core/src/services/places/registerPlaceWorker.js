import { SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { writeAutomaticFields } from '@lapwing/shared/records/fields.js';
import { parsePositionKey } from '@lapwing/shared/sources/placeKeys.js';
import { once } from 'es-toolkit/function';
import { readActivities } from '../../repositories/activities.js';
import { PLACE_JOB } from '../../repositories/jobs.js';
import { readLocalValue, writeLocalValue } from '../../repositories/localState.js';
import {
  buildPlaceAnswerInsertStatements,
  readPlaceAnswers,
} from '../../repositories/placeAnswers.js';
import { updateSources } from '../activities/activityEditing.js';
import { getUnnamedPositionKey } from '../activities/writeHooks.js';

const BATCH_SIZE = 50;

const RETRY_TIME_KEY = 'placeRetryTimeMs';
const DEFAULT_RETRY_DELAY_S = 10 * SECONDS_PER_MINUTE;
const MIN_RETRY_DELAY_S = 1;
const MAX_RETRY_DELAY_S = SECONDS_PER_DAY;

/**
 * Returns `requestPlace(position, suspendWorker)`, which resolves `{place}`. Offline or after a
 * failure it suspends the worker and resolves null; `resumeWorker` is called when a retry is due.
 */
function createPlaceRequester(
  { placeLookup, networkMonitor, database, clock, lifecycle, reportError },
  resumeWorker,
) {
  let retryTimer = null;
  let isRetryAfterPending = false;

  // The desktop's adapter reads the gazetteer in process.
  const isReachable = () => placeLookup.worksOffline || networkMonitor.getStatus().isConnected;

  function resumeIfAllowed() {
    if (isReachable() && !isRetryAfterPending) resumeWorker();
  }

  function scheduleRetry(retryAfterS = null) {
    const delayS = Math.max(MIN_RETRY_DELAY_S, retryAfterS ?? DEFAULT_RETRY_DELAY_S);
    const handleTimeout = () => {
      isRetryAfterPending = false;
      resumeIfAllowed();
    };
    isRetryAfterPending = retryAfterS !== null;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(handleTimeout, Math.min(delayS, MAX_RETRY_DELAY_S) * 1000);
  }

  async function handleFailure(retryAfterS) {
    scheduleRetry(retryAfterS);
    if (!retryAfterS) return;
    const delayMs = Math.min(retryAfterS, MAX_RETRY_DELAY_S) * 1000;
    await writeLocalValue(database, RETRY_TIME_KEY, clock.getTimeMs() + delayMs);
  }

  // A stored time beyond MAX_RETRY_DELAY_S means that the clock has been set back.
  const restoreRetry = once(async () => {
    const delayS = ((await readLocalValue(database, RETRY_TIME_KEY)) - clock.getTimeMs()) / 1000;
    if (delayS > 0 && delayS <= MAX_RETRY_DELAY_S && !lifecycle.isStopped()) scheduleRetry(delayS);
  });

  lifecycle.onStop(networkMonitor.subscribe(resumeIfAllowed));
  lifecycle.onStop(() => clearTimeout(retryTimer));

  return async function requestPlace(position, suspendWorker) {
    await restoreRetry();
    const initialStatus = networkMonitor.getStatus();
    if (!isReachable() || isRetryAfterPending || lifecycle.isStopped()) {
      suspendWorker();
      return null;
    }
    try {
      return { place: await placeLookup.findPlace(position) };
    } catch (error) {
      suspendWorker();
      if (error.code !== 'place_unavailable') reportError(error);
      if (!lifecycle.isStopped()) await handleFailure(error.details?.retryAfterS);
      // A network that returned during the request sends no further event.
      if (networkMonitor.getStatus() !== initialStatus) resumeIfAllowed();
      return null;
    }
  };
}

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
