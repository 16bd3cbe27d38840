import { listIds } from '@lapwing/shared/collections.js';
import { segmentRecordSchema } from '@lapwing/shared/segments/segmentSchemas.js';
import { buildDeleteStatements } from '../../db/statements.js';
import { buildEnqueueStatements } from '../jobs.js';
import { defineRecordTable } from '../recordTable.js';
import { SEGMENT_SEARCH_JOB } from './scans.js';

// A tombstone keeps no location or text.
export const TOMBSTONE_FIELDS = { deleted: true, name: '', points: [] };

export async function readStravaSegmentIds(database) {
  const sql = 'SELECT id FROM segments WHERE stravaId IS NOT NULL AND deleted = 0';
  return listIds(await database.queryRows(sql, []));
}

export const segmentTable = defineRecordTable({
  tableName: 'segments',
  topic: 'segments',
  columns: {
    name: 'text',
    sport: 'text',
    lengthM: 'number',
    stravaId: 'number',
    createdAtMs: 'number',
    points: 'json',
  },
  schema: segmentRecordSchema,
  buildFollowUpStatements(segments) {
    const selectIds = isDeleted =>
      segments.flatMap(({ id, deleted }) => (deleted === isDeleted ? id : []));
    return [
      ...buildDeleteStatements('segment_efforts', 'segmentId', selectIds(true)),
      ...buildEnqueueStatements(SEGMENT_SEARCH_JOB, selectIds(false)),
    ];
  },
});
