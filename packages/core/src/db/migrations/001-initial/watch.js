import { buildRecordTableSql } from '../../versioning.js';

export const WATCH_SCHEMA = [
  ...buildRecordTableSql(
    'health_samples',
    'date TEXT NOT NULL, type TEXT NOT NULL, value REAL NOT NULL',
  ),
  'CREATE INDEX health_samples_date ON health_samples (date, type)',
];
