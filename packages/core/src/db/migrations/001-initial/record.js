export const RECORD_SCHEMA = [
  // The append-only journal of a recording in progress. Saving or discarding it deletes its rows.
  `CREATE TABLE recording_entries (
    recordingId TEXT NOT NULL,
    entryIndex INTEGER NOT NULL,
    entry TEXT NOT NULL,
    PRIMARY KEY (recordingId, entryIndex)
  ) WITHOUT ROWID`,
];
