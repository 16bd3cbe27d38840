export const ADD_EDITED_UTC_OFFSET = [
  'ALTER TABLE activity_details ADD COLUMN editedUtcOffsetS INTEGER',
];
