const LAP_COLUMN_NAMES = [
  'elapsedS',
  'durationS',
  'movingTimeS',
  'distanceM',
  'ascentM',
  'descentM',
  'avgHr',
  'maxHr',
  'avgPowerW',
  'maxPowerW',
  'avgCadence',
  'calories',
  'startS',
];

// Android's SQLite has no JSON functions.
const LAP_MEMBERS_SQL = LAP_COLUMN_NAMES.map(name => `'"${name}":' || IFNULL(${name}, 'null')`);

const LAP_JSON_SQL = `'{' || ${LAP_MEMBERS_SQL.join(" || ',' || ")} || '}'`;

export const TRACKS_SCHEMA = [
  // The overview of a long activity.
  `CREATE TABLE activity_overviews (
    activityId TEXT NOT NULL,
    chunkIndex INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (activityId, chunkIndex)
  )`,
  `INSERT INTO activity_overviews SELECT activityId, chunkIndex, data
    FROM tracks CROSS JOIN track_chunks ON trackId = id AND isOverview = 1 WHERE isCurrent = 1`,
  'DELETE FROM track_chunks WHERE isOverview = 1 AND trackId IN (SELECT id FROM tracks)',
  'DELETE FROM track_chunks WHERE trackId IN (SELECT id FROM tracks WHERE isCurrent = 0)',

  // What a segment scan reads. `trackId` is null unless a source's track has the same positions.
  `CREATE TABLE activity_positions (
    activityId TEXT PRIMARY KEY NOT NULL,
    cellMask TEXT NOT NULL,
    trackId TEXT,
    pointCount INTEGER,
    breakIndexes TEXT
  )`,
  `INSERT INTO activity_positions
    SELECT activityId, cellMask, CASE WHEN pointCount > 0 THEN id END, pointCount, breakIndexes
    FROM tracks WHERE isCurrent = 1 AND cellMask IS NOT NULL`,
  "DELETE FROM jobs WHERE type = 'seekIndex'",
  // The laps of a source's track, and those derived for an activity. `lap` is JSON.
  ...[
    ['track_laps', 'trackId'],
    ['activity_laps', 'activityId'],
  ].flatMap(([tableName, keyName]) => [
    `CREATE TABLE ${tableName} (
      ${keyName} TEXT NOT NULL,
      lapIndex INTEGER NOT NULL,
      lap TEXT NOT NULL,
      PRIMARY KEY (${keyName}, lapIndex)
    ) WITHOUT ROWID`,
    `INSERT INTO ${tableName} SELECT ${keyName}, lapIndex, ${LAP_JSON_SQL}
      FROM tracks CROSS JOIN laps ON trackId = id WHERE isCurrent = 1`,
  ]),
  'DROP TABLE laps',
  'DROP TABLE tracks',
];
