import { buildRecordTableSql } from './versioning.js';

export const WATCH_SCHEMA = [
  ...buildRecordTableSql(
    'health_samples',
    'date TEXT NOT NULL, type TEXT NOT NULL, value REAL NOT NULL',
  ),
  'CREATE INDEX health_samples_date ON health_samples (date, type)',

  // The outcome of each workout in this phone's health store. It is neither synced nor exported.
  `CREATE TABLE health_workouts (
    id TEXT PRIMARY KEY NOT NULL,
    sport TEXT NOT NULL,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    arrivedAtMs INTEGER,
    readAtMs INTEGER NOT NULL,
    fingerprint TEXT,
    outcome TEXT,
    sourceId TEXT,
    error TEXT,
    needsRouteConsent INTEGER NOT NULL,
    needsReread INTEGER NOT NULL
  )`,
  'CREATE INDEX health_workouts_start ON health_workouts (startMs)',
  'CREATE INDEX health_workouts_reread ON health_workouts (readAtMs) WHERE needsReread = 1',
  'CREATE INDEX health_workouts_failed ON health_workouts (startMs) WHERE outcome IS NULL',
  'CREATE INDEX health_workouts_consent ON health_workouts (sourceId) WHERE needsRouteConsent = 1',

  // The workouts that the latest import by date range has finished. `result` is JSON.
  `CREATE TABLE health_import_results (
    workoutId TEXT PRIMARY KEY NOT NULL,
    status TEXT NOT NULL,
    result TEXT NOT NULL
  )`,

  // New activities that the user has not been told about.
  'CREATE TABLE health_announcements (activityId TEXT PRIMARY KEY NOT NULL)',
];
