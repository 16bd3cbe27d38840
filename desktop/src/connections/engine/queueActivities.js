import { planItemStatements } from '@lapwing/core/repositories/connections/serviceItems.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { parseReply } from './httpRequests.js';
import { readPages } from './paging.js';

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
export async function queueActivities({ database, clock }, { account, stateStore, isManual }) {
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
