import { createSyncEndpoint } from '../createSyncEndpoint.js';

/** Moves the next batch after `cursor`, with the tracks that `target` lacks, between endpoints. */
async function transferBatch(source, target, startCursor) {
  const { recordsByTable, cursor, remainingCount } = await source.readChanges(startCursor);
  const recordCount = Object.values(recordsByTable).flat().length;
  let trackRequest = recordCount > 0 ? await target.mergeChanges({ recordsByTable }) : null;
  while (trackRequest)
    trackRequest = await target.mergeTracks(await source.readTracks(trackRequest));
  return { cursor, recordCount, remainingCount };
}

/**
 * Sends and fetches a batch in turn until both feeds are drained, and resolves the final cursors.
 * `saveProgress({cursors, progress, isComplete})` is called after each round.
 */
export async function exchangeChanges(
  dependencies,
  { desktop, cursors: startCursors },
  saveProgress,
) {
  const phone = createSyncEndpoint(dependencies.recordExchange);
  let cursors = startCursors;
  let completedCount = 0;
  let isComplete = false;
  while (!isComplete) {
    const sent = await transferBatch(phone, desktop, cursors.phone);
    const fetched = await transferBatch(desktop, phone, cursors.desktop);
    const remainingCount = sent.remainingCount + fetched.remainingCount;
    cursors = { phone: sent.cursor, desktop: fetched.cursor };
    completedCount += sent.recordCount + fetched.recordCount;
    // Merging what was fetched can change records, which the next round sends.
    isComplete = remainingCount === 0 && fetched.recordCount === 0;
    const progress = { completedCount, totalCount: completedCount + remainingCount };
    const entitlement = await dependencies.entitlementStore.readCachedEntitlement();
    const proExpiresAt = await desktop.saveProgress({ cursors, progress, isComplete, entitlement });
    // A phone that never subscribed receives Pro data too, and must be able to read it.
    await dependencies.entitlementStore.recordFormerSubscription(proExpiresAt);
    await saveProgress({ cursors, progress, isComplete });
  }
  return cursors;
}
