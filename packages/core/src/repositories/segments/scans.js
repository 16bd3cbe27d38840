// A pair is `{activityId, segmentId}`: one track to compare with one segment.
import { buildInsertStatements, buildStatementsForIds } from '../../db/statements.js';
import { buildEnqueueStatements } from '../jobs.js';

/** Finds the activities that may follow a segment. */
export const SEGMENT_SEARCH_JOB = 'segmentSearch';
/** Finds the segments that an activity may follow. */
export const ACTIVITY_SEARCH_JOB = 'activitySegmentSearch';
/** Finds the efforts of a pair. */
export const EFFORT_SCAN_JOB = 'effortScan';

// No id holds a control character.
const ID_SEPARATOR = '\n';

export function buildPairEnqueueStatements(pairs) {
  const toSubjectId = ({ activityId, segmentId }) => activityId + ID_SEPARATOR + segmentId;
  return buildEnqueueStatements(EFFORT_SCAN_JOB, pairs.map(toSubjectId));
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
        AND EXISTS (SELECT 1 FROM segments WHERE sport = activities.sport)`,
    [ACTIVITY_SEARCH_JOB],
  );
}

// A pair is scanned again if a restart interrupts its job.
export const buildEffortInsertStatements = efforts =>
  buildInsertStatements('segment_efforts', efforts, { onConflict: 'IGNORE' });

const IS_VIRTUAL_SQL = `(SELECT subSport IS 'virtual' FROM activities WHERE id = activityId)`;

/** Deletes the virtual efforts on those of `segmentIds` that have any other. */
export const buildVirtualEffortDeleteStatements = segmentIds =>
  buildStatementsForIds(
    segmentIds,
    placeholders => `DELETE FROM segment_efforts WHERE segmentId IN (
        SELECT id FROM segments WHERE id IN (${placeholders}) AND EXISTS (
          SELECT 1 FROM segment_efforts WHERE segmentId = segments.id AND NOT ${IS_VIRTUAL_SQL}))
      AND ${IS_VIRTUAL_SQL}`,
  );
