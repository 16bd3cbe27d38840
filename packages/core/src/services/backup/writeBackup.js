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

/** Returns a function that adds an activity as GPX or, if it has no route, as TCX. */
function createActivityFileAdder(zipWriter) {
  // In lower case, because most file systems ignore letter case.
  const usedNames = new Set();

  function reserveEntryName(activity, format) {
    const [year] = activity.localDate.split('-');
    for (let copyNumber = 1; ; copyNumber++) {
      const name = `activities/${year}/${buildActivityFileName(activity, format, copyNumber)}`;
      if (usedNames.has(name.toLowerCase())) continue;
      usedNames.add(name.toLowerCase());
      return name;
    }
  }

  return function addActivityFile(record, tracks) {
    const { trackId, route } = record.measurement;
    const { chunks, laps } = tracks.find(track => track.id === trackId) ?? EMPTY_TRACK;
    const exported = toExportedActivity(record, { series: decodeChunks(chunks), laps });
    const format = route ? 'gpx' : 'tcx';
    return zipWriter.addEntry(reserveEntryName(exported.activity, format), async writeText => {
      for (const text of ACTIVITY_FILE_FORMATS[format].generateText(exported))
        await writeText(text);
    });
  };
}

/** Awaits `writeBytes` with each part of the ZIP of the whole library. */
export async function writeBackup(context, { request, task }, writeBytes) {
  const { clock, entitlementStore, recordExchange, services } = context;
  const { deviceSettings, hasActivityFiles, unitSystem } = request;
  const zipWriter = createZipWriter(writeBytes, task.yieldIfDue);
  const addTextEntry = (name, text) => zipWriter.addEntry(name, writeText => writeText(text));
  const addActivityFile = createActivityFileAdder(zipWriter);
  const recordCounter = createRecordCounter();
  const { totals } = await services.list.getSummary();
  let partCount = 0;
  let completedCount = 0;

  await visitLibraryParts(recordExchange, async part => {
    await addTextEntry(getPartName(partCount++), JSON.stringify(part));
    for (const record of part.records.activities ?? []) {
      if (record.deleted || recordCounter.activityIds.has(record.id)) continue;
      if (hasActivityFiles) await addActivityFile(record, part.tracks);
      completedCount++;
      task.reportProgress({ completedCount, totalCount: Math.max(completedCount, totals.count) });
    }
    recordCounter.addRecords(part.records);
  });
  await zipWriter.addEntry('activities.csv', writeText =>
    writeActivityCsv(context, { unitSystem }, writeText),
  );
  const manifest = buildManifest({
    createdAt: new Date(clock.getTimeMs()).toISOString(),
    partCount,
    recordCounts: recordCounter.getCounts(),
    proExpiresAt: (await entitlementStore.readCachedEntitlement()).expiresAt,
    deviceSettings,
  });
  await addTextEntry(MANIFEST_NAME, JSON.stringify(manifest, null, 2));
  await zipWriter.close();
}
