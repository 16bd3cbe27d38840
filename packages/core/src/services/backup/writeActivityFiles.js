import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import {
  ACTIVITY_FILE_FORMATS,
  buildActivityFileName,
  toExportedActivity,
} from '@lapwing/shared/export/activityFiles.js';
import { describeSkippedActivity } from '@lapwing/shared/records/skippedItems.js';
import { isDataError } from '../../runtime/isolateFailures.js';
import { visitListPages } from './visitListPages.js';

const PAGE_SIZE = 64;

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

export async function addActivityFile(
  { activityReader, zipWriter, usedNames, skippedItems },
  record,
) {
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
