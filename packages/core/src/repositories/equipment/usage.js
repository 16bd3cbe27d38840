// A usage entry, `{timeMs, activityCount, distanceM, movingTimeS}`, is one activity or the sum of
// several, of which the last starts at `timeMs`. Each reader takes lists of usage ranges, reads what
// they share once, and resolves a function from one of those lists to its result.
import { sliceUsageRanges, USAGE_BUCKET_MS } from '@lapwing/shared/equipment/usageRanges.js';
import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

// Each slice binds four of SQLite's 999 variables.
const SLICE_BATCH_SIZE = 240;

/** A list of ids as text in which `instr` finds each between two line feeds. */
export const encodeIds = ids => (ids.length > 0 ? `\n${ids.join('\n')}\n` : '');

const buildExceptSql = idSql => `instr(exceptIds, char(10) || ${idSql} || char(10))`;

const buildLedgerSql = (fromSql, toSql) => `SELECT
    sliceIndex, startTimeMs AS timeMs, 1 AS activityCount, distanceM, movingTimeS
  FROM slice CROSS JOIN equipment_ledger entry
    ON equipmentId = linkedId AND entry.isIndoor = slice.isIndoor
      AND startTimeMs >= ${fromSql} AND startTimeMs < ${toSql}`;

const ACTIVITIES_SQL = `${buildLedgerSql('fromMs', 'toMs')}
  WHERE exceptIds = '' OR NOT EXISTS (
    SELECT 1 FROM activity_equipment link
    WHERE link.activityId = entry.activityId AND ${buildExceptSql('link.equipmentId')}
  )`;

// Negative entries. They are found from the ledgers of `exceptIds`, which are parts with few links.
const EXCEPTIONS_SQL = `SELECT sliceIndex, startTimeMs, -1, -distanceM, -movingTimeS FROM (
    SELECT DISTINCT sliceIndex, activityId, startTimeMs, distanceM, movingTimeS
    FROM slice CROSS JOIN records item
      ON exceptIds != '' AND item.tableName = 'equipment' AND ${buildExceptSql('item.id')}
    CROSS JOIN equipment_ledger entry
      ON equipmentId = item.id AND entry.isIndoor = slice.isIndoor
        AND startTimeMs >= fromMs AND startTimeMs < toMs
    WHERE EXISTS (
      SELECT 1 FROM activity_equipment link
      WHERE link.activityId = entry.activityId AND link.equipmentId = linkedId
    )
  )`;

// The buckets in [start, end) lie inside a slice.
const START_BUCKET_SQL = `(CAST(fromMs / ${USAGE_BUCKET_MS} AS INTEGER) + 1)`;
const END_BUCKET_SQL = `CAST(toMs / ${USAGE_BUCKET_MS} AS INTEGER)`;

const INNER_BUCKET_SQL = `equipmentId = linkedId AND bucket.isIndoor = slice.isIndoor
  AND bucketIndex >= ${START_BUCKET_SQL} AND bucketIndex < ${END_BUCKET_SQL}`;

/** Sums the entries of `bucketsSql` with the ledger at both ends of each slice. */
const buildSumsSql = (bucketsSql, groupSql) => `SELECT sliceIndex, MAX(timeMs) AS timeMs,
    SUM(activityCount) AS activityCount, TOTAL(distanceM) AS distanceM, TOTAL(movingTimeS) AS movingTimeS
  FROM (
    ${buildLedgerSql('fromMs', `MIN(toMs, ${START_BUCKET_SQL} * ${USAGE_BUCKET_MS})`)}
    UNION ALL ${bucketsSql}
    UNION ALL
    ${buildLedgerSql(`MAX(${START_BUCKET_SQL}, ${END_BUCKET_SQL}) * ${USAGE_BUCKET_MS}`, 'toMs')}
    UNION ALL ${EXCEPTIONS_SQL}
  ) entry GROUP BY ${groupSql}`;

const BUCKET_SUMS_SQL = buildSumsSql(
  `SELECT sliceIndex, lastStartTimeMs, activityCount, distanceM, movingTimeS
    FROM slice CROSS JOIN equipment_buckets bucket ON ${INNER_BUCKET_SQL}`,
  `sliceIndex, CAST(entry.timeMs / ${USAGE_BUCKET_MS} AS INTEGER)`,
);

const selectFromBuckets = columnSql =>
  `(SELECT ${columnSql} FROM equipment_buckets bucket WHERE ${INNER_BUCKET_SQL})`;

// Three scans of the buckets are faster than one whose rows GROUP BY has to sort.
const SLICE_SUMS_SQL = buildSumsSql(
  `SELECT sliceIndex, NULL,
    ${['activityCount', 'distanceM', 'movingTimeS'].map(name => selectFromBuckets(`SUM(${name})`))}
    FROM slice WHERE EXISTS ${selectFromBuckets('1')}`,
  'sliceIndex',
);

function querySlices(database, selectSql, slices, firstIndex) {
  const tuples = slices.map(
    ({ isIndoor }, index) =>
      `(${firstIndex + index}, ${Number(isIndoor)}, ?, ?, CAST(? AS REAL), CAST(? AS REAL))`,
  );
  return database.queryRows(
    `WITH slice (sliceIndex, isIndoor, linkedId, exceptIds, fromMs, toMs) AS (VALUES ${tuples})
      ${selectSql}`,
    slices.flatMap(slice => [slice.linkedId, encodeIds(slice.exceptIds), slice.fromMs, slice.toMs]),
  );
}

async function readEntries(database, selectSql, rangeLists) {
  const { slices, getSliceSpan } = sliceUsageRanges(rangeLists.flat());
  const rowBatches = await Promise.all(
    chunk(slices, SLICE_BATCH_SIZE).map((batch, batchIndex) =>
      querySlices(database, selectSql, batch, batchIndex * SLICE_BATCH_SIZE),
    ),
  );
  const entriesBySlice = slices.map(() => []);
  for (const row of rowBatches.flat()) entriesBySlice[row.sliceIndex].push(row);
  return ranges => ranges.flatMap(range => entriesBySlice.slice(...getSliceSpan(range))).flat();
}

/** The result is an entry for each activity. */
export const readActivityEntries = (database, rangeLists) =>
  readEntries(database, ACTIVITIES_SQL, rangeLists);

/** The result is a few entries for each bucket. None spans the start or end of any range. */
export const readBucketEntries = (database, rangeLists) =>
  readEntries(database, BUCKET_SUMS_SQL, rangeLists);

/** The result is `{activityCount, distanceM, movingTimeS}`. */
export async function readUsageTotals(database, rangeLists) {
  const getEntries = await readEntries(database, SLICE_SUMS_SQL, rangeLists);
  return ranges => {
    const entries = getEntries(ranges);
    return {
      activityCount: sumBy(entries, entry => entry.activityCount),
      distanceM: sumBy(entries, entry => entry.distanceM),
      movingTimeS: sumBy(entries, entry => entry.movingTimeS),
    };
  };
}
