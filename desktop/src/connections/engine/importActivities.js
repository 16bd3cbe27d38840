import {
  buildItemFailedStatement,
  buildItemImportedStatement,
  planItemStatements,
  readQueuedItems,
  TRACK_REFUSAL,
} from '@lapwing/core/repositories/connections/serviceItems.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { describeError } from '@lapwing/shared/describeError.js';
import { downloadDrafts } from './downloadDrafts.js';
import { isConnectionError, parseReply } from './httpRequests.js';
import { readPages } from './paging.js';

// After this many, an activity is tried only with a full pass, so that it cannot use up the quota.
const MAX_ATTEMPT_COUNT = 5;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

// Most lists filter by start time, and a watch can upload an activity weeks after it started.
const OVERLAP_MS = 30 * MILLISECONDS_PER_DAY;
// A full pass finds older uploads, and an activity that moved between two pages as they were read.
const FULL_PASS_INTERVAL_MS = 7 * MILLISECONDS_PER_DAY;

function planPass({ listedAtMs, fullyListedAtMs }, nowMs, isFullRequested) {
  const isFull = isFullRequested || !(Math.abs(nowMs - fullyListedAtMs) < FULL_PASS_INTERVAL_MS);
  return { startedAtMs: nowMs, sinceMs: isFull ? null : Math.min(listedAtMs, nowMs) - OVERLAP_MS };
}

/**
 * Queues the activities that the service lists. Each page is stored together with the cursor, so an
 * interrupted pass continues with its next page. Resolves whether the pass covered all history.
 */
async function queueActivities({ database, clock }, { account, stateStore, isManual }) {
  const { connector } = account;
  const state = await stateStore.readState();
  const pass = state.pass ?? planPass(state, clock.getTimeMs(), isManual);
  const { startedAtMs, sinceMs } = pass;
  const isFull = sinceMs === null;
  const readPage = page => connector.listActivities(account, { sinceMs, page });
  for await (const { items: listings, nextPage } of readPages(readPage, pass.page)) {
    const items = listings.map(listing => ({
      itemId: String(parseReply(connector.idSchema, listing)),
      listing,
    }));
    const cursor = nextPage
      ? { pass: { ...pass, page: nextPage } }
      : { pass: null, listedAtMs: startedAtMs, ...(isFull && { fullyListedAtMs: startedAtMs }) };
    await stateStore.updateState(cursor, await planItemStatements(database, connector.id, items));
  }
  return isFull;
}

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
