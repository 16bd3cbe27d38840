import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import { createZipWriter } from '@lapwing/shared/archives/zipWriter.js';
import { indexById, listIds } from '@lapwing/shared/collections.js';
import { createActivityCsvFormat } from '@lapwing/shared/export/activityCsv.js';
import {
  ACTIVITY_FILE_FORMATS,
  buildActivityFileName,
  toExportedActivity,
} from '@lapwing/shared/export/activityFiles.js';
import { describeSkippedActivity } from '@lapwing/shared/records/skippedItems.js';
import { readActivityLabel } from '../../repositories/activities.js';
import { readSampleActivity } from '../../repositories/derivedData.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { isDataError, isolateFailures } from '../../runtime/isolateFailures.js';

const PAGE_SIZE = 64;

const SAMPLE_POINT_COUNT = 2000;

/**
 * Awaits `visitPage(activityIds)` for each page of the list's `{filter, sort, limit}`.
 * With `activityIds`, only those are visited.
 */
async function visitListPages(list, { activityIds, ...request }, visitPage) {
  const selectedIds = activityIds && new Set(activityIds);
  let cursor = null;
  do {
    const { rows, hasMore } = await list.getPage({ ...request, cursor });
    await visitPage(listIds(rows).filter(id => !selectedIds || selectedIds.has(id)));
    cursor = hasMore ? rows.at(-1) : null;
  } while (cursor);
}

/**
 * Awaits `writeText` with each part of a CSV of the activities that match `request.filter`. Calls
 * `onProgress(rowCount)`, if given. Resolves the skipped items, whose rows are damaged.
 */
export async function writeActivityCsv(
  { database, activityReader, list },
  request,
  writeText,
  onProgress,
) {
  const { filter, sort } = request;
  const { header, formatActivities } = createActivityCsvFormat(request);
  const itemsById = indexById(await equipmentTable.readAll(database));
  const describeRecord = record => ({
    equipmentNames: record.equipmentIds.flatMap(id => itemsById.get(id)?.name ?? []).sort(),
    ...describeActivity(record),
  });

  await writeText(header);
  let rowCount = 0;
  const skippedItems = [];
  await visitListPages(
    list,
    { filter, sort, activityIds: request.activityIds, limit: PAGE_SIZE },
    async activityIds => {
      const records = [];
      await isolateFailures(
        activityIds,
        async ids => records.push(...(await activityReader.readActivities(ids))),
        async id =>
          skippedItems.push(describeSkippedActivity(await readActivityLabel(database, id))),
      );
      const recordsById = indexById(records);
      await writeText(
        formatActivities(activityIds.flatMap(id => recordsById.get(id) ?? []).map(describeRecord)),
      );
      onProgress?.((rowCount += activityIds.length));
    },
  );
  return skippedItems;
}

/** `usedNames` are in lower case, because most file systems ignore letter case. */
function reserveEntryName(usedNames, activity, format) {
  const [year] = activity.localDate.split('-');
  for (let copyNumber = 1; ; copyNumber++) {
    const name = `activities/${year}/${buildActivityFileName(activity, format, copyNumber)}`;
    if (usedNames.has(name.toLowerCase())) continue;
    usedNames.add(name.toLowerCase());
    return name;
  }
}

async function addActivityFile({ activityReader, zipWriter, usedNames, skippedItems }, record) {
  const track = await activityReader.readTrack(record).catch(error => {
    if (!isDataError(error)) throw error;
    if (error.code !== 'activity_not_found')
      skippedItems?.push(describeSkippedActivity(describeActivity(record)));
  });
  if (!track) return;
  const exported = toExportedActivity(record, track);
  const format = record.measurement.route ? 'gpx' : 'tcx';
  const { generateText } = ACTIVITY_FILE_FORMATS[format];
  const name = reserveEntryName(usedNames, exported.activity, format);
  await zipWriter.addEntry(name, async writeText => {
    for (const text of generateText(exported)) await writeText(text);
  });
}

/**
 * Adds each activity that `request` selects as GPX or, if it has no route, as TCX. Calls
 * `onProgress(fileCount)`, if given. Resolves the skipped items, whose tracks are damaged.
 */
export async function writeActivityFiles(
  { activityReader, list },
  zipWriter,
  onProgress,
  request = {},
) {
  const usedNames = new Set();
  const skippedItems = [];
  await visitListPages(
    list,
    { filter: request.filter, activityIds: request.activityIds, limit: PAGE_SIZE },
    async activityIds => {
      for (const record of await activityReader.readActivities(activityIds)) {
        await addActivityFile({ activityReader, zipWriter, usedNames, skippedItems }, record);
        onProgress?.(usedNames.size);
      }
    },
  );
  return skippedItems;
}

/** The seconds that this device needs for every activity's file, from its time for one of them. */
export async function estimateActivityFiles({ database, activityReader }) {
  const sample = await readSampleActivity(database, SAMPLE_POINT_COUNT);
  if (!sample) return 0;
  const record = await activityReader.readActivity(sample.activityId);
  const zipWriter = createZipWriter(() => {}, createTimeSlicer());
  const startMs = performance.now();
  await addActivityFile({ activityReader, zipWriter, usedNames: new Set() }, record);
  return ((performance.now() - startMs) / 1000) * sample.libraryRatio;
}
