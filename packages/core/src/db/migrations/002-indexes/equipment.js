// USAGE_BUCKET_MS as it was when this migration was released.
const BUCKET_MS = 1_209_600_000;

const buildBucketInsertSql = (bucketIndexSql, clauses) => `INSERT INTO equipment_buckets
  SELECT equipmentId, isIndoor, ${bucketIndexSql} AS bucketIndex,
    MAX(startTimeMs), COUNT(*), TOTAL(distanceM), TOTAL(movingTimeS)
  FROM equipment_ledger ${clauses}`;

// Not INSERT OR REPLACE, since the outer statement's conflict clause overrides a trigger's.
function buildTriggerSql(operation, row) {
  const bucketIndexSql = `CAST(${row}.startTimeMs / ${BUCKET_MS} AS INTEGER)`;
  const keyCondition = `equipmentId = ${row}.equipmentId AND isIndoor = ${row}.isIndoor`;
  const clauses = `WHERE ${keyCondition}
    AND startTimeMs >= ${bucketIndexSql} * ${BUCKET_MS}
    AND startTimeMs < (${bucketIndexSql} + 1) * ${BUCKET_MS}
    GROUP BY equipmentId`;
  return `CREATE TRIGGER equipment_buckets_${operation} AFTER ${operation} ON equipment_ledger BEGIN
    DELETE FROM equipment_buckets WHERE ${keyCondition} AND bucketIndex = ${bucketIndexSql};
    ${buildBucketInsertSql(bucketIndexSql, clauses)};
  END`;
}

export const EQUIPMENT_INDEXES = [
  // The ledger's totals for each 14 days. A change to the ledger sums its bucket again.
  `CREATE TABLE equipment_buckets (
    equipmentId TEXT NOT NULL,
    isIndoor INTEGER NOT NULL,
    bucketIndex INTEGER NOT NULL,
    lastStartTimeMs INTEGER NOT NULL,
    activityCount INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    movingTimeS INTEGER NOT NULL,
    PRIMARY KEY (equipmentId, isIndoor, bucketIndex)
  ) WITHOUT ROWID`,
  buildBucketInsertSql(
    `CAST(startTimeMs / ${BUCKET_MS} AS INTEGER)`,
    'GROUP BY equipmentId, isIndoor, bucketIndex',
  ),
  buildTriggerSql('insert', 'NEW'),
  buildTriggerSql('delete', 'OLD'),
];
