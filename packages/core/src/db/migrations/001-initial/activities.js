import { VERSION_COLUMNS_SQL } from './versioning.js';

export const ACTIVITIES_SCHEMA = [
  // The values that lists and totals read, with the user's corrections applied.
  `CREATE TABLE activities (
    id TEXT PRIMARY KEY NOT NULL,
    ${VERSION_COLUMNS_SQL},
    isPurged INTEGER NOT NULL,
    source TEXT NOT NULL,
    sport TEXT NOT NULL,
    subSport TEXT,
    isIndoor INTEGER NOT NULL,
    startTimeMs INTEGER NOT NULL,
    utcOffsetS INTEGER NOT NULL,
    localDate TEXT NOT NULL,
    elapsedS INTEGER NOT NULL,
    durationS INTEGER NOT NULL,
    movingTimeS INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    ascentM REAL,
    avgSpeedMps REAL,
    avgHr INTEGER,
    avgPowerW INTEGER,
    trainingLoad REAL NOT NULL,
    weatherTempC REAL,
    title TEXT NOT NULL,
    place TEXT,
    localStartMs INTEGER NOT NULL,
    country TEXT,
    tagKeys TEXT NOT NULL,
    titleKey TEXT NOT NULL,
    placeKey TEXT,
    routeOutline TEXT,
    searchText TEXT NOT NULL
  )`,
  'CREATE INDEX activities_change ON activities (changeSeq, id)',
  'CREATE INDEX activities_start ON activities (startTimeMs, id)',
  'CREATE INDEX activities_unpurged ON activities (id) WHERE deleted = 1 AND isPurged = 0',

  // The rest of each record, apart from `activities` so that scans of that table stay short.
  `CREATE TABLE activity_details (
    activityId TEXT PRIMARY KEY NOT NULL,
    measuredStartTimeMs INTEGER NOT NULL,
    firstFixTimeMs INTEGER,
    lat REAL,
    lon REAL,
    minLat REAL,
    maxLat REAL,
    minLon REAL,
    maxLon REAL,
    trackId TEXT,
    lookedUpPlace TEXT,
    editedTitle TEXT,
    editedPlace TEXT,
    editedStartTimeMs INTEGER,
    editedUtcOffsetS INTEGER,
    editedDistanceM REAL,
    editedDurationS INTEGER,
    rpe INTEGER,
    notes TEXT NOT NULL,
    measurement TEXT NOT NULL
  )`,
  'CREATE INDEX activity_details_start ON activity_details (measuredStartTimeMs)',
  'CREATE INDEX activity_details_first_fix ON activity_details (firstFixTimeMs)',
  `CREATE INDEX activity_details_bounds
    ON activity_details (minLat, maxLat, minLon, maxLon, activityId) WHERE minLat IS NOT NULL`,

  ...[
    ['activity_sources', 'sourceId'],
    ['activity_tags', 'tag'],
    ['activity_equipment', 'equipmentId'],
  ].flatMap(([tableName, columnName]) => [
    `CREATE TABLE ${tableName} (
      activityId TEXT NOT NULL,
      ${columnName} TEXT NOT NULL,
      PRIMARY KEY (activityId, ${columnName})
    ) WITHOUT ROWID`,
    `CREATE INDEX ${tableName}_reverse ON ${tableName} (${columnName}, activityId)`,
  ]),
];
