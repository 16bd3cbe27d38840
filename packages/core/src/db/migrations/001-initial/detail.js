export const DETAIL_SCHEMA = [
  // One row for each activity instead of each position, so that a purge leaves no location behind.
  `CREATE TABLE place_answers (
    activityId TEXT PRIMARY KEY NOT NULL,
    positionKey TEXT NOT NULL,
    place TEXT
  ) WITHOUT ROWID`,
  'CREATE INDEX place_answers_position ON place_answers (positionKey, place)',

  `CREATE TABLE street_maps (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    path TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    south REAL NOT NULL,
    west REAL NOT NULL,
    north REAL NOT NULL,
    east REAL NOT NULL
  )`,
];
