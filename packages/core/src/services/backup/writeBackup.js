import { createZipWriter } from '@lapwing/shared/archives/zipWriter.js';
import { listIds } from '@lapwing/shared/collections.js';
import {
  buildManifest,
  createRecordCounter,
  getPartName,
  MANIFEST_NAME,
} from '@lapwing/shared/export/backupFormat.js';
import { describeSkippedFile, getItemKey } from '@lapwing/shared/records/skippedItems.js';
import { ignoreDamage } from '@lapwing/shared/storage/storageErrors.js';
import { uniqBy } from 'es-toolkit/array';
import { findRecordTable } from '../../repositories/recordTables.js';
import { writeActivityCsv, writeActivityFiles } from './activityExports.js';
import { visitLibraryParts } from './visitLibraryParts.js';

const CSV_NAME = 'activities.csv';

/** Adds what Restore reads from `feed`, a record exchange, and resolves the skipped items. */
export async function writePartsAndManifest(
  feed,
  zipWriter,
  { timeMs, proExpiresAt, deviceSettings, activityCount, onProgress },
) {
  const recordCounter = createRecordCounter();
  const recordCount = await feed.countChanges({});
  let [partCount, writtenCount] = [0, 0];
  const skippedItems = await visitLibraryParts(feed, async part => {
    await zipWriter.addStoredEntry(getPartName(partCount++), JSON.stringify(part));
    for (const [tableName, records] of Object.entries(part.records)) {
      recordCounter.addIds(tableName, listIds(records.filter(findRecordTable(tableName).isLive)));
      writtenCount += records.length;
    }
    onProgress(Math.round((activityCount * writtenCount) / Math.max(writtenCount, recordCount, 1)));
  });
  const manifest = buildManifest({
    createdAt: new Date(timeMs).toISOString(),
    partCount,
    recordCounts: recordCounter.getCounts(),
    activityCount: Math.min(activityCount, recordCounter.getCounts().sources ?? 0),
    proExpiresAt,
    deviceSettings,
  });
  await zipWriter.addStoredEntry(MANIFEST_NAME, JSON.stringify(manifest, null, 2));
  return skippedItems;
}

/**
 * Awaits `writeBytes` with each part of the ZIP of the whole library, and resolves the skipped items.
 * What Restore reads comes first, so that it need not list an entry for each activity.
 */
export async function writeBackup(library, { request, task }, writeBytes) {
  const { deviceSettings, hasActivityFiles } = request;
  const zipWriter = createZipWriter(writeBytes, task.yieldIfDue);
  // The list reads derived tables, whose damage must not prevent a backup of the records.
  const summary = await library.list.getSummary().catch(ignoreDamage);
  const count = summary?.totals.count ?? (await library.recordExchange.countChanges({}));
  const createReporter = phase => completedCount =>
    task.reportProgress({ phase, completedCount, totalCount: Math.max(completedCount, count) });

  const entitlement = await library.entitlementStore.readCachedEntitlement().catch(ignoreDamage);
  const backupOptions = {
    timeMs: library.clock.getTimeMs(),
    proExpiresAt: entitlement?.expiresAt ?? null,
    deviceSettings,
    activityCount: count,
    onProgress: createReporter('backup'),
  };
  const skippedItems = await writePartsAndManifest(
    library.recordExchange,
    zipWriter,
    backupOptions,
  );
  async function collectSkippedItems(entryName, writing) {
    skippedItems.push(...((await writing.catch(ignoreDamage)) ?? [describeSkippedFile(entryName)]));
  }
  await zipWriter.addEntry(CSV_NAME, writeText =>
    collectSkippedItems(
      CSV_NAME,
      writeActivityCsv(library, request, writeText, createReporter('csv')),
    ),
  );
  if (hasActivityFiles)
    await collectSkippedItems(
      'activities/',
      writeActivityFiles(library, zipWriter, createReporter('files')),
    );
  await zipWriter.close();
  return uniqBy(skippedItems, getItemKey);
}
