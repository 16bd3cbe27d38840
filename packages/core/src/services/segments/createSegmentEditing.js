import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { extractSegmentPoints } from '@lapwing/shared/segments/extractSegmentPoints.js';
import { newSegmentSchema, segmentChangesSchema } from '@lapwing/shared/segments/segmentSchemas.js';
import { buildPositionTrack } from '@lapwing/shared/segments/trackEdges.js';
import { v4 as createUuid } from 'uuid';
import { segmentTable, TOMBSTONE_FIELDS } from '../../repositories/segments/segmentTable.js';
import { createSegmentRecord } from './createSegmentRecord.js';
import { readLiveSegment } from './createSegmentQueries.js';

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
      if (!record.measurement.route) {
        throw new LapwingError('segment_needs_route', `activityId ${activityId} has no positions`);
      }
      const { series } = await activityStore.readTrack(record);
      const points = extractSegmentPoints(buildPositionTrack(series, record), range);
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
