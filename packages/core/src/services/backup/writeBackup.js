import { createZipWriter } from '@lapwing/shared/archives/zipWriter.js';
import { listIds } from '@lapwing/shared/collections.js';
import {
  buildManifest,
  createRecordCounter,
  getPartName,
  MANIFEST_NAME,
} from '@lapwing/shared/export/backupFormat.js';
import { findRecordTable } from '../../repositories/recordTables.js';
import { visitLibraryParts } from './visitLibraryParts.js';
import { writeActivityCsv } from './writeActivityCsv.js';
import { writeActivityFiles } from './writeActivityFiles.js';

async function writePartsAndManifest(
  { clock, recordExchange, entitlementStore },
  zipWriter,
  { deviceSettings, activityCount, onProgress },
) {
  const recordCounter = createRecordCounter();
  const recordCount = await recordExchange.countChanges({});
  let [partCount, writtenCount] = [0, 0];
  await visitLibraryParts(recordExchange, async part => {
    await zipWriter.addStoredEntry(getPartName(partCount++), JSON.stringify(part));
    for (const [tableName, records] of Object.entries(part.records)) {
      recordCounter.addIds(tableName, listIds(records.filter(findRecordTable(tableName).isLive)));
      writtenCount += records.length;
    }
    onProgress(Math.round((activityCount * writtenCount) / Math.max(writtenCount, recordCount, 1)));
  });
  const manifest = buildManifest({
    createdAt: new Date(clock.getTimeMs()).toISOString(),
    partCount,
    recordCounts: recordCounter.getCounts(),
    activityCount,
    proExpiresAt: (await entitlementStore.readCachedEntitlement()).expiresAt,
    deviceSettings,
  });
  await zipWriter.addStoredEntry(MANIFEST_NAME, JSON.stringify(manifest, null, 2));
}

/**
 * Awaits `writeBytes` with each part of the ZIP of the whole library. What Restore reads comes
 * first, so that it need not list an entry for each activity.
 */
export async function writeBackup(library, { request, task }, writeBytes) {
  const { deviceSettings, hasActivityFiles } = request;
  const zipWriter = createZipWriter(writeBytes, task.yieldIfDue);
  const { count } = (await library.list.getSummary()).totals;
  const createReporter = phase => completedCount =>
    task.reportProgress({ phase, completedCount, totalCount: Math.max(completedCount, count) });

  const backupOptions = {
    deviceSettings,
    activityCount: count,
    onProgress: createReporter('backup'),
  };
  await writePartsAndManifest(library, zipWriter, backupOptions);
  await zipWriter.addEntry('activities.csv', writeText =>
    writeActivityCsv(library, request, writeText, createReporter('csv')),
  );
  if (hasActivityFiles) await writeActivityFiles(library, zipWriter, createReporter('files'));
  await zipWriter.close();
}
