import { createZipWriter } from '@lapwing/shared/archives/zipWriter.js';
import {
  ACTIVITY_FILE_FORMATS,
  buildActivityFileName,
  toExportedActivity,
} from '@lapwing/shared/export/activityFiles.js';
import {
  buildManifest,
  createRecordCounter,
  getPartName,
  MANIFEST_NAME,
} from '@lapwing/shared/export/backupFormat.js';
import { decodeChunks } from '@lapwing/shared/track/trackCodec.js';
import { visitLibraryParts } from './visitLibraryParts.js';
import { writeActivityCsv } from './writeActivityCsv.js';

const EMPTY_TRACK = { chunks: [], laps: [] };

/** Returns a function that names an activity's entry differently from every earlier one. */
function createEntryNamer() {
  // In lower case, because most file systems ignore letter case.
  const usedNames = new Set();
  return function reserveEntryName(activity, format) {
    const [year] = activity.localDate.split('-');
    for (let copyNumber = 1; ; copyNumber++) {
      const name = `activities/${year}/${buildActivityFileName(activity, format, copyNumber)}`;
      if (usedNames.has(name.toLowerCase())) continue;
      usedNames.add(name.toLowerCase());
      return name;
    }
  };
}

/** Adds all that Restore reads: the parts, then the manifest. */
async function addBackupEntries(context, { zipWriter, reportProgress }, deviceSettings) {
  const addTextEntry = (name, text) => zipWriter.addEntry(name, writeText => writeText(text));
  const recordCounter = createRecordCounter();
  let partCount = 0;
  await visitLibraryParts(context.recordExchange, async part => {
    await addTextEntry(getPartName(partCount++), JSON.stringify(part));
    recordCounter.addRecords(part.records);
    reportProgress('backup', recordCounter.activityIds.size);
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

/** Adds each activity as GPX or, if it has no route, as TCX. */
async function addActivityFiles({ recordExchange }, { zipWriter, reportProgress }) {
  const reserveEntryName = createEntryNamer();
  const addedIds = new Set();
  await visitLibraryParts(recordExchange, async ({ records: { activities = [] }, tracks }) => {
    for (const record of activities.filter(({ id, deleted }) => !deleted && !addedIds.has(id))) {
      const { trackId, route } = record.measurement;
      const { chunks, laps } = tracks.find(track => track.id === trackId) ?? EMPTY_TRACK;
      const exported = toExportedActivity(record, { series: decodeChunks(chunks), laps });
      const format = route ? 'gpx' : 'tcx';
      await zipWriter.addEntry(reserveEntryName(exported.activity, format), async writeText => {
        for (const text of ACTIVITY_FILE_FORMATS[format].generateText(exported))
          await writeText(text);
      });
      addedIds.add(record.id);
      reportProgress('activityFiles', addedIds.size);
    }
  });
}

/**
 * Awaits `writeBytes` with each part of the ZIP of the whole library. The backup's own entries come
 * first, so that Restore need not list an entry for each activity.
 */
export async function writeBackup(context, { request, task }, writeBytes) {
  const { deviceSettings, hasActivityFiles, unitSystem } = request;
  const zipWriter = createZipWriter(writeBytes, task.yieldIfDue);
  const { count } = (await context.services.list.getSummary()).totals;
  const reportProgress = (phase, completedCount) =>
    task.reportProgress({ phase, completedCount, totalCount: Math.max(completedCount, count) });

  await addBackupEntries(context, { zipWriter, reportProgress }, deviceSettings);
  await zipWriter.addEntry('activities.csv', writeText =>
    writeActivityCsv(context, { unitSystem }, (text, rowCount) => {
      reportProgress('csv', rowCount);
      return writeText(text);
    }),
  );
  if (hasActivityFiles) await addActivityFiles(context, { zipWriter, reportProgress });
  await zipWriter.close();
}
