import { buildRecordTableSql } from './versioning.js';

export const FOUNDATION_SCHEMA = [
  'CREATE TABLE device (id TEXT NOT NULL, changeSeq INTEGER NOT NULL)',
  'INSERT INTO device (id, changeSeq) VALUES (lower(hex(randomblob(16))), 0)',
  'CREATE TABLE local_values (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  `CREATE TABLE jobs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    type TEXT NOT NULL,
    subjectId TEXT NOT NULL,
    UNIQUE (type, subjectId)
  )`,
  'CREATE INDEX jobs_order ON jobs (type, id)',
  ...buildRecordTableSql(
    'athlete_profiles',
    'maxHr INTEGER NOT NULL, restHr INTEGER NOT NULL, ftpW INTEGER, weightKg REAL',
  ),
  ...buildRecordTableSql(
    'zone_sets',
    'sport TEXT NOT NULL, metric TEXT NOT NULL, bounds TEXT NOT NULL',
  ),
];
