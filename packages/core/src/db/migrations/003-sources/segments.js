export const SEGMENTS_SCHEMA = [
  // Both are null until the activity is measured anew.
  'ALTER TABLE segment_efforts ADD COLUMN distanceM INTEGER',
  'ALTER TABLE activity_positions ADD COLUMN impossibleRanges TEXT',
];
