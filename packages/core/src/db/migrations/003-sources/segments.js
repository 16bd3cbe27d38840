export const SEGMENTS_SCHEMA = [
  // Both are null until the activity is measured anew.
  'ALTER TABLE segment_efforts ADD COLUMN distanceM INTEGER',
  'ALTER TABLE activity_positions ADD COLUMN impossibleRanges TEXT',

  // A segment that only virtual activities have followed lies in a game's world.
  'ALTER TABLE release1_segments ADD COLUMN isVirtual INTEGER',
  `UPDATE release1_segments SET isVirtual = (
    SELECT MIN(subSport IS 'virtual') FROM segment_efforts
    CROSS JOIN activities ON activities.id = activityId WHERE segmentId = release1_segments.id)`,
];
