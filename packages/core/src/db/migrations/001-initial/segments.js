import { buildRecordTableSql } from './versioning.js';

export const SEGMENTS_SCHEMA = [
  ...buildRecordTableSql(
    'segments',
    `name TEXT NOT NULL,
    sport TEXT NOT NULL,
    lengthM REAL NOT NULL,
    stravaId INTEGER,
    createdAtMs INTEGER NOT NULL,
    points TEXT NOT NULL`,
  ),

  // Derived on each device. Ranks are computed when read, so that they follow deletes and undo.
  `CREATE TABLE segment_efforts (
    activityId TEXT NOT NULL,
    segmentId TEXT NOT NULL,
    startS INTEGER NOT NULL,
    elapsedS INTEGER NOT NULL,
    PRIMARY KEY (activityId, segmentId, startS)
  ) WITHOUT ROWID`,
  'CREATE INDEX segment_efforts_ranking ON segment_efforts (segmentId, elapsedS)',
];
