export const SEGMENT_INDEXES = [
  'ALTER TABLE track_chunks ADD COLUMN seekIndex TEXT',
  `INSERT INTO jobs (type, subjectId)
    SELECT 'seekIndex', activityId FROM activity_details WHERE minLat IS NOT NULL`,
];
