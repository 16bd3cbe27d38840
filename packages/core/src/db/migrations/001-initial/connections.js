// The desktop's record of its automatic imports. It is neither synced nor exported.
export const CONNECTIONS_SCHEMA = [
  // The files of a device or watched directory that have been read.
  `CREATE TABLE source_files (
    sourceId TEXT NOT NULL,
    path TEXT NOT NULL,
    signature TEXT NOT NULL,
    error TEXT,
    PRIMARY KEY (sourceId, path)
  ) WITHOUT ROWID`,
  'CREATE INDEX source_files_failed ON source_files (sourceId) WHERE error IS NOT NULL',

  // The activities that a service has listed. `listing` is its JSON, and null once imported.
  `CREATE TABLE service_items (
    serviceId TEXT NOT NULL,
    itemId TEXT NOT NULL,
    listing TEXT,
    attemptCount INTEGER NOT NULL,
    error TEXT,
    PRIMARY KEY (serviceId, itemId)
  )`,

  // The health samples that a service has written, with the value that it wrote.
  `CREATE TABLE service_samples (
    sampleId TEXT PRIMARY KEY NOT NULL,
    serviceId TEXT NOT NULL,
    value REAL NOT NULL
  )`,

  // The activities that were deleted with a service's data, which any source may deliver again.
  'CREATE TABLE restorable_activities (activityId TEXT PRIMARY KEY NOT NULL)',
];
