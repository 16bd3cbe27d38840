const LEDGER_COLUMNS_SQL = 'activityId, startTimeMs, distanceM, movingTimeS';

export const EQUIPMENT_SCHEMA = [
  // A copy of the live records, for the queries that join them.
  `CREATE TABLE equipment (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    countsIndoor INTEGER NOT NULL
  )`,
  // The result of deriveSpans. In `exceptIds`, each id stands between two line feeds.
  `CREATE TABLE equipment_spans (
    partId TEXT NOT NULL,
    linkedId TEXT NOT NULL,
    fromMs INTEGER NOT NULL,
    toMs INTEGER NOT NULL,
    exceptIds TEXT NOT NULL,
    PRIMARY KEY (partId, linkedId, fromMs)
  ) WITHOUT ROWID`,

  'DROP VIEW equipment_activities',
  'DROP VIEW equipment_mount_periods',
  // The activities that count for each item: its own links, and those of what it was fitted to. An
  // activity keeps its link to a deleted item, which may return.
  `CREATE VIEW equipment_activities AS
    SELECT equipmentId, ${LEDGER_COLUMNS_SQL} FROM equipment CROSS JOIN equipment_ledger ON equipmentId = id
    UNION ALL
    SELECT partId, ${LEDGER_COLUMNS_SQL}
    FROM equipment_spans CROSS JOIN equipment part ON part.id = partId
    CROSS JOIN equipment_ledger ride
      ON equipmentId = linkedId AND isIndoor IN (0, countsIndoor)
        AND startTimeMs >= fromMs AND startTimeMs < toMs
    WHERE NOT EXISTS (
      SELECT 1 FROM activity_equipment link
      WHERE link.activityId = ride.activityId
        AND instr(exceptIds, char(10) || link.equipmentId || char(10))
    )`,
];
