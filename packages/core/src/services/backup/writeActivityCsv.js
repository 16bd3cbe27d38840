import { describeActivity } from '@lapwing/shared/activity/activityRecord.js';
import { indexById } from '@lapwing/shared/collections.js';
import { createActivityCsvFormat } from '@lapwing/shared/export/activityCsv.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { visitListPages } from './visitListPages.js';

const PAGE_SIZE = 64;

/**
 * Awaits `writeText` with each part of a CSV of the activities that match `request.filter`. Calls
 * `onProgress(rowCount)`, if given.
 */
export async function writeActivityCsv(context, request, writeText, onProgress) {
  const { filter, sort } = request;
  const { header, formatActivities } = createActivityCsvFormat(request);
  const itemsById = indexById(await equipmentTable.readAll(context.database));
  const describeRecord = record => ({
    equipmentNames: record.equipmentIds.flatMap(id => itemsById.get(id)?.name ?? []).sort(),
    ...describeActivity(record),
  });

  await writeText(header);
  let rowCount = 0;
  await visitListPages(context, { filter, sort, limit: PAGE_SIZE }, async activityIds => {
    const recordsById = indexById(await context.activityStore.readRecords(activityIds));
    await writeText(formatActivities(activityIds.map(id => describeRecord(recordsById.get(id)))));
    onProgress?.((rowCount += activityIds.length));
  });
}
