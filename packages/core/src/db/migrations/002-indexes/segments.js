export const SEGMENT_INDEXES = [
  // These two spare a scan the parsing of each activity's measurement.
  'ALTER TABLE tracks ADD COLUMN pointCount INTEGER',
  'ALTER TABLE tracks ADD COLUMN breakIndexes TEXT',
  'ALTER TABLE track_chunks ADD COLUMN seekIndex TEXT',
  `INSERT INTO jobs (type, subjectId)
    SELECT 'seekIndex', activityId FROM activity_details WHERE minLat IS NOT NULL`,
];
