import { buildRecordTableSql } from './versioning.js';

// Later than any activity: the end of a mount period that is still open.
const END_OF_TIME_MS = 9_000_000_000_000;

const buildLedgerInsertSql = condition => `INSERT OR REPLACE INTO equipment_ledger
  SELECT equipmentId, isIndoor, startTimeMs, activityId, distanceM, movingTimeS
  FROM activity_equipment JOIN activities ON activities.id = activityId
  WHERE +deleted = 0 AND ${condition}`;

const LEDGER_COLUMNS_SQL = 'activityId, startTimeMs, distanceM, movingTimeS';

export const EQUIPMENT_SCHEMA = [
  ...buildRecordTableSql(
    'equipment',
    `name TEXT NOT NULL,
    type TEXT NOT NULL,
    sport TEXT NOT NULL,
    startDate TEXT NOT NULL,
    limitKm REAL,
    limitH REAL,
    initialKm REAL NOT NULL,
    initialH REAL NOT NULL,
    price REAL,
    notes TEXT NOT NULL,
    countsIndoor INTEGER NOT NULL,
    defaultFor TEXT NOT NULL,
    retiredAtMs INTEGER,
    predecessorId TEXT`,
  ),

  // From `timeMs` until its next row, a part is on `bikeId`, or on the shelf if that is null. No
  // merge of two devices' rows can therefore put it on two bikes. Rows of one move share `moveId`.
  ...buildRecordTableSql(
    'equipment_mounts',
    'moveId TEXT NOT NULL, partId TEXT NOT NULL, bikeId TEXT, timeMs INTEGER NOT NULL',
  ),
  'CREATE INDEX equipment_mounts_part ON equipment_mounts (partId, timeMs)',

  ...buildRecordTableSql(
    'equipment_reminders',
    `equipmentId TEXT NOT NULL,
    name TEXT NOT NULL,
    intervalKm REAL,
    intervalH REAL,
    intervalMonths INTEGER,
    createdAtMs INTEGER NOT NULL`,
  ),
  ...buildRecordTableSql(
    'equipment_service_log',
    `equipmentId TEXT NOT NULL,
    reminderId TEXT NOT NULL,
    name TEXT NOT NULL,
    timeMs INTEGER NOT NULL`,
  ),

  // An index over the join of links and live activities, which SQLite cannot declare: with it, the
  // usage of any period is one range scan. Only the triggers below write it.
  `CREATE TABLE equipment_ledger (
    equipmentId TEXT NOT NULL,
    isIndoor INTEGER NOT NULL,
    startTimeMs INTEGER NOT NULL,
    activityId TEXT NOT NULL,
    distanceM REAL NOT NULL,
    movingTimeS INTEGER NOT NULL,
    PRIMARY KEY (equipmentId, isIndoor, startTimeMs, activityId)
  ) WITHOUT ROWID`,
  'CREATE UNIQUE INDEX equipment_ledger_link ON equipment_ledger (activityId, equipmentId)',
  `CREATE TRIGGER equipment_ledger_link_insert AFTER INSERT ON activity_equipment BEGIN
    ${buildLedgerInsertSql('activityId = NEW.activityId AND equipmentId = NEW.equipmentId')};
  END`,
  `CREATE TRIGGER equipment_ledger_link_delete AFTER DELETE ON activity_equipment BEGIN
    DELETE FROM equipment_ledger WHERE activityId = OLD.activityId AND equipmentId = OLD.equipmentId;
  END`,
  `CREATE TRIGGER equipment_ledger_activity_update
    AFTER UPDATE OF deleted, isIndoor, startTimeMs, distanceM, movingTimeS ON activities
  BEGIN
    DELETE FROM equipment_ledger WHERE activityId = NEW.id;
    ${buildLedgerInsertSql('activityId = NEW.id')};
  END`,

  `CREATE VIEW equipment_mount_periods AS
    SELECT mount.id AS id, moveId, partId, bikeId, countsIndoor, timeMs AS fromMs, MIN(
      IFNULL(retiredAtMs, ${END_OF_TIME_MS}),
      IFNULL((
        SELECT MIN(later.timeMs) FROM equipment_mounts later
        WHERE later.partId = mount.partId AND later.deleted = 0 AND later.timeMs >= mount.timeMs
          AND (later.timeMs > mount.timeMs OR later.id > mount.id)
      ), ${END_OF_TIME_MS})
    ) AS toMs
    FROM equipment_mounts mount JOIN equipment part ON part.id = partId
    WHERE mount.deleted = 0 AND part.deleted = 0`,

  // The activities that count for each item: its own links, and its bikes' while it was mounted.
  `CREATE VIEW equipment_activities AS
    SELECT equipmentId, ${LEDGER_COLUMNS_SQL} FROM equipment_ledger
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
