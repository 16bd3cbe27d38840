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
  // A version from another device can have a different line, which earlier efforts may not match.
  buildFollowUpStatements: segments => [
    ...buildDeleteStatements('segment_efforts', 'segmentId', listIds(segments)),
    ...buildEnqueueStatements(
      SEGMENT_SEARCH_JOB,
      listIds(segments.filter(({ deleted }) => !deleted)),
    ),
  ],
});
