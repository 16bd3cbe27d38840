import { listIds } from '@lapwing/shared/collections.js';
import { SEGMENT_SHAPE } from '@lapwing/shared/segments/segmentSchemas.js';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { buildDeleteStatements } from '../../db/statements.js';
import { defineRecordTable } from '../defineRecordTable.js';
import { buildEnqueueStatements } from '../jobs.js';
import { SEGMENT_SEARCH_JOB } from './scans.js';

export async function readStravaSegmentIds(database) {
  return listIds(
    await database.queryRows('SELECT id FROM segments WHERE stravaId IS NOT NULL', []),
  );
}

const changesEfforts = ({ values, previousValues }) =>
  ['sport', 'isVirtual', 'points'].some(name => !isEqual(values?.[name], previousValues?.[name]));

export const segmentTable = defineRecordTable({
  tableName: 'segments',
  topics: ['segments'],
  shape: SEGMENT_SHAPE,
  toRow: values => omit(values, ['isVirtual', 'points']),
  buildFollowUpStatements(allChanges) {
    const changes = allChanges.filter(changesEfforts);
    return [
      ...buildDeleteStatements(
        'segment_efforts',
        'segmentId',
        listIds(changes.filter(({ previousValues }) => previousValues)),
      ),
      ...buildEnqueueStatements(
        SEGMENT_SEARCH_JOB,
        listIds(changes.filter(({ values }) => values)),
      ),
    ];
  },
});

/** Release 1 did not store whether a segment is virtual. */
export const isMigratedSegment = ({ isVirtual }) => isVirtual === null;
