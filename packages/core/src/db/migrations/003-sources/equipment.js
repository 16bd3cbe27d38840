// Later than any activity: the end of a mount period that is still open.
const END_OF_TIME_MS = 9_000_000_000_000;

const LEDGER_COLUMNS_SQL = 'activityId, startTimeMs, distanceM, movingTimeS';

export const EQUIPMENT_SCHEMA = [
  // Copies of live records, for the queries that join them.
  `CREATE TABLE equipment (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    countsIndoor INTEGER NOT NULL,
    retiredAtMs INTEGER
  )`,
  `CREATE TABLE equipment_mounts (
    id TEXT PRIMARY KEY NOT NULL,
    moveId TEXT NOT NULL,
    partId TEXT NOT NULL,
    bikeId TEXT,
    timeMs INTEGER NOT NULL
  )`,
  'CREATE INDEX equipment_mounts_part ON equipment_mounts (partId, timeMs)',

  'DROP VIEW equipment_activities',
  'DROP VIEW equipment_mount_periods',
  `CREATE VIEW equipment_mount_periods AS
    SELECT mount.id AS id, moveId, partId, bikeId, countsIndoor, timeMs AS fromMs, MIN(
      IFNULL(retiredAtMs, ${END_OF_TIME_MS}),
      IFNULL((
        SELECT MIN(later.timeMs) FROM equipment_mounts later
        WHERE later.partId = mount.partId AND later.timeMs >= mount.timeMs
          AND (later.timeMs > mount.timeMs OR later.id > mount.id)
      ), ${END_OF_TIME_MS})
    ) AS toMs
    FROM equipment_mounts mount JOIN equipment part ON part.id = partId`,

  // The activities that count for each item: its own links, and its bikes' while it was mounted. An
  // activity keeps its link to a deleted item, which may return.
  `CREATE VIEW equipment_activities AS
    SELECT equipmentId, ${LEDGER_COLUMNS_SQL} FROM equipment CROSS JOIN equipment_ledger ON equipmentId = id
    UNION ALL
    SELECT partId, ${LEDGER_COLUMNS_SQL}
    FROM equipment_mount_periods CROSS JOIN equipment_ledger ride
      ON equipmentId = bikeId AND isIndoor IN (0, countsIndoor)
        AND startTimeMs >= fromMs AND startTimeMs < toMs
    WHERE NOT EXISTS (
      SELECT 1 FROM activity_equipment link
      WHERE link.activityId = ride.activityId AND link.equipmentId = partId
    )`,
];
