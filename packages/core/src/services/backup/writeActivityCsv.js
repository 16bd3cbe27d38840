import { describeActivity } from '@lapwing/shared/activity/activityRecord.js';
import { listIds } from '@lapwing/shared/collections.js';
import { createActivityCsvFormat } from '@lapwing/shared/export/activityCsv.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';

const PAGE_SIZE = 200;

/**
 * Awaits `writeText(text, rowCount)` with each part of a CSV of the activities that match `filter`.
 * `rowCount` is the number of activities so far.
 */
export async function writeActivityCsv(context, { filter, sort, unitSystem }, writeText) {
  const { activityStore, database, services } = context;
  const { header, formatActivities } = createActivityCsvFormat(unitSystem);
  const items = await equipmentTable.readAll(database);
  const namesById = new Map(items.map(({ id, name }) => [id, name]));
  const describeRecord = record => ({
    ...describeActivity(record),
    equipmentNames: record.equipmentIds.flatMap(id => namesById.get(id) ?? []).sort(),
  });

  let rowCount = 0;
  await writeText(header, rowCount);
  let cursor = null;
  do {
    const page = await services.list.getPage({ filter, sort, cursor, limit: PAGE_SIZE });
    const records = await activityStore.readRecords(listIds(page.rows));
    const activitiesById = new Map(records.map(record => [record.id, describeRecord(record)]));
    rowCount += page.rows.length;
    await writeText(formatActivities(page.rows.map(row => activitiesById.get(row.id))), rowCount);
    cursor = page.hasMore ? page.rows.at(-1) : null;
  } while (cursor);
}
