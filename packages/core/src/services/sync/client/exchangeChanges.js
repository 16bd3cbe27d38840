import { getItemKey } from '@lapwing/shared/records/skippedItems.js';
import { differenceBy, unionBy } from 'es-toolkit/array';
import { createSyncEndpoint } from '../createSyncEndpoint.js';
import { MAX_SKIPPED_ITEM_COUNT } from '../protocol/methods.js';

/** Moves the next batch after `cursor`, with the tracks that `target` lacks, between endpoints. */
async function transferBatch(source, target, startCursor) {
  const { recordsByTable, ...batch } = await source.readChanges(startCursor);
  const sentItems = Object.entries(recordsByTable).flatMap(([tableName, records]) =>
    records.map(record => ({ tableName, id: record?.id })),
  );
  let status = sentItems.length > 0 ? await target.mergeChanges({ recordsByTable }) : {};
  while (status.trackRequest)
    status = await target.mergeTracks(await source.readTracks(status.trackRequest));
  const skippedItems = [...batch.skippedItems, ...(status.skippedItems ?? [])];
  return { ...batch, sentItems, skippedItems, recordCount: sentItems.length };
}

/** An item is listed until a later version of its record has been merged. */
const updateSkippedItems = (items, { sentItems, skippedItems }) =>
  unionBy(differenceBy(items, sentItems, getItemKey), skippedItems, getItemKey).slice(
    0,
    MAX_SKIPPED_ITEM_COUNT,
  );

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
    const skippedItems = [sent, fetched].reduce(updateSkippedItems, cursors.skippedItems);
    cursors = { phone: sent.cursor, desktop: fetched.cursor, skippedItems };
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
