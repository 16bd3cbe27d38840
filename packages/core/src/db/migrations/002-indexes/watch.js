export const WATCH_INDEXES = [
  // The daily value derived from each reading, since the store reports a deletion by id alone.
  `CREATE TABLE health_readings (
    id TEXT NOT NULL,
    date TEXT NOT NULL,
    type TEXT NOT NULL,
    PRIMARY KEY (id, date)
  ) WITHOUT ROWID`,
];
