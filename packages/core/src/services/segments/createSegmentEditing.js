import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { createSegmentMatcher } from '@lapwing/shared/segments/createSegmentMatcher.js';
import { extractSegmentPoints } from '@lapwing/shared/segments/extractSegmentPoints.js';
import { findGeometryError } from '@lapwing/shared/segments/segmentGeometry.js';
import { newSegmentSchema, segmentChangesSchema } from '@lapwing/shared/segments/segmentSchemas.js';
import { v4 as createUuid } from 'uuid';
import { visitPositionTracks } from '../../repositories/segments/candidateTracks.js';
import { segmentTable, TOMBSTONE_FIELDS } from '../../repositories/segments/segmentTable.js';
import { readSeries } from '../../repositories/tracks.js';
import { createSegmentRecord } from './createSegmentRecord.js';
import { readLiveSegment } from './createSegmentQueries.js';

/** The points of a time range of an activity, which must have an effort on them. */
async function readSegmentPoints(database, { id, sport, measurement }, range) {
  const createError = code =>
    new LapwingError(
      code,
      `activityId ${id} has no segment from ${range.startS} to ${range.endS} s`,
    );
  if (!measurement.route) throw createError('segment_needs_route');
  const series = await readSeries(database, measurement.trackId, ['lat', 'lon']);
  const points = extractSegmentPoints(series, sport, range);
  const errorCode = findGeometryError(points);
  if (errorCode) throw createError(errorCode);
  await visitPositionTracks(database, [id], (_activityId, track) => {
    const efforts = createSegmentMatcher(points).findEfforts(track);
    if (efforts.length === 0) throw createError('segment_has_gap');
  });
  return points;
}

export function createSegmentEditing(context) {
  const { database, activityStore, runExclusive, commitRecords, createVersion } = context;

  const changeSegment = (segmentId, changes, options) =>
    runExclusive(async () => {
      const segment = await readLiveSegment(database, segmentId);
      const record = { ...segment, ...changes, ...createVersion(segment) };
      await commitRecords(segmentTable, [record], options);
    });

  return {
    /** Creates a segment from a time range of an activity. Its efforts are found in the background. */
    async createSegment(input) {
      const { activityId, name, ...range } = parseInput(newSegmentSchema, input);
      const record = await activityStore.readLiveRecord(activityId);
      const points = await readSegmentPoints(database, record, range);
      const id = createUuid();
      const segment = createSegmentRecord(context, { id, name, sport: record.sport, points });
      await runExclusive(() => commitRecords(segmentTable, [segment]));
      return readLiveSegment(database, id);
    },

    updateSegment: async (segmentId, changes) =>
      changeSegment(segmentId, parseInput(segmentChangesSchema, changes), { needsFollowUp: false }),

    deleteSegment: segmentId => changeSegment(segmentId, TOMBSTONE_FIELDS),
  };
}
