export const TRACKS_SCHEMA = [
  // A track (points and laps) never changes. A trim or merge writes a new one, and the previous one
  // stays until the next start so that the change can be undone.
  `CREATE TABLE tracks (
    id TEXT PRIMARY KEY NOT NULL,
    activityId TEXT NOT NULL,
    isCurrent INTEGER NOT NULL,
    cellMask TEXT
  )`,
  'CREATE INDEX tracks_activity ON tracks (activityId)',
  'CREATE INDEX tracks_superseded ON tracks (isCurrent) WHERE isCurrent = 0',
  `CREATE TABLE track_chunks (
    trackId TEXT NOT NULL,
    isOverview INTEGER NOT NULL,
    chunkIndex INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (trackId, isOverview, chunkIndex)
  )`,
  `CREATE TABLE laps (
    trackId TEXT NOT NULL,
    lapIndex INTEGER NOT NULL,
    startS INTEGER NOT NULL,
    elapsedS INTEGER NOT NULL,
    durationS INTEGER NOT NULL,
    movingTimeS INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    ascentM REAL,
    descentM REAL,
    avgHr INTEGER,
    maxHr INTEGER,
    avgPowerW INTEGER,
    maxPowerW INTEGER,
    avgCadence REAL,
    calories INTEGER,
    PRIMARY KEY (trackId, lapIndex)
  ) WITHOUT ROWID`,

  // Rows of deleted activities stay until the purge, so readers join `activities`.
  `CREATE TABLE bests (
    activityId TEXT NOT NULL,
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    value REAL NOT NULL,
    PRIMARY KEY (activityId, key)
  ) WITHOUT ROWID`,
  'CREATE INDEX bests_ranking ON bests (key, value)',
  `CREATE TABLE zone_times (
    activityId TEXT NOT NULL,
    metric TEXT NOT NULL,
    zone1S INTEGER NOT NULL,
    zone2S INTEGER NOT NULL,
    zone3S INTEGER NOT NULL,
    zone4S INTEGER NOT NULL,
    zone5S INTEGER NOT NULL,
    PRIMARY KEY (activityId, metric)
  ) WITHOUT ROWID`,
];
