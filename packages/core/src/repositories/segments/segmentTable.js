import { segmentRecordSchema } from '@lapwing/shared/segments/segmentSchemas.js';
import { buildDeleteStatements } from '../../db/statements.js';
import { buildEnqueueStatements } from '../jobs.js';
import { defineRecordTable } from '../recordTable.js';
import { SEGMENT_SEARCH_JOB } from './scans.js';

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
    const listIds = isDeleted =>
      segments.flatMap(({ id, deleted }) => (deleted === isDeleted ? id : []));
    return [
      ...buildDeleteStatements('segment_efforts', 'segmentId', listIds(true)),
      ...buildEnqueueStatements(SEGMENT_SEARCH_JOB, listIds(false)),
    ];
  },
});
