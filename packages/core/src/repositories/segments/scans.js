// A pair is `{activityId, segmentId}`: one track to compare with one segment.
import {
  buildDeleteStatements,
  buildInsertStatements,
  buildStatementsForIds,
  queryRowsForIds,
} from '../../db/statements.js';
import { buildEnqueueStatements } from '../jobs.js';

/** Finds the activities that may follow a segment. */
export const SEGMENT_SEARCH_JOB = 'segmentSearch';
/** Finds the segments that an activity may follow. */
export const ACTIVITY_SEARCH_JOB = 'activitySegmentSearch';
/** Replaces the efforts of a pair. */
export const EFFORT_SCAN_JOB = 'effortScan';

// No id holds a control character.
const ID_SEPARATOR = '\n';

export function readMatchedPairs(database, segmentIds) {
  const buildSql = placeholders =>
    `SELECT DISTINCT activityId, segmentId FROM segment_efforts WHERE segmentId IN (${placeholders})`;
  return queryRowsForIds(database, segmentIds, buildSql);
}

/** Queues the pairs of one activity together, so that a scan decodes its track once for all. */
export function buildPairEnqueueStatements(pairs) {
  const toSubjectId = ({ activityId, segmentId }) => activityId + ID_SEPARATOR + segmentId;
  return buildEnqueueStatements(EFFORT_SCAN_JOB, pairs.map(toSubjectId).sort());
}

export function parsePair(subjectId) {
  const [activityId, segmentId] = subjectId.split(ID_SEPARATOR);
  return { activityId, segmentId };
}

/** Queues a search for those of `activityIds` whose sport has a segment. */
export function buildActivitySearchStatements(activityIds) {
  return buildStatementsForIds(
    activityIds,
    placeholders => `INSERT OR REPLACE INTO jobs (type, subjectId) SELECT ?, id FROM activities
      WHERE id IN (${placeholders})
        AND EXISTS (SELECT 1 FROM segments WHERE sport = activities.sport AND deleted = 0)`,
    [ACTIVITY_SEARCH_JOB],
  );
}

export const buildEffortDeleteStatements = activityIds =>
  buildDeleteStatements('segment_efforts', 'activityId', activityIds);

/** Replaces the efforts of `pairs` with `efforts`. */
export function buildEffortWriteStatements(pairs, efforts) {
  const conditionsSql = pairs.map(() => 'activityId = ? AND segmentId = ?');
  return [
    {
      sql: `DELETE FROM segment_efforts WHERE ${conditionsSql.join(' OR ')}`,
      params: pairs.flatMap(({ activityId, segmentId }) => [activityId, segmentId]),
    },
    ...buildInsertStatements('segment_efforts', efforts, { onConflict: 'IGNORE' }),
  ];
}
