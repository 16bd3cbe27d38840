import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import { indexById } from '@lapwing/shared/collections.js';
import { createActivityCsvFormat } from '@lapwing/shared/export/activityCsv.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { visitListPages } from './visitListPages.js';

const PAGE_SIZE = 64;

/**
 * Awaits `writeText` with each part of a CSV of the activities that match `request.filter`. Calls
 * `onProgress(rowCount)`, if given.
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
  await visitListPages(
    list,
    { filter, sort, activityIds: request.activityIds, limit: PAGE_SIZE },
    async activityIds => {
      const recordsById = indexById(await activityReader.readActivities(activityIds));
      await writeText(
        formatActivities(activityIds.flatMap(id => recordsById.get(id) ?? []).map(describeRecord)),
      );
      onProgress?.((rowCount += activityIds.length));
    },
  );
}
