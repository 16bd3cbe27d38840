import { sliceUsageRanges } from '@lapwing/shared/equipment/usageRanges.js';
import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

// Each slice binds four of SQLite's 999 variables.
const SLICE_BATCH_SIZE = 240;

function querySliceTotals(database, slices, firstIndex) {
  const tuples = slices.map(
    ({ isIndoor }, index) =>
      `(${firstIndex + index}, ${Number(isIndoor)}, ?, ?, CAST(? AS REAL), CAST(? AS REAL))`,
  );
  const sql = `WITH slice (sliceIndex, isIndoor, linkedId, exceptId, fromMs, toMs)
      AS (VALUES ${tuples.join(',')})
    SELECT sliceIndex, (
      SELECT COUNT(*) || ' ' || TOTAL(distanceM) || ' ' || TOTAL(movingTimeS)
      FROM equipment_ledger entry
      WHERE equipmentId = linkedId AND entry.isIndoor = slice.isIndoor
        AND startTimeMs >= fromMs AND startTimeMs < toMs
        AND (exceptId = '' OR NOT EXISTS (
          SELECT 1 FROM activity_equipment link
          WHERE link.activityId = entry.activityId AND link.equipmentId = exceptId
        ))
    ) AS totals FROM slice`;
  const toParams = ({ linkedId, exceptId, fromMs, toMs }) => [
    linkedId,
    exceptId ?? '',
    fromMs,
    toMs,
  ];
  return database.queryRows(sql, slices.flatMap(toParams));
}

/**
 * Reads all of `rangeLists` in one pass over the ledger. Resolves a function from one of those lists
 * to its `{activityCount, distanceM, movingTimeS}`.
 */
export async function readUsageTotals(database, rangeLists) {
  const { slices, getSliceSpan } = sliceUsageRanges(rangeLists.flat());
  const rowBatches = await Promise.all(
    chunk(slices, SLICE_BATCH_SIZE).map((batch, batchIndex) =>
      querySliceTotals(database, batch, batchIndex * SLICE_BATCH_SIZE),
    ),
  );
  // The sums come as one text because a subquery has one column, and GROUP BY would sort every row.
  const sliceTotals = [];
  for (const row of rowBatches.flat())
    sliceTotals[row.sliceIndex] = row.totals.split(' ').map(Number);

  return function getTotals(ranges) {
    const covered = ranges.flatMap(range => sliceTotals.slice(...getSliceSpan(range)));
    const sumColumn = index => sumBy(covered, totals => totals[index]);
    return { activityCount: sumColumn(0), distanceM: sumColumn(1), movingTimeS: sumColumn(2) };
  };
}

/** `{startTimeMs, distanceM, movingTimeS}` of each activity that counts for the item, in order. */
export function readCountedActivities(database, equipmentId) {
  return database.queryRows(
    `SELECT startTimeMs, distanceM, movingTimeS FROM equipment_activities
      WHERE equipmentId = ? ORDER BY startTimeMs`,
    [equipmentId],
  );
}
