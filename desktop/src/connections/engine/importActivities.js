import {
  buildItemFailedStatement,
  buildItemImportedStatement,
  readQueuedItems,
  TRACK_REFUSAL,
} from '@lapwing/core/repositories/connections/serviceItems.js';
import { describeError } from '@lapwing/shared/describeError.js';
import { downloadDrafts } from './downloadDrafts.js';
import { isConnectionError } from './httpRequests.js';
import { queueActivities } from './queueActivities.js';

// After this many, an activity is tried only with a full pass, so that it cannot use up the quota.
const MAX_ATTEMPT_COUNT = 5;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** An activity leaves the queue only once it is stored with its track. */
async function importQueuedItems(dependencies, { account, stateStore, task }, isFullPass) {
  const { database, draftSaver, reportError } = dependencies;
  const serviceId = account.connector.id;
  const items = (await readQueuedItems(database, serviceId)).filter(
    ({ attemptCount }) => isFullPass || attemptCount < MAX_ATTEMPT_COUNT,
  );
  const batch = draftSaver.startBatch('service', serviceId);
  let importedCount = 0;
  let consecutiveFailureCount = 0;
  let areTracksRefused = false;

  async function importItem(item) {
    const { drafts, isTrackRefused } = await downloadDrafts(account, item);
    areTracksRefused ||= isTrackRefused;
    const outcomes = await draftSaver.saveDrafts(drafts, { batch, isAutomatic: true });
    importedCount += outcomes.filter(({ status }) => status === 'imported').length;
    const lastImport = { timeMs: dependencies.clock.getTimeMs(), importedCount };
    await stateStore.updateState(importedCount > 0 ? { lastImport } : {}, [
      isTrackRefused
        ? buildItemFailedStatement(serviceId, item.itemId, TRACK_REFUSAL)
        : buildItemImportedStatement(serviceId, item.itemId),
    ]);
  }

  for (const item of items) {
    if (task.isCancelled()) return;
    // One refusal shows that the permission is still missing.
    if (areTracksRefused && item.isTrackRefused) continue;
    try {
      await importItem(item);
      consecutiveFailureCount = 0;
    } catch (error) {
      if (isConnectionError(error)) throw error;
      const description = describeError(error, reportError);
      await stateStore.updateState({}, [
        buildItemFailedStatement(serviceId, item.itemId, description),
      ]);
      await draftSaver.logFailures(batch, 1);
      if (++consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) return;
    }
  }
}

export async function importActivities(dependencies, run) {
  const isFullPass = await queueActivities(dependencies, run).catch(async error => {
    if (isConnectionError(error)) throw error;
    // A page that keeps failing, or whose token has expired, must not block the pages before it.
    await run.stateStore.updateState({ pass: null });
    await importQueuedItems(dependencies, run, false);
    throw error;
  });
  await importQueuedItems(dependencies, run, isFullPass);
}
