export const REPLACED_TABLE_NAMES = [
  'athlete_profiles',
  'zone_sets',
  'health_samples',
  'equipment',
  'equipment_mounts',
  'equipment_reminders',
  'equipment_service_log',
  'saved_views',
  'segments',
  'attention_dismissals',
];

export const RECORDS_SCHEMA = [
  // ALTER TABLE RENAME treats views and triggers differently in each version of SQLite.
  ...REPLACED_TABLE_NAMES.flatMap(name => [
    `CREATE TABLE release1_${name} AS SELECT * FROM ${name}`,
    `DROP TABLE ${name}`,
  ]),

  // Everything that syncs. `changeSeq`, `deletedAtMs` and `isPurged` are this device's own.
  `CREATE TABLE records (
    tableName TEXT NOT NULL,
    id TEXT NOT NULL,
    changeSeq INTEGER NOT NULL,
    deletedAtMs INTEGER,
    isPurged INTEGER NOT NULL,
    fields TEXT NOT NULL,
    PRIMARY KEY (tableName, id)
  )`,
  'CREATE INDEX records_change ON records (tableName, changeSeq, id)',
  `CREATE INDEX records_unpurged ON records (deletedAtMs)
    WHERE isPurged = 0 AND deletedAtMs IS NOT NULL`,

  // The field `measurement` of a source, which is large, so that an edit does not rewrite it.
  `CREATE TABLE record_measurements (
    id TEXT PRIMARY KEY NOT NULL,
    measurement TEXT NOT NULL
  )`,

  // Copies of live records, for the queries that join them.
  `CREATE TABLE health_samples (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    type TEXT NOT NULL,
    value REAL NOT NULL
  )`,
  'CREATE INDEX health_samples_date ON health_samples (date, type)',
  `CREATE TABLE segments (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    sport TEXT NOT NULL,
    lengthM REAL NOT NULL,
    stravaId INTEGER,
    createdAtMs INTEGER NOT NULL
  )`,

  // The imports that were made on this device.
  `CREATE TABLE import_batches (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    name TEXT,
    startedAtMs INTEGER NOT NULL,
    importedCount INTEGER NOT NULL DEFAULT 0,
    skippedCount INTEGER NOT NULL DEFAULT 0,
    failedCount INTEGER NOT NULL DEFAULT 0,
    isUndone INTEGER NOT NULL DEFAULT 0
  )`,
  'DROP TABLE restorable_activities',
];
