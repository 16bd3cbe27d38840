export const SEGMENT_INDEXES = [
  // With these two columns, a scan does not parse each activity's measurement.
  'ALTER TABLE tracks ADD COLUMN pointCount INTEGER',
  'ALTER TABLE tracks ADD COLUMN breakIndexes TEXT',
  'ALTER TABLE track_chunks ADD COLUMN seekIndex TEXT',
  `INSERT INTO jobs (type, subjectId)
    SELECT 'seekIndex', activityId FROM activity_details WHERE minLat IS NOT NULL`,
];
