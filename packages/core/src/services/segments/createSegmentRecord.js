import { computeLengthM } from '@lapwing/shared/segments/segmentGeometry.js';

/** A new segment with `fields`: `{id, name, sport, points, stravaId?}`. It supersedes `tombstone`. */
export const createSegmentRecord = ({ clock, createVersion }, fields, tombstone) => ({
  stravaId: null,
  ...fields,
  lengthM: computeLengthM(fields.points),
  createdAtMs: Math.round(clock.getTimeMs()),
  deleted: false,
  ...createVersion(tombstone),
});
