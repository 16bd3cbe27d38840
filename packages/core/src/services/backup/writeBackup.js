import { createZipWriter } from '@lapwing/shared/archives/zipWriter.js';
import {
  buildManifest,
  createRecordCounter,
  getPartName,
  MANIFEST_NAME,
} from '@lapwing/shared/export/backupFormat.js';
import { visitLibraryParts } from './visitLibraryParts.js';
import { writeActivityCsv } from './writeActivityCsv.js';
import { writeActivityFiles } from './writeActivityFiles.js';

async function writePartsAndManifest(context, zipWriter, { deviceSettings, onProgress }) {
  const addTextEntry = (name, text) => zipWriter.addEntry(name, writeText => writeText(text));
  const recordCounter = createRecordCounter();
  let partCount = 0;
  await visitLibraryParts(context.recordExchange, async part => {
    await addTextEntry(getPartName(partCount++), JSON.stringify(part));
    recordCounter.addRecords(part.records);
    onProgress(recordCounter.activityIds.size);
  });
  const manifest = buildManifest({
    createdAt: new Date(context.clock.getTimeMs()).toISOString(),
    partCount,
    recordCounts: recordCounter.getCounts(),
    proExpiresAt: (await context.entitlementStore.readCachedEntitlement()).expiresAt,
    deviceSettings,
  });
  await addTextEntry(MANIFEST_NAME, JSON.stringify(manifest, null, 2));
}

/**
 * Awaits `writeBytes` with each part of the ZIP of the whole library. What Restore reads comes
 * first, so that it need not list an entry for each activity.
 */
export async function writeBackup(context, { request, task }, writeBytes) {
  const { deviceSettings, hasActivityFiles } = request;
  const zipWriter = createZipWriter(writeBytes, task.yieldIfDue);
  const { count } = (await context.services.list.getSummary()).totals;
  const createReporter = phase => completedCount =>
    task.reportProgress({ phase, completedCount, totalCount: Math.max(completedCount, count) });

  const backupOptions = { deviceSettings, onProgress: createReporter('backup') };
  await writePartsAndManifest(context, zipWriter, backupOptions);
  await zipWriter.addEntry('activities.csv', writeText =>
    writeActivityCsv(context, request, writeText, createReporter('csv')),
  );
  if (hasActivityFiles) await writeActivityFiles(context, zipWriter, createReporter('files'));
  await zipWriter.close();
}
