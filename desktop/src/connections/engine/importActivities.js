import {
  buildItemFailedStatement,
  buildItemImportedStatement,
  readQueuedItems,
} from '@lapwing/core/repositories/connections/serviceItems.js';
import { describeError } from '@lapwing/shared/describeError.js';
import { downloadDrafts } from './downloadDrafts.js';
import { queueActivities } from './queueActivities.js';

// After this many, an activity is tried only with a full pass, so that it cannot use up the quota.
const MAX_ATTEMPT_COUNT = 5;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

// These would fail every other activity too.
const CONNECTION_ERROR_CODES = [
  'request_cancelled',
  'service_rate_limited',
  'service_unauthorized',
  'service_unreachable',
  'storage_full',
];

/** An activity leaves the queue only once it is stored. */
async function importQueuedItems(dependencies, { account, stateStore, task }, isFullPass) {
  const { database, draftSaver, reportError } = dependencies;
  const serviceId = account.connector.id;
  const items = (await readQueuedItems(database, serviceId)).filter(
    ({ attemptCount }) => isFullPass || attemptCount < MAX_ATTEMPT_COUNT,
  );
  const batch = draftSaver.startBatch('service', serviceId);
  let importedCount = 0;
  let consecutiveFailureCount = 0;

  async function importItem(item) {
    const drafts = await downloadDrafts(account, item);
    const outcomes = await draftSaver.saveDrafts(drafts, { batch, isAutomatic: true });
    importedCount += outcomes.filter(({ status }) => status === 'imported').length;
    const lastImport = { timeMs: dependencies.clock.getTimeMs(), importedCount };
    await stateStore.updateState(importedCount > 0 ? { lastImport } : {}, [
      buildItemImportedStatement(serviceId, item.itemId),
    ]);
  }

  for (const item of items) {
    if (task.isCancelled()) return;
    try {
      await importItem(item);
      consecutiveFailureCount = 0;
    } catch (error) {
      if (CONNECTION_ERROR_CODES.includes(error.code)) throw error;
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
    if (CONNECTION_ERROR_CODES.includes(error.code)) throw error;
    // A page that keeps failing, or whose token has expired, must not block the pages before it.
    await run.stateStore.updateState({ pass: null });
    await importQueuedItems(dependencies, run, false);
    throw error;
  });
  await importQueuedItems(dependencies, run, isFullPass);
}
