import { isVirtualSport } from '@lapwing/shared/constants/sports.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { createSegmentMatcher } from '@lapwing/shared/segments/createSegmentMatcher.js';
import { toPositionTrack } from '@lapwing/shared/segments/PositionTrack.js';
import {
  computeLengthM,
  extractSegmentPoints,
  findGeometryError,
} from '@lapwing/shared/segments/segmentGeometry.js';
import { newSegmentSchema, segmentChangesSchema } from '@lapwing/shared/segments/segmentSchemas.js';
import { v4 as createUuid } from 'uuid';
import { segmentTable } from '../../repositories/segments/segmentTable.js';
import { readLiveSegment } from './createSegmentQueries.js';

/** The points of a time range of an activity, which must have an effort on them. */
function selectSegmentPoints(activity, series, range) {
  const { id, sport, measurement } = activity;
  const createError = code =>
    new LapwingError(
      code,
      `activityId ${id} has no segment from ${range.startS} to ${range.endS} s`,
    );
  if (!measurement.route) throw createError('segment_needs_route');
  const points = extractSegmentPoints(series, sport, range);
  const errorCode = findGeometryError(points);
  if (errorCode) throw createError(errorCode);
  const efforts = createSegmentMatcher(points).findEfforts(toPositionTrack(activity, series));
  if (efforts.length === 0) throw createError('segment_has_gap');
  return points;
}

/** Stores new segments, `{id, name, sport, points, stravaId?}`. */
export const addSegments = (transaction, segments) =>
  transaction.writePatches(
    segmentTable,
    segments.map(segment => ({
      ...segment,
      lengthM: computeLengthM(segment.points),
      createdAtMs: transaction.version.timeMs,
    })),
  );

export function createSegmentEditing({ database, recordStore, activityReader }) {
  const changeSegment = (segmentId, changes, options) =>
    recordStore.runTransaction(async transaction => {
      const { id } = await readLiveSegment(database, segmentId);
      await transaction.writePatches(segmentTable, [{ id, ...changes }], options);
    });

  return {
    /** Creates a segment from a time range of an activity. Its efforts are found in the background. */
    async createSegment(input) {
      const { activityId, name, ...range } = parseInput(newSegmentSchema, input);
      const activity = await activityReader.readActivity(activityId);
      const { series } = await activityReader.readTrack(activity);
      const points = selectSegmentPoints(activity, series, range);
      const isVirtual = isVirtualSport(activity);
      const segment = { id: createUuid(), name, sport: activity.sport, isVirtual, points };
      await recordStore.runTransaction(transaction => addSegments(transaction, [segment]));
      return readLiveSegment(database, segment.id);
    },

    updateSegment: async (segmentId, changes) =>
      changeSegment(segmentId, parseInput(segmentChangesSchema, changes)),

    deleteSegment: segmentId => changeSegment(segmentId, { deleted: true }, { isImmediate: true }),
  };
}
