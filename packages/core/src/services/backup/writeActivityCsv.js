import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import { indexById } from '@lapwing/shared/collections.js';
import { createActivityCsvFormat } from '@lapwing/shared/export/activityCsv.js';
import { describeSkippedActivity } from '@lapwing/shared/records/skippedItems.js';
import { readActivityLabel } from '../../repositories/activities.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { isolateFailures } from '../../runtime/isolateFailures.js';
import { visitListPages } from './visitListPages.js';

const PAGE_SIZE = 64;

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
